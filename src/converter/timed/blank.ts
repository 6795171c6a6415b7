import type { FilesPort } from '../ports';

const SPOTS = 16;
/** More than any padding that FFmpeg writes. */
const SPOT_BYTES = 16_384;

/**
 * Whether a file of compressed media has a long stretch of zeros, as an interrupted download leaves.
 * A stream copy decodes nothing, so it would pass that on and exit 0.
 */
export async function hasBlankStretch(path: string, files: FilesPort): Promise<boolean> {
  const lastStart = ((await files.size(path)) ?? 0) - SPOT_BYTES;
  for (let spot = 1; spot <= SPOTS && lastStart > 0; spot++) {
    const bytes = await files.read(path, Math.floor((lastStart * spot) / SPOTS), SPOT_BYTES);
    if (bytes.every((byte) => byte === 0)) return true;
  }
  return false;
}
