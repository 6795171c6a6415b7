import { useMemo } from 'react';

import type { SourceMedia } from '@/converter';
import { render, type RenderRecipe, withPreviewDir } from '@/jobs';

import { useAsync, type AsyncState } from './use-async';
import { useDisplayUri } from './use-display-uri';

/** A URI of the source rendered by `recipe`, which must be memoized. Without either, nothing is rendered. */
export function useRenderUri(source: SourceMedia | undefined, recipe: RenderRecipe | undefined): AsyncState<string> {
  const load = useMemo(
    () =>
      source &&
      recipe &&
      ((signal: AbortSignal) =>
        withPreviewDir(signal, (dir) => render(source, recipe, { dir, fileName: 'preview', signal }))),
    [source, recipe],
  );
  const path = useAsync(load);
  const uri = useDisplayUri(path.value);
  return { value: uri.value, error: path.error ?? uri.error };
}
