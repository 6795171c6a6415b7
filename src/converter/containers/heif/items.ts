import { type AllRegisteredBoxes, type BoxFourCC, BoxParser, createFile, MP4BoxBuffer } from 'mp4box';

import { failure } from '../../model/failure';
import { concat, lengthOf, textAt, viewOf } from '../bytes';
import { checkBlockSize } from '../guards';

export const XMP_TYPE = 'application/rdf+xml';

export type Property<Type extends BoxFourCC> = AllRegisteredBoxes[Type];

export interface HeifItem {
  id: number;
  type: string;
  contentType?: string;
  /** In file order, which is the order in which transforms apply. */
  properties: { type: string }[];
  references: { type: string; to: number }[];
  extents: { offset: number; length: number }[];
}

export interface HeifFile {
  primary: HeifItem;
  items: Map<number, HeifItem>;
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
  if (total > bytes.length || extents.some(({ offset, length }) => offset + length > bytes.length)) {
    throw failure('damaged');
  }
  const parts = extents.map(({ offset, length }) => bytes.subarray(offset, offset + length));
  return parts.length === 1 ? parts[0] : concat(parts);
}

function findBox(bytes: Uint8Array, from: number, type: string): { start: number; end: number } {
  const view = viewOf(bytes);
  for (let start = from; ;) {
    const stated = view.getUint32(start);
    const size = stated === 1 ? view.getUint32(start + 8) * 2 ** 32 + view.getUint32(start + 12) : stated;
    if (size < 8) throw failure('damaged');
    if (textAt(bytes, start + 4) === type) return { start, end: start + size };
    start += size;
  }
}

export function readItems(bytes: Uint8Array): HeifFile {
  const { start, end } = findBox(bytes, 0, 'meta');
  checkBlockSize('HEIF', end - start);
  // Extents of no width take no bytes, so a tiny box could make the parser build billions of them.
  if (bytes[findBox(bytes, start + 12, 'iloc').start + 12] === 0) throw failure('damaged');

  // mp4box gets only the index: it would copy the pictures and stumble over makers' trailers.
  const parser = createFile();
  parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(concat([bytes.subarray(start, end)]).buffer, 0));
  const { iinf, iloc, iprp, iref, idat, pitm } = parser.meta;

  const items = new Map<number, HeifItem>();
  for (const { item_ID: id, item_type: type, content_type: contentType } of iinf.item_infos) {
    items.set(id, { id, type, contentType, properties: [], references: [], extents: [] });
  }
  for (const { item_ID, construction_method, base_offset, extents } of iloc.items) {
    const base = base_offset + (construction_method === 1 ? start + (idat.start ?? 0) + (idat.hdr_size ?? 0) : 0);
    for (const { extent_offset, extent_length } of extents) {
      items.get(item_ID)?.extents.push({ offset: base + extent_offset, length: extent_length });
    }
  }
  for (const { id, props } of iprp.ipmas.flatMap((ipma) => ipma.associations)) {
    // Indexes count from 1; 0 means "none".
    const boxes = props.flatMap(({ property_index }) => iprp.ipco.boxes?.[property_index - 1] ?? []);
    items.get(id)?.properties.push(...boxes);
  }
  for (const { type, from_item_ID, references } of iref?.references ?? []) {
    for (const { to_item_ID } of references) items.get(from_item_ID)?.references.push({ type, to: to_item_ID });
  }
  const primary = items.get(pitm.item_id);
  if (!primary) throw failure('damaged');
  return { primary, items, bytes };
}
