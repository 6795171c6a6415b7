import type { PictureSample } from './picture-facts';
import type { SoundSample } from './sound-sample';

/** What a few small frames of a video showed about its content. */
export interface FootageSample {
  /** The cost of a frame on its own. */
  keyBitsPerPixel: number;
  /** The cost of a frame that follows another. */
  nextBitsPerPixel: number;
  /** How well a frame survives being halved in size, in dB. Low means sharp. */
  halvedPsnr: number;
  /** The kept part starts black or still, and then moves. */
  opensStill?: boolean;
}

/** What small trial encodes showed about a source. Where a part is missing, planners assume ordinary content. */
export interface ContentSample {
  footage?: FootageSample;
  /** The bits that a short real encode at the planned quality took, over those of ordinary footage. */
  videoDemand?: number;
  picture?: PictureSample;
  /** What a GIF would take at its full size and frame rate. */
  gif?: { largestBytes: number };
  /** By stream index. */
  sound?: Record<number, SoundSample>;
}
