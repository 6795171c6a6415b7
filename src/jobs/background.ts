import { inBackground, untilForeground } from '@/platform/app-state';
import { background } from '@/platform/background';

import { allJobs, findJob, idsOf, record } from './entries';

/** Aborted when the queue runs empty. */
let work: AbortController | undefined;
let shownPercent: number | undefined;

/** FFmpeg is frozen with the app, and goes on from where it was unless its encoder died meanwhile. */
async function pauseWhileSuspended(): Promise<void> {
  const frozen = idsOf(allJobs().filter(({ status }) => status === 'running'));
  background.release();
  if (work) await pauseUntilForeground(frozen, work.signal);
}

/** Asks the system to let the queue go on when the app is left. */
export function holdBackground(): void {
  work ??= new AbortController();
  background.hold(pauseWhileSuspended);
}

export function releaseBackground(): void {
  work?.abort();
  work = shownPercent = undefined;
  background.release();
}

export function showSystemProgress(fraction: number): void {
  const percent = Math.floor(fraction * 100);
  if (percent !== shownPercent) background.showProgress(percent);
  shownPercent = percent;
}

export async function pauseUntilForeground(ids: string[], signal: AbortSignal): Promise<void> {
  record(ids, { status: 'paused' });
  if (inBackground()) background.release();
  await untilForeground(signal);
  if (signal.aborted) return;
  const stillPaused = ids.filter((id) => findJob(id)?.status === 'paused');
  record(stillPaused, { status: 'running' });
  holdBackground();
}
