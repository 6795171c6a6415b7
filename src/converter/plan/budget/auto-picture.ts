import type { VideoEncoder } from '../../codecs/video-encoders';
import { areaOf, evenSize, shortSideOf, withShortSide } from '../../model/geometry';
import type { Size } from '../../model/types';
import { idealScale, type Footage } from './ideal-scale';

export interface Picture {
  size: Size;
  frameRate: number;
}

type EncoderTraits = Pick<VideoEncoder, 'efficiency' | 'coarsestFrameBytes'>;

/** The picture after the user's edits and settings, and which parts of it may be lowered. */
export interface PictureRequest extends Picture {
  /** The user left the resolution on Auto. */
  autoSize: boolean;
  /** The user chose no frame rate. */
  autoFrameRate: boolean;
  /** The most that Auto may keep, however many bits there are. */
  maxShortSide?: number;
  maxFrameRate?: number;
  footage: Footage;
  encoder: EncoderTraits;
}

/** Some hardware encoders refuse a side under 176 pixels. */
const MIN_SHORT_SIDE = 180;
const SHORT_SIDES = [2160, 1440, 1080, 810, 720, 630, 540, 480, 360, 270, 240, MIN_SHORT_SIDE];

/** The frame rate is halved while it is over `above` and would push the ideal short side under `protects`. */
const FRAME_RATE_TRADES = [
  { above: 61, protects: Infinity },
  { above: 47, protects: 480 },
  // Motion stutters below this rate, which is worse than anything but a smallest picture that falls apart.
  { above: 23, protects: MIN_SHORT_SIDE / 2 },
];

/** The bitrate that the encoder gets under even with busy footage. Calm footage can go far lower. */
export const floorKbps = ({ size, frameRate }: Picture, { coarsestFrameBytes }: EncoderTraits): number =>
  (coarsestFrameBytes * (areaOf(size) / (320 * 180)) ** 0.7 * frameRate * 8) / 1000;

/** How much further the sides of the planned `size` may shrink. */
export const minPictureScale = ({ autoSize }: PictureRequest, size: Size): number =>
  autoSize ? Math.min(1, MIN_SHORT_SIDE / shortSideOf(size)) : 1;

/** The size (even, never enlarged) and frame rate that make the best use of `kbps`. */
export function autoPicture(request: PictureRequest, kbps: number): Picture {
  const { size, footage, encoder, autoSize, autoFrameRate, maxShortSide = Infinity, maxFrameRate = Infinity } = request;
  let { frameRate } = request;
  // Halving keeps motion even.
  while (autoFrameRate && frameRate > maxFrameRate) frameRate /= 2;
  if (!autoSize) return { size: evenSize(size), frameRate };

  const fullSide = Math.min(maxShortSide, shortSideOf(size));
  const smallest = withShortSide(size, MIN_SHORT_SIDE);
  const idealSideAt = (rate: number): number =>
    kbps < floorKbps({ size: smallest, frameRate: rate }, encoder)
      ? 0
      : shortSideOf(size) * idealScale(footage, areaOf(size), rate, kbps * encoder.efficiency);
  for (const { above, protects } of autoFrameRate ? FRAME_RATE_TRADES : []) {
    while (frameRate > above && idealSideAt(frameRate) < Math.min(protects, fullSide)) frameRate /= 2;
  }

  const sides = [fullSide, ...SHORT_SIDES.filter((side) => side < fullSide)];
  const side = sides.find((each) => each <= idealSideAt(frameRate)) ?? sides[sides.length - 1];
  return { size: evenSize(withShortSide(size, side)), frameRate };
}
