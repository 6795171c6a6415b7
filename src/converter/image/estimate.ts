import { planFraming } from '../geometry';
import { TYPICAL_SCALE_EXPONENT } from '../target-size/image-model';
import type { ConversionRequest, SourceMedia } from '../types';
import type { Encoding } from './command';
import { PNG, TIFF, WEBP } from './encoders';
import { HEIC_ENCODERS } from './encoders/heic';
import { JPEG } from './encoders/jpeg';
import type { ImageFacts } from './facts';

/** What a source of each kind spends on a pixel of a typical photo. Only JPEG states its quality. */
function typicalDensity({ container, quality = 90 }: ImageFacts): number | undefined {
  const heic = HEIC_ENCODERS[0].density(95);
  const lossy = { jpeg: 1.1 * JPEG.density(quality), webp: WEBP.density(80), heic, avif: 0.6 * heic };
  // TIFF and BMP are mostly uncompressed, so their size says nothing.
  return { ...lossy, png: PNG.density(100), tiff: undefined, bmp: undefined }[container];
}

/** How many times a typical photo's bytes this picture needs, going by what its own file spends. */
function detailOf({ image, sizeBytes }: SourceMedia, pixels: number): number {
  const typical = image && !image.animated && typicalDensity(image);
  return typical ? Math.min(6, (image.codedBytes ?? sizeBytes) / pixels / typical) : 1;
}

/** The expected size of an encode, from facts that the probe has already. */
export function estimateBytes({ source, edit }: ConversionRequest, { encoder, size, quality }: Encoding): number {
  const upright = { width: source.width ?? size.width, height: source.height ?? size.height };
  const framed = planFraming(upright, edit).size;
  const isLossless = encoder === PNG || encoder === TIFF;
  // A lossless file spends most of its bytes on grain, so detail shows less in it, and the other way round.
  const power = isLossless === (source.format === 'png') ? 1 : 0.5;
  const detail = detailOf(source, upright.width * upright.height) ** power;
  const shrinking = (size.width / framed.width) ** (isLossless ? 1.9 : TYPICAL_SCALE_EXPONENT);
  return Math.ceil(framed.width * framed.height * encoder.density(quality) * detail * shrinking);
}
