import { useState } from 'react';
import { Alert } from 'react-native';

import { failure, formatOf } from '@/converter';
import { countFiles, type Job } from '@/jobs';
import { photoSaverFor } from '@/platform/photos';
import { ports } from '@/platform/ports';
import { saveTogether, shareFiles } from '@/platform/share';
import type { PhotoSaver } from '@/platform/types';
import { showToast } from '@/stores/toast';
import { baseName } from '@/utils/paths';

import { useAction } from '../use-action';

interface SaveAll {
  busy: boolean;
  error?: string;
  photosDenied: boolean;
  save: () => void;
  /** Undefined in a browser. */
  share?: () => void;
}

/** An output that is gone keeps no other from being saved. */
async function storedOutputs(jobs: Job[]): Promise<string[]> {
  const paths = jobs.flatMap(({ outputUri }) => outputUri ?? []);
  const sizes = await Promise.all(paths.map((path) => ports.files.size(path)));
  const stored = paths.filter((_, index) => sizes[index] !== undefined);
  if (stored.length === 0) throw failure('outputsGone');
  return stored;
}

/** As in "Converted-2027-01-09-220531", in local time. */
function collectionName(): string {
  const now = new Date();
  const local = new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
  return `Converted-${local.toISOString().slice(0, 19).replace('T', '-').replaceAll(':', '')}`;
}

/** Only phones have a photo library, so the system's alert serves. */
const askWhere = (count: number): Promise<'photos' | 'folder' | undefined> =>
  new Promise((resolve) =>
    Alert.alert(`Save ${countFiles(count)}`, undefined, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(undefined) },
      { text: 'To a folder', onPress: () => resolve('folder') },
      { text: 'To Photos', onPress: () => resolve('photos') },
    ]),
  );

/** False where access is denied. A file that Photos refuses stops no other, and is named afterwards. */
async function addToPhotos(paths: string[], add: PhotoSaver): Promise<boolean> {
  const refused: string[] = [];
  for (const path of paths) {
    if ((await add(path).catch(() => refused.push(baseName(path)))) === 'denied') return false;
  }
  if (refused.length > 0) throw failure('photosRefusedSome', { names: refused, saved: paths.length - refused.length });
  return true;
}

export function useSaveAll(jobs: Job[]): SaveAll {
  const { busy, error, run } = useAction();
  const [photosDenied, setPhotosDenied] = useState(false);

  async function save(): Promise<void> {
    const paths = await storedOutputs(jobs);
    const savers = jobs.map(({ output }) => photoSaverFor(formatOf(output.format)));
    const where = savers.every(Boolean) ? await askWhere(paths.length) : 'folder';
    if (!where) return;
    const add = where === 'photos' ? savers[0] : undefined;
    const isSaved = await (add ? addToPhotos(paths, add) : saveTogether(paths, collectionName()));
    setPhotosDenied(Boolean(add) && !isSaved);
    if (isSaved) showToast(`Saved ${countFiles(paths.length)}${add ? ' to Photos' : ''}`);
  }

  const share = shareFiles && (() => run(() => storedOutputs(jobs).then(shareFiles)));
  return { busy, error, photosDenied, save: () => run(save), share };
}
