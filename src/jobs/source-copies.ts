// An imported copy lives as long as a draft or an entry names it. Nothing else deletes one that was handed to either.
import type { SourceMedia } from '@/converter';
import { useBatchDraft } from '@/stores/batch-draft';
import { useDraft } from '@/stores/draft';
import { useJobs, type Job } from '@/stores/jobs';

import { allJobs, idsOf, until, update } from './entries';
import { removeAll, sweepAll } from './sweep';
import { sourceThumbnailPath } from './thumbnails';

let inUse = new Set<string>();
let sweeping = Promise.resolve();
let copiesGivenUp = 0;

/** The user still has a picked file. Of a pasted, linked or shared one, ours may be the only copy. */
export const wasPicked = ({ origin }: SourceMedia): boolean => origin === 'photos' || origin === 'files';

const holdsCopy = ({ sourceCopy }: Job): boolean => sourceCopy !== 'gone';

function deleteUnused(): void {
  const entries = allJobs().filter(holdsCopy);
  const sources = [
    useDraft.getState().source,
    ...useBatchDraft.getState().sources,
    ...entries.map((job) => job.source),
  ];
  const before = [...inUse];
  inUse = new Set(sources.flatMap((source) => source?.uri ?? []));
  const unused = before.filter((path) => !inUse.has(path));
  if (unused.length > 0) sweeping = sweepAll([sweeping, removeAll([...unused, ...unused.map(sourceThumbnailPath)])]);
}

export function watchSourceCopies(): void {
  deleteUnused();
  for (const store of [useJobs, useDraft, useBatchDraft]) store.subscribe(deleteUnused);
}

/** Resolves once the copies that fell out of use so far are deleted. */
export const copiesSwept = (): Promise<void> => sweeping;

export function closeDrafts(): void {
  useDraft.getState().close();
  useBatchDraft.getState().close();
}

/** Entries that hold a picked file's copy only for Convert again. */
function holdersOfSpareCopies(): Job[] {
  const holders = allJobs().filter(holdsCopy);
  const unconverted = holders.filter(({ status }) => status !== 'succeeded');
  const needed = new Set([useDraft.getState().source?.uri, ...unconverted.map(({ source }) => source.uri)]);
  return holders.filter(({ source }) => wasPicked(source) && !needed.has(source.uri));
}

/**
 * Call it as a job starts. The function that it gives is for when that job runs out of space: it gives up the spare
 * copies, waiting for running jobs to leave one if need be, and says whether any went since the start.
 */
export function roomMakerFor(id: string): () => Promise<boolean> {
  const givenUpAtStart = copiesGivenUp;
  const gotRoom = (): boolean => copiesGivenUp > givenUpAtStart;
  const isIdle = (): boolean => !allJobs().some(({ status }) => status === 'running');
  return async () => {
    update([id], { status: 'queued' });
    await until(() => gotRoom() || isIdle() || holdersOfSpareCopies().length > 0);
    const holders = holdersOfSpareCopies();
    copiesGivenUp += holders.length;
    useBatchDraft.getState().takeOut(holders.map(({ source }) => source.id));
    update(idsOf(holders), { sourceCopy: 'gone' });
    update([id], { status: 'running' });
    await sweeping;
    return gotRoom();
  };
}
