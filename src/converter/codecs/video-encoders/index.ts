import type { EncoderSettings, VideoEncoder } from './encoder';
import { hardwareEncoders } from './hardware';
import { vp9, x264, x265 } from './software';

export type { EncoderSettings, VideoEncoder };

/** In the order of trial. Phone builds have no x264 or x265, so they reach their hardware. */
export const VIDEO_ENCODERS: VideoEncoder[] = [
  x264,
  ...hardwareEncoders('h264'),
  x265,
  ...hardwareEncoders('hevc'),
  vp9,
];

export const encoderArgs = (encoder: VideoEncoder, settings: EncoderSettings): string[] => [
  ...['-c:v', encoder.name, '-pix_fmt', encoder.pixelFormat, ...encoder.args(settings)],
  ...['-colorspace', 'bt709', '-color_range', 'tv'],
];
