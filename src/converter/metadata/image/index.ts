import { viewOf } from '../../containers/bytes';
import { readItems, type HeifFile } from '../../containers/heif/items';
import { monitorIn } from '../../containers/icc/monitor';
import { sniffImage } from '../../containers/sniff';
import type { ImageContainer } from '../../model/picture-facts';
import type { Metadata } from '../../model/types';
import { mergeTags } from '../keys';
import type { FoundBlocks, PictureTags, SiftedFile } from './blocks';
import { orientationIn, readExif } from './exif/read';
import { withExifRows } from './exif/write';
import { siftHeif } from './heif';
import { takeInventory } from './inventory';
import { readIptc } from './iptc';
import { siftJpeg } from './jpeg/file';
import { siftPng } from './png/file';
import { isProfile } from './profile';
import { copySieve, DROP_ALL, type Sieve } from './sieve';
import { siftTiff } from './tiff';
import { siftWebp } from './webp';
import { readXmpPacket } from './xmp/read';
import { withXmpRows } from './xmp/sift';

export { profileFor } from './profile';

export type TaggedContainer = Exclude<ImageContainer, 'bmp'>;

export interface ImageTags {
  metadata: Metadata;
  /** EXIF's, from 1 to 8. In HEIF it only repeats the transforms. */
  orientation: number;
  icc?: Uint8Array;
  hasGainMap?: boolean;
}

const siftHeifBytes = (bytes: Uint8Array, sieve: Sieve): SiftedFile => siftHeif(readItems(bytes), sieve);

const SIFTERS: Record<TaggedContainer, (bytes: Uint8Array, sieve: Sieve) => SiftedFile> = {
  jpeg: siftJpeg,
  png: siftPng,
  webp: siftWebp,
  tiff: siftTiff,
  heic: siftHeifBytes,
  avif: siftHeifBytes,
};

function factsIn({ exif, xmp, moreXmp = [], iptc, icc, text = {} }: FoundBlocks): Metadata {
  const fromXmp = [...(xmp ? [xmp] : []), ...moreXmp].map(readXmpPacket);
  const facts = mergeTags(readExif(exif), ...fromXmp, iptc ? readIptc(iptc) : {}, text);
  // Without a date of capture, the best that there is stands in.
  return mergeTags(facts, { date: facts.digitized ?? facts.modified, monitor: icc && monitorIn(icc) });
}

function readTags(sift: (sieve: Sieve) => SiftedFile): ImageTags {
  const inventory = takeInventory();
  const { blocks, hasGainMap } = sift(inventory);
  const facts = factsIn(blocks);
  const metadata = mergeTags(facts, inventory.rowsBeside(facts));
  return { metadata, orientation: orientationIn(blocks.exif), icc: blocks.icc, hasGainMap };
}

/** Reads a whole file. One that is no picture with tags has none. */
export function readImageTags(bytes: Uint8Array): ImageTags {
  const container = sniffImage(bytes);
  if (!container || container === 'bmp') return { metadata: {}, orientation: 1 };
  return readTags((sieve) => SIFTERS[container](bytes, sieve));
}

export const readHeifTags = (file: HeifFile): ImageTags => readTags((sieve) => siftHeif(file, sieve));

/** Any row that the sifted file doesn't state is written in its usual place. */
function writeWithRows({ blocks, write }: SiftedFile, wanted: Metadata, icc: Uint8Array | undefined): Uint8Array[] {
  const stated = factsIn(blocks);
  const added = Object.fromEntries(Object.entries(mergeTags(wanted)).filter(([key, text]) => stated[key] !== text));
  return write({ exif: withExifRows(blocks.exif, added), xmp: withXmpRows(blocks.xmp, added), icc }, added);
}

/**
 * The parts of a copy of a file with the rows `own`, in which only what differs from `metadata` changes.
 * `icc` is for a file that has no profile of its own.
 */
export function copyWithTags(
  container: TaggedContainer,
  bytes: Uint8Array,
  own: Metadata,
  { metadata, icc }: PictureTags,
): Uint8Array[] {
  const sifted = SIFTERS[container](bytes, copySieve(own, metadata));
  return writeWithRows(sifted, metadata, sifted.blocks.icc ?? icc);
}

/** Containers pad profiles, and libpng ignores one that is longer than its header says. */
const withoutPadding = (icc: Uint8Array): Uint8Array =>
  isProfile(icc) ? icc.subarray(0, viewOf(icc).getUint32(0)) : icc;

/** The parts of a file with an encoder's pixels and exactly these tags. */
export function writeImageTags(container: TaggedContainer, encoded: Uint8Array, tags: PictureTags): Uint8Array[] {
  return writeWithRows(SIFTERS[container](encoded, DROP_ALL), tags.metadata, tags.icc && withoutPadding(tags.icc));
}
