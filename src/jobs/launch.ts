import { failure } from '@/converter';
import { ports } from '@/platform/ports';
import { claimStorage, importsDir, outputsDir, temporaryDirs, thumbnailsDir } from '@/platform/storage';
import { useJobs, type Job } from '@/stores/jobs';
import { useSettings } from '@/stores/settings';

import { historyOf, type HistoryItem } from './batch-facts';
import { failedWith, idsOf } from './entries';
import { isActive, wasInterrupted } from './job-facts';
import { forgetEntries, loadEntries } from './records';
import { loadSettings } from './records/settings';
import { wasPicked, watchSourceCopies } from './source-copies';
import { emptyDir, sweepAll } from './sweep';
import { thumbnailPaths } from './thumbnails';

/** It survives every launch, with its finished outputs and waiting sources, until it is retried or deleted. */
const isUnfinished = ({ jobs }: HistoryItem): boolean => jobs.some((job) => isActive(job) || wasInterrupted(job));

function afterRelaunch(item: HistoryItem): Job[] {
  const awaitsRetry = isUnfinished(item);
  return item.jobs.map((job) => {
    const keepsCopy = !wasPicked(job.source) || (awaitsRetry && job.status !== 'succeeded');
    const interruption = isActive(job) && failedWith(failure('interrupted'));
    return { ...job, ...interruption, sourceCopy: keepsCopy ? 'unprobed' : 'gone' };
  });
}

/** What a fresh process does with what the last one left. */
export async function restore(): Promise<void> {
  const [stored] = await Promise.all([loadEntries(), loadSettings()]);
  const { keepHistory } = useSettings.getState();

  const items = historyOf(stored).filter((item) => keepHistory || isUnfinished(item));
  const [jobs, batches] = [items.flatMap(afterRelaunch), items.flatMap(({ batch }) => batch ?? [])];
  useJobs.setState({ jobs, batches });
  watchSourceCopies();

  const keptIds = new Set(idsOf([...jobs, ...batches]));
  const isDropped = ({ id }: { id: string }): boolean => !keptIds.has(id);
  const dropped = { jobs: stored.jobs.filter(isDropped), batches: stored.batches.filter(isDropped) };
  const copies = jobs.flatMap(({ source, sourceCopy }) => (sourceCopy === 'gone' ? [] : source.uri));
  const outputs = jobs.flatMap(({ outputUri }) => outputUri ?? []);
  // A record that this release can't read may name an output that the user asked to keep.
  const knowsAllOutputs = !keepHistory || stored.unreadableKeys.length === 0;
  await sweepAll([
    forgetEntries(dropped, keepHistory ? [] : stored.unreadableKeys),
    emptyDir(importsDir, copies),
    emptyDir(thumbnailsDir, idsOf(jobs).flatMap(thumbnailPaths)),
    ...(knowsAllOutputs ? [emptyDir(outputsDir, outputs)] : []),
    ...[ports.files.scratchDir, ...temporaryDirs].map((dir) => emptyDir(dir)),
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
