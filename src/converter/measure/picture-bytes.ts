import type { Encoding } from '../codecs/picture/encoder';
import type { SourceContext } from '../engine/context';
import { encodePicture } from '../ffmpeg/picture/encode';
import { scaleAndTurn, type Picture } from '../ffmpeg/picture/picture';
import { fixedBytesOf } from '../fit/picture/encode-to-target';
import { patchFrames, withoutSeams } from '../fit/picture/mosaic';
import type { Metadata } from '../model/types';

/** A picture of up to twice this many pixels is encoded whole. */
const SAMPLED_PIXELS = 2e6;
/** Whole blocks of every encoder. Strips run the full width, because PNG finds its repeats along rows. */
const STRIP_HEIGHT = 64;
const LEAST_STRIPS = 10;

/** The size of the file that an encoding gives. A large picture's is worked out from evenly spread strips of it. */
export async function measureBytes(
  picture: Picture,
  encoding: Encoding,
  tags: Metadata,
  context: SourceContext,
): Promise<number> {
  const { size, pixelFormat, encoder } = encoding;
  const rows = Math.floor(size.height / STRIP_HEIGHT);
  const count = Math.max(LEAST_STRIPS, Math.ceil(SAMPLED_PIXELS / size.width / STRIP_HEIGHT));
  if (rows < 2 * count) return (await encodePicture(picture, encoding, tags, context)).sizeBytes;

  const upright = scaleAndTurn(picture, size, pixelFormat);
  const top = `${STRIP_HEIGHT}*floor((n+0.5)*${rows / count})`;
  const cut = [...patchFrames(count, { width: size.width, height: STRIP_HEIGHT }, '0', top), `tile=1x${count}`];
  const strips = {
    ...upright,
    filters: [...upright.filters, ...cut],
    size: { width: size.width, height: count * STRIP_HEIGHT },
  };
  const { sizeBytes } = await encodePicture(strips, { ...encoding, size: strips.size }, tags, context);
  const fixedBytes = fixedBytesOf(picture, tags);
  const pictureBytes = withoutSeams(sizeBytes - fixedBytes, count * size.width, encoder);
  return Math.round(fixedBytes + (pictureBytes * size.height) / strips.size.height);
}
