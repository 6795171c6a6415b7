import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { messageFor, type Origin } from '@/converter';
import { isPhotoAccessDenied } from '@/platform/photos';
import { pickMedia } from '@/platform/pick';
import { ports } from '@/platform/ports';
import { pasteImage } from '@/platform/receive';
import type { PickedMedia } from '@/platform/types';
import { useDraft } from '@/stores/draft';
import { admitImport } from '@/jobs/imports';

type DeviceOrigin = Exclude<Origin, 'link' | 'share'>;

interface Importer {
  /** Set from the tap until the Editor opens. */
  busyWith?: DeviceOrigin;
  error?: string;
  /** Photos was tapped with access denied, and nothing came of it. */
  photosDenied: boolean;
  importFrom: (origin: DeviceOrigin) => Promise<void>;
}

export async function openPicked(picked: PickedMedia, origin: Origin, signal?: AbortSignal): Promise<void> {
  const source = await admitImport(picked, origin);
  if (signal?.aborted) return ports.files.remove(source.uri);
  useDraft.getState().open(source);
  router.push('/editor');
}

export function useImport(): Importer {
  const [busyWith, setBusyWith] = useState<DeviceOrigin>();
  const [error, setError] = useState<string>();
  const [photosDenied, setPhotosDenied] = useState(false);
  // State alone would let a second tap in before the next render.
  const isBusy = useRef(false);

  async function importFrom(origin: DeviceOrigin): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(origin);
    setError(undefined);
    ports.ffmpeg.preload?.();
    try {
      // The system picker needs no access, so it is tried even then.
      setPhotosDenied(origin === 'photos' && (await isPhotoAccessDenied()));
      const picked = await (origin === 'clipboard' ? pasteImage() : pickMedia(origin));
      if (picked) {
        setPhotosDenied(false);
        await openPicked(picked, origin);
      }
    } catch (cause) {
      setError(messageFor(cause));
    }
    isBusy.current = false;
    setBusyWith(undefined);
  }

  return { busyWith, error, photosDenied, importFrom };
}
