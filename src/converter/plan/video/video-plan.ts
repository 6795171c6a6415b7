import { VIDEO_ENCODERS, type EncoderSettings, type VideoEncoder } from '../../codecs/video-encoders';
import type { Capabilities } from '../../model/capabilities';
import { failure } from '../../model/failure';
import type { VideoFormat } from '../../model/formats';
import { evenSize, framingOf, isReframed, sizeAt } from '../../model/geometry';
import type { ConversionRequest } from '../../model/request';
import type { VideoTrack } from '../../model/track-facts';
import type { Size, VideoCodec } from '../../model/types';
import { isHdr } from '../../model/video-facts';
import { timingAllowsVideoCopy } from '../timed/copying';
import type { Timeline } from '../timed/timeline';

export interface VideoPlan extends Omit<EncoderSettings, 'durationMs' | 'threads'> {
  track: VideoTrack;
  copy: boolean;
  /** FFmpeg's name for the codec that is written. */
  codec: string;
  encoder: VideoEncoder;
  size: Size;
  /** Auto took a smaller size than it wanted, since that one would not fit in memory. */
  shrunkForMemory?: boolean;
  /** 360° video stays marked as such. */
  keepsProjection: boolean;
}

export const LOWEST_PRESET_KBPS = 30;

function playsEverywhere(track: VideoTrack, codec: VideoCodec): boolean {
  const plainPixels = /^yuvj?420p$/.test(track.pixelFormat);
  const fits = codec === 'hevc' ? plainPixels || track.pixelFormat === 'yuv420p10le' : plainPixels && !isHdr(track);
  // Many players ignore an aperture, and FFmpeg before 7.1 leaves it out of a copy.
  return track.codec === codec && fits && !track.interlaced && !track.anamorphic && !track.aperture;
}

function encoderFor(codecs: readonly VideoCodec[], { videoEncoders }: Capabilities): VideoEncoder {
  const id = codecs.map((codec) => videoEncoders[codec]).find(Boolean);
  const encoder = VIDEO_ENCODERS.find((row) => row.id === id);
  if (!encoder) throw failure('encoderRefused');
  return encoder;
}

/** The picture that the edits and settings ask for. `fitVideoToSize` then gives it its bits, and may end a copy. */
export function planVideo(
  track: VideoTrack,
  { source, edit, recipe }: ConversionRequest,
  format: VideoFormat,
  timeline: Timeline,
  capabilities: Capabilities,
): VideoPlan {
  const encoder = encoderFor(recipe.videoCodec ? [recipe.videoCodec] : format.videoCodecs, capabilities);
  const framing = framingOf(track, edit);
  const size = evenSize(sizeAt(recipe.resolution, framing.size));
  const keepsRate = typeof recipe.frameRate !== 'number' || Math.abs(recipe.frameRate - track.frameRate) < 0.01;
  const frameRate = keepsRate ? track.frameRate : Number(recipe.frameRate);

  // A preset must not enlarge a file, so a picture that no encoder could make smaller stays in its own codec.
  const cannotShrink = recipe.size.kind === 'preset' && source.format === format.id && track.kbps < LOWEST_PRESET_KBPS;
  const copy =
    (playsEverywhere(track, encoder.codec) || (cannotShrink && !track.aperture && !track.transparent)) &&
    // WebM players ignore a stored rotation.
    (track.orientation === 1 || format.keepsRotation) &&
    !isReframed(framing) &&
    size.width === track.width &&
    size.height === track.height &&
    keepsRate &&
    timingAllowsVideoCopy(track, source, timeline) &&
    (recipe.size.kind === 'same' || recipe.size.kind === 'preset');

  const keepsWholeFrame = copy || (track.orientation === 1 && !track.aperture && !isReframed(framing));
  const keepsProjection = track.spherical && keepsWholeFrame && format.keepsProjection;
  const codec = copy ? track.codec : encoder.codec;
  return { track, copy, codec, encoder, size, frameRate, keepsProjection, sparesMemory: false, kbps: track.kbps };
}
