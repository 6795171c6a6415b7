import { strFromU8, strToU8 } from 'fflate';

import { concat, fromUtf16, integers, latin1, textAt } from '../../../containers/bytes';
import { TYPE, type Field } from '../../../containers/tiff';
import { formatDate, isWholeDay, parseDate } from '../../values/date';
import { formatLocation, parseLocation } from '../../values/location';
import { parseNumber, type Choices } from '../../values/types';
import { dpiOf } from '../density';
import { dpiFields, UNITS_PER_INCH } from './density';

type Value = Omit<Field, 'tag'> | undefined;

/** Turns the values of a fact's fields into its text, and back. A damaged file can give any field any type. */
export interface Codec {
  read(values: unknown[], little: boolean): string | undefined;
  /** Given text that the fact accepts. */
  write(text: string, little: boolean): Value[];
}

const DENOMINATOR = 10_000;
const KMH_PER_UNIT: Partial<Record<string, number>> = { M: 1.609344, N: 1.852 };

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : [value]);
const textOf = (value: unknown): string => listOf(value).find((item) => typeof item === 'string') ?? '';
const bytesOf = (value: unknown): Uint8Array => Uint8Array.from(Array.isArray(value) ? value : []);

/** EXIF gives a fraction as a pair, and XMP as text. */
function numberOf(value: unknown): number {
  if (typeof value === 'string') return parseNumber(value);
  const [numerator, denominator = 1] = listOf(value);
  return Number(numerator) / Number(denominator);
}

/** UTF-8 in an ASCII field is what the Metadata Working Group advises, and what readers expect. */
const ascii = (text?: string): Value => (text ? { type: TYPE.ascii, data: strToU8(`${text}\0`) } : undefined);
const short = (number: number, little: boolean): Value => ({ type: TYPE.short, data: integers([number], 2, little) });

function fractions(numbers: number[], little: boolean, type = TYPE.rational): Value {
  const parts = numbers.flatMap((number) => {
    const inverse = Math.round(1 / number);
    return Math.abs(inverse * number - 1) < 1e-9 && number > 0
      ? [1, inverse]
      : [Math.round(number * DENOMINATOR), DENOMINATOR];
  });
  return { type, data: integers(parts, 4, little) };
}

const toUtf16 = (text: string, little: boolean): Uint8Array =>
  integers(
    text.split('').map((unit) => unit.charCodeAt(0)),
    2,
    little,
  );

const readNumber: Codec['read'] = ([value]) => numberOf(value).toFixed(6);

export const TEXT: Codec = { read: ([value]) => textOf(value), write: (text) => [ascii(text)] };

/** Little-endian in files of either byte order. */
export const WINDOWS_TEXT: Codec = {
  read: ([value]) => fromUtf16(bytesOf(value), true),
  write: (text) => [{ type: TYPE.byte, data: toUtf16(`${text}\0`, true) }],
};

/** The first eight bytes name the encoding. Cameras fill this field with binary notes under no name. */
export const COMMENT: Codec = {
  read([value], little) {
    const bytes = bytesOf(value);
    if (textAt(bytes, 0, 7) === 'UNICODE') return fromUtf16(bytes.subarray(8), little);
    return textAt(bytes, 0, 5) === 'ASCII' ? strFromU8(bytes.subarray(8)).split('\0')[0] : textOf(value);
  },
  write(text, little) {
    const isAscii = /^[\0-\x7f]*$/.test(text);
    const data = isAscii ? latin1(`ASCII\0\0\0${text}`) : concat([latin1('UNICODE\0'), toUtf16(text, little)]);
    return [{ type: TYPE.undefined, data }];
  },
};

export const WHOLE: Codec = {
  read: ([value]) => String(listOf(value)[0]),
  write: (text, little) => [short(Number(text), little)],
};
export const FRACTION: Codec = { read: readNumber, write: (text, little) => [fractions([parseNumber(text)], little)] };
export const SIGNED: Codec = {
  read: readNumber,
  write: (text, little) => [fractions([parseNumber(text)], little, TYPE.signedRational)],
};
/** Six decimals would turn 1/8000 into another speed. */
export const SECONDS: Codec = { ...FRACTION, read: ([value]) => numberOf(value).toFixed(12) };

