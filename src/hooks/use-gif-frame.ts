import { useCallback, useEffect, useState } from 'react';

import { newId, type SourceMedia } from '@/converter';
import { previewsDir } from '@/platform/storage';
import { render, stillRecipe } from '@/stores/renders';

import { useAsync, type AsyncState } from './use-async';
import { useDisplayUri } from './use-display-uri';

const SIDE = 720;
const SETTLE_MS = 200;

/** A URI of the frame that the converter will save, rendered once the slider rests. */
export function useGifFrame(source: SourceMedia, frameMs: number): AsyncState<string | undefined> {
  const [stillFrameMs, setStillFrameMs] = useState(frameMs);
  useEffect(() => {
    const timer = setTimeout(() => setStillFrameMs(frameMs), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [frameMs]);

  const load = useCallback(
    (signal: AbortSignal) => {
      const { edit, output } = stillRecipe(source, SIDE);
      return render(
        source,
        { edit: { ...edit, stillFrameMs }, output },
        { dir: previewsDir, fileName: newId(), signal },
      );
    },
    [source, stillFrameMs],
  );
  const path = useAsync(load);
  const uri = useDisplayUri(path.value);
  return { value: uri.value, error: path.error ?? uri.error };
}
