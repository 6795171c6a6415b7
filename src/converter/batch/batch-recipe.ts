import { NO_EDITS, outputKindOf, type EditSpec } from '../model/edit';
import type { Recipe, SizeChoice } from '../model/recipe';
import type { ConversionRequest } from '../model/request';
import type { SourceMedia } from '../model/source';
import type { OutputKind } from '../model/types';

export const MAX_BATCH_FILES = 200;

/** A "target" holds for each file, and a "total" for all of them together. */
export interface BatchLimit {
  kind: 'target' | 'total';
  bytes: number;
}

/** What the user wants of files of any kind. */
export interface BatchRecipe {
  byKind: Record<OutputKind, Recipe>;
  /** Takes the place of the recipes' sizes. */
  limit?: BatchLimit;
}

export const atSize = <Request extends ConversionRequest>(request: Request, size: SizeChoice): Request => ({
  ...request,
  recipe: { ...request.recipe, size },
});

/** Leaves out a limit: a file's part of that is settled when its turn comes. */
export function batchRequestFor(source: SourceMedia, { byKind, limit }: BatchRecipe): ConversionRequest {
  const edit: EditSpec = source.kind === 'gif' ? { ...NO_EDITS, gifMode: 'video' } : NO_EDITS;
  const request = { source, edit, recipe: byKind[outputKindOf(source, edit)] };
  return limit ? atSize(request, { kind: 'same' }) : request;
}
