import { copyFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { nodeFFmpeg } from '@/platform/node/ffmpeg';
import { createNodeFiles } from '@/platform/node/files';

import { converter, convertFile, ffmpeg, jobFor, probeFile, scratchDir, tempDir } from '../../test-support/engine';
import { availableFormats, createConverter } from '.';

const dir = tempDir();
const [clip, sound] = [join(dir, 'clip.mp4'), join(dir, 'sound.wav')];
const memory = { get: async () => null, set: async () => {} };
const ignore = () => {};

beforeAll(() => {
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=size=640x360:d=20', '-preset', 'ultrafast', clip);
  ffmpeg('-f', 'lavfi', '-i', 'sine=d=1', sound);
});

test('progress only rises and ends at 1', async () => {
  const fractions = [];
  const job = await jobFor(clip, { output: { width: 320 } });
  const finished = await converter.convert(job, tempDir(), ({ fraction }) => fractions.push(fraction));
  expect(finished.status).toBe('succeeded');
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('cancelling a running encode leaves no file', async () => {
  const job = await jobFor(clip, { output: { format: 'webm' } });
  const outputDir = tempDir();
  const cancelOnceStarted = ({ fraction }) => fraction > 0 && converter.cancel(job.id);
  expect((await converter.convert(job, outputDir, cancelOnceStarted)).status).toBe('cancelled');
  expect([...readdirSync(outputDir), ...readdirSync(scratchDir)]).toEqual([]);
});

test('converting beside the original numbers the output and leaves the original alone', async () => {
  const before = readFileSync(sound);
  const job = await jobFor(sound, { edit: { volume: 0.5 }, output: { format: 'wav' } });
  expect(basename((await converter.convert(job, dir, ignore)).outputUri)).toBe('sound (2).wav');
  expect(basename((await converter.convert(job, dir, ignore)).outputUri)).toBe('sound (3).wav');
  expect(readFileSync(sound).equals(before)).toBe(true);
});

test.each([
  ['  spaced  ', 'spaced.m4a'],
  ["-i %03d $(x) 'y'", "-i %03d $(x) 'y'.m4a"],
  ['Memo.M4A', 'Memo.m4a'],
  ['語'.repeat(120), `${'語'.repeat(83)}.m4a`],
])('the name "%s" is saved', async (fileName, onDisk) => {
  expect(basename((await convertFile(sound, { output: { fileName } })).outputUri)).toBe(onDisk);
});

test.each([
  [{ output: { fileName: 'a/b' } }, /can’t contain/],
  [{ output: { fileName: '   ' } }, /Enter a file name/],
  [{ output: { format: 'gif' } }, /isn’t a format/],
  [{ output: { format: 'png' } }, /Audio can’t be saved as PNG/],
  [{ output: { format: 'flac', targetSizeBytes: 1000 } }, /FLAC can’t be made to fit/],
  [{ output: { targetSizeBytes: 1e9 } }, /smaller than the original/],
  [{ edit: { speed: 3 } }, /Speed must be a number from 0.5 to 2/],
  [{ edit: { volume: '1,anull' } }, /Volume must be a number/],
  [{ edit: { trimStartMs: 950 } }, /at least 0.1 seconds/],
])('%j is refused with its reason', async (request, reason) => {
  expect(await convertFile(sound, request)).toMatchObject({ status: 'failed', error: expect.stringMatching(reason) });
});

test('a file that is not media is refused in plain words', async () => {
  writeFileSync(join(dir, 'notes.mp4'), 'These are notes, not a video.');
  await expect(probeFile(join(dir, 'notes.mp4'))).rejects.toThrow(/^This file can't be read/);
});

test('a source that has gone since it was picked is named as the cause', async () => {
  const path = join(tempDir(), 'gone.wav');
  copyFileSync(sound, path);
  const job = await jobFor(path);
  rmSync(path);
  expect((await converter.convert(job, tempDir(), ignore)).error).toMatch(/no longer available/);
});

test('a nearly full disk is refused before any work', async () => {
  const files = { ...createNodeFiles(scratchDir), freeBytes: async () => 1000 };
  const cramped = createConverter({ ffmpeg: nodeFFmpeg, files }, memory);
  expect((await cramped.convert(await jobFor(sound), tempDir(), ignore)).error).toBe('Not enough storage');
});

test('HEVC and HEIC are offered only once a trial encode works', async () => {
  let hevcWorks = false;
  const run = async (args, options) =>
    args.includes('libx265') && !hevcWorks ? { exitCode: 0, log: '' } : nodeFFmpeg.run(args, options);
  const device = createConverter({ ffmpeg: { ...nodeFFmpeg, run }, files: createNodeFiles(scratchDir) }, memory);
  const offered = async () => {
    const capabilities = await device.capabilities();
    const heic = availableFormats('image', capabilities).some(({ id }) => id === 'heic');
    return { heic, hevc: Boolean(capabilities.videoEncoders.hevc) };
  };
  expect(await offered()).toEqual({ heic: false, hevc: false });
  hevcWorks = true;
  expect(await offered()).toEqual({ heic: true, hevc: true });
});
