import type { TagKey } from '../keys';
import { APPLE } from '../schemes';

/** FFmpeg's names for each fact, in lower case. The first is written; Apple's are read first, being more exact. */
export const NAMES: Partial<Record<TagKey, string[]>> = {
  location: ['location', `${APPLE}location.iso6709`],
  accuracy: [`${APPLE}location.accuracy.horizontal`],
  date: ['date', `${APPLE}creationdate`, 'date_recorded', 'date_released', 'year', 'creation_time'],
  title: ['title', `${APPLE}title`, `${APPLE}displayname`],
  artist: ['artist', `${APPLE}artist`, 'author', `${APPLE}author`],
  album: ['album', `${APPLE}album`],
  albumArtist: ['album_artist', 'album artist'],
  composer: ['composer'],
  genre: ['genre', `${APPLE}genre`],
  track: ['track'],
  disc: ['disc'],
  compilation: ['compilation', 'tcmp'],
  grouping: ['grouping', 'tit1'],
  bpm: ['bpm', 'tbpm'],
  publisher: ['publisher'],
  isrc: ['isrc', 'tsrc'],
  encodedBy: ['encoded_by', 'encodedby'],
  description: ['description', `${APPLE}description`],
  comment: ['comment', `${APPLE}comment`],
  lyrics: ['lyrics', 'unsyncedlyrics'],
  keywords: ['keywords', `${APPLE}keywords`, 'ikey'],
  copyright: ['copyright', `${APPLE}copyright`],
  make: ['make', `${APPLE}make`, 'com.android.manufacturer'],
  model: ['model', `${APPLE}model`, 'com.android.model'],
  software: ['software', `${APPLE}software`],
};

/** Tags about how a file was encoded, which would be untrue of the output. */
export const TECHNICAL =
  /^(major_brand|minor_version|compatible_brands|encoder|encoder_options|duration|tlen|timecode|creation_time|rotate|gapless_playback|hd_video|isvbr|xmp|umid)$|itunsmpb|^(id3v2_priv|waveformat|wmfsdk|_statistics|metadata_block|coverart)|capture\.fps|playback-intent|temporal_layers|content\.identifier|live-photo/;
