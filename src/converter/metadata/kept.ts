import { formatOf, type Format } from '../model/formats';
import type { ConversionRequest } from '../model/request';
import type { Metadata } from '../model/types';
import { COPIED_ROWS, DEVICE_ROWS, UNREAD_ROWS } from './facts';
import { onlyTagsChange } from './image/copying';
import { givenAwayBy, isAbout, isMainTag, mergeTags, normalizeTag } from './keys';
import { tagsUnder, tagUnder } from './policy';
import { schemeHolds } from './schemes';

type Staleness = [key: RegExp, isStale: (request: ConversionRequest) => unknown, reason: string];

/** Rows that describe the media as it was, and would be wrong after an edit. */
const STALE: Staleness[] = [
  [/^panorama$/, ({ edit }) => edit.crop ?? edit.rotation, 'because the picture is cropped or rotated'],
  [
    /^(chapters|cuesheet|time_reference)$/i,
    ({ edit, source }) =>
      edit.trimStartMs || edit.speed !== 1 || (edit.trimEndMs ?? Infinity) < (source.durationMs ?? 0),
    'because the timing is changed',
  ],
  [/^(replaygain_|r128_|itunnorm)/i, ({ edit }) => edit.volume !== 1, 'because the volume is changed'],
  [/^subtitles$/, ({ recipe }) => recipe.size.kind === 'target', 'to leave the target size to picture and sound'],
  [/^cover$/, ({ recipe }) => recipe.size.kind === 'target', 'to leave the target size to the sound'],
];

/** Such a row only stands for something in the source, so its text can't make one. */
const isAttachment = (key: string): boolean => key === 'cover' || key === 'monitor' || COPIED_ROWS.has(key);

export function canHoldTag(format: Format, key: string): boolean {
  if (key === 'cover') return format.kind === 'audio' && format.keepsCover;
  if (key === 'chapters') return format.kind === 'audio' && format.keepsChapters;
  if (key === 'subtitles') return format.kind === 'video';
  return schemeHolds(format.tags, key);
}

/** What the user did to a row. Removing a fact that the file doesn't list still counts: it may lie in an unread row. */
function fateOf(
  { source: { metadata }, recipe: { tags } }: ConversionRequest,
  key: string,
): 'removed' | 'changed' | undefined {
  if (tags.overrides[key] === 'remove') return 'removed';
  const text = tagUnder(tags, metadata, key);
  if (!metadata[key] || text === metadata[key]) return undefined;
  if (!text?.trim()) return 'removed';
  return normalizeTag(key, text) === normalizeTag(key, metadata[key]) ? undefined : 'changed';
}

/** A row that the user left alone follows the fact that it gives away. */
function whyGivesAway(request: ConversionRequest, key: string): string | undefined {
  const [{ metadata }, { tags }] = [request.source, request.recipe];
  if (tagUnder(tags, metadata, key) !== metadata[key] || tags.overrides[key] === 'keep') return undefined;
  for (const fact of givenAwayBy(key)) {
    const fate = fateOf(request, fact);
    // A main row is on screen beside the new value, so the user can judge it.
    if (fate === 'removed' || (fate && !isMainTag(key))) return `because the ${fact} is ${fate}`;
  }
  return undefined;
}

/** An unread row goes when a place, date or device is removed, or a place or date is changed. */
function whyUnsafe(request: ConversionRequest): string | undefined {
  for (const key of Object.keys({ ...request.source.metadata, ...request.recipe.tags.overrides })) {
    const fate = fateOf(request, key);
    const fact = (['location', 'date'] as const).find((each) => isAbout(each, key));
    if (fate && fact) return `because this could give away the ${fate === 'removed' ? 'removed' : 'old'} ${fact}`;
    if (fate === 'removed' && DEVICE_ROWS.has(key)) return 'because this could name the device';
  }
  return undefined;
}

function whyNotCopied(request: ConversionRequest, key: string): string | undefined {
  if (!onlyTagsChange(request)) return 'because only an unchanged picture keeps this';
  return UNREAD_ROWS.has(key) ? whyUnsafe(request) : undefined;
}

/** Why a row won't be in the output, as a sentence. */
export function whyLeftOut(request: ConversionRequest, key: string): string | undefined {
  const format = formatOf(request.recipe.format);
  if (!canHoldTag(format, key)) return `${format.label} can't hold this, so it is left out.`;
  if (isAttachment(key) && !request.source.metadata[key]) return 'Left out, because the file has none.';
  const reason =
    (COPIED_ROWS.has(key) ? whyNotCopied : whyGivesAway)(request, key) ??
    STALE.find(([name, isStale]) => name.test(key) && isStale(request))?.[2];
  return reason && `Left out, ${reason}.`;
}

/** The rows that the output gets. */
export const keptTags = (request: ConversionRequest): Metadata =>
  Object.fromEntries(
    Object.entries(mergeTags(tagsUnder(request.recipe.tags, request.source.metadata))).filter(
      ([key]) => !whyLeftOut(request, key),
    ),
  );
