import { readFileSync } from 'node:fs';

import { convertFile } from '../../../../test-support/engine';
import { converted, decoded, frameColours, joined, lavfi, make, save } from '../../../../test-support/timed';

const busy = make(
  'busy.mp4',
  ...lavfi('testsrc2=s=240x136:d=3,noise=alls=12:allf=t'),
  ...lavfi('sine=d=3'),
  '-crf',
  '8',
  '-preset',
  'ultrafast',
);
const colours = make('colours.mp4', ...lavfi("color=0xE6781E:s=64x48:d=2,drawbox=c=0x285AC8:t=fill:enable='gte(t,1)'"));

test('a GIF gets the colours and the timing of the part that is kept', async () => {
  const out = await converted(colours, { format: 'gif' }, { trimStartMs: 600, trimEndMs: 1400, rotation: 90 });
  const frames = frameColours(out.path);
  expect(out.streams).toMatchObject([{ codec_name: 'gif', width: 48, height: 64, duration: '0.800000' }]);
  [...frames[9], ...frames[10]].forEach((value, at) => expect(value).toBeCloseTo([230, 120, 30, 40, 90, 200][at], -1));
});

test('a recording whose frame size changes midway keeps the colours of both parts', async () => {
  const part = (picture) => make('part.h264', ...lavfi(`color=${picture}:d=0.4`), '-bf', '0');
  const source = make('turns.mp4', '-i', joined('both.h264', part('red:s=64x32'), part('blue:s=32x64')), '-c', 'copy');
  const frames = frameColours((await converted(source, { format: 'gif' })).path);
  // Fitted inside the first size, the blue picture covers a quarter of it.
  [...frames[0], ...frames.at(-1)].forEach((value, at) => expect(value).toBeCloseTo([255, 0, 0, 0, 0, 64][at], -1));
});

test.each([
  [30_000, {}],
  [400_000, {}],
  [300_000, { width: 240 }],
])('fills most of a target of %i bytes with %j, in three encodes at most', async (targetSizeBytes, settings) => {
  const out = await converted(busy, { format: 'gif', targetSizeBytes, ...settings });
  expect(out.outputSizeBytes / targetSizeBytes).toBeGreaterThanOrEqual(0.8);
  expect(out.outputSizeBytes).toBeLessThanOrEqual(targetSizeBytes);
  expect(out.encodes).toBeLessThanOrEqual(3);
  expect(out.streams[0]).toMatchObject(settings);
  expect(out.codes).toEqual(['gifIsSilent', 'gifRateLowered']);
});

test('an impossible target names one that works', async () => {
  const { failure } = await convertFile(busy, { output: { format: 'gif', targetSizeBytes: 2000 } });
  const { bytes } = failure.fix.size;
  expect((await converted(busy, { format: 'gif', targetSizeBytes: bytes })).outputSizeBytes).toBeLessThanOrEqual(bytes);
});

describe('a GIF as the source', () => {
  const frames = 'color=red:s=20x40:r=10:d=0.5,format=rgba,pad=40:40:color=black@0';
  const plain = readFileSync(
    make('logo.gif', ...lavfi(frames), '-vf', 'split[a][b];[a]palettegen[p];[b][p]paletteuse'),
  );
  const source = save(
    'logo.gif',
    Buffer.concat([plain.subarray(0, -1), Buffer.from('\x21\xfe\x07Private\0\x3b', 'latin1')]),
  );

  test('is copied without its comments', async () => {
    expect(readFileSync((await converted(source, { format: 'gif', metadata: {} })).path)).toEqual(plain);
  });

  test('keeps its transparency through an edit', async () => {
    const { path } = await converted(source, { format: 'gif' }, { rotation: 180 });
    const row = decoded(path, '-frames:v', '1', '-pix_fmt', 'rgba', '-f', 'rawvideo');
    expect([row[3], ...row.subarray(4 * 39, 4 * 40)]).toEqual([0, 255, 0, 0, 255]);
  });
});
