import { concat, integers, latin1, lengthOf, startsWith, viewOf } from './bytes';

/** TIFF's directories of tagged fields, which EXIF shares. */
export const TYPE = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7, signedRational: 10 };
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
export const HEADER_BYTES = 8;

export interface Field {
  tag: number;
  type: number;
  /** In the file's byte order. */
  data: Uint8Array;
}

export interface Directory {
  fields: Field[];
  /** Directories that this one points to, by the tag of the pointer. */
  children?: [tag: number, directory: Directory][];
}

export const isTiff = (bytes: Uint8Array): boolean => startsWith(bytes, 'II*\0') || startsWith(bytes, 'MM\0*');

export const isLittleEndian = (tiff: Uint8Array): boolean => startsWith(tiff, 'II');

/** Leaves out fields whose data lies outside the file. */
export function readFirstDirectory(tiff: Uint8Array): Field[] {
  const [view, little] = [viewOf(tiff), isLittleEndian(tiff)];
  const start = tiff.length < HEADER_BYTES ? Infinity : view.getUint32(4, little);
  if (start + 2 > tiff.length) return [];
  const end = Math.min(start + 2 + 12 * view.getUint16(start, little), tiff.length);
  const fields: Field[] = [];
  for (let at = start + 2; at + 12 <= end; at += 12) {
    const type = view.getUint16(at + 2, little);
    const length = (TYPE_BYTES[type] ?? 0) * view.getUint32(at + 4, little);
    const offset = length > 4 ? view.getUint32(at + 8, little) : at + 8;
    if (length === 0 || offset + length > tiff.length) continue;
    fields.push({ tag: view.getUint16(at, little), type, data: tiff.subarray(offset, offset + length) });
  }
  return fields;
}

/** The values of a SHORT or LONG field. */
export function integersOf({ type, data }: Field, little: boolean): number[] {
  const view = viewOf(data);
  return type === TYPE.short
    ? Array.from({ length: data.length >> 1 }, (_, index) => view.getUint16(index * 2, little))
    : Array.from({ length: data.length >> 2 }, (_, index) => view.getUint32(index * 4, little));
}

export const tiffHeader = (firstDirectory: number, little: boolean): Uint8Array =>
  concat([latin1(little ? 'II*\0' : 'MM\0*'), integers([firstDirectory], 4, little)]);

/** A directory with its values and children, to be placed at the even file offset `start`. */
export function writeDirectory({ fields, children = [] }: Directory, start: number, little: boolean): Uint8Array {
  const count = fields.length + children.length;
  const tail: Uint8Array[] = [];
  const nextOffset = (): number => start + 2 + 12 * count + 4 + lengthOf(tail);
  const append = (data: Uint8Array): Uint8Array => {
    const offset = integers([nextOffset()], 4, little);
    tail.push(data, new Uint8Array(data.length % 2));
    return offset;
  };

  const pointers = children.map(([tag, child]) => ({
    tag,
    type: TYPE.long,
    data: append(writeDirectory(child, nextOffset(), little)),
  }));
  const entries = [...fields, ...pointers]
    .sort((a, b) => a.tag - b.tag)
    .flatMap(({ tag, type, data }) => [
      integers([tag, type], 2, little),
      integers([data.length / TYPE_BYTES[type]], 4, little),
      data.length > 4 ? append(data) : concat([data, new Uint8Array(4 - data.length)]),
    ]);
  return concat([integers([count], 2, little), ...entries, new Uint8Array(4), ...tail]);
}

/** Comes before an EXIF block in JPEG and HEIF. */
export const EXIF_PREFIX = 'Exif\0\0';
