import { toLatinDigits } from '../../../utils/units';
import { formatDate, isWholeDay, parseDate, possibleDays } from './date';
import { formatLocation, parseLocation } from './location';

export interface ValueType {
  /** The usual spelling of a value, or undefined when the tag can't take it. */
  normalize(text: string): string | undefined;
  advice(text: string): string;
  maxLength: number;
  /** Lines: may run over several. Fixed: describes something that can only be kept or removed. */
  entry?: 'lines' | 'fixed';
  /** Files store it as it is spelt here, unlike a number or a date. */
  isVerbatim?: boolean;
}

const typeOf = (normalize: ValueType['normalize'], advice: string): ValueType => ({
  normalize: (value) => normalize(toLatinDigits(value)),
  advice: () => advice,
  maxLength: 200,
});

const text = (maxLength: number, entry?: ValueType['entry']): ValueType => ({
  normalize: (value) => value,
  advice: () => `Use at most ${maxLength} characters.`,
  maxLength,
  entry,
  isVerbatim: entry !== 'fixed',
});
export const SHORT = text(1000);
/** Pictures hold these, and a JPEG has 64 KB for all of its EXIF. */
export const LONG = text(10_000, 'lines');
/** One of FFmpeg's arguments can be 128 KB. */
export const LONGEST = text(40_000, 'lines');
export const FIXED = text(200, 'fixed');

export const LOCATION = typeOf((value) => {
  const coordinates = parseLocation(value);
  return coordinates && formatLocation(coordinates);
}, 'Enter a latitude up to 90 and a longitude up to 180, in degrees, like 48.8577, 2.295.');

function date(needsDay: boolean, advice: string): ValueType {
  const type = typeOf((value) => {
    const parsed = parseDate(value);
    return parsed && (!needsDay || isWholeDay(parsed)) ? formatDate(parsed) : undefined;
  }, advice);
  return {
    ...type,
    advice(value) {
      const days = possibleDays(value.slice(0, type.maxLength));
      return days.length > 1 ? `This could be either of two days. Write ${days.join(' or ')}.` : advice;
    },
  };
}
export const DATE = date(false, 'Enter a date like 2024-05-01 13:45:10, or just the day or the year.');
export const DAY = date(true, 'Enter a date like 2024-05-01 13:45:10, or just the day.');

const COMMA_ADVICE = 'That comma could mean thousands or decimals. Write the number like 1200 or 1.2.';
const THOUSANDS = /(?<=\d)(?:\s(?=\d{3}\b)|,(?=\d{3}\.)|\.(?=\d{3},))/g;

/** Reads "1.8", "1,8", "1,200.5" and "-1/3". Not "1,200", whose comma could be either kind. */
export function parseNumber(value: string): number {
  const match = /^([+−-]?)(?![1-9]\d{0,2},\d{3}$)(\d+(?:[.,]\d+)?|\.\d+)(?: ?\/ ?(\d+))?$/.exec(
    value.replace(THOUSANDS, ''),
  );
  if (!match) return NaN;
  return ((/[−-]/.test(match[1]) ? -1 : 1) * Number(match[2].replace(',', '.'))) / Number(match[3] ?? 1);
}

/** `unit` matches what people may type before or after the number. */
function numeric(
  min: number,
  max: number,
  spell: (n: number) => string | undefined,
  advice: string,
  unit: string,
): ValueType {
  const around = new RegExp(`^(${unit}) ?| ?(${unit})$`, 'i');
  const type = typeOf((value) => {
    const number = parseNumber(value.replace(around, ''));
    return number >= min && number <= max ? spell(number) : undefined;
  }, advice);
  return {
    ...type,
    advice: (value) => (/[1-9]\d*,\d{3}\b(?!\.)/.test(value.slice(0, type.maxLength)) ? COMMA_ADVICE : advice),
  };
}

const UNITS_NONE = '(?!)';
const rounded = (number: number): string => String(Number(number.toFixed(3)));

export const decimal = (min: number, max: number, example: number, unit = UNITS_NONE): ValueType =>
  numeric(min, max, rounded, `Enter a number from ${min} to ${max}, like ${example}.`, unit);

export const whole = (min: number, max: number, unit = UNITS_NONE): ValueType =>
  numeric(
    min,
    max,
    (n) => (Number.isInteger(n) ? String(n) : undefined),
    `Enter a whole number from ${min} to ${max}.`,
    unit,
  );

function spellSeconds(seconds: number): string {
  const inverse = Math.round(1 / seconds);
  return inverse > 1 && Math.abs(inverse * seconds - 1) < 0.01 ? `1/${inverse}` : rounded(seconds);
}
export const SECONDS = numeric(1e-6, 65535, spellSeconds, 'Enter a time in seconds, like 1/250 or 2.5.', 'sec|s');

export const POSITION = typeOf((value) => {
  const match = /^(\d{1,4})(?: ?(?:\/|of) ?(\d{1,4}))?$/.exec(value);
  return match?.slice(1).filter(Boolean).join('/');
}, 'Enter a number like 3, or 3/12.');

export const HEADING = typeOf((value) => {
  const [, number = '', magnetic] = /^(.+?) ?°? ?(magnetic)?$/i.exec(value) ?? [];
  const degrees = parseNumber(number);
  return degrees >= 0 && degrees <= 360 ? rounded(degrees) + (magnetic ? ' magnetic' : '') : undefined;
}, 'Enter degrees from north, like 101.3 or 101.3 magnetic.');

/** The words for a setting that files store as a number. */
export type Choices = Record<number, string>;

export function oneOf(choices: Choices, advice?: string): ValueType {
  const labels = Object.values(choices);
  return typeOf(
    (value) => labels.find((label) => label.toLowerCase() === value.toLowerCase()),
    advice ?? `Enter one of: ${labels.join(', ')}.`,
  );
}
