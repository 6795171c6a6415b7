import type { CodePoints } from '../icc/code-points';
import { propertiesOf, type HeifFile } from './items';
import type { HeifPicture } from './picture';

/** Some writers put the colour boxes on the tiles and not on the grid. */
export function readHeifColour(file: HeifFile, { tiles }: HeifPicture): { icc?: Uint8Array; codes?: CodePoints } {
  const boxes = [file.primary, tiles[0]].flatMap((item) => propertiesOf(item, 'colr'));
  const nclx = boxes.find((box) => box.colour_type === 'nclx');
  return {
    icc: boxes.find((box) => box.ICC_profile)?.ICC_profile,
    codes: nclx && {
      primaries: nclx.colour_primaries,
      transfer: nclx.transfer_characteristics,
      matrix: nclx.matrix_coefficients,
      isFullRange: Boolean(nclx.full_range_flag),
    },
  };
}
