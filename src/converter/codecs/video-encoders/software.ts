import { clamp } from '../../../utils/numbers';
import { bits, keyframeEvery, type EncoderSettings, type VideoEncoder } from './encoder';

/** What these encoders write, over what they are asked for. */
const USUAL_EXCESS = { x265: 1.03, vp9: 1.04 };

const threadArgs = (threads: number | undefined): string[] => (threads ? ['-threads', String(threads)] : []);

const ceiling = (kbps: number, bufferSeconds: number): string[] => [
  ...['-maxrate', bits(kbps), '-bufsize', bits(kbps * bufferSeconds)],
];

/** The buffer starts nearly full, so a short clip needs a small one to stay near the rate. */
const bufferSecondsFor = (durationMs: number): number => clamp(durationMs / 8000, 0.25, 2);

function heldQuality(crfAtZero: number, { quality, durationMs }: EncoderSettings): string[] | undefined {
  if (!quality) return undefined;
  const { level, maxKbps } = quality;
  return [
    '-crf',
    (crfAtZero - 0.2 * level).toFixed(1),
    ...(maxKbps ? ceiling(maxKbps, bufferSecondsFor(durationMs)) : []),
  ];
}

function x264Bitrate(settings: EncoderSettings): string[] {
  const { kbps, openingBoost = 1, limitsPeaks, frameRate, durationMs, threads, sparesMemory } = settings;
  const params = [
    // Finer motion, trellis and a longer lookahead pay for their time; a wider search and adaptive B-frames don't.
    ...['subme=3', 'trellis=1', ...(sparesMemory ? [] : ['rc-lookahead=30']), 'me=dia', 'b-adapt=0', 'ratetol=0.1'],
    // Where bits are short, these put more of them into detail and into the frames that others copy from.
    ...['aq-strength=0.5', 'qcomp=0.55', ...(durationMs >= 3000 && !sparesMemory ? ['bframes=4'] : [])],
    // At this speed, a lookahead on one thread keeps the other cores waiting.
    ...(threads ? [] : ['lookahead-threads=2']),
    // One pass knows nothing yet at the first frame, and starves it.
    `zones=0,0,b=${openingBoost.toFixed(2)}`,
    // Frame threads and the macroblock tree delay the rate's feedback by more than a very short clip lasts.
    ...(durationMs < 1000 ? ['sliced-threads=1', 'mbtree=0'] : []),
    // Keeps a still opening from using up its share on a picture that is already perfect.
    ...(limitsPeaks ? ['qpmin=12'] : []),
  ];
  return [
    ...['-b:v', bits(kbps), ...(limitsPeaks ? ceiling(2 * kbps, 1) : [])],
    ...[...keyframeEvery(10, frameRate), '-x264-params', params.join(':')],
  ];
}

export const x264: VideoEncoder = {
  id: 'x264',
  codec: 'h264',
  name: 'libx264',
  pixelFormat: 'yuv420p',
  efficiency: 1,
  holdsQuality: true,
  coarsestFrameBytes: 180,
  args: (settings) => [
    ...['-preset', 'veryfast', ...threadArgs(settings.threads)],
    ...(heldQuality(36, settings) ?? x264Bitrate(settings)),
    ...(settings.sparesMemory ? ['-tune', 'zerolatency'] : []),
  ],
};

export const x265: VideoEncoder = {
  id: 'x265',
  codec: 'hevc',
  name: 'libx265',
  pixelFormat: 'yuv420p',
  efficiency: 1.1,
  holdsQuality: true,
  coarsestFrameBytes: 160,
  args(settings) {
    const { quality, durationMs, threads, sparesMemory } = settings;
    const kbps = settings.kbps / USUAL_EXCESS.x265;
    const params = [
      // Its settings would be written into the stream, as 2 KB of text.
      ...['log-level=error', 'info=0'],
      // Not `strict-cbr`, which holds the rate by padding easy frames. With its usual steps and adaptive quantizer,
      // x265 leaves up to two thirds of an easy clip's bits unused.
      ...(quality ? [] : ['vbv-init=0.7', 'qpstep=8', 'aq-mode=1', 'aq-strength=0.5']),
      ...(threads ? [`pools=${threads}`, 'frame-threads=2'] : []),
      ...(sparesMemory ? ['rc-lookahead=0', 'bframes=0'] : []),
    ];
    return [
      ...['-preset', 'superfast', '-x265-params', params.join(':')],
      ...(heldQuality(39, settings) ?? ['-b:v', bits(kbps), ...ceiling(kbps, clamp(durationMs / 4000, 0.6, 2))]),
    ];
  },
};

function vp9Rate(settings: EncoderSettings): string[] {
  const { quality, durationMs } = settings;
  // With a quality, libvpx takes the bitrate as a ceiling, and zero as none.
  if (quality)
    return [
      '-crf',
      String(Math.round(53 - 0.3 * quality.level)),
      '-b:v',
      quality.maxKbps ? bits(quality.maxKbps) : '0',
    ];
  const kbps = settings.kbps / USUAL_EXCESS.vp9;
  // With its usual six seconds of buffer, libvpx ends a short clip up to a quarter over.
  const bufferSeconds = clamp(durationMs / 6000, 0.4, 2);
  return [
    ...['-b:v', bits(kbps), '-minrate', bits(kbps), ...ceiling(kbps, bufferSeconds)],
    ...['-rc_init_occupancy', bits(0.8 * kbps * bufferSeconds)],
    ...['-undershoot-pct', '100', '-overshoot-pct', '100', '-aq-mode', '3'],
  ];
}

export const vp9: VideoEncoder = {
  id: 'vp9',
  codec: 'vp9',
  name: 'libvpx-vp9',
  pixelFormat: 'yuv420p',
  efficiency: 0.75,
  holdsQuality: true,
  coarsestFrameBytes: 600,
  // libvpx's better modes take several times as long, which a phone can't spare.
  args: (settings) => [
    ...['-deadline', 'realtime', '-cpu-used', '7', '-row-mt', '1', '-lag-in-frames', '0'],
    ...[...threadArgs(settings.threads ?? 4), ...keyframeEvery(8, settings.frameRate), ...vp9Rate(settings)],
  ],
};
