import { concat, latin1, textAt, u32 } from '../bytes';
import { colorantsOf, type Chromaticities } from './chromaticities';
import { fromLabRoot, parametricCurve, readCurve, sampledCurve, SRGB_CURVE } from './curves';
import { colourSpaceOf, D50, fixedPoint, readIccTags, textTags, unlessMangled, writeProfile } from './tags';

const D65 = [0.3127, 0.329];
export const SRGB_POINTS = [...D65, 0.64, 0.33, 0.3, 0.6, 0.15, 0.06];
const ADOBE_RGB_POINTS = [...D65, 0.64, 0.33, 0.21, 0.71, 0.15, 0.06];

/** By ITU-T H.273 code. Viewers show the codes that aren't listed as sRGB. */
const GAMUTS: Record<number, { name: string; points: Chromaticities } | undefined> = {
  9: { name: 'BT.2020', points: [...D65, 0.708, 0.292, 0.17, 0.797, 0.131, 0.046] },
  12: { name: 'Display P3', points: [...D65, 0.68, 0.32, 0.265, 0.69, 0.15, 0.06] },
};
const GAMMAS: Record<number, number | undefined> = { 4: 2.2, 5: 2.8, 8: 1 };
const SRGB_TRANSFER = 13;

const VERSION = 4;
const xyz = (values: number[]): Uint8Array => concat([latin1('XYZ '), u32(0), fixedPoint(values)]);

function matrixProfile(name: string, points: Chromaticities, curve: Uint8Array): Uint8Array {
  const [rXYZ, gXYZ, bXYZ] = colorantsOf(points).map(xyz);
  const colours = { wtpt: xyz(D50), rXYZ, gXYZ, bXYZ, rTRC: curve, gTRC: curve, bTRC: curve };
  const kind = concat([u32(VERSION << 24), latin1('mntrRGB XYZ ')]);
  return writeProfile(kind, { ...textTags(VERSION, name, 'CC0'), ...colours });
}

/** What is left out is as in sRGB. */
export const calibratedProfile = (gamma?: number, points = SRGB_POINTS, name = 'Generic RGB'): Uint8Array =>
  matrixProfile(name, points, gamma ? parametricCurve(gamma) : SRGB_CURVE);

/** HEIF and PNG can name their colours by codes alone; the other formats need a profile to say the same. */
export function profileForPrimaries(primaries: number, transfer = SRGB_TRANSFER): Uint8Array | undefined {
  const [gamut, gamma] = [GAMUTS[primaries], GAMMAS[transfer]];
  return gamut || gamma ? calibratedProfile(gamma, gamut?.points, gamut?.name) : undefined;
}

export const adobeRgbProfile = (): Uint8Array =>
  calibratedProfile(563 / 256, ADOBE_RGB_POINTS, 'Compatible with Adobe RGB (1998)');

function greyAsRgb(icc: Uint8Array): Uint8Array | undefined {
  const { kTRC } = readIccTags(icc);
  if (!kTRC) return undefined;
  const { curve } = readCurve(kTRC);
  const givesLightness = textAt(icc, 20) === 'Lab ';
  const toLight = givesLightness ? sampledCurve((grey) => fromLabRoot((100 * curve(grey) + 16) / 116)) : kTRC;
  return matrixProfile('Grey in RGB', SRGB_POINTS, toLight);
}

/** The profile for a picture's pixels once they are written as RGB. A grey one lends its curve to all three channels. */
export function rgbProfile(icc: Uint8Array | undefined): Uint8Array | undefined {
  if (!icc || colourSpaceOf(icc) === 'RGB ') return icc;
  return colourSpaceOf(icc) === 'GRAY' ? unlessMangled(() => greyAsRgb(icc)) : undefined;
}
