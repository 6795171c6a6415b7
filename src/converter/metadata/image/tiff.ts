import { concat } from '../../containers/bytes';
import { checkBlockSize } from '../../containers/guards';
import { fieldOf, readTiffTree, stripsOf, TYPE, TYPE_BYTES, type Field } from '../../containers/tiff';
import { writeTiff } from '../../containers/tiff-write';
import type { SiftedFile, TagBlocks } from './blocks';
import { saysSomething } from './density';
import { densityIn, dpiFields, isDensity } from './exif/density';
import { siftExif } from './exif/sift';
import { siftIptc, siftResources } from './iptc';
import { siftProfile } from './profile';
import type { Sieve } from './sieve';
import { siftXmp } from './xmp/sift';

const [XMP, IPTC, RESOURCES, ICC] = [700, 33723, 34377, 34675];
/** The fields that say how to decode the pixels: size, samples, compression, layout and colour coding. */
const PICTURE_TAGS = [
  254, 256, 257, 258, 259, 262, 266, 277, 278, 279, 280, 281, 284, 292, 293, 301, 317, 318, 319, 320, 322, 323, 325,
  332, 338, 339, 340, 341, 347, 529, 530, 531, 532,
];
/** TIFF requires a resolution, so this stands in for one that is removed. */
const USUAL_DPI = '72';

/** Padded to a whole number of the type's values. */
const blockField = (tag: number, type: number, block: Uint8Array | undefined): Field[] =>
  block ? [{ tag, type, data: concat([block, new Uint8Array(-block.length & (TYPE_BYTES[type] - 1))]) }] : [];

/** A TIFF file is its own EXIF block, with the other blocks among its fields. Only its first page is kept. */
export function siftTiff(bytes: Uint8Array, sieve: Sieve): SiftedFile {
  const { directory, little } = readTiffTree(bytes);
  const blockOf = (tag: number): Uint8Array | undefined => fieldOf(directory.fields, tag)?.data;
  checkBlockSize('IPTC', blockOf(IPTC)?.length ?? 0);
  const picture = directory.fields.filter(({ tag }) => PICTURE_TAGS.includes(tag));
  const density = densityIn(directory.fields, little);
  const plainDensity =
    density && saysSomething(density) ? dpiFields(USUAL_DPI, little) : directory.fields.filter(isDensity);
  const tags = directory.fields.filter(
    (field) => ![...PICTURE_TAGS, XMP, IPTC, RESOURCES, ICC].includes(field.tag) && !plainDensity.includes(field),
  );
  const iptc = siftIptc(blockOf(IPTC), sieve);
  const photoshop = siftResources(blockOf(RESOURCES), sieve);

  function write({ exif, xmp, icc }: TagBlocks): Uint8Array[] {
    const fields = [
      ...picture,
      ...exif.directory.fields,
      ...(densityIn(exif.directory.fields, little) ? [] : plainDensity),
      ...blockField(XMP, TYPE.byte, xmp),
      ...blockField(ICC, TYPE.undefined, icc),
      ...blockField(IPTC, fieldOf(directory.fields, IPTC)?.type ?? TYPE.long, iptc),
      ...blockField(RESOURCES, TYPE.byte, photoshop.resources),
    ];
    return writeTiff({ directory: { ...exif.directory, fields }, little }, stripsOf(bytes, directory.fields));
  }

  const blocks = {
    exif: siftExif({ directory: { ...directory, fields: tags }, little }, sieve),
    xmp: siftXmp(blockOf(XMP), sieve),
    icc: siftProfile(blockOf(ICC), sieve),
    iptc: iptc ?? photoshop.iptc,
  };
  return { blocks, write };
}
