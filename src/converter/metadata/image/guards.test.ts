import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import { ffmpeg, tempDir } from '../../../../test-support/engine';
import { Failure } from '../../model/failure';
import { metadataProblem } from '../keys';
import { copyWithTags, readImageTags, writeImageTags } from '.';
import { exifTreeOf } from './exif/sift';
import { DROP_ALL } from './sieve';
import { siftXmp } from './xmp/sift';

type Format = Parameters<typeof writeImageTags>[0];

const FORMATS: Format[] = ['jpeg', 'png', 'webp', 'tiff'];
const metadata = {
  location: '1.5, -2.5',
  date: '2024-05-01 13:45:10',
  title: 'É',
  comment: 'É',
  fNumber: '1.8',
  altitude: '-3',
  gpsTime: '2024-05-01 11:45:10Z',
  direction: '9',
  flash: 'Fired',
  dpi: '300',
  artistUrl: 'x',
  note: 'É',
};
const icc = Buffer.from(`${' '.repeat(36)}acsp${' '.repeat(24)}`);
const OVER_LIMIT = 16_000_001;
const files = {} as Record<Format, Buffer>;

beforeAll(() => {
  for (const format of FORMATS) {
    const path = join(tempDir(), `in.${format}`);
    ffmpeg('-f', 'lavfi', '-i', 'color=red:s=8x8', '-frames:v', '1', path);
    files[format] = Buffer.concat(writeImageTags(format, readFileSync(path), { metadata, icc }));
  }
});

describe.each(FORMATS)('a damaged %s', (format) => {
  function expectSurvived(bytes: Buffer): void {
    const read = readImageTags(bytes);
    expect(Object.entries(read.metadata).filter(([key, value]) => metadataProblem(key, value))).toEqual([]);
    expect([1, 2, 3, 4, 5, 6, 7, 8]).toContain(read.orientation);
    let parts: Uint8Array[] = [];
    try {
      copyWithTags(format, bytes, read.metadata, { metadata: { ...read.metadata, title: 'New' } });
      parts = writeImageTags(format, bytes, { metadata: {} });
    } catch (error) {
      expect(error).toBeInstanceOf(Failure);
    }
    expect(Buffer.concat(parts).length).toBeLessThan(files[format].length * 30);
  }

  test('is read, then rewritten or refused in words, wherever it is cut', () => {
    const property = fc.property(fc.nat(files[format].length), (end) => expectSurvived(files[format].subarray(0, end)));
    fc.assert(property, { seed: 7, numRuns: 100 });
  });

  test('is read, then rewritten or refused in words, whichever bytes change', () => {
    const change = fc.tuple(fc.nat(files[format].length - 1), fc.oneof(fc.nat(255), fc.constantFrom(0, 255)));
    const property = fc.property(fc.array(change, { minLength: 1, maxLength: 12 }), (changes) => {
      const bytes = Buffer.from(files[format]);
      for (const [offset, value] of changes) bytes[offset] = value;
      expectSurvived(bytes);
    });
    fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

// Only a decode tells a JPEG that is cut off from one with no end marker: see retag.test.ts.
test.each(['png', 'webp', 'tiff'] as const)('a %s is refused when its pixels are cut off', (format) => {
  const whole = Buffer.concat(writeImageTags(format, files[format], { metadata: {} }));
  expect(() => writeImageTags(format, whole.subarray(0, whole.length >> 1), { metadata })).toThrow(/damaged/);
});

describe('a block over 16 MB is refused by name', () => {
  test.each(['png', 'webp', 'tiff'] as const)('a profile in %s', (format) => {
    const bytes = Buffer.concat(writeImageTags(format, files[format], { metadata, icc: Buffer.alloc(OVER_LIMIT) }));
    expect(() => readImageTags(bytes)).toThrow(/colour profile metadata is over 16 MB/);
  });

  test('XMP spread over the segments of a JPEG', () => {
    const segment = Buffer.alloc(65_537);
    segment.write('\xff\xe1\xff\xffhttp://ns.adobe.com/xmp/extension/\0', 'latin1');
    const bytes = Buffer.concat([files.jpeg.subarray(0, 2), ...Array(250).fill(segment), files.jpeg.subarray(2)]);
    expect(() => readImageTags(bytes)).toThrow(/XMP metadata is over 16 MB/);
  });

  test('PNG text that is small only until it is inflated', () => {
    const body = Buffer.concat([Buffer.from('....zTXtComment\0\0'), deflateSync(Buffer.alloc(4e7)), Buffer.alloc(4)]);
    body.writeUInt32BE(body.length - 12);
    const bytes = Buffer.concat([files.png.subarray(0, 33), body, files.png.subarray(33)]);
    expect(() => readImageTags(bytes)).toThrow(/text metadata is over 16 MB/);
  });

  test('a bare block', () => {
    expect(() => exifTreeOf(new Uint8Array(OVER_LIMIT))).toThrow(/EXIF metadata is over 16 MB/);
    expect(() => siftXmp(new Uint8Array(OVER_LIMIT), DROP_ALL)).toThrow(/XMP metadata is over 16 MB/);
  });
});

test("rows that overflow a JPEG's EXIF segment are explained", () => {
  const long = '夏'.repeat(10_000);
  const keys = ['description', 'comment', 'artist', 'copyright', 'make', 'model', 'lens', 'software'];
  const tags = { metadata: Object.fromEntries(keys.map((key) => [key, long])) };
  expect(() => writeImageTags('jpeg', files.jpeg, tags)).toThrow(/too long for a JPEG/);
});
