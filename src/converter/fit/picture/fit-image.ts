import { scaleSize } from '../../model/geometry';
import type { Size } from '../../model/types';
import { AIM, pictureTargetTooSmall, type Ceiling } from '../../plan/picture/ceiling';
import { predictBytes, type Choice, type ImagePoint, type SizeCurve } from './size-curve';

export interface ImageTrial {
  /** From 1 to the fit's top quality. */
  quality: number;
  size: Size;
  /** Counts from 0, for file names and progress. */
  pass: number;
}

export interface ImageFit<T extends { sizeBytes: number }> {
  ceiling: Ceiling;
  /** After the user's edits and resolution. */
  size: Size;
  /** About how much of each file is tags and colour profile. It only sharpens the predictions. */
  fixedBytes: number;
  /** Qualities closer together than this give the same file. */
  qualityStep: number;
  topQuality: number;
  /** Seeds the search with the expected bytes, without tags. */
  curve: SizeCurve;
  /** A closer estimate of a trial's bytes, without tags, where that costs far less than the trial. */
  estimate?(trial: ImageTrial): Promise<number | undefined>;
  /** Makes the finished file, tags and profile included. */
  encode(trial: ImageTrial): Promise<T>;
}

interface Search {
  /** The scales and qualities that may be chosen, best first. */
  scales: number[];
  qualities: number[];
  triesFullSize?: boolean;
  points: ImagePoint[];
  /** The target without the fixed bytes. */
  room: number;
  predict(scale: number, quality: number): number;
}

export const MAX_PASSES = 8;
/** Another pass would cost half the time again, for a gain too small to see. */
const GOOD_FILL = 0.9;
const MAX_ESTIMATES = 3;
/** After an estimate this close, the curve is good enough for the rest of the way. */
const NEAR_MISS = 0.12;

const last = (values: number[]): number => values[values.length - 1];

/** The top quality, then whole steps from the lowest. */
function qualitiesBetween(top: number, lowest: number, step: number): number[] {
  const length = Math.max(0, Math.round((top - lowest) / step));
  return [top, ...Array.from({ length }, (_, index) => lowest + (length - 1 - index) * step)];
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
    bracket(search, scale).includes(floor) &&
    ((search.triesFullSize && scale === 1) || search.predict(scale, floor) <= wanted);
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
 * If none does, a strict ceiling throws a Failure naming the smallest size, and any other gives the smallest file.
 */
export async function fitImage<T extends { sizeBytes: number }>(
  fit: ImageFit<T>,
): Promise<{ result: T; trial: ImageTrial; encodes: number }> {
  const { ceiling, size, fixedBytes } = fit;
  const points: ImagePoint[] = [];
  const estimates: ImagePoint[] = [];
  const search: Search = {
    scales: ceiling.scales,
    triesFullSize: ceiling.triesFullSize,
    qualities: qualitiesBetween(fit.topQuality, ceiling.lowestQuality, fit.qualityStep),
    points,
    room: ceiling.bytes - fixedBytes,
    predict: (scale, quality) => predictBytes(fit.curve, points.length ? points : estimates, scale, quality),
  };
  const trialOf = ({ scale, quality }: Choice): ImageTrial => ({
    quality,
    size: scaleSize(size, scale),
    pass: points.length,
  });

  for (let guess = bisect(search); guess && estimates.length < MAX_ESTIMATES; guess = bisect(search)) {
    const bytes = await fit.estimate?.(trialOf(guess));
    if (!bytes) break;
    estimates.push({ ...guess, bytes });
    if (Math.abs(bytes / search.room - AIM) < NEAR_MISS) break;
  }

  type Attempt = Choice & { result: T; trial: ImageTrial };
  let best: Attempt | undefined;
  let smallest: Attempt | undefined;
  for (let choice = bisect(search); choice;) {
    const { scale, quality } = choice;
    const trial = trialOf(choice);
    const result = await fit.encode(trial);
    points.push({ scale, quality, bytes: Math.max(1, result.sizeBytes - fixedBytes) });
    const attempt = { scale, quality, result, trial };
    if (!smallest || result.sizeBytes < smallest.result.sizeBytes) smallest = attempt;

    const isBetter = !best || scale > best.scale || (scale === best.scale && quality > best.quality);
    if (result.sizeBytes <= ceiling.bytes && isBetter) best = attempt;
    if (points.length < MAX_PASSES) choice = bisect(search);
    else choice = best ? undefined : shrink(search);
  }

  const chosen = best ?? (ceiling.isStrict ? undefined : smallest);
  if (!chosen) throw pictureTargetTooSmall(smallest?.result.sizeBytes ?? fixedBytes, ceiling);
  return { result: chosen.result, trial: chosen.trial, encodes: points.length };
}
