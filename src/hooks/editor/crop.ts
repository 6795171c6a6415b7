import type { EditSpec, Size } from '@/converter';
import { clamp, mean } from '@/utils/numbers';

import type { Point } from './zoom';

// Everything here is in pixels of the rotated picture.

export type Crop = NonNullable<EditSpec['crop']>;

/** The sides that a drag moves: -1 is the left or top, and 1 the right or bottom. With neither, the whole box moves. */
export interface Grip {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

export interface CropRules {
  picture: Size;
  /** Width over height, where it is fixed. */
  ratio?: number;
  minSide: number;
}

export const wholePicture = ({ width, height }: Size): Crop => ({ x: 0, y: 0, w: width, h: height });

/** The same part of `picture`, once that has made a quarter turn clockwise. */
export const rotatedCrop = ({ x, y, w, h }: Crop, picture: Size): Crop => ({
  x: picture.height - y - h,
  y: x,
  w: h,
  h: w,
});

/** Resizes away from the sides opposite the grip, or from the middle where it holds neither. */
function resized(crop: Crop, grip: Grip, w: number, h: number, picture: Size): Crop {
  const place = (start: number, growth: number, side: number, room: number): number =>
    Math.round(clamp(start - (growth * (1 - side)) / 2, 0, room));
  return {
    x: place(crop.x, w - crop.w, grip.x, picture.width - w),
    y: place(crop.y, h - crop.h, grip.y, picture.height - h),
    w,
    h,
  };
}

/** The height comes from the whole width, so that the ratio survives scaling to any smaller width. */
function withWidth(crop: Crop, grip: Grip, width: number, ratio: number, picture: Size): Crop {
  const w = Math.max(1, Math.min(Math.round(width), Math.floor((picture.height + 0.499) * ratio)));
  return resized(crop, grip, w, clamp(Math.round(w / ratio), 1, picture.height), picture);
}

/** A box of this ratio around the same middle, which reaches as far across the picture as the old one did. */
export function withRatio(crop: Crop, ratio: number, picture: Size): Crop {
  const reach = Math.max(crop.w / picture.width, crop.h / picture.height);
  return withWidth(crop, { x: 0, y: 0 }, reach * Math.min(picture.width, picture.height * ratio), ratio, picture);
}

/** The box after a drag, kept inside the picture. */
export function dragCrop(crop: Crop, grip: Grip, by: Point, { picture, ratio, minSide }: CropRules): Crop {
  if (!grip.x && !grip.y)
    return resized({ ...crop, x: crop.x + by.x, y: crop.y + by.y }, grip, crop.w, crop.h, picture);

  const longest = (start: number, length: number, side: number, limit: number): number =>
    side < 0 ? start + length : limit - side * start;
  const [maxW, maxH] = [
    longest(crop.x, crop.w, grip.x, picture.width),
    longest(crop.y, crop.h, grip.y, picture.height),
  ];
  const [w, h] = [crop.w + grip.x * by.x, crop.h + grip.y * by.y];
  const [minW, minH] = [clamp(minSide, 1, crop.w), clamp(minSide, 1, crop.h)];
  if (!ratio) return resized(crop, grip, Math.round(clamp(w, minW, maxW)), Math.round(clamp(h, minH, maxH)), picture);

  const wanted = mean([...(grip.x ? [w] : []), ...(grip.y ? [h * ratio] : [])]);
  const width = clamp(wanted, Math.max(minW, minH * ratio), Math.min(maxW, maxH * ratio));
  return withWidth(crop, grip, width, ratio, picture);
}
