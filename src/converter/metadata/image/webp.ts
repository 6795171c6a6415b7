import { concat, integers, latin1, lengthOf } from '../../containers/bytes';
import { dataOf, WEBP_FLAGS, webpCanvas, webpChunks } from '../../containers/webp';
import { failure } from '../../model/failure';
import type { FoundBlocks, TagBlocks } from './blocks';

const PICTURE_CHUNKS = ['ANIM', 'ANMF', 'ALPH', 'VP8 ', 'VP8L'];

export function findWebpBlocks(bytes: Uint8Array): FoundBlocks {
  const { chunks } = webpChunks(bytes);
  return { exif: dataOf(chunks, 'EXIF'), xmp: dataOf(chunks, 'XMP '), icc: dataOf(chunks, 'ICCP') };
}

export function replaceWebpBlocks(bytes: Uint8Array, { exif, xmp, icc }: TagBlocks): Uint8Array[] {
  const { chunks, isComplete } = webpChunks(bytes);
  const picture = chunks.filter(({ type }) => PICTURE_CHUNKS.includes(type));
  if (!isComplete || picture.length === 0) throw failure('damaged');

  const { flags: pictureFlags, width, height } = webpCanvas(chunks);
  const canvas = integers([width - 1, height - 1], 3, true);
  const flags = pictureFlags | (icc ? WEBP_FLAGS.icc : 0) | (exif ? WEBP_FLAGS.exif : 0) | (xmp ? WEBP_FLAGS.xmp : 0);
  const body = [
    { type: 'VP8X', data: flags ? concat([integers([flags], 4, true), canvas]) : undefined },
    { type: 'ICCP', data: icc },
    ...picture,
    { type: 'EXIF', data: exif },
    { type: 'XMP ', data: xmp },
  ].flatMap(({ type, data }) =>
    data ? [concat([latin1(type), integers([data.length], 4, true)]), data, new Uint8Array(data.length % 2)] : [],
  );
  const header = concat([latin1('RIFF'), integers([4 + lengthOf(body)], 4, true), latin1('WEBP')]);
  return [header, ...body.filter((part) => part.length > 0)];
}
