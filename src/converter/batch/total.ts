import { sum } from '../../utils/numbers';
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
  const waitingNeeds = (): Needs[] => [...waiting.values()].filter((needs) => needs !== undefined);

  return async ({ id, source }, spend) => {
    const own = waiting.get(id);
    let share = own ? shareOf(own, waitingNeeds(), left) : 0;
    waiting.delete(id);
    left -= share;

    function raiseTo(wanted: number): boolean {
      if (wanted - share > left - sum(waitingNeeds().map(({ least }) => least))) return false;
      left -= wanted - share;
      share = wanted;
      return true;
    }

    const mayFitAsItIs = share >= Math.min(own?.same ?? 0, source.sizeBytes);
    const ended = await spend({ bytes: share, mayFitAsItIs, raiseTo });
    const awaitsRetry = ended.failure ? retryMayHelp(ended.failure.code) : ended.status !== 'succeeded';
    if (!awaitsRetry) left += share - (ended.outputSizeBytes ?? 0);
    return ended;
  };
}
