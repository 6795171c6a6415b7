import type { EditSpec } from '../../model/edit';
import { evenSize, framingOf } from '../../model/geometry';
import type { Timeline } from '../../plan/timed/timeline';
import type { VideoPlan } from '../../plan/video/video-plan';
import { framingFilters } from '../picture/framing';
import { videoTimingFilters } from '../timed/video-timing';
import { colourFilters, FLATTEN_ON_WHITE, hasAlpha } from './colour';

/** FFmpeg has applied the stored orientation by the time these run. */
export function videoFilters(plan: VideoPlan, edit: EditSpec, timeline: Timeline, hasZscale: boolean): string[] {
  const { track, size, encoder } = plan;
  const framing = framingOf(track, edit);
  const even = evenSize(framing.size);
  const losesOddEdge = even.width <= framing.size.width && even.height <= framing.size.height;
  const isOdd = even.width !== framing.size.width || even.height !== framing.size.height;
  const picture = [
    ...(track.anamorphic ? [`scale=${track.width}:${track.height}:flags=lanczos`] : []),
    ...(hasAlpha(track) ? [FLATTEN_ON_WHITE] : []),
    ...framingFilters(framing),
    // Scaling by one pixel would blur every other.
    ...(isOdd && losesOddEdge ? [`crop=${even.width}:${even.height}:0:0`] : []),
    ...colourFilters(track, size, encoder.pixelFormat, hasZscale),
    'setsar=1',
  ];
  const timing = videoTimingFilters(plan, timeline);
  // Frames are dropped before the costly filters, and repeated after them.
  const repeatsFrames = timeline.skipMs === 0 && track.variableRate && plan.frameRate >= track.frameRate;
  return [
    ...(track.interlaced ? ['bwdif=mode=send_frame'] : []),
    ...(repeatsFrames ? [...picture, ...timing] : [...timing, ...picture]),
  ];
}
