import { joinNeighbours, textAt, u8 } from './bytes';

const [EXTENSION, PICTURE, TRAILER] = [0x21, 0x2c, 0x3b];
const FRAME_CONTROL = 0xf9;
const SCREEN_BYTES = 13;
const PICTURE_HEADER_BYTES = 10;
/** The application extensions that say how often the animation repeats. */
const LOOPING = /^(NETSCAPE2\.0|ANIMEXTS1\.0)/;

const paletteBytes = (flags: number): number => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

function endOfSubBlocks(bytes: Uint8Array, from: number): number {
  let at = from;
  while (bytes[at]) at += bytes[at] + 1;
  return at + 1;
}

/** The parts of a GIF with the same frames, and without comments, XMP or a trailer of other data. */
export function bareGif(bytes: Uint8Array): Uint8Array[] {
  let at = SCREEN_BYTES + paletteBytes(bytes[10]);
  const parts = [bytes.subarray(0, at)];
  while (bytes[at] === EXTENSION || bytes[at] === PICTURE) {
    const isPicture = bytes[at] === PICTURE;
    const end = endOfSubBlocks(bytes, at + (isPicture ? PICTURE_HEADER_BYTES + paletteBytes(bytes[at + 9]) + 1 : 2));
    if (end > bytes.length) break;
    if (isPicture || bytes[at + 1] === FRAME_CONTROL || LOOPING.test(textAt(bytes, at + 3, 11)))
      parts.push(bytes.subarray(at, end));
    at = end;
  }
  return [...joinNeighbours(parts), u8(TRAILER)];
}
