import { clamp } from '../../../utils/numbers';
import { textAt, viewOf } from '../bytes';

export interface IccTable {
  /** Takes and gives values from 0 to 1. */
  lookUp(values: number[]): number[];
  /** Turns the table's Lab values into shares of 0 to 100 for L, and of -128 to 127 for a and b. */
  labScale: number;
}

const TAG_TABLE = 132;
const TAG_BYTES = 12;

function findTag(icc: Uint8Array, name: string): Uint8Array | undefined {
  const view = viewOf(icc);
  const end = Math.min(icc.length, TAG_TABLE + view.getUint32(TAG_TABLE - 4) * TAG_BYTES);
  for (let at = TAG_TABLE; at + TAG_BYTES <= end; at += TAG_BYTES) {
    if (textAt(icc, at) === name) return icc.subarray(view.getUint32(at + 4));
  }
  return undefined;
}

/** The entry below `value` in a row of `length`, and how far the value lies towards the next. */
function locate(value: number, length: number): [index: number, share: number] {
  const position = clamp(value, 0, 1) * (length - 1);
  const index = Math.min(length - 2, Math.floor(position));
  return [index, position - index];
}

/** Reads an 8-bit or 16-bit lookup table, as press profiles have. Undefined if it is of another kind, or damaged. */
export function readIccTable(icc: Uint8Array, name: string, inputs: number, outputs: number): IccTable | undefined {
  const tag = icc.length >= TAG_TABLE && findTag(icc, name);
  if (!tag || tag.length < 52 || !/^mft[12]$/.test(textAt(tag, 0))) return undefined;
  const view = viewOf(tag);
  const isWide = textAt(tag, 0) === 'mft2';
  const [start, inLength, outLength] = isWide ? [52, view.getUint16(48), view.getUint16(50)] : [48, 256, 256];
  const points = tag[10];
  const gridStart = inputs * inLength;
  const outStart = gridStart + points ** inputs * outputs;
  const end = start + (outStart + outputs * outLength) * (isWide ? 2 : 1);
  const isWhole = end <= tag.length && Math.min(points, inLength, outLength) >= 2;
  if (!isWhole || tag[8] !== inputs || tag[9] !== outputs) return undefined;

  const entry = (at: number): number => (isWide ? view.getUint16(start + 2 * at) / 0xffff : tag[start + at] / 0xff);
  const curve = (first: number, length: number, value: number): number => {
    const [index, share] = locate(value, length);
    return entry(first + index) * (1 - share) + entry(first + index + 1) * share;
  };
  return {
    labScale: isWide ? 0xffff / 0xff00 : 1,
    lookUp(values) {
      const cell = values.map((value, axis) => locate(curve(axis * inLength, inLength, value), points));
      const blend = (output: number, axis: number, node: number): number => {
        if (axis === inputs) return entry(gridStart + node * outputs + output);
        const below = node * points + cell[axis][0];
        const share = cell[axis][1];
        return blend(output, axis + 1, below) * (1 - share) + blend(output, axis + 1, below + 1) * share;
      };
      return Array.from({ length: outputs }, (_, output) =>
        curve(outStart + output * outLength, outLength, blend(output, 0, 0)),
      );
    },
  };
}
