import { viewOf } from '../bytes';
import type { PngChunk } from '../png';
import { dataOf } from '../webp';
import type { CodePoints } from './code-points';
import { calibratedProfile, profileForPrimaries, SRGB_POINTS } from './profile';

const UNIT = 100_000;
/** What writers state when they mean sRGB. */
const SRGB_GAMMA = 1 / 2.2;

const isNear = (a: number, b: number): boolean => Math.abs(a - b) < 0.01;

export function pngCodePoints(chunks: PngChunk[]): CodePoints | undefined {
  const codes = dataOf(chunks, 'cICP');
  return codes && { primaries: codes[0], transfer: codes[1], matrix: codes[2], isFullRange: codes[3] === 1 };
}

function fractionsIn(data: Uint8Array | undefined, count: number): number[] | undefined {
  if (data?.length !== 4 * count) return undefined;
  const values = Array.from({ length: count }, (_, index) => viewOf(data).getUint32(4 * index) / UNIT);
  return values.includes(0) ? undefined : values;
}

/** The profile that says what a PNG's chunks say, in the standard's order of precedence. Undefined for sRGB. */
export function pngProfile(chunks: PngChunk[], embedded: Uint8Array | undefined): Uint8Array | undefined {
  const codes = pngCodePoints(chunks);
  // A profile beside code points says the same for older viewers.
  if (embedded || codes) return embedded ?? (codes && profileForPrimaries(codes.primaries, codes.transfer));
  if (dataOf(chunks, 'sRGB')) return undefined;

  const [gamma] = fractionsIn(dataOf(chunks, 'gAMA'), 1) ?? [SRGB_GAMMA];
  const points = fractionsIn(dataOf(chunks, 'cHRM'), SRGB_POINTS.length) ?? SRGB_POINTS;
  const isSrgb = isNear(gamma, SRGB_GAMMA) && points.every((value, index) => isNear(value, SRGB_POINTS[index]));
  return isSrgb ? undefined : calibratedProfile(1 / gamma, points);
}
