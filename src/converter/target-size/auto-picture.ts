import { evenSize, scaleSize } from '../geometry';
import type { Size } from '../types';
import { idealScale, type Footage } from './ideal-scale';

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
  footage: Footage;
}

/** Some hardware encoders refuse a side under 176 pixels. */
export const MIN_SHORT_SIDE = 180;
const SHORT_SIDES = [2160, 1440, 1080, 900, 720, 540, 480, 360, 270, 240, MIN_SHORT_SIDE];

/** The frame rate is halved while it is over `above` and would push the short side under `protects`. */
const FRAME_RATE_TRADES = [
  { above: 61, protects: Infinity },
  { above: 47, protects: 540 },
  { above: 23, protects: 240 },
];

export const shortSide = ({ width, height }: Size): number => Math.min(width, height);

function largestSize(request: PictureRequest, frameRate: number, kbps: number): Size | undefined {
  const { size, footage } = request;
  const idealSide = shortSide(size) * idealScale(footage, size.width * size.height, frameRate, kbps);
  return candidateSizes(request).find((candidate) => shortSide(candidate) <= idealSide);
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
