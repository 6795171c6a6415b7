import { type AllRegisteredBoxes, type BoxFourCC, BoxParser, createFile, MP4BoxBuffer } from 'mp4box';

import { failure } from '../../model/failure';
import { concat, lengthOf, viewOf } from '../bytes';
import { checkBlockSize } from '../guards';
import { bodiesAt, boxesIn, type Box } from '../mp4/boxes';
import { box } from './boxes';

export type Property<Type extends BoxFourCC> = AllRegisteredBoxes[Type];

/** An item or a group of items, with its properties as the file stores them. */
export interface HeifEntity {
  id: number;
  type: string;
  associations: { box: Box; isEssential: boolean }[];
}

/** Such as a picture and its HDR alternative, or a stereo pair. */
export interface HeifGroup extends HeifEntity {
  members: number[];
}

export interface ItemInfo extends HeifEntity {
  name?: string;
  /** A MIME type, or the URI of an item that is named by one. */
  contentType?: string;
  contentEncoding?: string;
  isHidden: boolean;
  /** Its data lies inside the index. */
  isInline?: boolean;
  references: { type: string; to: number }[];
}

export interface HeifItem extends ItemInfo {
  /** In file order, which is the order in which transforms apply. */
  properties: { type: string }[];
  extents: { offset: number; length: number }[];
}

export interface HeifFile {
  primary: HeifItem;
  items: Map<number, HeifItem>;
  groups: HeifGroup[];
  /** It also holds an animation or a burst, as a track. */
  isSequence: boolean;
  bytes: Uint8Array;
}

// mp4box 2.4 reads 8 bytes past the end of a colour profile, and logs an error for every iPhone photo.
const colourBox = BoxParser.box.colr.prototype;
const parseColour = colourBox.parse;
colourBox.parse = function (stream) {
  const position = stream.getPosition();
  this.colour_type = stream.readString(4);
  if (this.colour_type === 'prof' || this.colour_type === 'rICC') {
    this.ICC_profile = stream.readUint8Array((this.start ?? 0) + this.size - stream.getPosition());
  } else {
    stream.seek(position);
    parseColour.call(this, stream);
  }
};

// It also reads a byte too far where an XMP item leaves out its optional encoding, as recent phones do.
const infoBox = BoxParser.box.infe.prototype;
const parseInfo = infoBox.parse;
infoBox.parse = function (stream) {
  parseInfo.call(this, stream);
  stream.seek((this.start ?? 0) + this.size);
};

export const isProperty = <Type extends BoxFourCC>(
  property: { type: string },
  type: Type,
): property is Property<Type> & { type: string } => property.type === type;

export const propertiesOf = <Type extends BoxFourCC>(item: HeifItem, type: Type): Property<Type>[] =>
  item.properties.filter((property) => isProperty(property, type));

/** The items that describe `target` through a reference of this type. */
export const itemsAbout = ({ items }: HeifFile, target: HeifItem, type: string): HeifItem[] =>
  [...items.values()].filter((item) => item.references.some((link) => link.type === type && link.to === target.id));

export function itemData({ bytes }: HeifFile, { extents }: HeifItem): Uint8Array {
  const total = lengthOf(extents);
  if (total > bytes.length || !extents.every(({ offset, length }) => offset + length <= bytes.length)) {
    throw failure('damaged');
  }
  const parts = extents.map(({ offset, length }) => bytes.subarray(offset, offset + length));
  return parts.length === 1 ? parts[0] : concat(parts);
}

function groupOf({ type, body }: Box): HeifGroup {
  const view = viewOf(body);
  const count = Math.min(view.getUint32(8), (body.length - 12) >> 2);
  const members = Array.from({ length: count }, (_, index) => view.getUint32(12 + 4 * index));
  return { id: view.getUint32(4), type, members, associations: [] };
}

/** A second file type box starts a movie that is only appended. */
const isSequence = (bytes: Uint8Array): boolean =>
  boxesIn(bytes)
    .slice(1)
    .find(({ type }) => type === 'moov' || type === 'ftyp')?.type === 'moov';

export function readItems(bytes: Uint8Array): HeifFile {
  const [meta] = bodiesAt(bytes, 'meta');
  if (!meta) throw failure('damaged');
  checkBlockSize('HEIF', meta.length);
  const inMeta = (...path: string[]): Uint8Array[] => bodiesAt(meta.subarray(4), ...path);
  // Extents of no width take no bytes, so a tiny box could make the parser build billions of them.
  if (inMeta('iloc').some((locations) => locations[4] === 0)) throw failure('damaged');

  // mp4box gets only the index: it would copy the pictures and stumble over makers' trailers.
  const parser = createFile();
  parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(box('meta', meta).buffer, 0));
  const { iinf, iloc, iprp, iref, pitm } = parser.meta;

  const items = new Map<number, HeifItem>();
  for (const info of iinf.item_infos) {
    items.set(info.item_ID, {
      id: info.item_ID,
      type: info.item_type,
      name: info.item_name,
      contentType: info.content_type ?? info.item_uri_type,
      contentEncoding: info.content_encoding,
      isHidden: Boolean(info.flags & 1),
      ...{ associations: [], properties: [], references: [], extents: [] },
    });
  }
  const inlineStart = inMeta('idat')[0]?.byteOffset - bytes.byteOffset;
  for (const { item_ID, construction_method, base_offset, extents } of iloc.items) {
    const item = items.get(item_ID);
    if (!item) continue;
    item.isInline = construction_method === 1;
    const base = base_offset + (item.isInline ? inlineStart : 0);
    item.extents = extents.map((extent) => ({ offset: base + extent.extent_offset, length: extent.extent_length }));
  }
  const groups = inMeta('grpl').flatMap(boxesIn).map(groupOf);
  const stored = inMeta('iprp', 'ipco').flatMap(boxesIn);
  for (const { id, props } of iprp.ipmas.flatMap((ipma) => ipma.associations)) {
    const entity = items.get(id) ?? groups.find((group) => group.id === id);
    // Indexes count from 1; 0 means "none".
    for (const { property_index: index, essential } of props.filter((each) => stored[each.property_index - 1])) {
      entity?.associations.push({ box: stored[index - 1], isEssential: essential });
      items.get(id)?.properties.push(iprp.ipco.boxes![index - 1]);
    }
  }
  for (const { type, from_item_ID, references } of iref?.references ?? []) {
    for (const { to_item_ID } of references) items.get(from_item_ID)?.references.push({ type, to: to_item_ID });
  }
  const primary = items.get(pitm.item_id);
  if (!primary) throw failure('damaged');
  return { primary, items, groups, isSequence: isSequence(bytes), bytes };
}
