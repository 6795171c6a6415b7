import { metadataProblem, tagsUnder, whyLeftOut, type ConversionRequest } from '@/converter';

/** One row of the metadata editor. */
export interface TagEntry {
  key: string;
  /** Unset for a tag that is removed. */
  text?: string;
  whyLeftOut?: string;
  problem?: string;
}

/** Removed tags keep their rows, so that they can be restored and nothing moves under a finger. */
export function tagEntriesOf(request: ConversionRequest): TagEntry[] {
  const own = request.source.metadata;
  const listed = new Map(Object.entries(tagsUnder(request.recipe.tags, own)));
  return [...new Set([...Object.keys(own), ...listed.keys()])].map((key) => {
    const text = listed.get(key);
    if (text === undefined) return { key };
    // A value that came with the file is never the user's mistake.
    const problem = text === own[key] ? undefined : metadataProblem(key, text);
    return { key, text, whyLeftOut: whyLeftOut(request, key), problem };
  });
}
