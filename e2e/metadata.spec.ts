import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { exiftool } from '../test-support/tools';
import { button, convertAndSave, field, fixture, openOutputSettings, pattern, shown, tone } from './app';

test('a photo keeps its folded tags, and its location takes altitude and place names with it', async ({ page }) => {
  const photo = fixture('photo.jpg', ...pattern('s=96x64'), '-frames:v', '1');
  execFileSync('exiftool', [
    ...['-GPSLatitude=48.8', '-GPSLongitude=2.3', '-GPSAltitude=35', '-XMP:City=Paris', '-XMP:Rating=4', '-Make=Maker'],
    ...['-DateTimeOriginal=2024:05:01 13:45:10', '-ISO=200', '-FNumber=2', '-EXIF:Flash#=1', '-LensModel=Glass', photo],
  ]);
  await openOutputSettings(page, photo);
  await shown(page, 'This file says where it was made');
  await expect(field(page, 'Rating')).toBeHidden();
  await page.getByRole('button', { name: /^More tags/ }).click();
  await expect(field(page, 'Altitude (m)')).toHaveValue('35');

  await button(page, 'Remove Location').click();
  await expect(page.getByText('This file says where it was made')).toBeHidden();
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
  await page.getByRole('radio', { name: 'MP3', exact: true }).click();
  await field(page, 'Comment').fill('Zoë said\n"a=b"');
  expect(exiftool(await convertAndSave(page))).toMatchObject({ Comment: 'Zoë said\n"a=b"', PictureType: 3 });
});
