import { tagsUnder } from '../../metadata/policy';
import { applicable, notice, type Notice } from '../../model/notices';
import type { PlanBase, PlanRequest } from '../../model/plan';
import { targetBytesOf, type Recipe } from '../../model/recipe';
import { pixelsOf } from './source-pixels';

/** Under this share, a target counts as unfilled. */
const FILLED = 0.85;

type Outline = Pick<PlanBase, 'request' | 'facts'> & { flattens: boolean };

export function copyNotices({ source, recipe, tags }: PlanRequest): Notice[] {
  const pages = source.image?.pages ?? 1;
  const wanted = tagsUnder(recipe.tags, source.metadata);
  const isLost = (key: string): boolean => key in wanted && !(key in tags);
  return applicable([
    pages > 1 && notice('pagesDropped', { pages }),
    isLost('motionClip') && notice('motionClipDropped'),
    isLost('extraPictures') && notice('extraPicturesDropped'),
  ]);
}

export function encodeNotices({ request, facts, flattens }: Outline): Notice[] {
  const { source, recipe } = request;
  const { fullBytes = Infinity, crispPreset: preset } = facts.sample?.picture ?? {};
  return applicable([
    ...copyNotices(request),
    source.image?.animated && notice('animationDropped'),
    flattens && notice('transparencyFlattened'),
    pixelsOf(source).hdr && notice('hdrToneMapped'),
    source.image?.hasGainMap && notice('gainMapDropped'),
    unfilledNotice(fullBytes, recipe),
    preset && notice('sharperAsPng', { fix: { format: 'png', size: { kind: 'preset', preset } } }),
  ]);
}

/** `bytes` is the file at the highest quality. */
export const unfilledNotice = (bytes: number, recipe: Recipe): Notice | false =>
  bytes < FILLED * (targetBytesOf(recipe) ?? 0) && notice('pictureUnderTarget', { bytes });
