import type { SourceContext } from '../../engine/context';
import { evenSize } from '../../model/geometry';
import { isHdr, type FrameCoding } from '../../model/video-facts';
import { convertTo } from '../picture/command';
import { colourFilters } from './colour';

/** Gives a frame the colours that it would have in a converted video, HDR tone-mapped, as RGB at display size. */
export async function frameToRgb(frame: FrameCoding, context: SourceContext): Promise<string[]> {
  const { hasZscale } = context.capabilities;
  return [
    // Tone mapping passes through 4:2:0, which needs even sides.
    ...colourFilters(frame, isHdr(frame) ? evenSize(frame) : frame, 'yuv444p', hasZscale),
    'setparams=colorspace=bt709:range=tv',
    ...convertTo(frame, 'gbrp'),
  ];
}
