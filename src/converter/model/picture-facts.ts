export type ImageContainer = 'jpeg' | 'png' | 'webp' | 'tiff' | 'bmp' | 'heic' | 'avif';

/** What the planner needs to know about a still picture's file. */
export interface ImageFacts {
  container: ImageContainer;
  /** The EXIF orientation, 1 to 8. Always 1 for HEIF, which states its own transforms. */
  orientation: number;
  hasAlpha: boolean;
  isGrey: boolean;
  isCmyk?: boolean;
  /** Bits per sample. */
  depth: number;
  /** An animated PNG or WebP, of which only the first frame is converted. */
  animated: boolean;
  hasGainMap?: boolean;
  /** A stored pixel's width over its height, where a scan or a fax has pixels that aren't square. */
  pixelAspect?: number;
  /** The quality at which a JPEG was saved, going by its first table. */
  quality?: number;
  /** The bytes of a HEIF's main picture, without the video of a motion photo. */
  codedBytes?: number;
  /** What the decoder holds for each pixel. */
  bytesPerPixel: number;
}

/** What trial encodes of a part of a picture showed. */
export interface PictureSample {
  expectedBytes: number;
}
