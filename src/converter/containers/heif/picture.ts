import { failure } from '../../model/failure';
import type { Size } from '../../model/types';
import { viewOf } from '../bytes';
import { checkPixels } from '../guards';
import { isProperty, itemData, itemsAbout, propertiesOf, type HeifFile, type HeifItem, type Property } from './items';

/** A coded picture: the main one, or its transparency. */
export interface HeifPicture {
  codec: 'hevc' | 'av1';
  /** Row by row; a picture without a grid is one tile. */
  tiles: HeifItem[];
  /** Turns the stream of decoded tiles into the upright picture. */
  filters: string[];
  size: Size;
  depth: number;
}

const ALPHA_TYPES = ['urn:mpeg:hevc:2015:auxid:1', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'];
const CODECS: Record<string, HeifPicture['codec'] | undefined> = { hvc1: 'hevc', av01: 'av1' };
const ANTICLOCKWISE_TURNS = [[], ['transpose=cclock'], ['hflip', 'vflip'], ['transpose=clock']];

function statedSize(item: HeifItem): Size {
  const [{ image_width: width, image_height: height }] = propertiesOf(item, 'ispe');
  return { width, height };
}

/** Coded pictures may be padded to whole blocks or tiles. */
const cropTo = ({ width, height }: Size): string => `crop='min(iw,${width})':'min(ih,${height})':0:0:exact=1`;

function readLayout(file: HeifFile, item: HeifItem): Pick<HeifPicture, 'tiles' | 'filters' | 'size'> {
  if (item.type !== 'grid') return { tiles: [item], filters: [cropTo(statedSize(item))], size: statedSize(item) };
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
  return { tiles, size, filters: [`tile=${columns}x${rows}`, cropTo(size)] };
}

/** A clean aperture is stated as fractions, and its offset is signed and from the centre. */
function apertureSpan(whole: number, length: number, offset: number): { start: number; length: number } {
  const kept = Math.min(whole, Math.round(length));
  const start = Math.floor((whole - kept) / 2 + (offset || 0));
  return { start: Math.max(0, Math.min(start, whole - kept)), length: kept };
}

function planAperture(size: Size, clap: Property<'clap'>): { size: Size; filter: string } {
  const { cleanApertureWidthN, cleanApertureWidthD, cleanApertureHeightN, cleanApertureHeightD } = clap;
  const x = apertureSpan(size.width, cleanApertureWidthN / cleanApertureWidthD, (clap.horizOffN | 0) / clap.horizOffD);
  const y = apertureSpan(size.height, cleanApertureHeightN / cleanApertureHeightD, (clap.vertOffN | 0) / clap.vertOffD);
  return {
    size: { width: x.length, height: y.length },
    filter: `crop=${x.length}:${y.length}:${x.start}:${y.start}:exact=1`,
  };
}

function depthOf(tile: HeifItem): number {
  const [hevc] = propertiesOf(tile, 'hvcC');
  if (hevc) return 8 + hevc.bit_depth_luma_minus8;
  return propertiesOf(tile, 'av1C')[0].high_bitdepth ? 10 : 8;
}

export function readPicture(file: HeifFile, item: HeifItem): HeifPicture {
  const layout = readLayout(file, item);
  const { tiles, filters } = layout;
  let { size } = layout;
  checkPixels(size);
  const codec = CODECS[tiles[0].type];
  if (!codec) throw failure('unsupportedKind', { name: 'This kind of HEIF picture' });

  for (const property of item.properties) {
    if (isProperty(property, 'clap')) {
      const aperture = planAperture(size, property);
      filters.push(aperture.filter);
      size = aperture.size;
    } else if (isProperty(property, 'irot')) {
      filters.push(...ANTICLOCKWISE_TURNS[property.angle]);
      if (property.angle % 2) size = { width: size.height, height: size.width };
    } else if (isProperty(property, 'imir')) {
      filters.push(property.axis ? 'hflip' : 'vflip');
    }
  }
  checkPixels(size);
  return { codec, tiles, filters, size, depth: depthOf(tiles[0]) };
}

/** Other auxiliary pictures, such as gain maps and depth maps, are not part of what is shown. */
export const findAlphaItem = (file: HeifFile): HeifItem | undefined =>
  itemsAbout(file, file.primary, 'auxl').find((item) =>
    propertiesOf(item, 'auxC').some(({ aux_type }) => ALPHA_TYPES.includes(aux_type)),
  );
