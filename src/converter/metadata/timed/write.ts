import { clockTime } from '../../../utils/clock-time';
import type { AudioFormat, VideoFormat } from '../../model/formats';
import type { Chapter } from '../../model/track-facts';
import type { Metadata } from '../../model/types';
import { isTagKey } from '../keys';
import { APPLE, SCHEMES, type Scheme } from '../schemes';
import { formatDate, parseDate } from '../values/date';
import { formatIso6709, parseLocation } from '../values/location';
import { NAMES } from './names';

type Tag = [name: string, value: string];

function namedTags(scheme: Scheme, rows: Metadata): Tag[] {
  const { date, location, altitude, cover, chapters, subtitles, ...texts } = rows;
  const entries = Object.entries(texts);
  // FFmpeg ignores case in names and keeps the last, so a fact wins over a custom tag of its name.
  const tags: Tag[] = [
    ...entries.filter(([key]) => !isTagKey(key)),
    ...entries.flatMap(([key, value]): Tag[] =>
      isTagKey(key) ? [[scheme.names?.[key] ?? NAMES[key]![0], value]] : [],
    ),
  ];
  const usesKeys = scheme.names?.make && tags.some(([name]) => name.startsWith('com.'));

  const when = parseDate(date ?? '');
  if (when) {
    const text = formatDate(when, 'T');
    tags.push(['date', text]);
    // The header's time can't hold a bare day, or one before 1970.
    if (scheme.hasHeaderTime && when.time && when.day >= '1970') tags.push(['creation_time', text]);
    if (usesKeys && when.time) tags.push([`${APPLE}creationdate`, text]);
  }
  const where = parseLocation(location ?? '');
  if (where) {
    const text = formatIso6709({ ...where, altitude: altitude ? Number(altitude) : undefined });
    tags.push(['location', text]);
    if (usesKeys) tags.push([`${APPLE}location.ISO6709`, text]);
  }
  return tags;
}

/** FFmpeg 5 and 6 round a chapter's seconds up when they write these comments themselves. */
const chapterComments = (chapters: Chapter[]): Tag[] =>
  chapters.flatMap(({ startMs, title = '' }, index): Tag[] => {
    const name = `CHAPTER${String(index).padStart(3, '0')}`;
    return [
      [name, clockTime(startMs)],
      [`${name}NAME`, title],
    ];
  });

/** Drops all of the source's tags, then writes `rows`, which the format can hold. Input 0 is the source. */
export function timedTagArgs(format: VideoFormat | AudioFormat, rows: Metadata, chapters: Chapter[] = []): string[] {
  const scheme = SCHEMES[format.tags];
  const asComments = format.tags === 'vorbis';
  const tags = [...namedTags(scheme, rows), ...(asComments ? chapterComments(chapters) : [])];
  return [
    // Named one by one, since a bare -map_metadata also drops the titles of chapters.
    ...['-map_metadata:g', '-1', '-map_metadata:s', '-1', '-map_chapters', chapters.length && !asComments ? '0' : '-1'],
    ...tags.flatMap(([name, value]) => ['-metadata', `${name}=${value}`]),
    ...(scheme.options ?? []).flatMap(([pattern, args]) => (tags.some(([name]) => pattern.test(name)) ? args : [])),
  ];
}
