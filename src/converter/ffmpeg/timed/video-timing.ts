import type { VideoTrack } from '../../model/track-facts';
import { cutStartMs, frameEdgeMs, seconds, type Timeline } from '../../plan/timed/timeline';
import type { VideoPlan } from '../../plan/video/video-plan';

/** Players hold the last frame over a shorter rest of sound. */
const OUTLASTED_MS = 200;
/** A picture that starts sooner than this still rounds into the first frame. */
const LATE_FRAMES = 0.4;

type TimedPicture = Pick<VideoPlan, 'track' | 'frameRate'>;

/** Whether the last frame is repeated until `-t` cuts: at a variable rate it loses its delay, and sound may outlast it. */
export const holdsLastFrame = (track: VideoTrack, timeline: Timeline): boolean =>
  track.variableRate ||
  track.endMs <= cutStartMs(timeline) + OUTLASTED_MS ||
  track.endMs + OUTLASTED_MS < cutStartMs(timeline) + timeline.durationMs * timeline.speed;

/** Gives a constant rate from time zero, which hardware encoders and editors expect. */
export function videoTimingFilters({ track, frameRate }: TimedPicture, timeline: Timeline): string[] {
  const { seekMs, speed, durationMs, retimed } = timeline;
  const holdLastFrame = [
    `fps=${track.frameRate}:eof_action=pass`,
    `tpad=stop_mode=clone:stop_duration=${seconds(cutStartMs(timeline) + durationMs * speed)}`,
  ];
  const zero = ((frameEdgeMs(track, cutStartMs(timeline), Math.floor) - seekMs) / 1000).toFixed(6);
  // Where frames are dropped, each slot would otherwise take the last frame near it, and the first would be lost.
  const dropsFrames = frameRate < track.frameRate * speed - 0.01;
  const delay = dropsFrames ? (0.5 / frameRate - 0.5 / (track.frameRate * speed)).toFixed(6) : 0;
  const startsLate =
    (track.startMs - cutStartMs(timeline)) / speed >=
    (1000 * LATE_FRAMES) / Math.max(frameRate, track.frameRate * speed);
  return [
    ...(holdsLastFrame(track, timeline) ? holdLastFrame : []),
    ...(retimed || dropsFrames ? ['settb=AVTB', `setpts=(PTS-${zero}/TB)/${speed}+${delay}/TB`] : []),
    // A new frame size restarts the filters, and `start_time` would repeat a frame from zero again.
    ...(startsLate
      ? [`fps=${frameRate}:start_time=0:eof_action=pass`]
      : [`fps=${frameRate}:eof_action=pass`, 'trim=start_pts=0']),
  ];
}
