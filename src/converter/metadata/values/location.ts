export interface Coordinates {
  latitude: number;
  longitude: number;
  /** In metres. Only videos state it with the coordinates. */
  altitude?: number;
}

const ISO_6709 = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)([+-]\d+(?:\.\d+)?)?(?:CRS[^/]*)?\/?$/;

/** Two angles in degrees, perhaps with minutes and seconds. Both name their side before the number, or after it. */
function pairs(number: string, separator: string): RegExp[] {
  const size = `(${number})(?: ?°(?: ?(${number}) ?'(?: ?(${number}) ?")?)?)?`;
  // "48,85" could be one number with a decimal comma.
  return [`([NSEW]) ?${size}()`, `([+-])?${size}(?: ?([NSEW]))?`].map(
    (angle) => new RegExp(`^(?!-?\\d+,\\d+$)${angle}${separator}${angle}$`),
  );
}

// A bare comma parts the two only where it can't be a decimal comma.
const PAIRS = [
  ...pairs('\\d+(?:[.,]\\d+)?', '(?: ?; ?| ?, | )'),
  ...pairs('\\d+[.,]\\d+', ','),
  ...pairs('\\d+(?:\\.\\d+)?', ','),
];

/** The º that people type for degrees has been folded to an o by now. */
const tidy = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/(?<=\d)O|\s?DEG/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[()\s]+/g, ' ')
    .trim();

function angleOf([before = '', degrees, minutes, seconds, after = '']: string[]): { value: number; side: string } {
  const [whole, ...sixtieths] = [degrees, minutes, seconds].map((part = '0') => Number(part.replace(',', '.')));
  const side = before + after;
  const isValid = side.length <= 1 && sixtieths.every((part) => part < 60);
  const size = isValid ? whole + sixtieths[0] / 60 + sixtieths[1] / 3600 : NaN;
  return { value: /[-SW]/.test(side) ? -size : size, side };
}

function read(text: string): Coordinates | undefined {
  const iso = ISO_6709.exec(text);
  if (iso)
    return { latitude: Number(iso[1]), longitude: Number(iso[2]), altitude: iso[3] ? Number(iso[3]) : undefined };

  const match = PAIRS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return undefined;
  const angles = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))];
  const [north, east] = /[EW]/.test(angles[0].side) ? angles.reverse() : angles;
  return /[EW]/.test(north.side) || /[NS]/.test(east.side)
    ? undefined
    : { latitude: north.value, longitude: east.value };
}

/** Reads "48.8577, 2.295", "48,8577; 2,295", `48°51'28"N 2°17'42"E`, and the "+48.8577+002.2950/" of videos. */
export function parseLocation(text: string): Coordinates | undefined {
  const found = read(tidy(text));
  return found && Math.abs(found.latitude) <= 90 && Math.abs(found.longitude) <= 180 ? found : undefined;
}

/** Six decimals are about 10 cm. */
export const formatLocation = ({ latitude, longitude }: Coordinates): string =>
  [latitude, longitude].map((degrees) => Number(degrees.toFixed(6))).join(', ');

export function formatIso6709({ latitude, longitude, altitude }: Coordinates): string {
  const signed = (value: number, decimals: number, width: number): string =>
    (value < 0 ? '-' : '+') + Math.abs(value).toFixed(decimals).padStart(width, '0');
  return `${signed(latitude, 6, 9)}${signed(longitude, 6, 10)}${altitude === undefined ? '' : signed(altitude, 3, 7)}/`;
}
