import type { EngineLimits } from '../../ports';
import type { Metadata, Size } from '../../types';
import type { ImageFacts } from '../facts';

export interface PictureTags {
  metadata: Metadata;
  icc?: Uint8Array;
  /** Only for pixels that are copied as stored; encoded ones are upright. */
  orientation?: number;
}

/** One way of writing a still picture. FFmpeg makes the pixels, and `wrap` makes the file. */
export interface ImageEncoder {
  id: string;
  /** The longest side that the format can hold. */
  maxSide: number;
  /** What encoding holds for each pixel. */
  bytesPerPixel: number;
  pixelFormat(picture: Pick<ImageFacts, 'hasAlpha' | 'isGrey' | 'depth'>): string;
  /** What follows the conversion to the pixel format. */
  filters?(size: Size): string[];
  /** The codec and muxer. Quality runs from 0 to 100 and may have a fraction. */
  args(quality: number, limits: EngineLimits): string[];
  /** The expected output bytes for each pixel of a typical photo. */
  density(quality: number): number;
  wrap(encoded: Uint8Array, size: Size, tags: PictureTags): Uint8Array[];
}

/** A lossy photo about doubles in size for every 25 points of quality. */
export const lossyDensity =
  (atQuality75: number) =>
  (quality: number): number =>
    atQuality75 * 2 ** ((quality - 75) / 25);
