import { clamp } from '../../../utils/numbers';
import { textAt } from '../../containers/bytes';
import { multiply } from '../../containers/icc/chromaticities';
import { fromLabRoot } from '../../containers/icc/curves';
import { readIccTable } from '../../containers/icc/table';
import { D50, readIccTags, unlessMangled } from '../../containers/icc/tags';

const NODES = 9;
/** A Hald picture of that many nodes a side. */
export const CLUT_SIZE = { width: 27, height: 27 };
const BLACK_ROUNDS = 2;

// prettier-ignore
const XYZ_TO_SRGB = [[3.13386, -1.61687, -0.49061], [-0.97877, 1.91614, 0.03345], [0.07195, -0.22899, 1.40524]];

function labToSrgb([l, a, b]: number[]): number[] {
  const y = (100 * l + 16) / 116;
  const roots = [y + (255 * a - 128) / 500, y, y - (255 * b - 128) / 200];
  const xyz = roots.map((root, axis) => D50[axis] * fromLabRoot(root));
  return multiply(XYZ_TO_SRGB, xyz).map((light) => {
    const linear = clamp(light, 0, 1);
    return Math.round(255 * (linear > 0.0031308 ? 1.055 * linear ** (1 / 2.4) - 0.055 : 12.92 * linear));
  });
}

function correctionTable(icc: Uint8Array): Uint8Array | undefined {
  const { A2B0, A2B1, B2A0, B2A1 } = readIccTags(icc);
  const [toLab, toInks] = [readIccTable(A2B0 ?? A2B1, 4, 3), readIccTable(B2A0 ?? B2A1, 3, 4)];
  if (!toLab || textAt(icc, 16, 8) !== 'CMYKLab ') return undefined;

  const printed = (plain: number[]): number[] => {
    const mostBlack = 1 - Math.max(...plain);
    const labWith = (black: number): number[] => {
      const colours = plain.map((light) => (black < 1 ? 1 - light / (1 - black) : 1));
      return toLab.lookUp([...colours, black]).map((value) => value * toLab.labScale);
    };
    let lab = labWith(mostBlack ** 2);
    for (let round = 0; toInks && round < BLACK_ROUNDS; round++) {
      const [, , , black] = toInks.lookUp(lab.map((value) => value / toInks.labScale));
      // No light at all means full black, whatever the other inks.
      lab = labWith(mostBlack < 1 ? Math.min(mostBlack, black) : 1);
    }
    return labToSrgb(lab);
  };

  const clut = new Uint8Array(NODES ** 3 * 3);
  for (let node = 0; node < NODES ** 3; node++) {
    const plain = [0, 1, 2].map((axis) => (Math.floor(node / NODES ** axis) % NODES) / (NODES - 1));
    clut.set(printed(plain), node * 3);
  }
  return clut;
}

/**
 * FFmpeg decodes CMYK as if inks were perfect filters, which is garish. This makes an RGB table from that result to
 * the sRGB colour that the profile gives. The decoder has mixed the black ink in, so its amount is taken to be what
 * the profile itself would use for the colour. Undefined for a profile without tables that can be read.
 */
export const cmykCorrection = (icc: Uint8Array): Uint8Array | undefined => unlessMangled(() => correctionTable(icc));
