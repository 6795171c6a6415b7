import { failure, isUnsupported, type Failure, type Recipe } from '@/converter';
import { pickMedia } from '@/platform/pick';
import { ports } from '@/platform/ports';
import { useDraft } from '@/stores/draft';
import type { Job } from '@/stores/jobs';

import { allJobs, findJob, record } from './entries';
import { importOffer } from './imports';
import { isSourceOf, withProbedSource, withSource } from './sources';

/** Gives the file to every entry that was made from it, so that none asks again. Undefined if the picker is dismissed. */
async function askForSource(job: Job): Promise<Job | undefined> {
  const origin = job.source.origin === 'photos' ? 'photos' : 'files';
  const wrongPick = (): Failure => failure('wrongPick', { name: job.source.name });
  const { sources } = await importOffer(await pickMedia(origin, 1), origin).catch((error: unknown) => {
    throw isUnsupported(error) ? wrongPick() : error;
  });
  const [picked] = sources;
  if (!picked) return undefined;
  if (!(await isSourceOf(job, picked))) {
    await ports.files.remove(picked.uri);
    throw wrongPick();
  }
  const siblings = allJobs().filter(({ source }) => source.uri === job.source.uri);
  siblings.forEach((sibling) => record([sibling.id], withSource(sibling, picked)));
  return findJob(job.id);
}

/** Opens a draft with a job's choices, asking for the original if its copy is gone. False if the user backs out. */
export async function reopenJob(job: Job, needsFile: boolean, change?: Partial<Recipe>): Promise<boolean> {
  const ready = await (needsFile ? askForSource(job) : withProbedSource(job));
  if (ready) useDraft.getState().reopen({ ...ready, recipe: { ...ready.recipe, ...change } });
  return ready !== undefined;
}
