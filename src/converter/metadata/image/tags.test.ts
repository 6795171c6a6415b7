import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, exiftool, ffmpeg, probeFile, tempDir } from '../../../../test-support/engine';
import type { Metadata } from '../../model/types';
import { COPIED_ROWS } from '../facts';
import { SCHEMES } from '../schemes';
import { readImageTags, writeImageTags } from '.';
import { buildExifBlock } from './exif/write';
import { readXmpPacket } from './xmp/read';
import { buildXmpPacket } from './xmp/write';

type Format = Parameters<typeof writeImageTags>[0];

const FORMATS: Format[] = ['jpeg', 'png', 'webp', 'tiff'];
const ALL: Metadata = {
  location: '-33.856812, -70.215345',
  place: 'Igelstraße 45',
  city: 'Santiago',
  state: 'RM',
  country: 'Chile',
  date: '2024-05-01 13:45:10.081-04:00',
  title: 'Été <&> 夏 🌞',
  artist: 'Zoë',
  album: 'Summer',
  description: 'By the river',
  comment: 'Über\nalles 🌞',
  keywords: 'sea, boats',
  copyright: '© Zoë',
  make: 'Maker',
  model: 'Model 9',
  software: 'Editor 2',
  lensMake: 'Glass',
  lens: '50mm f/1.8',
  exposureTime: '1/250',
  fNumber: '1.8',
  iso: '400',
  focalLength: '4.25',
  focalLength35: '26',
  ...Object.fromEntries(
    `landmark countryCode people keywordPaths label headline altText event instructions usageTerms licenceUrl credit
    source sourceType artistRole artistEmail artistPhone artistUrl artistAddress artistCity artistRegion artistPostcode
    artistCountry owner serial imageId lensSerial`
      .split(/\s+/)
      .map((key) => [key, `the ${key} é`]),
  ),
  ...{ altitude: '-12.5', direction: '101.3 magnetic', speed: '4.5', accuracy: '5', rating: '4', dpi: '300' },
  ...{
    gpsTime: '2024-05-01 17:45:09+00:00',
    digitized: '2024-05-02 08:00:00',
    modified: '2024-06-01 09:00:00.5+01:00',
  },
  ...{
    exposureBias: '-0.667',
    brightness: '2.15',
    distance: '2.5',
    zoom: '2',
    program: 'Manual',
    exposureMode: 'Auto',
  },
  ...{ metering: 'Spot', flash: 'Fired, auto', whiteBalance: 'Manual', light: 'Shade', scene: 'Night' },
  ...{ contrast: 'Low', saturation: 'High', sharpness: 'Normal', panorama: '7200 × 3000 at 0, 300 of 7200 × 3600' },
};

/** A profile with one tag, long enough to need three JPEG segments. */
const icc = Buffer.alloc(140_000);
icc.writeUInt32BE(icc.length);
icc.write('mntrRGB XYZ ', 12);
icc.write('acsp', 36);
icc.write('\0\0\0\x01cprt\0\0\0\x90\0\0\0\x0ctext\0\0\0\0CC0', 128, 'latin1');
icc.write('the end', icc.length - 7);

function picture(format: Format, ...args: string[]): string {
  const path = join(tempDir(), `in.${format}`);
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=s=98x66', '-frames:v', '1', ...args, path);
  return path;
}

function retag(format: Format, source: string, tags: Parameters<typeof writeImageTags>[2]): string {
  const path = join(tempDir(), `out.${format}`);
  writeFileSync(path, Buffer.concat(writeImageTags(format, readFileSync(source), tags)));
  return path;
}

const setTags = (path: string, ...args: string[]) => execFileSync('exiftool', ['-q', '-q', '-n', ...args, path]);
const pixels = (path: string) => {
  const checks = path.endsWith('.png') ? ['-err_detect', 'crccheck+explode'] : [];
  return ffmpeg(...checks, '-noautorotate', '-i', path, '-f', 'md5', '-');
};

