import { startsWith } from '../../containers/bytes';
import { checkBlockSize } from '../../containers/guards';
import { EXIF_PREFIX, isLittleEndian, isTiff } from '../../containers/tiff';
import type { Metadata } from '../../model/types';
import { mergeTags } from '../keys';
import { WINDOWS_TEXT } from './exif-codecs';
import { EXIF_FIELDS, readFields } from './exif-fields';
import { loadTags } from './load';

export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

export interface ExifTags {
  metadata: Metadata;
  orientation: Orientation;
}

/** Windows Explorer's own fields. */
const WINDOWS = { artist: 'XPAuthor', comment: 'XPComment', keywords: 'XPKeywords', headline: 'XPSubject' };

/** Naming them spares the reader maker notes, thumbnails and a TIFF's own bulk. */
const WANTED = [
  'Orientation',
  'Rating',
  ...Object.values(WINDOWS),
  ...EXIF_FIELDS.flatMap(([, , fields]) => Object.keys(fields)),
];

/** The facts in a whole TIFF file or in an EXIF block, which is laid out like one. */
export function readExifFields(tiff: Uint8Array): ExifTags {
  const loaded = isTiff(tiff) ? loadTags(tiff, { exif: WANTED }).exif : undefined;
  const value = (name: string): unknown => (loaded as Record<string, { value?: unknown }> | undefined)?.[name]?.value;
  const windows = Object.fromEntries(
    Object.entries(WINDOWS).map(([key, name]) => [key, WINDOWS_TEXT.read([value(name)], true)]),
  );
  const keywords = windows.keywords?.replace(/; ?/g, ', ');
  return {
    metadata: mergeTags(readFields(value, isLittleEndian(tiff)), {
      ...windows,
      keywords,
      rating: String(value('Rating')),
    }),
    orientation: ([1, 2, 3, 4, 5, 6, 7, 8] as const).find((known) => known === value('Orientation')) ?? 1,
  };
}

/** Also takes the JPEG-style prefix that some writers leave on the block in other containers. */
export function readExifBlock(block: Uint8Array): ExifTags {
  checkBlockSize('EXIF', block.length);
  return readExifFields(startsWith(block, EXIF_PREFIX) ? block.subarray(EXIF_PREFIX.length) : block);
}
