import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { MAX_BATCH_FILES, messageFor, type Origin } from '@/converter';
import { openOffer, type ImportOptions } from '@/jobs';
import { isPhotoAccessDenied } from '@/platform/photos';
import { pickMedia } from '@/platform/pick';
import { ports } from '@/platform/ports';
import { pasteImage } from '@/platform/receive';
import { sharedIn } from '@/platform/shared-in';
import type { Offer } from '@/platform/types';

type Way = Exclude<Origin, 'link'>;

interface ImportState {
  /** Set from the tap until the next screen opens. */
  busyWith?: Way;
  /** Of several files, how many have been read. */
  progress?: { done: number; total: number };
  error?: string;
  /** Photos was tapped with access denied, and nothing came of it. */
  photosDenied?: boolean;
}

interface Importer extends ImportState {
  importFrom: (way: Way) => Promise<void>;
  dismissMessages: () => void;
}

const OFFERS: Record<Way, () => Promise<Offer>> = {
  photos: () => pickMedia('photos', MAX_BATCH_FILES),
  files: () => pickMedia('files', MAX_BATCH_FILES),
  clipboard: pasteImage,
  share: sharedIn.take,
};

/** One file goes to the Editor, and several straight to Output settings. */
export async function openFiles(offer: Offer, origin: Origin, options: ImportOptions): Promise<void> {
  const opened = await openOffer(offer, origin, options);
  if (opened) router.push(opened === 'file' ? '/editor' : '/batch-output');
}

export function useImport(): Importer {
  const [state, setState] = useState<ImportState>({});
  // State alone would let a second import in before the next render.
  const isBusy = useRef(false);

  async function open(way: Way): Promise<ImportState> {
    const offer = await OFFERS[way]();
    // The system picker needs no access, so it is tried even where that is denied.
    if (offer.files.length === 0) return { photosDenied: way === 'photos' && (await isPhotoAccessDenied()) };
    const onProgress = (done: number, total: number): void =>
      setState({ busyWith: way, progress: total > 1 ? { done, total } : undefined });
    await openFiles(offer, way === 'share' ? sharedIn.origin : way, { onProgress });
    return {};
  }

  async function importFrom(way: Way): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setState({ busyWith: way });
    ports.ffmpeg.preload?.();
    setState(await open(way).catch((cause: unknown) => ({ error: messageFor(cause) })));
    isBusy.current = false;
  }

  return { ...state, importFrom, dismissMessages: () => setState({}) };
}
