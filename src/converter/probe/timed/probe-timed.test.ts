import { readFileSync, writeFileSync } from 'node:fs';

import { convertFile, ffmpeg, probeFile, tempDir } from '../../../../test-support/engine';

const dir = tempDir();
const PICTURE = ['-f', 'lavfi', '-i', 'testsrc2=s=160x90:r=25:d=4'];
const SOUND = ['-f', 'lavfi', '-i', 'sine=d=4'];

function make(name: string, ...args: string[]): string {
  ffmpeg(...args, `${dir}/${name}`);
  return `${dir}/${name}`;
}

function firstHalf(path: string): string {
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.subarray(0, bytes.length / 2));
  return path;
}

test('a cut-off MP4 is refused', async () => {
  const path = firstHalf(make('cut.mp4', ...PICTURE, '-movflags', 'faststart'));
  await expect(probeFile(path)).rejects.toThrow('incomplete');
});

test('a cut-off Matroska file converts for as long as its packets last', async () => {
  const job = await convertFile(firstHalf(make('cut.mkv', ...PICTURE, ...SOUND, '-c:v', 'mpeg4', '-c:a', 'flac')));
  expect(job.status).toBe('succeeded');
  expect(job.source.durationMs).toBeGreaterThan(1000);
  expect(job.source.durationMs).toBeLessThan(3000);
});

test.each([
  ['live.webm', [...SOUND, '-live', '1']],
  ['quiet-start.aac', ['-f', 'lavfi', '-i', 'anoisesrc=d=2,adelay=2000']],
])('the duration of %s is measured', async (name, args) => {
  expect(Math.abs((await probeFile(make(name, ...args))).durationMs! - 4000)).toBeLessThan(60);
});

test.each(['long.mp3', 'long.aac', 'long.webm'])('%s is measured from its last packets', async (name) => {
  const path = make(name, '-f', 'lavfi', '-i', 'sine=d=20');
  expect(Math.abs((await probeFile(path)).durationMs! - 20_000)).toBeLessThan(60);
});

test('a track that stops long before the end is measured', async () => {
  const picture = ['-f', 'lavfi', '-i', 'color=s=64x64:d=30', '-f', 'lavfi', '-i', 'sine=d=20'];
  const { tracks } = await probeFile(make('early.mkv', ...picture, '-c:v', 'mpeg4', '-c:a', 'flac'));
  expect([tracks?.video?.endMs, tracks?.audio[0].endMs].map((ms) => Math.round(ms! / 100))).toEqual([300, 200]);
});

test('cover art is not video, and a one-frame GIF is an image', async () => {
  const cover = ['-i', make('cover.png', ...PICTURE, '-frames:v', '1'), '-map', '0', '-map', '1', '-c:v', 'copy'];
  expect(await probeFile(make('song.mp3', ...SOUND, ...cover))).toMatchObject({ kind: 'audio', format: 'mp3' });
  expect(await probeFile(make('one.gif', ...PICTURE, '-frames:v', '1'))).toMatchObject({ kind: 'image', width: 160 });
});

test.each([
  'ffconcat version 1.0\nfile real.ts\n',
  `#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n${dir}/real.ts\n#EXT-X-ENDLIST\n`,
])('a playlist posing as a video is refused: %j', async (text) => {
  make('real.ts', ...PICTURE);
  writeFileSync(`${dir}/playlist.mp4`, text);
  await expect(probeFile(`${dir}/playlist.mp4`)).rejects.toThrow("can't be read");
});
