import type { ImageEncoder } from '../../codecs/picture/encoder';
import { failure } from '../../model/failure';
import type { ImageFormat } from '../../model/formats';
import { areaOf, fitWithin, isSameSize, scaleSize, type Framing } from '../../model/geometry';
import { notice, type Notice } from '../../model/notices';
import type { EngineLimits } from '../../model/ports';
import type { ConversionRequest } from '../../model/request';
import type { SourceMedia } from '../../model/source';
import type { Size } from '../../model/types';
import { pixelsOf, uprightSizeOf } from './source-pixels';

/** How a picture is read so that it fits in memory. */
export interface Decoding {
  /** A JPEG is decoded at 1 / 2^lowres of its size. */
  lowres: number;
  memoryBytes: number;
}

interface Work {
  request: ConversionRequest;
  format: ImageFormat;
  encoder: ImageEncoder;
  framing: Framing;
}

const MAX_LOWRES = 3;
/** What each step holds for a pixel, besides the decoder and the encoder. */
const STEP_BYTES = { flatten: 13, resizeAlpha: 24, splitSamples: 3, toneMap: 15 };
const SMALLER_SCALES = [0.9, 0.75, 0.6, 0.5, 0.35, 0.25, 0.12];

function memoryFor({ request: { source }, format, encoder, framing }: Work, result: Size, lowres: number): number {
  const { bytesPerPixel, hasAlpha, chromaStep, depth, hdr } = pixelsOf(source);
  const flattening = hasAlpha && !format.keepsAlpha ? STEP_BYTES.flatten : 0;
  const weighting = hasAlpha && format.keepsAlpha && !isSameSize(result, framing.size) ? STEP_BYTES.resizeAlpha : 0;
  const cropping = framing.crop && chromaStep > 1 ? STEP_BYTES.splitSamples * Math.ceil(depth / 8) : 0;
  const editing = areaOf(framing.size) * (flattening + weighting + cropping);
  const decoding = areaOf(uprightSizeOf(source)) * bytesPerPixel;
  // Turning holds a second copy of the result, and the app and FFmpeg each hold the file.
  const finishing =
    encoder.bytesPerPixel + Math.min(bytesPerPixel, encoder.bytesPerPixel) + weighting + (hdr ? STEP_BYTES.toneMap : 0);
  return (decoding + editing) / 4 ** lowres + areaOf(result) * finishing + (source.image ? 2 * source.sizeBytes : 0);
}

/** The least reduction at which a result of this size fits in memory, without losing detail that it would show. */
function decodingFor(work: Work, result: Size, limits: EngineLimits): Decoding | undefined {
  const spare = Math.log2((work.framing.size.width + 1) / result.width);
  const most = work.request.source.format === 'jpeg' ? Math.min(MAX_LOWRES, spare) : 0;
  for (let lowres = 0; lowres <= most; lowres++) {
    const memoryBytes = memoryFor(work, result, lowres);
    if (memoryBytes <= limits.memoryBytes) return { lowres, memoryBytes };
  }
  return undefined;
}

/** A copy is decoded only to check it. Some JPEGs can't be decoded smaller, so that is a last resort. */
export function copyDecoding(source: SourceMedia, limits: EngineLimits): Decoding {
  const decodedBytes = pixelsOf(source).bytesPerPixel * areaOf(uprightSizeOf(source));
  const lowres = 2 * decodedBytes <= limits.memoryBytes ? 0 : MAX_LOWRES;
  return { lowres, memoryBytes: decodedBytes / 4 ** lowres + 2 * source.sizeBytes };
}

/** The wanted size, which Auto shrinks to what the format and the memory hold. Any other choice is kept or refused. */
export function withinLimits(
  work: Work,
  wanted: Size,
  limits: EngineLimits,
): Decoding & { size: Size; shrinking?: Notice } {
  const { maxSide } = work.encoder;
  const format = work.format.label;
  const isAuto = work.request.recipe.resolution.kind === 'auto';
  const held = fitWithin(wanted, { width: maxSide, height: maxSide });
  const isTooLong = !isSameSize(held, wanted);
  const refusal = { field: 'resolution', fix: { resolution: { kind: 'auto' } } } as const;
  if (isTooLong && !isAuto) throw failure('sideTooLong', { format, maxSide, ...refusal });

  const whole = decodingFor(work, held, limits);
  if (whole)
    return { ...whole, size: held, shrinking: isTooLong ? notice('shrunkForFormat', { format, ...held }) : undefined };
  for (const scale of SMALLER_SCALES) {
    const size = scaleSize(held, scale);
    const decoding = decodingFor(work, size, limits);
    if (decoding && !isAuto) throw failure('pictureOverMemory', { width: size.width, ...refusal });
    if (decoding) return { ...decoding, size, shrinking: notice('pictureShrunkForMemory', size) };
  }
  throw failure('pictureOverMemory', {});
}
