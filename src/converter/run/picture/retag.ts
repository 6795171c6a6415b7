import type { SourceContext } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import { writeImageTags } from '../../metadata/image';
import { readColourTags } from '../../metadata/image/source-profile';
import type { PlanRequest } from '../../model/plan';

/** The parts of a file with the source's coded picture and the request's tags. */
export async function retag({ recipe, tags }: PlanRequest, context: SourceContext): Promise<Uint8Array[]> {
  context.report({ fraction: 0.1, stage: 'copying' });
  const bytes = await readWhole(context.input, context);
  const format = recipe.format as Parameters<typeof writeImageTags>[0];
  return writeImageTags(format, bytes, { ...readColourTags(bytes), metadata: tags, asStored: true });
}
