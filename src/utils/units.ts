/** Decimal units, as upload limits use them. */
export const BYTES_PER = { KB: 1e3, MB: 1e6, GB: 1e9 };

export type SizeUnit = keyof typeof BYTES_PER;

const UNITS = ['bytes', ...Object.keys(BYTES_PER)];

export function formatBytes(bytes: number): string {
  const rounded = Number(bytes.toPrecision(3));
  const power = Math.min(UNITS.length - 1, Math.floor(Math.log10(Math.max(1, rounded)) / 3));
  return `${rounded / 1000 ** power} ${UNITS[power]}`;
}

export const formatBitrate = (kbps: number): string =>
  kbps < 999.5 ? `${Math.round(kbps)} kbit/s` : `${(kbps / 1000).toFixed(1)} Mbit/s`;

export const formatSampleRate = (hz: number): string => `${hz / 1000} kHz`;

export const formatDimensions = ({ width, height }: { width: number; height: number }): string =>
  `${width} × ${height}`;

/** "0.9 s" under ten seconds, then "0:42" and "1:02:03". A position is written like its `totalMs`. */
export function formatDuration(ms: number, totalMs = ms): string {
  if (totalMs < 9950) return `${(ms / 1000).toFixed(1)} s`;
  const seconds = Math.round(ms / 1000);
  const pad = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const leading = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${leading}:${pad(seconds % 60)}`;
}

const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARKS = /[\u061C\u200E\u200F]/g;
const ARABIC_SEPARATORS: Record<string, string> = { '\u066B': '.', '\u066C': '', '\u060C': ',', '\u2212': '-' };

/** What Arabic, Persian and full-width keypads type, in the digits and separators that the parsers read. */
export const toLatinDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/./g, (mark) => ARABIC_SEPARATORS[mark] ?? mark);

/** A number as people type it, with a point or a comma. "1,000" could be one or a thousand, so it is refused. */
export function parseDecimal(text: string): number | undefined {
  const trimmed = toLatinDigits(text).trim();
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) || /^[1-9]\d{0,2},\d{3}$/.test(trimmed)) return undefined;
  return Number(trimmed.replace(',', '.'));
}

const TYPED_SIZE = /^([^KMG]*)(?:([KMG])B?)?$/;

function splitSize(text: string): { amount: string; unit?: SizeUnit } {
  const [, amount = '', letter] = TYPED_SIZE.exec(toLatinDigits(text).trim().toUpperCase()) ?? [];
  return { amount, unit: letter ? (`${letter}B` as SizeUnit) : undefined };
}

export const unitNamedIn = (text: string): SizeUnit | undefined => splitSize(text).unit;

/** A size as people type it: in `usualUnit`, unless it names another. */
export function parseBytes(text: string, usualUnit: SizeUnit = 'MB'): number | undefined {
  const { amount, unit = usualUnit } = splitSize(text);
  const count = parseDecimal(amount);
  return count && Math.round(count * BYTES_PER[unit]);
}
