import { evenSize, scaleSize, shortSideOf } from '../../model/geometry';
import type { Size } from '../../model/types';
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
const SHORT_SIDES = [2160, 1440, 1080, 900, 720, 630, 540, 480, 360, 270, 240, MIN_SHORT_SIDE];

/** The frame rate is halved while it is over `above` and would push the ideal short side under `protects`. */
const FRAME_RATE_TRADES = [
  { above: 61, protects: Infinity },
  { above: 47, protects: 480 },
  // Motion stutters below this rate, which is worse than anything but a smallest picture that falls apart.
  { above: 23, protects: MIN_SHORT_SIDE / 2 },
];

/** The size (even, never enlarged) and frame rate that make the best use of `kbps`. */
export function autoPicture(request: PictureRequest, kbps: number): Picture {
  const { size, footage, autoSize, autoFrameRate } = request;
  let { frameRate } = request;
  if (!autoSize) return { size: evenSize(size), frameRate };

  const fullSide = shortSideOf(size);
  const idealSideAt = (rate: number): number => fullSide * idealScale(footage, size.width * size.height, rate, kbps);
  // Halving keeps motion even.
  for (const { above, protects } of autoFrameRate ? FRAME_RATE_TRADES : []) {
    while (frameRate > above && idealSideAt(frameRate) < Math.min(protects, fullSide)) frameRate /= 2;
  }

  const sides = [fullSide, ...SHORT_SIDES.filter((side) => side < fullSide)];
  const side = sides.find((each) => each <= idealSideAt(frameRate)) ?? sides[sides.length - 1];
  return { size: evenSize(scaleSize(size, side / fullSide)), frameRate };
}
