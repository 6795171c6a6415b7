import { textAt } from '../../containers/bytes';
import { checkBlockSize } from '../../containers/guards';
import { monitorIn, withoutMonitor } from '../../containers/icc/monitor';
import type { Metadata } from '../../model/types';
import type { Sieve } from './sieve';

export const isProfile = (icc: Uint8Array): boolean => textAt(icc, 36, 4) === 'acsp';

/** A copy's colours always stay, and its profile's naming of a monitor is a row. */
export function siftProfile(icc: Uint8Array | undefined, sieve: Sieve): Uint8Array | undefined {
  checkBlockSize('colour profile', icc?.length ?? 0);
  if (!icc || !isProfile(icc)) return undefined;
  return !monitorIn(icc) || sieve.keeps(['monitor']) ? icc : withoutMonitor(icc);
}

/** The source's profile for an encode that gets these rows. */
export const profileFor = (icc: Uint8Array | undefined, tags: Metadata): Uint8Array | undefined =>
  icc && !tags.monitor ? withoutMonitor(icc) : icc;
