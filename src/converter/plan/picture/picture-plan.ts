import { encoderFor } from '../../codecs/picture';
import type { Encoding } from '../../codecs/picture/encoder';
import { checkPixels } from '../../containers/guards';
import type { EditSpec } from '../../model/edit';
import { failure, Failure } from '../../model/failure';
import type { ImageFormat } from '../../model/formats';
import { areaOf, framingOf, scaleSize, sizeAt, type Framing } from '../../model/geometry';
import { applicable, notice } from '../../model/notices';
import type { ImageFacts } from '../../model/picture-facts';
import type { Facts, PlanBase, PlanRequest } from '../../model/plan';
import { qualityLevelOf, targetBytesOf } from '../../model/recipe';
import type { ConversionRequest } from '../../model/request';
import type { Size } from '../../model/types';
import { planCopy } from './copy';
import { estimateBytes } from './estimate';

export const DEFAULT_IMAGE_QUALITY = 85;

type Pixels = Pick<ImageFacts, 'hasAlpha' | 'isGrey' | 'depth' | 'bytesPerPixel'>;

export interface PicturePlan extends PlanBase, Encoding {
  kind: 'picture';
  format: ImageFormat;
  /** The pixel format in which the picture waits between the passes of a size search. */
  storedFormat: string;
  /** A JPEG is decoded at 1 / 2^lowres of its size. */
  lowres: number;
  /** In pixels of the picture as it is decoded; scaling comes after it. */
  framing: Framing;
  flattens: boolean;
}

const MAX_LOWRES = 3;
const FLATTEN_BYTES_PER_PIXEL = 10;

function pixelsOf({ source }: ConversionRequest): Pixels {
  return source.image ?? { hasAlpha: source.format === 'gif', isGrey: false, depth: 8, bytesPerPixel: 4 };
}

function shrinkCrop(edit: EditSpec, divisor: number): EditSpec {
  if (!edit.crop || divisor === 1) return edit;
  const { x, y, w, h } = edit.crop;
  const [left, top] = [Math.floor(x / divisor), Math.floor(y / divisor)];
  return { ...edit, crop: { x: left, y: top, w: Math.ceil(w / divisor), h: Math.ceil(h / divisor) } };
}

export function planPicture(request: PlanRequest, format: ImageFormat, facts: Facts): PicturePlan {
  const { source, edit, recipe } = request;
  const { capabilities } = facts;
  const encoder = encoderFor(format.id, capabilities);
  if (!encoder) throw failure('formatUnavailable', { format: format.label, field: 'format' });

  const upright = { width: source.width ?? 0, height: source.height ?? 0 };
  checkPixels(upright);
  const framing = framingOf(upright, edit);
  const size = sizeAt(recipe.resolution, framing.size);
  const pixels = pixelsOf(request);
  const flattens = pixels.hasAlpha && !format.keepsAlpha;
  const pixelFormat = encoder.pixelFormat(pixels);
  // A photo's own layout is under half the size of RGB, and much faster to scale.
  const isPhoto = ['jpeg', 'heic', 'avif'].includes(source.format) && !pixels.hasAlpha;
  const plan = {
    kind: 'picture' as const,
    request,
    facts,
    notices: applicable([
      flattens && notice('transparencyFlattened'),
      source.image?.animated && notice('animationDropped'),
    ]),
    format,
    encoder,
    size,
    quality: qualityLevelOf(recipe) ?? DEFAULT_IMAGE_QUALITY,
    pixelFormat,
    storedFormat: isPhoto ? 'yuvj420p' : pixelFormat,
    flattens,
  };
  const copy = recipe.size.kind === 'same' && planCopy(request);
  if (copy) {
    // A copy is decoded only to check it. Some JPEGs can't be decoded smaller, so that is a last resort.
    const fits = 2 * pixels.bytesPerPixel * areaOf(upright) <= capabilities.limits.memoryBytes;
    return { ...plan, summary: copy, framing, lowres: fits ? 0 : MAX_LOWRES };
  }
  if (Math.max(size.width, size.height) > encoder.maxSide) {
    throw failure('sideTooLong', { format: format.label, maxSide: encoder.maxSide, field: 'resolution' });
  }

  /** The least reduction at which a result of this size fits in memory, without losing detail that it would show. */
  const lowresFor = (result: Size): number | undefined => {
    // Turning the picture holds a second copy of it.
    const decoding = 2 * pixels.bytesPerPixel + (flattens ? FLATTEN_BYTES_PER_PIXEL : 0);
    const encodingBytes = result.width * result.height * encoder.bytesPerPixel;
    const most = source.format === 'jpeg' ? Math.min(MAX_LOWRES, Math.log2(framing.size.width / result.width)) : 0;
    for (let lowres = 0; lowres <= most; lowres++) {
      const decodingBytes = (upright.width * upright.height * decoding) / 4 ** lowres;
      if (decodingBytes + encodingBytes <= capabilities.limits.memoryBytes) return lowres;
    }
    return undefined;
  };
  const lowres = lowresFor(size);
  if (lowres === undefined) throw tooLarge(size, (smaller) => lowresFor(smaller) !== undefined);

  const divisor = 2 ** lowres;
  const decoded = { width: Math.ceil(upright.width / divisor), height: Math.ceil(upright.height / divisor) };
  const targetBytes = targetBytesOf(recipe);
  const mayShrink = targetBytes !== undefined && recipe.resolution.kind === 'auto';
  const summary = { isCopy: false, size, mayShrink, estimatedBytes: targetBytes ?? estimateBytes(request, plan) };
  return { ...plan, summary, lowres, framing: framingOf(decoded, shrinkCrop(edit, divisor)) };
}

function tooLarge(size: Size, fits: (size: Size) => boolean): Failure {
  const smaller = [0.9, 0.75, 0.5, 0.35, 0.25, 0.12].map((factor) => scaleSize(size, factor)).find(fits);
  return failure('pictureOverMemory', { width: smaller?.width, field: 'resolution' });
}
