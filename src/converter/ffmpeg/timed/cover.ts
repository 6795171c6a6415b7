import { sniffImage } from '../../containers/sniff';
import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { readWhole } from '../../engine/read-whole';
import { copyWithTags } from '../../metadata/image';
import { readColourTags } from '../../metadata/image/source-profile';
import { failure } from '../../model/failure';
import type { Cover } from '../../model/track-facts';
import { inputArgs } from '../picture/command';
import { stillOptions } from '../picture/still-input';

function withoutTags(format: Cover['format'], bytes: Uint8Array): Uint8Array[] {
  try {
    return copyWithTags(format, bytes, {}, { metadata: {}, icc: readColourTags(bytes).icc });
  } catch (cause) {
    throw failure('damagedCover', { cause });
  }
}

/** FFmpeg's input for the source's cover art, less the tags inside it: no row shows them, and they may hold a place. */
export async function openCover({ index }: Cover, context: SourceContext): Promise<string[]> {
  const [tagged, bare] = [`${context.dir}/tagged-cover`, `${context.dir}/cover`];
  const picture = ['-map', `0:${index}`, '-c:v', 'copy', '-frames:v', '1', '-f', 'image2pipe'];
  await context.encode([...guardedInput(context.input), ...picture, tagged]);
  const bytes = await readWhole(tagged, context);
  // Taggers often name the wrong type.
  const container = sniffImage(bytes) === 'png' ? 'png' : 'jpeg';
  await context.files.write(bare, withoutTags(container, bytes));
  return inputArgs(bare, stillOptions(container), context.capabilities.limits);
}
