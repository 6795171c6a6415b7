import { strFromU8, strToU8 } from 'fflate';

import { concat, latin1, startsWith, u8 } from '../../containers/bytes';
import { APP13, MAX_PAYLOAD, segment, SOI } from '../../containers/jpeg';
import {
  IPTC_RESOURCE,
  readDatasets,
  readResources,
  RESOURCES_PREFIX,
  writeDatasets,
  writeResources,
  type Dataset,
} from '../../containers/jpeg-resources';
import type { Metadata } from '../../model/types';
import { mergeTags, valueTypeOf, type TagKey } from '../keys';
import { loadTags } from './load';
import { ANY_ROW, keepsUnknown, OTHER_FIELDS, type Sieve } from './sieve';

type Loaded = { id?: number; description?: unknown };

const APPLICATION_RECORD = 0x200;
/** Each fact's numbers in the application record. */
// prettier-ignore
const DATASETS: [TagKey, ...number[]][] = [
  ['place', 92], ['city', 90], ['state', 95], ['country', 101], ['countryCode', 100], ['date', 55, 60], ['title', 5],
  ['artist', 80], ['description', 120], ['keywords', 25], ['copyright', 116], ['headline', 105], ['credit', 110],
  ['source', 115], ['instructions', 40], ['artistRole', 85],
];
const [CHARACTER_SET, UTF8] = [0x15a, '\x1b%G'];
/** With the two records' versions, it says how to read the rest. */
const FRAMING = [CHARACTER_SET, 0x100, 0x200];

const RESOURCE = {
  resolution: 0x03ed,
  iptcDigest: 0x0425,
  thumbnails: [0x0409, 0x040c],
  blocks: [0x0422, 0x0423, 0x0424],
};
const RESOURCE_HEADER_BYTES = 14;

const rowOf = (id: number): TagKey | undefined =>
  DATASETS.find(([, ...numbers]) => numbers.includes(id - APPLICATION_RECORD))?.[0];

/** The reader knows the character sets, but takes IPTC only inside a file. */
export function readIptc(iptc: Uint8Array): Metadata {
  const data = iptc.subarray(0, MAX_PAYLOAD - RESOURCES_PREFIX.length - RESOURCE_HEADER_BYTES);
  const file = [u8(0xff, SOI), segment(APP13, latin1(RESOURCES_PREFIX), writeResources([{ id: IPTC_RESOURCE, data }]))];
  const loaded = (Object.values(loadTags(concat(file), { iptc: true }).iptc ?? {}) as (Loaded | Loaded[])[]).flat();
  const textOf = (number: number): string =>
    loaded
      .filter(({ id }) => id === APPLICATION_RECORD + number)
      .map(({ description }) => description)
      .join(', ');
  return mergeTags(
    ...DATASETS.flatMap(([key, ...numbers]) => [
      { [key]: numbers.map(textOf).join(' ') },
      { [key]: textOf(numbers[0]) },
    ]),
  );
}

/** Gives `iptc` itself where nothing changes, and undefined where nothing is left. */
export function siftIptc(iptc: Uint8Array | undefined, sieve: Sieve): Uint8Array | undefined {
  if (!iptc) return undefined;
  const stored = readDatasets(iptc);
  const isUtf8 = stored.some(({ id, data }) => id === CHARACTER_SET && startsWith(data, UTF8));
  const isFraming = ({ id, data }: Dataset): boolean => FRAMING.includes(id) && data.length <= 4;
  const kept = stored.flatMap((dataset): Dataset | Dataset[] => {
    const { id, data } = dataset;
    const row = rowOf(id);
    if (isFraming(dataset) || (row ? sieve.keeps([row], data) : keepsUnknown(sieve, data))) return dataset;
    const text =
      row && valueTypeOf(row).isVerbatim && dataset === stored.find((each) => each.id === id) && sieve.edited[row];
    if (!text || !(isUtf8 || /^[\0-\x7f]*$/.test(text))) return [];
    return (row === 'keywords' ? text.split(/[,\n]/) : [text]).map((item) => ({ id, data: strToU8(item.trim()) }));
  });
  if (kept.every(isFraming)) return undefined;
  const written = writeDatasets(kept);
  // Writers pad the block with zeros.
  const [before, after] = [iptc, written].map((bytes) => strFromU8(bytes, true).replace(/\0{1,4}$/, ''));
  return before === after ? iptc : written;
}

/** Photoshop's resources, and the IPTC among them. */
export function siftResources(
  bytes: Uint8Array | undefined,
  sieve: Sieve,
): { resources?: Uint8Array; iptc?: Uint8Array } {
  const stored = bytes ? readResources(bytes) : [];
  const storedIptc = stored.find(({ id }) => id === IPTC_RESOURCE);
  const iptc = siftIptc(storedIptc?.data, sieve);
  const isDigestTrue = !storedIptc || iptc === storedIptc.data;
  const kept = stored.flatMap((resource) => {
    const { id, data } = resource;
    if (resource === storedIptc) return iptc ? { ...resource, data: iptc } : [];
    if (RESOURCE.thumbnails.includes(id) || (id === RESOURCE.iptcDigest && !isDigestTrue)) return [];
    const isRepeat = id === IPTC_RESOURCE || RESOURCE.blocks.includes(id);
    const rows = isRepeat ? ANY_ROW : id === RESOURCE.resolution ? ['dpi', OTHER_FIELDS] : [];
    return keepsUnknown(sieve, data, rows) ? resource : [];
  });
  return { resources: kept.length > 0 ? writeResources(kept) : undefined, iptc };
}
