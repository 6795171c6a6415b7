import { outputKindOf, type EditSpec } from '../../model/edit';
import { failure } from '../../model/failure';
import type { SourceMedia } from '../../model/source';
import type { AudioTrack, TrackFacts, VideoTrack } from '../../model/track-facts';
import { cutStartMs, planTimeline, type Timeline } from './timeline';

/** The tracks that an output uses, and the part of them. */
export interface Selection {
  video?: VideoTrack;
  audio: AudioTrack[];
  timeline: Timeline;
}

/** How much of the sound an output takes: every track, only the one that players pick, or none. */
export type SoundWanted = 'all' | 'main' | 'none';

function chooseAudio({ audio }: TrackFacts, { audioTrack }: EditSpec, wanted: SoundWanted): AudioTrack[] {
  if (wanted === 'none') return [];
  if (audioTrack !== undefined) return audio.filter(({ index }) => index === audioTrack);
  return wanted === 'all' ? audio : audio.slice(0, 1);
}

export function selectTracks(
  source: SourceMedia,
  edit: EditSpec,
  wanted: { picture: boolean; sound: SoundWanted },
): Selection {
  const { tracks } = source;
  if (!tracks) throw failure('notMedia');
  const video = wanted.picture ? tracks.video : undefined;
  const chosen = chooseAudio(tracks, edit, video && edit.mute ? 'none' : wanted.sound);
  // A track that ends before the cut has nothing to give.
  const audio = chosen.filter(
    ({ startMs, endMs }) => endMs > (edit.trimStartMs ?? 0) && startMs < (edit.trimEndMs ?? Infinity),
  );
  return { video, audio, timeline: planTimeline(source, edit, { ...tracks, video, audio }) };
}

/** How long the result of these edits plays. */
export function resultDurationMs(source: SourceMedia, edit: EditSpec): number | undefined {
  if (!source.tracks) return undefined;
  const picture = outputKindOf(source, edit) !== 'audio';
  const { audio, timeline } = selectTracks(source, edit, { picture, sound: picture ? 'all' : 'main' });
  return picture || audio.length > 0 ? timeline.durationMs : 0;
}

/** The moment of the source at which a video made with these edits begins. */
export const pictureStartMs = (source: SourceMedia, edit: EditSpec): number =>
  source.tracks ? cutStartMs(selectTracks(source, edit, { picture: true, sound: 'none' }).timeline) : 0;
