import type { RunContext } from '../engine/context';
import { stopIfCancelled } from '../engine/workspace';
import { failure } from '../model/failure';
import { freeOutputPath } from '../model/file-name';
import type { ConversionJob } from '../model/job';
import type { FilesPort } from '../model/ports';
import type { Plan } from '../plan/prepare';
import { runNeverLarger } from './never-larger';

type Produced = Pick<
  ConversionJob,
  'outputUri' | 'outputSizeBytes' | 'estimatedBytes' | 'encodes' | 'coders' | 'notices'
>;

let lastPlacing: Promise<unknown> = Promise.resolve();

/** One at a time, so that jobs which finish together never take the same name. */
function place(path: string, outputDir: string, name: string, extension: string, files: FilesPort): Promise<string> {
  const placing = lastPlacing.then(async () => {
    await files.makeDir(outputDir);
    const outputUri = await freeOutputPath(files, outputDir, name, extension);
    await files.move(path, outputUri).catch(async (error: unknown) => {
      await files.remove(outputUri);
      throw error;
    });
    return outputUri;
  });
  lastPlacing = Promise.allSettled([placing]);
  return placing;
}

/** Runs a plan, and moves its verified file into `outputDir` under a free name. */
export async function produceOutput(
  plan: Plan,
  outputDir: string,
  fileName: string,
  context: RunContext,
): Promise<Produced> {
  const { files, signal } = context;
  const { estimatedBytes } = plan.summary;
  if ((await files.freeBytes()) < 2 * estimatedBytes) throw failure('noStorage');
  const { path, encodes, coders, notices = [], plan: followed } = await runNeverLarger(plan, context);
  const outputSizeBytes = await files.size(path);
  const outputUri = await place(path, outputDir, fileName, plan.format.extension, files);
  if (signal.aborted) await files.remove(outputUri);
  stopIfCancelled(signal);
  context.report({ fraction: 1, stage: 'finishing' });
  return { outputUri, outputSizeBytes, estimatedBytes, encodes, coders, notices: [...followed.notices, ...notices] };
}