describe.each(FORMATS)('%s', (format) => {
  test('takes every row and a profile, for exiftool and for us, and keeps its pixels', () => {
    const source = picture(format);
    const path = retag(format, source, { metadata: ALL, icc: Buffer.concat([icc, Buffer.alloc(8)]) });
    const tags = exiftool(path);
    expect(tags.Warning).toBeUndefined();
    expect(tags).toMatchObject({
      SubSecDateTimeOriginal: '2024:05:01 13:45:10.081-04:00',
      SubSecModifyDate: '2024:06:01 09:00:00.5+01:00',
      ...{ GPSAltitude: -12.5, GPSImgDirection: 101.3, GPSImgDirectionRef: 'M', GPSDateTime: '2024:05:01 17:45:09Z' },
      ...{ ExposureCompensation: -0.667, Flash: 0x19, MeteringMode: 3, XResolution: 300, SerialNumber: ALL.serial },
      ...{ Rating: 4, PersonInImage: ALL.people, CreatorWorkEmail: ALL.artistEmail, UsageTerms: ALL.usageTerms },
      ...{ LocationShownLocationName: ALL.landmark, ProjectionType: 'equirectangular', CroppedAreaTopPixels: 300 },
      Title: ALL.title,
      Artist: ALL.artist,
      UserComment: ALL.comment,
      Copyright: ALL.copyright,
      Location: ALL.place,
      City: 'Santiago',
      Subject: ['sea', 'boats'],
      Make: 'Maker',
      Model: 'Model 9',
      LensModel: ALL.lens,
      ExposureTime: 0.004,
      FNumber: 1.8,
      ISO: 400,
      ImageSize: '98 66',
      ColorSpaceData: 'RGB ',
    });
    expect(tags.GPSLatitude).toBeCloseTo(-33.856812, 6);
    expect(tags.GPSLongitude).toBeCloseTo(-70.215345, 6);

    const read = readImageTags(readFileSync(path));
    expect(read.metadata).toEqual(ALL);
    expect(icc.equals(read.icc!)).toBe(true);
    expect(pixels(path)).toBe(pixels(source));
  });

  test("reads another program's tags, and empty metadata leaves no byte of them or of a trailer", () => {
    const source = picture(format);
    const gps = ['-GPSLatitude=48.8577', '-GPSLatitudeRef=N', '-GPSLongitude=2.295', '-GPSLongitudeRef=W'];
    setTags(source, ...gps, '-Make=secret 1', '-XMP:City=secret 2', '-SerialNumber=secret 3', '-Orientation=8');
    appendFileSync(source, 'secret trailer');
    const { metadata, orientation } = readImageTags(readFileSync(source));
    expect(metadata).toMatchObject({ location: '48.8577, -2.295', make: 'secret 1', city: 'secret 2' });
    expect(orientation).toBe(8);

    const path = retag(format, source, { metadata: {} });
    expect(readFileSync(path).includes('secret')).toBe(false);
    expect(Object.keys(exiftool(path)).join()).not.toMatch(/GPS|Orientation|XMP|Software|Comment/);
  });
});

test.each([
  ['png', ['-pix_fmt', 'pal8']],
  ['tiff', ['-pix_fmt', 'rgba64le', '-compression_algo', 'deflate']],
  ['webp', ['-vf', 'format=rgba,colorchannelmixer=aa=0.5']],
  ['webp', ['-vf', 'format=rgba,colorchannelmixer=aa=0.5', '-lossless', '1']],
] as [Format, string[]][])('%s made with %j keeps its pixels', (format, args) => {
  const source = picture(format, ...args);
  expect(pixels(retag(format, source, { metadata: ALL }))).toBe(pixels(source));
});

test.each([
  ['jpeg', ['-interlace', 'JPEG']],
  ['jpeg', ['-colorspace', 'CMYK']],
  ['tiff', ['-define', 'tiff:endian=msb', '-depth', '16']],
] as [Format, string[]][])("ImageMagick's %s with %j keeps its pixels", (format, args) => {
  const source = join(tempDir(), `in.${format}`);
  execFileSync('convert', [picture('png'), ...args, source]);
  const path = retag(format, source, { metadata: ALL });
  expect(pixels(path)).toBe(pixels(source));
  expect(readImageTags(readFileSync(path)).metadata).toEqual(ALL);
});

