import { AUDIO_ENCODERS } from '../../codecs/audio-encoders';
import { targetTooSmall } from '../../model/failure';
import type { AudioFormat, VideoFormat } from '../../model/formats';
import { shortSideOf } from '../../model/geometry';
import { notice, type Notice } from '../../model/notices';
import type { Metadata, Size } from '../../model/types';
import { audioShareKbps, sampleRateFor, type SoundRequest, type VideoSoundRequest } from './audio-share';
import { autoPicture, MIN_SHORT_SIDE, type Picture, type PictureRequest } from './auto-picture';
import { overheadBytes } from './overhead';

interface TargetRequest<F> {
  format: F;
  targetBytes: number;
  /** Of the output: after trim and speed. */
  durationMs: number;
  metadata: Metadata;
}

export interface VideoTargetRequest extends TargetRequest<VideoFormat> {
  picture: PictureRequest;
  /** Undefined for a silent video. */
  sound?: VideoSoundRequest;
}

export interface AudioTargetRequest extends TargetRequest<AudioFormat> {
  sound: SoundRequest;
}

/** What `fitBitrate` needs. The bitrates are those of the stream it adjusts: the video if there is one. */
export interface BitrateBudget {
  targetBytes: number;
  durationMs: number;
  kbps: number;
  minKbps: number;
  maxKbps: number;
  /** The rest of the file: container, tags and a video's sound. */
  fixedBytes: number;
  estimatedBytes: number;
  /** How far the picture's sides may shrink if the encoder won't go low enough; 1 when they may not. */
  minPictureScale: number;
  /** A smaller file than this share of the target is worth another encode. */
  minFill: number;
}

export interface AudioBudget extends BitrateBudget {
  sampleRateHz: number;
}

export interface VideoBudget extends BitrateBudget, Picture {
  audio?: { kbps: number; sampleRateHz: number };
  warning?: Notice;
}

/** Picture and sound get 97% of the target, or less where that would leave the container too little. */
const STREAM_SHARE = 0.97;
const FILE_SHARE = 0.985;
const MIN_VIDEO_KBPS = 10;
const WARN_UNDER_KBPS = 100;
/** Past this many times the source's own bits per pixel, more bytes are only padding. */
const MAX_GAIN_OVER_SOURCE = 4;
export const SHORT_CLIP_MS = 5000;

export const bytesAt = (kbps: number, durationMs: number): number => (kbps * durationMs) / 8;
const kbpsFor = (bytes: number, durationMs: number): number => (bytes * 8) / durationMs;

const pixelRate = ({ width, height }: Size, frameRate: number): number => width * height * frameRate;

const streamKbps = ({ targetBytes, durationMs }: TargetRequest<unknown>, overhead: number): number =>
  kbpsFor(Math.min(targetBytes * STREAM_SHARE, targetBytes * FILE_SHARE - overhead), durationMs);

const smallestTarget = (streamBytes: number, overhead: number): number =>
  Math.max(streamBytes / STREAM_SHARE, (streamBytes + overhead) / FILE_SHARE) + 1;

function planSound({ format, sound }: VideoTargetRequest, totalKbps: number): VideoBudget['audio'] {
  if (!sound) return undefined;
  const kbps = audioShareKbps(sound, totalKbps);
  return { kbps, sampleRateHz: sampleRateFor(format.audioCodec, sound, kbps) };
}

/** Shares a target between picture, sound and container, and settles Auto. Throws if it is too small. */
export function planVideoBudget(request: VideoTargetRequest): VideoBudget {
  const { targetBytes, durationMs, picture: wanted } = request;
  const audio = planSound(request, streamKbps(request, overheadBytes(request, wanted.frameRate, 0)));
  const audioKbps = audio?.kbps ?? 0;
  const overheadAt = (frameRate: number): number => overheadBytes(request, frameRate, audio?.sampleRateHz ?? 0);
  const kbpsAt = (frameRate: number): number => Math.floor(streamKbps(request, overheadAt(frameRate)) - audioKbps);

  // Each frame costs container bytes, so a target that is too small at the full rate gets the lowest picture.
  const picture = autoPicture(wanted, kbpsAt(wanted.frameRate) < MIN_VIDEO_KBPS ? 0 : kbpsAt(wanted.frameRate));
  const overhead = overheadAt(picture.frameRate);
  if (kbpsAt(picture.frameRate) < MIN_VIDEO_KBPS) {
    const advice = request.sound?.fixedKbps ? 'lower the audio bitrate' : 'trim the video';
    const smallest = smallestTarget(bytesAt(MIN_VIDEO_KBPS + audioKbps, durationMs), overhead);
    throw targetTooSmall(smallest, `Raise the target or ${advice}.`);
  }

  const { track } = wanted.footage;
  const shareOfSource = pixelRate(wanted.size, wanted.frameRate) / pixelRate(track, track.frameRate);
  const usefulKbps = MAX_GAIN_OVER_SOURCE * (track.kbps ?? Infinity) * shareOfSource;
  const maxKbps = Math.max(WARN_UNDER_KBPS, Math.ceil(usefulKbps));
  const kbps = Math.min(kbpsAt(picture.frameRate), maxKbps);
  const fixedBytes = Math.ceil(overhead + bytesAt(audioKbps, durationMs));
  return {
    ...picture,
    audio,
    targetBytes,
    durationMs,
    kbps,
    minKbps: MIN_VIDEO_KBPS,
    maxKbps,
    fixedBytes,
    estimatedBytes: Math.round(fixedBytes + bytesAt(kbps, durationMs)),
    minPictureScale: wanted.autoSize ? Math.min(1, MIN_SHORT_SIDE / shortSideOf(picture.size)) : 1,
    minFill: durationMs < SHORT_CLIP_MS ? 0.85 : 0.9,
    warning:
      kbps < WARN_UNDER_KBPS
        ? notice('lowBitrate', { underKbps: WARN_UNDER_KBPS, autoSize: wanted.autoSize })
        : undefined,
  };
}

/** The bitrate and sample rate of an audio file with a target. Throws if it is too small. */
export function planAudioBudget(request: AudioTargetRequest): AudioBudget {
  const { targetBytes, durationMs, sound, format } = request;
  const sampleRateHz = sampleRateFor(
    format.audioCodec,
    sound,
    streamKbps(request, overheadBytes(request, 0, sound.sampleRateHz)),
  );
  const [minKbps, maxKbps] = AUDIO_ENCODERS[format.audioCodec].bitrates!.range(sampleRateHz, sound.channels);
  const fixedBytes = overheadBytes(request, 0, sampleRateHz);
  const kbps = Math.min(Math.floor(streamKbps(request, fixedBytes)), maxKbps);
  if (kbps < minKbps) {
    throw targetTooSmall(
      smallestTarget(bytesAt(minKbps, durationMs), fixedBytes),
      'Raise the target or trim the audio.',
    );
  }
  return {
    sampleRateHz,
    targetBytes,
    durationMs,
    kbps,
    minKbps,
    maxKbps,
    fixedBytes,
    estimatedBytes: Math.round(fixedBytes + bytesAt(kbps, durationMs)),
    minPictureScale: 1,
    minFill: 0.85,
  };
}
