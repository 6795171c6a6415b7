import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import {
  button,
  choose,
  convertAndSave,
  fixture,
  openApp,
  openOutputSettings,
  pattern,
  saveResult,
  shown,
  tone,
} from './app';

const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(name) }).click();
const entry = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).filter({ visible: true });

async function relaunch(page) {
  const context = page.context();
  await page.close();
  const reopened = await context.newPage();
  await openApp(reopened);
  await openTab(reopened, 'History');
  return reopened;
}

test('check 8: a killed job shows as interrupted, and Retry completes it', async ({ page }) => {
  await openOutputSettings(page, fixture('long.mp4', ...pattern('size=640x360:d=20'), '-preset', 'ultrafast'));
  await choose(page, 'WebM');
  await button(page, 'Convert').click();
  await shown(page, /^[1-9]\d?%$/);

  const reopened = await relaunch(page);
  await shown(reopened, 'Interrupted — tap Retry');
  await entry(reopened, 'long').click();
  await button(reopened, 'Retry').click();
  await expect(button(reopened, 'Retry')).toBeHidden();
  const { streams, format } = ffprobe(await saveResult(reopened));
  expect(streams).toMatchObject([{ codec_name: 'vp9' }]);
  expect(Math.abs(format.duration - 20)).toBeLessThan(0.2);
});

test('check 9: History is cleared at launch unless it is kept', async ({ page }) => {
  await openOutputSettings(page, fixture('first.wav', ...tone(1)));
  await convertAndSave(page);
  const cleared = await relaunch(page);
  await shown(cleared, 'No conversions yet');

  await openTab(cleared, 'Settings');
  await cleared.getByRole('switch', { name: 'Keep history across launches' }).click();
  for (const name of ['first.wav', 'second.wav']) {
    await openOutputSettings(cleared, fixture(name, ...tone(1)));
    await convertAndSave(cleared);
  }
  const kept = await relaunch(cleared);
  await expect(entry(kept, 'second')).toBeVisible();
  await entry(kept, 'first').click();
  expect(ffprobe(await saveResult(kept)).streams).toMatchObject([{ codec_name: 'aac' }]);
});
