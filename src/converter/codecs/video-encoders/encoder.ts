import type { VideoCodec } from '../../model/types';

export interface EncoderSettings {
  /** The rate to hit. With a quality that the encoder can hold, only what it is expected to take. */
  kbps: number;
  /** The level, 0 to 100, and the most that may be spent on it where the file must not grow. */
  quality?: { level: number; maxKbps?: number };
  /** With a rate to hit: how many times its usual bits the first frame deserves. */
  openingBoost?: number;
  /** With a rate to hit: bits saved on a black or still opening must not be spent all at once. */
  limitsPeaks?: boolean;
  frameRate: number;
  durationMs: number;
  threads?: number;
  /** Memory is short: keep as few frames as possible. */
  sparesMemory: boolean;
}

export interface VideoEncoder {
  id: string;
  codec: VideoCodec;
  /** FFmpeg's name for it. */
  name: string;
  pixelFormat: 'yuv420p' | 'nv12';
  /** How much picture it gets out of a bit, against x264. At 0.5 it needs twice the bits for the same picture. */
  efficiency: number;
  /** It can hold a quality and let the bitrate follow. Other encoders are always given a bitrate. */
  holdsQuality: boolean;
  /** What a busy 320x180 frame takes at its coarsest, however low the bitrate. */
  coarsestFrameBytes: number;
  args(settings: EncoderSettings): string[];
}

export const bits = (kbps: number): string => String(Math.max(1, Math.round(kbps)) * 1000);

export const keyframeEvery = (seconds: number, frameRate: number): string[] => [
  '-g',
  String(Math.max(1, Math.round(seconds * frameRate))),
];
