import { useMemo } from 'react';

import {
  availableCodecs,
  formatOf,
  outputKindOf,
  recipeFor,
  type EditSpec,
  type Recipe,
  type SourceMedia,
} from '@/converter';
import { converter } from '@/platform/converter';
import { type RenderRecipe } from '@/jobs';

import { useAsync, type AsyncState } from './use-async';
import { useRenderUri } from './use-render-uri';

const VIDEO_MS = 10_000;
const AUDIO_MS = 30_000;
const VIDEO_SIDE = 640;

const isSound = (source: SourceMedia, edit: EditSpec): boolean => outputKindOf(source, edit) === 'audio';

/** How long the sample is, where the whole result would be too long to wait for. */
export function sampleCutMs(source: SourceMedia, edit: EditSpec): number | undefined {
  const longestMs = isSound(source, edit) ? AUDIO_MS : VIDEO_MS;
  const keptMs = (edit.trimEndMs ?? source.durationMs ?? 0) - (edit.trimStartMs ?? 0);
  return keptMs / edit.speed > longestMs ? longestMs : undefined;
}

/** Some phones have no H.264 encoder. */
async function videoOutput(): Promise<Recipe> {
  const [videoCodec] = availableCodecs(formatOf('mp4'), await converter.capabilities('mp4'));
  return recipeFor(videoCodec ? 'mp4' : 'webm', {
    resolution: { kind: 'within', width: VIDEO_SIDE, height: VIDEO_SIDE },
    size: { kind: 'quality', level: 50 },
  });
}

async function sampleRecipe(source: SourceMedia, edit: EditSpec): Promise<RenderRecipe> {
  const cutMs = sampleCutMs(source, edit);
  return {
    edit: cutMs ? { ...edit, trimEndMs: (edit.trimStartMs ?? 0) + Math.round(cutMs * edit.speed) } : edit,
    recipe: isSound(source, edit) ? recipeFor('wav') : await videoOutput(),
  };
}

/** A URI of the start of the result, made by the converter from the same edits as the export. No edit, no render. */
export function useSampleUri(source: SourceMedia, edit: EditSpec | undefined): AsyncState<string> {
  const recipe = useAsync(useMemo(() => edit && (() => sampleRecipe(source, edit)), [source, edit]));
  const sample = useRenderUri(source, recipe.value);
  return { value: sample.value, error: recipe.error ?? sample.error };
}
