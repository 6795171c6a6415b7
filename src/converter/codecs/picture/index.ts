import { writeImageTags } from '../../metadata/image';
import type { Capabilities } from '../../model/capabilities';
import type { ImageFormatId } from '../../model/formats';
import { lossyDensity, type ImageEncoder } from './encoder';
import { HEIC_ENCODERS } from './heic';
import { JPEG } from './jpeg';

export const PNG: ImageEncoder = {
  id: 'png',
  maxSide: 2 ** 20,
  bytesPerPixel: 9,
  pixelFormat({ hasAlpha, isGrey, depth }) {
    if (depth > 12) return hasAlpha ? 'rgba64be' : isGrey ? 'gray16be' : 'rgb48be';
    return hasAlpha ? 'rgba' : isGrey ? 'gray' : 'rgb24';
  },
  args: () => ['-c:v', 'png', '-threads', '1', '-pred', 'mixed', '-compression_level', '4', '-f', 'image2pipe'],
  density: () => 1.15,
  wrap: (encoded, _size, tags) => writeImageTags('png', encoded, tags),
};

export const PALETTE_PNG: ImageEncoder = {
  ...PNG,
  bytesPerPixel: 14,
  pixelFormat: ({ hasAlpha }) => (hasAlpha ? 'rgba' : 'rgb24'),
  // Neighbouring indexes say nothing of each other, so prediction would only hide the repeats.
  args: () => ['-c:v', 'png', '-threads', '1', '-pred', 'none', '-compression_level', '8', '-f', 'image2pipe'],
  density: () => 0.4,
};

export const BLACK_AND_WHITE_PNG: ImageEncoder = {
  ...PALETTE_PNG,
  pixelFormat: () => 'gray',
  filters: () => ["lut=c0='255*gte(val,128)'", 'format=monob'],
};

export const WEBP: ImageEncoder = {
  id: 'libwebp',
  maxSide: 16383,
  bytesPerPixel: 8,
  // Given YUV, libwebp would take it as BT.601 whatever it is.
  pixelFormat: () => 'bgra',
  args: (quality) => ['-c:v', 'libwebp', '-threads', '1', '-quality', quality.toFixed(2), '-f', 'image2pipe'],
  density: lossyDensity([0.0112, 0.0168, 0.0252, 0.0339, 0.0409, 0.0467, 0.0639, 0.1056, 0.1601, 0.2314]),
  search: { qualityStep: 0.5, qualities: [50, 75, 90], isSlow: true, seamBytes: 0.11, isThreaded: false },
  wrap: (encoded, _size, tags) => writeImageTags('webp', encoded, tags),
};

export const TIFF: ImageEncoder = {
  id: 'tiff',
  maxSide: 2 ** 20,
  bytesPerPixel: 10,
  pixelFormat({ hasAlpha, depth }) {
    if (depth > 12) return hasAlpha ? 'rgba64le' : 'rgb48le';
    return hasAlpha ? 'rgba' : 'rgb24';
  },
  args: () => ['-c:v', 'tiff', '-threads', '1', '-compression_algo', 'deflate', '-f', 'image2pipe'],
  density: () => 1.7,
  wrap: (encoded, _size, tags) => writeImageTags('tiff', encoded, tags),
};

export function encoderFor(format: ImageFormatId, { stillEncoder }: Capabilities): ImageEncoder | undefined {
  const heic = HEIC_ENCODERS.find(({ id }) => id === stillEncoder);
  return { jpeg: JPEG, png: PNG, webp: WEBP, tiff: TIFF, heic }[format];
}
