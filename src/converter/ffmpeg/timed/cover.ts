import { concat, u8 } from '../../containers/bytes';
import { sniffImage } from '../../containers/sniff';
import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { readWhole } from '../../engine/read-whole';
import { writeImageTags } from '../../metadata/image';
import { readColourTags } from '../../metadata/image/source-profile';
import { failure } from '../../model/failure';
import { inputArgs } from '../picture/command';
import { stillOptions } from '../picture/open-still';

const JPEG_END = u8(0xff, 0xd9);

function withoutTags(bytes: Uint8Array): { container: 'jpeg' | 'png'; parts: Uint8Array[] } {
  const container = sniffImage(bytes) === 'png' ? 'png' : 'jpeg';
  // Players show a cover that has lost its end, so that is no reason to refuse the song.
  const whole = container === 'jpeg' ? concat([bytes, JPEG_END]) : bytes;
  try {
    const tags = { ...readColourTags(bytes), metadata: {}, asStored: true };
    return { container, parts: writeImageTags(container, whole, tags) };
  } catch (cause) {
    throw failure('damagedCover', { cause });
  }
}

/** FFmpeg's input for the source's cover art, less the tags inside it: no row shows them, and they may hold a place. */
export async function openCover(context: SourceContext): Promise<string[]> {
  const [tagged, bare] = [`${context.dir}/tagged-cover`, `${context.dir}/cover`];
  const firstPicture = ['-map', '0:v:0', '-c:v', 'copy', '-frames:v', '1', '-f', 'image2pipe'];
  await context.encode([...guardedInput(context.input), ...firstPicture, tagged]);
  const { container, parts } = withoutTags(await readWhole(tagged, context));
  await context.files.write(bare, parts);
  return inputArgs(bare, stillOptions(container), context.capabilities.limits);
}
