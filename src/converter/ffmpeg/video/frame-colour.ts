import type { SourceContext } from '../../engine/context';
import { isHdr, type FrameCoding } from '../../model/video-facts';
import { decodedPixels, rescale } from './colour';
import { EXACT_SCALER } from './filters';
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

export async function frameToRgb(frame: FrameCoding, _context: SourceContext): Promise<string[]> {
  return isHdr(frame)
    ? hdrPhotoFilters(frame)
    : [rescale(frame, decodedPixels(frame), { format: 'gbrp' }, EXACT_SCALER), 'setsar=1'];
}
