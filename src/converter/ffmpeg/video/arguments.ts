import { encoderArgs } from '../../codecs/video-encoders';
import type { SourceContext } from '../../engine/context';
import type { VideoTrack } from '../../model/track-facts';
import { hasAlpha, isHdr } from '../../model/video-facts';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import type { VideoPlan } from '../../plan/video/video-plan';
import { videoTimingFilters } from '../timed/video-timing';
import { deinterlaceFilters, pictureFilters } from './filters';

/** FFmpeg's own decoders for these leave the alpha channel out. */
const ALPHA_DECODERS: Record<string, string> = { vp8: 'libvpx', vp9: 'libvpx-vp9' };

/** Options for the input of a track that is to be decoded. They give frames as stored, which the filters rely on. */
export function videoInputOptions(track: VideoTrack, { capabilities }: Pick<SourceContext, 'capabilities'>): string[] {
  const decoder = hasAlpha(track) && ALPHA_DECODERS[track.codec];
  return [
    '-noautorotate',
    ...(capabilities.appliesAperture ? ['-apply_cropping', 'codec'] : []),
    ...(decoder ? [`-c:${track.index}`, decoder] : []),
  ];
}

function videoFilters(video: VideoPlan, { request, timeline }: TimedPlan): string[] {
  const { track, size, encoder } = video;
  const picture = pictureFilters(track, { edit: request.edit, size, pixelFormat: encoder.pixelFormat });
  const timing = videoTimingFilters(video, timeline);
  // Frames are dropped before the costly filters, and repeated after them.
  const repeatsFrames = timeline.skipMs === 0 && track.variableRate && video.frameRate >= track.frameRate;
  // Filters that join two pictures forget when the last frame ends.
  const joinsPictures = isHdr(track) || hasAlpha(track);
  return [
    ...deinterlaceFilters(track),
    ...(repeatsFrames && !joinsPictures ? [...picture, ...timing] : [...timing, ...picture]),
  ];
}

/**
 * Under `-vf`, the output inherits the source's rotation, aperture, projection and HDR data. So it does from a complex
 * graph with a single input on FFmpeg 5, which a second, unused one prevents.
 */
function graphArgs(stream: string, filters: string[], { track, keepsProjection }: VideoPlan): string[] {
  if (keepsProjection) return ['-map', stream, '-vf', filters.join(','), '-strict', 'unofficial'];
  const picture = `[${stream}]${filters.join(',')},sidedata=mode=delete:type=SPHERICAL[picture]`;
  const mustNotInherit = track.orientation !== 1 || track.aperture || track.spherical || isHdr(track);
  const unused = mustNotInherit ? `;[${stream}]trim=end_frame=1,nullsink` : '';
  return ['-filter_complex', picture + unused, '-map', '[picture]'];
}

export const plannedEncoderArgs = (
  video: VideoPlan,
  { timeline }: TimedPlan,
  { capabilities }: SourceContext,
): string[] =>
  encoderArgs(video.encoder, {
    ...video,
    durationMs: timeline.durationMs,
    threads: capabilities.limits.threads?.encode,
  });

/** Maps `stream`, such as "0:1", through the filters to the encoder. */
export async function encodedVideoArgs(
  stream: string,
  video: VideoPlan,
  plan: TimedPlan,
  context: SourceContext,
): Promise<string[]> {
  return [
    ...graphArgs(stream, videoFilters(video, plan), video),
    ...plannedEncoderArgs(video, plan, context),
    ...(isHdr(video.track) ? ['-color_primaries', 'bt709', '-color_trc', 'bt709'] : []),
  ];
}
