import type { AudioFormat, VideoFormat } from '../formats';
import type { Metadata } from '../types';
import { isTagKey, mergeTags, type TagKey, type Tags } from './keys';
import { canHoldTag } from './support';
import { formatDate, formatIso6709, parseDate, parseLocation } from './values';

interface Tagged {
  tags?: Record<string, unknown>;
}

interface ProbeJson {
  format?: Tagged & { format_name?: string };
  streams?: (Tagged & { codec_type?: string })[];
}

const APPLE = 'com.apple.quicktime.';

/** FFmpeg's names for each fact, best first. The first is the one that is written. */
const NAMES: Partial<Record<TagKey, string[]>> = {
  location: ['location', `${APPLE}location.iso6709`],
  date: ['date', `${APPLE}creationdate`, 'date_recorded', 'date_released', 'year', 'creation_time'],
  title: ['title', `${APPLE}title`, `${APPLE}displayname`],
  artist: ['artist', `${APPLE}artist`, 'author', `${APPLE}author`],
  album: ['album', `${APPLE}album`],
  albumArtist: ['album_artist'],
  composer: ['composer'],
  genre: ['genre', `${APPLE}genre`],
  track: ['track'],
  disc: ['disc'],
  description: ['description', `${APPLE}description`],
  comment: ['comment', `${APPLE}comment`],
  lyrics: ['lyrics', 'unsyncedlyrics'],
  keywords: ['keywords', `${APPLE}keywords`],
  copyright: ['copyright', `${APPLE}copyright`],
  make: ['make', `${APPLE}make`, 'com.android.manufacturer'],
  model: ['model', `${APPLE}model`, 'com.android.model'],
  software: ['software', `${APPLE}software`],
};

const CAMERA_KEYS = ['make', 'model', 'software'];

/** The candidates for each fact as a list of sources, best first. */
function candidatesIn({ tags = {} }: Tagged): Tags[] {
  // Names come in either case, and may end in a language: "TITLE", "location-eng".
  const found = new Map(
    Object.entries(tags).map(([name, value]) => [name.toLowerCase().replace(/-\w{3}$/, ''), value]),
  );
  return Object.entries(NAMES).flatMap(([key, names]) =>
    // Apple's own keys go first: they carry the time zone and more decimals.
    [...names.filter((name) => name.startsWith(APPLE)), ...names].flatMap((name): Tags[] => {
      const value = found.get(name);
      if (typeof value !== 'string') return [];
      // Newer FFmpeg joins the copies of a repeated tag with semicolons.
      return [{ [key]: key === 'date' || key === 'location' ? value.split(';')[0] : value }];
    }),
  );
}

/** Takes ffprobe's JSON for `-show_format -show_streams`. */
export function readTimedTags(ffprobeJson: unknown): Metadata {
  const { format = {}, streams = [] } = (ffprobeJson ?? {}) as ProbeJson;
  // Ogg keeps a file's tags on its audio stream. Elsewhere a stream's tags describe only that track.
  const ogg = format.format_name === 'ogg' ? streams.filter((stream) => stream.codec_type === 'audio').slice(0, 1) : [];
  return mergeTags(...[format, ...ogg].flatMap(candidatesIn));
}

/** Drops all of the source's tags and chapters, then writes those of `metadata` that the format can hold. */
export function timedTagArgs(format: VideoFormat | AudioFormat, metadata: Metadata): string[] {
  const held = Object.entries(mergeTags(metadata)).filter(([key]) => canHoldTag(format, key));
  // MP4's usual tag list has no place for a camera. QuickTime keys have, but fewer players read them.
  const usesKeys = format.id === 'mp4' && held.some(([key]) => CAMERA_KEYS.includes(key));
  const written: Record<string, string> = {};

  for (const [key, value] of held) {
    const date = key === 'date' && parseDate(value);
    const location = key === 'location' && parseLocation(value);
    if (date) {
      written.date = formatDate(date, 'T');
      // Galleries sort by the header's time, which can't hold a bare day or one before 1970.
      const fitsHeader = date.time && date.day >= '1970' && (format.kind === 'video' || format.id === 'm4a');
      if (fitsHeader) written.creation_time = written.date;
      if (fitsHeader && usesKeys) written[`${APPLE}creationdate`] = written.date;
    } else if (location) {
      written.location = formatIso6709(location);
      if (usesKeys) written[`${APPLE}location.ISO6709`] = written.location;
    } else if (isTagKey(key)) {
      written[usesKeys && CAMERA_KEYS.includes(key) ? APPLE + key : NAMES[key]![0]] = value;
    }
  }

  const tags = Object.entries(written).flatMap(([name, value]) => ['-metadata', `${name}=${value}`]);
  const id3 = format.id === 'aac' && tags.length > 0 ? ['-write_id3v2', '1'] : [];
  return [
    '-map_metadata',
    '-1',
    '-map_chapters',
    '-1',
    ...tags,
    ...id3,
    ...(usesKeys ? ['-movflags', '+faststart+use_metadata_tags'] : []),
  ];
}
