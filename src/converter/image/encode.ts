import { lengthOf } from '../bytes';
import type { PictureTags } from '../metadata/image';
import type { RunContext } from '../pipeline';
import type { Size } from '../types';
import { encodeCommand, type Encoding, type PictureInput } from './command';
import { readWhole } from './guards';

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
  context: RunContext,
): Promise<Encoded> {
  const { encoder, size } = encoding;
  const path = `${context.dir}/encoded`;
  await context.encode(encodeCommand(input, encoding, path, context.capabilities.limits));
  const parts = encoder.wrap(await readWhole(path, context), size, tags);
  await context.files.remove(path);
  return { parts, sizeBytes: lengthOf(parts), size };
}
