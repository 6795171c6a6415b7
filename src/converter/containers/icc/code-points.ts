import type { Colour } from '../../model/types';

/** A colour description in the codes of ITU-T H.273, which HEIF and PNG can have in place of a profile. */
export interface CodePoints {
  primaries: number;
  transfer: number;
  matrix: number;
  isFullRange: boolean;
}

type Names = Record<number, string | undefined>;

const MATRICES: Names = { 1: 'bt709', 5: 'bt470bg', 6: 'smpte170m', 9: 'bt2020nc' };
const HDR_TRANSFERS: Names = { 16: 'smpte2084', 18: 'arib-std-b67' };
const PRIMARIES: Names = { 1: 'bt709', 9: 'bt2020', 12: 'smpte432' };

/** In FFmpeg's names. Only an HDR transfer is named. */
export const namedColour = ({ primaries, transfer, matrix, isFullRange }: CodePoints): Colour => ({
  primaries: PRIMARIES[primaries],
  transfer: HDR_TRANSFERS[transfer],
  matrix: MATRICES[matrix],
  range: isFullRange ? 'pc' : 'tv',
});

/** Undefined unless the picture is PQ or HLG. */
export const hdrColour = (codes: CodePoints | undefined): Colour | undefined =>
  codes && HDR_TRANSFERS[codes.transfer] ? namedColour(codes) : undefined;
