import type { EditSpec } from '../../model/edit';
import type { ConversionRequest } from '../../model/request';
import type { SourceMedia } from '../../model/source';
import type { TrackFacts } from '../../model/track-facts';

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

export function planTimeline(
  { edit }: Pick<ConversionRequest, 'edit'>,
  { demuxer, video, audio: [audio] }: TrackFacts,
): Timeline {
  const sourceMs = Math.max(video?.endMs ?? 0, audio?.endMs ?? 0);
  const startMs = Math.round(edit.trimStartMs ?? 0);
  const endMs = Math.min(edit.trimEndMs ?? sourceMs, sourceMs);
  // Audio decoders need some packets to settle before the first sample that is kept.
  const seekMs = UNSEEKABLE.includes(demuxer) ? 0 : Math.max(0, startMs - 500);
  return {
    seekMs,
    skipMs: startMs - seekMs,
    speed: edit.speed,
    durationMs: Math.round((endMs - startMs) / edit.speed),
    cutsEnd: endMs < sourceMs,
    retimed: startMs > 0 || edit.speed !== 1,
  };
}

/** How long the result of these edits plays. */
export const resultDurationMs = ({ tracks }: SourceMedia, edit: EditSpec): number | undefined =>
  tracks && planTimeline({ edit }, edit.extractAudio ? { ...tracks, video: undefined } : tracks).durationMs;
