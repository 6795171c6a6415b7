import { clamp } from '../../../utils/numbers';
import { textAt, viewOf } from '../bytes';
import { multiply } from './chromaticities';
import { entriesOf, locate, readCurve, tableCurve, type Curve } from './curves';

/** Takes and gives values from 0 to 1. */
type Stage = (values: number[]) => number[];

export interface IccTable {
  lookUp: Stage;
  /** Turns the table's Lab values into shares of 0 to 100 for L, and of -128 to 127 for a and b. */
  labScale: number;
}

const curveStage =
  (curves: Curve[]): Stage =>
  (values) =>
    curves.map((curve, channel) => curve(clamp(values[channel], 0, 1)));

/** `points` has the number of nodes along each input. */
function gridStage(data: Uint8Array, points: number[], outputs: number, width: number): Stage {
  const entry = entriesOf(data, width);
  return (values) => {
    const cell = points.map((count, axis) => locate(values[axis], count));
    const blend = (output: number, axis: number, node: number): number => {
      if (axis === points.length) return entry(node * outputs + output);
      const below = node * points[axis] + cell[axis][0];
      const share = cell[axis][1];
      return blend(output, axis + 1, below) * (1 - share) + blend(output, axis + 1, below + 1) * share;
    };
    return Array.from({ length: outputs }, (_, output) => blend(output, 0, 0));
  };
}

/** Version 2's `mft1` and `mft2`: curves, a grid and curves, with entries of `width` bytes. */
function version2Stages(tag: Uint8Array, width: number): Stage[] {
  const view = viewOf(tag);
  const [inputs, outputs, points] = tag.subarray(8);
  const [start, inLength, outLength] = width === 2 ? [52, view.getUint16(48), view.getUint16(50)] : [48, 256, 256];
  const from = (entry: number): Uint8Array => tag.subarray(start + entry * width);
  const curves = (first: number, count: number, length: number): Stage =>
    curveStage(Array.from({ length: count }, (_, index) => tableCurve(from(first + index * length), length, width)));
  const gridStart = inputs * inLength;
  return [
    curves(0, inputs, inLength),
    gridStage(from(gridStart), Array<number>(inputs).fill(points), outputs, width),
    curves(gridStart + points ** inputs * outputs, outputs, outLength),
  ];
}

/** Version 4's `mAB` and `mBA`: up to five stages, which the second runs backwards. */
function version4Stages(tag: Uint8Array, isFromDevice: boolean): Stage[] {
  const view = viewOf(tag);
  const [inputs, outputs] = tag.subarray(8);
  const curves = (count: number) => (start: number) => {
    const read: Curve[] = [];
    for (let at = start; read.length < count;) {
      const { curve, length } = readCurve(tag.subarray(at));
      read.push(curve);
      at += 4 * Math.ceil(length / 4);
    }
    return curveStage(read);
  };
  const grid = (at: number): Stage =>
    gridStage(tag.subarray(at + 20), [...tag.subarray(at, at + inputs)], outputs, tag[at + 16]);
  const matrix = (at: number): Stage => {
    const row = (index: number): number[] => [0, 4, 8].map((x) => view.getInt32(at + 12 * index + x) / 0x10000);
    const [rows, offsets] = [[0, 1, 2].map(row), row(3)];
    return (values) => multiply(rows, values).map((value, axis) => value + offsets[axis]);
  };
  const towardsDevice = [curves(3), matrix, curves(3), grid, curves(isFromDevice ? inputs : outputs)];
  const stages = towardsDevice.flatMap((read, index) => {
    const offset = view.getUint32(12 + 4 * index);
    return offset ? read(offset) : [];
  });
  return isFromDevice ? stages.reverse() : stages;
}

const READERS: Record<string, ((tag: Uint8Array) => Stage[]) | undefined> = {
  mft1: (tag) => version2Stages(tag, 1),
  mft2: (tag) => version2Stages(tag, 2),
  'mAB ': (tag) => version4Stages(tag, true),
  'mBA ': (tag) => version4Stages(tag, false),
};

/** Reads a lookup table, as press profiles have. A mangled one throws a RangeError, here or when it is used. */
export function readIccTable(tag: Uint8Array | undefined, inputs: number, outputs: number): IccTable | undefined {
  if (!tag || tag[8] !== inputs || tag[9] !== outputs) return undefined;
  const type = textAt(tag, 0);
  const stages = READERS[type]?.(tag);
  if (!stages) return undefined;
  return {
    labScale: type === 'mft2' ? 0xffff / 0xff00 : 1,
    lookUp: (values) => stages.reduce((current, stage) => stage(current), values),
  };
}
