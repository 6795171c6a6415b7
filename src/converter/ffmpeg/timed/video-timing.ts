import { seconds, type Timeline } from '../../plan/timed/timeline';
import type { VideoPlan } from '../../plan/video/video-plan';

/** Gives a constant rate from time zero, which hardware encoders and editors expect. */
export function videoTimingFilters({ track, frameRate }: VideoPlan, { skipMs, speed, durationMs }: Timeline): string[] {
  // The last frame of such a source loses its delay, so it is cloned, and `-t` cuts at the known end.
  const holdLastFrame = [
    `fps=${track.frameRate}:eof_action=pass`,
    `tpad=stop_mode=clone:stop_duration=${seconds(skipMs + durationMs * speed)}`,
  ];
  const retime = skipMs > 0 || speed !== 1 ? ['settb=AVTB', `setpts=(PTS-${seconds(skipMs)}/TB)/${speed}`] : [];
  return [...(track.variableRate ? holdLastFrame : []), ...retime, `fps=${frameRate}:start_time=0:eof_action=pass`];
}
