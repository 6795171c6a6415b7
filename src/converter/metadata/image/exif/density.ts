import { integers } from '../../../containers/bytes';
import { fieldOf, integersOf, TYPE, type Field } from '../../../containers/tiff';
import { CM_PER_INCH, type Density } from '../density';

/** Across, down and the unit. */
const DENSITY_TAGS = [0x011a, 0x011b, 0x0128];
const INCH = 2;
/** By the unit's code. */
export const UNITS_PER_INCH = [0, 0, 1, CM_PER_INCH];

export const isDensity = ({ tag }: Field): boolean => DENSITY_TAGS.includes(tag);

export function densityIn(fields: Field[], little: boolean): Density | undefined {
  const [across, down, unit = INCH] = DENSITY_TAGS.map((tag) => {
    const field = fieldOf(fields, tag);
    const [numerator, denominator = 1] = field ? integersOf(field, little) : [];
    return numerator && denominator ? numerator / denominator : undefined;
  });
  return across ? { across, down: down ?? across, unitsPerInch: UNITS_PER_INCH[unit] ?? 0 } : undefined;
}

export function dpiFields(dpi: string, little: boolean): Field[] {
  const fraction = { type: TYPE.rational, data: integers([Number(dpi), 1], 4, little) };
  const unit = { type: TYPE.short, data: integers([INCH], 2, little) };
  return [fraction, fraction, unit].map((value, index) => ({ tag: DENSITY_TAGS[index], ...value }));
}
