import { interpolate } from '../../../utils/numbers';
import type { PictureTags } from '../../metadata/image/blocks';
import type { ImageFacts } from '../../model/picture-facts';
import type { EngineLimits } from '../../model/ports';
import type { Size } from '../../model/types';

/** How an encoder is fitted to a size. */
export interface SizeSearch {
  /** Qualities closer together than this give the same file. */
  qualityStep: number;
  /** Set where quality 100 still loses detail that a roomy target could keep. */
  topQuality?: number;
  /** Where a mosaic of the picture is encoded, to predict its size. */
  qualities: number[];
  /** One encode of a large picture takes much longer than a launch. */
  isSlow: boolean;
  /** What a mosaic's encode spends on each pixel along the seams between its patches. */
  seamBytes: number;
  isThreaded: boolean;
  /** Gives each of a launch's encodes a thread, where FFmpeg before 7 would run them one by one. */
  sideBySideArgs?: string[];
}

/** One way of writing a still picture. FFmpeg makes the pixels, and `wrap` makes the file. */
export interface ImageEncoder {
  id: string;
  /** The longest side that the format can hold. */
  maxSide: number;
  /** What encoding holds for each pixel. */
  bytesPerPixel: number;
  pixelFormat(picture: Pick<ImageFacts, 'hasAlpha' | 'isGrey' | 'depth'>): string;
  /** Where the format can also give every pixel a colour sample of its own, which keeps coloured text sharp. */
  fullChromaFormat?: string;
  /** What follows the conversion to the pixel format. */
  filters?(size: Size): string[];
  /** The codec and muxer. Quality runs from 0 to 100, or the search's top, and may have a fraction. */
  args(quality: number, limits: EngineLimits): string[];
  /** The expected output bytes for each pixel of a typical photo. */
  density(quality: number): number;
  /** Unset for a lossless format. */
  search?: SizeSearch;
  wrap(encoded: Uint8Array, size: Size, tags: PictureTags): Uint8Array[];
}

/** The most colours that a palette made for a picture may have. */
export interface ColourLimit {
  colours: number;
  dithers: boolean;
}

export interface Encoding {
  encoder: ImageEncoder;
  pixelFormat: string;
  size: Size;
  quality: number;
  colourLimit?: ColourLimit;
}

export interface LossyEncoding extends Encoding {
  search: SizeSearch;
}

const MEASURED_QUALITIES = [1, 10, 30, 50, 65, 75, 82, 90, 95, 100];

/** From the bytes per pixel at each measured quality: geometric means of eight photos of 6 to 14 megapixels. */
export function lossyDensity(measured: number[]): (quality: number) => number {
  const logs = measured.map((bytes, index) => [MEASURED_QUALITIES[index], Math.log(bytes)]);
  return (quality) => Math.exp(interpolate(logs, quality));
}

/** A smaller picture has more detail in each pixel, so bytes fall more slowly than the area. */
export const TYPICAL_SCALE_EXPONENT = 1.6;
