import { clamp } from '../../../utils/numbers';
import type { FootageSample } from '../../model/samples';
import type { VideoTrack } from '../../model/track-facts';
import type { Size } from '../../model/types';

/** What is known of a video's content. */
export interface Footage {
  track: Pick<VideoTrack, 'width' | 'height' | 'frameRate'> & { kbps?: number };
  sample?: FootageSample;
}

const ORDINARY_FOOTAGE: FootageSample = { keyBitsPerPixel: 0.4, nextBitsPerPixel: 0.07, halvedPsnr: 40 };
const MAX_SAMPLED_SIDE = 540;
const SECONDS_PER_KEY_FRAME = 8;

// Fitted to the scale with the best PSNR on twelve clips.
const BEST = { scale: 1.18, atPsnr: 42, maxPsnr: 45, perDecibel: 0.052, exponent: 0.4 };
// Moving footage from a camera looks as good at this much less, and encodes a third faster. Still text does not.
const CAMERA = { scale: 0.8, minMotion: 0.1 };
// Past this, the encoder runs out of coarseness and the picture falls apart, however sharp the source.
const BREAKDOWN = { scale: 3.8, exponent: 0.7 };
// The seconds that follow pay for the first frame, and starve if it takes more than this share of them.
const OPENING = { share: 0.18, repaidInMs: 15_000 };

/** The width of the frames that a sample encodes, as a share of the video's. */
export const sampleShrink = ({ width, height }: Size): number =>
  Math.min(0.5, MAX_SAMPLED_SIDE / Math.min(width, height));

const bitsPerPixelSecond = ({ keyBitsPerPixel, nextBitsPerPixel }: FootageSample, frames = 30): number =>
  nextBitsPerPixel * frames + keyBitsPerPixel / SECONDS_PER_KEY_FRAME;

/** About how many times the bits of ordinary footage the sampled footage needs. A few frames can't show extremes. */
export const demandOf = (sample: FootageSample = ORDINARY_FOOTAGE): number =>
  clamp((bitsPerPixelSecond(sample) / bitsPerPixelSecond(ORDINARY_FOOTAGE)) ** 0.75, 0.4, 3);

/**
 * The share of its width at which a video looks best, where `area` pixels of it get `kbps`. Over 1 means bits to spare.
 * Busy footage wants fewer pixels, and sharp footage, such as a screen's text, wants more.
 */
export function idealScale(
  { track, sample = ORDINARY_FOOTAGE }: Footage,
  area: number,
  frameRate: number,
  kbps: number,
): number {
  const unit = 2 * sampleShrink(track);
  // Frames further apart differ more, so dropping some saves less than their share.
  const frames = track.frameRate * (frameRate / track.frameRate) ** 0.6;
  // A source that managed on few bits is no busier than that, whatever its sampled frames did.
  const sourceKbps = (0.8 * (track.kbps ?? Infinity) * area) / (track.width * track.height);
  const sampledKbps = (bitsPerPixelSecond(sample, frames) * area * unit ** 2) / 1000;
  const supply = kbps / Math.min(sampledKbps, sourceKbps);
  const isCamera = sampledKbps < sourceKbps && sample.nextBitsPerPixel > CAMERA.minMotion * sample.keyBitsPerPixel;
  const sharpness = Math.exp(BEST.perDecibel * (BEST.atPsnr - Math.min(BEST.maxPsnr, sample.halvedPsnr)));
  const best = BEST.scale * (isCamera ? CAMERA.scale : 1) * sharpness * supply ** BEST.exponent;
  return unit * Math.min(best, BREAKDOWN.scale * supply ** BREAKDOWN.exponent);
}

/** How many times its usual bits the first frame gets: a still picture is copied into the frames after it. */
export function openingBoost(
  { size, kbps, durationMs }: { size: Size; kbps: number; durationMs: number },
  { keyBitsPerPixel, nextBitsPerPixel }: FootageSample = ORDINARY_FOOTAGE,
): number {
  const deserved = keyBitsPerPixel / nextBitsPerPixel / 4;
  const spareBits = OPENING.share * kbps * Math.min(durationMs, OPENING.repaidInMs);
  const affordable = spareBits / (keyBitsPerPixel * size.width * size.height);
  return clamp(Math.min(deserved, affordable), 1, 8);
}
