import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import { useMemo } from 'react';

import { rotatedSize, type EditSpec, type Size } from '@/converter';

import { useAsync, type AsyncState } from '../use-async';
import type { Crop } from './crop';

/** Draws the still at `uri` rotated, then cropped. `upright` is the size of the source, whose pixels a crop counts. */
async function draw(uri: string, upright: Size, rotation: EditSpec['rotation'], crop: Crop): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const rotated = await context.rotate(rotation).renderAsync();
    const picture = rotatedSize(upright, rotation);
    if (crop.w === picture.width && crop.h === picture.height) return rotated;
    const across = (pixels: number): number => Math.floor((pixels * rotated.width) / picture.width);
    const down = (pixels: number): number => Math.floor((pixels * rotated.height) / picture.height);
    const [width, height] = [Math.max(1, across(crop.w)), Math.max(1, down(crop.h))];
    return await context.crop({ originX: across(crop.x), originY: down(crop.y), width, height }).renderAsync();
  } finally {
    context.release();
  }
}

/** The picture stays in memory, so there is no file to sweep. */
export function useFramedImage(
  uri: string | undefined,
  { width, height }: Size,
  rotation: EditSpec['rotation'],
  { x, y, w, h }: Crop,
): AsyncState<ImageRef> {
  return useAsync(
    useMemo(
      () => (uri ? () => draw(uri, { width, height }, rotation, { x, y, w, h }) : undefined),
      [uri, width, height, rotation, x, y, w, h],
    ),
  );
}
