import { readFileSync, writeFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { converter, ffmpeg, jobFor, tempDir } from '../../../../test-support/engine';
import {
  at,
  converted,
  distance,
  drawn,
  identify,
  noticesOf,
  run,
  samplesOf,
  setTags,
} from '../../../../test-support/pictures';
import { concat, latin1, u32 } from '../../containers/bytes';
import { writeHeic } from '../../containers/heif/write';
import { prepare } from '../../plan/prepare';

/** Grey noise over smooth colour: a shift by one pixel shows, and so do garbled colours. */
const grain = drawn(
  'grain.png',
  '-size 96x64 gradient:#aa4400-#2050a0 ( -seed 1 xc: +noise Random -channel G -separate +channel -evaluate multiply 0.3 ) -compose plus -composite -depth 8',
);

async function expectEdited(source, upright, { rotation, crop }) {
  const { outputUri } = await converted(source, { format: 'png' }, { rotation, crop });
  const edit = ['+repage', '-rotate', `${rotation}`, '+repage', '-crop', `${crop.w}x${crop.h}+${crop.x}+${crop.y}`];
  expect(identify(outputUri, '%w %h')).toBe(`${crop.w} ${crop.h}`);
  expect(distance(samplesOf(outputUri), samplesOf(upright, 'rgb', '-auto-orient', ...edit))).toBeLessThan(9);
}

test("a JPEG's crop is exact for any subsampling, orientation and rotation", async () => {
  const [start, length] = [fc.nat(30), fc.integer({ min: 1, max: 33 })];
  const edits = fc.record({
    rotation: fc.constantFrom(0, 90, 180, 270),
    crop: fc.record({ x: start, y: start, w: length, h: length }),
  });
  const samplings = fc.constantFrom('1x1', '2x1', '1x2', '2x2', '4x1');
  await fc.assert(
    fc.asyncProperty(samplings, fc.integer({ min: 1, max: 8 }), edits, async (sampling, orientation, edit) => {
      const source = drawn('stored.jpg', grain, `-quality 98 -sampling-factor ${sampling}`);
      setTags(source, `-Orientation=${orientation}`);
      await expectEdited(source, source, edit);
    }),
    { seed: 1, numRuns: 12, unbiased: true, endOnFailure: true },
  );
});

test.each([
  ['avif', '-A', '12', '422'],
  ['heic', '--no-alpha', '10', '420'],
])('an odd crop of a deep %s (%s, %s bits, %s) is exact', async (format, option, depth, chroma) => {
  const source = at(`deep-${depth}.${format}`);
  const deep = drawn('deep.png', grain, '-define png:format=png48');
  run('heif-enc', option, '-b', depth, '-q', '95', '-p', `chroma=${chroma}`, deep, '-o', source);
  const { outputUri: whole } = await converted(source, { format: 'png' });
  expect(distance(samplesOf(whole), samplesOf(grain))).toBeLessThan(12);
  await expectEdited(source, whole, { rotation: 90, crop: { x: 21, y: 11, w: 31, h: 41 } });
});

test("a HEIF's clean aperture at an odd offset is exact", async () => {
  const bytes = readFileSync((await converted(grain, { format: 'heic', quality: 100 })).outputUri);
  writeFileSync(at('whole.heic'), bytes);
  run('heif-convert', at('whole.heic'), at('whole.png'));
  ffmpeg(
    '-i',
    at('whole.png'),
    '-vf',
    'pad=512:512,format=yuvj420p',
    '-c:v',
    'libx265',
    '-crf',
    '0',
    '-x265-params',
    'log-level=error',
    at('tile.hevc'),
  );
  // The aperture takes the place of a profile of the same length: 51 x 31 from 13, 7.
  const file = Buffer.concat(
    writeHeic(readFileSync(at('tile.hevc')), { width: 96, height: 64 }, { icc: new Uint8Array(28) }),
  );
  file.set(concat([latin1('clap'), u32(51, 1, 31, 1, -19, 2, -19, 2)]), file.indexOf('colrprof'));
  writeFileSync(at('aperture.heic'), file);
  const shown = drawn('shown.png', at('whole.png'), '-crop 51x31+13+7 +repage');
  await expectEdited(at('aperture.heic'), shown, { rotation: 270, crop: { x: 2, y: 3, w: 29, h: 48 } });
});

test.each(['tif', 'jpg', 'png', 'bmp'])(
  'the tall pixels of a scan in %s are made square, also for a crop',
  async (type) => {
    const scan = drawn(
      `scan.${type}`,
      '-size 80x20 xc:black xc:white -append -type TrueColor -units PixelsPerInch -density 200x100',
    );
    expect(identify((await converted(scan, { format: 'webp' })).outputUri, '%w %h')).toBe('80 80');
    const { outputUri } = await converted(scan, { format: 'png' }, { crop: { x: 0, y: 30, w: 40, h: 40 } });
    expect(identify(outputUri, '%w %h %[fx:round(20*mean)]')).toBe('40 40 15');
  },
);

test('Auto shrinks a panorama to what WebP holds, and says so', async () => {
  ffmpeg('-f', 'lavfi', '-i', 'color=orange:20000x40', '-frames:v', '1', at('panorama.jpg'));
  const job = await converted(at('panorama.jpg'), { format: 'webp' });
  expect([(await converter.probe(job.outputUri)).width, noticesOf(job)]).toEqual([16383, ['shrunkForFormat']]);
});

test('Auto decodes a photo smaller to fit in memory, and the crop follows', async () => {
  const photo = drawn('large.jpg', '-size 800x1200 xc:red xc:blue +append');
  const job = await jobFor(photo, { output: { format: 'png' }, edit: { crop: { x: 600, y: 0, w: 800, h: 800 } } });
  const capabilities = { ...(await converter.capabilities('png')), limits: { memoryBytes: 4e6 } };
  const { plan } = prepare(job.source, job.edit, job.recipe, { capabilities });
  const done = await converter.convert(job, tempDir(), () => {}, undefined, plan);
  expect(noticesOf(done)).toEqual(['pictureShrunkForMemory']);
  expect(identify(done.outputUri, '%w %h %[fx:round(20*mean.r)]')).toBe('400 400 5');
});
