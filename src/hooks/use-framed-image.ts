import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import { useMemo } from 'react';

import { rotatedSize, type EditSpec, type Size } from '@/converter';

import { useAsync, type AsyncState } from './use-async';

/** Draws the still at `uri` rotated, then cropped. `upright` is the size of the source, whose pixels a crop counts. */
async function draw(uri: string, upright: Size, { rotation, crop }: Framing): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const turned = await context.rotate(rotation).renderAsync();
    if (!crop) return turned;
    const picture = rotatedSize(upright, rotation);
    const across = (pixels: number): number => Math.floor((pixels * turned.width) / picture.width);
    const down = (pixels: number): number => Math.floor((pixels * turned.height) / picture.height);
    const [width, height] = [Math.max(1, across(crop.w)), Math.max(1, down(crop.h))];
    return await context.crop({ originX: across(crop.x), originY: down(crop.y), width, height }).renderAsync();
  } finally {
    context.release();
  }
}

type Framing = Pick<EditSpec, 'rotation' | 'crop'>;

/** The picture stays in memory, so there is no file to sweep. */
export function useFramedImage(
  uri: string | undefined,
  { width, height }: Size,
  { rotation, crop }: Framing,
): AsyncState<ImageRef> {
  return useAsync(
    useMemo(
      () => (uri ? () => draw(uri, { width, height }, { rotation, crop }) : undefined),
      [uri, width, height, rotation, crop],
    ),
  );
}
