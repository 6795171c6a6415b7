import '../../test-support/phone-mocks';

import { copyFileSync, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNodeFiles } from '@/platform/node/files';
import { pickMedia } from '@/platform/pick';
import { useDraft } from '@/stores/draft';
import { useSettings } from '@/stores/settings';

import { converter as realConverter, exiftool, ffmpeg, scratchDir, tempDir } from '../../test-support/engine';
// What the stores and the converter of commit 2dfdfff wrote, until it was killed during its fourth job. Never edit it.
import left from '../../test-support/records/0.2.0.json';
import { converter, ports, storage } from '../../test-support/scripted-device';
import { isActive, reopenJob, retryJob, startJob } from '.';
import { allJobs, findJob, until } from './entries';
import { restore } from './launch';

const entry = (name) => allJobs().findLast(({ source }) => source.name === name);
let originals;

async function endOf(id) {
  await until(() => !isActive(findJob(id)));
  expect(findJob(id).error).toBeUndefined();
  return findJob(id).outputUri;
}

async function convertAgain(job) {
  expect(await reopenJob(job, job.sourceCopy === 'gone')).toBe(true);
  const { source, edit, forms, tags } = useDraft.getState();
  return endOf(startJob({ source, edit, recipe: { ...Object.values(forms)[0].recipe, tags } }));
}

beforeEach(async () => {
  const root = tempDir();
  originals = `${root}/originals`;
  for (const [dir, files] of Object.entries({
    imports: left.imports,
    outputs: left.outputs,
    originals: left.imports,
  })) {
    mkdirSync(`${root}/${dir}`);
    for (const [name, base64] of Object.entries(files)) writeFileSync(`${root}/${dir}/${name}`, base64, 'base64');
  }
  for (const dir of ['imports', 'outputs', 'thumbnails']) storage[`${dir}Dir`] = `${root}/${dir}`;
  Object.assign(storage, { temporaryDirs: [], listDir: async (dir) => readdirSync(dir) });
  Object.assign(ports, { files: createNodeFiles(scratchDir) });
  Object.assign(converter, realConverter);
  await AsyncStorage.multiSet(Object.entries(left.storage).map(([key, value]) => [key, JSON.stringify(value)]));
  await restore();
});

test('settings, History and outputs open whole', () => {
  const { settings, ...records } = left.storage;
  expect(useSettings.getState()).toEqual(settings.settings);
  const shown = ({ id, createdAt, status, error, edit, output, outputSizeBytes, source }) => [
    ...[id, createdAt, edit, output, outputSizeBytes, source.name, source.sizeBytes],
    ...(status === 'running' ? ['failed', 'Interrupted — tap Retry'] : [status, error]),
  ];
  expect(allJobs().map(shown).reverse()).toEqual(Object.values(records).map(({ job }) => shown(job)));
  expect(allJobs().filter(({ outputUri }) => existsSync(outputUri))).toHaveLength(2);
});

test('Retry completes the killed job: its crop holds the same pixels inside the aperture, and its tags stay out', async () => {
  retryJob(entry('clip.mov').id);
  const path = await endOf(entry('clip.mov').id);
  const tags = exiftool(path);
  expect([tags.ImageSize, tags.Title, JSON.stringify(tags).includes('48.85')]).toEqual(['32 32', undefined, false]);
  // The crop was a red square on blue.
  const stats = ffmpeg('-i', path, '-vf', 'signalstats,metadata=print:file=-', '-frames:v', '1', '-f', 'null', '-');
  expect(Number(/VMIN=(\d+)/.exec(stats)[1])).toBeGreaterThan(200);
});

test('Retry of a failed job prepares it again', async () => {
  retryJob(entry('memo.mp3').id);
  await until(() => !isActive(entry('memo.mp3')));
  expect(entry('memo.mp3').failure.code).toBe('targetTooSmall');
});

test('Convert again knows a picked original, keeps the edits and brings back no tag', async () => {
  const job = entry('photo.jpg');
  const saveAs = async (path) => copyFileSync(job.source.uri.replace(storage.importsDir, originals), path);
  pickMedia.mockResolvedValueOnce({ files: [{ name: 'renamed.jpg', saveAs }] });
  const tags = exiftool(await convertAgain(job));
  expect(tags).toMatchObject({ ImageSize: '24 32', Artist: 'Ann', Model: 'Two' });
  expect([tags.GPSLatitude, tags.SubjectDistanceRange]).toEqual([undefined, undefined]);
});

test('Convert again opens a pasted original without asking', async () => {
  expect(exiftool(await convertAgain(entry('Pasted image.png')))).toMatchObject({
    MIMEType: 'image/webp',
    ImageSize: '32 24',
  });
});
