import { gzipSync, Unzlib } from 'fflate';

import { Failure } from '../model/failure';
import { concat, integers, latin1, textAt, viewOf } from './bytes';
import { checkBlockSize, type BlockName } from './guards';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** Deflate expands about a thousandfold at most, so one step gives no more than 4 MB. */
const INFLATE_STEP = 4096;

export interface PngChunk {
  type: string;
  data: Uint8Array;
  whole: Uint8Array;
}

/** Stops at IEND, or where the file is cut off. */
export function pngChunks(bytes: Uint8Array): PngChunk[] {
  const view = viewOf(bytes);
  const chunks: PngChunk[] = [];
  for (let at = PNG_SIGNATURE.length; at + 12 <= bytes.length;) {
    const end = at + 12 + view.getUint32(at);
    const type = textAt(bytes, at + 4, 4);
    if (end > bytes.length || !/^[a-z]{4}$/i.test(type)) break;
    chunks.push({ type, data: bytes.subarray(at + 8, end - 4), whole: bytes.subarray(at, end) });
    if (type === 'IEND') break;
    at = end;
  }
  return chunks;
}

/** Undefined for a damaged stream: viewers show such a picture without that chunk, and so do we. */
export function inflate(name: BlockName, data: Uint8Array): Uint8Array | undefined {
  const parts: Uint8Array[] = [];
  let length = 0;
  const stream = new Unzlib((part) => {
    checkBlockSize(name, (length += part.length));
    parts.push(part);
  });
  try {
    for (let at = 0; at < data.length; at += INFLATE_STEP) {
      stream.push(data.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= data.length);
    }
  } catch (error) {
    if (error instanceof Failure) throw error;
    return undefined;
  }
  return concat(parts);
}

export function pngChunk(type: string, ...data: Uint8Array[]): Uint8Array {
  const body = concat([latin1(type), ...data]);
  // fflate doesn't export its CRC-32, but gzip's trailer holds the same one, little-endian.
  const crc = gzipSync(body, { level: 0 }).slice(-8, -4).reverse();
  return concat([integers([body.length - 4], 4), body, crc]);
}
