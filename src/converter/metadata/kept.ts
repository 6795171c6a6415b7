import { type Format, formatOf } from '../formats';
import type { ConversionRequest, Metadata } from '../types';
import { isMainTag, mergeTags, normalizeTag, wholesOf } from './keys';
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
  [/^cover$/, ({ output }) => output.targetSizeBytes, 'to leave the target size to the sound'],
];

export function canHoldTag(format: Format, key: string): boolean {
  if (key === 'cover') return format.kind === 'audio' && format.keepsCover;
  if (key === 'chapters') return format.kind === 'audio' && format.keepsChapters;
  return schemeHolds(format.tags, key);
}

/** A row that the user left alone follows the fact that it gives away. */
function lostWhole({ source, output }: ConversionRequest, key: string): string | undefined {
  if (output.metadata[key] !== source.metadata[key]) return undefined;
  for (const whole of wholesOf(key).filter((each) => source.metadata[each])) {
    const now = output.metadata[whole]?.trim();
    if (!now) return `because the ${whole} is removed`;
    // A main row is on screen beside the new value, so the user can judge it.
    const isChanged = normalizeTag(whole, now) !== normalizeTag(whole, source.metadata[whole]);
    if (isChanged && !isMainTag(key)) return `because the ${whole} is changed`;
  }
  return undefined;
}

/** Why a row won't be in the output, as a sentence. */
export function whyLeftOut(request: ConversionRequest, key: string): string | undefined {
  const format = formatOf(request.output.format);
  if (!canHoldTag(format, key)) return `${format.label} can't hold this, so it is left out.`;
  const reason = lostWhole(request, key) ?? STALE.find(([name, isStale]) => name.test(key) && isStale(request))?.[2];
  return reason && `Left out, ${reason}.`;
}

/** The rows that the output gets. */
export const keptTags = (request: ConversionRequest): Metadata =>
  Object.fromEntries(Object.entries(mergeTags(request.output.metadata)).filter(([key]) => !whyLeftOut(request, key)));

export const withKeptTags = (request: ConversionRequest): ConversionRequest => ({
  ...request,
  output: { ...request.output, metadata: keptTags(request) },
});

/** Removes a row, and with it the rows that would give it away. */
export const withoutTag = (metadata: Metadata, removed: string): Metadata =>
  Object.fromEntries(Object.entries(metadata).filter(([key]) => ![key, ...wholesOf(key)].includes(removed)));
