import type { Choices } from './types';

/** EXIF's numbers for a camera's settings. Those that mean "unknown" are left out. */
// prettier-ignore
export const PROGRAMS: Choices = {
  1: 'Manual', 2: 'Program', 3: 'Aperture priority', 4: 'Shutter priority', 5: 'Creative', 6: 'Action', 7: 'Portrait',
  8: 'Landscape', 9: 'Bulb',
};
export const EXPOSURE_MODES: Choices = ['Auto', 'Manual', 'Auto bracket'];
// prettier-ignore
export const METERING: Choices = { 1: 'Average', 2: 'Centre-weighted', 3: 'Spot', 4: 'Multi-spot', 5: 'Pattern', 6: 'Partial' };
export const WHITE_BALANCES: Choices = ['Auto', 'Manual'];
// prettier-ignore
export const LIGHTS: Choices = {
  1: 'Daylight', 2: 'Fluorescent', 3: 'Tungsten', 4: 'Flash', 9: 'Fine weather', 10: 'Cloudy', 11: 'Shade',
  12: 'Daylight fluorescent', 13: 'Day white fluorescent', 14: 'Cool white fluorescent', 15: 'White fluorescent',
  16: 'Warm white fluorescent', 17: 'A', 18: 'B', 19: 'C', 20: 'D55', 21: 'D65', 22: 'D75', 23: 'D50', 24: 'Studio tungsten',
};
export const SCENES: Choices = ['Standard', 'Landscape', 'Portrait', 'Night'];
export const LEVELS: Choices = ['Normal', 'Low', 'High'];

/** The flash field is a set of bits, so its words are put together. */
export const FLASHES: Choices = Array.from({ length: 0x60 }, (_, bits) =>
  [
    bits & 1 ? 'Fired' : 'Not fired',
    ['', 'forced on', 'forced off', 'auto'][(bits >> 3) & 3],
    ['', '', 'no return', 'return seen'][(bits >> 1) & 3],
    bits & 0x20 ? 'no flash fitted' : '',
    bits & 0x40 ? 'red-eye reduction' : '',
  ]
    .filter(Boolean)
    .join(', '),
);
