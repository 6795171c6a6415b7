import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { timedTagArgs } from '../../metadata/timed/write';
import type { TrackLabel } from '../../model/track-facts';
import { isHdr } from '../../model/video-facts';
import type { AudioPlan } from '../../plan/audio/audio-plan';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import { seconds } from '../../plan/timed/timeline';
import type { VideoPlan } from '../../plan/video/video-plan';
import { encodedVideoArgs, videoInputOptions } from '../video/arguments';
import { audioFilters } from './audio-filters';
import { seekOptions, streamOptions } from './options';
import type { OpenedSubtitles } from './subtitles';
import { holdsLastFrame } from './video-timing';

export interface Inputs {
  source: string;
  /** Stands in for the source's video track where this build can't decode it. */
  predecoded?: string;
  /** Input options that choose a hardware decoder. */
  decoderOptions?: string[];
  /** The input arguments for an audio file's cover art. */
  cover?: string[];
  subtitles?: OpenedSubtitles[];
}

// Without a comment, FFmpeg files the picture under "Other", which players pass over.
const COVER = [
  '-map',
  '1:v:0',
  '-c:v',
  'copy',
  '-disposition:v',
  'attached_pic',
  '-metadata:s:v',
  'comment=Cover (front)',
];
const SEI_TYPES: Partial<Record<string, string>> = { h264: '6', hevc: '39|40' };

function copiedVideoArgs({ track, keepsProjection }: VideoPlan, { request, keepsUnlisted }: TimedPlan): string[] {
  // SEI messages are out of reach of the tag options. In PQ video they describe the picture's brightness.
  const hidesTags = !keepsUnlisted || track.hasCameraData || request.source.tracks?.demuxer === 'mpegts';
  const removed = hidesTags && track.colour.transfer !== 'smpte2084' && SEI_TYPES[track.codec];
  return [
    ...['-map', `0:${track.index}`, '-c:v', 'copy'],
    ...(removed ? ['-bsf:v', `filter_units=remove_types=${removed}`] : []),
    // Keeps the Dolby Vision record and a 360° projection.
    ...(isHdr(track) || keepsProjection ? ['-strict', 'unofficial'] : []),
  ];
}

async function videoArgs(video: VideoPlan, plan: TimedPlan, inputs: Inputs, context: SourceContext): Promise<string[]> {
  const stream = inputs.predecoded ? '1:v:0' : `0:${video.track.index}`;
  return [
    ...(video.copy ? copiedVideoArgs(video, plan) : await encodedVideoArgs(stream, video, plan, context)),
    // Apple's players refuse FFmpeg's default tag.
    ...(video.codec === 'hevc' ? ['-tag:v', 'hvc1'] : []),
  ];
}

const labelArgs = (stream: string, { language, title }: TrackLabel, { keepsUnlisted, format }: TimedPlan): string[] =>
  Object.entries({ language, title: keepsUnlisted ? title : undefined }).flatMap(([name, value]) =>
    value && format.kind === 'video' ? [`-metadata:s:${stream}`, `${name}=${value}`] : [],
  );

function audioArgs(audio: AudioPlan, position: number, plan: TimedPlan): string[] {
  const stream = `a:${position}`;
  const options: Record<string, string> = audio.copy
    ? { c: 'copy' }
    : { filter: audioFilters(audio, plan.request, plan.timeline).join(','), ...audio.encoder.options(audio) };
  return [
    ...['-map', `0:${audio.track.index}`],
    ...streamOptions(stream, { ...options, disposition: position === 0 ? 'default' : '0' }),
    ...labelArgs(stream, audio.track, plan),
  ];
}

/** FFmpeg's arguments for a plan, up to the output path. */
export async function timedArgs(plan: TimedPlan, inputs: Inputs, context: SourceContext): Promise<string[]> {
  const { format, video, audio, timeline } = plan;
  const { source, predecoded, decoderOptions = [], cover, subtitles = [] } = inputs;
  const threads = context.capabilities.limits.threads?.decode;
  const decoded = video && !video.copy ? video.track : undefined;
  const open = (path: string, hasPicture: boolean): string[] => [
    ...(threads ? ['-threads', String(threads)] : []),
    ...seekOptions(timeline),
    ...(decoded && hasPicture ? [...videoInputOptions(decoded, context), ...decoderOptions] : []),
    ...guardedInput(path),
  ];
  const subtitleArgs = (label: TrackLabel, position: number): string[] => [
    ...['-map', `${(predecoded ? 2 : 1) + position}:s:0`, `-disposition:s:${position}`, '0'],
    ...labelArgs(`s:${position}`, label, plan),
  ];
  return [
    ...(threads ? ['-filter_threads', String(threads), '-filter_complex_threads', String(threads)] : []),
    ...open(source, !predecoded),
    ...(predecoded ? open(predecoded, true) : []),
    ...subtitles.flatMap(({ inputArgs }) => inputArgs),
    ...(cover ?? []),
    ...(video ? await videoArgs(video, plan, inputs, context) : []),
    ...audio.flatMap((each, position) => audioArgs(each, position, plan)),
    ...(format.kind === 'video' && subtitles.length > 0
      ? [...subtitles.flatMap(subtitleArgs), '-c:s', format.subtitleCodec]
      : []),
    ...(cover ? COVER : []),
    ...(timeline.cutsEnd || (decoded && holdsLastFrame(decoded, timeline)) ? ['-t', seconds(timeline.durationMs)] : []),
    ...[...(format.muxerArgs ?? []), ...timedTagArgs(format, plan.request.tags, plan.chapters), '-f', format.muxer],
  ];
}
