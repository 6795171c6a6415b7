import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { exiftool } from '../test-support/tools';
import {
  button,
  choose,
  convertAndSave,
  field,
  fixture,
  openOutputSettings,
  openRow,
  openTab,
  pattern,
  shown,
  tone,
} from './app';

test('a photo keeps its folded tags, and its location takes altitude and place names with it', async ({ page }) => {
  const photo = fixture('photo.jpg', ...pattern('s=96x64'), '-frames:v', '1');
  execFileSync('exiftool', [
    ...['-GPSLatitude=48.8', '-GPSLongitude=2.3', '-GPSAltitude=35', '-XMP:City=Paris', '-XMP:Rating=4', '-Make=Maker'],
    ...['-DateTimeOriginal=2024:05:01 13:45:10', '-ISO=200', '-FNumber=2', '-EXIF:Flash#=1', '-LensModel=Glass', photo],
  ]);
  await openOutputSettings(page, photo);
  await shown(page, 'Includes a location');
  await openRow(page, 'Metadata');
  await expect(field(page, 'Rating')).toBeHidden();
  await openRow(page, 'More tags');
  await expect(field(page, 'Altitude (m)')).toHaveValue('35');

  await button(page, 'Remove Location').click();
  await shown(page, 'No location');
  await field(page, 'Date').fill('01/02/2024');
  await shown(page, 'Write 2024-02-01 or 2024-01-02');
  await expect(button(page, 'Convert')).toBeDisabled();
  await field(page, 'Date').fill('1 Feb 2024 3:30 pm');

  const tags = exiftool(await convertAndSave(page));
  expect(tags).toMatchObject({ DateTimeOriginal: '2024:02:01 15:30:00', Rating: 4, Flash: 1, LensModel: 'Glass' });
  expect(Object.keys(tags).join()).not.toMatch(/GPS|City/);
});

test('a song keeps its cover, and an MP3 gets its comment in the standard frame', async ({ page }) => {
  const cover = fixture('cover.jpg', ...pattern('s=64x64'), '-frames:v', '1');
  const tracks = ['-map', '0', '-map', '1', '-c:v', 'copy', '-disposition:v', 'attached_pic'];
  await openOutputSettings(page, fixture('song.flac', ...tone(1), '-i', cover, ...tracks, '-metadata', 'comment=Old'));
  await choose(page, 'MP3');
  await openRow(page, 'Metadata');
  await field(page, 'Comment').fill('Zoë said\n"a=b"');
  expect(exiftool(await convertAndSave(page))).toMatchObject({ Comment: 'Zoë said\n"a=b"', PictureType: 3 });
});

test('Convert again brings back no tag that "Remove metadata by default" now removes', async ({ page }) => {
  const photo = fixture('photo.jpg', ...pattern('s=96x64'), '-frames:v', '1');
  const tags = ['-GPSLatitude*=48.8', '-GPSLongitude*=2.3', '-Make=Maker', '-DateTimeOriginal=2024:05:01 13:45:10'];
  execFileSync('exiftool', [...tags, photo]);
  await openOutputSettings(page, photo);
  expect(exiftool(await convertAndSave(page))).toMatchObject({ GPSLatitude: 48.8, Make: 'Maker' });
  await shown(page, 'Includes a location');

  await button(page, 'Done').click();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Remove metadata by default' }).click();
  await openTab(page, 'Home');
  await page.getByRole('button', { name: /^photo\.jpg/ }).click();
  await button(page, 'Convert again').click();
  expect(Object.keys(exiftool(await convertAndSave(page))).join()).not.toMatch(/GPS|Make|DateTimeOriginal/);
  await shown(page, 'No location');
});

test('a location removed from a clip stays out of the sound extracted after Convert again', async ({ page }) => {
  const place = ['-metadata', 'location=+48.8577+002.2950/'];
  await openOutputSettings(page, fixture('clip.mp4', ...pattern('s=96x64:d=1'), ...tone(1), ...place));
  await shown(page, 'Includes a location');
  await button(page, 'Remove all').click();
  await convertAndSave(page);
  await button(page, 'Convert again').click();
  await page.getByRole('button', { name: /^Edit clip/ }).click();
  await page.getByRole('switch', { name: 'Extract audio' }).click();
  await button(page, 'Next').click();
  const saved = await convertAndSave(page);
  expect(saved).toMatch(/\.m4a$/);
  expect(JSON.stringify(exiftool(saved))).not.toMatch(/GPS|48\.85/);
});
