export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]): number => sum(values) / values.length;

/** Linear between the pairs of x and y, which are in order of x, and on along the first and last slope. */
export function interpolate(pairs: number[][], x: number): number {
  if (pairs.length === 1) return pairs[0][1];
  const upper = 1 + pairs.slice(1, -1).filter(([known]) => known < x).length;
  const [[x0, y0], [x1, y1]] = [pairs[upper - 1], pairs[upper]];
  return y0 + ((x - x0) / (x1 - x0)) * (y1 - y0);
}
