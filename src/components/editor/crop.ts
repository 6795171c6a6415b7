import type { EditSpec, Size } from '@/converter';

export type Crop = NonNullable<EditSpec['crop']>;

/** The edges that a drag moves. With neither, it moves the whole box. */
export interface Grip {
  horizontal?: 'left' | 'right';
  vertical?: 'top' | 'bottom';
}

export interface Offset {
  x: number;
  y: number;
}

export const wholePicture = ({ width, height }: Size): Crop => ({ x: 0, y: 0, w: width, h: height });

const clamp = (value: number, min: number, max: number): number => Math.round(Math.min(max, Math.max(min, value)));

/** The box after a drag, kept inside the picture and no smaller than `minSide`. All in pixels of the picture. */
export function dragCrop(crop: Crop, grip: Grip, by: Offset, picture: Size, minSide: number): Crop {
  const along = (edge: Grip[keyof Grip], start: number, length: number, shift: number, limit: number): number[] => {
    if (!edge) return [clamp(start + shift, 0, limit - length), length];
    const shortest = clamp(minSide, 1, length);
    if (edge === 'right' || edge === 'bottom') return [start, clamp(length + shift, shortest, limit - start)];
    const resized = clamp(length - shift, shortest, start + length);
    return [start + length - resized, resized];
  };
  const [x, w] = along(grip.horizontal, crop.x, crop.w, by.x, picture.width);
  const [y, h] = along(grip.vertical, crop.y, crop.h, by.y, picture.height);
  return { x, y, w, h };
}
