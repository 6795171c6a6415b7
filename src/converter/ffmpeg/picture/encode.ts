import type { Encoding } from '../../codecs/picture/encoder';
import { joinPalette } from '../../codecs/picture/png-palette';
import { lengthOf } from '../../containers/bytes';
import type { SourceContext } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import type { Metadata, Size } from '../../model/types';
import { encodeCommand } from './command';
import { scaleAndTurn, type Picture } from './picture';
import { reduceColours } from './reduce-colours';

/** A finished file, still in memory. */
export interface Encoded {
  parts: Uint8Array[];
  sizeBytes: number;
  size: Size;
}

export async function encodePicture(
  picture: Picture,
  encoding: Encoding,
  metadata: Metadata,
  context: SourceContext,
): Promise<Encoded> {
  const { encoder, size, pixelFormat, colourLimit } = encoding;
  const upright = scaleAndTurn(picture, size, pixelFormat);
  const { palette, ...input } = colourLimit ? await reduceColours(upright, colourLimit, context) : upright;
  const path = `${context.dir}/encoded`;
  await context.encode(encodeCommand(input, encoding, path, context.capabilities.limits));
  const encoded = await readWhole(path, context);
  await context.files.remove(path);
  const parts = encoder.wrap(palette ? joinPalette(encoded, palette) : encoded, size, { metadata, icc: picture.icc });
  return { parts, sizeBytes: lengthOf(parts), size };
}
