import { parseOrRefuse } from '../../containers/guards';
import type { SourceContext } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import { copyWithTags, type TaggedContainer } from '../../metadata/image';
import { readColourTags } from '../../metadata/image/source-profile';
import type { PlanRequest } from '../../model/plan';

/** The parts of a file with the source's coded picture and the request's tags. */
export async function retag({ source, tags }: PlanRequest, context: SourceContext): Promise<Uint8Array[]> {
  context.report({ fraction: 0.1, stage: 'copying' });
  const bytes = await readWhole(context.input, context);
  // Cameras name Adobe RGB in two of the other fields. Where those go, a profile has to say it.
  const icc = tags.otherFields ? undefined : readColourTags(bytes).icc;
  const container = source.format as TaggedContainer;
  return parseOrRefuse(() => copyWithTags(container, bytes, source.metadata, { metadata: tags, icc }));
}
