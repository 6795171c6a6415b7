import { useMemo } from 'react';

import type { SourceMedia } from '@/converter';
import { stillRecipe, type RenderRecipe } from '@/stores/renders';

import type { AsyncState } from './use-async';
import { useDisplayUri } from './use-display-uri';
import { useRenderUri } from './use-render-uri';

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
export function usePreviewUri(source: SourceMedia, form: PreviewForm): AsyncState<string | undefined> {
  const recipe = useMemo(() => (form === 'original' ? undefined : recipeFor(source, form)), [source, form]);
  const rendered = useRenderUri(source, recipe);
  const original = useDisplayUri(recipe ? undefined : source.uri);
  return recipe ? rendered : original;
}
