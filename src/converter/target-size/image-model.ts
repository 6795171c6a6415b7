import type { Size } from '../types';

/** One real encode. `bytes` leaves out tags and the profile; `step` counts 10% reductions. */
export interface ImagePoint {
  step: number;
  quality: number;
  bytes: number;
}

export const STEP_SCALE = 0.9;
export const SAMPLE_QUALITIES = [10, 50, 75, 90, 100];
/** Bits per pixel of an ordinary photo as JPEG at those qualities, for when there is no sample. */
const TYPICAL_BITS_PER_PIXEL = [0.3, 0.8, 1.2, 2.1, 5.5];
/** A smaller picture has more detail in each pixel, so bytes fall more slowly than the area. */
const TYPICAL_SCALE_EXPONENT = 1.6;

export const typicalSample = ({ width, height }: Size): number[] =>
  TYPICAL_BITS_PER_PIXEL.map((bits) => (bits * width * height) / 8);

/** The logarithm of the sample's size at any quality. It always rises, even if the sample doesn't. */
function logCurve(sample: number[]): (quality: number) => number {
  const logs = sample.map((_, index) => Math.log(Math.max(1, ...sample.slice(0, index + 1))) + index * 0.01);
  return (quality) => {
    const upper = Math.max(
      1,
      SAMPLE_QUALITIES.findIndex((known) => known >= quality),
    );
    const share = (quality - SAMPLE_QUALITIES[upper - 1]) / (SAMPLE_QUALITIES[upper] - SAMPLE_QUALITIES[upper - 1]);
    return logs[upper - 1] + share * (logs[upper] - logs[upper - 1]);
  };
}

const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Predicts bytes from the sample's curve, corrected by the real encodes nearest to the question. */
export function predictBytes(sample: number[], points: ImagePoint[], step: number, quality: number): number {
  const curve = logCurve(sample);
  const distance = (point: ImagePoint): number => Math.abs(point.step - step) * 100 + Math.abs(point.quality - quality);
  const [near, ...others] = [...points].sort((a, b) => distance(a) - distance(b));
  const logScale = Math.log(STEP_SCALE);
  if (!near) return Math.exp(curve(quality) + TYPICAL_SCALE_EXPONENT * step * logScale);

  const logRatio = (point: ImagePoint): number => Math.log(point.bytes / near.bytes);
  const curveGap = (to: number): number => curve(to) - curve(near.quality);
  const peers = others.filter((point) => point.step === near.step);
  const peer = peers.find((point) => (point.quality - quality) * (near.quality - quality) < 0) ?? peers[0];
  const slope = peer ? clamp(logRatio(peer) / curveGap(peer.quality), 0.2, 5) : 1;
  const resized = others.find((point) => point.step !== near.step);
  const exponent = resized
    ? clamp((logRatio(resized) - slope * curveGap(resized.quality)) / ((resized.step - near.step) * logScale), 1, 3)
    : TYPICAL_SCALE_EXPONENT;
  return near.bytes * Math.exp(slope * curveGap(quality) + exponent * (step - near.step) * logScale);
}
