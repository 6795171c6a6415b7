export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const textAt = (bytes: Uint8Array, offset: number, length = 4): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

export const ascii = (text: string): Uint8Array => Uint8Array.from(text, (character) => character.charCodeAt(0));

export const u8 = (...values: number[]): Uint8Array => Uint8Array.from(values);

/** Big-endian, as are the other integer writers. */
export const u16 = (...values: number[]): Uint8Array => Uint8Array.from(values.flatMap((value) => [value >> 8, value]));

export const u32 = (...values: number[]): Uint8Array => u16(...values.flatMap((value) => [value >> 16, value]));

export const lengthOf = (parts: Uint8Array[]): number => parts.reduce((sum, part) => sum + part.length, 0);

export function concat(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(lengthOf(parts));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
