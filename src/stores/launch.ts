import type { ConversionJob } from '@/converter';
import { ports } from '@/platform/ports';
import { importsDir, outputsDir, previewsDir } from '@/platform/storage';
import { baseName } from '@/utils/paths';

import { INTERRUPTED, isActive } from './job-facts';
import { forgetJobsExcept, loadJobs } from './job-records';
import { useJobs } from './jobs';
import { loadSettings, useSettings } from './settings';

const { files } = ports;

async function emptyDir(dir: string): Promise<void> {
  await files.remove(dir);
  await files.makeDir(dir);
}

async function moveAll(names: string[], from: string, to: string): Promise<void> {
  for (const name of names) {
    if ((await files.size(`${from}/${name}`)) !== undefined) await files.move(`${from}/${name}`, `${to}/${name}`);
  }
}

/**
 * The files port can't list, so the copies to keep step aside while their folder is emptied.
 * If the app is killed meanwhile, the next launch finds them where they were left.
 */
async function sweepImports(unfinished: ConversionJob[]): Promise<void> {
  const names = unfinished.map((job) => baseName(job.source.uri));
  const asideDir = `${importsDir}-aside`;
  await files.makeDir(asideDir);
  await moveAll(names, importsDir, asideDir);
  await emptyDir(importsDir);
  await moveAll(names, asideDir, importsDir);
  await files.remove(asideDir);
}

async function sweep(unfinished: ConversionJob[], keepHistory: boolean): Promise<void> {
  if (!keepHistory) await Promise.all([forgetJobsExcept(unfinished), files.remove(outputsDir)]);
  await Promise.all([
    files.makeDir(outputsDir),
    emptyDir(previewsDir),
    emptyDir(files.scratchDir),
    sweepImports(unfinished),
  ]);
}

/** What a fresh process does with what the last one left. */
export async function restore(): Promise<void> {
  const [stored] = await Promise.all([loadJobs(), loadSettings()]);
  const { keepHistory } = useSettings.getState();

  // The record of an interrupted job stays as it is, so the job survives every launch until it is retried or deleted.
  const unfinished = stored.filter(isActive);
  const jobs = (keepHistory ? stored : unfinished).map((job): ConversionJob =>
    isActive(job) ? { ...job, status: 'failed', progress: 0, error: INTERRUPTED } : job,
  );
  useJobs.setState({ jobs });
  await sweep(unfinished, keepHistory);
}

let launched: Promise<void> | undefined;

/**
 * Loads what is stored and deletes what nothing refers to. Import and convert nothing until it resolves.
 * Never rejects: the app opens even when its storage misbehaves, and History says so.
 */
export function launch(): Promise<void> {
  // Android can rebuild the screens in a process that is still converting, and a second sweep would take its files.
  launched ??= restore().catch((error: unknown) => {
    console.warn('Stored jobs could not be restored', error);
    useJobs.setState({ storageFailed: true });
  });
  return launched;
}
