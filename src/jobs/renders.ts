import { formatOf, NO_EDITS, recipeFor, REMOVE_TAGS, type EditSpec, type Recipe, type SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';
import { ports } from '@/platform/ports';

/** How a source is turned into something small that every player opens. */
export interface RenderRecipe {
  edit: Partial<EditSpec>;
  recipe: Recipe;
}

/** A picture, or the first frame of a video or GIF, as a JPEG of at most `side` pixels. */
export const stillRecipe = ({ kind }: SourceMedia, side: number): RenderRecipe => ({
  edit: kind === 'image' ? {} : { stillFrameMs: 0, gifMode: kind === 'gif' ? 'still' : undefined },
  recipe: recipeFor('jpeg', {
    resolution: { kind: 'within', width: side, height: side },
    size: { kind: 'quality', level: 80 },
  }),
});

/** Gives the path of the file. */
export async function render(
  source: SourceMedia,
  { edit, recipe }: RenderRecipe,
  { dir, fileName, signal }: { dir: string; fileName: string; signal: AbortSignal },
): Promise<string> {
  const path = `${dir}/${fileName}.${formatOf(recipe.format).extension}`;
  await ports.files.makeDir(dir);
  await converter.render(
    { source, edit: { ...NO_EDITS, ...edit }, recipe: { ...recipe, tags: REMOVE_TAGS } },
    path,
    signal,
  );
  return path;
}
