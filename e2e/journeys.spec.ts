import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import {
  button,
  choose,
  convertAndSave,
  field,
  fixture,
  importFile,
  longClip,
  openApp,
  openOutputSettings,
  openTab,
  pattern,
  radio,
  row,
  saveResult,
  setTarget,
  shown,
  tone,
} from './app';

const photo = () => fixture('photo.jpg', ...pattern('size=1200x900'), '-vf', 'noise=alls=30', '-frames:v', '1');
const clip = (seconds) => fixture('clip.mp4', ...pattern(`size=640x360:d=${seconds}`), '-preset', 'ultrafast');
const entries = (page) => page.getByRole('button', { name: /→/ });

async function expectBeneath(upper, lower) {
  await expect(lower).toBeVisible();
  const [above, below] = [await upper.boundingBox(), await lower.boundingBox()];
  expect(below.y - above.y - above.height).toBeGreaterThanOrEqual(0);
  expect(below.y - above.y - above.height).toBeLessThan(24);
}

test('the first screen does not wait for the engine', async ({ page, context }) => {
  await context.route(/\/(engine|ffmpeg)\//, () => {});
  await openApp(page);
  await expect(button(page, 'Files')).toBeEnabled();
  await openTab(page, 'Settings');
  await expect(page.getByRole('combobox', { name: 'Videos' })).toBeVisible();
});

test('the plan, or why a target is impossible, is directly beneath the field', async ({ page }) => {
  await openOutputSettings(page, clip(10));
  const target = field(page, 'Target size');
  await setTarget(page, '0.5');
  await expectBeneath(target, page.getByText(/^About \d+ KB · \d+p · /));
  for (const [text, reason] of [
    ['0.001', /smallest size possible/],
    ['900', /smaller than the original/],
  ]) {
    await target.fill(text);
    await expectBeneath(target, page.getByText(reason));
    await expect(button(page, 'Convert')).toBeDisabled();
  }
});

test('edits and settings survive going back and forth, also with the browser’s buttons', async ({ page }) => {
  await importFile(page, photo());
  await button(page, 'Rotate, 0°').click();
  await button(page, 'Next').click();
  await choose(page, 'WebP');
  await setTarget(page, '0.05');
  await page.goBack();
  await expect(button(page, 'Rotate, 90°')).toBeVisible();
  await page.goForward();
  await expect(radio(page, 'WebP')).toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Next').click();

  const saved = await convertAndSave(page);
  const [{ codec_name, width, height }] = ffprobe(saved).streams;
  expect([codec_name, width < height, statSync(saved).size <= 50_000]).toEqual(['webp', true, true]);

  await page.goBack();
  await expect(field(page, 'Target size')).toHaveValue('0.05');
  await page.goForward();
  await button(page, 'Convert again').click();
  await expect(page).toHaveURL(/output/);
  await button(page, 'Back').click();
  await button(page, 'Convert again').click();
  await choose(page, 'PNG');
  expect(await convertAndSave(page)).toMatch(/\.png$/);
  await button(page, 'Done').click();
  await expect(entries(page)).toHaveCount(2);
});

test('a double tap is one action, whatever comes to lie under the finger', async ({ page }) => {
  const doubleTap = (control) => control.dblclick({ delay: 60 });
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  const source = photo();
  execFileSync('exiftool', ['-Make=Acme', '-Model=One', source]);

  await importFile(page, source);
  await doubleTap(row(page, 'Rotate'));
  await expect(button(page, 'Rotate, 180°')).toBeVisible();
  await doubleTap(button(page, 'Next'));
  await doubleTap(row(page, 'Metadata'));
  await doubleTap(button(page, 'Remove Camera make'));
  await expect(button(page, 'Restore Camera make')).toBeVisible();
  await expect(field(page, 'Camera model')).toHaveValue('One');
  await doubleTap(button(page, 'Convert'));
  await doubleTap(button(page, 'Save'));
  await doubleTap(button(page, 'Convert again'));
  await expect(radio(page, 'Same quality')).toBeChecked();
  await doubleTap(button(page, 'Back'));
  await button(page, 'Done').click();
  await expect(entries(page)).toHaveCount(1);
  expect(downloads).toEqual(['photo.jpg']);
});

test('a job that was left running is found on Home, and after Cancel converts with other settings', async ({
  page,
}) => {
  await openOutputSettings(page, longClip());
  await choose(page, 'WebM');
  await button(page, 'Convert').click();
  await shown(page, /(seconds|minutes?) left$/);
  await expect(page.getByRole('img', { name: 'Thumbnail' })).toBeVisible();
  for (let screens = 0; screens < 3; screens++) await button(page, 'Back').click();
  await entries(page).click();
  await button(page, 'Cancel').click();
  await button(page, 'Change settings').click();
  await expect(radio(page, 'WebM')).toBeChecked();
  await page.getByRole('button', { name: /^Edit long/ }).click();
  await expect(field(page, 'End time')).toHaveValue(/^2:00/);
  await button(page, 'Next').click();
  await choose(page, 'MOV');
  expect(ffprobe(await convertAndSave(page)).streams[0]).toMatchObject({ codec_name: 'h264', width: 640 });
});

test('a reload at any stage leaves a way forward', async ({ page }) => {
  await openOutputSettings(page, photo());
  await page.reload();
  await expect(button(page, 'Files')).toBeVisible();

  await openOutputSettings(page, fixture('memo.wav', ...tone(1)));
  await convertAndSave(page);
  await page.reload();
  await button(page, 'Go to Home').click();

  await openOutputSettings(page, longClip());
  await choose(page, 'WebM');
  await button(page, 'Convert').click();
  await shown(page, /^\d+%$/);
  await page.reload();
  await shown(page, 'Interrupted — tap Retry');
  await button(page, 'Change settings').click();
  await choose(page, 'MOV');
  expect(await convertAndSave(page)).toMatch(/\.mov$/);
});

test('Settings choose the next conversion’s format, also after a relaunch', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('combobox', { name: 'Audio' }).selectOption('MP3');
  await openOutputSettings(page, fixture('memo.wav', ...tone(1)));
  await expect(radio(page, 'MP3')).toBeChecked();
});

test('a result can be renamed, swiped away and cleared', async ({ page }) => {
  await openOutputSettings(page, fixture('memo.wav', ...tone(1)));
  await convertAndSave(page);
  await button(page, 'Convert again').click();
  await field(page, 'File name').fill('w'.repeat(100));
  await convertAndSave(page);
  await button(page, 'Rename').scrollIntoViewIfNeeded();
  expect((await button(page, 'Rename').boundingBox()).x).toBeLessThan(300);
  await button(page, 'Rename').click();
  await field(page, 'File name').fill('memo');
  await page.keyboard.press('Enter');
  expect(await saveResult(page)).toMatch(/memo \(2\)\.m4a$/);

  await button(page, 'Done').click();
  await openTab(page, 'History');
  const { x, y, width } = await entries(page).first().boundingBox();
  await page.mouse.move(x + width - 40, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Delete memo (2).m4a').click();
  await expect(entries(page)).toHaveCount(1);
  await button(page, 'Clear all').click();
  await button(page, 'Delete all').click();
  await shown(page, 'No conversions yet');
});
