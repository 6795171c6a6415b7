import { BLACK_AND_WHITE_PNG, PALETTE_PNG } from '../../codecs/picture';
import type { Encoding, ImageEncoder } from '../../codecs/picture/encoder';
import { rgbProfile } from '../../containers/icc/profile';
import type { SourceContext } from '../../engine/context';
import { encodePicture, type Encoded } from '../../ffmpeg/picture/encode';
import type { Picture } from '../../ffmpeg/picture/picture';
import { isSameSize } from '../../model/geometry';
import { notice, type Notice } from '../../model/notices';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { pixelsOf } from '../../plan/picture/source-pixels';

const COLOUR_COUNTS = [256, 64, 16, 4];

/** Ways to write the plan's picture with ever fewer colours. */
function plainerEncodings({
  request: { source },
  size,
  quality,
  colourLimit,
}: PicturePlan): (Encoding & { colours: number })[] {
  const pixels = pixelsOf(source);
  const by = (encoder: ImageEncoder): Encoding => ({
    encoder,
    pixelFormat: encoder.pixelFormat(pixels),
    size,
    quality,
  });
  const counts = COLOUR_COUNTS.filter((count) => count < (colourLimit?.colours ?? Infinity));
  const isBlackAndWhite = pixels.isGrey && pixels.depth === 1 && !pixels.hasAlpha;
  return [
    ...counts.map((colours) => ({ ...by(PALETTE_PNG), colours, colourLimit: { colours, dithers: false } })),
    ...(isBlackAndWhite ? [{ ...by(BLACK_AND_WHITE_PNG), colours: 2 }] : []),
  ];
}

/** Resizing blends new shades into flat graphics, which can make a PNG of fewer pixels the larger file. */
export async function encodeNoLarger(
  picture: Picture,
  plan: PicturePlan,
  context: SourceContext,
): Promise<Encoded & { encodes: number; notices?: Notice[] }> {
  const { source, tags } = plan.request;
  const isResizedPng = source.format === 'png' && plan.format.id === 'png' && !isSameSize(plan.size, plan.framing.size);
  const planned = await encodePicture(picture, plan, tags, context);
  if (!isResizedPng || planned.sizeBytes <= source.sizeBytes) return { ...planned, encodes: 1 };

  const encodings = plainerEncodings(plan);
  for (const [index, encoding] of encodings.entries()) {
    const icc = encoding.colourLimit ? rgbProfile(picture.icc) : picture.icc;
    const reduced = await encodePicture({ ...picture, icc }, encoding, tags, context);
    if (reduced.sizeBytes > source.sizeBytes) continue;
    return { ...reduced, encodes: 2 + index, notices: [notice('coloursReduced', encoding)] };
  }
  return { ...planned, encodes: 1 + encodings.length };
}
