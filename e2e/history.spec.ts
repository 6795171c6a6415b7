import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import {
  button,
  choose,
  convertAndSave,
  fillHistory,
  fixture,
  jobKeys,
  openApp,
  openOutputSettings,
  openTab,
  pattern,
  pickFile,
  saveResult,
  shown,
  tone,
} from './app';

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
    await openTab(cleared, 'Home');
    await pickFile(cleared, fixture(name, ...tone(1)));
    await button(cleared, 'Next').click();
    await convertAndSave(cleared);
    await button(cleared, 'Done').click();
  }
  const kept = await relaunch(cleared);
  await expect(entry(kept, 'second')).toBeVisible();
  await entry(kept, 'first').click();
  expect(ffprobe(await saveResult(kept)).streams).toMatchObject([{ codec_name: 'aac' }]);

  await test.step('500 entries draw only what is in view, and clear', async () => {
    await fillHistory(kept, 500);
    const full = await relaunch(kept);
    await expect(entry(full, '(first|second)').nth(5)).toBeVisible();
    expect(await entry(full, '(first|second)').count()).toBeLessThan(50);
    expect(await jobKeys(full)).toHaveLength(500);
    await button(full, 'Clear all').click();
    await button(full, 'Delete all').click();
    await shown(full, 'No conversions yet');
    expect(await jobKeys(full)).toEqual([]);
  });
});

test('a second tab waits, takes nothing from the first, and then opens though its sweep fails', async ({
  page,
  context,
}) => {
  await openOutputSettings(page, fixture('memo.wav', ...tone(1)));
  const second = await context.newPage();
  await openApp(second);
  await shown(second, 'Open in another tab');

  // The imported copy and then the output outlive each load of the second tab.
  await convertAndSave(page);
  await second.reload();
  await shown(second, 'Open in another tab');
  expect(ffprobe(await saveResult(page)).streams).toMatchObject([{ codec_name: 'aac' }]);

  await second.evaluate(() => {
    FileSystemDirectoryHandle.prototype.removeEntry = () =>
      Promise.reject(new DOMException('In use', 'InvalidModificationError'));
  });
  await page.close();
  await openTab(second, 'History');
  await shown(second, 'No conversions yet');
  await expect(second.getByText("History can't be stored")).toHaveCount(0);
});
