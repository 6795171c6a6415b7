import { rgbProfile } from '../../containers/icc/profile';
import { colourSpaceOf } from '../../containers/icc/tags';
import type { SourceContext } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import { profileFor } from '../../metadata/image/profile';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { pixelsOf, uprightSizeOf } from '../../plan/picture/source-pixels';
import { openFrame } from '../video/open-frame';
import { flattenOn } from './alpha';
import { cutOut, type Decoded } from './cut-out';
import { framed, wholeView } from './framing';
import { openHeif } from './open-heif';
import { openStill } from './open-still';
import type { Picture } from './picture';

const WHITE = 255;

async function decode(plan: PicturePlan, context: SourceContext): Promise<Decoded> {
  const { source } = plan.request;
  const { image } = source;
  if (!image) {
    const { hasAlpha } = pixelsOf(source);
    return {
      ...(await openFrame(plan.request, context)),
      view: wholeView(uprightSizeOf(source)),
      chromaStep: 1,
      hasAlpha,
    };
  }
  const bytes = await readWhole(context.input, context);
  const { container } = image;
  if (container === 'heic' || container === 'avif') return openHeif(bytes, image, context);
  return openStill(bytes, { ...image, container }, plan, context);
}

function outputProfile({ icc, hdr }: Decoded, { pixelFormat, keepsPalette }: PicturePlan): Uint8Array | undefined {
  // Tone mapping ends in sRGB, which needs no profile.
  if (!icc || hdr) return undefined;
  const staysGrey = pixelFormat.startsWith('gray') && !keepsPalette;
  if (!staysGrey) return rgbProfile(icc);
  return colourSpaceOf(icc) === 'GRAY' ? icc : undefined;
}

/** The source with the plan's edits, and the profile that its output needs. */
export async function openPicture(plan: PicturePlan, context: SourceContext): Promise<Picture> {
  const decoded = await decode(plan, context);
  const view = framed(decoded.view, plan.framing, uprightSizeOf(plan.request.source));
  const icc = profileFor(outputProfile(decoded, plan), plan.request.tags);
  const picture = cutOut({ ...decoded, view, icc }, plan.size);
  return plan.flattens ? { ...picture, filters: [...picture.filters, flattenOn(WHITE)], hasAlpha: false } : picture;
}
