import { damaged, type FoundBlocks, type TagBlocks } from './blocks';
import { concat, integers, latin1, lengthOf, textAt, viewOf } from '../../bytes';

export const RIFF_HEADER_BYTES = 12;
export const WEBP_FLAGS = { icc: 0x20, alpha: 0x10, exif: 0x08, xmp: 0x04, animation: 0x02 };
const PICTURE_CHUNKS = ['ANIM', 'ANMF', 'ALPH', 'VP8 ', 'VP8L'];

interface Chunk {
  type: string;
  data: Uint8Array;
}

/** The whole chunks from `start` on, and where they end. A file is a run of chunks, and so is an animation's frame. */
export function chunksFrom(bytes: Uint8Array, start: number): { chunks: Chunk[]; end: number } {
  const view = viewOf(bytes);
  const chunks: Chunk[] = [];
  let at = start;
  while (at + 8 <= bytes.length) {
    const length = view.getUint32(at + 4, true);
    const type = textAt(bytes, at, 4);
    if (at + 8 + length > bytes.length || !/^[\w ]{4}$/.test(type)) break;
    chunks.push({ type, data: bytes.subarray(at + 8, at + 8 + length) });
    at += 8 + length + (length % 2);
  }
  return { chunks, end: at };
}

function chunksOf(bytes: Uint8Array): { chunks: Chunk[]; isComplete: boolean } {
  const stated = bytes.length < RIFF_HEADER_BYTES ? Infinity : 8 + viewOf(bytes).getUint32(4, true);
  const { chunks, end } = chunksFrom(bytes.subarray(0, stated), RIFF_HEADER_BYTES);
  return { chunks, isComplete: end >= stated };
}

export const dataOf = (chunks: Chunk[], type: string): Uint8Array | undefined =>
  chunks.find((chunk) => chunk.type === type)?.data;

export function findWebpBlocks(bytes: Uint8Array): FoundBlocks {
  const { chunks } = chunksOf(bytes);
  return { exif: dataOf(chunks, 'EXIF'), xmp: dataOf(chunks, 'XMP '), icc: dataOf(chunks, 'ICCP') };
}

/** What a VP8X chunk says of the picture: its flags, and its width and height less one. */
function describe(chunks: Chunk[]): { flags: number; canvas: Uint8Array } {
  const [extended, lossless, lossy] = ['VP8X', 'VP8L', 'VP8 '].map((type) => dataOf(chunks, type));
  if (extended && extended.length >= 10) {
    return { flags: extended[0] & (WEBP_FLAGS.alpha | WEBP_FLAGS.animation), canvas: extended.subarray(4, 10) };
  }
  if (lossless && lossless.length >= 5) {
    const bits = viewOf(lossless).getUint32(1, true);
    const canvas = integers([bits & 0x3fff, (bits >>> 14) & 0x3fff], 3, true);
    return { flags: (bits >>> 28) & 1 ? WEBP_FLAGS.alpha : 0, canvas };
  }
  if (!lossy || lossy.length < 10) throw damaged();
  const sides = [6, 8].map((at) => (viewOf(lossy).getUint16(at, true) & 0x3fff) - 1);
  return { flags: 0, canvas: integers(sides, 3, true) };
}

export function replaceWebpBlocks(bytes: Uint8Array, { exif, xmp, icc }: TagBlocks): Uint8Array[] {
  const { chunks, isComplete } = chunksOf(bytes);
  const picture = chunks.filter(({ type }) => PICTURE_CHUNKS.includes(type));
  if (!isComplete || picture.length === 0) throw damaged();

  const { flags: pictureFlags, canvas } = describe(chunks);
  const flags = pictureFlags | (icc ? WEBP_FLAGS.icc : 0) | (exif ? WEBP_FLAGS.exif : 0) | (xmp ? WEBP_FLAGS.xmp : 0);
  const body = [
    { type: 'VP8X', data: flags ? concat([integers([flags], 4, true), canvas]) : undefined },
    { type: 'ICCP', data: icc },
    ...picture,
    { type: 'EXIF', data: exif },
    { type: 'XMP ', data: xmp },
  ].flatMap(({ type, data }) =>
    data ? [concat([latin1(type), integers([data.length], 4, true)]), data, new Uint8Array(data.length % 2)] : [],
  );
  const header = concat([latin1('RIFF'), integers([4 + lengthOf(body)], 4, true), latin1('WEBP')]);
  return [header, ...body.filter((part) => part.length > 0)];
}
