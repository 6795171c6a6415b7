import { strToU8 } from 'fflate';
import type { Metadata } from '../../types';
import { mergeTags, type Tags } from '../keys';
import { type Coordinates, parseAmount, parseDate, parseLocation } from '../values';
import { concat, integers, latin1 } from '../../bytes';
import { type Directory, type Field, HEADER_BYTES, tiffHeader, TYPE, writeDirectory } from './ifd';

const [EXIF_POINTER, GPS_POINTER] = [0x8769, 0x8825];

const field = (tag: number, type: number, data: Uint8Array): Field[] => [{ tag, type, data }];

/** UTF-8 in an ASCII field is what the Metadata Working Group advises, and what readers expect. */
const text = (tag: number, value?: string): Field[] => (value ? field(tag, TYPE.ascii, strToU8(`${value}\0`)) : []);

const short = (tag: number, value: string | number | undefined, little: boolean): Field[] =>
  value ? field(tag, TYPE.short, integers([Number(value)], 2, little)) : [];

function rational(tag: number, value: string | undefined, little: boolean): Field[] {
  const amount = parseAmount(value ?? '');
  if (!amount) return [];
  const denominator = amount < 1000 ? 1e6 : 1;
  const inverse = Math.round(1 / amount);
  const parts = Math.abs(inverse * amount - 1) < 1e-9 ? [1, inverse] : [Math.round(amount * denominator), denominator];
  return field(tag, TYPE.rational, integers(parts, 4, little));
}

function utf16(value: string, little: boolean): Uint8Array {
  const units = value.split('').map((unit) => unit.charCodeAt(0));
  return integers(units, 2, little);
}

const userComment = (value: string, little: boolean): Uint8Array =>
  /^[\0-\x7f]*$/.test(value) ? latin1(`ASCII\0\0\0${value}`) : concat([latin1('UNICODE\0'), utf16(value, little)]);

function gpsFields({ latitude, longitude }: Coordinates, little: boolean): Field[] {
  const angle = (tag: number, degrees: number): Field[] => {
    const ticks = Math.round(Math.abs(degrees) * 3600e4);
    const parts = [Math.floor(ticks / 3600e4), 1, Math.floor(ticks / 60e4) % 60, 1, ticks % 60e4, 1e4];
    return field(tag, TYPE.rational, integers(parts, 4, little));
  };
  return [
    ...field(0, TYPE.byte, Uint8Array.of(2, 3, 0, 0)),
    ...text(1, latitude < 0 ? 'S' : 'N'),
    ...angle(2, latitude),
    ...text(3, longitude < 0 ? 'W' : 'E'),
    ...angle(4, longitude),
  ];
}

function captureFields(tags: Tags, little: boolean): Field[] {
  const date = parseDate(tags.date ?? '');
  // EXIF needs a whole day and a time. XMP holds a bare year or month.
  const stamp = date?.day.length === 10 ? `${date.day.replace(/-/g, ':')} ${date.time ?? '00:00:00'}` : undefined;
  return [
    ...rational(0x829a, tags.exposureTime, little),
    ...rational(0x829d, tags.fNumber, little),
    ...short(0x8827, tags.iso, little),
    ...text(0x9003, stamp),
    ...text(0x9004, stamp),
    ...text(0x9011, date?.offset),
    ...text(0x9012, date?.offset),
    ...rational(0x920a, tags.focalLength, little),
    ...(tags.comment ? field(0x9286, TYPE.undefined, userComment(tags.comment, little)) : []),
    ...short(0xa405, tags.focalLength35, little),
    ...text(0xa433, tags.lensMake),
    ...text(0xa434, tags.lens),
  ];
}

export function exifDirectory(metadata: Metadata, orientation: number, little: boolean): Required<Directory> {
  const tags: Tags = mergeTags(metadata);
  const capture = captureFields(tags, little);
  const location = parseLocation(tags.location ?? '');
  const children: Directory['children'] = [];
  if (capture.length > 0) {
    children.push([EXIF_POINTER, { fields: [...field(0x9000, TYPE.undefined, latin1('0232')), ...capture] }]);
  }
  if (location) children.push([GPS_POINTER, { fields: gpsFields(location, little) }]);
  const fields = [
    ...text(0x010e, tags.description),
    ...text(0x010f, tags.make),
    ...text(0x0110, tags.model),
    ...short(0x0112, orientation === 1 ? undefined : orientation, little),
    ...text(0x0131, tags.software),
    ...text(0x013b, tags.artist),
    ...text(0x8298, tags.copyright),
    // XPTitle is little-endian in files of either byte order.
    ...(tags.title ? field(0x9c9b, TYPE.byte, utf16(`${tags.title}\0`, true)) : []),
  ];
  return { fields, children };
}

/** A block that starts at its TIFF header, or undefined when there is nothing to say. */
export function buildExifBlock(metadata: Metadata, orientation = 1): Uint8Array | undefined {
  const directory = exifDirectory(metadata, orientation, false);
  if (directory.fields.length + directory.children.length === 0) return undefined;
  return concat([tiffHeader(HEADER_BYTES, false), writeDirectory(directory, HEADER_BYTES, false)]);
}
