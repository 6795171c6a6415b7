import { ConversionError, MESSAGES } from '../errors';
import type { Workspace } from '../pipeline';
import type { Size } from '../types';

const MAX_PIXELS = 250e6;

export function checkPixels({ width, height }: Size): void {
  if (!(width >= 1 && height >= 1)) throw new ConversionError(MESSAGES.unreadable);
  if (width * height > MAX_PIXELS) throw new ConversionError("Pictures over 250 megapixels can't be converted.");
}

/** Runs a parser. Whatever it trips over, such as an offset past the end, means a damaged file. */
export function parseOrRefuse<T>(parse: () => T): T {
  try {
    return parse();
  } catch (cause) {
    throw cause instanceof ConversionError ? cause : new ConversionError(MESSAGES.unreadable, { cause });
  }
}

export async function readWhole(path: string, { files, ffmpeg }: Workspace): Promise<Uint8Array> {
  const size = await files.size(path);
  if (!size) throw new ConversionError(MESSAGES.damaged);
  if (size > ffmpeg.limits.memoryBytes / 2) {
    throw new ConversionError('This picture file is too large for the memory available.');
  }
  return files.read(path, 0, size);
}
