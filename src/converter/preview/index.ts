import type { SourceContext } from '../engine/context';
import type { SourceMedia } from '../model/source';
import { readWaveform } from './waveform';

type OnSource = <T>(
  source: SourceMedia,
  work: (context: SourceContext) => Promise<T>,
  signal?: AbortSignal,
) => Promise<T>;

/** Quick views of a source for the screens. None is a job, and none leaves a record. */
export interface Previews {
  /** The peak of each of `count` equal stretches of the sound, from 0 to 1. */
  waveform(source: SourceMedia, count: number, signal?: AbortSignal): Promise<number[]>;
}

export const createPreviews = (onSource: OnSource): Previews => ({
  waveform: (source, count, signal) => onSource(source, (context) => readWaveform(source, count, context), signal),
});
