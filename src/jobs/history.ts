import { ports } from '@/platform/ports';
import { useJobs, type Job } from '@/stores/jobs';

import { historyOf, membersOf } from './batch-facts';
import { allJobs, until } from './entries';
import { isActive } from './job-facts';
import { forgetEntries } from './records';
import { cancelJobs } from './run-job';
import { copiesSwept } from './source-copies';
import { removeAll } from './sweep';
import { thumbnailPaths } from './thumbnails';

/** One write and one render, however many jobs. An entry whose output can't be deleted stays, and this rejects. */
export async function discard(jobs: Job[]): Promise<void> {
  const othersOutputs = new Set(allJobs().flatMap((job) => (jobs.includes(job) ? [] : job.outputUri)));
  const goneIds = new Set<string>();
  const removals = jobs.map(async ({ id, outputUri }) => {
    if (outputUri && !othersOutputs.has(outputUri)) await ports.files.remove(outputUri);
    goneIds.add(id);
  });
  await Promise.allSettled(removals);

  const isGone = ({ id }: Job): boolean => goneIds.has(id);
  const emptied = useJobs.getState().batches.filter((batch) => membersOf(batch, allJobs()).every(isGone));
  await forgetEntries({ jobs: jobs.filter(isGone), batches: emptied });
  useJobs.setState((state) => ({
    jobs: state.jobs.filter((job) => !isGone(job)),
    batches: state.batches.filter((batch) => !emptied.includes(batch)),
  }));
  await Promise.all([removeAll([...goneIds].flatMap(thumbnailPaths)), copiesSwept(), ...removals]);
}

/** Deletes entries and their files, stopping their jobs first if need be. */
export async function deleteJobs(ids: string[]): Promise<void> {
  const named = (): Job[] => allJobs().filter(({ id }) => ids.includes(id));
  cancelJobs(ids);
  await until(() => !named().some(isActive));
  await discard(named());
}

/** Leaves the jobs and the batches that are still under way. */
export const clearHistory = (): Promise<void> =>
  discard(historyOf(useJobs.getState()).flatMap(({ jobs }) => (jobs.some(isActive) ? [] : jobs)));
