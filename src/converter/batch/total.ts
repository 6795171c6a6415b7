import { retryMayHelp } from '../model/failure';
import type { ConversionJob } from '../model/job';
import type { Allowance } from './allowance';
import { shareOf, type Needs } from './shares';

type Spend = (allowance: Allowance) => Promise<ConversionJob>;

/**
 * Hands out a total, file by file. A share is set aside before its file starts, so the total holds however many run at
 * once, and what a file leaves unused goes to those after it.
 */
export function createTotal(
  bytes: number,
  needsByJob: [id: string, needs: Needs | undefined][],
): (job: ConversionJob, spend: Spend) => Promise<ConversionJob> {
  const waiting = new Map(needsByJob);
  let left = bytes;

  return async ({ id, source }, spend) => {
    const own = waiting.get(id);
    const all = [...waiting.values()].filter((needs) => needs !== undefined);
    const share = own ? shareOf(own, all, left) : 0;
    waiting.delete(id);
    left -= share;

    const ended = await spend({ bytes: share, mayFitAsItIs: share >= Math.min(own?.same ?? 0, source.sizeBytes) });
    const awaitsRetry = ended.failure ? retryMayHelp(ended.failure.code) : ended.status !== 'succeeded';
    if (!awaitsRetry) left += share - (ended.outputSizeBytes ?? 0);
    return ended;
  };
}
