import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import {
  button,
  choose,
  chooseIn,
  field,
  fixture,
  importFile,
  longClip,
  openApp,
  openOutputSettings,
  openRow,
  openTab,
  pattern,
  setTarget,
  shown,
  tone,
} from './app';
import { audit } from './audit';

function taggedPhoto() {
  const path = fixture('photo.jpg', ...pattern('size=640x480'), '-frames:v', '1');
  execFileSync('exiftool', ['-overwrite_original', '-GPSLatitude*=48.85', '-GPSLongitude*=2.29', '-Make=Acme', path]);
  return path;
}

test('the tabs and the Link sheet are accessible', async ({ page }) => {
  await openApp(page);
  await expect(button(page, 'Link')).toBeVisible();
  await audit(page, 'Home');
  await openTab(page, 'History');
  await audit(page, 'empty History');
  await openTab(page, 'Settings');
  await audit(page, 'Settings');
  await openTab(page, 'Home');
  await button(page, 'Link').click();
  await button(page, 'Download').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await audit(page, 'Link sheet');
});

test('every step of converting a photo is accessible', async ({ page }) => {
  await importFile(page, taggedPhoto());
  await button(page, 'Crop').click();
  await expect(page.getByRole('slider')).toHaveCount(9);
  await audit(page, 'Editor');
  await button(page, 'Next').click();
  await chooseIn(page, 'Resolution', 'Custom');
  await openRow(page, 'Quality');
  await openRow(page, 'Metadata');
  await button(page, 'Remove Camera make').click();
  await field(page, 'File name').fill('a/b');
  await audit(page, 'Output settings');
  await field(page, 'File name').fill('small');
  await button(page, 'Convert').click();
  await expect(page.getByRole('img', { name: /small/ })).toBeVisible();
  await audit(page, 'Result');
  await button(page, 'Compare with the original').click();
  await expect(page.getByRole('img', { name: 'Original' })).toBeVisible();
  await audit(page, 'Viewer');
  await button(page, 'Close').click();
  await button(page, 'Rename').click();
  await audit(page, 'Rename');
  await button(page, 'Done').click();
  await audit(page, 'Home with a result');
  await openTab(page, 'History');
  await button(page, 'Clear all').click();
  await audit(page, 'History');
  await page.goto('/result?id=gone');
  await shown(page, 'File no longer available');
  await audit(page, 'a missing result');
});

test('every step of converting a video is accessible', async ({ page }) => {
  await importFile(page, longClip());
  await expect(field(page, 'Start time')).toBeVisible();
  await audit(page, 'Editor');
  await button(page, 'Next').click();
  await choose(page, 'WebM');
  await openRow(page, 'Sound');
  await expect(page.getByRole('radiogroup', { name: 'Channels' })).toBeInViewport();
  await setTarget(page, '900');
  await audit(page, 'Output settings');
  await choose(page, 'Same quality');
  await button(page, 'Convert').click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await audit(page, 'Progress');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await audit(page, 'Cancelled');
});

test('the sound and GIF tools are accessible', async ({ page }) => {
  await importFile(page, fixture('blink.gif', ...pattern('size=64x48:r=10:d=2')));
  await choose(page, 'Still frame');
  await audit(page, 'GIF Editor');
  await importFile(page, fixture('tone.wav', ...tone(2)));
  await expect(page.getByRole('img', { name: 'Waveform' })).toBeVisible();
  await audit(page, 'audio Editor');
  await button(page, 'Next').click();
  await button(page, 'Convert').click();
  await expect(page.getByRole('slider', { name: 'Playback position' })).toBeVisible();
  await audit(page, 'audio Result');
});

test('a field and its error stay in view when a keyboard takes half the screen', async ({ page }) => {
  const openKeyboard = () => page.setViewportSize({ width: 375, height: 400 });
  const closeKeyboard = () => page.setViewportSize({ width: 375, height: 667 });
  const expectClear = async (name, error) => {
    await expect(field(page, name)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(error)).toBeInViewport({ ratio: 1 });
  };

  await closeKeyboard();
  await openOutputSettings(page, taggedPhoto());
  await field(page, 'File name').click();
  await openKeyboard();
  await page.keyboard.type('/');
  await expectClear('File name', /can’t contain/);
  await page.keyboard.press('Backspace');

  await closeKeyboard();
  await button(page, 'Convert').click();
  await button(page, 'Rename').click();
  await openKeyboard();
  await page.keyboard.type('/');
  await expectClear('File name', /can’t contain/);
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
});
