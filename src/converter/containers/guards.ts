import { failure, Failure } from '../model/failure';
import type { Size } from '../model/types';

export type BlockName = 'EXIF' | 'XMP' | 'IPTC' | 'HEIF' | 'colour profile' | 'text';

const MAX_PIXELS = 250e6;
const MAX_BLOCK_BYTES = 16_000_000;

export function checkPixels({ width, height }: Size): void {
  if (!(width >= 1 && height >= 1)) throw failure('damaged');
  if (width * height > MAX_PIXELS) throw failure('tooManyPixels');
}

export function checkBlockSize(block: BlockName, length: number): void {
  if (length > MAX_BLOCK_BYTES) throw failure('blockTooLarge', { block });
}

/** Runs a parser. Whatever it trips over, such as an offset past the end, means a damaged file. */
export function parseOrRefuse<T>(parse: () => T): T {
  try {
    return parse();
  } catch (cause) {
    throw cause instanceof Failure ? cause : failure('damaged', { cause });
  }
}
