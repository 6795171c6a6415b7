import type { EditSpec, SourceMedia } from '@/converter';

import type { Span } from './span';

/** Beside a picture that it can play, a player passes over other sound without a word. */
const COMMON_SOUND = /^(aac|mp3|opus|vorbis|flac|pcm_s16le)$/;

const FIRST_PART_MS = { video: 2000, audio: 20_000 };
const GROWTH = 1.5;
const MOST_GROWTH = 8;

/** What decodes the source for the Editor. Undefined while the player is still trying. */
export type Decoder = 'player' | 'converter' | undefined;

/** Players disagree on where time zero is in a file whose clock starts late, so they would show other frames. */
const LATE_CLOCK_MS = 10;

export const firstDecoderFor = ({ kind, tracks }: SourceMedia): Decoder =>
  kind === 'gif' || (tracks?.video && tracks.clockStartMs > LATE_CLOCK_MS) ? 'converter' : undefined;

/** A player that has failed with the picture can still report that it is ready with the sound. */
export const nextDecoder = (last: Decoder, reported: Decoder): Decoder => (last === 'converter' ? last : reported);

/** No player boosts the volume, picks a channel or, in a browser, picks a track. */
export function playerGivesTheSound(source: SourceMedia, edit: EditSpec): boolean {
  const tracks = source.tracks?.audio ?? [];
  if (edit.mute || tracks.length === 0) return true;
  const [usual] = tracks;
  const isFirstInFile = tracks.every(({ index }) => index >= usual.index);
  const isHeard = source.kind === 'audio' || COMMON_SOUND.test(usual.codec);
  return (
    isFirstInFile && isHeard && (edit.audioTrack ?? usual.index) === usual.index && !edit.channels && edit.volume <= 1
  );
}

/** The parts that a span is rendered in: a short one to start soon, then longer ones for fewer joins. */
export function partsOf({ start, end }: Span, isSound: boolean): Span[] {
  const firstMs = FIRST_PART_MS[isSound ? 'audio' : 'video'];
  const parts: Span[] = [];
  for (let from = start; from < end; from = parts[parts.length - 1].end) {
    const to = from + Math.round(firstMs * Math.min(MOST_GROWTH, GROWTH ** parts.length));
    parts.push({ start: from, end: end - to < firstMs / 2 ? end : to });
  }
  return parts;
}
