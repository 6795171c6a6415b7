import { failure } from '../model/failure';
import { lengthOf, startsWith, viewOf } from './bytes';

/** TIFF's directories of tagged fields, which EXIF shares. */
export const TYPE = {
  byte: 1,
  ascii: 2,
  short: 3,
  long: 4,
  rational: 5,
  undefined: 7,
  signedRational: 10,
  directory: 13,
};
export const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
export const HEADER_BYTES = 8;

export interface Field {
  tag: number;
  type: number;
  /** In the file's byte order. */
  data: Uint8Array;
  /** The offset at which the data has to stay, because it holds offsets into itself. One field at most has this. */
  pinnedAt?: number;
}

export interface Directory {
  fields: Field[];
  /** Directories that this one points to, by the tag of the pointer. */
  children?: [tag: number, directory: Directory][];
}

export interface TiffTree {
  directory: Directory;
  little: boolean;
}

/** A picture's strips or tiles, and the tag of the field that says where each is. */
export interface Strips {
  offsetsTag: number;
  pieces: Uint8Array[];
}

/** The tags of the offsets and lengths of tiles, then of strips. */
const LAYOUTS = [
  [324, 325],
  [273, 279],
];
export const POINTERS = { capture: 0x8769, gps: 0x8825, interoperability: 0xa005 };
export const MAKER_NOTE = 0x927c;
/** Some writers store one value for two fields, but overlapping fields must not multiply a small file. */
const MAX_OVERLAP = 2;
const MAX_DIRECTORIES = 1000;

export const isTiff = (bytes: Uint8Array): boolean => startsWith(bytes, 'II*\0') || startsWith(bytes, 'MM\0*');

export const isLittleEndian = (tiff: Uint8Array): boolean => startsWith(tiff, 'II');

export const fieldOf = (fields: Field[], tag: number): Field | undefined => fields.find((field) => field.tag === tag);

export const allFields = ({ fields, children = [] }: Directory): Field[] => [
  ...fields,
  ...children.flatMap(([, child]) => allFields(child)),
];

/** Leaves out fields whose data lies outside the file. */
export function readDirectory(tiff: Uint8Array, start: number, little: boolean): Field[] {
  if (!(start + 2 <= tiff.length)) return [];
  const view = viewOf(tiff);
  const end = Math.min(start + 2 + 12 * view.getUint16(start, little), tiff.length);
  const fields: Field[] = [];
  let allowance = MAX_OVERLAP * tiff.length;
  for (let at = start + 2; at + 12 <= end; at += 12) {
    const [tag, type] = [view.getUint16(at, little), view.getUint16(at + 2, little)];
    const length = TYPE_BYTES[type] * view.getUint32(at + 4, little);
    const offset = length > 4 ? view.getUint32(at + 8, little) : at + 8;
    if (!TYPE_BYTES[type] || offset + length > tiff.length || length > allowance) continue;
    allowance -= length;
    const pinnedAt = tag === MAKER_NOTE && length > 4 && offset >= HEADER_BYTES ? offset : undefined;
    fields.push({ tag, type, data: tiff.subarray(offset, offset + length), pinnedAt });
  }
  return fields;
}

export function readFirstDirectory(tiff: Uint8Array): Field[] {
  const little = isLittleEndian(tiff);
  return tiff.length < HEADER_BYTES ? [] : readDirectory(tiff, viewOf(tiff).getUint32(4, little), little);
}

/** The chain of directories at the top: a TIFF's pages, and perhaps their previews. */
export function readDirectories(tiff: Uint8Array): Field[][] {
  const [view, little] = [viewOf(tiff), isLittleEndian(tiff)];
  const starts = new Set<number>();
  for (let link = 4; link + 4 <= tiff.length && starts.size < MAX_DIRECTORIES;) {
    const start = view.getUint32(link, little);
    if (start === 0 || start + 2 > tiff.length || starts.has(start)) break;
    starts.add(start);
    link = start + 2 + 12 * view.getUint16(start, little);
  }
  return [...starts].map((start) => readDirectory(tiff, start, little));
}

/** The first directory with EXIF's beneath it. Those after it, a thumbnail or further pages, are not read. */
export function readTiffTree(tiff: Uint8Array): TiffTree {
  const little = isLittleEndian(tiff);
  const pointers = Object.values(POINTERS);
  const unread = new Set(pointers);
  const withChildren = (fields: Field[]): Directory => ({
    fields: fields.filter(({ tag }) => !pointers.includes(tag)),
    children: fields
      .filter(({ tag }) => unread.delete(tag))
      .map((field) => [field.tag, withChildren(readDirectory(tiff, integersOf(field, little)[0] || NaN, little))]),
  });
  return { directory: withChildren(isTiff(tiff) ? readFirstDirectory(tiff) : []), little };
}

/** The values of a SHORT or LONG field. */
export function integersOf({ type, data }: Field, little: boolean): number[] {
  const view = viewOf(data);
  return type === TYPE.short
    ? Array.from({ length: data.length >> 1 }, (_, index) => view.getUint16(index * 2, little))
    : Array.from({ length: data.length >> 2 }, (_, index) => view.getUint32(index * 4, little));
}

export function stripsOf(tiff: Uint8Array, fields: Field[]): Strips {
  const tags = LAYOUTS.find((pair) => pair.every((tag) => fieldOf(fields, tag)));
  if (!tags) throw failure('damaged');
  const [offsets, lengths] = tags.map((tag) => integersOf(fieldOf(fields, tag)!, isLittleEndian(tiff)));
  const isInside = offsets.every((offset, index) => offset + lengths[index] <= tiff.length);
  const pieces = offsets.map((offset, index) => tiff.subarray(offset, offset + lengths[index]));
  if (!isInside || lengthOf(pieces) > MAX_OVERLAP * tiff.length) throw failure('damaged');
  return { offsetsTag: tags[0], pieces };
}

/** Comes before an EXIF block in JPEG and HEIF. */
export const EXIF_PREFIX = 'Exif\0\0';
