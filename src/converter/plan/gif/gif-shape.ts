import { scaleSize } from '../../model/geometry';
import type { Size } from '../../model/types';

export interface GifShape {
  size: Size;
  frameRate: number;
}

/** The shapes that a GIF may take. A "share" names one of them by its part of the largest one's pixels a second. */
export interface GifRange {
  largest: GifShape;
  minScale: number;
  minFrameRate: number;
}

/** Smaller frames have more detail in each pixel, and frames further apart differ more. */
export const GIF_BYTES_EXPONENT = 0.92;
/** How much of a reduction falls on the frame rate. */
const RATE_EXPONENT = 0.3;
/** Motion stays readable at this rate, so it goes lower only once the picture can't shrink. */
const READABLE_FRAME_RATE = 10;

export const minGifShare = ({ largest, minScale, minFrameRate }: GifRange): number =>
  minScale ** 2 * (minFrameRate / largest.frameRate);

export function gifShapeAt({ largest, minScale, minFrameRate }: GifRange, share: number): GifShape {
  const readable = Math.min(1, Math.max(READABLE_FRAME_RATE, minFrameRate) / largest.frameRate);
  const rateShare = Math.min(Math.max(share ** RATE_EXPONENT, readable), share / minScale ** 2);
  return {
    size: scaleSize(largest.size, Math.sqrt(share / rateShare)),
    frameRate: Number((largest.frameRate * rateShare).toFixed(3)),
  };
}
