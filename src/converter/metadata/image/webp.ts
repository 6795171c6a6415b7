import { concat, integers, latin1, lengthOf } from '../../containers/bytes';
import { dataOf, WEBP_FLAGS, webpCanvas, webpChunks } from '../../containers/webp';
import { failure } from '../../model/failure';
import type { SiftedFile, TagBlocks } from './blocks';
import { exifTreeOf, siftExif } from './exif/sift';
import { exifBlockOf } from './exif/write';
import { siftProfile } from './profile';
import { keepsUnknown, type Sieve } from './sieve';
import { siftXmp } from './xmp/sift';

const PICTURE_CHUNKS = ['ANIM', 'ANMF', 'ALPH', 'VP8 ', 'VP8L'];
const KNOWN_CHUNKS = [...PICTURE_CHUNKS, 'VP8X', 'ICCP', 'EXIF', 'XMP '];

export function siftWebp(bytes: Uint8Array, sieve: Sieve): SiftedFile {
  const { chunks, isComplete } = webpChunks(bytes);
  const picture = chunks.filter(({ type }) => PICTURE_CHUNKS.includes(type));
  const others = chunks.filter(({ type, data }) => !KNOWN_CHUNKS.includes(type) && keepsUnknown(sieve, data));

  function write({ exif: tree, xmp, icc }: TagBlocks): Uint8Array[] {
    if (!isComplete || picture.length === 0) throw failure('damaged');
    const exif = exifBlockOf(tree);
    const { flags: pictureFlags, width, height } = webpCanvas(chunks);
    const canvas = integers([width - 1, height - 1], 3, true);
    const flags = pictureFlags | (icc ? WEBP_FLAGS.icc : 0) | (exif ? WEBP_FLAGS.exif : 0) | (xmp ? WEBP_FLAGS.xmp : 0);
    const body = [
      { type: 'VP8X', data: flags || others.length > 0 ? concat([integers([flags], 4, true), canvas]) : undefined },
      { type: 'ICCP', data: icc },
      ...picture,
      { type: 'EXIF', data: exif },
      { type: 'XMP ', data: xmp },
      ...others,
    ].flatMap(({ type, data }) =>
      data ? [concat([latin1(type), integers([data.length], 4, true)]), data, new Uint8Array(data.length % 2)] : [],
    );
    const header = concat([latin1('RIFF'), integers([4 + lengthOf(body)], 4, true), latin1('WEBP')]);
    return [header, ...body.filter((part) => part.length > 0)];
  }

  const blocks = {
    exif: siftExif(exifTreeOf(dataOf(chunks, 'EXIF')), sieve),
    xmp: siftXmp(dataOf(chunks, 'XMP '), sieve),
    icc: siftProfile(dataOf(chunks, 'ICCP'), sieve),
  };
  return { blocks, write };
}
