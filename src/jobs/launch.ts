import type { ConversionJob } from '@/converter';
import { ports } from '@/platform/ports';
import { claimStorage, importsDir, listDir, outputsDir, temporaryDirs } from '@/platform/storage';
import { baseName } from '@/utils/paths';

import { INTERRUPTED, isActive } from './job-facts';
import { forgetJobsExcept, loadJobs } from './records';
import { useJobs } from './queue';
import { loadSettings, useSettings } from '../stores/settings';

const { files } = ports;

/** Waits for every step. One that fails holds up no other, and the next launch tries it again. */
async function sweepAll(steps: Promise<unknown>[]): Promise<void> {
  await Promise.all(
    steps.map((step) => step.catch((error: unknown) => console.warn('A sweep was left undone', error))),
  );
}

async function emptyDir(dir: string, keptNames: string[] = []): Promise<void> {
  await files.makeDir(dir);
  const names = (await listDir(dir)).filter((name) => !keptNames.includes(name));
  await sweepAll(names.map((name) => files.remove(`${dir}/${name}`)));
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

  const sources = unfinished.map((job) => baseName(job.source.uri));
  await sweepAll([
    emptyDir(importsDir, sources),
    ...[files.scratchDir, ...temporaryDirs].map((dir) => emptyDir(dir)),
    ...(keepHistory ? [] : [forgetJobsExcept(unfinished), emptyDir(outputsDir)]),
  ]);
}

/** A reloaded page can hold its claim for a moment longer, which is no reason to say that the app is open twice. */
const CLAIM_PATIENCE_MS = 1000;

async function claimAndRestore(onOpenElsewhere: () => void): Promise<void> {
  const timer = setTimeout(onOpenElsewhere, CLAIM_PATIENCE_MS);
  await claimStorage().finally(() => clearTimeout(timer));
  await restore();
}

let launched: Promise<void> | undefined;

/**
 * Loads what is stored and deletes what nothing refers to. Import and convert nothing until it resolves, which in a
 * second browser tab is after the first one closes.
 * Never rejects: the app opens even when its storage misbehaves, and History says so.
 */
export function launch(onOpenElsewhere: () => void): Promise<void> {
  // Android can rebuild the screens in a process that is still converting, and a second sweep would take its files.
  launched ??= claimAndRestore(onOpenElsewhere).catch((error: unknown) => {
    console.warn('Stored jobs could not be restored', error);
    useJobs.setState({ storageFailed: true });
  });
  return launched;
}
