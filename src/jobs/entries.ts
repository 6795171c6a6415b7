import { asFailure } from '@/converter';
import { useJobs, type Batch, type Job } from '@/stores/jobs';

import { saveEntries, type Entries } from './records';

export const allJobs = (): Job[] => useJobs.getState().jobs;

export const findJob = (id: string): Job | undefined => allJobs().find((job) => job.id === id);

export const batchWith = (jobId: string): Batch | undefined =>
  useJobs.getState().batches.find(({ jobIds }) => jobIds.includes(jobId));

export const idsOf = (jobs: { id: string }[]): string[] => jobs.map(({ id }) => id);

export function failedWith(error: unknown): Partial<Job> {
  const { code, message } = asFailure(error);
  return { status: 'failed', progress: 0, error: message, failure: { code } };
}

/** Changes jobs on screen only. */
export function update(ids: string[], change: Partial<Job>): void {
  if (ids.length === 0) return;
  useJobs.setState({ jobs: allJobs().map((job) => (ids.includes(job.id) ? { ...job, ...change } : job)) });
}

/** A conversion goes on even if its record can't be written. */
export function store(entries: Partial<Entries>): void {
  saveEntries(entries).then(
    () => useJobs.setState({ storageFailed: false }),
    (error: unknown) => {
      console.warn('A job could not be stored', error);
      useJobs.setState({ storageFailed: true });
    },
  );
}

/** Changes jobs and stores them. */
export function record(ids: string[], change: Partial<Job>): void {
  update(ids, change);
  if (ids.length > 0) store({ jobs: allJobs().filter(({ id }) => ids.includes(id)) });
}

/** Resolves once a change of the jobs has made `isSo` true. */
export function until(isSo: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (!isSo()) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = useJobs.subscribe(check);
    check();
  });
}
