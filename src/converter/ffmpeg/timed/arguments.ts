import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { timedTagArgs } from '../../metadata/timed/write';
import { isHdr } from '../../model/video-facts';
import type { AudioPlan } from '../../plan/audio/audio-plan';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import { seconds } from '../../plan/timed/timeline';
import type { VideoPlan } from '../../plan/video/video-plan';
import { encodedVideoArgs, videoInputOptions } from '../video/arguments';
import { audioFilters } from './audio-filters';

export interface Inputs {
  source: string;
  /** Stands in for the source's video track where this build can't decode it. */
  predecoded?: string;
  /** Input options that choose a hardware decoder. */
  decoderOptions?: string[];
  /** The input arguments for an audio file's cover art. */
  cover?: string[];
}

// FFmpeg exits 0 until two thirds of the frames fail to decode.
const MAX_ERROR_RATE = '0.2';

function copiedVideoArgs({ track }: VideoPlan, { request }: TimedPlan): string[] {
  // Camcorders keep the date and camera in SEI messages, out of reach of the tag options.
  const isCamcorder = request.source.tracks?.demuxer === 'mpegts' && track.codec === 'h264';
  return [
    ...['-c:v', 'copy', ...(isCamcorder ? ['-bsf:v', 'filter_units=remove_types=6'] : [])],
    // Keeps the Dolby Vision record.
    ...(isHdr(track) ? ['-strict', 'unofficial'] : []),
  ];
}

async function videoArgs(video: VideoPlan, plan: TimedPlan, inputs: Inputs, context: SourceContext): Promise<string[]> {
  const stream = inputs.predecoded ? '1:v:0' : `0:${video.track.index}`;
  return [
    ...(video.copy
      ? ['-map', stream, ...copiedVideoArgs(video, plan)]
      : await encodedVideoArgs(stream, video, plan, context)),
    // Apple's players refuse FFmpeg's default tag.
    ...(video.encoder.codec === 'hevc' ? ['-tag:v', 'hvc1'] : []),
  ];
}

function audioArgs(audio: AudioPlan, { request, timeline }: TimedPlan): string[] {
  const map = ['-map', `0:${audio.track.index}`];
  if (audio.copy) return [...map, '-c:a', 'copy'];
  return [...map, '-af', audioFilters(audio.track, request, timeline, audio).join(','), ...audio.encoder.args(audio)];
}

function containerArgs({ format, request }: TimedPlan): string[] {
  return [...(format.muxerArgs ?? []), ...timedTagArgs(format, request.tags), '-f', format.muxer];
}

/** FFmpeg's arguments for a plan, up to the output path. */
export async function timedArgs(plan: TimedPlan, inputs: Inputs, context: SourceContext): Promise<string[]> {
  const { video, audio, timeline } = plan;
  const threads = context.capabilities.limits.threads?.decode;
  const open = (path: string): string[] => [
    ...(threads ? ['-threads', String(threads)] : []),
    // The filters make the exact cut, since they need the frame that is already on screen.
    ...(timeline.seekMs > 0 ? ['-noaccurate_seek', '-ss', seconds(timeline.seekMs)] : []),
    ...(video && !video.copy ? [...videoInputOptions(video.track, context), ...(inputs.decoderOptions ?? [])] : []),
    ...guardedInput(path),
  ];
  const isPadded = video && !video.copy && video.track.variableRate;
  return [
    ...['-max_error_rate', MAX_ERROR_RATE, ...(threads ? ['-filter_threads', String(threads)] : [])],
    ...open(inputs.source),
    ...(inputs.predecoded ? open(inputs.predecoded) : []),
    ...(inputs.cover ?? []),
    ...(video ? await videoArgs(video, plan, inputs, context) : []),
    ...audio.flatMap((each) => audioArgs(each, plan)),
    ...(timeline.cutsEnd || isPadded ? ['-t', seconds(timeline.durationMs)] : []),
    ...containerArgs(plan),
  ];
}
