import { failure } from '../../model/failure';
import { scaleSize } from '../../model/geometry';
import type { Facts, PlanRequest } from '../../model/plan';
import type { VideoTrack } from '../../model/track-facts';
import type { Size } from '../../model/types';
import { isHdr } from '../../model/video-facts';
import type { VideoPlan } from './video-plan';

/** Rough bytes held for each pixel of a frame: reference and queued frames, and float copies for tone mapping. */
const BYTES_PER_PIXEL = { decode: 18, toneMap: 24, encode: 130, sparingEncode: 36 };
const SHORT_SIDES = [2160, 1440, 1080, 720, 480];

function bytesNeeded(track: VideoTrack, size: Size, sparesMemory: boolean): number {
  const { decode, toneMap, encode, sparingEncode } = BYTES_PER_PIXEL;
  const depth = /p1\d/.test(track.pixelFormat) ? 2 : 1;
  const perOutputPixel = (sparesMemory ? sparingEncode : encode) + (isHdr(track) ? toneMap : 0);
  return track.width * track.height * decode * depth + size.width * size.height * perOutputPixel;
}

/** Whether the encoder must do without lookahead. Throws, naming a resolution that works, if that is not enough. */
function mustSpareMemory(track: VideoTrack, size: Size, memoryBytes: number): boolean {
  if (bytesNeeded(track, size, true) <= memoryBytes) return bytesNeeded(track, size, false) > memoryBytes;
  const shortSide = Math.min(size.width, size.height);
  const works = SHORT_SIDES.find((side) => bytesNeeded(track, scaleSize(size, side / shortSide), true) <= memoryBytes);
  throw failure('videoOverMemory', { shortSide: works, field: 'resolution' });
}

/** The last step of planning a picture, once a target has settled its size. */
export const withinMemory = (video: VideoPlan, _request: PlanRequest, { capabilities }: Facts): VideoPlan =>
  video.copy
    ? video
    : { ...video, sparesMemory: mustSpareMemory(video.track, video.size, capabilities.limits.memoryBytes) };
