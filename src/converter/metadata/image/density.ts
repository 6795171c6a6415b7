import type { Sieve } from './sieve';

/** Pixels in a unit of length, across and down. Without a unit, it only gives their shape. */
export interface Density {
  across: number;
  down: number;
  /** How many of the unit make an inch, or 0 for none. */
  unitsPerInch: number;
}

export const CM_PER_INCH = 2.54;

/** Nearly every picture says 72, which means nothing. */
export function dpiOf({ across, unitsPerInch }: Omit<Density, 'down'>): string | undefined {
  const dpi = Math.round(across * unitsPerInch);
  return dpi > 1 && dpi !== 72 ? String(dpi) : undefined;
}

export const saysSomething = (density: Density): boolean => Boolean(dpiOf(density)) || density.across !== density.down;

export const densityAt = (dpi: string, shape = 1): Density => ({
  across: Number(dpi),
  down: Number(dpi) * shape,
  unitsPerInch: 1,
});

/** Gives `stored` itself where nothing changes. The shape of the pixels is picture, so it outlives the row. */
export function siftDensity(stored: Density | undefined, sieve: Sieve): Density | undefined {
  if (!stored || !sieve.isCopy) return undefined;
  const shape = (stored.across && stored.down / stored.across) || 1;
  if (sieve.edited.dpi) return densityAt(sieve.edited.dpi, shape);
  if (!dpiOf(stored) || sieve.keeps(['dpi'])) return stored;
  return shape === 1 ? undefined : { ...stored, unitsPerInch: 0 };
}
