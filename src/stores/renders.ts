import {
  ConversionError,
  createJob,
  MESSAGES,
  NO_EDITS,
  type ConversionRequest,
  type EditSpec,
  type OutputSpec,
  type SourceMedia,
} from '@/converter';
import { converter } from '@/platform/converter';

/** How a source is turned into something small that every player opens. */
export interface RenderRecipe {
  edit: Partial<EditSpec>;
  output: Omit<OutputSpec, 'metadata' | 'fileName'>;
}

/** A picture, or the first frame of a video or GIF, as a JPEG of at most `side` pixels. */
export const stillRecipe = ({ kind }: SourceMedia, side: number): RenderRecipe => ({
  edit: kind === 'image' ? {} : { stillFrameMs: 0, gifMode: kind === 'gif' ? 'still' : undefined },
  output: { format: 'jpeg', width: side, height: side, quality: 80 },
});

/** Runs outside the job queue and leaves no History entry. Gives the path of the file. */
export async function render(
  source: SourceMedia,
  recipe: RenderRecipe,
  { dir, fileName, signal }: { dir: string; fileName: string; signal: AbortSignal },
): Promise<string> {
  const request: ConversionRequest = {
    source,
    edit: { ...NO_EDITS, ...recipe.edit },
    output: { ...recipe.output, metadata: {}, fileName },
  };
  const { outputUri, error } = await converter.convert(createJob(request), dir, () => undefined, signal);
  if (!outputUri) throw new ConversionError(error ?? MESSAGES.unexpected);
  return outputUri;
}
