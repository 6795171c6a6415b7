import { readFileSync, statSync, truncateSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { exiftool, ffprobe } from '../test-support/tools';
import { button, choose, field, fixture, importFile, openApp, openTab, pattern, row, shown, tone } from './app';
import { audit } from './audit';
import { saveAll } from './batch-steps';
import { difference, storedIn } from './judge';

const noisy = (options) => pattern(`${options},noise=alls=20:allf=t`);
const photo = (name) => fixture(name, ...noisy('size=640x480'), '-frames:v', '1');
const clip = (name, seconds, ...args) =>
  fixture(name, ...noisy(`size=320x240:d=${seconds}`), '-preset', 'ultrafast', ...args);

test('a mixed batch with a damaged file holds a total, saves one ZIP, and is one entry in History', async ({
  page,
}) => {
  const [picture, cut] = [photo('été.png'), clip('cut.mp4', 1)];
  truncateSync(cut, 5000);
  const located = clip('clip.mp4', 2, '-metadata', 'location=+48.8500+002.3500/');
  await importFile(page, [picture, photo('unwanted.png'), located, fixture('memo.wav', ...tone(2)), cut]);
  await shown(page, /This file is incomplete/);
  await row(page, '4 files').click();
  await button(page, 'Take out unwanted.png').click();
  await button(page, 'Remove the location').click();
  await choose(page, 'Fit all in');
  await field(page, 'Target size').fill('1 KB');
  await shown(page, /That target is too small/);
  await expect(button(page, 'Convert')).toBeDisabled();
  await field(page, 'Target size').fill('150 KB');
  await choose(page, 'MP3');
  await audit(page, 'Output settings of a batch');
  await button(page, 'Convert').click();

  const saved = await saveAll(page);
  const codecs = Object.entries(saved).map(([name, path]) => `${name} ${ffprobe(path).streams[0].codec_name}`);
  expect(codecs).toEqual(['clip.mp4 h264', 'memo.mp3 mp3', 'été.jpg mjpeg']);
  const total = Object.values(saved).reduce((bytes, path) => bytes + statSync(path).size, 0);
  expect(total).toBeLessThanOrEqual(150_000);
  expect(total).toBeGreaterThan(120_000);
  expect(difference(picture, saved['été.jpg'])).toBeLessThan(4);
  expect(JSON.stringify(exiftool(saved['clip.mp4']))).not.toContain('48.85');
  await shown(page, /3 of 4 converted/);
  await audit(page, 'A finished batch');

  await button(page, 'Done').click();
  await openTab(page, 'History');
  await row(page, '4 files').click();
  await row(page, 'été.jpg').click();
  await expect(button(page, 'Save')).toBeVisible();
  expect(await storedIn(page, 'imports')).toHaveLength(3);
});

test('after a reload with history off, Retry converts only what a batch has left', async ({ page }) => {
  await importFile(page, [clip('clip.mp4', 10), photo('a.png'), photo('b.png')]);
  await choose(page, 'WebM');
  await button(page, 'Convert').click();
  // Checked at each frame, so that the video can't finish first.
  await page.waitForFunction(() => document.body.innerText.includes('2 of 3 converted'));
  await page.reload();

  await shown(page, 'Interrupted — tap Retry');
  expect(await storedIn(page, 'imports')).toHaveLength(1);
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toBeHidden();
  const saved = await saveAll(page);
  expect(Object.keys(saved)).toEqual(['a.jpg', 'b.jpg', 'clip.webm']);
  expect(Number(ffprobe(saved['clip.webm']).format.duration)).toBeCloseTo(10, 0);
});

test('files dropped on Home take the road of a pick', async ({ page }) => {
  const bytes = [...readFileSync(fixture('dot.png', ...pattern('size=32x24'), '-frames:v', '1'))];
  async function drop(...names) {
    const dataTransfer = await page.evaluateHandle(
      ([content, all]) => {
        const transfer = new DataTransfer();
        all.forEach((name) => transfer.items.add(new File([new Uint8Array(content)], name)));
        return transfer;
      },
      [bytes, names],
    );
    // A browser repeats this event for as long as the files are held over the page.
    await expect(async () => {
      await button(page, 'Files').dispatchEvent('dragover', { dataTransfer });
      await expect(page.getByText('Drop the files')).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 60_000 });
    await button(page, 'Files').dispatchEvent('drop', { dataTransfer });
  }

  await openApp(page);
  await drop('a.png');
  await expect(button(page, 'Next')).toBeVisible();
  await button(page, 'Back').click();
  await drop('a.png', 'b.png');
  await expect(row(page, '2 files')).toBeVisible();
  await page.goBack();
  await expect.poll(() => storedIn(page, 'imports')).toEqual([]);
});
