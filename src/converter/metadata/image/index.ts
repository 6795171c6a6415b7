import { concat, latin1, startsWith, textAt, viewOf } from '../../containers/bytes';
import { checkBlockSize } from '../../containers/guards';
import { PNG_SIGNATURE } from '../../containers/png';
import { isLittleEndian, isTiff } from '../../containers/tiff';
import type { Metadata } from '../../model/types';
import { mergeTags } from '../keys';
import type { FoundBlocks, PictureTags, TagBlocks } from './blocks';
import { findJpegBlocks, replaceJpegBlocks } from './jpeg';
import { findPngBlocks, replacePngBlocks } from './png';
import { readExifBlock, readExifFields, type Orientation } from './read-exif';
import { readIptc } from './read-iptc';
import { readXmpPacket } from './read-xmp';
import { findTiffBlocks, replaceTiffBlocks } from './tiff';
import { findWebpBlocks, replaceWebpBlocks } from './webp';
import { buildExifBlock, exifDirectory } from './write-exif';
import { buildXmpPacket } from './write-xmp';

export { buildExifBlock, buildXmpPacket, type PictureTags };

export interface ImageTags {
  metadata: Metadata;
  orientation: Orientation;
  icc?: Uint8Array;
}

const JPEG_START = '\xff\xd8';
const STAMP_LENGTH = 'YYYY-MM-DD HH:MM:SS'.length;
const REPLACERS = { jpeg: replaceJpegBlocks, png: replacePngBlocks, webp: replaceWebpBlocks };

const isProfile = (icc: Uint8Array): boolean => textAt(icc, 36, 4) === 'acsp';

function findBlocks(bytes: Uint8Array): FoundBlocks {
  if (startsWith(bytes, JPEG_START)) return findJpegBlocks(bytes);
  if (startsWith(bytes, PNG_SIGNATURE)) return findPngBlocks(bytes);
  if (startsWith(bytes, 'RIFF') && textAt(bytes, 8, 4) === 'WEBP') return findWebpBlocks(bytes);
  return isTiff(bytes) ? findTiffBlocks(bytes) : {};
}

/** The best date that there is becomes the date, and the others keep a row only where they differ from it. */
function withOneDate(tags: Metadata): Metadata {
  const { digitized, modified, ...rest } = tags;
  const date: string | undefined = tags.date ?? digitized ?? modified;
  const unlessSame = (other?: string): string | undefined =>
    other?.slice(0, STAMP_LENGTH) === date?.slice(0, STAMP_LENGTH) ? undefined : other;
  return mergeTags(rest, { date, digitized: unlessSame(digitized), modified: unlessSame(modified) });
}

/** Reads the bare blocks that a HEIF file holds. Throws only for a block that is too large. */
export const readTagBlocks = ({ exif, xmp }: TagBlocks): Metadata =>
  withOneDate(mergeTags(exif ? readExifBlock(exif).metadata : {}, xmp ? readXmpPacket(xmp) : {}));

/** Reads a whole JPEG, PNG, WebP or TIFF; other files have no tags. Throws only for a block that is too large. */
export function readImageTags(bytes: Uint8Array): ImageTags {
  const { exif = new Uint8Array(), xmp, iptc, icc, text = {} } = findBlocks(bytes);
  checkBlockSize('colour profile', icc?.length ?? 0);
  const fromXmp = xmp ? readXmpPacket(xmp) : {};
  const { metadata, orientation } = isTiff(bytes) ? readExifFields(bytes) : readExifBlock(exif);
  const iptcFile = isTiff(bytes) ? bytes : iptc && concat([latin1(JPEG_START), iptc]);
  return {
    metadata: withOneDate(mergeTags(metadata, fromXmp, iptcFile ? readIptc(iptcFile) : {}, text)),
    orientation,
    icc: icc && isProfile(icc) ? icc : undefined,
  };
}

/** Containers pad profiles, and libpng ignores one that is longer than its header says. */
function withoutPadding(icc: Uint8Array): Uint8Array {
  return isProfile(icc) ? icc.subarray(0, viewOf(icc).getUint32(0)) : icc;
}

/** The parts of a file with the same pixels and exactly these tags: no other tag, profile, thumbnail or trailer. */
export function writeImageTags(
  format: 'jpeg' | 'png' | 'webp' | 'tiff',
  bytes: Uint8Array,
  { metadata, icc, orientation = 1, asStored }: PictureTags,
): Uint8Array[] {
  const blocks = {
    xmp: buildXmpPacket(metadata),
    icc: icc && withoutPadding(icc),
    text: mergeTags(metadata),
    asStored,
  };
  return format === 'tiff'
    ? replaceTiffBlocks(bytes, exifDirectory(metadata, orientation, isLittleEndian(bytes)), blocks)
    : REPLACERS[format](bytes, { ...blocks, exif: buildExifBlock(metadata, orientation) });
}
