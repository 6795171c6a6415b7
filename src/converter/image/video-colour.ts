import { evenSize } from '../geometry';
import type { Capabilities } from '../pipeline';
import type { Colour, VideoTrack } from '../timed/facts';
import type { Size } from '../types';
import { colourFilters, isHdr } from '../video/colour';
import { convertTo } from './command';

/** Gives a frame the colours that it would have in a converted video, HDR tone-mapped, as RGB at display size. */
export function frameToRgb(track: VideoTrack, { hasZscale }: Capabilities): string[] {
  return [
    // Tone mapping passes through 4:2:0, which needs even sides.
    ...colourFilters(track, isHdr(track) ? evenSize(track) : track, 'yuv444p', hasZscale),
    'setparams=colorspace=bt709:range=tv',
    ...convertTo(track, 'gbrp'),
  ];
}

/** An HDR photo is tone-mapped as a video of one frame. */
export function hdrPhotoToRgb(size: Size, colour: Colour, capabilities: Capabilities): string[] {
  const timing = { index: 0, startMs: 0, endMs: 0, kbps: 0, frameRate: 1, variableRate: false };
  const layout = { interlaced: false, anamorphic: false, turned: false };
  return frameToRgb({ ...timing, ...layout, ...size, colour, codec: 'hevc', pixelFormat: 'yuv420p10le' }, capabilities);
}
