import { concat, latin1, textAt, u32, viewOf } from './bytes';
import { indexOfBytes, placesOf } from './search';

const SAMSUNG_ENTRY_BYTES = 12;
const SAMSUNG_CLIP_POINTER = latin1('MotionPhoto_Datampv2');

/** Samsung's trailer ends in an index, whose entries say how far before it each block starts. */
export function samsungTrailerStart(bytes: Uint8Array): number | undefined {
  if (bytes.length < 20 || textAt(bytes, bytes.length - 4) !== 'SEFT') return undefined;
  const view = viewOf(bytes);
  const end = bytes.length - 8;
  const index = end - view.getUint32(end, true);
  if (index < 0 || textAt(bytes, index) !== 'SEFH') return undefined;
  let start = index;
  for (let at = index + 12; at + SAMSUNG_ENTRY_BYTES <= end; at += SAMSUNG_ENTRY_BYTES) {
    start = Math.min(start, index - view.getUint32(at + 4, true));
  }
  return Math.max(0, start);
}

/** Where an MP4 or MOV starts inside other bytes. Its first box is short, so its length starts with zeros. */
export function movieStart(bytes: Uint8Array): number | undefined {
  const type = placesOf(bytes, latin1('ftyp')).find((at) => at >= 4 && textAt(bytes, at - 4, 3) === '\0\0\0');
  return type && type - 4;
}

/** In a HEIC, Samsung states where the clip starts in the file, so that must follow a trailer that moves. */
export function movedTrailer(trailer: Uint8Array, start: number): Uint8Array[] {
  const [pointer, movie] = [indexOfBytes(trailer, SAMSUNG_CLIP_POINTER), movieStart(trailer)];
  if (pointer < 0 || movie === undefined) return [trailer];
  const at = pointer + SAMSUNG_CLIP_POINTER.length;
  return [trailer.subarray(0, at), concat([u32(start + movie), trailer.subarray(at + 4)])];
}
