import { latin1 } from '../../../containers/bytes';
import { POINTERS, TYPE, type Field } from '../../../containers/tiff';
import type { TagKey } from '../../keys';
import {
  EXPOSURE_MODES,
  FLASHES,
  LEVELS,
  LIGHTS,
  METERING,
  PROGRAMS,
  SCENES,
  WHITE_BALANCES,
} from '../../values/camera-settings';
import * as codecs from './codecs';

export type DirectoryName = 'main' | 'capture' | 'gps';

/** A fact's fields, by exifreader's name and EXIF's number, in the order that its codec takes them. */
type Row = [key: TagKey, directory: DirectoryName, fields: Record<string, number>, codec: codecs.Codec];

// prettier-ignore
export const EXIF_FIELDS: Row[] = [
  ['location', 'gps', { GPSLatitudeRef: 1, GPSLatitude: 2, GPSLongitudeRef: 3, GPSLongitude: 4 }, codecs.COORDINATES],
  ['altitude', 'gps', { GPSAltitudeRef: 5, GPSAltitude: 6 }, codecs.ALTITUDE],
  ['gpsTime', 'gps', { GPSTimeStamp: 7, GPSDateStamp: 0x1d }, codecs.GPS_STAMP],
  ['speed', 'gps', { GPSSpeedRef: 0x0c, GPSSpeed: 0x0d }, codecs.SPEED],
  ['direction', 'gps', { GPSImgDirectionRef: 0x10, GPSImgDirection: 0x11 }, codecs.DIRECTION],
  ['accuracy', 'gps', { GPSHPositioningError: 0x1f }, codecs.FRACTION],

  ['description', 'main', { ImageDescription: 0x010e }, codecs.TEXT],
  ['make', 'main', { Make: 0x010f }, codecs.TEXT],
  ['model', 'main', { Model: 0x0110 }, codecs.TEXT],
  ['dpi', 'main', { XResolution: 0x011a, YResolution: 0x011b, ResolutionUnit: 0x0128 }, codecs.DPI],
  ['software', 'main', { Software: 0x0131 }, codecs.TEXT],
  ['artist', 'main', { Artist: 0x013b }, codecs.TEXT],
  ['copyright', 'main', { Copyright: 0x8298 }, codecs.TEXT],
  ['title', 'main', { XPTitle: 0x9c9b }, codecs.WINDOWS_TEXT],

  ['date', 'capture', { DateTimeOriginal: 0x9003, SubSecTimeOriginal: 0x9291, OffsetTimeOriginal: 0x9011 }, codecs.STAMP],
  ['digitized', 'capture', { DateTimeDigitized: 0x9004, SubSecTimeDigitized: 0x9292, OffsetTimeDigitized: 0x9012 }, codecs.STAMP],
  ['modified', 'capture', { DateTime: 0x0132, SubSecTime: 0x9290, OffsetTime: 0x9010 }, codecs.STAMP],
  ['exposureTime', 'capture', { ExposureTime: 0x829a }, codecs.SECONDS],
  ['fNumber', 'capture', { FNumber: 0x829d }, codecs.FRACTION],
  ['program', 'capture', { ExposureProgram: 0x8822 }, codecs.choice(PROGRAMS)],
  ['iso', 'capture', { ISOSpeedRatings: 0x8827 }, codecs.WHOLE],
  ['brightness', 'capture', { BrightnessValue: 0x9203 }, codecs.SIGNED],
  ['exposureBias', 'capture', { ExposureBiasValue: 0x9204 }, codecs.SIGNED],
  ['distance', 'capture', { SubjectDistance: 0x9206 }, codecs.FRACTION],
  ['metering', 'capture', { MeteringMode: 0x9207 }, codecs.choice(METERING)],
  ['light', 'capture', { LightSource: 0x9208 }, codecs.choice(LIGHTS)],
  ['flash', 'capture', { Flash: 0x9209 }, codecs.choice(FLASHES)],
  ['focalLength', 'capture', { FocalLength: 0x920a }, codecs.FRACTION],
  ['comment', 'capture', { UserComment: 0x9286 }, codecs.COMMENT],
  ['exposureMode', 'capture', { ExposureMode: 0xa402 }, codecs.choice(EXPOSURE_MODES)],
  ['whiteBalance', 'capture', { WhiteBalance: 0xa403 }, codecs.choice(WHITE_BALANCES)],
  ['zoom', 'capture', { DigitalZoomRatio: 0xa404 }, codecs.FRACTION],
  ['focalLength35', 'capture', { FocalLengthIn35mmFilm: 0xa405 }, codecs.WHOLE],
  ['scene', 'capture', { SceneCaptureType: 0xa406 }, codecs.choice(SCENES)],
  ['contrast', 'capture', { Contrast: 0xa408 }, codecs.choice(LEVELS)],
  ['saturation', 'capture', { Saturation: 0xa409 }, codecs.choice(LEVELS)],
  ['sharpness', 'capture', { Sharpness: 0xa40a }, codecs.choice(LEVELS)],
  ['imageId', 'capture', { ImageUniqueID: 0xa420 }, codecs.TEXT],
  ['owner', 'capture', { CameraOwnerName: 0xa430 }, codecs.TEXT],
  ['serial', 'capture', { BodySerialNumber: 0xa431 }, codecs.TEXT],
  ['lensMake', 'capture', { LensMake: 0xa433 }, codecs.TEXT],
  ['lens', 'capture', { LensModel: 0xa434 }, codecs.TEXT],
  ['lensSerial', 'capture', { LensSerialNumber: 0xa435 }, codecs.TEXT],
];

