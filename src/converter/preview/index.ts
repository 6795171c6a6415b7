import type { SourceContext } from '../engine/context';
import type { FrameChoice } from '../ffmpeg/video/open-frame';
import type { SourceMedia } from '../model/source';
import type { Size } from '../model/types';
import { writeFrame } from './frame';
import { readFrameStarts } from './frame-starts';
import type { TimeRange } from './time-range';
import { readWaveform, type SoundPart } from './waveform';

type OnSource = <T>(
  source: SourceMedia,
  work: (context: SourceContext) => Promise<T>,
  signal?: AbortSignal,
) => Promise<T>;

/** Quick views of a source for the screens. None is a job, and none leaves a record. */
export interface Previews {
  /** The peak of each of `count` equal stretches of the sound, from 0 to 1. */
  waveform(source: SourceMedia, count: number, signal?: AbortSignal, part?: SoundPart): Promise<number[]>;
  /** Writes a frame of a video or GIF into `dir`, and gives its path. */
  frame(source: SourceMedia, choice: FrameChoice & { size: Size }, dir: string, signal?: AbortSignal): Promise<string>;
  /** When the frames in a range start, in milliseconds. Empty where the file doesn't say. */
  frameStarts(source: SourceMedia, range: TimeRange, signal?: AbortSignal): Promise<number[]>;
}

export const createPreviews = (onSource: OnSource): Previews => ({
  waveform: (source, count, signal, part = {}) =>
    onSource(source, (context) => readWaveform(source, count, part, context), signal),
  frame: (source, choice, dir, signal) =>
    onSource(source, (context) => writeFrame(source, choice, dir, context), signal),
  frameStarts: (source, range, signal) =>
    onSource(source, (context) => readFrameStarts(source, range, context), signal),
});
