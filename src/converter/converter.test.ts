import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { nodeFFmpeg } from '@/platform/node/ffmpeg';
import { createNodeFiles } from '@/platform/node/files';

import { converter, convertFile, ffmpeg, jobFor, scratchDir, tempDir } from '../../test-support/engine';
import { availableFormats, createConverter, prepare } from '.';

const dir = tempDir();
const [clip, sound, picture] = ['clip.mp4', 'sound.wav', 'picture.png'].map((name) => join(dir, name));
const memory = { get: async () => null, set: async () => {} };
const ignore = () => {};

beforeAll(() => {
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=size=640x360:d=20', '-preset', 'ultrafast', clip);
  ffmpeg('-f', 'lavfi', '-i', 'sine=d=1', sound);
  ffmpeg('-i', clip, '-frames:v', '1', picture);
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
  [{ output: { format: 'avi' } }, /isn’t a format/],
  [{ output: { format: 'png' } }, /Audio can’t be saved as PNG/],
  [{ output: { format: 'flac', targetSizeBytes: 1000 } }, /FLAC can’t be made to fit/],
  [{ output: { targetSizeBytes: 1e9 } }, /smaller than the original/],
  [{ edit: { speed: 3 } }, /Speed must be a number from 0.5 to 2/],
  [{ edit: { volume: '1,anull' } }, /Volume must be a number/],
  [{ edit: { trimStartMs: 950 } }, /at least 0.1 seconds/],
])('%j is refused with its reason', async (request, reason) => {
  expect(await convertFile(sound, request)).toMatchObject({ status: 'failed', error: expect.stringMatching(reason) });
});

test('a name too long for the disk is still numbered on a clash', async () => {
  const [job, outputDir] = [await jobFor(sound, { output: { fileName: '🎵'.repeat(120) } }), tempDir()];
  await converter.convert(job, outputDir, ignore);
  await converter.convert(job, outputDir, ignore);
  expect(readdirSync(outputDir).sort()).toEqual([`${'🎵'.repeat(61)} (2).m4a`, `${'🎵'.repeat(62)}.m4a`]);
});

test('a folder that has the name of the output is left alone', async () => {
  const outputDir = tempDir();
  mkdirSync(join(outputDir, 'sound.m4a'));
  await converter.convert(await jobFor(sound), outputDir, ignore);
  expect(readdirSync(outputDir).sort()).toEqual(['sound (2).m4a', 'sound.m4a']);
});

test.each(["-i %03d $(x) 'y'.wav", 'concat:a|b.m3u8', '語'.repeat(85)])(
  'a source named "%s" converts',
  async (name) => {
    const path = join(tempDir(), name);
    copyFileSync(sound, path);
    expect((await convertFile(path)).status).toBe('succeeded');
  },
);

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

// Linux has a device that answers every write with "No space left".
(existsSync('/dev/full') ? describe : describe.skip)('a disk that fills during the job', () => {
  const files = createNodeFiles(scratchDir);
  const run = (args, options) =>
    nodeFFmpeg.run(args.includes('-protocol_whitelist') ? [...args.slice(0, -1), '/dev/full'] : args, options);
  const write = (_, parts) => files.write('/dev/full', parts);
  const filling = createConverter({ ffmpeg: { ...nodeFFmpeg, run }, files: { ...files, write } }, memory);

  test.each([
    ['a copy', clip, {}],
    ['an encode', sound, { format: 'mp3' }],
    ['a fit to a target', clip, { targetSizeBytes: 500_000 }],
    ['a picture', picture, { format: 'png' }],
  ])('fails %s by name and leaves no file', async (_, source, output) => {
    const outputDir = tempDir();
    const job = await filling.convert(await jobFor(source, { output }), outputDir, ignore);
    expect(job).toMatchObject({ status: 'failed', error: 'Not enough storage' });
    expect([...readdirSync(outputDir), ...readdirSync(scratchDir)]).toEqual([]);
  });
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

test('sound needs no trial encode', async () => {
  const run = jest.fn();
  const ports = { ffmpeg: { ...nodeFFmpeg, run }, files: createNodeFiles(scratchDir) };
  await createConverter(ports, memory).capabilities('audio');
  expect(run).not.toHaveBeenCalled();
});

test('an unknown failure keeps its log, without the user’s names and tags, and isn’t called damage', async () => {
  const log =
    "Quantum flux in '/home/ada/Holiday plans.wav'\ntitle: Secret song\n/data/ada/scratch: flux\nHoliday plans";
  const broken = createConverter(
    { ffmpeg: { ...nodeFFmpeg, run: async () => ({ exitCode: 1, log }) }, files: createNodeFiles(scratchDir) },
    memory,
  );
  const job = await jobFor(sound, { output: { fileName: 'Holiday plans', metadata: { title: 'Secret song' } } });
  const { failure, error } = await broken.convert(job, tempDir(), ignore);
  expect(failure).toEqual({ code: 'engineFailed', detail: 'Quantum flux in <file>\ntitle: …\n<file> flux\n…' });
  expect(error).not.toContain('damaged');
});

test('a job runs the plan that it is handed', async () => {
  const job = await jobFor(picture, { output: { format: 'jpeg' } });
  const plan = await converter.plan({
    ...job,
    recipe: { ...job.recipe, resolution: { kind: 'shortSide', pixels: 90 } },
  });
  const { outputUri, estimatedBytes } = await converter.convert(job, tempDir(), ignore, undefined, plan);
  expect([(await converter.probe(outputUri)).height, estimatedBytes]).toEqual([90, plan.summary.estimatedBytes]);
});

test.each([
  [{ targetSizeBytes: 1e9 }, { code: 'targetNotSmaller', field: 'size', fix: { size: { bytes: 88_200 } } }],
  [{ targetSizeBytes: 100 }, { code: 'targetTooSmall', field: 'size' }],
  [{ metadata: { location: 'home' } }, { code: 'invalidValue', field: 'tags' }],
  [{ format: 'gif' }, { code: 'wrongKind', field: 'format' }],
])('the refusal of %j names its field', async (output, refusal) => {
  const { source, edit, recipe } = await jobFor(sound, { output });
  expect(prepare(source, edit, recipe, { capabilities: await converter.capabilities('audio') })).toMatchObject({
    refusal,
  });
});
