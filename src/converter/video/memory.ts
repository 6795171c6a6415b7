import { ConversionError } from '../errors';
import { scaleSize } from '../geometry';
import type { VideoTrack } from '../timed/facts';
import type { Size } from '../types';
import { isHdr } from './colour';

/** Rough bytes held for each pixel of a frame: reference and queued frames, and float copies for tone mapping. */
const BYTES_PER_PIXEL = { decode: 18, toneMap: 24, encode: 130, leanEncode: 36 };
const SHORT_SIDES = [2160, 1440, 1080, 720, 480];

function bytesNeeded(track: VideoTrack, size: Size, lean: boolean): number {
  const { decode, toneMap, encode, leanEncode } = BYTES_PER_PIXEL;
  const depth = /p1\d/.test(track.pixelFormat) ? 2 : 1;
  const perOutputPixel = (lean ? leanEncode : encode) + (isHdr(track) ? toneMap : 0);
  return track.width * track.height * decode * depth + size.width * size.height * perOutputPixel;
}

/** Whether the encoder must do without lookahead. Throws, naming a resolution that works, if that is not enough. */
export function needsLeanEncode(track: VideoTrack, size: Size, memoryBytes: number): boolean {
  if (bytesNeeded(track, size, true) <= memoryBytes) return bytesNeeded(track, size, false) > memoryBytes;
  const shortSide = Math.min(size.width, size.height);
  const works = SHORT_SIDES.find((side) => bytesNeeded(track, scaleSize(size, side / shortSide), true) <= memoryBytes);
  const advice = works ? ` Choose ${works}p or lower.` : '';
  throw new ConversionError(`This video is too large for the memory available.${advice}`);
}
