import type { TiffTree } from '../../containers/tiff';
import type { Metadata } from '../../model/types';

/** The metadata of a picture as its container stores it. */
export interface TagBlocks {
  exif: TiffTree;
  xmp?: Uint8Array;
  icc?: Uint8Array;
}

export interface FoundBlocks extends TagBlocks {
  /** A JPEG's further packets. */
  moreXmp?: Uint8Array[];
  iptc?: Uint8Array;
  /** Facts that the container holds itself: its print resolution, a JPEG's comment and a PNG's text. */
  text?: Partial<Metadata>;
}

/** A picture's file, less what a sieve held back. */
export interface SiftedFile {
  blocks: FoundBlocks;
  hasGainMap?: boolean;
  /** The file's parts, with these blocks in place of its own. `added` are the rows that the file lacked. */
  write(blocks: TagBlocks, added: Metadata): Uint8Array[];
}

/** All that an encoded picture says besides its pixels. */
export interface PictureTags {
  metadata: Metadata;
  icc?: Uint8Array;
}
