import { concat, latin1, textAt } from '../../containers/bytes';
import { checkBlockSize } from '../../containers/guards';
import type { Metadata } from '../../model/types';
import { mergeTags, type TagKey } from '../keys';
import { readFields } from './exif-fields';
import { loadTags } from './load';
import { PANORAMA_NUMBERS, XMP_PROPERTIES, type Shape } from './xmp-properties';

interface XmpNode {
  value?: unknown;
}

const inPlaces = (field: string): string[] => [`LocationCreated/${field}`, `LocationShown/${field}`];

/** Where other programs keep a fact, besides where we write it. A slash steps into a structure. */
const OTHER_PATHS: Partial<Record<TagKey, string[]>> = {
  place: inPlaces('Sublocation'),
  city: inPlaces('City'),
  state: inPlaces('ProvinceState'),
  country: inPlaces('CountryName'),
  countryCode: inPlaces('CountryCode'),
  landmark: inPlaces('LocationName'),
  digitized: ['CreateDate'],
  modified: ['ModifyDate'],
  artist: ['creator'],
  description: ['description'],
  copyright: ['rights'],
  people: ['Regions/RegionList/Name'],
  owner: ['OwnerName'],
  serial: ['SerialNumber'],
  software: ['CreatorTool'],
  lens: ['Lens'],
  iso: ['PhotographicSensitivity'],
};
const LISTS = ['artist', ...XMP_PROPERTIES.filter(([, , shape]) => shape === 'list').map(([key]) => key)];

/** The reader drops namespaces from names. */
function ownPaths(name: string, shape: Shape): string[] {
  if (shape === 'landmark' || shape === 'panorama') return [];
  return [(shape === 'contact' ? 'CreatorContactInfo/' : '') + name.split(':')[1]];
}

const PATHS: [string, string[]][] = [
  ...XMP_PROPERTIES.map(([key, name, shape]): [string, string[]] => [key, ownPaths(name, shape)]),
  ...Object.entries(OTHER_PATHS),
];

/** Every text at `path`, through any lists on the way. */
function textsAt(node: unknown, path: string[]): string[] {
  if (typeof node === 'string') return path.length === 0 ? [node] : [];
  if (Array.isArray(node)) return node.flatMap((item) => textsAt(item, path));
  if (typeof node !== 'object' || node === null) return [];
  if (path.length > 0 && path[0] in node) return textsAt((node as Record<string, unknown>)[path[0]], path.slice(1));
  return textsAt((node as XmpNode).value, path);
}

function panoramaOf(first: (path: string) => string | undefined): string | undefined {
  if (first('ProjectionType') !== 'equirectangular') return undefined;
  const numbers = PANORAMA_NUMBERS.map((name) => first(name) ?? '');
  if (!numbers.every((number) => /^\d{1,9}$/.test(number))) return 'Whole sphere';
  const [width, height, left, top, fullWidth, fullHeight] = numbers;
  return `${width} × ${height} at ${left}, ${top} of ${fullWidth} × ${fullHeight}`;
}

export function readXmpPacket(packet: Uint8Array): Metadata {
  checkBlockSize('XMP', packet.length);
  // The reader knows a bare packet by its opening instruction, which writers may leave out or replace.
  const prologue = /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>)?/.exec(textAt(packet, 0, 100))![0];
  const file = concat([latin1('<?xpacket begin=""?>'), packet.subarray(prologue.length)]);
  const { xmp } = loadTags(file, { xmp: true });
  const texts = (path: string): string[] => textsAt(xmp, path.split('/'));
  const first = (path: string): string | undefined => texts(path)[0];

  const candidates = PATHS.flatMap(([key, paths]) =>
    paths.map((path) => ({ [key]: LISTS.includes(key) ? texts(path).join(', ') : first(path) })),
  );
  // Raw editors keep their own sliders under these names.
  const { contrast, saturation, sharpness, ...fields } = readFields(first, true);
  return mergeTags(fields, ...candidates, { panorama: panoramaOf(first) });
}
