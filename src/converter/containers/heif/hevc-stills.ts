import { failure } from '../../model/failure';
import { concat, u16, u32, u8 } from '../bytes';

const NAL = { firstKeyPicture: 16, lastKeyPicture: 21, vps: 32, sps: 33, pps: 34 };

export interface HevcStills {
  /** The body of an hvcC box. */
  configuration: Uint8Array;
  /** Each picture's length-prefixed slices. */
  pictures: Uint8Array[][];
}

const typeOf = (unit: Uint8Array): number => (unit[0] >> 1) & 63;

function splitUnits(stream: Uint8Array): Uint8Array[] {
  const starts: number[] = [];
  for (let at = stream.indexOf(1, 2); at >= 0; at = stream.indexOf(1, at + 1)) {
    if (stream[at - 1] === 0 && stream[at - 2] === 0) starts.push(at + 1);
  }
  return starts.map((start, index) => {
    let end = index + 1 < starts.length ? starts[index + 1] - 3 : stream.length;
    while (end > start && stream[end - 1] === 0) end--;
    return stream.subarray(start, end);
  });
}

/** For 8-bit 4:2:0 with one temporal layer, which is all that the encoder rows write. */
function buildConfiguration(parameterSets: Uint8Array[], sps: Uint8Array): Uint8Array {
  const unescaped = sps.filter((byte, at) => !(byte === 3 && sps[at - 1] === 0 && sps[at - 2] === 0));
  const profileTierLevel = unescaped.subarray(3, 15);
  return concat([
    u8(1),
    profileTierLevel,
    u8(0xf0, 0, 0xfc, 0xfd, 0xf8, 0xf8, 0, 0, 0x0f, parameterSets.length),
    ...parameterSets.flatMap((unit) => [u8(0x80 | typeOf(unit)), u16(1, unit.length), unit]),
  ]);
}

/** Splits an Annex B stream. Only key pictures count, since every tile must decode by itself. */
export function readHevcStills(stream: Uint8Array): HevcStills {
  const units = splitUnits(stream);
  const [vps, sps, pps] = [NAL.vps, NAL.sps, NAL.pps].map((type) => units.find((unit) => typeOf(unit) === type));
  if (!vps || !sps || !pps) throw failure('wrongOutput');

  const pictures: Uint8Array[][] = [];
  for (const unit of units) {
    if (typeOf(unit) < NAL.firstKeyPicture || typeOf(unit) > NAL.lastKeyPicture) continue;
    const isFirstSlice = unit[2] & 0x80;
    if (isFirstSlice) pictures.push([]);
    pictures[pictures.length - 1]?.push(u32(unit.length), unit);
  }
  return { configuration: buildConfiguration([vps, sps, pps], sps), pictures };
}
