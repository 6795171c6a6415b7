import type { SourceContext } from '../engine/context';
import { guardedInput } from '../engine/ffprobe';
import { filterPath } from '../engine/filter-path';
import { readText } from '../engine/read-whole';
import type { SourceMedia } from '../model/source';
import { seconds } from '../plan/timed/timeline';
import type { TimeRange } from './time-range';

export interface SoundPart {
  /** A stream index. Without one, the track that players pick. */
  track?: number;
  range?: TimeRange;
}

/** Prime, so that no steady tone is met only at its zero crossings. A long sound takes a lower one. */
const RATES_HZ = [7919, 1999, 499];
const MOST_SAMPLES = 5_000_000;

/** FFmpeg finds the peaks, since Hermes is too slow to go through samples. Mixed, opposite channels would cancel. */
export async function readWaveform(
  { tracks }: SourceMedia,
  count: number,
  part: SoundPart,
  context: SourceContext,
): Promise<number[]> {
  const track = tracks?.audio.find(({ index }) => index === part.track) ?? tracks?.audio[0];
  if (!track) return [];
  const { startMs, endMs } = part.range ?? { startMs: 0, endMs: track.endMs };
  const samplesAt = (hz: number): number => (hz * (endMs - startMs)) / 1000;
  const rate = RATES_HZ.find((hz) => samplesAt(hz) * track.channels <= MOST_SAMPLES) ?? Math.min(...RATES_HZ);
  // Read back at their own low rate, the samples would come in a great many tiny frames.
  const raw = ['-f', 'f32le', '-ac', `${track.channels}`];
  const [samples, report] = [`${context.dir}/samples.pcm`, `${context.dir}/peaks.txt`];
  const seekMs = Math.max(0, startMs - (tracks?.seekLeadMs ?? Infinity));

  // A launch of its own, because FFmpeg restarts its filters wherever the channels change.
  await context.encode([
    ...(seekMs > 0 ? ['-ss', seconds(seekMs)] : []),
    ...guardedInput(context.input),
    // The usual low-pass filter would cost time and hide high sounds.
    ...['-map', `0:${track.index}`, '-af', `aresample=${rate}:async=1:filter_size=1:phase_shift=0:linear_interp=0`],
    ...['-ss', seconds(startMs - seekMs), '-t', seconds(endMs - startMs), ...raw, samples],
  ]);
  if (!(await context.files.size(samples))) return new Array<number>(count).fill(0);

  const filters = [
    // Any filter or conversion before this one would give each small frame a buffer of this size.
    `asetnsamples=${Math.ceil(samplesAt(rate) / count)}`,
    'astats=metadata=1:reset=1:measure_perchannel=none:measure_overall=Peak_level',
    `ametadata=print:file=${filterPath(report)}`,
  ];
  await context.encode([...raw, '-i', samples, '-af', filters.join(','), '-c:a', 'pcm_f32le', '-f', 'null', '-']);
  const levels = [...(await readText(report, context)).matchAll(/Peak_level=(\S+)/g)];
  const lateBy = Math.round((count * Math.max(0, track.startMs - startMs)) / (endMs - startMs));
  // Silence is "-inf" decibels, and the sound may not fill the range.
  return Array.from({ length: count }, (_, index) =>
    Math.min(1, 10 ** (Number(levels[index - lateBy]?.[1]) / 20) || 0),
  );
}
