import { ConversionError } from '../errors';
import type { VideoFormat } from '../formats';
import { evenSize, fitWithin, planFraming } from '../geometry';
import type { Capabilities } from '../pipeline';
import type { VideoTrack } from '../timed/facts';
import type { Timeline } from '../timed/timeline';
import type { ConversionRequest, Size, VideoCodec } from '../types';
import { isHdr } from './colour';
import { VIDEO_ENCODERS, type EncoderSettings, type VideoEncoder } from './encoder-rows';
import { ratesForQuality } from './quality';

export interface VideoPlan extends Pick<EncoderSettings, 'kbps' | 'quality' | 'frameRate' | 'openingBoost'> {
  track: VideoTrack;
  copy: boolean;
  encoder: VideoEncoder;
  size: Size;
}

// Other containers lack the timestamps that a copy needs.
const COPYABLE_DEMUXERS = ['mov', 'matroska', 'mpegts', 'flv'];

function playsEverywhere(track: VideoTrack, codec: VideoCodec): boolean {
  const plainPixels = /^yuvj?420p$/.test(track.pixelFormat);
  const fits = codec === 'hevc' ? plainPixels || track.pixelFormat === 'yuv420p10le' : plainPixels && !isHdr(track);
  return track.codec === codec && fits && !track.interlaced && !track.anamorphic;
}

function encoderFor(codecs: readonly VideoCodec[], { videoEncoders }: Capabilities): VideoEncoder {
  const id = codecs.map((codec) => videoEncoders[codec]).find(Boolean);
  const encoder = VIDEO_ENCODERS.find((row) => row.id === id);
  if (!encoder) throw new ConversionError("This device can't write that kind of video. Choose another format.");
  return encoder;
}

export function planVideo(
  track: VideoTrack,
  { source, edit, output }: ConversionRequest,
  format: VideoFormat,
  timeline: Timeline,
  capabilities: Capabilities,
): VideoPlan {
  const encoder = encoderFor(output.videoCodec ? [output.videoCodec] : format.videoCodecs, capabilities);
  const framing = planFraming(track, edit);
  const size = evenSize(fitWithin(framing.size, output));
  const keepsRate = output.frameRate === undefined || Math.abs(output.frameRate - track.frameRate) < 0.01;
  const frameRate = keepsRate ? track.frameRate : output.frameRate!;

  const copy =
    playsEverywhere(track, encoder.codec) &&
    COPYABLE_DEMUXERS.includes(source.tracks?.demuxer ?? '') &&
    // WebM players ignore a stored rotation.
    (!track.turned || format.keepsRotation) &&
    framing.filters.length === 0 &&
    size.width === track.width &&
    size.height === track.height &&
    keepsRate &&
    !timeline.retimed &&
    // The frame on screen at the cut may last long past it.
    !(timeline.cutsEnd && track.variableRate) &&
    output.quality === undefined &&
    output.targetSizeBytes === undefined;

  const rates = copy
    ? { kbps: track.kbps }
    : ratesForQuality(track, { codec: encoder.codec, size, frameRate }, output.quality);
  return { track, copy, encoder, size, frameRate, ...rates };
}
