import { encoderArgs } from '../../codecs/video-encoders';
import type { SourceContext } from '../../engine/context';
import type { VideoTrack } from '../../model/track-facts';
import { isHdr } from '../../model/video-facts';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import type { VideoPlan } from '../../plan/video/video-plan';
import { videoFilters } from './filters';

/** Options for the input of a track that is to be decoded. The filters rely on them. */
export const videoInputOptions = (_track: VideoTrack, _context: SourceContext): string[] => [];

/** Maps `stream`, such as "0:1", through the filters to the encoder. */
export async function encodedVideoArgs(
  stream: string,
  video: VideoPlan,
  { request, timeline }: TimedPlan,
  context: SourceContext,
): Promise<string[]> {
  const { hasZscale, limits } = context.capabilities;
  const settings = { ...video, durationMs: timeline.durationMs, threads: limits.threads?.encode };
  return [
    ...['-map', stream, '-vf', videoFilters(video, request.edit, timeline, hasZscale).join(',')],
    ...encoderArgs(video.encoder, settings),
    ...(isHdr(video.track) ? ['-color_primaries', 'bt709', '-color_trc', 'bt709'] : []),
  ];
}
