import type { SchemeName } from '../model/formats';
import { EXIF_FIELDS } from './image/exif/fields';
import { XMP_PROPERTIES } from './image/xmp/properties';
import { isTagKey, type TagKey } from './keys';

/** One way of storing metadata. A format's row names its scheme. */
export interface Scheme {
  holds: TagKey[];
  /** The names of the custom tags that it takes. */
  custom?: RegExp;
  /** What to tell FFmpeg to write, where that isn't its usual name for a fact. */
  names?: Partial<Record<TagKey, string>>;
  /** The container's header has a time, which galleries sort by. */
  hasHeaderTime?: true;
  /** Muxer options, each needed when a tag whose name matches is written. */
  options?: [name: RegExp, args: string[]][];
}

export const APPLE = 'com.apple.quicktime.';
/** The names of the stand-ins for ID3's comment and lyrics frames: see timed/id3-frames.ts. */
export const ID3_STAND_INS = { comment: '~C~', lyrics: '~L~' };

const PICTURE: TagKey[] = [
  ...[...EXIF_FIELDS, ...XMP_PROPERTIES].map(([key]) => key),
  ...(['monitor', 'motionClip', 'makerNotes', 'otherFields', 'extraPictures'] as const),
];
const COMMON: TagKey[] = ['date', 'title', 'artist', 'album', 'comment', 'copyright', 'genre'];
const MUSIC: TagKey[] = [
  ...COMMON,
  'albumArtist',
  'composer',
  'track',
  'disc',
  'compilation',
  'grouping',
  'lyrics',
  'keywords',
];
const RELEASE: TagKey[] = ['bpm', 'publisher', 'isrc', 'encodedBy'];
const POSITION: TagKey[] = ['location', 'altitude'];
const CAMERA: TagKey[] = ['make', 'model', 'software', 'accuracy'];

const ANY_NAME = /./;
const ASCII_NAME = /^[ -}]+$/;
const ITUNES_NAMES = 'synopsis|show|episode_id|network|episode_sort|season_number|media_type';
const BROADCAST_NAMES = 'time_reference|originator_reference|coding_history';

const ITUNES: Scheme = {
  holds: [...MUSIC, ...POSITION, 'description'],
  custom: new RegExp(`^(${ITUNES_NAMES})$`),
  hasHeaderTime: true,
};
const ID3: Scheme = {
  holds: [...MUSIC, ...RELEASE, 'description'],
  custom: ANY_NAME,
  names: { ...ID3_STAND_INS, bpm: 'TBPM', isrc: 'TSRC' },
};

export const SCHEMES: Record<SchemeName, Scheme> = {
  none: { holds: [] },
  exif: { holds: PICTURE },
  png: { holds: PICTURE, custom: ASCII_NAME },
  itunes: ITUNES,
  // The usual tag list has no place for a camera. QuickTime keys have, but fewer players read them.
  mp4: {
    holds: [...ITUNES.holds, ...CAMERA],
    custom: new RegExp(`^(${ITUNES_NAMES}|com\\..+)$`),
    hasHeaderTime: true,
    names: { make: `${APPLE}make`, model: `${APPLE}model`, software: `${APPLE}software` },
    options: [[/^com\./, ['-movflags', '+faststart+use_metadata_tags']]],
  },
  quicktime: { holds: [...COMMON, ...POSITION, 'make', 'model'], hasHeaderTime: true },
  matroska: {
    holds: [...MUSIC, ...RELEASE, ...POSITION, ...CAMERA, 'description'],
    custom: ANY_NAME,
    hasHeaderTime: true,
  },
  id3: ID3,
  adts: { ...ID3, options: [[ANY_NAME, ['-write_id3v2', '1']]] },
  riff: {
    holds: [...COMMON, 'track', 'keywords', 'encodedBy'],
    custom: new RegExp(`^(I(ARL|CMS|ENG|MED|SBJ|SRC|SRF)|${BROADCAST_NAMES})$`),
    names: { keywords: 'IKEY' },
    options: [[new RegExp(`^(${BROADCAST_NAMES})$`), ['-write_bext', '1']]],
  },
  // FFmpeg stores the comment under DESCRIPTION, so a description has no field of its own.
  vorbis: { holds: [...MUSIC, ...RELEASE, ...POSITION, ...CAMERA], custom: ASCII_NAME },
};

export function schemeHolds(name: SchemeName, key: string): boolean {
  const { holds, custom } = SCHEMES[name];
  return isTagKey(key) ? holds.includes(key) : Boolean(custom?.test(key));
}
