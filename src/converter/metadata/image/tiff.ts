import { integers, joinNeighbours, lengthOf } from '../../containers/bytes';
import { checkBlockSize } from '../../containers/guards';
import {
  HEADER_BYTES,
  integersOf,
  isLittleEndian,
  readFirstDirectory,
  tiffHeader,
  TYPE,
  writeDirectory,
  type Directory,
  type Field,
} from '../../containers/tiff';
import { failure } from '../../model/failure';
import type { FoundBlocks, TagBlocks } from './blocks';

const [XMP, IPTC, ICC] = [700, 33723, 34675];
const STRIPS = { offsets: 273, lengths: 279 };
const TILES = { offsets: 324, lengths: 325 };
/** The fields that say how to decode the pixels: size, samples, compression, layout, resolution and colour coding. */
const PICTURE_TAGS = [
  254, 256, 257, 258, 259, 262, 266, 277, 278, 279, 282, 283, 284, 292, 293, 296, 317, 320, 322, 323, 325, 332, 338,
  339, 347, 529, 530, 531, 532,
];

const fieldOf = (fields: Field[], tag: number): Field | undefined => fields.find((field) => field.tag === tag);

/** A TIFF file is its own EXIF block, with XMP and IPTC among its fields. */
export function findTiffBlocks(bytes: Uint8Array): FoundBlocks {
  const fields = readFirstDirectory(bytes);
  checkBlockSize('IPTC', fieldOf(fields, IPTC)?.data.length ?? 0);
  return { xmp: fieldOf(fields, XMP)?.data, icc: fieldOf(fields, ICC)?.data };
}

/** Rebuilds the file from the first page's pixels, so that nothing dropped lingers as unreferenced bytes. */
export function replaceTiffBlocks(bytes: Uint8Array, exif: Directory, { xmp, icc }: TagBlocks): Uint8Array[] {
  const little = isLittleEndian(bytes);
  const source = readFirstDirectory(bytes);
  const layout = fieldOf(source, TILES.offsets) ? TILES : STRIPS;
  const [offsets, lengths] = [layout.offsets, layout.lengths].map((tag) => {
    const field = fieldOf(source, tag);
    if (!field) throw failure('damaged');
    return integersOf(field, little);
  });

  let end = HEADER_BYTES;
  const newOffsets: number[] = [];
  const pieces = offsets.map((offset, index) => {
    if (!(offset + lengths[index] <= bytes.length)) throw failure('damaged');
    newOffsets.push(end);
    end += lengths[index];
    return bytes.subarray(offset, offset + lengths[index]);
  });
  // Overlapping strips could otherwise multiply a small file.
  if (lengthOf(pieces) > bytes.length) throw failure('damaged');

  const fields: Field[] = [
    ...PICTURE_TAGS.filter((tag) => !fieldOf(exif.fields, tag)).flatMap((tag) => fieldOf(source, tag) ?? []),
    { tag: layout.offsets, type: TYPE.long, data: integers(newOffsets, 4, little) },
    ...exif.fields,
    ...(xmp ? [{ tag: XMP, type: TYPE.byte, data: xmp }] : []),
    ...(icc ? [{ tag: ICC, type: TYPE.undefined, data: icc }] : []),
  ];
  const start = end + (end % 2);
  const directory = writeDirectory({ fields, children: exif.children }, start, little);
  return [tiffHeader(start, little), ...joinNeighbours(pieces), new Uint8Array(start - end), directory];
}
