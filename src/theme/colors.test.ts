import { palettes, type Colors } from './colors';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const INKS_BY_GROUND: [keyof Colors, (keyof Colors)[]][] = [
  ['page', ['text', 'secondary', 'accent', 'danger', 'warning', 'success']],
  ['card', ['text', 'secondary', 'accent', 'danger', 'warning', 'success']],
  ['fill', ['text', 'secondary', 'accent']],
  ['accent', ['onAccent']],
  ['accentSoft', ['accent']],
  ['dangerSoft', ['danger']],
  ['warningSoft', ['warning']],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  it.each(INKS_BY_GROUND)('keeps text readable on %s', (ground, inks) => {
    for (const ink of inks) {
      const levels = [colors[ground], colors[ink]].map((hex) => luminance(hex) + 0.05);
      expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
