import { execFileSync } from 'node:child_process';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import {
  button,
  choose,
  field,
  fixture,
  importFile,
  openApp,
  openOutputSettings,
  openTab,
  pattern,
  shown,
  tone,
} from './app';

const MIN_TARGET = 44;
const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'slider', 'textbox', 'combobox'] as const;

async function faultyControls(page) {
  const faults = [];
  for (const role of ROLES) {
    const controls = page.getByRole(role);
    const unnamed = (await controls.count()) - (await page.getByRole(role, { name: /\w/ }).count());
    if (unnamed > 0) faults.push(`${unnamed} ${role} without a name`);
    const sizes = await controls.evaluateAll((all) =>
      all.map((each) => [each.offsetWidth, each.offsetHeight, each.ariaLabel ?? each.textContent]),
    );
    faults.push(...sizes.filter(([width, height]) => Math.min(width, height) < MIN_TARGET).map(String));
  }
  return faults;
}

async function audit(page, state) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Polled, because a pressed control is still fading back in.
    const seriousFaults = async () =>
      (await new AxeBuilder({ page }).analyze()).violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    await expect.soft.poll(seriousFaults, { message: `${state}, ${colorScheme}`, timeout: 15_000 }).toEqual([]);
  }
  expect.soft(await faultyControls(page), state).toEqual([]);
}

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
  await page.getByRole('switch', { name: 'Crop' }).click();
  await expect(page.getByRole('slider')).toHaveCount(4);
  await audit(page, 'Editor');
  await button(page, 'Next').click();
  await choose(page, 'Custom');
  await field(page, 'File name').fill('a/b');
  await audit(page, 'Output settings');
  await field(page, 'File name').fill('small');
  await button(page, 'Convert').click();
  await expect(page.getByRole('img', { name: /small/ })).toBeVisible();
  await audit(page, 'Result');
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
  await importFile(page, fixture('long.mp4', ...pattern('size=640x360:d=90'), ...tone(90), '-preset', 'ultrafast'));
  await expect(field(page, 'Start time')).toBeVisible();
  await audit(page, 'Editor');
  await button(page, 'Next').click();
  await choose(page, 'WebM');
  await button(page, 'Bitrate, Auto').click();
  await field(page, 'Target size').fill('1');
  await audit(page, 'Output settings');
  await choose(page, 'None');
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
  await expect(page.getByRole('progressbar', { name: 'Playback position' })).toBeVisible();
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
