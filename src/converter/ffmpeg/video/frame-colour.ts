import type { FrameCoding } from '../../model/video-facts';
import { EXACT_SCALER, rescale } from './colour';
import { hdrPixels, toneMapFilters } from './tone-map';

/** Resizes an HDR photo to the given size, and gives it the colours that it would have in a converted video, as RGB. */
export function hdrPhotoFilters(photo: FrameCoding): string[] {
  const yuv = hdrPixels(false);
  return [
    rescale(photo, yuv, yuv, EXACT_SCALER),
    ...toneMapFilters(photo, photo, false),
    rescale(photo, yuv, { format: 'gbrp' }, EXACT_SCALER),
  ];
}
