import type { Sieve } from './sieve';

/** Pixels in a unit of length, across and down. Without a unit, it only gives their shape. */
export interface Density {
  across: number;
  down: number;
  /** How many of the unit make an inch, or 0 for none. */
  unitsPerInch: number;
}

export const CM_PER_INCH = 2.54;

/** A fax's pixels aren't square. Its densities then belong to the picture, and give no row. */
const shapesPixels = ({ across, down }: Density): boolean => down > 0 && Math.abs(across / down - 1) > 0.01;

/** Nearly every picture says 72, which means nothing. */
export function dpiOf(density: Density): string | undefined {
  const dpi = Math.round(density.across * density.unitsPerInch);
  return dpi > 1 && dpi !== 72 && !shapesPixels(density) ? String(dpi) : undefined;
}

export const saysSomething = (density: Density): boolean => Boolean(dpiOf(density)) || shapesPixels(density);

export const densityAt = (dpi: string): Density => ({ across: Number(dpi), down: Number(dpi), unitsPerInch: 1 });

/** Gives `stored` itself where nothing changes. */
export function siftDensity(stored: Density | undefined, sieve: Sieve): Density | undefined {
  if (!stored || !sieve.isCopy) return undefined;
  if (!dpiOf(stored) || sieve.keeps(['dpi'])) return stored;
  return sieve.edited.dpi ? densityAt(sieve.edited.dpi) : undefined;
}
