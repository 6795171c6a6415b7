import type { SourceContext } from '../engine/context';
import { guardedInput } from '../engine/ffprobe';
import type { SourceMedia } from '../model/source';
import { seconds } from '../plan/timed/timeline';
import type { TimeRange } from './time-range';

export interface SoundPart {
  /** A stream index. Without one, the track that players pick. */
  track?: number;
  range?: TimeRange;
}

/** Prime, so that no steady tone is met only at its zero crossings. */
const RATES_HZ = [7919, 1999, 499];
const MOST_SAMPLES = 10_000_000;
const ROWS = 510;
/** Decoders need some packets to settle. */
const SEEK_LEAD_MS = 500;

/**
 * FFmpeg draws the peaks as columns of a picture and measures those, since Hermes is too slow to go through samples.
 * The channels are drawn over each other: mixed, opposite ones would cancel.
 */
export async function readWaveform(
  { tracks }: SourceMedia,
  count: number,
  part: SoundPart,
  context: SourceContext,
): Promise<number[]> {
  const track = tracks?.audio.find(({ index }) => index === part.track) ?? tracks?.audio[0];
  if (!track) return [];
  const { startMs, endMs } = part.range ?? { startMs: 0, endMs: track.endMs };
  const length = seconds(endMs - startMs);
  const rate = RATES_HZ.find((hz) => hz * track.channels * Number(length) <= MOST_SAMPLES) ?? Math.min(...RATES_HZ);
  const raw = ['-f', 's16le', '-ar', `${rate}`, '-ac', `${track.channels}`];
  const [samples, peaks] = [`${context.dir}/samples.pcm`, `${context.dir}/peaks.gray`];
  const seekMs = Math.max(0, startMs - SEEK_LEAD_MS);

  // A launch of its own, because FFmpeg restarts its filters wherever the channels change.
  await context.encode([
    ...(seekMs > 0 ? ['-ss', seconds(seekMs)] : []),
    ...guardedInput(context.input),
    // The usual low-pass filter would cost time and hide high sounds.
    ...['-map', `0:${track.index}`, '-af', `aresample=${rate}:async=1:filter_size=1:phase_shift=0:linear_interp=0`],
    ...['-ss', seconds(startMs - seekMs), '-t', length, ...raw, samples],
  ]);
  if (!(await context.files.size(samples))) return new Array<number>(count).fill(0);

  const graph = [
    `adelay=${Math.max(0, track.startMs - startMs)}:all=1,apad=whole_dur=${length},atrim=duration=${length}`,
    // The cube root leaves rows enough for the shape of a very quiet recording.
    `showwavespic=s=${count}x${ROWS}:filter=peak:scale=cbrt:draw=full:colors=white`,
    `extractplanes=g,scale=${count}:1:flags=area:in_range=pc:out_range=pc`,
  ];
  await context.encode([
    ...raw,
    '-i',
    samples,
    '-filter_complex',
    graph.join(','),
    '-frames:v',
    '1',
    '-f',
    'rawvideo',
    peaks,
  ]);
  return Array.from(await context.files.read(peaks, 0, count), (shade) => (shade / 255) ** 3);
}
