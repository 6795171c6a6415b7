import type { EditSpec } from '../../model/edit';
import type { SourceMedia } from '../../model/source';
import type { Track } from '../../model/track-facts';

// Seeking in these can land after the picture that is on screen at that time.
const UNSEEKABLE = ['gif', 'mpegts', 'mpeg'];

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

/** The output lasts as long as the tracks that it uses. */
export function planTimeline(
  { durationMs = 0 }: SourceMedia,
  edit: EditSpec,
  demuxer: string,
  used: Track[],
): Timeline {
  const startMs = Math.round(edit.trimStartMs ?? 0);
  const tracksMs = Math.max(0, ...used.map(({ endMs }) => endMs));
  // Past a muted picture's end, its last frame stays for as long as the sound would have played.
  const sourceMs = tracksMs <= startMs ? durationMs : tracksMs;
  const endMs = Math.min(edit.trimEndMs ?? sourceMs, sourceMs);
  // Audio decoders need some packets to settle before the first sample that is kept.
  const seekMs =
    UNSEEKABLE.includes(demuxer) || used.some(({ hasCuts }) => hasCuts)
      ? 0
      : Math.max(0, Math.min(startMs, ...used.map((track) => track.endMs)) - 500);
  return {
    seekMs,
    skipMs: startMs - seekMs,
    speed: edit.speed,
    durationMs: Math.round((endMs - startMs) / edit.speed),
    cutsEnd: endMs < sourceMs,
    retimed: startMs > 0 || edit.speed !== 1,
  };
}
