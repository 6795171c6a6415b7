import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, exiftool, ffmpeg, tempDir } from '../../../../test-support/engine';
import {
  clip,
  picture,
  retagged,
  samsungTrailer,
  saved,
  tagged,
  tagLines,
} from '../../../../test-support/tagged-files';

function generate(name, ...args) {
  const path = join(tempDir(), name);
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=s=320x240,noise=alls=20', '-frames:v', '1', ...args, path);
  return readFileSync(path);
}

function retag(format, ...parts) {
  const path = join(tempDir(), 'picture');
  writeFileSync(path, Buffer.concat(parts));
  return convertFile(path, { output: { format, metadata: { title: 'New' } } });
}

describe('a JPEG that is only retagged', () => {
  const jpeg = generate('photo.jpg', '-q:v', '3');
  const firstHalf = jpeg.subarray(0, jpeg.length >> 1);

  test.each([
    ['is cut off', [firstHalf]],
    ['is cut off and closed again', [firstHalf, jpeg.subarray(-2)]],
    ['has a blank middle', [firstHalf, Buffer.alloc(4000), jpeg.subarray(firstHalf.length + 4000)]],
  ])('fails when it %s', async (_, parts) => {
    expect(await retag('jpeg', ...parts)).toMatchObject({ status: 'failed', failure: { code: 'damaged' } });
  });

  test('passes with a trailer, which is dropped', async () => {
    const job = await retag('jpeg', jpeg, firstHalf, Buffer.from('MotionPhoto_Data'));
    expect(job).toMatchObject({ status: 'succeeded', encodes: 0 });
    expect(readFileSync(job.outputUri).subarray(-1000)).toEqual(jpeg.subarray(-1000));
  });

  test.each([
    ["Samsung's trailer", samsungTrailer(0x0a01, 'Image_UTC_Data', '1680015209995')],
    ['a clip', clip()],
    ['nothing', Buffer.alloc(0)],
  ])('gets the end marker that it lacks, when %s follows its scan', async (_, trailer) => {
    const source = saved('panorama.jpg', jpeg.subarray(0, -2), trailer);
    const ending = Buffer.concat([jpeg.subarray(-1000), trailer]);
    expect(readFileSync(await retagged(source)).subarray(-ending.length)).toEqual(ending);
    expect(readFileSync(await retagged(source, () => ({}))).subarray(-1000)).toEqual(jpeg.subarray(-1000));
  });
});

test.each(['jpeg', 'png', 'webp', 'tiff'])('a %s keeps its orientation after Remove all', async (format) => {
  const source = saved(`turned.${format}`, tagged(picture(format), '-Orientation=6', '-Make=Maker'));
  expect(exiftool(await retagged(source, () => ({})))).toMatchObject({ Orientation: 6, ImageSize: '128 96' });
});

describe.each([
  ['tiff', 'XResolution', 'YResolution', '-ResolutionUnit=2', 300],
  ['jpeg', 'XResolution', 'YResolution', '-JFIF:ResolutionUnit=1', 300],
  ['png', 'PixelsPerUnitX', 'PixelsPerUnitY', '-PixelUnits=1', 11811],
])('a %s', (format, across, down, unit, at300Dpi) => {
  const scan = (x, y) => saved(`scan.${format}`, tagged(picture(format), `-${across}=${x}`, `-${down}=${y}`, unit));

  test('keeps the shape of its pixels after Remove all', async () => {
    expect(exiftool(await retagged(scan(4000, 2000), () => ({})))).toMatchObject({ [across]: 4000, [down]: 2000 });
  });

  test('has a print resolution that can be changed or removed', async () => {
    const source = scan(4000, 4000);
    expect(exiftool(await retagged(source, () => ({ dpi: '300' })))).toMatchObject({
      [across]: at300Dpi,
      [down]: at300Dpi,
    });
    expect(tagLines(await retagged(source, () => ({}))).join()).not.toMatch(/4000/);
  });
});

test('a HEIC whose picture is overwritten fails as a copy too', async () => {
  const heic = Buffer.from(picture('heic'));
  const start = heic.indexOf('mdat') + 4;
  expect(await retag('heic', heic.fill(0x55, start, start + 100))).toMatchObject({ failure: { code: 'damaged' } });
});

test('a PNG that is only retagged keeps its gamma and primaries', async () => {
  const png = generate('linear.png', '-pix_fmt', 'rgb24', '-vf', 'setparams=color_trc=bt470bg:color_primaries=bt2020');
  const job = await retag('png', png);
  expect(job.encodes).toBe(0);
  expect(exiftool(job.outputUri)).toMatchObject({ Gamma: expect.closeTo(2.8, 1), RedX: 0.708 });
});
