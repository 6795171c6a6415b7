import { failure } from '../../model/failure';
import type { Size } from '../../model/types';
import { concat, latin1, u16, u32, u8 } from '../bytes';
import { assembleHeif, type NewItem } from './assemble';
import { readHevcStills } from './hevc-stills';
import type { HeifEntity } from './items';
import { tagItems } from './tag-items';

export const TILE_SIDE = 512;

export const gridOf = ({ width, height }: Size): { columns: number; rows: number } => ({
  columns: Math.ceil(width / TILE_SIDE),
  rows: Math.ceil(height / TILE_SIDE),
});

type Association = HeifEntity['associations'][number];

const GRID_ID = 1;
const CICP = { bt709: 1, unspecified: 2, bt601: 6, srgb: 13, fullRange: 0x80 };

const property = (type: string, ...parts: Uint8Array[]): Association => ({
  box: { type, body: concat(parts) },
  isEssential: type === 'hvcC',
});

const sizeProperty = (width: number, height: number): Association => property('ispe', u32(0, width, height));

function colourProperties(icc: Uint8Array | undefined): Association[] {
  const gamut = icc ? u16(CICP.unspecified, CICP.unspecified) : u16(CICP.bt709, CICP.srgb);
  const coding = property('colr', latin1('nclx'), gamut, u16(CICP.bt601), u8(CICP.fullRange));
  return icc ? [property('colr', latin1('prof'), icc), coding] : [coding];
}

/** Wraps a stream of HEVC tiles, row by row, as a HEIC grid. `exif` starts with its TIFF header. */
export function writeHeic(
  stream: Uint8Array,
  size: Size,
  { icc, ...blocks }: Partial<Record<'icc' | 'exif' | 'xmp', Uint8Array>>,
): Uint8Array[] {
  const { configuration, pictures } = readHevcStills(stream);
  const { columns, rows } = gridOf(size);
  if (pictures.length !== columns * rows) throw failure('wrongOutput');

  const shared = [property('pixi', u32(0), u8(3, 8, 8, 8)), ...colourProperties(icc)];
  const associations = [property('hvcC', configuration), sizeProperty(TILE_SIDE, TILE_SIDE), ...shared];
  const tiles = pictures.map((data, index): NewItem => ({
    id: GRID_ID + 1 + index,
    type: 'hvc1',
    isHidden: true,
    data,
    associations,
    references: [],
  }));
  const grid: NewItem = {
    id: GRID_ID,
    type: 'grid',
    isHidden: false,
    data: [u8(0, 0, rows - 1, columns - 1), u16(size.width, size.height)],
    associations: [sizeProperty(size.width, size.height), ...shared],
    references: tiles.map(({ id }) => ({ type: 'dimg', to: id })),
  };
  return assembleHeif({
    brands: concat([latin1('heic'), u32(0), latin1('mif1heic')]),
    primaryId: GRID_ID,
    items: [grid, ...tiles, ...tagItems(blocks, [GRID_ID], GRID_ID + 1 + tiles.length)],
  });
}
