import { clamp } from '../../../utils/numbers';
import { bytesAt, fillsTarget, type BitrateBudget } from '../../plan/budget/budget';

export interface RateChoice {
  kbps: number;
  /** Multiplies the planned picture's sides. Always 1 for audio and for a resolution that the user chose. */
  pictureScale: number;
}

export interface Measurement extends RateChoice {
  /** Projected to the whole duration if the attempt was stopped. */
  sizeBytes: number;
}

export const MAX_ENCODES = 6;
/** The share of the target that a correction aims at. Each miss makes the next one more careful. */
const AIMS = [0.975, 0.955, 0.91, 0.85];
/** An encoder that writes less than this share of its bitrate has nothing more to say about the content. */
const EASY_CONTENT_RATIO = 0.45;
/** Under this, the size has stopped following the bitrate (1 is in proportion). */
const MIN_RESPONSE = 0.3;

const streamBytes = ({ sizeBytes }: Measurement, budget: BitrateBudget): number =>
  Math.max(1, sizeBytes - budget.fixedBytes);

/** Bytes written ÷ bytes asked for. */
export const missRatio = (measured: Measurement, budget: BitrateBudget): number =>
  streamBytes(measured, budget) / bytesAt(measured.kbps, budget.durationMs);

export const clampKbps = (kbps: number, { minKbps, maxKbps }: BitrateBudget): number =>
  clamp(Math.floor(kbps), minKbps, maxKbps);

export const isLowest = ({ kbps, pictureScale }: RateChoice, budget: BitrateBudget): boolean =>
  kbps <= budget.minKbps && pictureScale <= budget.minPictureScale;

function ignoresBitrate(a: Measurement, b: Measurement, budget: BitrateBudget): boolean {
  const asked = Math.log(b.kbps / a.kbps);
  // A small step is lost in an encoder's noise.
  if (Math.abs(asked) < 0.2) return false;
  return Math.log(streamBytes(b, budget) / streamBytes(a, budget)) / asked < MIN_RESPONSE;
}

/** Every attempt so far was too large. */
function lower(history: Measurement[], budget: BitrateBudget): RateChoice | undefined {
  const last = history[history.length - 1];
  if (isLowest(last, budget)) return undefined;
  const lowest = { kbps: budget.minKbps, pictureScale: budget.minPictureScale };
  if (history.length >= MAX_ENCODES - 2) return lowest;

  const wanted = Math.max(1, budget.targetBytes * AIMS[history.length - 1] - budget.fixedBytes);
  const factor = wanted / streamBytes(last, budget);
  const first = history.find(({ pictureScale }) => pictureScale === last.pictureScale) ?? last;
  if (last.kbps > budget.minKbps && !ignoresBitrate(first, last, budget)) {
    return { kbps: clampKbps(last.kbps * factor, budget), pictureScale: last.pictureScale };
  }
  if (last.pictureScale <= budget.minPictureScale) return lowest;
  // The encoder has a floor at this size, and only fewer pixels lower it.
  const pictureScale = Math.max(budget.minPictureScale, last.pictureScale * 0.85 * factor ** 0.7);
  return { kbps: clampKbps(budget.kbps * 0.75, budget), pictureScale };
}

/** `best` fits, but may leave too much of the target unused. */
function raise(best: Measurement, history: Measurement[], budget: BitrateBudget): RateChoice | undefined {
  if (fillsTarget(best.sizeBytes, budget)) return undefined;
  if (missRatio(best, budget) < EASY_CONTENT_RATIO) return undefined;

  const peers = history.filter(({ pictureScale }) => pictureScale === best.pictureScale);
  const fitting = peers.filter(({ sizeBytes }) => sizeBytes <= budget.targetBytes);
  const last = peers[peers.length - 1];
  if (fitting.includes(last) && last !== best) return undefined;
  if (fitting.some((other) => other.kbps > budget.minKbps && ignoresBitrate(other, best, budget))) return undefined;

  const wanted = budget.targetBytes * AIMS[1];
  const [over] = peers
    .filter((other) => !fitting.includes(other) && other.kbps > best.kbps)
    .sort((a, b) => a.kbps - b.kbps);
  const estimate = over
    ? best.kbps + ((over.kbps - best.kbps) * (wanted - best.sizeBytes)) / (over.sizeBytes - best.sizeBytes)
    : (best.kbps * (wanted - budget.fixedBytes)) / streamBytes(best, budget);
  const kbps = clampKbps(estimate, budget);
  return kbps > best.kbps ? { kbps, pictureScale: best.pictureScale } : undefined;
}

/** What to try after `history`, of which `best` is the largest that fits. Undefined when the search is over. */
export function nextChoice(
  history: Measurement[],
  best: Measurement | undefined,
  budget: BitrateBudget,
): RateChoice | undefined {
  if (history.length >= MAX_ENCODES) return undefined;
  return best ? raise(best, history, budget) : lower(history, budget);
}
