import type { Metadata } from '../../model/types';

/** The metadata of a picture as its container stores it. */
export interface TagBlocks {
  /** Starts at the TIFF header. */
  exif?: Uint8Array;
  xmp?: Uint8Array;
  icc?: Uint8Array;
  /** Facts that the container holds itself: its print resolution, and a PNG's text. */
  text?: Partial<Metadata>;
}

export interface FoundBlocks extends TagBlocks {
  /** A JPEG's whole APP13 segment. */
  iptc?: Uint8Array;
}

export type NewBlocks = TagBlocks & Pick<PictureTags, 'asStored'>;

/** All that a written picture says besides its pixels. */
export interface PictureTags {
  metadata: Metadata;
  icc?: Uint8Array;
  /** Only for pixels that are copied as stored; encoded ones are upright. */
  orientation?: number;
  /** The pixels are the source's own, so what its container says of their colours holds. FFmpeg's word doesn't. */
  asStored?: boolean;
}

export const CM_PER_INCH = 2.54;

/** Nearly every picture says 72, which means nothing. */
export const dpiOf = (perInch: number): string | undefined =>
  Math.round(perInch) === 72 ? undefined : String(Math.round(perInch));
