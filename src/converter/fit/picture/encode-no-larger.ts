import { PALETTE_PNG } from '../../codecs/picture';
import type { SourceContext } from '../../engine/context';
import { encodePicture, type Encoded } from '../../ffmpeg/picture/encode';
import type { Picture } from '../../ffmpeg/picture/picture';
import { isSameSize } from '../../model/geometry';
import { notice, type Notice } from '../../model/notices';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { pixelsOf } from '../../plan/picture/source-pixels';

const COLOUR_COUNTS = [256, 64, 16, 4];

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

  const counts = COLOUR_COUNTS.filter((count) => count < (plan.colourLimit?.colours ?? Infinity));
  const withPalette = { ...plan, encoder: PALETTE_PNG, pixelFormat: PALETTE_PNG.pixelFormat(pixelsOf(source)) };
  for (const [index, colours] of counts.entries()) {
    const reduced = await encodePicture(
      picture,
      { ...withPalette, colourLimit: { colours, dithers: false } },
      tags,
      context,
    );
    if (reduced.sizeBytes > source.sizeBytes) continue;
    return { ...reduced, encodes: 2 + index, notices: [notice('coloursReduced', { colours })] };
  }
  return { ...planned, encodes: 1 + counts.length };
}
