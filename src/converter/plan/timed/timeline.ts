import type { EditSpec } from '../../model/edit';
import type { SourceMedia } from '../../model/source';
import type { TrackFacts, VideoTrack } from '../../model/track-facts';

/** Trims, and some containers, state times in whole milliseconds. */
const ROUNDING_MS = 0.501;
/** Under this rate, a whole frame would bring back sound that the user cut. */
const SLIDESHOW_RATE = 10;

/** Which part of the source is used, and how fast it plays. */
export interface Timeline {
  /** The part of the cut start that the demuxer skips. */
  seekMs: number;
  /** The rest of the cut start, which filters drop. */
  skipMs: number;
  speed: number;
  /** Of the output. */
  durationMs: number;
  cutsEnd: boolean;
  /** A cut start or another speed, which no stream copy can give. */
  retimed: boolean;
}

export const seconds = (ms: number): string => (ms / 1000).toFixed(3);

export const cutStartMs = ({ seekMs, skipMs }: Timeline): number => seekMs + skipMs;

/** When the frame on screen at a cut starts, or with `Math.ceil`, when the last frame before it ends. */
export function frameEdgeMs({ startMs, frameRate }: VideoTrack, ms: number, round: (frames: number) => number): number {
  const frames = ((ms - startMs) * frameRate) / 1000;
  const isOnEdge = Math.abs(frames - Math.round(frames)) <= (ROUNDING_MS * frameRate) / 1000;
  return frames > 0 ? startMs + (1000 * (isOnEdge ? Math.round(frames) : round(frames))) / frameRate : ms;
}

/** The output lasts as long as the tracks that it uses. A trim keeps whole frames, with their sound. */
export function planTimeline(
  { durationMs = 0 }: SourceMedia,
  edit: EditSpec,
  { seekLeadMs = Infinity, video, audio }: Pick<TrackFacts, 'seekLeadMs' | 'video' | 'audio'>,
): Timeline {
  const widened = (ms: number, round: (frames: number) => number): number =>
    video && video.frameRate >= SLIDESHOW_RATE && ms < video.endMs
      ? Math.round(frameEdgeMs(video, ms, round))
      : Math.round(ms);
  const ends = (video ? [video, ...audio] : audio).map(({ endMs }) => endMs);
  const startMs = widened(edit.trimStartMs ?? 0, Math.floor);
  // Past a muted picture's end, its last frame stays for as long as the sound would have played.
  const sourceMs = ends.some((ms) => ms > startMs) ? Math.max(...ends) : durationMs;
  const endMs = Math.min(widened(edit.trimEndMs ?? sourceMs, Math.ceil), sourceMs);
  const seekMs = Math.max(0, Math.min(startMs, ...ends) - seekLeadMs);
  return {
    seekMs,
    skipMs: startMs - seekMs,
    speed: edit.speed,
    durationMs: Math.round((endMs - startMs) / edit.speed),
    cutsEnd: endMs < sourceMs,
    retimed: startMs > 0 || edit.speed !== 1,
  };
}
