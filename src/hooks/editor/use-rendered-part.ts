import { useMemo } from 'react';

import {
  recipeFor,
  writableFormat,
  type Capabilities,
  type EditSpec,
  type Recipe,
  type SourceMedia,
} from '@/converter';

import type { AsyncState } from '../use-async';
import { useCapabilities } from '../use-capabilities';
import { useRenderUri } from '../use-render-uri';
import type { Span } from './span';

const VIDEO_SIDE = 640;

const smallVideo = (capabilities: Capabilities): Recipe =>
  recipeFor(writableFormat('mp4', capabilities), {
    resolution: { kind: 'within', width: VIDEO_SIDE, height: VIDEO_SIDE },
    size: { kind: 'quality', level: 50 },
  });

/** A URI of one part with the edits to its sound. The stage rotates and crops it, as it does the source. */
export function useRenderedPart(
  source: SourceMedia,
  edit: EditSpec,
  { start, end }: Span,
  isSound: boolean,
): AsyncState<string> {
  const { volume, speed, channels, mute, audioTrack, extractAudio } = edit;
  const { capabilities, error } = useCapabilities(isSound ? 'audio' : 'video');
  const recipe = useMemo(
    () =>
      capabilities && {
        edit: { volume, speed, channels, mute, audioTrack, extractAudio, trimStartMs: start, trimEndMs: end },
        recipe: isSound ? recipeFor('wav') : smallVideo(capabilities),
      },
    [capabilities, isSound, volume, speed, channels, mute, audioTrack, extractAudio, start, end],
  );
  const rendered = useRenderUri(source, recipe);
  return { value: rendered.value, error: error ?? rendered.error };
}
