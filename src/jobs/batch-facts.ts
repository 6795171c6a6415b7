import type { Batch, Job, JobsState } from '@/stores/jobs';
import { sum } from '@/utils/numbers';

import { isActive, sizeChange, wasInterrupted } from './job-facts';

/** One row of History: a single job, or a batch with its jobs. */
export interface HistoryItem {
  id: string;
  batch?: Batch;
  jobs: Job[];
}

export function membersOf({ jobIds }: Batch, jobs: Job[]): Job[] {
  const byId = new Map(jobs.map((job) => [job.id, job]));
  return jobIds.flatMap((id) => byId.get(id) ?? []);
}

/** Newest first. */
export function historyOf({ jobs, batches }: Pick<JobsState, 'jobs' | 'batches'>): HistoryItem[] {
  const batchByJob = new Map(batches.flatMap((batch) => batch.jobIds.map((id) => [id, batch] as const)));
  const items = new Map<string, HistoryItem>();
  for (const job of jobs) {
    const batch = batchByJob.get(job.id);
    const { id } = batch ?? job;
    if (!items.has(id)) items.set(id, { id, batch, jobs: batch ? membersOf(batch, jobs) : [job] });
  }
  return [...items.values()];
}

export const converted = (jobs: Job[]): Job[] => jobs.filter(({ status }) => status === 'succeeded');

/** Of the files that are converted. */
export const totalsOf = (jobs: Job[]): { sourceBytes: number; outputBytes: number } => ({
  sourceBytes: sum(converted(jobs).map(({ source }) => source.sizeBytes)),
  outputBytes: sum(converted(jobs).map(({ outputSizeBytes = 0 }) => outputSizeBytes)),
});

/** Weighted by size, so that one video among photos isn't a single step. */
export const progressOf = (jobs: Job[]): number =>
  sum(jobs.map((job) => job.source.sizeBytes * (isActive(job) ? job.progress : 1))) /
  sum(jobs.map(({ source }) => source.sizeBytes));

export const countFiles = (count: number): string => `${count} ${count === 1 ? 'file' : 'files'}`;

export const convertedCount = ({ unreadable }: Batch, jobs: Job[]): string =>
  `${converted(jobs).length} of ${jobs.length + unreadable.length} converted`;

export function batchStatusLine(jobs: Job[]): string {
  const has = (wanted: Job['status']): boolean => jobs.some(({ status }) => status === wanted);
  if (has('paused')) return 'Paused';
  if (has('running')) return `Converting, ${Math.floor(progressOf(jobs) * 100)}%`;
  if (has('queued')) return 'Waiting';
  const { sourceBytes, outputBytes } = totalsOf(jobs);
  const unconverted = has('cancelled') ? 'Cancelled' : 'Failed';
  return jobs.find(wasInterrupted)?.error ?? (has('succeeded') ? sizeChange(sourceBytes, outputBytes) : unconverted);
}
