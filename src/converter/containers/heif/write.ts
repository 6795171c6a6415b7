import { failure } from '../../model/failure';
import type { Size } from '../../model/types';
import { concat, latin1, lengthOf, u16, u32, u8 } from '../bytes';
import { EXIF_PREFIX } from '../tiff';
import { readHevcStills } from './hevc-stills';
import { XMP_TYPE } from './items';

export const TILE_SIDE = 512;

export const gridOf = ({ width, height }: Size): { columns: number; rows: number } => ({
  columns: Math.ceil(width / TILE_SIDE),
  rows: Math.ceil(height / TILE_SIDE),
});

interface Item {
  type: string;
  contentType?: string;
  data: Uint8Array[];
  /** Positions in the property list, from 1. */
  properties: number[];
}

const GRID_ID = 1;
const ESSENTIAL = 0x80;
const HIDDEN = 1;
const CICP = { bt709: 1, unspecified: 2, bt601: 6, srgb: 13, fullRange: 0x80 };

const box = (type: string, ...parts: Uint8Array[]): Uint8Array =>
  concat([u32(8 + lengthOf(parts)), latin1(type), ...parts]);

const fullBox = (type: string, version: number, flags: number, ...parts: Uint8Array[]): Uint8Array =>
  box(type, u8(version, 0, 0, flags), ...parts);

function colourBoxes(icc: Uint8Array | undefined): Uint8Array[] {
  const gamut = icc ? u16(CICP.unspecified, CICP.unspecified) : u16(CICP.bt709, CICP.srgb);
  const coding = box('colr', latin1('nclx'), gamut, u16(CICP.bt601), u8(CICP.fullRange));
  return icc ? [box('colr', latin1('prof'), icc), coding] : [coding];
}

/** Item ids are positions in `items`, from 1, and their data follows in that order from `dataStart`. */
function metaBox(items: Item[], properties: Uint8Array[], references: Uint8Array[], dataStart: number): Uint8Array {
  let offset = dataStart;
  const locations = items.flatMap(({ data }, index) => {
    const length = lengthOf(data);
    offset += length;
    return [u16(index + 1, 0, 1), u32(offset - length, length)];
  });
  const infos = items.map(({ type, contentType }, index) =>
    fullBox(
      'infe',
      2,
      index + 1 === GRID_ID ? 0 : HIDDEN,
      u16(index + 1, 0),
      latin1(contentType ? `${type}\0${contentType}\0\0` : `${type}\0`),
    ),
  );
  const links = items.flatMap(({ properties: own }, index) =>
    own.length ? concat([u16(index + 1), u8(own.length, ...own)]) : [],
  );
  return fullBox(
    'meta',
    0,
    0,
    fullBox('hdlr', 0, 0, u32(0), latin1('pict'), new Uint8Array(13)),
    box('dinf', fullBox('dref', 0, 0, u32(1), fullBox('url ', 0, 1))),
    fullBox('pitm', 0, 0, u16(GRID_ID)),
    fullBox('iinf', 0, 0, u16(items.length), ...infos),
    fullBox('iref', 0, 0, ...references),
    box('iprp', box('ipco', ...properties), fullBox('ipma', 0, 0, u32(links.length), ...links)),
    fullBox('iloc', 0, 0, u8(0x44, 0), u16(items.length), ...locations),
  );
}

/** Wraps a stream of HEVC tiles, row by row, as a HEIC grid. `exif` starts with its TIFF header. */
export function writeHeic(
  stream: Uint8Array,
  size: Size,
  { icc, exif, xmp }: Partial<Record<'icc' | 'exif' | 'xmp', Uint8Array>>,
): Uint8Array[] {
  const { configuration, pictures } = readHevcStills(stream);
  const { columns, rows } = gridOf(size);
  if (pictures.length !== columns * rows) throw failure('wrongOutput');

  const shared = [fullBox('pixi', 0, 0, u8(3, 8, 8, 8)), ...colourBoxes(icc)];
  const properties = [
    box('hvcC', configuration),
    fullBox('ispe', 0, 0, u32(TILE_SIDE, TILE_SIDE)),
    fullBox('ispe', 0, 0, u32(size.width, size.height)),
    ...shared,
  ];
  const [codec, tileSize, gridSize, ...common] = properties.map((_, index) => index + 1);
  const grid = [u8(0, 0, rows - 1, columns - 1), u16(size.width, size.height)];
  const items: Item[] = [
    { type: 'grid', data: grid, properties: [gridSize, ...common] },
    ...pictures.map((data) => ({ type: 'hvc1', data, properties: [codec | ESSENTIAL, tileSize, ...common] })),
  ];
  const references = [box('dimg', u16(GRID_ID, pictures.length, ...pictures.map((_, index) => GRID_ID + 1 + index)))];
  if (exif) {
    items.push({ type: 'Exif', data: [u32(EXIF_PREFIX.length), latin1(EXIF_PREFIX), exif], properties: [] });
    references.push(box('cdsc', u16(items.length, 1, GRID_ID)));
  }
  if (xmp) {
    items.push({ type: 'mime', contentType: XMP_TYPE, data: [xmp], properties: [] });
    references.push(box('cdsc', u16(items.length, 1, GRID_ID)));
  }

  const fileType = box('ftyp', latin1('heic'), u32(0), latin1('mif1heic'));
  const dataStart = fileType.length + metaBox(items, properties, references, 0).length + 8;
  const data = items.flatMap((item) => item.data);
  return [
    fileType,
    metaBox(items, properties, references, dataStart),
    u32(8 + lengthOf(data)),
    latin1('mdat'),
    ...data,
  ];
}
