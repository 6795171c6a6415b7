import { strToU8 } from 'fflate';

import { startsWith } from '../../../containers/bytes';
import { checkBlockSize } from '../../../containers/guards';
import { allFields, EXIF_PREFIX, integersOf, MAKER_NOTE, readTiffTree, TYPE } from '../../../containers/tiff';
import type { Directory, Field, TiffTree } from '../../../containers/tiff';
import type { Metadata } from '../../../model/types';
import { saysSomething, siftDensity } from '../density';
import { ANY_ROW, keepsUnknown, type Sieve } from '../sieve';
import { COMMENT, WINDOWS_TEXT } from './codecs';
import { densityIn, dpiFields, isDensity } from './density';
import { namedField, ORIENTATION, VERSION_FIELDS } from './fields';
import { siftMakerNotes } from './maker-notes';
import { withExifRows } from './write';

/** Offsets of thumbnails, previews and free space. What they point to is never copied. */
const OFFSET_TAGS = [273, 279, 288, 289, 324, 325, 330, 400, 513, 514];
/** XMP, IPTC and Photoshop's resources, which some programs repeat inside EXIF. */
const BLOCK_TAGS = [700, 33723, 34377];

/** Also takes the JPEG-style prefix that some writers leave on the block in other containers. */
export function exifTreeOf(block: Uint8Array = new Uint8Array()): TiffTree {
  checkBlockSize('EXIF', block.length);
  return readTiffTree(startsWith(block, EXIF_PREFIX) ? block.subarray(EXIF_PREFIX.length) : block);
}

const isEmpty = (directory: Directory): boolean => allFields(directory).length === 0;

export function siftExif({ directory, little }: TiffTree, sieve: Sieve, hasGainMap = false): TiffTree {
  const rewritten: Metadata = {};

  function siftField(field: Field, pointer?: number): Field | undefined {
    const { tag, type, data } = field;
    if (OFFSET_TAGS.includes(tag) || type === TYPE.directory) return undefined;
    if (tag === MAKER_NOTE) return siftMakerNotes(field, sieve, hasGainMap);
    if (tag === ORIENTATION && sieve.isCopy && data.length <= 4 && integersOf(field, little)[0] > 1) return field;
    const named = namedField(tag, pointer);
    if (!named) return keepsUnknown(sieve, data, BLOCK_TAGS.includes(tag) ? ANY_ROW : []) ? field : undefined;
    const { key, codec } = named;
    if (sieve.edited[key]) rewritten[key] = sieve.edited[key];
    const decoded = [COMMENT, WINDOWS_TEXT].includes(codec) && codec.read([Array.from(data)], little);
    return sieve.keeps([key], decoded ? strToU8(decoded) : data) ? field : undefined;
  }

  function siftDirectory(stored: Directory, pointer?: number): Directory {
    const isVersion = ({ tag, data }: Field): boolean => tag === VERSION_FIELDS[pointer ?? 0]?.tag && data.length <= 4;
    const fields = stored.fields.flatMap((field) => (isVersion(field) ? [] : (siftField(field, pointer) ?? [])));
    const children = (stored.children ?? [])
      .map(([tag, child]): [number, Directory] => [tag, siftDirectory(child, tag)])
      .filter(([, child]) => !isEmpty(child));
    // Cameras with no receiver write a GPS directory that has nothing but its version.
    const keepsVersion =
      !isEmpty({ fields, children }) || (stored.fields.length === 1 && isVersion(stored.fields[0]) && sieve.keeps([]));
    return { fields: [...(keepsVersion ? stored.fields.filter(isVersion) : []), ...fields], children };
  }

  const kept = siftDirectory({ ...directory, fields: directory.fields.filter((field) => !isDensity(field)) });
  const stored = densityIn(directory.fields, little);
  const density = siftDensity(stored, sieve);
  if (density && (saysSomething(density) || sieve.keeps([]))) {
    kept.fields.push(
      ...(density === stored ? directory.fields.filter(isDensity) : dpiFields(sieve.edited.dpi, little)),
    );
  }
  return withExifRows({ directory: kept, little }, rewritten);
}
