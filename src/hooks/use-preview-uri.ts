import { useCallback } from 'react';

import { newId, type SourceMedia } from '@/converter';
import { previewsDir } from '@/platform/storage';
import { render, stillRecipe, type RenderRecipe } from '@/stores/renders';

import { useAsync, type AsyncState } from './use-async';
import { useDisplayUri } from './use-display-uri';

export type PreviewForm = 'original' | 'still' | 'clip';

const STILL_SIDE = 1280;
const CLIP_SIDE = 640;
export const CLIP_MS = 10_000;

function recipeFor(source: SourceMedia, form: 'still' | 'clip'): RenderRecipe {
  if (form === 'still') return stillRecipe(source, STILL_SIDE);
  const edit = (source.durationMs ?? 0) > CLIP_MS ? { trimEndMs: CLIP_MS } : {};
  if (source.kind === 'audio') return { edit, output: { format: 'wav' } };
  return { edit, output: { format: 'mp4', videoCodec: 'h264', width: CLIP_SIDE, height: CLIP_SIDE, quality: 50 } };
}

/** A playable URI of the file itself, or of a small render that is cancelled on unmount. */
export function usePreviewUri(source: SourceMedia, form: PreviewForm): AsyncState<string> {
  const load = useCallback(
    async (signal: AbortSignal) =>
      form === 'original'
        ? source.uri
        : render(source, recipeFor(source, form), { dir: previewsDir, fileName: newId(), signal }),
    [source, form],
  );
  const path = useAsync(load);
  const uri = useDisplayUri(path.value);
  return { value: uri.value, error: path.error ?? uri.error };
}
