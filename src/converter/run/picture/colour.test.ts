import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { convertFile, exiftool, ffmpeg, tempDir } from '../../../../test-support/engine';
import { concat, latin1, u16, u32, u8 } from '../../containers/bytes';
import { writeHeic } from '../../containers/heif/write';
import { profileForPrimaries } from '../../containers/icc/profile';
import { cmykCorrection } from '../../ffmpeg/picture/cmyk';

const dir = tempDir();
const at = (name) => join(dir, name);
const run = (program, ...args) => execFileSync(program, args, { stdio: 'pipe' });
const tag = (path, ...args) => run('exiftool', '-overwrite_original', '-n', ...args, path);
const colourOf = (path, ...args) => [...run('convert', path, '-scale', '1x1!', ...args, '-depth', '8', 'rgb:-')];
const distance = (a, b) => Math.max(...a.map((value, channel) => Math.abs(value - b[channel])));

async function convert(path, output) {
  const job = await convertFile(path, { output });
  expect(job.error).toBeUndefined();
  return job.outputUri;
}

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
  const header = profileForPrimaries(12).slice(0, 128);
  header.set(concat([u32(144 + table.length, 0, 0x02100000), latin1('prtrCMYKLab ')]));
  const icc = concat([header, u32(1), latin1('A2B0'), u32(144, table.length), table]);

  // The sRGB values of Lab 60,-30,-40 and 55,65,-3.
  test.each([
    ['cyan.jpg', 'cmyk(255,0,0,0)', [0, 162, 214]],
    ['magenta.tif', 'cmyk(0,255,0,0)', [228, 67, 139]],
  ])('%s shows the ink of its profile, and the output carries no CMYK profile', async (name, ink, expected) => {
    writeFileSync(at('press.icc'), icc);
    run('convert', '-size', '32x32', `xc:${ink}`, '-colorspace', 'CMYK', '-depth', '8', at(name));
    tag(at(name), `-ICC_Profile<=${at('press.icc')}`);
    const output = await convert(at(name), { format: 'png' });
    expect(distance(colourOf(output), expected)).toBeLessThan(6);
    expect(exiftool(output).ColorSpaceData).toBeUndefined();
  });

  test('a mangled profile is used or ignored, and never throws', () => {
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

describe('a camera JPEG without a profile', () => {
  function shot(index) {
    run('convert', '-size', '32x32', 'xc:rgb(90,160,70)', '-quality', '98', at(`${index}.jpg`));
    tag(at(`${index}.jpg`), '-ColorSpace=65535', `-InteropIndex=${index}`);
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

  test('in HEIC is tone-mapped, not washed out', async () => {
    ffmpeg(...picture, '-c:v', 'libx265', '-x265-params', 'log-level=error', at('hdr.hevc'));
    const bytes = Buffer.from(concat(writeHeic(readFileSync(at('hdr.hevc')), { width: 512, height: 512 }, {})));
    bytes.set(u16(9, code, 9), bytes.indexOf('nclx') + 4);
    writeFileSync(at('hdr.heic'), bytes);
    const output = await convert(at('hdr.heic'), { format: 'png' });
    expect(distance(colourOf(output), RED)).toBeLessThan(14);
    expect(exiftool(output).ProfileDescription).toBeUndefined();
  });
});
