import { readFileSync, writeFileSync } from 'node:fs';

import { convertFile, probeFile } from '../../../../test-support/engine';
import { at, converted, distance, drawn, identify, noticesOf, samplesOf } from '../../../../test-support/pictures';

// No side is a whole number of tiles or strips, and every pixel differs from its neighbours.
const source = drawn(
  'ramp.png',
  '-size 75x53 xc: -sparse-color bilinear 0,0,#e6781e,74,0,#28c828,0,52,#285ac8,74,52,#ddd',
  '-depth 8',
);
const TILED = '-define tiff:tile-geometry=32x16';
const JPEG = '-compress JPEG -quality 98 -define tiff:rows-per-strip=16';
const HALF_CLEAR = '-alpha set -channel A -evaluate set 50% +channel';

test.each([
  ['tiles', `${TILED} -compress LZW`, 0],
  ['planar tiles of 16 bits', `${TILED} -interlace plane -depth 16 -compress Zip -define tiff:endian=msb`, 1],
  ['tiles with a palette', `${TILED} -colors 16 -type Palette`, 1],
  ['black and white tiles', `${TILED} -monochrome -depth 1 -compress Group4`, 0],
  ['JPEG strips of RGB', JPEG, 3],
  ['JPEG strips of YCbCr', `${JPEG} -colorspace YCbCr`, 6],
  ['JPEG strips of grey', `${JPEG} -colorspace Gray`, 2],
  ['JPEG tiles', `${JPEG} ${TILED}`, 3],
  ['planar CMYK', '-colorspace CMYK -interlace plane', 2],
  ['CMYK of 16 bits', '-colorspace CMYK -depth 16', 2],
  ['premultiplied transparency', `${HALF_CLEAR} -define tiff:alpha=associated`, 2],
  ['grey with transparency', `-colorspace Gray ${HALF_CLEAR}`, 1],
])('a TIFF with %s shows what ImageMagick shows', async (name, options, slack) => {
  const tiff = drawn(`${name}.tif`, source, options);
  const { outputUri } = await converted(tiff, { format: 'png' });
  expect(distance(samplesOf(outputUri, 'rgba'), samplesOf(tiff, 'rgba', '-colorspace', 'sRGB'))).toBeLessThanOrEqual(
    slack,
  );
});

test('a saved selection is not taken for transparency', async () => {
  const tiff = drawn('selection.tif', source, HALF_CLEAR, '-define tiff:alpha=unspecified');
  expect(identify((await converted(tiff, { format: 'webp' })).outputUri, '%[opaque]')).toMatch(/true/i);
});

test.each([
  ['floating-point', '-define quantum:format=floating-point -depth 32 -compress Zip'],
  ['signed', '-define quantum:format=signed -depth 16'],
  ['Lab', '-colorspace Lab'],
  ['32 bits', '-depth 32'],
])('a TIFF that is %s is refused by that name', async (name, options) => {
  await expect(probeFile(drawn(`${name}.tif`, source, options))).rejects.toMatchObject({
    code: 'unsupportedKind',
    message: expect.stringContaining(name),
  });
});

test('a strip that does not unpack fails, and leaves no blank band', async () => {
  const bytes = readFileSync(drawn('whole.tif', source, '-compress Zip -define tiff:rows-per-strip=8'));
  writeFileSync(at('broken.tif'), bytes.fill(0xff, 20, 200));
  expect((await convertFile(at('broken.tif'), { output: { format: 'png' } })).failure.code).toBe('damaged');
});

test.each(['png', 'tiff'])('later pages are a notice in %s', async (format) => {
  const { notices } = await converted(drawn('pages.tif', source, source, source), { format });
  expect(notices).toMatchObject([{ code: 'pagesDropped', message: expect.stringContaining('3 pages') }]);
  expect(noticesOf(await converted(drawn('page.tif', source), { format }))).toEqual([]);
});
