import { scaleSize } from '../geometry';
import type { Size } from '../types';
import { predictBytes, SAMPLE_QUALITIES, STEP_SCALE, typicalSample, type ImagePoint } from './image-model';
import { targetTooSmall } from './too-small';

export interface ImageTrial {
  /** A whole number from 1 to 100. */
  quality: number;
  size: Size;
  /** Counts from 0, for file names and progress. */
  pass: number;
}

export interface ImageFit<T extends { sizeBytes: number }> {
  targetBytes: number;
  /** After the user's edits and resolution. */
  size: Size;
  /** The user chose the resolution: quality goes as low as it must, and the picture never shrinks. */
  keepSize?: boolean;
  /** About how much of each file is tags and colour profile. It only sharpens the predictions. */
  fixedBytes?: number;
  /**
   * Seeds the search: the predicted bytes of the full-size picture, without tags, at each of `qualities`,
   * for example from a mosaic of tiles. Without it the first pass assumes an ordinary photo.
   */
  sample?(qualities: number[]): Promise<number[]>;
  /** Makes the finished file, tags and profile included. */
  encode(trial: ImageTrial): Promise<T>;
}

type Choice = Pick<ImagePoint, 'step' | 'quality'>;

interface Search {
  sample: number[];
  points: ImagePoint[];
  /** The target without the fixed bytes. */
  room: number;
  floor: number;
  lastStep: number;
}

export const MAX_PASSES = 8;
/** Under this, a smaller picture looks better than a coarser one. */
export const QUALITY_FLOOR = 50;
const MIN_LONG_SIDE = 32;
const AIM = 0.98;
const GOOD_FILL = 0.93;

const predict = ({ sample, points }: Search, step: number, quality: number): number =>
  predictBytes(sample, points, step, quality);

/** The qualities at `step` that are still in question lie strictly between these two. */
function bracket({ points, room, floor }: Search, step: number): { fits: number; over: number } {
  const fitting = points.filter((point) => point.step === step && point.bytes <= room);
  const tooLarge = points.filter((point) => point.step >= step && point.bytes > room);
  return {
    fits: Math.max(floor - 1, ...fitting.map(({ quality }) => quality)),
    over: Math.min(101, ...tooLarge.map(({ quality }) => quality)),
  };
}

/** The largest picture expected to fit at the quality floor, skipping the steps that can't. */
function chooseStep(search: Search): number {
  for (let step = 0; step < search.lastStep; step++) {
    const { fits, over } = bracket(search, step);
    if (fits >= search.floor) return step;
    if (over > search.floor && predict(search, step, search.floor) <= search.room) return step;
  }
  return search.lastStep;
}

/** Bisects the bracket where the prediction points, or in the middle once predictions have kept missing. */
function bisect(search: Search): Choice | undefined {
  const step = chooseStep(search);
  const { fits, over } = bracket(search, step);
  const here = search.points.filter((point) => point.step === step);
  const isFull = here.some(({ bytes }) => bytes <= search.room && bytes >= search.room * GOOD_FILL);
  if (isFull || over - fits <= 1) return undefined;
  if (here.length >= 4) return { step, quality: Math.floor((fits + over) / 2) };

  let quality = over - 1;
  while (quality > fits + 1 && predict(search, step, quality) > search.room * AIM) quality--;
  return { step, quality };
}

/** The passes are spent and nothing fits: only the floor quality is tried, on ever smaller pictures. */
function shrink(search: Search): Choice | undefined {
  const step = chooseStep({ ...search, room: search.room * 0.9 });
  return bracket(search, step).over > search.floor ? { step, quality: search.floor } : undefined;
}

/**
 * Finds the largest picture, then the highest quality, whose file fits the target, and gives that call's result.
 * Throws a ConversionError naming the smallest size if none does.
 */
export async function fitImage<T extends { sizeBytes: number }>(
  fit: ImageFit<T>,
): Promise<{ result: T; trial: ImageTrial; encodes: number }> {
  const { targetBytes, size, keepSize = false } = fit;
  const fixedBytes = fit.fixedBytes ?? 0;
  const steps = Math.log(MIN_LONG_SIDE / Math.max(size.width, size.height)) / Math.log(STEP_SCALE);
  const lastStep = keepSize ? 0 : Math.max(0, Math.floor(steps));
  const search: Search = {
    sample: (await fit.sample?.(SAMPLE_QUALITIES)) ?? typicalSample(size),
    points: [],
    room: targetBytes - fixedBytes,
    floor: lastStep === 0 ? 1 : QUALITY_FLOOR,
    lastStep,
  };
  let best: (Choice & { result: T; trial: ImageTrial }) | undefined;
  let smallestBytes = Infinity;

  for (let choice = bisect(search); choice;) {
    const { step, quality } = choice;
    const trial = { quality, size: scaleSize(size, STEP_SCALE ** step), pass: search.points.length };
    const result = await fit.encode(trial);
    search.points.push({ step, quality, bytes: Math.max(1, result.sizeBytes - fixedBytes) });
    smallestBytes = Math.min(smallestBytes, result.sizeBytes);

    const isBetter = !best || step < best.step || (step === best.step && quality > best.quality);
    if (result.sizeBytes <= targetBytes && isBetter) best = { step, quality, result, trial };
    if (search.points.length < MAX_PASSES) choice = bisect(search);
    else choice = best ? undefined : shrink(search);
  }

  if (best) return { result: best.result, trial: best.trial, encodes: search.points.length };
  throw targetTooSmall(
    smallestBytes,
    `Raise the target or ${keepSize ? 'lower the resolution' : 'remove the metadata'}.`,
  );
}
