import type { VideoTrack } from '../model/track-facts';

export interface VideoDecoder {
  id: string;
  /** The input options that choose it. */
  options: string[];
}

interface HardwareDecoder extends VideoDecoder {
  codec: string;
  /** Bits per sample. */
  depths: number[];
}

/** Hardware is given only 4:2:0, which is what phones record. */
const DEPTHS: Record<string, number> = { yuv420p: 8, yuvj420p: 8, yuv420p10le: 10 };

/** Without this, FFmpeg leaves out the frames that dying hardware fails on, and exits 0. */
const STOP_AT_ERROR = '-xerror';

const hardware = (codec: string): HardwareDecoder[] => [
  { id: `${codec}-videotoolbox`, codec, depths: [8, 10], options: [STOP_AT_ERROR, '-hwaccel', 'videotoolbox'] },
  // FFmpeg reads only 8-bit frames from MediaCodec.
  { id: `${codec}-mediacodec`, codec, depths: [8], options: [STOP_AT_ERROR, '-c:v', `${codec}_mediacodec`] },
];

/** In the order of trial. */
const HARDWARE_DECODERS = ['h264', 'hevc'].flatMap(hardware);

/** FFmpeg's own choice, which comes after every hardware row and is the measure of them. */
export const SOFTWARE_DECODER: VideoDecoder = { id: 'software', options: [] };

export const depthOf = ({ pixelFormat }: VideoTrack): number => DEPTHS[pixelFormat];

export const hardwareDecodersFor = (track: VideoTrack): VideoDecoder[] =>
  HARDWARE_DECODERS.filter(
    ({ codec, depths }) => codec === track.codec && depths.includes(depthOf(track)) && !track.interlaced,
  );
