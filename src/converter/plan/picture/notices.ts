import { applicable, notice, type Notice } from '../../model/notices';
import type { PlanBase } from '../../model/plan';
import { targetBytesOf, type Recipe } from '../../model/recipe';
import type { SourceMedia } from '../../model/source';
import { pixelsOf } from './source-pixels';

/** Under this share, a target counts as unfilled. */
const FILLED = 0.85;

type Outline = Pick<PlanBase, 'request' | 'facts'> & { flattens: boolean };

export function copyNotices({ image }: SourceMedia): Notice[] {
  const pages = image?.pages ?? 1;
  return applicable([pages > 1 && notice('pagesDropped', { pages })]);
}

export function encodeNotices({ request: { source, recipe }, facts, flattens }: Outline): Notice[] {
  const { fullBytes = Infinity, crispPreset: preset } = facts.sample?.picture ?? {};
  return applicable([
    ...copyNotices(source),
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
