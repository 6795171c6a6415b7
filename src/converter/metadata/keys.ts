import type { Metadata } from '../model/types';
import { GPS_READINGS, MAIN_FACTS, OTHER_FACTS, UNREAD_ROWS, type Fact, type PrivateFact, type TagKey } from './facts';
import { LONGEST, type ValueType } from './values/types';

export type { TagKey };

const FACTS = new Map<string, Fact>(Object.entries({ ...MAIN_FACTS, ...OTHER_FACTS }));

export const TAG_KEYS = [...FACTS.keys()] as TagKey[];
const MAX_CUSTOM_TAGS = 200;

const CUSTOM_NAME = /^[^\0-\x1f=]{1,79}$/;
const CUSTOM_PARTS: [PrivateFact, RegExp][] = [
  ['location', /gps|location|latitude|longitude|altitude|(^|[^a-z])(geo|xyz|lat|lon|lng|city|place)($|[^a-z])/i],
  ['date', /(?<!up|vali|candi)date|year|creation|timestamp|^(td(or|en|tg|rl|at)|tory|tyer|time)$/i],
];

export const isTagKey = (key: string): key is TagKey => FACTS.has(key);

export const isMainTag = (key: string): boolean => isTagKey(key) && key in MAIN_FACTS;

/** Keeps a custom tag apart from a fact of the same name, whose values follow other rules. */
export const customKey = (name: string): string => (isTagKey(name) ? name.toUpperCase() : name);

function customLabel(name: string): string {
  const words = name.replace(/^com\.(apple\.quicktime\.)?/, '').replace(/[_.]+/g, ' ');
  // Short capitals are likely an abbreviation.
  return words.length <= 4 ? words : words[0].toUpperCase() + words.slice(1).toLowerCase();
}

export const metadataLabel = (key: string): string => FACTS.get(key)?.[0] ?? customLabel(key);

export const valueTypeOf = (key: string): ValueType => FACTS.get(key)?.[1] ?? LONGEST;

export function givenAwayBy(key: string): PrivateFact[] {
  const fact = FACTS.get(key);
  if (!fact) return CUSTOM_PARTS.filter(([, pattern]) => pattern.test(key)).map(([name]) => name);
  const [, , ...givenAway] = fact;
  return givenAway;
}

export const isAbout = (fact: PrivateFact, key: string): boolean => key === fact || givenAwayBy(key).includes(fact);

// XML can't carry control characters, and a NUL ends an FFmpeg argument.
const clean = (value: string): string => value.replace(/[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g, '').trim();

/** A value as it is written, or undefined when it is blank or the tag can't take it. */
export function normalizeTag(key: string, value = ''): string | undefined {
  const [type, text] = [valueTypeOf(key), clean(value)];
  return text && text.length <= type.maxLength ? type.normalize(text) : undefined;
}

/** Why a tag can't take a value. A blank value is fine: it isn't written. */
export function metadataProblem(key: string, value: string): string | undefined {
  if (!isTagKey(key) && !CUSTOM_NAME.test(key)) return 'A tag’s name must be 1 to 79 characters, without “=”.';
  return clean(value) && normalizeTag(key, value) === undefined ? valueTypeOf(key).advice(value) : undefined;
}

const mayHidePlace = (key: string): boolean => key === 'subtitles' || UNREAD_ROWS.has(key);

export const revealsLocation = (metadata: Metadata): boolean =>
  Object.entries(metadata).some(
    ([key, value]) => value.trim() && isAbout('location', key) && !GPS_READINGS.has(key) && !mayHidePlace(key),
  );

/** "possible" where a row can hold a place that nothing has read. */
export const locationIn = (metadata: Metadata): 'stated' | 'possible' | 'none' =>
  revealsLocation(metadata) ? 'stated' : Object.keys(metadata).some(mayHidePlace) ? 'possible' : 'none';

/** One row for each fact, from the first source with a usable value, so that `metadataProblem` accepts them all. */
export function mergeTags(...sources: Partial<Metadata>[]): Metadata {
  const usable = new Map<string, string>();
  for (const [key, value = ''] of sources.flatMap((source) => Object.entries(source))) {
    const text = usable.has(key) ? undefined : normalizeTag(key, clean(value).slice(0, valueTypeOf(key).maxLength));
    if (text) usable.set(key, text);
  }
  const custom = [...usable.keys()].filter((key) => !isTagKey(key) && CUSTOM_NAME.test(key)).slice(0, MAX_CUSTOM_TAGS);
  return Object.fromEntries(
    [...TAG_KEYS, ...custom].flatMap((key) => (usable.has(key) ? [[key, usable.get(key)!]] : [])),
  );
}
