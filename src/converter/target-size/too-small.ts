import { ConversionError } from '../errors';

/** Rounds up to two significant digits, so that the size named is a target that works. */
function megabytesAtLeast(bytes: number): number {
  const step = Math.max(1000, 10 ** (String(Math.ceil(bytes)).length - 2));
  return (Math.ceil(bytes / step) * step) / 1e6;
}

export const targetTooSmall = (smallestBytes: number, advice: string): ConversionError =>
  new ConversionError(
    `That target is too small. The smallest size possible is about ${megabytesAtLeast(smallestBytes)} MB. ${advice}`,
  );
