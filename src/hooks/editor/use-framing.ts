import { useState } from 'react';

import { rotatedSize, type EditSpec, type Size, type SourceMedia } from '@/converter';
import { useDraft } from '@/stores/draft';
import { MIN_TARGET } from '@/theme';

import { rotatedCrop, wholePicture, withRatio, type Crop } from './crop';
import { ratioOf, rotatedShape, type CropShape } from './crop-shapes';
import { useZoom, type PictureZoom } from './use-zoom';

const QUARTER_TURN = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** Room around the picture for the outer halves of the crop's handles. */
export const CROP_MARGIN = MIN_TARGET / 2;

export interface Framing {
  upright: Size;
  rotation: EditSpec['rotation'];
  /** After the rotation. */
  picture: Size;
  crop: Crop;
  shape: CropShape;
  isCropping: boolean;
  /** The part of the picture on the stage: all of it under the crop box, and otherwise what is kept. */
  shown: Crop;
  room: Size;
  zoom: PictureZoom;
  setRoom: (room: Size) => void;
  setCrop: (crop: Crop) => void;
  setShape: (shape: CropShape) => void;
  rotate: () => void;
}

/** The rotation and crop, and where they put the picture on the stage. */
export function useFraming({ width = 1, height = 1 }: SourceMedia, isCropping: boolean): Framing {
  const { edit, changeEdit } = useDraft();
  const [shape, setShape] = useState<CropShape>('Free');
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const upright = { width, height };
  const picture = rotatedSize(upright, edit.rotation);
  const crop = edit.crop ?? wholePicture(picture);
  const shown = isCropping ? wholePicture(picture) : crop;
  const underBox = useZoom(picture, room, CROP_MARGIN);
  const fitted = useZoom({ width: crop.w, height: crop.h }, room);

  // All of the picture is no edit, so that it can still be copied.
  const setCrop = (next: Crop): void =>
    changeEdit({ crop: next.w < picture.width || next.h < picture.height ? next : undefined });

  return {
    upright,
    rotation: edit.rotation,
    picture,
    crop,
    shape,
    isCropping,
    shown,
    room,
    zoom: isCropping ? underBox : fitted,
    setRoom,
    setCrop,
    setShape(next) {
      const ratio = ratioOf(next, picture);
      if (ratio) setCrop(withRatio(crop, ratio, picture));
      setShape(next);
    },
    rotate() {
      changeEdit({ rotation: QUARTER_TURN[edit.rotation], crop: edit.crop && rotatedCrop(edit.crop, picture) });
      setShape(rotatedShape(shape));
      underBox.reset();
    },
  };
}
