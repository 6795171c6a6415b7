import { spawnSync } from 'node:child_process';
import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ffmpeg, ffprobe, tempDir } from '../test-support/engine';

const dir = tempDir();
const source = join(dir, 'a tone.wav');

function convert(...args) {
  const { status, stdout } = spawnSync('npm', ['run', '-s', 'convert', '--', ...args], { encoding: 'utf8' });
  return { status, printed: JSON.parse(stdout) };
}

beforeAll(() => ffmpeg('-f', 'lavfi', '-i', 'sine=d=2', source));

test('with only an input it prints the source', () => {
  expect(convert(source)).toMatchObject({ status: 0, printed: { kind: 'audio', format: 'wav', durationMs: 2000 } });
});

test('with settings it prints the finished job', () => {
  const { status, printed } = convert(source, dir, '{"edit": {"trimEndMs": 500}, "output": {"format": "flac"}}');
  expect(status).toBe(0);
  expect(printed).toMatchObject({
    status: 'succeeded',
    encodes: 1,
    elapsedMs: expect.any(Number),
    estimatedBytes: expect.any(Number),
    notices: [],
  });
  expect(Number(ffprobe(printed.outputUri).format.duration)).toBeCloseTo(0.5);
});

test.each([
  ['{"output": {"format": "jpeg"}}', 'wrongKind', 'JPEG'],
  ['{not json', 'invalidValue', 'JSON'],
  ['{"output": {"targetSize": 1}}', 'unknownField', 'output.targetSize'],
])('a failure with %s exits 1 and says why', (json, code, word) => {
  const printed = { error: expect.stringContaining(word), failure: { code } };
  expect(convert(source, dir, json)).toMatchObject({ status: 1, printed });
});

test('with a folder it prints every job, and exits 1 if any failed', () => {
  const folder = tempDir();
  copyFileSync(source, join(folder, 'b.wav'));
  writeFileSync(join(folder, 'a.wav'), '');
  expect(convert(folder, dir, '{"output": {"format": "mp3"}}')).toMatchObject({
    status: 1,
    printed: [
      { source: { name: 'a.wav' }, status: 'failed', failure: { code: 'empty' } },
      { status: 'succeeded', outputUri: join(dir, 'b.mp3') },
    ],
  });
});
