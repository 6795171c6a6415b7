import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { exiftool } from '../test-support/tools';
import {
  button,
  choose,
  chooseIn,
  field,
  fixture,
  importFile,
  pattern,
  radio,
  row,
  saveResult,
  shown,
  tone,
} from './app';

const divider = (page) => page.getByRole('slider', { name: 'Before and after divider' });
const position = (page) => page.getByRole('slider', { name: 'Playback position' });
const side = (page, name) => page.getByRole('img', { name, exact: true });

/** The mean difference, from 0 to 255, between what the viewer shows with the divider at one end and at the other. */
async function differenceBetweenSides(page) {
  for (const name of ['Original', 'Result']) await expect(side(page, name)).toBeVisible();
  const shrink = ['-v', 'error', '-i', '-', '-vf', 'scale=24:24:flags=area,format=rgb24', '-f', 'rawvideo', '-'];
  const views = [];
  for (const key of ['Shift+ArrowLeft', 'Shift+ArrowRight']) {
    await divider(page).press(key);
    await divider(page).press(key);
    const input = await page.screenshot({ clip: { x: 40, y: 280, width: 310, height: 240 } });
    views.push(execFileSync('ffmpeg', shrink, { input }));
  }
  return views[0].reduce((sum, value, index) => sum + Math.abs(value - views[1][index]), 0) / views[0].length;
}

test('a clip gets under a named limit, without its location, in seven taps and no scrolling', async ({ page }) => {
  const rawVideo = ['-c:v', 'rawvideo', '-pix_fmt', 'uyvy422', '-vtag', '2vuy'];
  const place = ['-metadata', 'location=+48.8577+002.2950/'];
  const source = fixture('clip.mov', ...pattern('size=640x480:rate=30:d=1.5'), ...tone(1.5), ...rawVideo, ...place);
  expect(statSync(source).size).toBeGreaterThan(25e6);
  expect(JSON.stringify(exiftool(source))).toMatch(/48\.85/);
  const inView = (control) => expect(control).toBeInViewport({ ratio: 1 });

  // Files, and the file itself, are the first two taps, and Save is the seventh.
  await importFile(page, source);
  for (const control of [button(page, 'Next'), radio(page, 'Discord 10 MB'), button(page, 'Remove the location')]) {
    await inView(control);
    await control.click();
  }
  await inView(row(page, 'Sound'));
  await inView(button(page, 'Convert'));
  await button(page, 'Convert').click();
  await inView(button(page, 'Save'));
  const saved = await saveResult(page);

  await shown(page, 'File saved');
  await inView(button(page, 'Convert again'));
  for (const fact of [/^\d+% smaller$/, 'No location', 'MOV → MP4 · H.264', '640 × 480', '1.5 s'])
    await shown(page, fact);
  expect(statSync(saved).size).toBeLessThanOrEqual(10e6);
  expect(JSON.stringify(exiftool(saved))).not.toMatch(/GPS|48\.85/);
});

test('the viewer frames a rotated, cropped and shrunk photo like its original, at any zoom', async ({ page }) => {
  await importFile(page, fixture('photo.png', ...pattern('size=960x720'), '-frames:v', '1'));
  await row(page, 'Rotate').click();
  await button(page, 'Crop').click();
  await choose(page, '1:1');
  await button(page, 'Next').click();
  await chooseIn(page, 'Resolution', '480 × 480');
  await button(page, 'Convert').click();

  const preview = button(page, 'Compare with the original');
  await expect(preview.getByRole('img')).toBeVisible();
  const { width, height } = await preview.boundingBox();
  expect(width / height).toBeCloseTo(1, 1);
  await preview.click();
  await expect.poll(() => differenceBetweenSides(page)).toBeLessThan(4);

  await divider(page).press('Shift+ArrowLeft');
  await divider(page).hover();
  await page.mouse.down();
  await page.mouse.move(78, 400, { steps: 4 });
  await page.mouse.up();
  await expect(divider(page)).toHaveAttribute('aria-valuenow', '20');

  const touch = await page.context().newCDPSession(page);
  const fingers = (apart) => [-1, 1].map((sign) => ({ x: 240, y: 420 + sign * apart }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (const apart of [40, 60, 100, 160]) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await side(page, 'Result').boundingBox()).width).toBeGreaterThan(700);
  expect(await differenceBetweenSides(page)).toBeLessThan(4);

  await page.keyboard.press('Escape');
  await expect(divider(page)).toBeHidden();
});

test('the viewer compares a trimmed clip at the playhead, and plays it', async ({ page }) => {
  const everyFrameItsOwnColour = ['-vf', 'hue=h=n*47', '-preset', 'ultrafast'];
  await importFile(page, fixture('clip.mp4', ...pattern('size=320x240:rate=30:d=4'), ...everyFrameItsOwnColour));
  await field(page, 'Start time').fill('1.25');
  await button(page, 'Next').click();
  for (const rate of ['Original', '10 fps']) {
    await chooseIn(page, 'Frame rate', rate);
    await button(page, 'Convert').click();
    await button(page, 'Compare with the original').click();
    for (let steps = 0; steps < 3; steps++) await position(page).press('Shift+ArrowRight');
    await expect.poll(() => differenceBetweenSides(page)).toBeLessThan(6);

    await button(page, 'Play').click();
    await expect.poll(async () => Number(await position(page).getAttribute('aria-valuenow'))).toBeGreaterThan(50);
    await button(page, 'Close').click();
    await button(page, 'Convert again').click();
  }
});

test('sound switches between the result and the original while it plays, also in a format that the player lacks', async ({
  page,
}) => {
  await page.addInitScript(() => {
    // Stands in for iOS, which can't play Ogg: this browser plays every format that the app writes.
    const createUrl = URL.createObjectURL;
    URL.createObjectURL = (blob) => createUrl(blob.name?.endsWith('.ogg') ? new Blob(['unplayable']) : blob);

    const { play } = HTMLMediaElement.prototype;
    globalThis.played = new Set();
    HTMLMediaElement.prototype.play = function () {
      globalThis.played.add(this);
      return play.call(this);
    };
  });
  const heard = () =>
    page.evaluate(() =>
      [...globalThis.played]
        .filter(({ paused }) => !paused)
        .map(({ duration, currentTime }) => ({ length: Math.round(duration), at: currentTime })),
    );

  await importFile(page, fixture('memo.wav', ...tone(60), '-ar', '8000'));
  await field(page, 'Start time').fill('20');
  await button(page, 'Next').click();
  await choose(page, 'MP3');
  await button(page, 'Convert').click();
  await expect(position(page)).toBeVisible();
  await button(page, 'Play').click();
  await expect.poll(async () => (await heard())[0]?.at).toBeGreaterThan(1);
  await choose(page, 'Original');
  await expect.poll(heard).toMatchObject([{ length: 60 }]);
  const [original] = await heard();
  expect(original.at).toBeGreaterThan(20.5);
  await choose(page, 'Result');
  await expect.poll(heard).toMatchObject([{ length: 40 }]);
  expect((await heard())[0].at).toBeGreaterThan(original.at - 20.5);

  await button(page, 'Convert again').click();
  await expect.poll(heard).toEqual([]);
  await choose(page, 'Ogg Vorbis');
  await button(page, 'Convert').click();
  await button(page, 'Play').click();
  await expect.poll(async () => (await heard())[0]?.at).toBeGreaterThan(0.5);
});
