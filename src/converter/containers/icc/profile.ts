import { concat, latin1, lengthOf, textAt, u16, u32 } from '../bytes';

/** Pixels are always written as RGB, which a grey or CMYK profile would misdescribe. */
export const rgbProfile = (icc: Uint8Array | undefined): Uint8Array | undefined =>
  icc && textAt(icc, 16) === 'RGB ' ? icc : undefined;

export const D50 = [0.9642, 1, 0.82491];

interface Gamut {
  name: string;
  /** Red, green and blue in XYZ, adapted to D50. */
  primaries: number[][];
}

// prettier-ignore
const ADOBE_RGB: Gamut = { name: 'Compatible with Adobe RGB (1998)', primaries: [[0.60974, 0.31111, 0.01947], [0.20528, 0.62567, 0.06087], [0.14919, 0.06322, 0.74457]] };

/** By ITU-T H.273 code. */
// prettier-ignore
const GAMUTS: Record<number, Gamut> = {
  9: { name: 'BT.2020', primaries: [[0.67348, 0.27904, -0.00193], [0.16567, 0.67534, 0.02998], [0.12505, 0.04561, 0.79684]] },
  12: { name: 'Display P3', primaries: [[0.51512, 0.2412, -0.00105], [0.29198, 0.69225, 0.04189], [0.1571, 0.06657, 0.78407]] },
};

const fixed = (values: number[]): Uint8Array => u32(...values.map((value) => Math.round(value * 0x10000)));
const xyz = (values: number[]): Uint8Array => concat([latin1('XYZ '), u32(0), fixed(values)]);
const SRGB_CURVE = concat([
  latin1('para'),
  u16(0, 0, 3, 0),
  fixed([2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045]),
]);

const ADOBE_RGB_CURVE = concat([latin1('para'), u16(0, 0, 0, 0), fixed([563 / 256])]);

function localised(text: string): Uint8Array {
  const padding = new Uint8Array((text.length % 2) * 2);
  return concat([
    latin1('mluc'),
    u32(0, 1, 12),
    latin1('enUS'),
    u32(text.length * 2, 28),
    u16(...latin1(text)),
    padding,
  ]);
}

/** HEIF can name a wide gamut by a code alone; the other formats need a profile to say the same. */
export const profileForPrimaries = (code: number): Uint8Array | undefined =>
  GAMUTS[code] && buildProfile(GAMUTS[code], SRGB_CURVE);

export const adobeRgbProfile = (): Uint8Array => buildProfile(ADOBE_RGB, ADOBE_RGB_CURVE);

function buildProfile(gamut: Gamut, curve: Uint8Array): Uint8Array {
  const [rXYZ, gXYZ, bXYZ] = gamut.primaries.map(xyz);
  const curves = { rTRC: curve, gTRC: curve, bTRC: curve };
  const tags = { desc: localised(gamut.name), cprt: localised('CC0'), wtpt: xyz(D50), rXYZ, gXYZ, bXYZ, ...curves };
  const bodies = Object.values(tags);
  const start = 132 + bodies.length * 12;
  const table = Object.keys(tags).flatMap((name, index) => [
    latin1(name),
    u32(start + lengthOf(bodies.slice(0, index)), bodies[index].length),
  ]);
  const header = new Uint8Array(128);
  header.set(concat([u32(start + lengthOf(bodies), 0, 0x04000000), latin1('mntrRGB XYZ '), u16(2020, 1, 1)]));
  header.set(latin1('acsp'), 36);
  header.set(fixed(D50), 68);
  return concat([header, u32(bodies.length), ...table, ...bodies]);
}
