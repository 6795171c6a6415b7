import { sum } from '../../../utils/numbers';
import type { Steps } from '../../containers/mp4/track-times';

const GAP = { timesUsual: 1.9, overMs: 5 };

export const countOf = (steps: Steps[]): number => sum(steps.map(({ count }) => count));

export const totalMs = (steps: Steps[]): number => sum(steps.map(({ count, ms }) => count * ms));

/** The length that `share` of the steps don't exceed; undefined where there are none. */
export function stepAtShare(steps: Steps[], share: number): number | undefined {
  const sorted = steps.filter(({ ms }) => ms > 0).sort((a, b) => a.ms - b.ms);
  let left = Math.floor(countOf(sorted) * share);
  return sorted.find(({ count }) => (left -= count) < 0)?.ms;
}

/** The time in which packets are missing. A recorder's jitter doesn't count. */
export function gapMs(steps: Steps[]): number {
  const usualMs = stepAtShare(steps, 0.75) ?? Infinity;
  const gaps = steps.filter(({ ms }) => ms > usualMs * GAP.timesUsual + GAP.overMs);
  return sum(gaps.map(({ count, ms }) => count * (ms - usualMs)));
}
