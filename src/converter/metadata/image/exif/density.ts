import { integers } from '../../../containers/bytes';
import { fieldOf, integersOf, TYPE, type Field } from '../../../containers/tiff';
import { CM_PER_INCH, type Density } from '../density';

/** Across, down and the unit. */
const DENSITY_TAGS = [0x011a, 0x011b, 0x0128];
const [NO_UNIT, INCH] = [1, 2];
/** By the unit's code. */
export const UNITS_PER_INCH = [0, 0, 1, CM_PER_INCH];
const DENOMINATOR = 100;

export const isDensity = ({ tag }: Field): boolean => DENSITY_TAGS.includes(tag);

export function densityIn(fields: Field[], little: boolean): Density | undefined {
  const [across, down, unit = INCH] = DENSITY_TAGS.map((tag) => {
    const field = fieldOf(fields, tag);
    const [numerator, denominator = 1] = field ? integersOf(field, little) : [];
    return numerator && denominator ? numerator / denominator : undefined;
  });
  return across ? { across, down: down ?? across, unitsPerInch: UNITS_PER_INCH[unit] ?? 0 } : undefined;
}

export function densityFields({ across, down, unitsPerInch }: Density, little: boolean): Field[] {
  const fractions = [across, down].map((value) => ({
    type: TYPE.rational,
    data: integers([Math.round(value * (unitsPerInch || 1) * DENOMINATOR), DENOMINATOR], 4, little),
  }));
  const unit = { type: TYPE.short, data: integers([unitsPerInch ? INCH : NO_UNIT], 2, little) };
  return [...fractions, unit].map((value, index) => ({ tag: DENSITY_TAGS[index], ...value }));
}
