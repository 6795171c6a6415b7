import type { Metadata } from '../../model/types';

export interface TargetRequest<F> {
  format: F;
  targetBytes: number;
  /** Of the output: after trim and speed. */
  durationMs: number;
  metadata: Metadata;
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

/** Picture and sound get 97% of the target, or less where that would leave the container too little. */
const STREAM_SHARE = 0.97;
const FILE_SHARE = 0.985;
export const MIN_VIDEO_KBPS = 10;
export const SHORT_CLIP_MS = 5000;

export const bytesAt = (kbps: number, durationMs: number): number => (kbps * durationMs) / 8;
export const kbpsFor = (bytes: number, durationMs: number): number => (bytes * 8) / durationMs;

export const fillsTarget = (bytes: number, { targetBytes, minFill }: BitrateBudget): boolean =>
  bytes >= targetBytes * minFill;

export const streamKbps = ({ targetBytes, durationMs }: TargetRequest<unknown>, overhead: number): number =>
  kbpsFor(Math.min(targetBytes * STREAM_SHARE, targetBytes * FILE_SHARE - overhead), durationMs);

export const smallestTarget = (streamBytes: number, overhead: number): number =>
  Math.max(streamBytes / STREAM_SHARE, (streamBytes + overhead) / FILE_SHARE) + 1;
