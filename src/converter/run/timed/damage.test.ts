import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { convertFile } from '../../../../test-support/engine';
import { converted, lavfi, make, save } from '../../../../test-support/timed';

const NOISE = lavfi('anoisesrc=d=10:seed=1');
const CLIP = [
  ...lavfi('testsrc2=s=160x90:d=10,noise=alls=9:allf=t'),
  ...NOISE,
  '-c:v',
  'libx264',
  '-preset',
  'ultrafast',
  '-g',
  '5',
  '-c:a',
  'aac',
  '-b:a',
  '32k',
];
const FILLS = { zeros: () => 0, noise: (outputLength) => createHash('shake256', { outputLength }).digest() };

function overwritten(path, from, to, fill) {
  const bytes = readFileSync(path);
  const [start, end] = [from, to].map((share) => Math.round(bytes.length * share));
  return save('damaged', bytes.fill(FILLS[fill](end - start), start, end));
}

describe.each([
  ['clip.mp4', CLIP, 'mp4'],
  ['clip.mkv', CLIP, 'mp4'],
  ['clip.ts', CLIP, 'mp4'],
  ['song.m4a', NOISE, 'm4a'],
  ['song.mp3', NOISE, 'mp3'],
  ['song.flac', NOISE, 'flac'],
])('%s', (name, args, format) => {
  const whole = make(name, ...args);

  test.each(['zeros', 'noise'])('with a fifth overwritten by %s fails, copied or encoded', async (fill) => {
    for (const edit of [{}, { speed: 2 }]) {
      const { failure } = await convertFile(overwritten(whole, 0.4, 0.6, fill), { edit, output: { format } });
      expect(failure?.code).toBe('damaged');
    }
  });

  test('converts without a word when it is whole', async () => {
    expect((await converted(whole, { format })).codes).toEqual([]);
  });
});

describe('an MP4', () => {
  const whole = make('clip.mp4', ...CLIP);

  test.each([{}, { rotation: 90 }])('that lost a moment converts with %j, and says so', async (edit) => {
    expect((await converted(overwritten(whole, 0.5, 0.508, 'noise'), {}, edit)).codes).toEqual(['partUnreadable']);
  });

  test('can still be trimmed to the part before its damage', async () => {
    const out = await converted(overwritten(whole, 0.5, 0.8, 'noise'), {}, { trimEndMs: 3000 });
    expect([Math.round(out.seconds), out.codes]).toEqual([3, []]);
  });
});

test.each(['mkv', 'ts'])('an unfinished %s recording is not damaged', async (extension) => {
  const bytes = readFileSync(make(`clip.${extension}`, ...CLIP));
  const out = await converted(save('unfinished', bytes.subarray(0, bytes.length / 2)));
  expect([Math.round(out.seconds), out.codes]).toEqual([5, []]);
});