test.each([
  ['jpeg', ['-IPTC:City=Köln', '-IPTC:Province-State=NRW'], { city: 'Köln', state: 'NRW' }],
  ['tiff', ['-IPTC:Country-PrimaryLocationName=Peru', '-IPTC:Sub-location=Pier'], { country: 'Peru', place: 'Pier' }],
  ['jpeg', ['-IPTC:Keywords=a', '-IPTC:Keywords=b', '-IPTC:ObjectName=T'], { keywords: 'a, b', title: 'T' }],
  ['jpeg', ['-XMP:GPSLatitude=-12.5', '-XMP:GPSLongitude=130.25'], { location: '-12.5, 130.25' }],
  ['webp', ['-XMP:LocationShownCity=Oslo', '-XMP:FNumber=2'], { city: 'Oslo', fNumber: '2' }],
  ['jpeg', ['-IPTC:DateCreated=2015:11:20', '-IPTC:TimeCreated=05:20:30+04:00'], { date: '2015-11-20 05:20:30+04:00' }],
  [
    'jpeg',
    ['-XMP:DateCreated=1999', '-EXIF:ModifyDate=2020:05:01 10:10:56'],
    { date: '1999', modified: '2020-05-01 10:10:56' },
  ],
  [
    'jpeg',
    ['-XMP:GPSAltitude=35.5', '-XMP:MeteringMode=3', '-XMP:RegionName=Ada'],
    { altitude: '35.5', metering: 'Spot', people: 'Ada' },
  ],
  ['jpeg', ['-XPKeywords=a;b', '-EXIF:Rating=3'], { keywords: 'a, b', rating: '3' }],
  [
    'png',
    ['-PixelsPerUnitX=5669', '-PixelsPerUnitY=5669', '-PixelUnits=1', '-PNG:Disclaimer=None'],
    { dpi: '144', Disclaimer: 'None' },
  ],
  ['png', ['-z', `-PNG:Author=${'é夏'.repeat(99)}`, '-PNG:Title=é'], { artist: 'é夏'.repeat(99), title: 'é' }],
] as [Format, string[], Metadata][])('reads what %s holds outside EXIF (%#)', (format, args, expected) => {
  const source = picture(format);
  setTags(source, ...args);
  expect(readImageTags(readFileSync(source)).metadata).toMatchObject(expected);
});

test("reads the EXIF that older programs keep in a PNG's text", () => {
  const path = join(tempDir(), 'old.png');
  const hex = Buffer.from(buildExifBlock({ make: 'Maker' })!).toString('hex');
  const text = `\nexif\n${hex.length / 2}\n${hex}\n`;
  execFileSync('convert', [picture('png'), '-set', 'Raw profile type exif', text, path]);
  expect(readImageTags(readFileSync(path))).toMatchObject({ metadata: { make: 'Maker' } });
});

test('a year is kept as XMP, and no block is written with nothing to say', () => {
  expect(readXmpPacket(buildXmpPacket({ date: '2017' })!)).toEqual({ date: '2017' });
  expect([buildExifBlock({ title: ' ' }), buildXmpPacket({ make: 'Maker' })]).toEqual([undefined, undefined]);
});

test('reads an XMP packet that has no xpacket wrapper', () => {
  const bare = Buffer.from(buildXmpPacket({ city: 'Oslo' })!)
    .toString()
    .replace(/<\?xpacket.*?\?>/g, '');
  expect(readXmpPacket(Buffer.from(bare))).toEqual({ city: 'Oslo' });
  expect(readXmpPacket(Buffer.from(`<?xml version="1.0"?>\n${bare}`))).toEqual({ city: 'Oslo' });
});

test('these tests cover every row that can be written into a picture', () => {
  expect([...Object.keys(ALL), ...COPIED_ROWS, 'monitor'].sort()).toEqual([...new Set(SCHEMES.exif.holds)].sort());
});

test("a PNG's own text and print resolution are kept", () => {
  const tags = exiftool(retag('png', picture('png'), { metadata: { Disclaimer: 'Né\nlà', dpi: '144' } }));
  expect(tags).toMatchObject({ Disclaimer: 'Né\nlà', PixelsPerUnitX: 5669 });
});

test('a default conversion carries every row through HEIC and back', async () => {
  const heic = await convertFile(retag('jpeg', picture('jpeg'), { metadata: ALL }), { output: { format: 'heic' } });
  expect(exiftool(heic.outputUri)).toMatchObject({ Title: ALL.title, GPSAltitude: -12.5, Rating: 4, Make: 'Maker' });
  const jpeg = await convertFile(heic.outputUri);
  expect((await probeFile(jpeg.outputUri)).metadata).toEqual(ALL);
});
