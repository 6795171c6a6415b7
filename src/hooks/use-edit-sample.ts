import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { availableCodecs, formatOf, outputKindOf, type EditSpec, type SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';
import type { RenderRecipe } from '@/stores/renders';

import { useAsync } from './use-async';
import { useRenderUri } from './use-render-uri';

const VIDEO_MS = 10_000;
const AUDIO_MS = 30_000;
const VIDEO_SIDE = 640;
const UNPLAYABLE = 'This device can’t play the preview. You can still convert the file.';

interface EditSample {
  /** From the tap on Play until the sample ends or is stopped. */
  isActive: boolean;
  uri?: string;
  error?: string;
  /** Set when the sample is shorter than the result. */
  cutAtMs?: number;
  play: () => void;
  stop: () => void;
  /** For a player that can't open the sample. */
  fail: () => void;
}

/** Some phones have no H.264 encoder. */
async function videoOutput(): Promise<RenderRecipe['output']> {
  const [videoCodec] = availableCodecs(formatOf('mp4'), await converter.capabilities('mp4'));
  return { format: videoCodec ? 'mp4' : 'webm', videoCodec, width: VIDEO_SIDE, height: VIDEO_SIDE, quality: 50 };
}

/** The start of the result, made by the converter from the same edits as the export. A further edit stops it. */
export function useEditSample(source: SourceMedia, edit: EditSpec): EditSample {
  const [asked, setAsked] = useState<{ edit: EditSpec; unplayable?: boolean }>();
  const stop = useCallback(() => setAsked(undefined), []);
  const fail = useCallback(() => setAsked({ edit, unplayable: true }), [edit]);
  useFocusEffect(useCallback(() => stop, [stop]));

  const isSound = outputKindOf(source, edit) === 'audio';
  const longestMs = isSound ? AUDIO_MS : VIDEO_MS;
  const latestEndMs = (edit.trimStartMs ?? 0) + Math.round(longestMs * edit.speed);
  const isCut = (edit.trimEndMs ?? source.durationMs ?? 0) > latestEndMs;

  const plan = useMemo(() => {
    if (asked?.edit !== edit || asked.unplayable) return undefined;
    return async (): Promise<RenderRecipe> => ({
      edit: isCut ? { ...edit, trimEndMs: latestEndMs } : edit,
      output: isSound ? { format: 'wav' } : await videoOutput(),
    });
  }, [asked, edit, isCut, isSound, latestEndMs]);
  const recipe = useAsync(plan);
  const sample = useRenderUri(source, recipe.value);
  const error = asked?.edit === edit && asked.unplayable ? UNPLAYABLE : (recipe.error ?? sample.error);

  return {
    isActive: plan !== undefined && !error,
    uri: sample.value,
    error,
    cutAtMs: isCut ? longestMs : undefined,
    play: () => setAsked({ edit }),
    stop,
    fail,
  };
}
