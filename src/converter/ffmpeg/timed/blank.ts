import type { FilesPort } from '../../model/ports';

const SPOTS = 16;
/** More than any padding that FFmpeg writes. */
const SPOT_BYTES = 16_384;

/**
 * Whether a file of compressed media has a long stretch of zeros, as an interrupted download leaves.
 * A stream copy decodes nothing, so it would pass that on and exit 0.
 */
export async function hasBlankStretch(path: string, files: FilesPort): Promise<boolean> {
  const lastStart = ((await files.size(path)) ?? 0) - SPOT_BYTES;
  if (lastStart <= 0) return false;
  const starts = Array.from({ length: SPOTS }, (_, spot) => Math.floor((lastStart * (spot + 1)) / SPOTS));
  const stretches = await Promise.all(starts.map((start) => files.read(path, start, SPOT_BYTES)));
  return stretches.some((bytes) => bytes.every((byte) => byte === 0));
}
