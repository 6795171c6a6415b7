import { failure } from '../../model/failure';
import type { Size } from '../../model/types';
import { integers, latin1, u8 } from '../bytes';
import { checkPixels } from '../guards';
import { APP14, segment, SOI } from '../jpeg';
import { fieldOf, stripsOf, TYPE } from '../tiff';
import { writeTiff } from '../tiff-write';
import { PHOTOMETRIC, TAG, type TiffPage } from './page';

/** A page's tiles, or its strips, which are tiles of the full width. */
export interface Pieces {
  isTiled: boolean;
  size: Size;
  columns: number;
  rows: number;
  /** Row by row, and then plane by plane. */
  data: Uint8Array[];
}

export function readPieces(bytes: Uint8Array, page: TiffPage): Pieces {
  const { numbers } = page;
  const isTiled = Boolean(fieldOf(page.fields, TAG.tileWidth));
  const [width = page.width] = numbers(TAG.tileWidth);
  const [height] = isTiled
    ? numbers(TAG.tileHeight)
    : [Math.min(page.height, numbers(TAG.rowsPerStrip)[0] || Infinity)];
  checkPixels({ width, height });
  const [columns, rows] = [Math.ceil(page.width / width), Math.ceil(page.height / height)];
  const count = columns * rows * (page.isPlanar ? page.samples : 1);
  const data = stripsOf(bytes, page.fields).pieces.slice(0, count);
  if (data.length < count) throw failure('damaged');
  return { isTiled, size: { width, height }, columns, rows, data };
}

// prettier-ignore
const CODING_TAGS = [
  TAG.depth, TAG.compression, TAG.fillOrder, TAG.samples, TAG.group3Options, TAG.group4Options, TAG.predictor, TAG.colourMap,
];

/**
 * The same coded pixels under a directory that FFmpeg decodes. It can't place tiles, so they become the strips of one
 * tall picture. It gets no field that it doesn't know, since strict decoding would stop there.
 */
export function asStrips(page: TiffPage, { isTiled, size, columns, rows, data }: Pieces): Uint8Array[] {
  const { isLittle, photometric } = page;
  const stated = {
    [TAG.width]: [size.width],
    [TAG.height]: [isTiled ? size.height * columns * rows : page.height],
    [TAG.photometric]: [photometric],
    [TAG.planar]: [page.isPlanar ? 2 : 1],
    [TAG.rowsPerStrip]: [size.height],
    [TAG.stripLengths]: data.map(({ length }) => length),
    ...(photometric === PHOTOMETRIC.yCbCr && { [TAG.subsampling]: subsamplingOf(page) }),
  };
  const fields = [
    ...CODING_TAGS.flatMap((tag) => fieldOf(page.fields, tag) ?? []),
    ...Object.entries(stated).map(([tag, values]) => ({
      tag: +tag,
      type: TYPE.long,
      data: integers(values, 4, isLittle),
    })),
  ];
  return writeTiff({ directory: { fields }, little: isLittle }, { offsetsTag: TAG.stripOffsets, pieces: data });
}

/** The pixels across and down that share a colour sample in a YCbCr page. */
export const subsamplingOf = (page: TiffPage): number[] =>
  fieldOf(page.fields, TAG.subsampling) ? page.numbers(TAG.subsampling).slice(0, 2) : [2, 2];

/** Adobe's marker for components that are red, green and blue as they stand. */
const PLAIN_RGB = latin1('Adobe\0\x64\0\0\0\0\0');
/** More than every table that a JPEG can have. */
const MAX_TABLE_BYTES = 4096;

/** Each piece of a JPEG-compressed page as the parts of a JPEG file of its own. */
export function asJpegs(page: TiffPage, { data }: Pieces): Uint8Array[][] {
  const tables = fieldOf(page.fields, TAG.jpegTables)?.data.subarray(2, -2) ?? u8();
  // Repeated for each piece, it could otherwise make a huge stream of a small file.
  if (tables.length > MAX_TABLE_BYTES) throw failure('damaged');
  const start = [u8(0xff, SOI), ...(page.photometric === PHOTOMETRIC.rgb ? [segment(APP14, PLAIN_RGB)] : []), tables];
  return data.map((piece) => [...start, piece.subarray(2)]);
}
