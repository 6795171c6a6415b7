import type { Metadata } from '../../model/types';
import { mergeTags, type TagKey } from '../keys';
import { loadTags } from './load';

type Dataset = { description?: unknown };

const DATASETS: Partial<Record<TagKey, string>> = {
  place: 'Sub-location',
  city: 'City',
  state: 'Province/State',
  country: 'Country/Primary Location Name',
  countryCode: 'Country/Primary Location Code',
  date: 'Date Created',
  title: 'Object Name',
  artist: 'By-line',
  description: 'Caption/Abstract',
  keywords: 'Keywords',
  copyright: 'Copyright Notice',
  headline: 'Headline',
  credit: 'Credit',
  source: 'Source',
  instructions: 'Special Instructions',
  artistRole: 'By-line Title',
};

/** Takes a JPEG or a TIFF, the two containers that carry IPTC. */
export function readIptc(file: Uint8Array): Metadata {
  const datasets = (loadTags(file, { iptc: true }).iptc ?? {}) as Record<string, Dataset | Dataset[] | undefined>;
  const textOf = (name: string): string =>
    [datasets[name] ?? []]
      .flat()
      .map(({ description }) => description)
      .join(', ');
  const tags = Object.fromEntries(Object.entries(DATASETS).map(([key, name]) => [key, textOf(name)]));
  return mergeTags({ date: `${tags.date} ${textOf('Time Created')}` }, tags);
}
