import type { Metadata } from '../../types';
import { mergeTags, type TagKey } from '../keys';
import { formatLocation, parseAmount } from '../values';
import { checkBlockSize } from './blocks';
import { concat, latin1, textAt } from '../../bytes';
import { loadTags } from './load';

interface XmpNode {
  value?: unknown;
}

/** The properties that may hold each fact, best first. A slash steps into a structure. */
const PATHS: Partial<Record<TagKey, string[]>> = {
  place: ['Location', 'LocationCreated/Sublocation', 'LocationShown/Sublocation'],
  city: ['City', 'LocationCreated/City', 'LocationShown/City'],
  state: ['State', 'LocationCreated/ProvinceState', 'LocationShown/ProvinceState'],
  country: ['Country', 'LocationCreated/CountryName', 'LocationShown/CountryName'],
  date: ['DateTimeOriginal', 'DateCreated', 'CreateDate'],
  title: ['title'],
  artist: ['creator'],
  album: ['album'],
  description: ['description'],
  comment: ['UserComment'],
  keywords: ['subject'],
  copyright: ['rights'],
  make: ['Make'],
  model: ['Model'],
  software: ['CreatorTool'],
  lensMake: ['LensMake'],
  lens: ['LensModel', 'Lens'],
  exposureTime: ['ExposureTime'],
  fNumber: ['FNumber'],
  iso: ['PhotographicSensitivity', 'ISOSpeedRatings'],
  focalLength: ['FocalLength'],
};
const LISTS = ['artist', 'keywords'];
const FRACTIONS = ['fNumber', 'focalLength'];

/** Every text at `path`, through any lists on the way. */
function textsAt(node: unknown, path: string[]): string[] {
  if (typeof node === 'string') return path.length === 0 ? [node] : [];
  if (Array.isArray(node)) return node.flatMap((item) => textsAt(item, path));
  if (typeof node !== 'object' || node === null) return [];
  if (path.length > 0 && path[0] in node) return textsAt((node as Record<string, unknown>)[path[0]], path.slice(1));
  return textsAt((node as XmpNode).value, path);
}

/** XMP spells an angle "48,51.462N" or "48,51,27.7N". */
function degreesOf(text = ''): number {
  const match = /^(\d+),([\d.]+)(?:,([\d.]+))?([NSEW])$/.exec(text);
  if (!match) return parseFloat(text);
  const degrees = Number(match[1]) + Number(match[2]) / 60 + Number(match[3] ?? 0) / 3600;
  return 'SW'.includes(match[4]) ? -degrees : degrees;
}

export function readXmpPacket(packet: Uint8Array): Metadata {
  checkBlockSize('XMP', packet.length);
  // The reader knows a bare packet by its opening instruction, which writers may leave out or replace.
  const prologue = /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>)?/.exec(textAt(packet, 0, 100))![0];
  const file = concat([latin1('<?xpacket begin=""?>'), packet.subarray(prologue.length)]);
  const { xmp } = loadTags(file, { xmp: true });
  const texts = (path: string): string[] => textsAt(xmp, path.split('/'));

  const candidates = Object.entries(PATHS).flatMap(([key, paths]) =>
    paths.map(texts).map((found) => {
      if (FRACTIONS.includes(key)) return { [key]: String(Number(parseAmount(found[0] ?? '')?.toFixed(2))) };
      return { [key]: LISTS.includes(key) ? found.join(', ') : found[0] };
    }),
  );
  const [latitude, longitude] = ['GPSLatitude', 'GPSLongitude'].map((name) => degreesOf(texts(name)[0]));
  return mergeTags({ location: formatLocation({ latitude, longitude }) }, ...candidates);
}
