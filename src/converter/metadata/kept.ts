import { formatOf, type Format } from '../model/formats';
import type { ConversionRequest } from '../model/request';
import type { Metadata } from '../model/types';
import { isMainTag, mergeTags, normalizeTag, wholesOf } from './keys';
import { tagsUnder } from './policy';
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
  [/^cover$/, ({ source }) => !source.metadata.cover, 'because the file has none'],
  [/^subtitles$/, ({ recipe }) => recipe.size.kind === 'target', 'to leave the target size to picture and sound'],
  [/^cover$/, ({ recipe }) => recipe.size.kind === 'target', 'to leave the target size to the sound'],
];

export function canHoldTag(format: Format, key: string): boolean {
  if (key === 'cover') return format.kind === 'audio' && format.keepsCover;
  if (key === 'chapters') return format.kind === 'audio' && format.keepsChapters;
  if (key === 'subtitles') return format.kind === 'video';
  if (key === 'panorama' && format.kind === 'video') return format.keepsProjection;
  return schemeHolds(format.tags, key);
}

/** A row that the user left alone follows the fact that it gives away. */
function lostWhole({ source, recipe }: ConversionRequest, key: string): string | undefined {
  const listed = tagsUnder(recipe.tags, source.metadata);
  if (listed[key] !== source.metadata[key]) return undefined;
  for (const whole of wholesOf(key).filter((each) => source.metadata[each])) {
    const now = listed[whole]?.trim();
    if (!now) return `because the ${whole} is removed`;
    // A main row is on screen beside the new value, so the user can judge it.
    const isChanged = normalizeTag(whole, now) !== normalizeTag(whole, source.metadata[whole]);
    if (isChanged && !isMainTag(key)) return `because the ${whole} is changed`;
  }
  return undefined;
}

/** Why a row won't be in the output, as a sentence. */
export function whyLeftOut(request: ConversionRequest, key: string): string | undefined {
  const format = formatOf(request.recipe.format);
  if (!canHoldTag(format, key)) return `${format.label} can't hold this, so it is left out.`;
  const reason = lostWhole(request, key) ?? STALE.find(([name, isStale]) => name.test(key) && isStale(request))?.[2];
  return reason && `Left out, ${reason}.`;
}

/** The rows that the output gets. */
export const keptTags = (request: ConversionRequest): Metadata =>
  Object.fromEntries(
    Object.entries(mergeTags(tagsUnder(request.recipe.tags, request.source.metadata))).filter(
      ([key]) => !whyLeftOut(request, key),
    ),
  );

/** Removes a row, and with it the rows that would give it away. */
export const withoutTag = (metadata: Metadata, removed: string): Metadata =>
  Object.fromEntries(Object.entries(metadata).filter(([key]) => ![key, ...wholesOf(key)].includes(removed)));
