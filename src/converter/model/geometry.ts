import type { EditSpec } from './edit';
import { failure } from './failure';
import type { Resolution } from './recipe';
import type { Rect, Size } from './types';

/** What the user's rotation and crop make of an upright picture. */
export interface Framing {
  rotation: EditSpec['rotation'];
  /** Whole pixels of the rotated picture; unset where all of it is kept. */
  crop?: Rect;
  size: Size;
}

export const areaOf = ({ width, height }: Size): number => width * height;

export const shortSideOf = ({ width, height }: Size): number => Math.min(width, height);

export const isSameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

export const rotatedSize = ({ width, height }: Size, rotation: EditSpec['rotation']): Size =>
  rotation % 180 ? { width: height, height: width } : { width, height };

/** By EXIF orientation, 1 to 8. */
export const orientedSize = (size: Size, orientation: number): Size => rotatedSize(size, orientation >= 5 ? 90 : 0);

export function framingOf(upright: Size, { rotation, crop }: Pick<EditSpec, 'rotation' | 'crop'>): Framing {
  const rotated = rotatedSize(upright, rotation);
  if (!crop) return { rotation, size: rotated };

  const [x, y] = [Math.round(crop.x), Math.round(crop.y)];
  const size = {
    width: Math.min(Math.round(crop.w), rotated.width - x),
    height: Math.min(Math.round(crop.h), rotated.height - y),
  };
  if (shortSideOf(size) < 1) throw failure('cropOutside', { field: 'edit' });
  return { rotation, size, crop: isSameSize(size, rotated) ? undefined : { x, y, ...size } };
}

export const isReframed = ({ rotation, crop }: Framing): boolean => rotation !== 0 || crop !== undefined;

export const scaleSize = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.round(width * factor)),
  height: Math.max(1, Math.round(height * factor)),
});

/** Keeps the aspect ratio and never enlarges. */
export const fitWithin = (size: Size, bounds: Partial<Size>): Size =>
  scaleSize(size, Math.min(1, (bounds.width ?? Infinity) / size.width, (bounds.height ?? Infinity) / size.height));

export const withShortSide = (size: Size, pixels: number): Size =>
  scaleSize(size, Math.min(1, pixels / shortSideOf(size)));

/** For "auto", the most that a planner may use. */
export function sizeAt(resolution: Resolution, size: Size): Size {
  if (resolution.kind === 'shortSide') return withShortSide(size, resolution.pixels);
  return resolution.kind === 'within' ? fitWithin(size, resolution) : size;
}

export const evenSize = ({ width, height }: Size): Size => ({
  width: Math.max(2, width - (width % 2)),
  height: Math.max(2, height - (height % 2)),
});
