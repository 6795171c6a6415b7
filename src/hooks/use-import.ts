import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { messageFor } from '@/converter';
import { converter } from '@/platform/converter';
import { pickMedia } from '@/platform/pick';
import { ports } from '@/platform/ports';
import type { PickedMedia, PickOrigin } from '@/platform/types';
import { useDraft } from '@/stores/draft';

interface Importer {
  /** Set from the tap until the Editor opens. */
  busyWith?: PickOrigin;
  error?: string;
  importFrom: (origin: PickOrigin) => Promise<void>;
}

async function openPicked({ path, name }: PickedMedia, origin: PickOrigin): Promise<void> {
  try {
    useDraft.getState().open(await converter.probe(path, { name, origin }));
  } catch (error) {
    await ports.files.remove(path);
    throw error;
  }
  router.push('/editor');
}

export function useImport(): Importer {
  const [busyWith, setBusyWith] = useState<PickOrigin>();
  const [error, setError] = useState<string>();
  // State alone would let a second tap in before the next render.
  const isBusy = useRef(false);

  async function importFrom(origin: PickOrigin): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(origin);
    setError(undefined);
    try {
      const picked = await pickMedia(origin);
      if (picked) await openPicked(picked, origin);
    } catch (cause) {
      setError(messageFor(cause));
    }
    isBusy.current = false;
    setBusyWith(undefined);
  }

  return { busyWith, error, importFrom };
}
