import type { ProbeReport } from '../../engine/ffprobe';
import { formatLabel } from '../../model/formats';
import type { TrackFacts } from '../../model/track-facts';
import type { Metadata } from '../../model/types';
import { customKey, mergeTags, normalizeTag, valueTypeOf } from '../keys';
import { APPLE } from '../schemes';
import { parseDate } from '../values/date';
import { parseLocation } from '../values/location';
import { NAMES, TECHNICAL } from './names';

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
function tagsOf({ tags = {} }: { tags?: Metadata }): Metadata[] {
  const texts = Object.entries(tags).map(([name, value]) => ({ name, value: String(value) }));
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

export function readTimedTags({ format, streams = [] }: ProbeReport): Metadata {
  // Ogg keeps a file's tags on its audio stream. Elsewhere a stream's tags describe only that track.
  const ogg = format?.format_name === 'ogg' ? streams.find((stream) => stream.codec_type === 'audio') : undefined;
  return mergeTags(...[format ?? {}, ogg ?? {}].flatMap(tagsOf));
}

const counted = ({ length }: unknown[], noun: string): string | undefined =>
  length > 0 ? `${length} ${noun}${length === 1 ? '' : 's'}` : undefined;

/** Rows through which the user can remove parts of a file that aren't text. */
export const rowsForTracks = ({ cover, chapters, subtitles }: TrackFacts): Partial<Metadata> => ({
  cover: cover && `${formatLabel(cover.format)}, ${cover.width} × ${cover.height}`,
  chapters: counted(chapters, 'chapter'),
  subtitles: counted(subtitles, 'track'),
});
