// Who gets the engine. What the user waits for calls the converter at once, beside all else. Jobs and batches take
// their turns here, oldest first. Thumbnails wait until no job does.
import { mapSideBySide, runBatch, type BatchLimit } from '@/converter';
import { converter } from '@/platform/converter';
import { signalOutcome } from '@/platform/haptics';
import { keepingAwake } from '@/platform/keep-awake';
import { ports } from '@/platform/ports';
import type { Batch, Job } from '@/stores/jobs';

import { holdBackground, releaseBackground } from './background';
import { membersOf, totalsOf } from './batch-facts';
import { allJobs, batchWith, failedWith, findJob, idsOf, record } from './entries';
import { isQueued } from './job-facts';
import { runJob } from './run-job';
import { withProbedSource } from './sources';

let isBusy = false;

/** What a retry has left of a total. */
function limitLeft(batch: Batch): BatchLimit | undefined {
  const { limit } = batch;
  const { outputBytes } = totalsOf(membersOf(batch, allJobs()));
  return limit?.kind === 'total' ? { ...limit, bytes: limit.bytes - outputBytes } : limit;
}

const failWaiting = (jobs: Job[], error: unknown): void =>
  record(
    idsOf(jobs).filter((id) => findJob(id)?.status === 'queued'),
    failedWith(error),
  );

/** Fails the jobs whose sources can't be read, and gives the rest. */
async function probeSources(jobs: Job[]): Promise<Job[]> {
  const probed = await mapSideBySide(jobs, ports.ffmpeg.limits, (job) =>
    withProbedSource(job).catch((error: unknown) => failWaiting([job], error)),
  );
  return probed.flatMap((job) => job ?? []);
}

async function takeTurn(first: Job): Promise<void> {
  const batch = batchWith(first.id);
  const waiting = batch ? membersOf(batch, allJobs()).filter(isQueued) : [first];
  try {
    const ready = waiting.some(({ sourceCopy }) => sourceCopy) ? await probeSources(waiting) : waiting;
    await (batch ? runBatch(converter, ready, limitLeft(batch), runJob) : ready[0] && runJob(ready[0]));
  } catch (error) {
    failWaiting(waiting, error);
  }
  const statuses = waiting.map(({ id }) => findJob(id)?.status ?? 'cancelled');
  if (!statuses.includes('cancelled')) signalOutcome(statuses.includes('failed') ? 'error' : 'success');
}

export function runNext(): void {
  if (isBusy) return;
  const first = allJobs().findLast(isQueued);
  if (!first) return releaseBackground();
  isBusy = true;
  holdBackground();
  void keepingAwake(takeTurn(first)).finally(() => {
    isBusy = false;
    runNext();
  });
}
