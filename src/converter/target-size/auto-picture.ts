import { evenSize, scaleSize } from '../geometry';
import type { Size } from '../types';

export interface Picture {
  size: Size;
  frameRate: number;
}

/** The picture after the user's edits and settings, and which parts of it may be lowered. */
export interface PictureRequest extends Picture {
  /** The user left the resolution on Auto. */
  autoSize: boolean;
  /** The user chose no frame rate. */
  autoFrameRate: boolean;
  /** The source's video bits per second ÷ (its width × height × frame rate). Leave it out for a GIF. */
  sourceBitsPerPixel?: number;
}

/** Some hardware encoders refuse a side under 176 pixels. */
export const MIN_SHORT_SIDE = 180;
const SHORT_SIDES = [2160, 1440, 1080, 720, 540, 480, 360, 270, 240, MIN_SHORT_SIDE];

/** The frame rate is halved while it is over `above` and would push the short side under `protects`. */
const FRAME_RATE_TRADES = [
  { above: 61, protects: Infinity },
  { above: 47, protects: 540 },
  { above: 23, protects: 240 },
];

const REFERENCE = { pixels: 1280 * 720, frameRate: 30, bitsPerPixel: 0.024, sourceBitsPerPixel: 0.15 };

export const shortSide = ({ width, height }: Size): number => Math.min(width, height);

/** A source that needed few bits is calm or synthetic, and gains more from pixels than from bits per pixel. */
function wantedBitsPerPixel(source: number = REFERENCE.sourceBitsPerPixel): number {
  const wanted = REFERENCE.bitsPerPixel * Math.sqrt(source / REFERENCE.sourceBitsPerPixel);
  return Math.min(wanted, 0.03, source / 3);
}

/** Neighbouring pixels and frames grow more alike as they multiply, so the cost rises more slowly than their count. */
function wantedKbps({ width, height }: Size, frameRate: number, bitsPerPixel: number): number {
  const pixels = REFERENCE.pixels * ((width * height) / REFERENCE.pixels) ** 0.85;
  const frames = REFERENCE.frameRate * (frameRate / REFERENCE.frameRate) ** 0.6;
  return (bitsPerPixel * pixels * frames) / 1000;
}

function largestSize(request: PictureRequest, frameRate: number, kbps: number): Size | undefined {
  const bitsPerPixel = wantedBitsPerPixel(request.sourceBitsPerPixel);
  return candidateSizes(request).find((size) => wantedKbps(size, frameRate, bitsPerPixel) <= kbps);
}

function candidateSizes({ size, autoSize }: PictureRequest): Size[] {
  const sides = autoSize ? SHORT_SIDES.filter((side) => side < shortSide(size)) : [];
  return [size, ...sides.map((side) => scaleSize(size, side / shortSide(size)))].map(evenSize);
}

/** The size (even, never enlarged) and frame rate that make the best use of `kbps`. */
export function autoPicture(request: PictureRequest, kbps: number): Picture {
  const sizes = candidateSizes(request);
  const sizeAt = (rate: number): Size | undefined => largestSize(request, rate, kbps);

  let { frameRate } = request;
  // Frames are only traded for pixels where both are ours to choose. Halving keeps motion even.
  for (const { above, protects } of request.autoSize && request.autoFrameRate ? FRAME_RATE_TRADES : []) {
    const wantedSide = Math.min(protects, shortSide(sizes[0]));
    const isStarved = (size?: Size): boolean => !size || shortSide(size) < wantedSide;
    while (frameRate > above && isStarved(sizeAt(frameRate))) frameRate /= 2;
  }
  return { size: sizeAt(frameRate) ?? sizes[sizes.length - 1], frameRate };
}
