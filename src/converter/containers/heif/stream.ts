import { failure } from '../../model/failure';
import { lengthOf, u8 } from '../bytes';
import { itemData, propertiesOf, type HeifFile, type HeifItem } from './items';
import type { HeifPicture } from './picture';

const START_CODE = u8(0, 0, 0, 1);
const AV1_TEMPORAL_DELIMITER = u8(0x12, 0);

function hevcTile(tile: HeifItem, data: Uint8Array): Uint8Array[] {
  const [{ nalu_arrays, lengthSizeMinusOne }] = propertiesOf(tile, 'hvcC');
  const units: Uint8Array[] = nalu_arrays.flatMap((array) => array.map((unit) => unit.data));
  for (let at = 0; at < data.length;) {
    const start = at + lengthSizeMinusOne + 1;
    const end = start + data.subarray(at, start).reduce((length, byte) => length * 256 + byte, 0);
    if (end > data.length || (end === start && at === 0)) throw failure('damaged');
    // Some writers pad a tile with zeros.
    if (end === start) break;
    units.push(data.subarray(start, end));
    at = end;
  }
  return units.flatMap((unit) => [START_CODE, unit]);
}

/** Some writers leave the delimiter in. A second one would start the picture a frame late, and have it written twice. */
const av1Tile = (data: Uint8Array): Uint8Array[] =>
  data[0] === AV1_TEMPORAL_DELIMITER[0] ? [data] : [AV1_TEMPORAL_DELIMITER, data];

/** The tiles as one raw video stream, a frame each, which every FFmpeg version reads alike. */
export function tileStream(file: HeifFile, { codec, tiles }: HeifPicture): Uint8Array[] {
  let total = 0;
  return tiles.flatMap((tile) => {
    const data = itemData(file, tile);
    const parts = codec === 'hevc' ? hevcTile(tile, data) : av1Tile(data);
    // Tiles may share their bytes, but not so often that a small file becomes a huge stream.
    total += lengthOf(parts);
    if (!data.length || total > 2 * file.bytes.length + 16e6) throw failure('damaged');
    return parts;
  });
}
