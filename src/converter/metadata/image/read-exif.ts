import { strFromU8 } from 'fflate';
import type { Metadata } from '../../types';
import { mergeTags, type Tags } from '../keys';
import { formatLocation, parseDate } from '../values';
import { checkBlockSize, EXIF_PREFIX } from './blocks';
import { startsWith, textAt, viewOf } from '../../bytes';
import { isLittleEndian, isTiff } from './ifd';
import { loadTags } from './load';

export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

type Fields = Record<string, { value?: unknown } | undefined>;

/** Naming them spares the reader maker notes, thumbnails and a TIFF's own bulk. */
// prettier-ignore
const WANTED = [
  'Orientation', 'Make', 'Model', 'Software', 'Artist', 'Copyright', 'ImageDescription', 'UserComment',
  'XPTitle', 'XPAuthor', 'XPComment', 'LensMake', 'LensModel',
  'DateTimeOriginal', 'OffsetTimeOriginal', 'DateTimeDigitized', 'OffsetTimeDigitized', 'DateTime', 'OffsetTime',
  'ExposureTime', 'FNumber', 'ISOSpeedRatings', 'FocalLength', 'FocalLengthIn35mmFilm',
  'GPSLatitude', 'GPSLatitudeRef', 'GPSLongitude', 'GPSLongitudeRef',
];

/** A damaged file can give any field any type, so each of these readers takes `unknown`. */
const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : [value]);

const textOf = (value: unknown): string => listOf(value).find((item) => typeof item === 'string') ?? '';

const bytesOf = (value: unknown): Uint8Array => Uint8Array.from(Array.isArray(value) ? value : []);

function numberOf(value: unknown): number {
  const [numerator, denominator = 1] = listOf(value);
  return Number(numerator) / Number(denominator);
}

const decimalOf = (value: unknown): string => String(Number(numberOf(value).toFixed(2)));

function exposureOf(value: unknown): string {
  const seconds = numberOf(value);
  return seconds <= 0.25 ? `1/${Math.round(1 / seconds)}` : decimalOf(value);
}

function fromUtf16(bytes: Uint8Array, little: boolean): string {
  const view = viewOf(bytes);
  const unit = (index: number): string => String.fromCharCode(view.getUint16(index * 2, little));
  return Array.from({ length: bytes.length >> 1 }, (_, index) => unit(index)).join('');
}

/** The first eight bytes name the encoding. Cameras fill this field with binary notes under no name. */
function commentOf(value: unknown, little: boolean): string {
  const bytes = bytesOf(value);
  const body = bytes.subarray(8);
  if (textAt(bytes, 0, 7) === 'UNICODE') return fromUtf16(body, little);
  return textAt(bytes, 0, 5) === 'ASCII' ? strFromU8(body).split('\0')[0] : textOf(value);
}

function locationOf(fields: Fields): string | undefined {
  const [latitude, longitude] = ['GPSLatitude', 'GPSLongitude'].map((name) => {
    const parts = listOf(fields[name]?.value).slice(0, 3).map(numberOf);
    // Some writers store unused seconds as 0/0.
    const degrees = parts[0] + (parts[1] || 0) / 60 + (parts[2] || 0) / 3600;
    return /^[SW]/i.test(textOf(fields[`${name}Ref`]?.value)) ? -degrees : degrees;
  });
  // Cameras without a fix write zeros.
  return latitude || longitude ? formatLocation({ latitude, longitude }) : undefined;
}

function dateOf(fields: Fields, suffix: string): string {
  const [stamp, offset] = ['DateTime', 'OffsetTime'].map((name) => textOf(fields[name + suffix]?.value));
  return parseDate(stamp + offset) ? stamp + offset : stamp;
}

/** The facts in a whole TIFF file or in an EXIF block, which is laid out like one. */
export function readExifFields(tiff: Uint8Array): { metadata: Metadata; orientation: Orientation } {
  const fields = (isTiff(tiff) ? (loadTags(tiff, { exif: WANTED }).exif ?? {}) : {}) as Fields;
  const value = (name: string): unknown => fields[name]?.value;
  const text = (name: string): string => textOf(value(name));
  const windowsText = (name: string): string => fromUtf16(bytesOf(value(name)), true);

  const standard: Tags = {
    location: locationOf(fields),
    date: dateOf(fields, 'Original'),
    artist: text('Artist'),
    description: text('ImageDescription'),
    comment: commentOf(value('UserComment'), isLittleEndian(tiff)),
    copyright: text('Copyright'),
    make: text('Make'),
    model: text('Model'),
    software: text('Software'),
    lensMake: text('LensMake'),
    lens: text('LensModel'),
    exposureTime: exposureOf(value('ExposureTime')),
    fNumber: decimalOf(value('FNumber')),
    iso: String(listOf(value('ISOSpeedRatings'))[0]),
    focalLength: decimalOf(value('FocalLength')),
    focalLength35: String(value('FocalLengthIn35mmFilm')),
  };
  const windows = { title: windowsText('XPTitle'), artist: windowsText('XPAuthor'), comment: windowsText('XPComment') };
  const orientation = ([1, 2, 3, 4, 5, 6, 7, 8] as const).find((known) => known === value('Orientation')) ?? 1;
  return {
    metadata: mergeTags(standard, windows, { date: dateOf(fields, 'Digitized') }, { date: dateOf(fields, '') }),
    orientation,
  };
}

/** Also takes the JPEG-style prefix that some writers leave on the block in other containers. */
export function readExifBlock(block: Uint8Array): { metadata: Metadata; orientation: Orientation } {
  checkBlockSize('EXIF', block.length);
  return readExifFields(startsWith(block, EXIF_PREFIX) ? block.subarray(EXIF_PREFIX.length) : block);
}
