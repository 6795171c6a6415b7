import { targetTooSmall } from '../../model/failure';
import { scaleSize } from '../../model/geometry';
import type { Size } from '../../model/types';
import { predictBytes, type ImagePoint, type SizeCurve } from './size-curve';

export interface ImageTrial {
  /** From 1 to the fit's top quality. */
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
  fixedBytes: number;
  /** Qualities closer together than this give the same file. */
  qualityStep: number;
  /** 100 unless the encoder has finer settings than that. */
  topQuality?: number;
  /** Seeds the search with the expected bytes, without tags. */
  curve: SizeCurve;
  /** A closer estimate of a trial's bytes, without tags, where that costs far less than the trial. */
  rehearse?(trial: ImageTrial): Promise<number | undefined>;
  /** Makes the finished file, tags and profile included. */
  encode(trial: ImageTrial): Promise<T>;
}

type Choice = Omit<ImagePoint, 'bytes'>;

interface Search {
  /** The scales and qualities that may be chosen, best first. */
  scales: number[];
  qualities: number[];
  points: ImagePoint[];
  /** The target without the fixed bytes. */
  room: number;
  predict(scale: number, quality: number): number;
}

export const MAX_PASSES = 8;
/** Under this, a smaller picture looks better than a coarser one. */
export const QUALITY_FLOOR = 50;
const STEP_SCALE = 0.9;
const MIN_LONG_SIDE = 32;
/** Another pass would cost half the time again, for a gain too small to see. */
const GOOD_FILL = 0.9;
/** A prediction is typically 2% off, either way. */
const AIM = 0.972;
const MAX_REHEARSALS = 3;
/** After a rehearsal this close, the curve is good enough for the rest of the way. */
const NEAR_MISS = 0.12;

const last = (values: number[]): number => values[values.length - 1];

function scalesFor({ width, height }: Size): number[] {
  const steps = Math.log(MIN_LONG_SIDE / Math.max(width, height)) / Math.log(STEP_SCALE);
  return Array.from({ length: 1 + Math.max(0, Math.floor(steps)) }, (_, step) => STEP_SCALE ** step);
}

/** Whole steps from the quality floor, so that the floor is one of them. */
function qualitiesFrom(lowest: number, step: number, top = 100): number[] {
  const above = Math.floor((top - QUALITY_FLOOR) / step + 1e-6);
  const length = above + 1 + Math.floor((QUALITY_FLOOR - lowest) / step);
  return Array.from({ length }, (_, index) => QUALITY_FLOOR + (above - index) * step);
}

const fitsAt = ({ points, room }: Search, scale: number): ImagePoint[] =>
  points.filter((point) => point.scale === scale && point.bytes <= room);

/** The qualities at `scale` that are still in question: above any that fitted, and below any that was too large. */
function bracket(search: Search, scale: number): number[] {
  const tooLarge = search.points.filter((point) => point.scale <= scale && point.bytes > search.room);
  const over = Math.min(...tooLarge.map(({ quality }) => quality));
  const fits = Math.max(...fitsAt(search, scale).map(({ quality }) => quality));
  return search.qualities.filter((quality) => quality > fits && quality < over);
}

/** The largest picture expected to come under `wanted` at the lowest quality, skipping the steps that can't. */
function chooseScale(search: Search, wanted: number): number {
  const floor = last(search.qualities);
  const isPromising = (scale: number): boolean =>
    bracket(search, scale).includes(floor) && search.predict(scale, floor) <= wanted;
  return search.scales.find((scale) => fitsAt(search, scale).length > 0 || isPromising(scale)) ?? last(search.scales);
}

/** Bisects the bracket where the prediction points, or in the middle once predictions have kept missing. */
function bisect(search: Search): Choice | undefined {
  const { points, room, predict } = search;
  if (points.some(({ bytes }) => bytes <= room && bytes >= room * GOOD_FILL)) return undefined;
  const scale = chooseScale(search, room * AIM);
  const open = bracket(search, scale);
  if (!open.length) return undefined;
  if (points.filter((point) => point.scale === scale).length >= 4) return { scale, quality: open[open.length >> 1] };
  return { scale, quality: open.find((quality) => predict(scale, quality) <= room * AIM) ?? last(open) };
}

/** The passes are spent and nothing fits: only the lowest quality is tried, on ever smaller pictures. */
function shrink(search: Search): Choice | undefined {
  const scale = chooseScale(search, search.room * 0.9);
  return bracket(search, scale).length ? { scale, quality: last(search.qualities) } : undefined;
}

/**
 * Finds the largest picture, then the highest quality, whose file fits the target, and gives that call's result.
 * Throws a Failure naming the smallest size if none does.
 */
export async function fitImage<T extends { sizeBytes: number }>(
  fit: ImageFit<T>,
): Promise<{ result: T; trial: ImageTrial; encodes: number }> {
  const { targetBytes, size, keepSize, fixedBytes } = fit;
  const scales = keepSize ? [1] : scalesFor(size);
  const points: ImagePoint[] = [];
  const estimates: ImagePoint[] = [];
  const search: Search = {
    scales,
    qualities: qualitiesFrom(scales.length > 1 ? QUALITY_FLOOR : 1, fit.qualityStep, fit.topQuality),
    points,
    room: targetBytes - fixedBytes,
    predict: (scale, quality) => predictBytes(fit.curve, points.length ? points : estimates, scale, quality),
  };
  const trialOf = ({ scale, quality }: Choice): ImageTrial => ({
    quality,
    size: scaleSize(size, scale),
    pass: points.length,
  });

  for (let guess = bisect(search); guess && estimates.length < MAX_REHEARSALS; guess = bisect(search)) {
    const bytes = await fit.rehearse?.(trialOf(guess));
    if (!bytes) break;
    estimates.push({ ...guess, bytes });
    if (Math.abs(bytes / search.room - AIM) < NEAR_MISS) break;
  }

  let best: (Choice & { result: T; trial: ImageTrial }) | undefined;
  let smallestBytes = Infinity;
  for (let choice = bisect(search); choice;) {
    const { scale, quality } = choice;
    const trial = trialOf(choice);
    const result = await fit.encode(trial);
    points.push({ scale, quality, bytes: Math.max(1, result.sizeBytes - fixedBytes) });
    smallestBytes = Math.min(smallestBytes, result.sizeBytes);

    const isBetter = !best || scale > best.scale || (scale === best.scale && quality > best.quality);
    if (result.sizeBytes <= targetBytes && isBetter) best = { scale, quality, result, trial };
    if (points.length < MAX_PASSES) choice = bisect(search);
    else choice = best ? undefined : shrink(search);
  }

  if (best) return { result: best.result, trial: best.trial, encodes: points.length };
  throw targetTooSmall(
    smallestBytes,
    `Raise the target or ${keepSize ? 'lower the resolution' : 'remove the metadata'}.`,
  );
}
