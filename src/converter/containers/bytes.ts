import { strFromU8, strToU8 } from 'fflate';

import { sum } from '../../utils/numbers';

export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const latin1 = (text: string): Uint8Array => strToU8(text, true);

export const textAt = (bytes: Uint8Array, offset: number, length = 4): string =>
  strFromU8(bytes.subarray(offset, offset + length), true);

/** Little-endian, as in WebP. */
export const u24At = (bytes: Uint8Array, offset: number): number =>
  viewOf(bytes).getUint16(offset, true) + viewOf(bytes).getUint8(offset + 2) * 0x10000;

export const startsWith = (bytes: Uint8Array, prefix: string): boolean => textAt(bytes, 0, prefix.length) === prefix;

export const lengthOf = (parts: { length: number }[]): number => sum(parts.map(({ length }) => length));

export function concat(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(lengthOf(parts));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** Unsigned integers of `width` bytes each. */
export function integers(values: number[], width: 1 | 2 | 3 | 4, littleEndian = false): Uint8Array {
  const bytes = new Uint8Array(values.length * width);
  values.forEach((value, index) => {
    for (let i = 0; i < width; i++) bytes[index * width + (littleEndian ? i : width - 1 - i)] = value >>> (8 * i);
  });
  return bytes;
}

export const u8 = (...values: number[]): Uint8Array => integers(values, 1);
export const u16 = (...values: number[]): Uint8Array => integers(values, 2);
export const u32 = (...values: number[]): Uint8Array => integers(values, 4);

/** Joins views that follow each other in one buffer, without copying: each part of a file costs one write. */
export function joinNeighbours(views: Uint8Array[]): Uint8Array[] {
  const joined: Uint8Array[] = [];
  for (const view of views) {
    const last: Uint8Array | undefined = joined[joined.length - 1];
    if (last?.buffer === view.buffer && last.byteOffset + last.length === view.byteOffset) {
      joined[joined.length - 1] = new Uint8Array(last.buffer, last.byteOffset, last.length + view.length);
    } else joined.push(view);
  }
  return joined;
}

export function fromUtf16(bytes: Uint8Array, little: boolean): string {
  const view = viewOf(bytes);
  const unit = (index: number): string => String.fromCharCode(view.getUint16(index * 2, little));
  return Array.from({ length: bytes.length >> 1 }, (_, index) => unit(index)).join('');
}
