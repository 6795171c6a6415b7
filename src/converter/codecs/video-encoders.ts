import { clamp } from '../../utils/numbers';
import type { VideoCodec } from '../model/types';

export interface EncoderSettings {
  /** With a quality, what such a picture usually takes. Without one, the rate to hit. */
  kbps: number;
  /** For encoders that can hold a quality: the level, 0 to 100, and the most that they may spend on it. */
  quality?: { level: number; maxKbps: number };
  /** With a rate to hit: how many times its usual bits the first frame deserves. */
  openingBoost?: number;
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
  args(settings: EncoderSettings): string[];
}

const bits = (kbps: number): string => String(Math.max(1, Math.round(kbps)) * 1000);
const crf = (atZero: number, perLevel: number, level: number): string[] => [
  '-crf',
  String(Math.round(atZero - perLevel * level)),
];
const keyframeEvery = (seconds: number, frameRate: number): string[] => [
  '-g',
  String(Math.max(1, Math.round(seconds * frameRate))),
];
const threadArgs = (threads: number | undefined): string[] => (threads ? ['-threads', String(threads)] : []);

/** The buffer starts full, so a short clip needs a small one to stay near the rate. */
function ceiling(kbps: number, durationMs: number): string[] {
  return ['-maxrate', bits(kbps), '-bufsize', bits(kbps * clamp(durationMs / 8000, 0.25, 2))];
}

function x264Bitrate({
  kbps,
  openingBoost = 1,
  frameRate,
  durationMs,
  threads,
  sparesMemory,
}: EncoderSettings): string[] {
  const params = [
    // Finer motion, trellis and a longer lookahead pay for their time; a wider search and adaptive B-frames don't.
    ...['subme=3', 'trellis=1', ...(sparesMemory ? [] : ['rc-lookahead=30']), 'me=dia', 'b-adapt=0', 'ratetol=0.1'],
    // At this speed, a lookahead on one thread keeps the other cores waiting.
    ...(threads ? [] : ['lookahead-threads=2']),
    // One pass knows nothing yet at the first frame, and starves it.
    `zones=0,0,b=${openingBoost.toFixed(2)}`,
    // Frame threads and the macroblock tree delay the rate's feedback by more than a very short clip lasts.
    ...(durationMs < 1000 ? ['sliced-threads=1', 'mbtree=0'] : []),
  ];
  return ['-b:v', bits(kbps), ...keyframeEvery(10, frameRate), '-x264-params', params.join(':')];
}

const x264: VideoEncoder = {
  id: 'x264',
  codec: 'h264',
  name: 'libx264',
  pixelFormat: 'yuv420p',
  args(settings) {
    const { quality, durationMs, threads, sparesMemory } = settings;
    return [
      ...['-preset', 'veryfast', ...threadArgs(threads)],
      ...(quality ? [...crf(36, 0.2, quality.level), ...ceiling(quality.maxKbps, durationMs)] : x264Bitrate(settings)),
      ...(sparesMemory ? ['-tune', 'zerolatency'] : []),
    ];
  },
};

const x265: VideoEncoder = {
  id: 'x265',
  codec: 'hevc',
  name: 'libx265',
  pixelFormat: 'yuv420p',
  args({ kbps, quality, durationMs, threads, sparesMemory }) {
    const params = [
      'log-level=error',
      // Not `strict-cbr`, which holds the rate by padding easy frames.
      ...(quality ? [] : ['vbv-init=0.7']),
      ...(threads ? [`pools=${threads}`, 'frame-threads=2'] : []),
      ...(sparesMemory ? ['rc-lookahead=0', 'bframes=0'] : []),
    ];
    return [
      ...['-preset', 'superfast', '-x265-params', params.join(':')],
      ...(quality
        ? [...crf(39, 0.2, quality.level), ...ceiling(quality.maxKbps, durationMs)]
        : ['-b:v', bits(kbps), ...ceiling(kbps, durationMs)]),
    ];
  },
};

/** With its usual six seconds of buffer, libvpx ends a short clip up to a quarter over. */
const vp9Buffer = (kbps: number): string[] => [
  ...['-bufsize', bits(kbps), '-rc_init_occupancy', bits(kbps * 0.75)],
  ...['-undershoot-pct', '100', '-overshoot-pct', '100'],
];

const vp9: VideoEncoder = {
  id: 'vp9',
  codec: 'vp9',
  name: 'libvpx-vp9',
  pixelFormat: 'yuv420p',
  // libvpx's better modes take several times as long, which a phone can't spare.
  args: ({ kbps, quality, frameRate, threads }) => [
    ...['-deadline', 'realtime', '-cpu-used', '7', '-row-mt', '1', '-lag-in-frames', '0'],
    ...[...threadArgs(threads ?? 4), ...keyframeEvery(8, frameRate)],
    ...(quality
      ? [...crf(53, 0.3, quality.level), '-b:v', bits(kbps)]
      : ['-b:v', bits(kbps), '-minrate', bits(kbps), '-maxrate', bits(kbps), ...vp9Buffer(kbps)]),
  ],
};

// `-q:v` is an error on iOS, so a quality is given as a bitrate.
const videoToolbox = (codec: VideoCodec): VideoEncoder => ({
  id: `${codec}-videotoolbox`,
  codec,
  name: `${codec}_videotoolbox`,
  pixelFormat: 'nv12',
  args: ({ kbps, frameRate }) => ['-b:v', bits(kbps), ...keyframeEvery(2, frameRate)],
});

// Android 12 and later put a floor under a variable bitrate, so a constant one is tried first.
// Global headers are reported to give black first frames.
const mediaCodec = (codec: VideoCodec, constant: boolean): VideoEncoder => ({
  id: `${codec}-mediacodec${constant ? '-cbr' : ''}`,
  codec,
  name: `${codec}_mediacodec`,
  pixelFormat: 'nv12',
  args: ({ kbps, frameRate }) => [
    ...(constant ? ['-bitrate_mode', 'cbr'] : []),
    ...['-b:v', bits(kbps), ...keyframeEvery(2, frameRate), '-flags:v', '-global_header'],
  ],
});

const hardware = (codec: VideoCodec): VideoEncoder[] => [
  videoToolbox(codec),
  mediaCodec(codec, true),
  mediaCodec(codec, false),
];

/** In the order of trial. Phone builds have no x264 or x265, so they reach their hardware. */
export const VIDEO_ENCODERS: VideoEncoder[] = [x264, ...hardware('h264'), x265, ...hardware('hevc'), vp9];

export const encoderArgs = (encoder: VideoEncoder, settings: EncoderSettings): string[] => [
  ...['-c:v', encoder.name, '-pix_fmt', encoder.pixelFormat, ...encoder.args(settings)],
  ...['-colorspace', 'bt709', '-color_range', 'tv'],
];
