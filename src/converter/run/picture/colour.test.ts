import { readFileSync, writeFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { exiftool, ffmpeg } from '../../../../test-support/engine';
import { at, converted, distance, drawn, noticesOf, run, setTags } from '../../../../test-support/pictures';
import { concat, latin1, u16, u32, u8 } from '../../containers/bytes';
import { writeHeic } from '../../containers/heif/write';
import { sampledCurve } from '../../containers/icc/curves';
import { calibratedProfile, profileForPrimaries } from '../../containers/icc/profile';
import { readIccTags, textTags, writeProfile } from '../../containers/icc/tags';
import { pngChunk } from '../../containers/png';
import { cmykCorrection } from '../../ffmpeg/picture/cmyk';

const colourOf = (path, ...args) => [...run('convert', path, '-scale', '1x1!', ...args, '-depth', '8', 'rgb:-')];

const convert = async (path, output) => (await converted(path, output)).outputUri;

describe('CMYK', () => {
  /** A press whose inks each darken the paper and pull it towards one hue, in Lab. */
  const INKS = [
    [0.6, -30, -40],
    [0.55, 65, -3],
    [0.9, -5, 85],
    [0.1, 0, 0],
  ];
  const corners = Array.from({ length: 16 }, (_, corner) => {
    const used = INKS.filter((_ink, index) => corner & (8 >> index));
    const [l, a, b] = used.reduce(([l, a, b], ink) => [l * ink[0], a + ink[1], b + ink[2]], [1, 0, 0]);
    return u16(Math.round(l * 0xff00), (a + 128) * 256, (b + 128) * 256);
  });
  const straight = (count) => Array(count).fill(u16(0, 0xffff));
  const matrix = u32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x10000);
  const table = concat([
    latin1('mft2'),
    u32(0),
    u8(4, 3, 2, 0),
    matrix,
    u16(2, 2),
    ...straight(4),
    ...corners,
    ...straight(3),
  ]);
  const straightCurves = (count) => Array(count).fill(concat([latin1('curv'), u32(0, 0)]));
  // Version 4 stretches Lab over the whole range, which the matrix does here.
  const version4Table = concat([
    ...[latin1('mAB '), u32(0), u8(4, 3, 0, 0), u32(32, 80, 32, 128, 32), ...straightCurves(4)],
    u32(0x10100, 0, 0, 0, 0x10100, 0, 0, 0, 0x10100, 0, 0, 0),
    ...[u8(2, 2, 2, 2), u32(0, 0, 0), u8(2, 0, 0, 0), ...corners],
  ]);
  const pressProfile = (version, A2B0) => writeProfile(concat([u32(version << 24), latin1('prtrCMYKLab ')]), { A2B0 });
  const profiles = { 2: pressProfile(2, table), 4: pressProfile(4, version4Table) };

  // The sRGB values of Lab 60,-30,-40 and 55,65,-3.
  test.each([
    ['cyan.jpg', 2, 'cmyk(255,0,0,0)', [0, 162, 214]],
    ['magenta.tif', 2, 'cmyk(0,255,0,0)', [228, 67, 139]],
    ['magenta.jpg', 4, 'cmyk(0,255,0,0)', [228, 67, 139]],
  ])('%s shows the ink of its version %i profile, which the output drops', async (name, version, ink, expected) => {
    writeFileSync(at('press.icc'), profiles[version]);
    run('convert', '-size', '32x32', `xc:${ink}`, '-colorspace', 'CMYK', '-depth', '8', at(name));
    setTags(at(name), `-ICC_Profile<=${at('press.icc')}`);
    const output = await convert(at(name), { format: 'png' });
    expect(distance(colourOf(output), expected)).toBeLessThan(6);
    expect(exiftool(output).ColorSpaceData).toBeUndefined();
  });

  test.each([2, 4])('a mangled version %i profile is used or ignored, and never throws', (version) => {
    const icc = profiles[version];
    const changes = fc.array(fc.tuple(fc.integer({ min: 128, max: 200 }), fc.nat(255)), { maxLength: 3 });
    fc.assert(
      fc.property(changes, fc.option(fc.nat(icc.length), { freq: 2 }), (edits, length) => {
        const bytes = icc.slice(0, length ?? undefined);
        for (const [offset, value] of edits) bytes[offset] = value;
        expect([undefined, 27 * 27 * 3]).toContain(cmykCorrection(bytes)?.length);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

function withChunks(png, ...chunks) {
  const bytes = readFileSync(png);
  const afterHeader = 33;
  writeFileSync(png, concat([bytes.subarray(0, afterHeader), ...chunks, bytes.subarray(afterHeader)]));
  return png;
}

describe('colours stated without an RGB profile', () => {
  const flat = (colour) => drawn('flat.png', `-size 32x32 xc:${colour} -depth 8 -strip`);
  const inSrgb = (path) => colourOf(path, '-profile', at('srgb.icc'));
  beforeAll(() => writeFileSync(at('srgb.icc'), calibratedProfile()));

  // Display P3's 200,80,60 is sRGB's 216,69,50.
  test.each([
    ['gAMA', u32(100_000), 'rgb(128,128,55)', [188, 188, 128]],
    ['cHRM', u32(31270, 32900, 68000, 32000, 26500, 69000, 15000, 6000), 'rgb(200,80,60)', [216, 69, 50]],
    ['cICP', u8(12, 13, 0, 1), 'rgb(200,80,60)', [216, 69, 50]],
  ])("a PNG's %s holds after an encode", async (type, data, stored, shown) => {
    const output = await convert(withChunks(flat(stored), pngChunk(type, data)), { format: 'jpeg' });
    expect(distance(inSrgb(output), shown)).toBeLessThan(8);
  });

  test('the usual gamma is taken as sRGB', async () => {
    const output = await convert(withChunks(flat('red'), pngChunk('gAMA', u32(45455))), { format: 'jpeg' });
    expect(exiftool(output).ProfileDescription).toBeUndefined();
  });

  test.each(['jpeg', 'png', 'tiff'])("a grey profile's curve holds in %s", async (format) => {
    const tags = {
      ...textTags(4, 'Linear grey', 'CC0'),
      wtpt: readIccTags(calibratedProfile()).wtpt,
      kTRC: sampledCurve((grey) => grey),
    };
    writeFileSync(at('grey.icc'), writeProfile(concat([u32(4 << 24), latin1('mntrGRAYXYZ ')]), tags));
    const source = drawn('grey.jpg', '-size 32x32 xc:gray(128)');
    setTags(source, `-ICC_Profile<=${at('grey.icc')}`);
    expect(distance(inSrgb(await convert(source, { format, width: 16 })), [188, 188, 188])).toBeLessThan(3);
  });
});

describe('a camera JPEG without a profile', () => {
  function shot(index) {
    run('convert', '-size', '32x32', 'xc:rgb(90,160,70)', '-quality', '98', at(`${index}.jpg`));
    setTags(at(`${index}.jpg`), '-ColorSpace=65535', `-InteropIndex=${index}`);
    return at(`${index}.jpg`);
  }

  test.each(['jpeg', 'png'])('stays Adobe RGB as %s when only its EXIF says so', async (format) => {
    const output = await convert(shot('R03'), { format, metadata: {} });
    writeFileSync(at('p3.icc'), profileForPrimaries(12));
    // Adobe RGB 90,160,70 in Display P3. Taken as sRGB, it would be 107,158,82.
    expect(distance(colourOf(output, '-profile', at('p3.icc')), [73, 159, 74])).toBeLessThan(5);
  });

  test('gets no profile otherwise', async () => {
    expect(exiftool(await convert(shot('R98'), { format: 'png' })).ProfileDescription).toBeUndefined();
  });
});

describe.each([
  ['PQ', 'smpte2084', 16],
  ['HLG', 'arib-std-b67', 18],
])('a %s photo', (_name, transfer, code) => {
  const RED = [200, 50, 50];
  const toHdr = `zscale=tin=bt709:pin=bt709:min=gbr:rin=pc:t=${transfer}:p=bt2020:m=bt2020nc:r=pc:npl=203:agamma=0`;
  const picture = [
    '-f',
    'lavfi',
    '-i',
    `color=0xc83232:512x512,format=gbrp,${toHdr},format=yuv420p10le`,
    '-frames:v',
    '1',
  ];
  const tags = ['-color_trc', transfer, '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc', '-color_range', 'pc'];

  test('in AVIF is tone-mapped, not washed out', async () => {
    ffmpeg(...picture, ...tags, '-c:v', 'libsvtav1', '-preset', '12', at('hdr.avif'));
    expect(distance(colourOf(await convert(at('hdr.avif'), { format: 'png' })), RED)).toBeLessThan(14);
  });

  test('in PNG is tone-mapped, with a notice', async () => {
    const rgb = `color=0xc83232:64x64,format=gbrp,${toHdr.replace('m=bt2020nc', 'm=gbr')},format=gbrp16le`;
    ffmpeg('-f', 'lavfi', '-i', rgb, '-frames:v', '1', '-pix_fmt', 'rgba64be', at('hdr.png'));
    const job = await converted(withChunks(at('hdr.png'), pngChunk('cICP', u8(9, code, 0, 1))), { format: 'webp' });
    expect(distance(colourOf(job.outputUri), RED)).toBeLessThan(14);
    expect(noticesOf(job)).toEqual(['hdrToneMapped']);
  });

  test('in HEIC is tone-mapped, not washed out', async () => {
    ffmpeg(...picture, '-c:v', 'libx265', '-x265-params', 'log-level=error', at('hdr.hevc'));
    const bytes = Buffer.from(concat(writeHeic(readFileSync(at('hdr.hevc')), { width: 512, height: 512 }, {})));
    bytes.set(u16(9, code, 9), bytes.indexOf('nclx') + 4);
    writeFileSync(at('hdr.heic'), bytes);
    const { outputUri: output } = await converted(
      at('hdr.heic'),
      { format: 'png' },
      { crop: { x: 1, y: 1, w: 501, h: 499 } },
    );
    expect(distance(colourOf(output), RED)).toBeLessThan(14);
    expect(exiftool(output).ProfileDescription).toBeUndefined();
  });
});
