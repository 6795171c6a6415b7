import { evenSize, planFraming } from '../geometry';
import { seconds, type Timeline } from '../timed/timeline';
import type { EditSpec } from '../types';
import { colourFilters, FLATTEN_ON_WHITE, hasAlpha } from './colour';
import type { VideoPlan } from './plan';

/** Gives a constant rate from time zero, which hardware encoders and editors expect. */
function timingFilters({ track, frameRate }: VideoPlan, { skipMs, speed, durationMs }: Timeline): string[] {
  // The last frame of such a source loses its delay, so it is cloned, and `-t` cuts at the known end.
  const holdLastFrame = [
    `fps=${track.frameRate}:eof_action=pass`,
    `tpad=stop_mode=clone:stop_duration=${seconds(skipMs + durationMs * speed)}`,
  ];
  const retime = skipMs > 0 || speed !== 1 ? ['settb=AVTB', `setpts=(PTS-${seconds(skipMs)}/TB)/${speed}`] : [];
  return [...(track.variableRate ? holdLastFrame : []), ...retime, `fps=${frameRate}:start_time=0:eof_action=pass`];
}

/** FFmpeg has applied the stored orientation by the time these run. */
export function videoFilters(plan: VideoPlan, edit: EditSpec, timeline: Timeline, hasZscale: boolean): string[] {
  const { track, size, encoder } = plan;
  const framing = planFraming(track, edit);
  const even = evenSize(framing.size);
  const losesOddEdge = even.width <= framing.size.width && even.height <= framing.size.height;
  const isOdd = even.width !== framing.size.width || even.height !== framing.size.height;
  const picture = [
    ...(track.anamorphic ? [`scale=${track.width}:${track.height}:flags=lanczos`] : []),
    ...(hasAlpha(track) ? [FLATTEN_ON_WHITE] : []),
    ...framing.filters,
    // Scaling by one pixel would blur every other.
    ...(isOdd && losesOddEdge ? [`crop=${even.width}:${even.height}:0:0`] : []),
    ...colourFilters(track, size, encoder.pixelFormat, hasZscale),
    'setsar=1',
  ];
  const timing = timingFilters(plan, timeline);
  // Frames are dropped before the costly filters, and repeated after them.
  const repeatsFrames = timeline.skipMs === 0 && track.variableRate && plan.frameRate >= track.frameRate;
  return [
    ...(track.interlaced ? ['bwdif=mode=send_frame'] : []),
    ...(repeatsFrames ? [...picture, ...timing] : [...timing, ...picture]),
  ];
}
