import type { Preset } from './recipe';
import type { Colour, Size } from './types';

export type ImageContainer = 'jpeg' | 'png' | 'webp' | 'tiff' | 'bmp' | 'heic' | 'avif';

/** What the planner needs to know about a still picture's file. */
export interface ImageFacts {
  container: ImageContainer;
  /** The EXIF orientation, 1 to 8. Always 1 for HEIF, which states its own transforms. */
  orientation: number;
  /** Before the orientation, and before pixels are made square. */
  storedSize: Size;
  /** A stored pixel's width over its height, where a scan or a fax has pixels that aren't square. */
  pixelAspect?: number;
  hasAlpha: boolean;
  isGrey: boolean;
  isCmyk?: boolean;
  /** A PNG whose pixels are indexes into a list of colours. */
  hasPalette?: boolean;
  /** How many pixels in a row or a column share one colour sample, at most. */
  chromaStep: number;
  /** Bits per sample. */
  depth: number;
  /** Set for PQ and HLG. */
  hdr?: Colour;
  hasGainMap?: boolean;
  /** An animated PNG, WebP or HEIF, of which only the first frame is converted. */
  animated: boolean;
  /** Of a TIFF, of which only the first is converted. */
  pages?: number;
  /** The quality at which a JPEG was saved, going by its first table. */
  quality?: number;
  /** A JPEG of 8-bit, full-range 4:2:0, as phones take. */
  isPlainJpeg?: boolean;
  /** The bytes of a HEIF's main picture, without the video of a motion photo. */
  codedBytes?: number;
  /** What the decoder holds for each pixel. */
  bytesPerPixel: number;
}

/** "flat" is text and flat graphics, and "mixed" is those with photos or gradients among them. */
export type PictureContent = 'photo' | 'mixed' | 'flat';

/** What trial encodes of a picture showed. Sizes are of whole files, and one that can't matter is left out. */
export interface PictureSample {
  content: PictureContent;
  /** With a colour sample for every pixel, at the lowest quality at which that pays. */
  fullChromaBytes?: number;
  /** At the plan's size and quality, which is the most that a size search uses. */
  fullBytes?: number;
  /** At the lowest size and quality that the search may use. */
  leastBytes?: number;
  /** The best PNG preset that fits a target under which the chosen format would blur text. */
  crispPreset?: Preset;
}
