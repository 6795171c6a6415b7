import { PNG, WEBP } from '../../codecs/picture';
import { TYPICAL_SCALE_EXPONENT, type Encoding } from '../../codecs/picture/encoder';
import { HEIC_ENCODERS } from '../../codecs/picture/heic';
import { JPEG } from '../../codecs/picture/jpeg';
import { framingOf } from '../../model/geometry';
import type { ImageFacts } from '../../model/picture-facts';
import type { PlanBase, PlanSummary } from '../../model/plan';
import type { ConversionRequest } from '../../model/request';
import type { SourceMedia } from '../../model/source';
import { AIM, type Ceiling } from './ceiling';

/** What a source of each kind spends on a pixel of a typical photo. Only JPEG states its quality. */
function typicalDensity({ container, quality = 90 }: ImageFacts): number | undefined {
  const heic = HEIC_ENCODERS[0].density(95);
  const lossy = { jpeg: 1.1 * JPEG.density(quality), webp: WEBP.density(80), heic, avif: 0.6 * heic };
  // TIFF and BMP are mostly uncompressed, so their size says nothing.
  return { ...lossy, png: PNG.density(100), tiff: undefined, bmp: undefined }[container];
}

/** How many times a typical photo's bytes this picture needs, going by what its own file spends. */
function detailOf({ image, sizeBytes }: SourceMedia, pixels: number): number {
  const typical = image && !image.animated && typicalDensity(image);
  return typical ? Math.min(6, (image.codedBytes ?? sizeBytes) / pixels / typical) : 1;
}

/** The expected size of an encode until it is sampled, from facts that the probe has already. */
export function roughBytes({ source, edit }: ConversionRequest, { encoder, size, quality }: Encoding): number {
  const upright = { width: source.width ?? size.width, height: source.height ?? size.height };
  const framed = framingOf(upright, edit).size;
  const isLossless = !encoder.search;
  // A lossless file spends most of its bytes on grain, so detail shows less in it, and the other way round.
  const power = isLossless === (source.format === 'png') ? 1 : 0.5;
  const detail = detailOf(source, upright.width * upright.height) ** power;
  const shrinking = (size.width / framed.width) ** (isLossless ? 1.9 : TYPICAL_SCALE_EXPONENT);
  return Math.ceil(framed.width * framed.height * encoder.density(quality) * detail * shrinking);
}

export function summarise(plan: Encoding & Pick<PlanBase, 'request' | 'facts'> & { ceiling?: Ceiling }): PlanSummary {
  const { request, facts, size, ceiling } = plan;
  const { fullBytes = roughBytes(request, plan), leastBytes = 0 } = facts.sample?.picture ?? {};
  if (!ceiling) return { isCopy: false, size, estimatedBytes: fullBytes };

  const isSampled = facts.sample?.picture?.fullBytes !== undefined;
  const fits = fullBytes <= ceiling.bytes && (isSampled || !ceiling.isStrict);
  return {
    isCopy: false,
    size,
    mayShrink: ceiling.scales.length > 1 && !(fits && isSampled),
    estimatedBytes: fits ? fullBytes : Math.max(leastBytes, Math.round(AIM * ceiling.bytes)),
  };
}
