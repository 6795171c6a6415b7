import type { Palette } from '../../codecs/picture/png-palette';
import { isSameSize, orientedSize } from '../../model/geometry';
import type { Size } from '../../model/types';
import { WEIGHTED_FORMAT, weightedByOpacity } from './alpha';
import { convertTo, type PictureInput } from './command';
import { orientationFilters } from './framing';

/** A cropped picture that has yet to be scaled and turned. */
export interface Picture extends PictureInput {
  /** Once it is turned. */
  size: Size;
  orientation: number;
  hasAlpha: boolean;
  icc?: Uint8Array;
  /** Set where the pixels are indexes into it, as grey. */
  palette?: Palette;
}

/** Turning comes last, when the picture is smallest. */
export function scaleAndTurn(picture: Picture, size: Size, pixelFormat: string): Picture {
  const { orientation, hasAlpha } = picture;
  const unturned = orientedSize(size, orientation);
  const blends = hasAlpha && !isSameSize(size, picture.size);
  const filters = [
    ...picture.filters,
    ...(blends ? weightedByOpacity(convertTo(unturned, WEIGHTED_FORMAT)) : []),
    ...convertTo(unturned, pixelFormat),
    ...orientationFilters(orientation),
  ];
  return { ...picture, filters, size, orientation: 1 };
}
