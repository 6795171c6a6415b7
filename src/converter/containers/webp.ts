import { failure } from '../model/failure';
import type { Size } from '../model/types';
import { latin1, lengthOf, textAt, u24At, u32, u8, viewOf } from './bytes';

const FRAME_HEADER_BYTES = 16;
const RIFF_HEADER_BYTES = 12;
export const WEBP_FLAGS = { icc: 0x20, alpha: 0x10, exif: 0x08, xmp: 0x04, animation: 0x02 };

interface WebpChunk {
  type: string;
  data: Uint8Array;
}

/** The whole chunks from `start` on, and where they end. A file is a run of chunks, and so is an animation's frame. */
function chunksFrom(bytes: Uint8Array, start: number): { chunks: WebpChunk[]; end: number } {
  const view = viewOf(bytes);
  const chunks: WebpChunk[] = [];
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

export function webpChunks(bytes: Uint8Array): { chunks: WebpChunk[]; isComplete: boolean } {
  const stated = bytes.length < RIFF_HEADER_BYTES ? Infinity : 8 + viewOf(bytes).getUint32(4, true);
  const { chunks, end } = chunksFrom(bytes.subarray(0, stated), RIFF_HEADER_BYTES);
  return { chunks, isComplete: end >= stated };
}

export const dataOf = (chunks: WebpChunk[], type: string): Uint8Array | undefined =>
  chunks.find((chunk) => chunk.type === type)?.data;

/** The picture's size, and those of the flags that describe the picture. */
export function webpCanvas(chunks: WebpChunk[]): Size & { flags: number } {
  const [extended, lossless, lossy] = ['VP8X', 'VP8L', 'VP8 '].map((type) => dataOf(chunks, type));
  if (extended && extended.length >= 10) {
    const flags = extended[0] & (WEBP_FLAGS.alpha | WEBP_FLAGS.animation);
    return { flags, width: u24At(extended, 4) + 1, height: u24At(extended, 7) + 1 };
  }
  if (lossless && lossless.length >= 5) {
    const bits = viewOf(lossless).getUint32(1, true);
    const flags = (bits >>> 28) & 1 ? WEBP_FLAGS.alpha : 0;
    return { flags, width: (bits & 0x3fff) + 1, height: ((bits >>> 14) & 0x3fff) + 1 };
  }
  if (!lossy || lossy.length < 10) throw failure('damaged');
  const [width, height] = [6, 8].map((at) => viewOf(lossy).getUint16(at, true) & 0x3fff);
  return { flags: 0, width, height };
}

/** FFmpeg 5.1 can't decode animated WebP, so the first frame is rewrapped as a still file with its place on the canvas. */
export function firstWebpFrame(bytes: Uint8Array): { file: Uint8Array[]; x: number; y: number } {
  const frame = dataOf(chunksFrom(bytes, RIFF_HEADER_BYTES).chunks, 'ANMF');
  if (!frame) throw failure('damaged');
  const flags = dataOf(chunksFrom(frame, FRAME_HEADER_BYTES).chunks, 'ALPH') ? WEBP_FLAGS.alpha : 0;
  const body = [
    latin1('WEBPVP8X'),
    u8(10, 0, 0, 0, flags, 0, 0, 0),
    frame.subarray(6, 12),
    frame.subarray(FRAME_HEADER_BYTES),
  ];
  return {
    file: [latin1('RIFF'), u32(lengthOf(body)).reverse(), ...body],
    x: 2 * u24At(frame, 0),
    y: 2 * u24At(frame, 3),
  };
}
