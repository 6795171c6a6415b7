import {
  asFailure,
  failure,
  Failure,
  mapSideBySide,
  MAX_BATCH_FILES,
  newId,
  type Origin,
  type SourceMedia,
} from '@/converter';
import { converter } from '@/platform/converter';
import { ports } from '@/platform/ports';
import { importsDir } from '@/platform/storage';
import type { Offer, OfferedFile } from '@/platform/types';
import { useBatchDraft, type ImportedFiles } from '@/stores/batch-draft';
import { useDraft } from '@/stores/draft';

import { removeAll } from './sweep';
import { stopThumbnails } from './thumbnails';

export interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

/** Copies a file in and describes it, or leaves nothing and says why. */
async function importFile(file: OfferedFile, origin: Origin): Promise<SourceMedia | Failure> {
  const path = `${importsDir}/${newId()}`;
  try {
    const name = (await file.saveAs(path)) || file.name;
    const source = await converter.probe(path, { name, origin });
    if (source.kind !== 'video' && source.kind !== 'audio') return source;
    // iOS players go by the extension, and open no file without one.
    const uri = `${path}.${source.format}`;
    await ports.files.move(path, uri);
    return { ...source, uri };
  } catch (error) {
    await removeAll([path]);
    return asFailure(error);
  }
}

/** A file that can't be read stops no other. Throws a Failure if there are too many, or none can be read. */
export async function importOffer(
  { files, close }: Offer,
  origin: Origin,
  { signal, onProgress }: ImportOptions = {},
): Promise<ImportedFiles> {
  try {
    if (files.length > MAX_BATCH_FILES) throw failure('tooManyFiles', { count: files.length, limit: MAX_BATCH_FILES });
    if (files.length > 0) stopThumbnails();
    await ports.files.makeDir(importsDir);
    let done = 0;
    const outcomes = await mapSideBySide(files, ports.ffmpeg.limits, (file) =>
      importFile(file, origin).finally(() => onProgress?.(++done, files.length)),
    );
    const sources = outcomes.flatMap((outcome) => (outcome instanceof Failure ? [] : outcome));
    const unreadable = outcomes.flatMap((outcome, at) =>
      outcome instanceof Failure ? { id: newId(), name: files[at].name, reason: outcome.message } : [],
    );
    if (signal?.aborted) {
      await removeAll(sources.map(({ uri }) => uri));
      throw failure('cancelled');
    }
    if (sources.length > 0 || files.length === 0) return { sources, unreadable };
    throw files.length === 1 ? outcomes[0] : failure('noneReadable', unreadable[0]);
  } finally {
    close?.();
  }
}

/** Imports what is offered, and says which draft it opened: one file's, a batch's, or none for an empty offer. */
export async function openOffer(
  offer: Offer,
  origin: Origin,
  options?: ImportOptions,
): Promise<'file' | 'batch' | undefined> {
  const imported = await importOffer(offer, origin, options);
  if (offer.files.length === 0) return undefined;
  if (offer.files.length === 1) {
    useDraft.getState().open(imported.sources[0]);
    return 'file';
  }
  useBatchDraft.getState().open(imported);
  return 'batch';
}
