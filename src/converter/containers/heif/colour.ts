import type { Colour } from '../../model/types';
import { propertiesOf, type HeifFile, type Property } from './items';
import type { HeifPicture } from './picture';

/** FFmpeg's names for the codes of ITU-T H.273. */
const MATRICES: Record<number, string | undefined> = { 1: 'bt709', 5: 'bt470bg', 6: 'smpte170m', 9: 'bt2020nc' };
const HDR_TRANSFERS: Record<number, string | undefined> = { 16: 'smpte2084', 18: 'arib-std-b67' };
const PRIMARIES: Record<number, string | undefined> = { 1: 'bt709', 9: 'bt2020', 12: 'smpte432' };

/** Some writers put the colour boxes on the tiles and not on the grid. */
export function readHeifColour(file: HeifFile, { tiles }: HeifPicture): { icc?: Uint8Array; nclx?: Property<'colr'> } {
  const boxes = [file.primary, tiles[0]].flatMap((item) => propertiesOf(item, 'colr'));
  return {
    icc: boxes.find((box) => box.ICC_profile)?.ICC_profile,
    nclx: boxes.find((box) => box.colour_type === 'nclx'),
  };
}

/** The container's colour description overrides the stream's. */
export function codingFilters(nclx: Property<'colr'> | undefined): string[] {
  if (!nclx) return [];
  const matrix = MATRICES[nclx.matrix_coefficients] ?? 'auto';
  return [`setparams=colorspace=${matrix}:range=${nclx.full_range_flag ? 'pc' : 'tv'}`];
}

/** Undefined unless the picture is PQ or HLG. */
export function hdrColour(nclx: Property<'colr'> | undefined): Colour | undefined {
  const transfer = nclx && HDR_TRANSFERS[nclx.transfer_characteristics];
  if (!transfer) return undefined;
  const range = nclx.full_range_flag ? 'pc' : 'tv';
  return { transfer, range, matrix: MATRICES[nclx.matrix_coefficients], primaries: PRIMARIES[nclx.colour_primaries] };
}
