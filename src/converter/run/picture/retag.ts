import { parseOrRefuse } from '../../containers/guards';
import { readItems } from '../../containers/heif/items';
import { readPicture } from '../../containers/heif/picture';
import { tileStream } from '../../containers/heif/stream';
import type { SourceContext } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import { copyWithTags, type TaggedContainer } from '../../metadata/image';
import { readColourTags } from '../../metadata/image/source-profile';
import type { PlanRequest } from '../../model/plan';

/** Each unit of a HEIC's tiles states its length, which shows damage without a decode. */
function checkTiles(bytes: Uint8Array): void {
  const file = readItems(bytes);
  tileStream(file, readPicture(file, file.primary));
}

/** The parts of a file with the source's coded picture and the request's tags. */
export async function retag({ source, tags }: PlanRequest, context: SourceContext): Promise<Uint8Array[]> {
  context.report({ fraction: 0.1, stage: 'copying' });
  const bytes = await readWhole(context.input, context);
  // Cameras name Adobe RGB in two of the other fields. Where those go, a profile has to say it.
  const icc = tags.otherFields ? undefined : readColourTags(bytes).icc;
  const container = source.format as TaggedContainer;
  if (container === 'heic') parseOrRefuse(() => checkTiles(bytes));
  return parseOrRefuse(() => copyWithTags(container, bytes, source.metadata, { metadata: tags, icc }));
}
