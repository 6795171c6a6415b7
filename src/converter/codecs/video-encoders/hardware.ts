import type { VideoCodec } from '../../model/types';
import { bits, keyframeEvery, type VideoEncoder } from './encoder';

type HardwareCodec = Exclude<VideoCodec, 'vp9'>;

// No phone was measured. These are the figures of x264 and x265 held to what phones' encoders do: a constant rate, a key
// frame every two seconds, no B-frames and no lookahead.
const EFFICIENCY = { h264: 0.65, h264Baseline: 0.58, hevc: 0.7 };

const hardwareRow = (codec: HardwareCodec, api: string) =>
  ({
    codec,
    name: `${codec}_${api}`,
    pixelFormat: 'nv12',
    efficiency: EFFICIENCY[codec],
    holdsQuality: false,
    coarsestFrameBytes: 300,
  }) as const;

// `-q:v` is an error on iOS.
const videoToolbox = (codec: HardwareCodec): VideoEncoder => ({
  ...hardwareRow(codec, 'videotoolbox'),
  id: `${codec}-videotoolbox`,
  args: ({ kbps, frameRate }) => ['-b:v', bits(kbps), ...keyframeEvery(2, frameRate)],
});

// Global headers are reported to give black first frames.
const mediaCodec = (codec: HardwareCodec, constant: boolean): VideoEncoder => ({
  ...hardwareRow(codec, 'mediacodec'),
  id: `${codec}-mediacodec${constant ? '-cbr' : ''}`,
  args: ({ kbps, frameRate }) => [
    ...(constant ? ['-bitrate_mode', 'cbr'] : []),
    ...['-b:v', bits(kbps), ...keyframeEvery(2, frameRate), '-flags:v', '-global_header'],
  ],
});

/** Left to itself, MediaCodec often picks Baseline. Not every phone has High. */
const highProfileFirst = (row: VideoEncoder): VideoEncoder[] => [
  { ...row, id: `${row.id}-high`, args: (settings) => ['-profile:v', 'high', ...row.args(settings)] },
  { ...row, efficiency: EFFICIENCY.h264Baseline },
];

export function hardwareEncoders(codec: HardwareCodec): VideoEncoder[] {
  // Android 12 and later put a floor under a variable bitrate, so a constant one is tried first.
  const android = [mediaCodec(codec, true), mediaCodec(codec, false)];
  return [videoToolbox(codec), ...(codec === 'h264' ? android.flatMap(highProfileFirst) : android)];
}
