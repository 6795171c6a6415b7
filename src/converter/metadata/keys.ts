import type { Metadata } from '../types';
import { formatDate, formatLocation, parseAmount, parseDate, parseLocation } from './values';

interface ValueType {
  /** The usual spelling of a value, or undefined when the tag can't take it. */
  normalize(text: string): string | undefined;
  advice: string;
  maxLength?: number;
}

const text = (maxLength: number): ValueType => ({
  normalize: (value) => (value.length <= maxLength ? value : undefined),
  advice: `Use at most ${maxLength} characters.`,
  maxLength,
});
const SHORT = text(1000);
const LONG = text(10000);

const LOCATION: ValueType = {
  normalize: (value) => {
    const coordinates = parseLocation(value);
    return coordinates && formatLocation(coordinates);
  },
  advice: 'Enter a latitude and a longitude in degrees, like 48.8577, 2.295.',
};
const DATE: ValueType = {
  normalize: (value) => {
    const date = parseDate(value);
    return date && formatDate(date);
  },
  advice: 'Enter a date like 2024-05-01 13:45:10, or just the day or the year.',
};
const amount = (example: string): ValueType => ({
  normalize: (value) => (parseAmount(value) ? value : undefined),
  advice: `Enter a number, like ${example}.`,
});
const WHOLE: ValueType = {
  normalize: (value) => (/^\d+$/.test(value) && parseAmount(value) ? value : undefined),
  advice: 'Enter a whole number from 1 to 65535.',
};
const POSITION: ValueType = {
  normalize: (value) => (/^\d{1,4}(\/\d{1,4})?$/.test(value) ? value : undefined),
  advice: 'Enter a number like 3, or 3/12.',
};

/** Every fact that is shown and can be kept, in the order of its row. Anything else in a source is dropped. */
const FACTS = {
  location: ['Location', LOCATION],
  place: ['Place', SHORT],
  city: ['City', SHORT],
  state: ['State or province', SHORT],
  country: ['Country', SHORT],
  date: ['Date', DATE],
  title: ['Title', SHORT],
  artist: ['Artist', SHORT],
  album: ['Album', SHORT],
  albumArtist: ['Album artist', SHORT],
  composer: ['Composer', SHORT],
  genre: ['Genre', SHORT],
  track: ['Track', POSITION],
  disc: ['Disc', POSITION],
  description: ['Description', LONG],
  comment: ['Comment', LONG],
  lyrics: ['Lyrics', LONG],
  keywords: ['Keywords', SHORT],
  copyright: ['Copyright', SHORT],
  make: ['Camera make', SHORT],
  model: ['Camera model', SHORT],
  software: ['Software', SHORT],
  lensMake: ['Lens make', SHORT],
  lens: ['Lens', SHORT],
  exposureTime: ['Exposure (s)', amount('1/250')],
  fNumber: ['F-number', amount('1.8')],
  iso: ['ISO', WHOLE],
  focalLength: ['Focal length (mm)', amount('4.25')],
  focalLength35: ['35 mm equivalent (mm)', WHOLE],
} satisfies Record<string, [label: string, type: ValueType]>;

export type TagKey = keyof typeof FACTS;
export type Tags = Partial<Record<TagKey, string>>;

export const TAG_KEYS = Object.keys(FACTS) as TagKey[];
const LOCATION_KEYS: TagKey[] = ['location', 'place', 'city', 'state', 'country'];

export const isTagKey = (key: string): key is TagKey => (TAG_KEYS as string[]).includes(key);

// XML can't carry control characters, and a NUL ends an FFmpeg argument.
const clean = (value: string): string => value.replace(/[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g, '').trim();

export const metadataLabel = (key: string): string => (isTagKey(key) ? FACTS[key][0] : key);

/** Why a tag can't take a value. A blank value is fine: it isn't written. */
export function metadataProblem(key: string, value: string): string | undefined {
  if (!isTagKey(key) || !clean(value)) return undefined;
  const type = FACTS[key][1];
  return type.normalize(clean(value)) === undefined ? type.advice : undefined;
}

/** Place names give a location away just as coordinates do. */
export const revealsLocation = (metadata: Metadata): boolean => LOCATION_KEYS.some((key) => metadata[key]?.trim());

/** One row for each fact, from the first source with a usable value, so that `metadataProblem` accepts them all. */
export function mergeTags(...sources: Tags[]): Metadata {
  const merged: Metadata = {};
  for (const key of TAG_KEYS) {
    const type = FACTS[key][1];
    const value = sources.map((tags) => type.normalize(clean(tags[key] ?? '').slice(0, type.maxLength))).find(Boolean);
    if (value) merged[key] = value;
  }
  return merged;
}
