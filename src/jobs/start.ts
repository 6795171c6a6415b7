import {
  batchRequestFor,
  createJob,
  newId,
  type BatchRecipe,
  type ConversionRequest,
  type Plan,
  type SourceMedia,
} from '@/converter';
import type { ImportedFiles } from '@/stores/batch-draft';
import { useJobs, type Batch, type Job } from '@/stores/jobs';

import { allJobs, batchWith, idsOf, record, store } from './entries';
import { discard } from './history';
import { canRetry } from './job-facts';
import { runNext } from './queue';
import type { Entries } from './records';
import { shownPlans } from './run-job';
import { sweepAll } from './sweep';

/** Lists entries first, in place of any with the same id. */
function enqueue({ jobs, batches }: Entries): void {
  const ids = new Set(idsOf([...jobs, ...batches]));
  useJobs.setState((state) => ({
    jobs: [...jobs, ...state.jobs.filter(({ id }) => !ids.has(id))],
    batches: [...batches, ...state.batches.filter(({ id }) => !ids.has(id))],
  }));
  store({ jobs, batches });
  runNext();
}

/** A new attempt at a file takes the place of one that failed or was cancelled. */
const stoppedAttemptsAt = (sources: SourceMedia[]): Job[] =>
  allJobs().filter((job) => canRetry(job) && sources.some(({ uri }) => uri === job.source.uri));

/** Runs `plan` where the screen has one with all that shapes the output; otherwise the job prepares its own. */
export function startJob(request: ConversionRequest, fileName?: string, plan?: Plan): string {
  const fresh = createJob(request, fileName);
  const [{ id } = fresh] = stoppedAttemptsAt([request.source]);
  if (plan) shownPlans.set(id, plan);
  // With settings of its own, a file is no longer under its batch's limit.
  const batch = batchWith(id);
  const batches = batch?.limit ? [{ ...batch, jobIds: batch.jobIds.filter((other) => other !== id) }] : [];
  enqueue({ jobs: [{ ...fresh, id }], batches });
  return id;
}

export function startBatch({ sources, unreadable }: ImportedFiles, recipe: BatchRecipe): string {
  void sweepAll([discard(stoppedAttemptsAt(sources))]);
  const jobs = sources.map((source) => createJob(batchRequestFor(source, recipe)));
  const [{ createdAt }] = jobs;
  const batch: Batch = { id: newId(), createdAt, jobIds: idsOf(jobs), limit: recipe.limit, unreadable };
  enqueue({ jobs, batches: [batch] });
  return batch.id;
}

/** A batch is one piece of work, so for one of its files this retries all that is left of it. */
export function retryJob(id: string): void {
  const ids = batchWith(id)?.jobIds ?? [id];
  const stopped = allJobs().filter((job) => ids.includes(job.id) && canRetry(job) && job.sourceCopy !== 'gone');
  record(idsOf(stopped), { status: 'queued', progress: 0, error: undefined, failure: undefined });
  runNext();
}
