import { clamp } from '../../../utils/numbers';
import { concat, latin1, textAt, u16, u32, viewOf } from '../bytes';
import { fixedPoint } from './tags';

/** Takes and gives values from 0 to 1. */
export type Curve = (value: number) => number;

const PARAMETER_COUNTS = [1, 3, 4, 5, 7];
const SAMPLED_POINTS = 256;

/** The entry below `value` in a row of `length`, and how far the value lies towards the next. */
export function locate(value: number, length: number): [index: number, share: number] {
  const position = clamp(value, 0, 1) * (length - 1);
  const index = Math.min(length - 2, Math.floor(position));
  return [index, position - index];
}

/** Reads entries of one or two bytes as shares of 1. Throws past the end of `data`. */
export function entriesOf(data: Uint8Array, width: number): (index: number) => number {
  const view = viewOf(data);
  return (index) => (width === 2 ? view.getUint16(2 * index) / 0xffff : view.getUint8(index) / 0xff);
}

export function tableCurve(data: Uint8Array, length: number, width: number): Curve {
  const entry = entriesOf(data, width);
  return (value) => {
    const [index, share] = locate(value, length);
    return entry(index) * (1 - share) + entry(index + 1) * share;
  };
}

/** Reads the `curv` or `para` at the start of `data`, and says how long it is. Throws for anything else. */
export function readCurve(data: Uint8Array): { curve: Curve; length: number } {
  const view = viewOf(data);
  if (textAt(data, 0) === 'curv') {
    const count = view.getUint32(8);
    const gamma = count === 1 ? view.getUint16(12) / 256 : 1;
    const curve: Curve = count > 1 ? tableCurve(data.subarray(12), count, 2) : (value) => value ** gamma;
    return { curve, length: 12 + 2 * count };
  }
  const count = PARAMETER_COUNTS[view.getUint16(8)];
  if (textAt(data, 0) !== 'para' || !count) throw new RangeError('Not an ICC curve');
  const parameters = Array.from({ length: count }, (_, index) => view.getInt32(12 + 4 * index) / 0x10000);
  const [gamma, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = parameters;
  const power: Curve = (value) => Math.max(0, a * value + b) ** gamma;
  const curve: Curve = (value) => (count < 5 ? power(value) + c : value < d ? c * value + f : power(value) + e);
  return { curve, length: 12 + 4 * count };
}

export const parametricCurve = (...parameters: number[]): Uint8Array =>
  concat([latin1('para'), u16(0, 0, PARAMETER_COUNTS.indexOf(parameters.length), 0), fixedPoint(parameters)]);

export function sampledCurve(curve: Curve): Uint8Array {
  const entries = Array.from({ length: SAMPLED_POINTS }, (_, at) =>
    Math.round(0xffff * curve(at / (SAMPLED_POINTS - 1))),
  );
  return concat([latin1('curv'), u32(0, SAMPLED_POINTS), u16(...entries)]);
}

export const SRGB_CURVE = parametricCurve(2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045);

/** Undoes the cube root by which Lab spaces its values. */
export const fromLabRoot: Curve = (root) => (root > 6 / 29 ? root ** 3 : (108 / 841) * (root - 4 / 29));
