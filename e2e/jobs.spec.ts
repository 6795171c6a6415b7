import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import {
  button,
  choose,
  convertAndSave,
  fixture,
  openApp,
  openOutputSettings,
  openTab,
  pattern,
  pickFile,
  radio,
  row,
  shown,
} from './app';
import { storedIn } from './judge';

const photo = (name, size = '320x240') => fixture(name, ...pattern(`size=${size}`), '-frames:v', '1');
const back = (page) => button(page, 'Back').click();
const allStored = async (page) =>
  (
    await Promise.all(['imports', 'outputs', 'thumbnails', 'previews', 'scratch'].map((dir) => storedIn(page, dir)))
  ).flat();

test('Home needs no network to convert, and neither Back nor Clear all leaves a file behind', async ({
  page,
  context,
}) => {
  await openApp(page);
  await expect
    .poll(() => page.evaluate(async () => Boolean(await caches.match('/ffmpeg/ffmpeg-core.wasm'))))
    .toBe(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  await pickFile(page, photo('left.png'));
  await button(page, 'Next').click({ trial: true });
  await back(page);
  await expect.poll(() => allStored(page)).toEqual([]);

  await pickFile(page, photo('beach.png'));
  await button(page, 'Next').click();
  expect(ffprobe(await convertAndSave(page)).streams).toMatchObject([{ codec_name: 'mjpeg' }]);
  await button(page, 'Done').click();
  await openTab(page, 'History');
  await button(page, 'Clear all').click();
  await button(page, 'Delete all').click();
  await expect.poll(() => allStored(page)).toEqual([]);
});

test("a photo's Output settings opens while a video converts", async ({ page }) => {
  await openOutputSettings(page, fixture('long.mp4', ...pattern('size=640x360:d=120'), '-preset', 'ultrafast'));
  await choose(page, 'WebM');
  await button(page, 'Convert').click();
  await shown(page, /^[1-9]\d?%$/);
  for (let screens = 3; screens > 0; screens--) await back(page);

  await pickFile(page, photo('beach.tiff'));
  await button(page, 'Next').click();
  await expect(radio(page, 'HEIC')).toBeVisible();
  await back(page).then(() => back(page));
  await shown(page, /^Converting, \d+%$/);
});

test('after a relaunch, Convert again asks for the original by name, once, and Back returns to the Result', async ({
  page,
}) => {
  const original = photo('beach.png');
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Keep history across launches' }).click();
  await openOutputSettings(page, original);
  await choose(page, 'WebP');
  await convertAndSave(page);
  await openApp(page);
  await row(page, 'beach.webp').click();
  await shown(page, /“beach\.png”/);

  await pickFile(page, photo('dunes.png', '160x120'), 'Convert again');
  await shown(page, /That isn’t the original/);
  await pickFile(page, original, 'Convert again');
  await expect(radio(page, 'WebP')).toBeChecked();
  await back(page);
  await button(page, 'Convert again').click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await button(page, 'Next').click();
  expect(await convertAndSave(page)).toMatch(/beach \(2\)\.webp$/);

  await test.step('the Clear all prompt goes with the last entry', async () => {
    await button(page, 'Done').click();
    await openTab(page, 'History');
    await button(page, 'Clear all').click();
    for (const name of ['beach (2).webp', 'beach.webp']) await button(page, `Delete ${name}`).press('Enter');
    await shown(page, 'No conversions yet');
    await expect(button(page, 'Delete all')).toBeHidden();
  });
});
