import { failure } from '../../model/failure';
import { areaOf, evenSize, shortSideOf, withShortSide } from '../../model/geometry';
import type { Facts, PlanRequest } from '../../model/plan';
import type { VideoTrack } from '../../model/track-facts';
import type { Size } from '../../model/types';
import { isHdr } from '../../model/video-facts';
import { usualKbps } from './usual-bitrate';
import type { VideoPlan } from './video-plan';

/** Rough bytes held for each pixel of a frame: reference and queued frames, and the copies that tone mapping makes. */
const BYTES_PER_PIXEL = { decode: 18, toneMap: 24, encode: 130, sparingEncode: 36 };
const SHORT_SIDES = [2160, 1440, 1080, 720, 480];

function bytesNeeded(track: VideoTrack, size: Size, sparesMemory: boolean): number {
  const { decode, toneMap, encode, sparingEncode } = BYTES_PER_PIXEL;
  const depth = /p1\d/.test(track.pixelFormat) ? 2 : 1;
  const perOutputPixel = (sparesMemory ? sparingEncode : encode) + (isHdr(track) ? toneMap : 0);
  return areaOf(track) * decode * depth + areaOf(size) * perOutputPixel;
}

/**
 * The last step of planning a picture, once a target has settled its size. The encoder does without lookahead where it
 * must. If that is not enough, Auto takes a size that fits, and any other resolution is refused with that size named.
 */
export function withinMemory(video: VideoPlan, { recipe }: PlanRequest, { capabilities }: Facts): VideoPlan {
  if (video.copy) return video;
  const fits = (size: Size, sparesMemory: boolean): boolean =>
    bytesNeeded(video.track, size, sparesMemory) <= capabilities.limits.memoryBytes;
  if (fits(video.size, true)) return { ...video, sparesMemory: !fits(video.size, false) };

  const size = SHORT_SIDES.map((side) => evenSize(withShortSide(video.size, side))).find((each) => fits(each, true));
  if (!size || recipe.resolution.kind !== 'auto') {
    const fix = size && ({ resolution: { kind: 'shortSide', pixels: shortSideOf(size) } } as const);
    throw failure('videoOverMemory', { shortSide: fix?.resolution.pixels, field: 'resolution', fix });
  }
  const kbps = video.quality ? (video.kbps * usualKbps({ ...video, size })) / usualKbps(video) : video.kbps;
  return { ...video, size, kbps, sparesMemory: !fits(size, false), shrunkForMemory: true };
}
