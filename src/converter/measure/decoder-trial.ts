import { SOFTWARE_DECODER, type VideoDecoder } from '../codecs/video-decoders';
import { textAt } from '../containers/bytes';
import type { SourceContext } from '../engine/context';
import { guardedInput } from '../engine/ffprobe';
import { filterPath } from '../engine/filter-path';
import { readWhole } from '../engine/read-whole';
import { Failure } from '../model/failure';
import type { VideoTrack } from '../model/track-facts';

/** "undecided" says nothing about the decoder: it or the file failed, or the frames show nothing to compare. */
export type TrialResult = 'faster' | 'slower' | 'wrong' | 'undecided';

export const TRIAL_FRAMES = 30;

const SIZE = '320x180';
/** Decoding is exact; this only leaves room for scaling from another pixel layout. */
const SAME_PICTURE_DB = 40;

interface Decoded {
  path: string;
  bytes?: number;
  elapsedMs: number;
}

async function decode({ id, options }: VideoDecoder, track: VideoTrack, context: SourceContext): Promise<Decoded> {
  const path = `${context.dir}/trial-${id}.yuv`;
  // Decoders label their frames differently, and a job doesn't go by the labels either.
  const labels = `in_range=${track.colour.range === 'pc' ? 'pc' : 'tv'}:in_color_matrix=bt709`;
  const startedAt = Date.now();
  await context.encode([
    ...['-noautorotate', ...options, ...guardedInput(context.input), '-map', `0:${track.index}`],
    ...['-vf', `scale=s=${SIZE}:flags=area:${labels}:out_range=tv:out_color_matrix=bt709,format=yuv420p`],
    ...['-fps_mode', 'passthrough', '-frames:v', String(TRIAL_FRAMES), '-f', 'rawvideo', path],
  ]);
  return { path, elapsedMs: Date.now() - startedAt, bytes: await context.files.size(path) };
}

async function looksSame(a: Decoded, b: Decoded, context: SourceContext, filterOnB = 'null'): Promise<boolean> {
  const scoresPath = `${context.dir}/trial-scores.txt`;
  await context.encode([
    ...[a, b].flatMap(({ path }) => ['-f', 'rawvideo', '-video_size', SIZE, '-i', path]),
    ...['-filter_complex', `[1]${filterOnB}[b];[0][b]psnr=stats_file=${filterPath(scoresPath)}`, '-f', 'null', '-'],
  ]);
  const scores = await readWhole(scoresPath, context);
  // Identical frames score "inf", and so aren't matched.
  const decibels = [...textAt(scores, 0, scores.length).matchAll(/psnr_avg:([\d.]+)/g)];
  return decibels.every(([, value]) => Number(value) >= SAME_PICTURE_DB);
}

/** Decodes the opening of the source with `decoder` and in software, and compares the pictures and the times. */
export async function tryDecoder(
  decoder: VideoDecoder,
  track: VideoTrack,
  context: SourceContext,
): Promise<TrialResult> {
  try {
    const hardware = await decode(decoder, track, context);
    const software = await decode(SOFTWARE_DECODER, track, context);
    if (hardware.bytes !== software.bytes || !(await looksSame(hardware, software, context))) return 'wrong';
    if (hardware.elapsedMs >= software.elapsedMs) return 'slower';
    const isBlank = await looksSame(software, software, context, 'hflip,vflip');
    return isBlank ? 'undecided' : 'faster';
  } catch (error) {
    if (error instanceof Failure) return 'undecided';
    throw error;
  }
}
