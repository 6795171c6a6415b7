import { sum } from '../../../utils/numbers';
import { D50 } from './tags';

type Matrix = number[][];

/** The CIE x and y of white, red, green and blue, in the order of a PNG's cHRM chunk. */
export type Chromaticities = number[];

// prettier-ignore
const BRADFORD_CONES = [[0.8951, 0.2664, -0.1614], [-0.7502, 1.7135, 0.0367], [0.0389, -0.0685, 1.0296]];
const AXES = [0, 1, 2];

export const multiply = (matrix: Matrix, vector: number[]): number[] =>
  matrix.map((row) => sum(row.map((value, axis) => value * vector[axis])));

const determinant = ([a, b, c]: Matrix): number =>
  sum(AXES.map((i) => a[i] * (b[(i + 1) % 3] * c[(i + 2) % 3] - b[(i + 2) % 3] * c[(i + 1) % 3])));

/** The vector that `matrix` turns into `result`, by Cramer's rule. */
function solve(matrix: Matrix, result: number[]): number[] {
  const withResultIn = (column: number): Matrix =>
    matrix.map((row, index) => row.map((value, axis) => (axis === column ? result[index] : value)));
  return AXES.map((column) => determinant(withResultIn(column)) / determinant(matrix));
}

/** Red, green and blue in XYZ, adapted to D50 as a profile states them. */
export function colorantsOf(points: Chromaticities): Matrix {
  const [white, ...primaries] = [0, 2, 4, 6].map((at) => [points[at], points[at + 1], 1 - points[at] - points[at + 1]]);
  const fullWhite = white.map((value) => value / white[1]);
  const asColumns = AXES.map((axis) => primaries.map((primary) => primary[axis]));
  const strengths = solve(asColumns, fullWhite);
  const [from, to] = [fullWhite, D50].map((light) => multiply(BRADFORD_CONES, light));
  return primaries.map((primary, index) => {
    const adapted = multiply(BRADFORD_CONES, primary).map((cone, i) => (strengths[index] * cone * to[i]) / from[i]);
    return solve(BRADFORD_CONES, adapted);
  });
}
