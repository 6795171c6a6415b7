import type { SourceContext } from '../../engine/context';
import { ffprobe, guardedInput, numberOf } from '../../engine/ffprobe';
import type { AudioTrack, VideoTrack } from '../../model/track-facts';
import { seconds, type Timeline } from '../../plan/timed/timeline';
import type { TrackUse } from '../../plan/timed/track-plans';

const FRAMING_FILTERS: Partial<Record<string, string>> = { h264: 'h264_mp4toannexb', hevc: 'hevc_mp4toannexb' };
/** Closer together than the 2% of a file that may be lost. */
const SPOTS = 64;

async function hasBrokenFraming(
  { index, codec }: VideoTrack,
  timeline: Timeline,
  context: SourceContext,
): Promise<boolean> {
  const filter = FRAMING_FILTERS[codec];
  if (!filter) return false;
  const check = [
    '-map',
    `0:${index}`,
    '-c',
    'copy',
    '-bsf:v',
    filter,
    '-t',
    seconds(timeline.durationMs),
    '-f',
    'null',
    '-',
  ];
  return context.encode(['-xerror', ...guardedInput(context.input), ...check]).then(Boolean, () => true);
}

async function hasBadSpot({ index }: AudioTrack, { durationMs }: Timeline, context: SourceContext): Promise<boolean> {
  const spots = Array.from({ length: SPOTS }, (_, spot) => `${seconds((durationMs * (spot + 0.5)) / (SPOTS + 1))}%+#2`);
  const count = ['-select_streams', `${index}`, '-count_frames', '-count_packets', '-show_streams'];
  const [stream] = (await ffprobe(context.input, [...count, '-read_intervals', spots.join()], context)).streams ?? [];
  return numberOf(stream?.nb_read_frames) < (numberOf(stream?.nb_read_packets) || Infinity);
}

/**
 * A copy decodes nothing, so it would pass damage on and exit 0. This is a quick check of whether to measure it.
 * Other containers of video than MP4 frame each packet themselves, so their damage has shown in the probe.
 */
export async function copyLooksDamaged(
  { request, video, audio, timeline }: TrackUse,
  context: SourceContext,
): Promise<boolean> {
  if (video?.copy) return request.source.tracks?.demuxer === 'mov' && hasBrokenFraming(video.track, timeline, context);
  return (
    !video && audio[0].copy && !audio[0].track.codec.startsWith('pcm') && hasBadSpot(audio[0].track, timeline, context)
  );
}
