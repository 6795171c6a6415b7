import type { Format } from '../formats';
import type { FormatId } from '../types';
import { isTagKey, type TagKey } from './keys';

const COMMON: TagKey[] = ['date', 'title', 'artist', 'album', 'comment', 'copyright'];
const MUSIC: TagKey[] = [...COMMON, 'albumArtist', 'composer', 'genre', 'track', 'disc'];
const CAMERA: TagKey[] = ['location', 'make', 'model', 'software'];
const EXPOSURE: TagKey[] = ['lensMake', 'lens', 'exposureTime', 'fNumber', 'iso', 'focalLength', 'focalLength35'];
const PLACE_NAMES: TagKey[] = ['place', 'city', 'state', 'country'];

const PICTURE: TagKey[] = [...COMMON, ...CAMERA, ...EXPOSURE, ...PLACE_NAMES, 'description', 'keywords'];
const ITUNES: TagKey[] = [...MUSIC, 'location', 'description', 'lyrics', 'keywords'];
const ID3: TagKey[] = [...MUSIC, 'lyrics'];
// In a Vorbis comment, FFmpeg stores the comment under DESCRIPTION, so a description has no field of its own.
const VORBIS: TagKey[] = [...MUSIC, ...CAMERA, 'lyrics', 'keywords'];

const HELD: Record<FormatId, TagKey[]> = {
  jpeg: PICTURE,
  png: PICTURE,
  heic: PICTURE,
  webp: PICTURE,
  tiff: PICTURE,
  mp4: [...ITUNES, ...CAMERA],
  mov: [...COMMON, 'genre', 'location', 'make', 'model'],
  webm: [...ITUNES, ...CAMERA],
  m4a: ITUNES,
  aac: ID3,
  wav: [...COMMON, 'genre', 'track'],
  mp3: ID3,
  flac: VORBIS,
  ogg: VORBIS,
  opus: VORBIS,
};

export const canHoldTag = (format: Format | FormatId, key: string): boolean =>
  isTagKey(key) && HELD[typeof format === 'string' ? format : format.id].includes(key);
