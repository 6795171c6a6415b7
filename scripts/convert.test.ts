import { spawnSync } from 'node:child_process';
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
  expect(printed).toMatchObject({ status: 'succeeded', encodes: 1, elapsedMs: expect.any(Number) });
  expect(Number(ffprobe(printed.outputUri).format.duration)).toBeCloseTo(0.5);
});

test.each(['{"output": {"format": "jpeg"}}', '{not json'])('a failure with %s exits 1 and says why', (json) => {
  expect(convert(source, dir, json)).toMatchObject({ status: 1, printed: { error: expect.any(String) } });
});