export const choice = (choices: Choices): Codec => ({
  read: ([value]) => choices[numberOf(value)],
  write: (text, little) => [short(Number(Object.entries(choices).find(([, label]) => label === text)![0]), little)],
});

export const DPI: Codec = {
  read: ([across, down, unit = 2]) =>
    dpiOf({ across: numberOf(across), down: numberOf(down), unitsPerInch: UNITS_PER_INCH[numberOf(unit)] }),
  write: dpiFields,
};

/** The stamp, the digits after its seconds, and the time zone. It needs a whole day: XMP holds a year or a month. */
export const STAMP: Codec = {
  read(values) {
    const [stamp, digits, offset] = values.map((value) => textOf(value).slice(0, 40).trim());
    return [`${stamp}.${digits}${offset}`, stamp + offset, `${stamp}.${digits}`, stamp].find(parseDate);
  },
  write(text) {
    const date = parseDate(text)!;
    if (!isWholeDay(date)) return [];
    return [`${date.day.replace(/-/g, ':')} ${date.time ?? '00:00:00'}`, date.fraction, date.offset].map(ascii);
  },
};

function degreesOf(side: unknown, angle: unknown): number {
  // XMP spells an angle "48,51.462N" or "48,51,27.7N".
  const parts = typeof angle === 'string' ? angle.split(',').map(parseFloat) : listOf(angle).slice(0, 3).map(numberOf);
  // Some writers store unused seconds as 0/0.
  const degrees = parts[0] + (parts[1] || 0) / 60 + (parts[2] || 0) / 3600;
  return degrees > 0 && /[SW]/i.test(textOf(side) + textOf(angle)) ? -degrees : degrees;
}

function angle(degrees: number, [positive, negative]: string, little: boolean): Value[] {
  const ticks = Math.round(Math.abs(degrees) * 3600 * DENOMINATOR);
  const seconds = Math.floor(ticks / DENOMINATOR);
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, (ticks % (60 * DENOMINATOR)) / DENOMINATOR];
  return [ascii(degrees < 0 ? negative : positive), fractions(parts, little)];
}

export const COORDINATES: Codec = {
  read([northOrSouth, north, eastOrWest, east]) {
    const [latitude, longitude] = [degreesOf(northOrSouth, north), degreesOf(eastOrWest, east)];
    // Cameras without a fix write zeros.
    return latitude || longitude ? formatLocation({ latitude, longitude }) : undefined;
  },
  write(text, little) {
    const { latitude, longitude } = parseLocation(text)!;
    return [...angle(latitude, 'NS', little), ...angle(longitude, 'EW', little)];
  },
};

export const ALTITUDE: Codec = {
  read: ([isBelowSea, metres]) => (numberOf(metres) * (numberOf(isBelowSea) === 1 ? -1 : 1)).toFixed(6),
  write: (text, little) => [
    { type: TYPE.byte, data: Uint8Array.of(Number(text) < 0 ? 1 : 0) },
    fractions([Math.abs(Number(text))], little),
  ],
};

export const DIRECTION: Codec = {
  read: ([north, degrees]) => numberOf(degrees).toFixed(6) + (textOf(north) === 'M' ? ' magnetic' : ''),
  write: (text, little) => [ascii(text.endsWith('magnetic') ? 'M' : 'T'), fractions([parseFloat(text)], little)],
};

export const SPEED: Codec = {
  read: ([unit, speed]) => (numberOf(speed) * (KMH_PER_UNIT[textOf(unit)] ?? 1)).toFixed(6),
  write: (text, little) => [ascii('K'), fractions([Number(text)], little)],
};

/** The time and the day, in UTC. XMP has both in the first. */
export const GPS_STAMP: Codec = {
  read([time, day]) {
    if (typeof time === 'string') return time;
    const clock = listOf(time).map((part) => String(Math.floor(numberOf(part))).padStart(2, '0'));
    return [`${textOf(day)} ${clock.join(':')}Z`, textOf(day)].map((text) => text.slice(0, 40)).find(parseDate);
  },
  write(text, little) {
    const date = parseDate(text)!;
    const moment = { ...date, fraction: undefined, offset: date.offset ?? 'Z' };
    const [day, time] = new Date(formatDate(moment, 'T')).toISOString().split(/[T.]/);
    return [date.time ? fractions(time.split(':').map(Number), little) : undefined, ascii(day.replace(/-/g, ':'))];
  },
};