/** Windows Explorer's own fields, which are read and not written. */
export const WINDOWS_FIELDS: Row[] = [
  ['artist', 'main', { XPAuthor: 0x9c9d }, codecs.WINDOWS_TEXT],
  ['comment', 'main', { XPComment: 0x9c9c }, codecs.WINDOWS_TEXT],
  ['keywords', 'main', { XPKeywords: 0x9c9e }, codecs.WINDOWS_TEXT],
  ['headline', 'main', { XPSubject: 0x9c9f }, codecs.WINDOWS_TEXT],
  ['rating', 'main', { Rating: 0x4746, RatingPercent: 0x4749 }, codecs.WHOLE],
];

export const ORIENTATION = 0x0112;

/** Each of these directories starts with its version. By the tag that points to it. */
export const VERSION_FIELDS: Partial<Record<number, Field>> = {
  [POINTERS.capture]: { tag: 0x9000, type: TYPE.undefined, data: latin1('0232') },
  [POINTERS.gps]: { tag: 0, type: TYPE.byte, data: Uint8Array.of(2, 3, 0, 0) },
};

interface NamedField {
  key: TagKey;
  name: string;
  tag: number;
  codec: codecs.Codec;
  isGps: boolean;
}

export const NAMED_FIELDS: NamedField[] = [...EXIF_FIELDS, ...WINDOWS_FIELDS].flatMap(
  ([key, directory, fields, codec]) =>
    Object.entries(fields).map(([name, tag]) => ({ key, name, tag, codec, isGps: directory === 'gps' })),
);

/** Writers mix up the main and the capture directory, but GPS has numbers of its own. */
export const namedField = (tag: number, pointer?: number): NamedField | undefined =>
  NAMED_FIELDS.find((field) => field.tag === tag && field.isGps === (pointer === POINTERS.gps));

export const rowsOfExifName = (name: string): TagKey[] =>
  NAMED_FIELDS.filter((field) => field.name === name).map(({ key }) => key);

/** The date of the last change is in the main directory, apart from its sub-seconds and time zone. */
export const directoryOf = (tag: number, usual: DirectoryName): DirectoryName => (tag === 0x0132 ? 'main' : usual);

/** Reads every fact from a source that knows EXIF's names, as XMP does too. */
export const readFields = (
  valueOf: (name: string) => unknown,
  little: boolean,
  rows = EXIF_FIELDS,
): Partial<Record<TagKey, string>> =>
  Object.fromEntries(rows.map(([key, , fields, codec]) => [key, codec.read(Object.keys(fields).map(valueOf), little)]));
