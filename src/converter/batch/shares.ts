import { interpolate, sum } from '../../utils/numbers';
import type { Capabilities } from '../model/capabilities';
import type { SizeChoice } from '../model/recipe';
import type { ConversionRequest } from '../model/request';
import type { Prepared } from '../plan/prepare';
import { atSize } from './batch-recipe';
import { sketch } from './sketch';

/** What a file takes, in bytes, at each grade from the least that works to its own quality. */
export type Needs = Record<(typeof GRADES)[number], number>;

const GRADES = ['least', 'smallest', 'smaller', 'same'] as const;
/** Squeezing a file below this saves the others nothing, and headers and tags would take most of it. */
const TRIFLE_BYTES = 8000;

/** Undefined for a file that can't be converted at any size. */
export function needsOf(request: ConversionRequest, capabilities: Capabilities): Needs | undefined {
  const { source } = request;
  const at = (size: SizeChoice): Prepared => sketch(atSize(request, size), capabilities);
  const expected = (size: SizeChoice): number | undefined => at(size).plan?.summary.estimatedBytes;
  const [whole, half, fifth] = [
    expected({ kind: 'same' }),
    expected({ kind: 'preset', preset: 'smaller' }),
    expected({ kind: 'preset', preset: 'smallest' }),
  ];
  const floor = at({ kind: 'target', bytes: 1 }).refusal?.fix?.size;
  if ((whole ?? fifth ?? floor) === undefined) return undefined;

  const asItIs = whole ?? source.sizeBytes;
  const smallestTarget = floor?.kind === 'target' ? floor.bytes : 0;
  const least = Math.max(Math.min(asItIs, smallestTarget), Math.min(source.sizeBytes, TRIFLE_BYTES));
  const same = Math.max(least, asItIs);
  const smaller = Math.max(least, Math.min(same, half ?? same));
  return { least, smallest: Math.max(least, Math.min(smaller, fifth ?? smaller)), smaller, same };
}

/**
 * One file's part of `bytes`, such that every file of `all` ends at the same grade. A file that is compact already thus
 * gives up less than a camera's original.
 */
export function shareOf(own: Needs, all: Needs[], bytes: number): number {
  const byTotal = new Map([[0, 0]]);
  for (const grade of GRADES) byTotal.set(sum(all.map((needs) => needs[grade])), own[grade]);
  return Math.floor(interpolate([...byTotal], bytes));
}
