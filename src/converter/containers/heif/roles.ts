import { boxesIn } from '../mp4/boxes';
import { itemsAbout, propertiesOf, type HeifFile, type HeifItem } from './items';
import { findAlphaItem } from './picture';

export interface HeifRoles {
  /** All that it takes to show the picture: its tiles, its transparency and its gain map. */
  shown: Set<HeifItem>;
  hasGainMap: boolean;
  /** Depth maps, mattes and further views, with their tiles. Thumbnails are in neither set. */
  extras: Set<HeifItem>;
  /** The items that are no pictures, such as EXIF. */
  descriptions: HeifItem[];
}

const MADE_FROM = ['dimg', 'prem', 'pred'];

function withInputs({ items }: HeifFile, roots: HeifItem[]): Set<HeifItem> {
  const found = new Set(roots);
  for (const { references } of found) {
    for (const { type, to } of references) if (MADE_FROM.includes(type) && items.has(to)) found.add(items.get(to)!);
  }
  return found;
}

const isGainMap = (item: HeifItem): boolean =>
  propertiesOf(item, 'auxC').some(({ aux_type }) => /gainmap|21496/i.test(aux_type));

export function rolesIn(file: HeifFile): HeifRoles {
  const all = [...file.items.values()];
  const auxiliariesOf = (items: HeifItem[]): HeifItem[] => items.flatMap((item) => itemsAbout(file, item, 'auxl'));
  // ISO 21496-1 derives an HDR picture from the main one and a gain map. Apple's own gain map is an auxiliary one.
  const toneMaps = [file.primary, ...itemsAbout(file, file.primary, 'dimg')].filter(({ type }) => type === 'tmap');
  const gainMaps = [...toneMaps, ...auxiliariesOf([file.primary, ...toneMaps]).filter(isGainMap)];
  const shown = withInputs(file, [file.primary, findAlphaItem(file) ?? file.primary, ...gainMaps]);

  const small = all.filter(({ references }) => references.some(({ type }) => type === 'thmb'));
  const thumbnails = withInputs(file, [...small, ...auxiliariesOf(small)]);
  const rest = all.filter((item) => !shown.has(item) && !thumbnails.has(item));
  const pictures = rest.filter((item) => propertiesOf(item, 'ispe').length > 0);
  const extras = new Set([...withInputs(file, pictures)].filter((item) => !shown.has(item)));
  const descriptions = rest.filter((item) => !extras.has(item));
  return { shown, hasGainMap: gainMaps.length > 0, extras, descriptions };
}

/** What follows the index and the items' data, such as a motion photo's clip. It need not be a box. */
export function heifTrailer({ bytes, items }: HeifFile): Uint8Array {
  const endOf = (view: Uint8Array): number => view.byteOffset - bytes.byteOffset + view.length;
  const extents = [...items.values()].flatMap((item) => item.extents);
  const dataEnd = extents.reduce((end, { offset, length }) => Math.max(end, offset + length), 0);
  const boxes = boxesIn(bytes);
  const index = boxes.findIndex(({ type }) => type === 'meta');
  const last = boxes.findIndex(({ body }, at) => at >= index && endOf(body) >= dataEnd);
  if (last < 0) return new Uint8Array();
  // Editors leave what they replaced in boxes that nothing points to.
  const isLeftover = (at: number): boolean => ['free', 'skip', 'mdat'].includes(boxes[at]?.type);
  return bytes.subarray(endOf(boxes.find((_, at) => at >= last && !isLeftover(at + 1))!.body));
}
