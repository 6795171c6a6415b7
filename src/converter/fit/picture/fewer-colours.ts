import { PALETTE_PNG } from '../../codecs/picture';
import type { SourceContext } from '../../engine/context';
import { encodePicture, type Encoded } from '../../ffmpeg/picture/encode';
import type { Picture } from '../../ffmpeg/picture/picture';
import { isSameSize } from '../../model/geometry';
import { applicable, notice, type Notice } from '../../model/notices';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { pixelsOf } from '../../plan/picture/source-pixels';

const COLOUR_COUNTS = [256, 64, 16, 4];

/** Resizing blends new shades into flat graphics, which can make a PNG of fewer pixels the larger file. */
export async function encodeNoLarger(
  picture: Picture,
  plan: PicturePlan,
  context: SourceContext,
): Promise<Encoded & { encodes: number; notices: Notice[] }> {
  const { source, tags } = plan.request;
  const isResizedPng = source.format === 'png' && plan.format.id === 'png' && !isSameSize(plan.size, plan.framing.size);
  let result = { ...(await encodePicture(picture, plan, tags, context)), encodes: 1, notices: applicable([]) };

  for (const colours of COLOUR_COUNTS.filter((count) => count < (plan.colourLimit?.colours ?? Infinity))) {
    if (!isResizedPng || result.sizeBytes <= source.sizeBytes) break;
    const pixelFormat = PALETTE_PNG.pixelFormat(pixelsOf(source));
    const encoding = { ...plan, encoder: PALETTE_PNG, pixelFormat, colourLimit: { colours, dithers: false } };
    const notices = [notice('coloursReduced', { colours })];
    result = { ...(await encodePicture(picture, encoding, tags, context)), encodes: result.encodes + 1, notices };
  }
  return result;
}
