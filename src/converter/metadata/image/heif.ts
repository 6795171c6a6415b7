import { viewOf } from '../../containers/bytes';
import { itemData, itemsAbout, XMP_TYPE, type HeifFile } from '../../containers/heif/items';
import type { Metadata } from '../../model/types';
import { readTagBlocks } from '.';

/** The EXIF orientation is left out: in HEIF it only repeats the transforms. */
export function readHeifMetadata(file: HeifFile): Metadata {
  const described = itemsAbout(file, file.primary, 'cdsc');
  const xmp = described.find((item) => item.contentType === XMP_TYPE);
  const exifItem = [...described, ...file.items.values()].find((item) => item.type === 'Exif');
  const exif = exifItem && itemData(file, exifItem);
  return readTagBlocks({
    xmp: xmp && itemData(file, xmp),
    exif: exif && exif.length > 4 ? exif.subarray(4 + viewOf(exif).getUint32(0)) : undefined,
  });
}
