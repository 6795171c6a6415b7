import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { recipeFor, type SourceMedia } from '@/converter';
import { stillRecipe, type RenderRecipe } from '@/jobs';

import { useDisplayUri } from '../use-display-uri';
import { useRenderUri } from '../use-render-uri';

const COPY_SIDE = 2048;

interface Still {
  uri?: string;
  isCopy: boolean;
  hasFailed: boolean;
  onUnreadable: () => void;
}

function copyRecipe(source: SourceMedia): RenderRecipe {
  const jpeg = stillRecipe(source, COPY_SIDE);
  if (source.image && !source.image.hasAlpha) return jpeg;
  return { ...jpeg, recipe: recipeFor('png', { resolution: jpeg.recipe.resolution }) };
}

/**
 * The file itself, which shows at once and keeps the engine free. The converter's small copy replaces it where it
 * can't be shown, and once it is to be framed, since only that copy is sure to lie the way that the export does.
 */
export function useStillUri(source: SourceMedia, isFraming: boolean): Still {
  const [isReadable, setReadable] = useState(!source.image?.animated);
  const [wasFramed, setWasFramed] = useState(false);
  if (isFraming && !wasFramed) setWasFramed(true);

  const needsCopy = useIsFocused() && (wasFramed || !isReadable);
  const copy = useRenderUri(
    source,
    useMemo(() => (needsCopy ? copyRecipe(source) : undefined), [source, needsCopy]),
  );
  const original = useDisplayUri(isReadable ? source.uri : undefined);
  return {
    uri: copy.value ?? original.value,
    isCopy: copy.value !== undefined,
    hasFailed: (copy.error ?? original.error) !== undefined,
    onUnreadable: () => setReadable(false),
  };
}
