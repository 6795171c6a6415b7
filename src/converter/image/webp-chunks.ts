import { ConversionError, MESSAGES } from '../errors';
import { latin1, lengthOf, textAt, u32, u8, viewOf } from '../bytes';

export const WEBP_ALPHA_FLAG = 0x10;

export const u24At = (bytes: Uint8Array, offset: number): number =>
  viewOf(bytes).getUint16(offset, true) + viewOf(bytes).getUint8(offset + 2) * 0x10000;

function findChunk(bytes: Uint8Array, start: number, type: string): Uint8Array | undefined {
  const view = viewOf(bytes);
  for (let offset = start; offset + 8 <= bytes.length;) {
    const end = offset + 8 + view.getUint32(offset + 4, true);
    if (textAt(bytes, offset) === type) return bytes.subarray(offset + 8, end);
    offset = end + (end % 2);
  }
  return undefined;
}

/** FFmpeg 5.1 can't decode animated WebP, so the first frame is rewrapped as a still file with its place on the canvas. */
export function firstWebpFrame(bytes: Uint8Array): { file: Uint8Array[]; x: number; y: number } {
  const frame = findChunk(bytes, 12, 'ANMF');
  if (!frame) throw new ConversionError(MESSAGES.unreadable);
  const flags = findChunk(frame, 16, 'ALPH') ? WEBP_ALPHA_FLAG : 0;
  const body = [latin1('WEBPVP8X'), u8(10, 0, 0, 0, flags, 0, 0, 0), frame.subarray(6, 12), frame.subarray(16)];
  return {
    file: [latin1('RIFF'), u32(lengthOf(body)).reverse(), ...body],
    x: 2 * u24At(frame, 0),
    y: 2 * u24At(frame, 3),
  };
}
