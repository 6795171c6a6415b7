import { encoderFor, PALETTE_PNG, PNG } from '../../codecs/picture';
import type { ColourLimit, Encoding } from '../../codecs/picture/encoder';
import { checkPixels } from '../../containers/guards';
import { failure } from '../../model/failure';
import type { ImageFormat } from '../../model/formats';
import { framingOf, isSameSize, sizeAt, withShortSide, type Framing } from '../../model/geometry';
import { applicable } from '../../model/notices';
import type { PictureContent, PictureSample } from '../../model/picture-facts';
import type { Facts, PlanBase, PlanRequest } from '../../model/plan';
import { qualityLevelOf } from '../../model/recipe';
import type { ConversionRequest } from '../../model/request';
import type { Size } from '../../model/types';
import { ceilingFor, pictureTargetTooSmall, type Ceiling } from './ceiling';
import { planCopy } from './copy';
import { summarise } from './estimate';
import { copyDecoding, withinLimits, type Decoding } from './limits';
import { copyNotices, encodeNotices } from './notices';
import { colourLimitFor, FROM_LOSSLESS_QUALITY, PICTURE_PRESETS, qualityFor } from './quality';
import { pixelsOf, uprightSizeOf } from './source-pixels';

export interface PicturePlan extends Omit<PlanBase, 'memoryBytes'>, Encoding, Decoding {
  kind: 'picture';
  format: ImageFormat;
  framing: Framing;
  flattens: boolean;
  /** The source's own palette is written again, entry for entry. */
  keepsPalette?: boolean;
  /** Set where the size and quality are the most that a search may use. */
  ceiling?: Ceiling;
}

/** The search reads stored pixels, and so can come out a little over the sample's encode. */
const SAMPLE_MARGIN = 1.02;

function wantedSize(
  { recipe: { size, resolution } }: ConversionRequest,
  framing: Framing,
  content: PictureContent,
): Size {
  return size.kind === 'preset' && resolution.kind === 'auto' && content === 'photo'
    ? withShortSide(framing.size, PICTURE_PRESETS[size.preset].shortSides[0])
    : sizeAt(resolution, framing.size);
}

/** A preset for a lossless format means a palette, which only PNG is given. */
function presetColours(
  { source, recipe: { size } }: ConversionRequest,
  format: ImageFormat,
  content: PictureContent,
): ColourLimit | undefined {
  if (size.kind !== 'preset' || format.lossy) return undefined;
  if (format.id === 'png') return colourLimitFor(PICTURE_PRESETS[size.preset].colours[content], content);
  const { hasAlpha, depth } = pixelsOf(source);
  const fix = { format: hasAlpha || depth < 8 ? 'png' : 'jpeg' } as const;
  throw failure('presetUnsupported', { format: format.label, field: 'size', fix });
}

function keepsFullChroma({ source, recipe }: ConversionRequest, ceiling?: Ceiling, sample?: PictureSample): boolean {
  const { chromaStep, isGrey } = pixelsOf(source);
  if (chromaStep > 1 || isGrey) return false;
  if (ceiling) return (sample?.fullChromaBytes ?? Infinity) <= ceiling.bytes;
  return recipe.size.kind === 'same' || (qualityLevelOf(recipe) ?? 0) >= FROM_LOSSLESS_QUALITY;
}

export function planPicture(request: PlanRequest, format: ImageFormat, facts: Facts): PicturePlan {
  const { source, edit, recipe } = request;
  const { limits } = facts.capabilities;
  const sample = facts.sample?.picture;
  const content = sample?.content ?? 'photo';
  const colourLimit = presetColours(request, format, content);
  const encoder = colourLimit ? PALETTE_PNG : encoderFor(format.id, facts.capabilities);
  if (!encoder) throw failure('formatUnavailable', { format: format.label, field: 'format' });

  checkPixels(uprightSizeOf(source));
  const framing = framingOf(uprightSizeOf(source), edit);
  const pixels = pixelsOf(source);
  const base = {
    kind: 'picture' as const,
    request,
    facts,
    format,
    framing,
    encoder,
    quality: qualityFor(request, encoder),
    pixelFormat: encoder.pixelFormat(pixels),
    flattens: pixels.hasAlpha && !format.keepsAlpha,
  };
  const copy = recipe.size.kind === 'same' && planCopy(request);
  if (copy)
    return {
      ...base,
      ...copyDecoding(source, limits),
      size: framing.size,
      summary: copy,
      notices: copyNotices(request),
    };

  const { shrinking, ...fitted } = withinLimits(base, wantedSize(request, framing, content), limits);
  const ceiling = format.lossy ? ceilingFor(request, fitted.size, content) : undefined;
  const leastBytes = sample?.leastBytes ?? 0;
  if (ceiling?.isStrict && leastBytes > ceiling.bytes) throw pictureTargetTooSmall(leastBytes * SAMPLE_MARGIN, ceiling);

  const keepsPalette =
    encoder === PNG && source.image?.hasPalette && !source.image.pixelAspect && isSameSize(fitted.size, framing.size);
  const plan = {
    ...base,
    ...fitted,
    colourLimit,
    ceiling,
    ...(keepsFullChroma(request, ceiling, sample) && { pixelFormat: encoder.fullChromaFormat ?? base.pixelFormat }),
    ...(keepsPalette && { keepsPalette, encoder: PALETTE_PNG, pixelFormat: 'gray' }),
  };
  return { ...plan, summary: summarise(plan), notices: applicable([shrinking, ...encodeNotices(plan)]) };
}
