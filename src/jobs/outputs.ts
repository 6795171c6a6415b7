import { failure, fileNameProblem, formatOf, freeOutputPath, type FilesPort } from '@/converter';
import { ports } from '@/platform/ports';
import { outputsDir } from '@/platform/storage';

import { allJobs, findJob, idsOf, record, update } from './entries';
import { saveEntries } from './records';

/** A name is free only if its file is gone, so any other entry that has this path would show and delete the wrong file. */
export function claimOutput(id: string, path: string): void {
  const losers = allJobs().filter((job) => job.id !== id && job.outputUri === path);
  record(idsOf(losers), { outputUri: undefined });
}

/** Throws a Failure, and leaves the old name, unless both the file and its record take the new one. */
export async function renameOutput(id: string, name: string): Promise<void> {
  const problem = fileNameProblem(name);
  if (problem) throw failure('invalidValue', { rule: problem });
  const job = findJob(id);
  const before = job?.outputUri;
  if (!job || !before) return;

  const { files } = ports;
  const fileName = name.trim();
  const otherFiles: FilesPort = { ...files, size: async (path) => (path === before ? undefined : files.size(path)) };
  const outputUri = await freeOutputPath(otherFiles, outputsDir, fileName, formatOf(job.output.format).extension);
  if (outputUri === before) return;

  const change = { outputUri, output: { ...job.output, fileName } };
  await files.move(before, outputUri);
  await saveEntries({ jobs: [{ ...job, ...change }] }).catch(async (cause: unknown) => {
    await files.move(outputUri, before);
    throw failure('renameNotStored', { cause });
  });
  claimOutput(id, outputUri);
  update([id], change);
}
