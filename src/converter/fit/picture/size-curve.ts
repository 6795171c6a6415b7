import { clamp, interpolate } from '../../../utils/numbers';
import { TYPICAL_SCALE_EXPONENT } from '../../codecs/picture/encoder';

/** `scale` is the picture's share of its full width. */
export interface Choice {
  scale: number;
  quality: number;
}

/** The size of one encode, without tags and profile. */
export interface ImagePoint extends Choice {
  bytes: number;
}

export type SizeCurve = (scale: number, quality: number) => number;

export const typicalCurve =
  (typicalBytes: (quality: number) => number): SizeCurve =>
  (scale, quality) =>
    typicalBytes(quality) * scale ** TYPICAL_SCALE_EXPONENT;

/**
 * Bends a typical photo's sizes to pass through this picture's samples. Full-size samples speak only for the full
 * size: there the encoder's blocks line up with those of an earlier compression, which makes the curve uneven.
 */
export function fitCurve(typical: SizeCurve, samples: ImagePoint[]): SizeCurve {
  const excess = ({ scale, quality, bytes }: ImagePoint): number => Math.log(bytes / typical(scale, quality));
  const along = (points: ImagePoint[], axis: (point: ImagePoint) => number): number[][] =>
    points.map((point) => [axis(point), excess(point)]).sort(([a], [b]) => a - b);
  const [full, shrunken] = [samples.filter(({ scale }) => scale === 1), samples.filter(({ scale }) => scale < 1)];
  const byQuality = along(full, ({ quality }) => quality);
  const byScale = along(shrunken, ({ scale }) => Math.log(scale));

  return (scale, quality) => {
    if (scale < 1 && byScale.length) {
      // Far under the smallest sample, its slope says little.
      const logScale = Math.max(Math.log(scale), byScale[0][0] - 0.5);
      return typical(scale, quality) * Math.exp(interpolate(byScale, logScale));
    }
    if (!byQuality.length) return typical(scale, quality);
    const sampled = clamp(quality, byQuality[0][0], byQuality[byQuality.length - 1][0]);
    return typical(scale, quality) * Math.exp(interpolate(byQuality, sampled));
  };
}

/** Predicts bytes from the curve, corrected by the measured points nearest to the question. */
export function predictBytes(curve: SizeCurve, points: ImagePoint[], scale: number, quality: number): number {
  const distance = (point: ImagePoint): number =>
    Math.abs(Math.log(point.scale / scale)) * 1000 + Math.abs(point.quality - quality);
  const [near, ...others] = [...points].sort((a, b) => distance(a) - distance(b));
  if (!near) return curve(scale, quality);

  const expected = (point: Omit<ImagePoint, 'bytes'>): number =>
    Math.log(curve(point.scale, point.quality) / curve(near.scale, near.quality));
  const measured = (point: ImagePoint): number => Math.log(point.bytes / near.bytes);
  // A second point shows how much steeper this picture is than the curve, in quality or in scale.
  const peers = others.filter((point) => (point.scale === near.scale) === (scale === near.scale));
  const peer = peers.find((point) => (point.quality - quality) * (near.quality - quality) < 0) ?? peers[0];
  const steepness = peer && expected(peer) ? clamp(measured(peer) / expected(peer), 0.3, 3) : 1;
  return near.bytes * Math.exp(steepness * expected({ scale, quality }));
}
