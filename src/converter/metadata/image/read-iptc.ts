import type { TagKey, Tags } from '../keys';
import { loadTags } from './load';

type Dataset = { description?: unknown };

const DATASETS: Partial<Record<TagKey, string>> = {
  place: 'Sub-location',
  city: 'City',
  state: 'Province/State',
  country: 'Country/Primary Location Name',
  date: 'Date Created',
  title: 'Object Name',
  artist: 'By-line',
  description: 'Caption/Abstract',
  keywords: 'Keywords',
  copyright: 'Copyright Notice',
};

/** Takes a JPEG or a TIFF, the two containers that carry IPTC. */
export function readIptc(file: Uint8Array): Tags {
  const datasets = (loadTags(file, { iptc: true }).iptc ?? {}) as Record<string, Dataset | Dataset[] | undefined>;
  const textOf = (name: string): string =>
    [datasets[name] ?? []]
      .flat()
      .map(({ description }) => description)
      .join(', ');
  return Object.fromEntries(Object.entries(DATASETS).map(([key, name]) => [key, textOf(name)]));
}
