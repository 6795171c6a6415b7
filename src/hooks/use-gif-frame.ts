import { useEffect, useMemo, useState } from 'react';

import type { SourceMedia } from '@/converter';
import { stillRecipe } from '@/jobs';

import type { AsyncState } from './use-async';
import { useRenderUri } from './use-render-uri';

const SIDE = 720;
const SETTLE_MS = 200;

/** A URI of the frame that the converter will save, rendered once the slider rests. */
export function useGifFrame(source: SourceMedia, frameMs: number): AsyncState<string | undefined> {
  const [stillFrameMs, setStillFrameMs] = useState(frameMs);
  useEffect(() => {
    const timer = setTimeout(() => setStillFrameMs(frameMs), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [frameMs]);

  const recipe = useMemo(() => {
    const still = stillRecipe(source, SIDE);
    return { ...still, edit: { ...still.edit, stillFrameMs } };
  }, [source, stillFrameMs]);
  return useRenderUri(source, recipe);
}
