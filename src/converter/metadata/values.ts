export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** A date as precise as it was given. The parts are zero-padded text, since every format stores them so. */
export interface TagDate {
  /** "2024", "2024-05" or "2024-05-01". */
  day: string;
  /** "13:45:10", only with a whole day. */
  time?: string;
  /** "+02:00", only with a time. */
  offset?: string;
}

const DEGREES = /^([+-]?\d{1,3}(?:\.\d+)?)\s*[,\s]\s*([+-]?\d{1,3}(?:\.\d+)?)$/;
const ISO_6709 = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?:[+-][\d.]+)?(?:CRS[^/]*)?\/?$/;
const DATE =
  /^(\d{4})(?:[-:](\d\d)(?:[-:](\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:(Z)|([+-]\d\d)(?::?(\d\d))?)?)?)?)?$/;

/** Reads "48.8577, 2.295", and the "+48.8577+002.2950/" that videos carry. */
export function parseLocation(text: string): Coordinates | undefined {
  const match = DEGREES.exec(text.trim()) ?? ISO_6709.exec(text.trim());
  if (!match) return undefined;
  const [latitude, longitude] = [Number(match[1]), Number(match[2])];
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : undefined;
}

/** Six decimals are about 10 cm. */
export const formatLocation = ({ latitude, longitude }: Coordinates): string =>
  [latitude, longitude].map((degrees) => Number(degrees.toFixed(6))).join(', ');

export function formatIso6709({ latitude, longitude }: Coordinates): string {
  const signed = (degrees: number, width: number): string =>
    (degrees < 0 ? '-' : '+') + Math.abs(degrees).toFixed(6).padStart(width, '0');
  return `${signed(latitude, 9)}${signed(longitude, 10)}/`;
}

/** Reads "2024-05-01 13:45:10+02:00" and any shorter start of it, also as EXIF and ISO 8601 spell them. */
export function parseDate(text: string): TagDate | undefined {
  const match = DATE.exec(text.trim());
  if (!match) return undefined;
  const [, year, month, day, hour, minute, second = '00', utc, offsetHours, offsetMinutes = '00'] = match;
  const monthIndex = Number(month ?? 1) - 1;
  const isOnCalendar = new Date(Date.UTC(Number(year), monthIndex, Number(day ?? 1))).getUTCMonth() === monthIndex;
  if (Number(year) < 1000 || !isOnCalendar) return undefined;

  const date: TagDate = { day: [year, month, day].filter(Boolean).join('-') };
  if (!hour) return date;
  if (Number(hour) > 23 || Number(minute) > 59 || Number(second) > 59) return undefined;
  if (Math.abs(Number(offsetHours ?? 0)) > 14 || Number(offsetMinutes) > 59) return undefined;
  const offset = utc ? '+00:00' : offsetHours && `${offsetHours}:${offsetMinutes}`;
  return { ...date, time: `${hour}:${minute}:${second}`, offset };
}

export const formatDate = ({ day, time, offset = '' }: TagDate, separator: ' ' | 'T' = ' '): string =>
  time ? `${day}${separator}${time}${offset}` : day;

/** Reads a positive "1.8", "1,8" or "1/250". */
export function parseAmount(text: string): number | undefined {
  const match = /^(\d+(?:[.,]\d+)?)(?:\/(\d+))?$/.exec(text.trim());
  const amount = match ? Number(match[1].replace(',', '.')) / Number(match[2] ?? 1) : 0;
  return amount >= 1e-6 && amount <= 65535 ? amount : undefined;
}
