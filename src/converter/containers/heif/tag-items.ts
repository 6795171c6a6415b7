import { latin1, u32, viewOf } from '../bytes';
import { EXIF_PREFIX } from '../tiff';
import type { NewItem } from './assemble';
import type { ItemInfo } from './items';

const XMP_TYPE = 'application/rdf+xml';

export const isExifItem = ({ type }: ItemInfo): boolean => type === 'Exif';
export const isXmpItem = ({ contentType }: ItemInfo): boolean => contentType === XMP_TYPE;

/** An EXIF item starts by saying how far on its TIFF header is. */
export const exifBlockIn = (data: Uint8Array): Uint8Array =>
  data.subarray(data.length < 4 ? data.length : 4 + viewOf(data).getUint32(0));

export const exifItemData = (block: Uint8Array): Uint8Array[] => [u32(EXIF_PREFIX.length), latin1(EXIF_PREFIX), block];

/** The items for these blocks, which describe the pictures in `about`, with ids from `firstId` on. */
export function tagItems(
  { exif, xmp }: { exif?: Uint8Array; xmp?: Uint8Array },
  about: number[],
  firstId: number,
): NewItem[] {
  const references = about.map((to) => ({ type: 'cdsc', to }));
  return [
    ...(exif ? [{ type: 'Exif', data: exifItemData(exif) }] : []),
    ...(xmp ? [{ type: 'mime', contentType: XMP_TYPE, data: [xmp] }] : []),
  ].map((item, index) => ({ ...item, id: firstId + index, isHidden: true, associations: [], references }));
}
