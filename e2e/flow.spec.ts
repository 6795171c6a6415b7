import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { exiftool, ffprobe } from '../test-support/tools';
import {
  button,
  choose,
  convertAndSave,
  field,
  fixture,
  importFile,
  openApp,
  openOutputSettings,
  pattern,
  pickFile,
  shown,
  tone,
} from './app';

const extractAudio = (page) => page.getByRole('switch', { name: 'Extract audio' });
const smallJpeg = () => fixture('photo.jpg', ...pattern('size=320x240'), '-frames:v', '1');

test('check 1: History starts empty', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: /History/ }).click();
  await shown(page, 'No conversions yet');
});

test('checks 5 and 6: only a video with sound has Extract audio, which keeps the duration', async ({ page }) => {
  await importFile(page, fixture('silent.mp4', ...pattern('size=320x240:d=1')));
  await expect(button(page, 'Next')).toBeVisible();
  await expect(extractAudio(page)).toHaveCount(0);

  await button(page, 'Back').click();
  await pickFile(page, fixture('clip.mp4', ...pattern('size=320x240:d=3'), ...tone(3)));
  await extractAudio(page).click();
  await button(page, 'Next').click();
  await choose(page, 'M4A');
  const saved = await convertAndSave(page);
  const { streams, format } = ffprobe(saved);
  expect(saved).toMatch(/\.m4a$/);
  expect(streams).toMatchObject([{ codec_type: 'audio' }]);
  expect(Math.abs(format.duration - 3)).toBeLessThan(0.1);
});

test('checks 7 and 11: an invalid name disables Convert, and Remove all leaves no location or device', async ({
  page,
}) => {
  const source = smallJpeg();
  const place = ['-GPSLatitude=48.85', '-GPSLatitudeRef=N', '-GPSLongitude=2.29', '-GPSLongitudeRef=E'];
  execFileSync('exiftool', ['-overwrite_original', ...place, '-Make=Acme', '-Model=One', source]);
  await openOutputSettings(page, source);
  await field(page, 'File name').fill('a/b');
  await shown(page, /can’t contain/);
  await expect(button(page, 'Convert')).toBeDisabled();

  await field(page, 'File name').fill('ab');
  await button(page, 'Remove all').click();
  const tags = Object.keys(exiftool(await convertAndSave(page)));
  expect(tags).toContain('ImageWidth');
  expect(tags.filter((tag) => /^(GPS|Make$|Model$)/.test(tag))).toEqual([]);
});

test('text is refused in plain words, a photo converts, and no other origin is asked anything', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const notes = test.info().outputPath('notes.mp4');
  writeFileSync(notes, 'These are notes, not a video.');
  await importFile(page, notes);
  await shown(page, /Text files can't be read/);

  await pickFile(page, smallJpeg());
  await button(page, 'Next').click();
  await choose(page, 'PNG');
  await convertAndSave(page);
  origins.delete('null'); // data: URLs
  expect([...origins]).toEqual([baseURL]);
});
