import type { Metadata } from '../../model/types';
import { customKey, mergeTags, normalizeTag, valueTypeOf } from '../keys';
import { APPLE } from '../schemes';
import { parseDate } from '../values/date';
import { parseLocation } from '../values/location';
import { NAMES, TECHNICAL } from './names';

interface Tagged {
  tags?: Record<string, unknown>;
}

interface Stream extends Tagged {
  codec_type?: string;
  codec_name?: string;
  width?: number;
  height?: number;
  disposition?: { attached_pic?: number };
}

interface ProbeJson {
  format?: Tagged & { format_name?: string };
  streams?: Stream[];
  chapters?: unknown[];
}

const COVER_CODECS: Partial<Record<string, string>> = { mjpeg: 'JPEG', png: 'PNG' };

/** Every name of a fact, best first. */
const KNOWN = Object.entries(NAMES).flatMap(([key, names]) =>
  [...new Set([...names.filter((name) => name.startsWith(APPLE)), ...names])].map((name) => ({ key, name })),
);

// Names come in either case, and may end in a language: "TITLE", "location-eng", "lyrics-Verse-eng".
const plainName = (name: string): string => name.toLowerCase().replace(/^(lyrics)-.*|-\w{3}$/, '$1');

function factsIn(key: string, value: string): Metadata {
  if (key !== 'date' && key !== 'location') return { [key]: value.slice(0, valueTypeOf(key).maxLength) };
  // Newer FFmpeg joins the copies of a repeated tag with semicolons.
  const [first] = value.slice(0, valueTypeOf(key).maxLength).split(';');
  return { [key]: first, altitude: String(parseLocation(first)?.altitude ?? '') };
}

/** A value that its fact can't take, such as the track "A1", stays as a custom tag. */
function tagsOf({ tags = {} }: Tagged): Metadata[] {
  const texts = Object.entries(tags).flatMap(([name, value]) => (typeof value === 'string' ? [{ name, value }] : []));
  const known = KNOWN.flatMap(({ key, name }) =>
    texts
      .filter((text) => plainName(text.name) === name)
      .map((text) => ({ text, facts: factsIn(key, text.value) }))
      .filter(({ facts }) => normalizeTag(key, facts[key])),
  );
  const custom = texts.filter(
    (text) => !known.some((each) => each.text === text) && !TECHNICAL.test(plainName(text.name)),
  );
  // A broadcast WAV keeps the time of day apart from the day.
  const moment = `${String(tags.date)} ${String(tags.creation_time)}`.slice(0, valueTypeOf('date').maxLength);
  return [
    parseDate(moment) ? { date: moment } : {},
    ...known.map(({ facts }) => facts),
    ...custom.map(({ name, value }) => ({ [customKey(name)]: value })),
  ];
}

/** The output gets the first picture, so that is the one to describe. */
function coverOf(streams: Stream[]): string | undefined {
  const pictures = streams.filter((stream) => stream.codec_type === 'video');
  if (pictures.length === 0 || !pictures.every((stream) => stream.disposition?.attached_pic)) return undefined;
  const { codec_name: codec = '', width, height } = pictures[0];
  return COVER_CODECS[codec] && width && height ? `${COVER_CODECS[codec]}, ${width} × ${height}` : undefined;
}

/** Takes ffprobe's JSON for `-show_format -show_streams -show_chapters`. */
export function readTimedTags(ffprobeJson: unknown): Metadata {
  const { format = {}, streams = [], chapters = [] } = (ffprobeJson ?? {}) as ProbeJson;
  // Ogg keeps a file's tags on its audio stream. Elsewhere a stream's tags describe only that track.
  const ogg = format.format_name === 'ogg' ? streams.filter((stream) => stream.codec_type === 'audio').slice(0, 1) : [];
  const found = [format, ...ogg].flatMap(tagsOf);
  return mergeTags(...found, {
    cover: coverOf(streams),
    chapters: chapters.length > 0 ? `${chapters.length} ${chapters.length === 1 ? 'chapter' : 'chapters'}` : undefined,
  });
}
