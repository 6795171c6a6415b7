import { audioFilters } from '../audio/filters';
import type { AudioPlan } from '../audio/plan';
import { timedTagArgs } from '../metadata/timed';
import type { Capabilities } from '../pipeline';
import { isHdr } from '../video/colour';
import { encoderArgs } from '../video/encoder-rows';
import { videoFilters } from '../video/filters';
import type { VideoPlan } from '../video/plan';
import { guardedInput } from './ffprobe';
import type { TimedPlan } from './plan';
import { seconds } from './timeline';

export interface Inputs {
  source: string;
  /** Stands in for the source's video track where this build can't decode it. */
  predecoded?: string;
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

function encodedVideoArgs(video: VideoPlan, plan: TimedPlan, { hasZscale, limits }: Capabilities): string[] {
  const { request, timeline, lean } = plan;
  const settings = { ...video, durationMs: timeline.durationMs, threads: limits.threads?.encode, lean };
  return [
    ...['-vf', videoFilters(video, request.edit, timeline, hasZscale).join(',')],
    ...encoderArgs(video.encoder, settings),
    ...(isHdr(video.track) ? ['-color_primaries', 'bt709', '-color_trc', 'bt709'] : []),
  ];
}

function videoArgs(video: VideoPlan, plan: TimedPlan, inputs: Inputs, capabilities: Capabilities): string[] {
  return [
    ...['-map', inputs.predecoded ? '1:v:0' : `0:${video.track.index}`],
    ...(video.copy ? copiedVideoArgs(video, plan) : encodedVideoArgs(video, plan, capabilities)),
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
  return [...(format.muxerArgs ?? []), ...timedTagArgs(format, request.output.metadata), '-f', format.muxer];
}

/** FFmpeg's arguments for a plan, up to the output path. */
export function timedArgs(plan: TimedPlan, inputs: Inputs, capabilities: Capabilities): string[] {
  const { video, audio, timeline } = plan;
  const threads = capabilities.limits.threads?.decode;
  const open = (path: string): string[] => [
    ...(threads ? ['-threads', String(threads)] : []),
    // The filters make the exact cut, since they need the frame that is already on screen.
    ...(timeline.seekMs > 0 ? ['-noaccurate_seek', '-ss', seconds(timeline.seekMs)] : []),
    ...guardedInput(path),
  ];
  const isPadded = video && !video.copy && video.track.variableRate;
  return [
    ...['-max_error_rate', MAX_ERROR_RATE, ...(threads ? ['-filter_threads', String(threads)] : [])],
    ...open(inputs.source),
    ...(inputs.predecoded ? open(inputs.predecoded) : []),
    ...(inputs.cover ?? []),
    ...(video ? videoArgs(video, plan, inputs, capabilities) : []),
    ...(audio ? audioArgs(audio, plan) : []),
    ...(timeline.cutsEnd || isPadded ? ['-t', seconds(timeline.durationMs)] : []),
    ...containerArgs(plan),
  ];
}
