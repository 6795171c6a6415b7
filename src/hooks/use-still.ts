import { useMemo, useState } from 'react';

import { areaOf, fitWithin, recipeFor, scaleSize, type EditSpec, type Size, type SourceMedia } from '@/converter';
import type { RenderRecipe } from '@/jobs';

import { useDisplayUri } from './use-display-uri';
import { useRenderUri } from './use-render-uri';

/** Android refuses to draw a bitmap of over 100 MB. */
const MOST_PIXELS = 25e6;
/** Takes in screenshots and HD frames. Beyond it PNG is slow to write, and a fine JPEG looks the same. */
const MOST_LOSSLESS_PIXELS = 6e6;
const FINE_JPEG = { kind: 'quality', level: 98 } as const;

export type Picture = SourceMedia & Size;

export interface StillView extends Partial<Pick<EditSpec, 'rotation' | 'crop' | 'stillFrameMs'>> {
  /** The longest side that is worth rendering. */
  side?: number;
}

export interface Still {
  uri?: string;
  hasFailed: boolean;
  /** For the image's `onError`. */
  onUnreadable: () => void;
}

export const isPicture = (media: SourceMedia | undefined): media is Picture => Boolean(media?.width && media.height);

export const isTransparent = ({ kind, image }: Picture): boolean => kind === 'gif' || image?.hasAlpha === true;

function renderRecipeOf(media: Picture, { rotation = 0, crop, stillFrameMs, side }: StillView): RenderRecipe {
  const framed = crop ? { width: crop.w, height: crop.h } : media;
  const drawable = scaleSize(framed, Math.min(1, Math.sqrt(MOST_PIXELS / areaOf(framed))));
  const size = fitWithin(drawable, { width: side, height: side });
  const longest = Math.max(size.width, size.height);
  const resolution = { kind: 'within', width: longest, height: longest } as const;
  const isLossless = media.image?.hasAlpha || areaOf(size) <= MOST_LOSSLESS_PIXELS;
  const frame = media.kind !== 'image' && ({ stillFrameMs: stillFrameMs ?? 0, gifMode: 'still' } as const);
  return {
    edit: { rotation, crop, ...frame },
    recipe: isLossless ? recipeFor('png', { resolution }) : recipeFor('jpeg', { resolution, size: FINE_JPEG }),
  };
}

/** A picture or a frame, true enough to judge quality by: the file itself where it can be shown, else a render. */
export function useStill(media: Picture | undefined, { rotation, crop, stillFrameMs, side }: StillView = {}): Still {
  const [unreadable, setUnreadable] = useState<'file' | 'render'>();
  const isWhole = media && media.kind !== 'video' && !rotation && !crop && stillFrameMs === undefined;
  const showsFile = isWhole && !media.image?.animated && areaOf(media) <= MOST_PIXELS && !unreadable;

  const file = useDisplayUri(showsFile ? media.uri : undefined);
  const render = useRenderUri(
    media,
    useMemo(
      () => (media && !showsFile ? renderRecipeOf(media, { rotation, crop, stillFrameMs, side }) : undefined),
      [media, showsFile, rotation, crop, stillFrameMs, side],
    ),
  );
  const { value: uri, error } = showsFile ? file : render;
  return {
    uri,
    hasFailed: error !== undefined || unreadable === 'render',
    onUnreadable: () => setUnreadable(showsFile ? 'file' : 'render'),
  };
}
