import { Failure, targetTooSmall } from '../../model/failure';
import { shortSideOf } from '../../model/geometry';
import type { PictureContent } from '../../model/picture-facts';
import type { ConversionRequest } from '../../model/request';
import type { Size } from '../../model/types';
import { PHOTO_QUALITY_FLOOR, PICTURE_PRESETS, TEXT_QUALITY_FLOOR } from './quality';

/** The bytes that a size search comes under, and what it may give up for that. */
export interface Ceiling {
  bytes: number;
  /** A target must be met. A preset would rather be larger than look worse than it promises. */
  isStrict: boolean;
  /** Shares of the picture's width, largest first. The next is taken only when the lowest quality doesn't fit. */
  scales: number[];
  lowestQuality: number;
  /** Any resizing blurs text, so there only a real encode can rule out the full size. */
  triesFullSize?: boolean;
}

/** The share of a ceiling that a search aims for, since a prediction is typically 2% off either way. */
export const AIM = 0.965;
const STEP_SCALE = 0.9;
const MIN_LONG_SIDE = 32;

function scalesDownTo(least: number): number[] {
  const steps = Math.max(0, Math.floor(Math.log(least) / Math.log(STEP_SCALE)));
  return Array.from({ length: 1 + steps }, (_, step) => STEP_SCALE ** step);
}

/** For a lossy format and a picture of `size`. Undefined where one encode will do. */
export function ceilingFor(
  { source, recipe }: ConversionRequest,
  size: Size,
  content: PictureContent,
): Ceiling | undefined {
  const isAuto = recipe.resolution.kind === 'auto';
  const isPhoto = content === 'photo';
  if (recipe.size.kind === 'target') {
    const scales = scalesDownTo(isAuto ? MIN_LONG_SIDE / Math.max(size.width, size.height) : 1);
    const floor = isPhoto ? PHOTO_QUALITY_FLOOR : TEXT_QUALITY_FLOOR;
    return {
      bytes: recipe.size.bytes,
      isStrict: true,
      scales,
      lowestQuality: scales.length > 1 ? floor : 1,
      triesFullSize: !isPhoto,
    };
  }
  if (recipe.size.kind !== 'preset' || !source.image) return undefined;
  const { share, shortSides, lowestTextQuality } = PICTURE_PRESETS[recipe.size.preset];
  return {
    bytes: Math.floor(share * source.sizeBytes),
    isStrict: false,
    scales: scalesDownTo(isAuto && isPhoto ? shortSides[1] / shortSideOf(size) : 1),
    lowestQuality: isPhoto ? PHOTO_QUALITY_FLOOR : lowestTextQuality,
  };
}

/** `leastBytes` is what the last resort of the search came to. */
export const pictureTargetTooSmall = (leastBytes: number, { scales }: Ceiling): Failure =>
  targetTooSmall(leastBytes, scales.length > 1 ? 'remove the metadata' : 'lower the resolution');
