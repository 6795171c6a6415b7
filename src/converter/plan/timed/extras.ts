import { keptTags } from '../../metadata/kept';
import { tagsUnder } from '../../metadata/policy';
import { applicable, notice, type Notice } from '../../model/notices';
import type { PlanRequest } from '../../model/plan';
import { PRESET_SHARES } from '../../model/recipe';
import type { Chapter, Cover, SubtitleTrack } from '../../model/track-facts';
import type { TrackPlans } from './track-plans';

/** What an output holds besides picture, sound and rows of text. */
export interface Extras {
  subtitles: SubtitleTrack[];
  chapters: Chapter[];
  cover?: Cover;
  /** Track titles and messages inside the video stream have no row, so they stay only while nothing is taken out. */
  keepsUnlisted: boolean;
}

/** Under a preset, a cover may take this much of the size that the preset promises. */
const COVER_SHARE = 0.25;

function keepsEveryTag({ source, recipe }: PlanRequest): boolean {
  const listed = tagsUnder(recipe.tags, source.metadata);
  const isKept = (key: string): boolean => listed[key] === source.metadata[key];
  const removesNothing = recipe.tags.rest === 'keep' && !Object.values(recipe.tags.overrides).includes('remove');
  return removesNothing && ['location', 'date', 'make', 'model'].every(isKept);
}

export function keptCover({ source, recipe: { size }, tags }: PlanRequest): Cover | undefined {
  const cover = tags.cover ? source.tracks?.cover : undefined;
  const room = size.kind === 'preset' ? COVER_SHARE * PRESET_SHARES[size.preset] * source.sizeBytes : Infinity;
  return cover && cover.sizeBytes <= room ? cover : undefined;
}

export function planExtras(request: PlanRequest): Extras {
  const { subtitles = [], chapters = [] } = request.source.tracks ?? {};
  return {
    subtitles: request.tags.subtitles ? subtitles : [],
    chapters: request.tags.chapters ? chapters : [],
    cover: keptCover(request),
    keepsUnlisted: keepsEveryTag(request),
  };
}

/** The tracks that the output lacks although the user didn't remove them. */
export function trackNotices({ request, video, audio }: TrackPlans, { cover }: Extras): Notice[] {
  const { source, edit, recipe, tags } = request;
  if (!source.tracks) return [];
  const { unusable, audio: decodable } = source.tracks;
  const wantsAllSound = !(video && edit.mute) && edit.audioTrack === undefined;
  const wantsSubtitles =
    keptTags({ ...request, recipe: { ...recipe, size: { kind: 'same' } } }).subtitles !== undefined;
  return applicable([
    wantsAllSound && unusable.audio > 0 && notice('soundUnreadable', { isOnlySound: decodable.length === 0 }),
    wantsAllSound && audio.length === 1 && decodable.length > 1 && notice('otherSoundDropped'),
    video && unusable.video > 0 && notice('otherVideoDropped'),
    video && unusable.subtitles > 0 && notice('pictureSubtitlesDropped'),
    wantsSubtitles && !tags.subtitles && notice('subtitlesDropped'),
    tags.cover !== undefined && !cover && notice('coverDropped'),
  ]);
}
