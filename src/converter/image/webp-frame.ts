import { latin1, lengthOf, u24At, u32, u8 } from '../bytes';
import { ConversionError, MESSAGES } from '../errors';
import { chunksFrom, dataOf, RIFF_HEADER_BYTES, WEBP_FLAGS } from '../metadata/image/webp';

const FRAME_HEADER_BYTES = 16;

/** FFmpeg 5.1 can't decode animated WebP, so the first frame is rewrapped as a still file with its place on the canvas. */
export function firstWebpFrame(bytes: Uint8Array): { file: Uint8Array[]; x: number; y: number } {
  const frame = dataOf(chunksFrom(bytes, RIFF_HEADER_BYTES).chunks, 'ANMF');
  if (!frame) throw new ConversionError(MESSAGES.unreadable);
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
