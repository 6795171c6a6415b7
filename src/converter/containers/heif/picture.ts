import { failure } from '../../model/failure';
import { orientedSize } from '../../model/geometry';
import type { Rect, Size } from '../../model/types';
import { viewOf } from '../bytes';
import { checkPixels } from '../guards';
import { isProperty, itemData, itemsAbout, propertiesOf, type HeifFile, type HeifItem, type Property } from './items';

/** A crop of the picture so far, or a turn or mirroring of it as an EXIF orientation. */
export type Transform = { crop: Rect } | { orientation: number };

/** A coded picture: the main one, or its transparency. */
export interface HeifPicture {
  codec: 'hevc' | 'av1';
  /** Row by row; a picture without a grid is one tile. */
  tiles: HeifItem[];
  columns: number;
  rows: number;
  /** Of the tiles side by side. */
  codedSize: Size;
  /** In order, these make the upright picture of the joined tiles. */
  transforms: Transform[];
  size: Size;
  depth: number;
  /** How many pixels share a colour sample: 1, 2 or 4. */
  subsampling: number;
}

const ALPHA_TYPES = ['urn:mpeg:hevc:2015:auxid:1', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'];
const CODECS: Record<string, HeifPicture['codec'] | undefined> = { hvc1: 'hevc', av01: 'av1' };
const ANTICLOCKWISE_TURNS = [1, 8, 3, 6];
const HEVC_SUBSAMPLINGS = [4, 4, 2, 1];
const MIRRORINGS = [4, 2];

function statedSize(item: HeifItem): Size {
  const [{ image_width: width, image_height: height }] = propertiesOf(item, 'ispe');
  return { width, height };
}

function readLayout(file: HeifFile, item: HeifItem): Pick<HeifPicture, 'tiles' | 'columns' | 'rows' | 'size'> {
  if (item.type !== 'grid') return { tiles: [item], columns: 1, rows: 1, size: statedSize(item) };
  const grid = viewOf(itemData(file, item));
  const [rows, columns] = [grid.getUint8(2) + 1, grid.getUint8(3) + 1];
  const size =
    grid.getUint8(1) & 1
      ? { width: grid.getUint32(4), height: grid.getUint32(8) }
      : { width: grid.getUint16(4), height: grid.getUint16(6) };
  const tiles = item.references.flatMap(({ type, to }) => (type === 'dimg' ? (file.items.get(to) ?? []) : []));
  if (tiles.length !== rows * columns) throw failure('damaged');
  const tile = statedSize(tiles[0]);
  checkPixels({ width: Math.max(1, tile.width * (columns - 1)), height: Math.max(1, tile.height * (rows - 1)) });
  return { tiles, columns, rows, size };
}

/** A clean aperture is stated as fractions, and its offset is signed and from the centre. */
function apertureSpan(whole: number, length: number, offset: number): { start: number; length: number } {
  const kept = Math.min(whole, Math.round(length));
  const start = Math.floor((whole - kept) / 2 + (offset || 0));
  return { start: Math.max(0, Math.min(start, whole - kept)), length: kept };
}

function apertureIn(size: Size, clap: Property<'clap'>): Rect {
  const { cleanApertureWidthN, cleanApertureWidthD, cleanApertureHeightN, cleanApertureHeightD } = clap;
  const x = apertureSpan(size.width, cleanApertureWidthN / cleanApertureWidthD, (clap.horizOffN | 0) / clap.horizOffD);
  const y = apertureSpan(size.height, cleanApertureHeightN / cleanApertureHeightD, (clap.vertOffN | 0) / clap.vertOffD);
  return { x: x.start, y: y.start, width: x.length, height: y.length };
}

function codingOf(tile: HeifItem): Pick<HeifPicture, 'depth' | 'subsampling'> {
  const [hevc] = propertiesOf(tile, 'hvcC');
  if (hevc) return { depth: 8 + hevc.bit_depth_luma_minus8, subsampling: HEVC_SUBSAMPLINGS[hevc.chroma_format_idc] };
  const [av1] = propertiesOf(tile, 'av1C');
  return { depth: av1.high_bitdepth ? 10 : 8, subsampling: 2 ** (av1.chroma_subsampling_x + av1.chroma_subsampling_y) };
}

function transformOf(property: HeifItem['properties'][number], size: Size): Transform | undefined {
  if (isProperty(property, 'clap')) return { crop: apertureIn(size, property) };
  if (isProperty(property, 'irot')) return { orientation: ANTICLOCKWISE_TURNS[property.angle] };
  return isProperty(property, 'imir') ? { orientation: MIRRORINGS[property.axis] } : undefined;
}

export function readPicture(file: HeifFile, item: HeifItem): HeifPicture {
  const layout = readLayout(file, item);
  const { tiles, columns, rows } = layout;
  let { size } = layout;
  checkPixels(size);
  const codec = CODECS[tiles[0].type];
  if (!codec) throw failure('unsupportedKind', { name: 'This kind of HEIF picture' });
  const tile = statedSize(tiles[0]);
  const codedSize = { width: tile.width * columns, height: tile.height * rows };
  if (size.width > codedSize.width || size.height > codedSize.height) throw failure('damaged');

  const transforms: Transform[] = [{ crop: { x: 0, y: 0, ...size } }];
  for (const property of item.properties) {
    const transform = transformOf(property, size);
    if (!transform) continue;
    transforms.push(transform);
    const { width, height } = 'crop' in transform ? transform.crop : orientedSize(size, transform.orientation);
    size = { width, height };
  }
  checkPixels(size);
  return { ...layout, codec, codedSize, transforms, size, ...codingOf(tiles[0]) };
}

/** Other auxiliary pictures, such as gain maps and depth maps, are not part of what is shown. */
export const findAlphaItem = (file: HeifFile): HeifItem | undefined =>
  itemsAbout(file, file.primary, 'auxl').find((item) =>
    propertiesOf(item, 'auxC').some(({ aux_type }) => ALPHA_TYPES.includes(aux_type)),
  );
