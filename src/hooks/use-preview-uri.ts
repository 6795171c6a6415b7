import { useMemo } from 'react';

import { NO_EDITS, type SourceMedia } from '@/converter';
import { stillRecipe } from '@/jobs';

import type { AsyncState } from './use-async';
import { useDisplayUri } from './use-display-uri';
import { useRenderUri } from './use-render-uri';
import { useSampleUri } from './use-sample-uri';

type PreviewForm = 'original' | 'still' | 'clip';

export const STILL_SIDE = 1280;

/** A playable URI of the file itself, or of a small render that is cancelled on unmount. */
export function usePreviewUri(source: SourceMedia, form: PreviewForm): AsyncState<string | undefined> {
  const recipe = useMemo(() => (form === 'still' ? stillRecipe(source, STILL_SIDE) : undefined), [source, form]);
  const still = useRenderUri(source, recipe);
  const clip = useSampleUri(source, form === 'clip' ? NO_EDITS : undefined);
  const original = useDisplayUri(form === 'original' ? source.uri : undefined);
  return { original, still, clip }[form];
}
