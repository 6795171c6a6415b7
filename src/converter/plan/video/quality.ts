import type { EncoderSettings } from '../../codecs/video-encoders';
import type { VideoTrack } from '../../model/track-facts';
import type { Size, VideoCodec } from '../../model/types';

export const DEFAULT_VIDEO_QUALITY = 70;

/** The bits that a codec needs for a picture, against H.264. Older codecs need more, but are not assumed to. */
const RELATIVE_COST: Record<string, number> = { hevc: 0.7, vp9: 0.75, av1: 0.55 };
const USUAL_KBPS_AT_1080P30 = 6000;
const LEVELS_TO_DOUBLE = 30;
const LOWEST_CEILING_KBPS = 100;

const costOf = (codec: string): number => RELATIVE_COST[codec] ?? 1;
const pixels = ({ width, height }: Size): number => width * height;

/** Bitrate grows more slowly than the number of pixels or frames. */
const growth = (pixelRatio: number, frameRatio: number): number => pixelRatio ** 0.8 * frameRatio ** 0.6;

/** The bitrates for a quality level. At the default, a clip gets no more than its source needed. */
export function ratesForQuality(
  track: VideoTrack,
  { codec, size, frameRate }: { codec: VideoCodec; size: Size; frameRate: number },
  level: number = DEFAULT_VIDEO_QUALITY,
): Pick<EncoderSettings, 'kbps' | 'quality'> {
  const gain = costOf(codec) * 2 ** ((level - DEFAULT_VIDEO_QUALITY) / LEVELS_TO_DOUBLE);
  const usual = USUAL_KBPS_AT_1080P30 * growth(pixels(size) / (1920 * 1080), frameRate / 30);
  const shrink = growth(pixels(size) / pixels(track), Math.min(1, frameRate / track.frameRate));
  const needed = (track.kbps / costOf(track.codec)) * shrink;
  const maxKbps = Math.round(gain * Math.max(LOWEST_CEILING_KBPS, Math.min(needed, usual * 3)));
  return {
    kbps: Math.round(Math.min(maxKbps, gain * Math.max(LOWEST_CEILING_KBPS, usual))),
    quality: { level, maxKbps },
  };
}
