// The maths of HDR, as expressions for FFmpeg to evaluate. Light is counted in multiples of HDR video's white.
import type { Colour } from '../../model/types';

const WHITE_NITS = 203;
/** The usual peak, which becomes standard white. */
const PEAK = 4.9;
/** Light up to this is left as it is. */
const KNEE = 0.3;

/** How much red, green and blue weigh in luma. */
const LUMA_WEIGHTS: Record<string, number[]> = {
  bt2020: [0.2627, 0.678, 0.0593],
  bt709: [0.2126, 0.7152, 0.0722],
  bt601: [0.299, 0.587, 0.114],
};

// prettier-ignore
const TO_BT709: Record<string, number[][]> = {
  bt2020: [[1.660491, -0.587641, -0.07285], [-0.12455, 1.1329, -0.008349], [-0.018151, -0.100579, 1.11873]],
  smpte432: [[1.22494, -0.22494, 0], [-0.042057, 1.042057, 0], [-0.019638, -0.078636, 1.098274]],
  bt709: [[1, 0, 0], [0, 1, 0], [0, 0, 1]],
};

export interface Transfer {
  /** Signals above this all end as bright as they can be. */
  topSignal: number;
  toLinear(signal: string): string;
  /** What linear values of this luminance are multiplied by to give light. */
  gain(luminance: string): string;
}

// Both as ITU-R BT.2100 gives them; HLG for a display of 1000 nits.
const HLG: Transfer = {
  topSignal: 1,
  toLinear: (signal) =>
    `if(lte(st(0,max(0,${signal})),0.5),ld(0)*ld(0)/3,(exp((ld(0)-0.55991073)/0.17883277)+0.28466892)/12)`,
  gain: (luminance) => `${1000 / WHITE_NITS}*pow(${luminance},0.2)`,
};
const PQ: Transfer = {
  topSignal: 0.8,
  toLinear: (signal) =>
    `(st(0,pow(clip(${signal},0,1),0.01268331));pow(max(ld(0)-0.8359375,0)/(18.8515625-18.6875*ld(0)),6.277395))`,
  gain: () => `${10_000 / WHITE_NITS}`,
};

export const transferOf = ({ transfer }: Colour): Transfer => (transfer === 'smpte2084' ? PQ : HLG);

const weighted = (weights: number[], terms: string[]): string =>
  weights.flatMap((weight, i) => (weight ? [`${weight.toFixed(6)}*${terms[i]}`] : [])).join('+');

const toGamma = (light: string): string => `pow(${light},1/2.4)`;

/** The curve of the `tonemap` filter's mobius, which leaves mid-tones as they are. Hable dims the whole picture. */
function compress(light: string): string {
  const a = (-KNEE * KNEE * (PEAK - 1)) / (KNEE * KNEE - 2 * KNEE + PEAK);
  const b = (KNEE * KNEE - 2 * KNEE * PEAK + PEAK) / (PEAK - 1);
  return `if(lte(st(0,${light}),${KNEE}),ld(0),${(b + KNEE) ** 2 / (b - a)}*(ld(0)+${a})/(ld(0)+${b}))`;
}

/** The standard signal, 0 to 1, for an HDR grey. */
export function toneMappedGrey(signal: string, colour: Colour): string {
  const { toLinear, gain } = transferOf(colour);
  return `(st(1,${toLinear(signal)});min(1,${toGamma(compress(`ld(1)*${gain('ld(1)')}`))}))`;
}

/** Filters that fill a float RGB picture with the standard colour of the HDR luma and chroma that `yuv` gives. */
export function drawToneMapped(yuv: string[], matrix: string, colour: Colour): string[] {
  const { toLinear, gain } = transferOf(colour);
  const [red, green, blue] = LUMA_WEIGHTS[matrix] ?? LUMA_WEIGHTS.bt2020;
  const toRgb = [
    [1, 0, 2 * (1 - red)],
    [1, (-2 * blue * (1 - blue)) / green, (-2 * red * (1 - red)) / green],
    [1, 2 * (1 - blue), 0],
  ];
  const toBt709 = TO_BT709[colour.primaries ?? ''] ?? TO_BT709.bt2020;
  const rgb = ['r(X,Y)', 'g(X,Y)', 'b(X,Y)'];
  const draw = ([r, g, b]: string[]): string => `geq=interpolation=nearest:r='${r}':g='${g}':b='${b}'`;
  return [
    'format=gbrpf32le',
    draw(toRgb.map((row) => toLinear(weighted(row, yuv)))),
    draw(toBt709.map((row) => `max(0,${weighted(row, rgb)})*${gain(weighted(LUMA_WEIGHTS.bt2020, rgb))}`)),
    `tonemap=mobius:param=${KNEE}:desat=0:peak=${PEAK}`,
    draw(rgb.map(toGamma)),
  ];
}
