import { targetTooSmall } from '../../model/failure';
import type { VideoFormat } from '../../model/formats';
import { areaOf, scaleSize } from '../../model/geometry';
import { audioShareKbps, sampleRateFor, type VideoSoundRequest } from './audio-share';
import { autoPicture, floorKbps, minPictureScale, type Picture, type PictureRequest } from './auto-picture';
import { bytesAt, MIN_VIDEO_KBPS, SHORT_CLIP_MS, streamKbps, type BitrateBudget, type TargetRequest } from './budget';
import { overheadBytes } from './overhead';

export interface VideoTargetRequest extends TargetRequest<VideoFormat> {
  picture: PictureRequest;
  /** Undefined for a silent video. */
  sound?: VideoSoundRequest;
}

export interface VideoBudget extends BitrateBudget, Picture {
  audio?: { kbps: number; sampleRateHz: number };
}

type Shares = Pick<VideoBudget, 'size' | 'frameRate' | 'kbps' | 'audio' | 'fixedBytes'>;

export const WARN_UNDER_KBPS = 100;
/** Past this many times the source's own bits per pixel, more bytes are only padding. */
const MAX_GAIN_OVER_SOURCE = 4;
/** The first frame and the stream's headers cost about as much as this much more video. */
const OPENING_COST_MS = 1000;

function shareOut(request: VideoTargetRequest): Shares {
  const { format, durationMs, sound, picture: wanted } = request;
  const audioKbps = sound ? audioShareKbps(sound, streamKbps(request, overheadBytes(request, wanted.frameRate, 0))) : 0;
  const audio = sound && { kbps: audioKbps, sampleRateHz: sampleRateFor(format.audioCodec, sound, audioKbps) };
  const overheadAt = (frameRate: number): number => overheadBytes(request, frameRate, audio?.sampleRateHz ?? 0);
  const kbpsAt = (frameRate: number): number => Math.floor(streamKbps(request, overheadAt(frameRate)) - audioKbps);

  // Each frame costs container bytes, so a target that is too small at the full rate gets the lowest picture.
  const picture = autoPicture(wanted, kbpsAt(wanted.frameRate) < MIN_VIDEO_KBPS ? 0 : kbpsAt(wanted.frameRate));
  const fixedBytes = Math.ceil(overheadAt(picture.frameRate) + bytesAt(audioKbps, durationMs));
  return { ...picture, audio, kbps: kbpsAt(picture.frameRate), fixedBytes };
}

/** The smallest target that the encoder can meet whatever the footage. The sound's share grows along with it. */
function smallestSureTarget(request: VideoTargetRequest): number {
  const withOpening = 1 + OPENING_COST_MS / request.durationMs;
  function isSure({ kbps, size, frameRate }: Shares): boolean {
    const lastResort = { size: scaleSize(size, minPictureScale(request.picture, size)), frameRate };
    return kbps >= withOpening * Math.max(MIN_VIDEO_KBPS, floorKbps(lastResort, request.picture.encoder));
  }
  let { targetBytes } = request;
  while (!isSure(shareOut({ ...request, targetBytes }))) targetBytes = Math.ceil(targetBytes * 1.03);
  return targetBytes;
}

/** Shares a target between picture, sound and container, and settles Auto. Throws if it is too small. */
export function planVideoBudget(request: VideoTargetRequest): VideoBudget {
  const { targetBytes, durationMs, picture: wanted } = request;
  const shares = shareOut(request);
  if (shares.kbps < MIN_VIDEO_KBPS) {
    const advice = request.sound?.fixedKbps ? 'lower the audio bitrate' : 'trim the video';
    throw targetTooSmall(smallestSureTarget(request), advice);
  }

  const { track } = wanted.footage;
  const shareOfSource = (areaOf(wanted.size) * wanted.frameRate) / (areaOf(track) * track.frameRate);
  const usefulKbps = (MAX_GAIN_OVER_SOURCE * (track.kbps ?? Infinity) * shareOfSource) / wanted.encoder.efficiency;
  const maxKbps = Math.max(WARN_UNDER_KBPS, Math.ceil(usefulKbps));
  const kbps = Math.min(shares.kbps, maxKbps);
  return {
    ...shares,
    targetBytes,
    durationMs,
    kbps,
    minKbps: MIN_VIDEO_KBPS,
    maxKbps,
    estimatedBytes: Math.round(shares.fixedBytes + bytesAt(kbps, durationMs)),
    minPictureScale: minPictureScale(wanted, shares.size),
    minFill: durationMs < SHORT_CLIP_MS ? 0.85 : 0.9,
  };
}
