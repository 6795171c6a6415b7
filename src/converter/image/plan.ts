import { ConversionError } from '../errors';
import { formatOf, type ImageFormat } from '../formats';
import { fitWithin, isAutoSize, planFraming, scaleSize } from '../geometry';
import type { Capabilities } from '../pipeline';
import type { ConversionRequest, EditSpec, PlanSummary, Size } from '../types';
import { FLATTEN_ON_WHITE } from '../video/colour';
import type { Encoding } from './command';
import { encoderFor } from './encoders';
import { estimateBytes } from './estimate';
import type { ImageFacts } from './facts';
import { checkPixels } from './guards';

export const DEFAULT_IMAGE_QUALITY = 85;

type Pixels = Pick<ImageFacts, 'hasAlpha' | 'isGrey' | 'depth' | 'bytesPerPixel'>;

export interface ImagePlan extends Encoding {
  format: ImageFormat;
  /** Only the tags change. */
  isCopy: boolean;
  /** The pixel format in which the picture waits between the passes of a size search. */
  storedFormat: string;
  /** A JPEG is decoded at 1 / 2^lowres of its size. */
  lowres: number;
  /** Take the upright picture through the user's edits; scaling comes after them. */
  filters: string[];
}

const MAX_LOWRES = 3;
const FLATTEN_BYTES_PER_PIXEL = 10;

function pixelsOf({ source }: ConversionRequest): Pixels {
  return source.image ?? { hasAlpha: source.format === 'gif', isGrey: false, depth: 8, bytesPerPixel: 4 };
}

function canCopy({ source, output }: ConversionRequest, isUnedited: boolean): boolean {
  const { image } = source;
  if (!image || !isUnedited || image.animated || image.container !== output.format) return false;
  if (output.quality !== undefined || output.targetSizeBytes !== undefined) return false;
  // Outside JPEG, many viewers ignore the orientation tag.
  return image.container === 'jpeg' || (['png', 'webp'].includes(image.container) && image.orientation === 1);
}

function shrinkCrop(edit: EditSpec, divisor: number): EditSpec {
  if (!edit.crop || divisor === 1) return edit;
  const { x, y, w, h } = edit.crop;
  const [left, top] = [Math.floor(x / divisor), Math.floor(y / divisor)];
  return { ...edit, crop: { x: left, y: top, w: Math.ceil(w / divisor), h: Math.ceil(h / divisor) } };
}

export function planImage(request: ConversionRequest, capabilities: Capabilities): ImagePlan {
  const { source, edit, output } = request;
  const format = formatOf(output.format);
  const encoder = format.kind === 'image' && encoderFor(format.id, capabilities);
  if (!encoder) throw new ConversionError(`This device can't write ${format.label}. Choose another format.`);

  const upright = { width: source.width ?? 0, height: source.height ?? 0 };
  checkPixels(upright);
  const framing = planFraming(upright, edit);
  const size = fitWithin(framing.size, output);
  const pixels = pixelsOf(request);
  const flattens = pixels.hasAlpha && !format.keepsAlpha;
  const isUnedited = !framing.filters.length && size.width === upright.width && size.height === upright.height;
  const pixelFormat = encoder.pixelFormat(pixels);
  // A photo's own layout is under half the size of RGB, and much faster to scale.
  const isPhoto = ['jpeg', 'heic', 'avif'].includes(source.format) && !pixels.hasAlpha;
  const plan = {
    format,
    encoder,
    size,
    quality: output.quality ?? DEFAULT_IMAGE_QUALITY,
    pixelFormat,
    storedFormat: isPhoto ? 'yuvj420p' : pixelFormat,
    isCopy: canCopy(request, isUnedited),
  };
  if (plan.isCopy) {
    // A copy is decoded only to check it. Some JPEGs can't be decoded smaller, so that is a last resort.
    const fits = 2 * pixels.bytesPerPixel * upright.width * upright.height <= capabilities.limits.memoryBytes;
    return { ...plan, lowres: fits ? 0 : MAX_LOWRES, filters: [] };
  }
  if (Math.max(size.width, size.height) > encoder.maxSide) {
    const limit = `${format.label} can't be over ${encoder.maxSide} pixels a side.`;
    throw new ConversionError(`${limit} Choose a lower resolution or another format.`);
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
  const { filters } = planFraming(decoded, shrinkCrop(edit, divisor));
  return { ...plan, lowres, filters: flattens ? [...filters, FLATTEN_ON_WHITE] : filters };
}

function tooLarge(size: Size, fits: (size: Size) => boolean): ConversionError {
  const problem = 'This picture is too large for the memory available.';
  const smaller = [0.9, 0.75, 0.5, 0.35, 0.25, 0.12].map((factor) => scaleSize(size, factor)).find(fits);
  return new ConversionError(smaller ? `${problem} Choose a width of ${smaller.width} pixels or less.` : problem);
}

export function summarizeImage(request: ConversionRequest, capabilities: Capabilities): PlanSummary {
  const plan = planImage(request, capabilities);
  const { isCopy, size } = plan;
  if (isCopy) return { isCopy, size, estimatedBytes: request.source.sizeBytes };
  const { targetSizeBytes } = request.output;
  if (targetSizeBytes === undefined) return { isCopy, size, estimatedBytes: estimateBytes(request, plan) };
  return { isCopy, size, mayShrink: isAutoSize(request.output), estimatedBytes: targetSizeBytes };
}
