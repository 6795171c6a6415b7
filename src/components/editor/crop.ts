import type { EditSpec, Size } from '@/converter';
import { clamp } from '@/utils/numbers';

import type { Offset } from './drag';

export type Crop = NonNullable<EditSpec['crop']>;

/** The edges that a drag moves. With neither, it moves the whole box. */
export interface Grip {
  horizontal?: 'left' | 'right';
  vertical?: 'top' | 'bottom';
}

export const wholePicture = ({ width, height }: Size): Crop => ({ x: 0, y: 0, w: width, h: height });

const wholeWithin = (value: number, min: number, max: number): number => Math.round(clamp(value, min, max));

/** The box after a drag, kept inside the picture and no smaller than `minSide`. All in pixels of the picture. */
export function dragCrop(crop: Crop, grip: Grip, by: Offset, picture: Size, minSide: number): Crop {
  const along = (edge: Grip[keyof Grip], start: number, length: number, shift: number, limit: number): number[] => {
    if (!edge) return [wholeWithin(start + shift, 0, limit - length), length];
    const shortest = wholeWithin(minSide, 1, length);
    if (edge === 'right' || edge === 'bottom') return [start, wholeWithin(length + shift, shortest, limit - start)];
    const resized = wholeWithin(length - shift, shortest, start + length);
    return [start + length - resized, resized];
  };
  const [x, w] = along(grip.horizontal, crop.x, crop.w, by.x, picture.width);
  const [y, h] = along(grip.vertical, crop.y, crop.h, by.y, picture.height);
  return { x, y, w, h };
}
