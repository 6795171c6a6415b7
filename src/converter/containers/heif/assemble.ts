import { concat, integers, joinNeighbours, latin1, lengthOf, u16, u32, u8 } from '../bytes';
import { box, fullBox } from './boxes';
import type { HeifEntity, HeifGroup, ItemInfo } from './items';

export interface NewItem extends ItemInfo {
  data: Uint8Array[];
}

export interface NewHeif {
  /** The body of the file type box. */
  brands: Uint8Array;
  primaryId: number;
  items: NewItem[];
  groups?: HeifGroup[];
}

/** Ids over 16 bits take the next version of each box. */
interface IdFormat {
  wide: 0 | 1;
  write(...ids: number[]): Uint8Array;
}

function infoBox({ id, type, name = '', contentType, contentEncoding, isHidden }: NewItem, ids: IdFormat): Uint8Array {
  const texts = [name, contentType, type === 'mime' ? (contentEncoding ?? '') : undefined];
  const ended = texts.map((text) => (text === undefined ? '' : `${text}\0`)).join('');
  return fullBox('infe', 2 + ids.wide, Number(isHidden), ids.write(id), u16(0), latin1(type + ended));
}

function referenceBoxes({ id, references }: NewItem, ids: IdFormat): Uint8Array[] {
  return [...new Set(references.map(({ type }) => type))].map((type) => {
    const targets = references.filter((link) => link.type === type).map(({ to }) => to);
    return box(type, ids.write(id), u16(targets.length), ids.write(...targets));
  });
}

function propertiesBox(entities: HeifEntity[], ids: IdFormat): Uint8Array {
  const owners = entities.filter(({ associations }) => associations.length > 0).sort((a, b) => a.id - b.id);
  const properties = [...new Set(owners.flatMap(({ associations }) => associations.map((each) => each.box)))];
  // Views of one file keep their order in it.
  properties.sort((a, b) => a.body.byteOffset - b.body.byteOffset);
  const [width, essential] = properties.length < 0x80 ? ([1, 0x80] as const) : ([2, 0x8000] as const);
  const links = owners.flatMap(({ id, associations }) => [
    ids.write(id),
    u8(associations.length),
    integers(
      associations.map((each) => properties.indexOf(each.box) + 1 + (each.isEssential ? essential : 0)),
      width,
    ),
  ]);
  return box(
    'iprp',
    box('ipco', ...properties.map(({ type, body }) => box(type, body))),
    fullBox('ipma', ids.wide, width - 1, u32(owners.length), concat(links)),
  );
}

/** The data of the items follows in their order: from `dataStart`, or in the index for those that lie there. */
function locationsBox(items: NewItem[], dataStart: number, ids: IdFormat): Uint8Array {
  const ends = [dataStart, 0];
  const entries = items.flatMap(({ id, data, isInline = false }) => {
    const [method, length] = [Number(isInline), lengthOf(data)];
    ends[method] += length;
    return [ids.write(id), ...(length > 0 ? [u16(method, 0, 1), u32(ends[method] - length, length)] : [u16(0, 0, 0)])];
  });
  return fullBox('iloc', 1 + ids.wide, 0, u8(0x44, 0), ids.write(items.length), concat(entries));
}

function metaBox({ primaryId, items, groups = [] }: NewHeif, dataStart: number): Uint8Array {
  const entities = [...items, ...groups];
  const ids: IdFormat = entities.some(({ id }) => id > 0xffff) ? { wide: 1, write: u32 } : { wide: 0, write: u16 };
  const references = items.flatMap((item) => referenceBoxes(item, ids));
  const inline = items.flatMap(({ isInline, data }) => (isInline ? data : []));
  const groupBoxes = groups.map(({ type, id, members }) => fullBox(type, 0, 0, u32(id, members.length, ...members)));
  return fullBox(
    'meta',
    0,
    0,
    fullBox('hdlr', 0, 0, u32(0), latin1('pict'), new Uint8Array(13)),
    box('dinf', fullBox('dref', 0, 0, u32(1), fullBox('url ', 0, 1))),
    fullBox('pitm', ids.wide, 0, ids.write(primaryId)),
    fullBox('iinf', 0, 0, u16(items.length), concat(items.map((item) => infoBox(item, ids)))),
    ...(references.length > 0 ? [fullBox('iref', ids.wide, 0, concat(references))] : []),
    propertiesBox(entities, ids),
    ...(groups.length > 0 ? [box('grpl', ...groupBoxes)] : []),
    ...(inline.length > 0 ? [box('idat', concat(inline))] : []),
    locationsBox(items, dataStart, ids),
  );
}

/** Nothing is in the file that no item points to. */
export function assembleHeif(file: NewHeif): Uint8Array[] {
  const fileType = box('ftyp', file.brands);
  const dataStart = fileType.length + metaBox(file, 0).length + 8;
  const data = joinNeighbours(file.items.flatMap((item) => (item.isInline ? [] : item.data)));
  return [fileType, metaBox(file, dataStart), u32(8 + lengthOf(data)), latin1('mdat'), ...data];
}
