import type { Encoding } from '../../codecs/picture/encoder';
import { lengthOf } from '../../containers/bytes';
import type { SourceContext } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import type { PictureTags } from '../../metadata/image/blocks';
import type { Size } from '../../model/types';
import { encodeCommand, type PictureInput } from './command';

/** A finished file, still in memory. */
export interface Encoded {
  parts: Uint8Array[];
  sizeBytes: number;
  size: Size;
}

export async function encodePicture(
  input: PictureInput,
  encoding: Encoding,
  tags: PictureTags,
  context: SourceContext,
): Promise<Encoded> {
  const { encoder, size } = encoding;
  const path = `${context.dir}/encoded`;
  await context.encode(encodeCommand(input, encoding, path, context.capabilities.limits));
  const parts = encoder.wrap(await readWhole(path, context), size, tags);
  await context.files.remove(path);
  return { parts, sizeBytes: lengthOf(parts), size };
}
