import { execFileSync } from 'node:child_process';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { button, choose, convertAndSave, fixture, importFile, pattern, shown, tone } from './app';

type Point = { x: number; y: number };

const slider = (page: Page, name: string): Locator => page.getByRole('slider', { name, exact: true });

async function centreOf(target: Locator): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The element is not on screen.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function drag(page: Page, from: Point, to: Point): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();
}

/** Taps the track near the value, then steps to it. */
async function setSlider(page: Page, name: string, value: number): Promise<void> {
  const control = slider(page, name);
  const read = async (part: string): Promise<number> => Number(await control.getAttribute(`aria-value${part}`));
  const share = (value - (await read('min'))) / ((await read('max')) - (await read('min')));
  const width = await control.evaluate((element) => element.clientWidth);
  await control.click({ position: { x: 10 + share * (width - 20), y: 22 } });
  for (let now = await read('now'); now !== value; now = await read('now')) {
    await button(page, `${now < value ? 'Increase' : 'Decrease'} ${name.toLowerCase()}`).click();
  }
}

/** The channels that are bright in a picture's average colour. */
function colourOf(path: string): string {
  const rgb = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    path,
    '-s',
    '1x1',
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  ]);
  return ['red', 'green', 'blue'].filter((_, channel) => rgb[channel] > 20).join(' ');
}

async function convertTo(page: Page, format: string): Promise<string> {
  await button(page, 'Next').click();
  await choose(page, format);
  return convertAndSave(page);
}

test('check 10: a trimmed, doubled, mono WAV lasts 5 s', async ({ page }) => {
  await importFile(page, fixture('tone.wav', ...tone(30), '-ac', '2'));
  await expect(page.getByRole('img', { name: 'Waveform' })).toBeVisible();
  await setSlider(page, 'Start', 5000);
  await setSlider(page, 'End', 15_000);
  await setSlider(page, 'Speed', 200);
  await choose(page, 'Mono');
  await shown(page, 'Length of the result: 0:05.0');

  await button(page, 'Play').click();
  await expect(page.getByRole('progressbar', { name: 'Playback position' })).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const { streams, format } = ffprobe(await convertTo(page, 'WAV'));
  expect(streams).toMatchObject([{ channels: 1 }]);
  expect(Math.abs(format.duration - 5)).toBeLessThan(0.05);
});

test('check 12: the still of a GIF at 1 s is one PNG of that frame', async ({ page }) => {
  const blueAtOneSecond = "color=red:s=64x48:r=10:d=2,drawbox=c=blue:t=fill:enable='eq(n,10)'";
  await importFile(page, fixture('blink.gif', '-f', 'lavfi', '-i', blueAtOneSecond));
  await choose(page, 'Still frame');
  await setSlider(page, 'Frame time', 1000);
  const saved = await convertTo(page, 'PNG');
  expect(ffprobe(saved).streams).toMatchObject([{ codec_name: 'png', width: 64, height: 48 }]);
  expect(colourOf(saved)).toBe('blue');
});

test('a dragged crop cuts the rotated picture', async ({ page }) => {
  // A quarter turn takes the blue top right quarter to the bottom right.
  const quarters = 'color=red:s=800x600,drawbox=x=400:y=0:w=400:h=300:c=blue:t=fill';
  await importFile(page, fixture('quarters.png', '-f', 'lavfi', '-i', quarters, '-frames:v', '1'));
  await page.getByRole('switch', { name: 'Crop' }).click();
  await button(page, 'Rotate, 0°').click();
  await shown(page, '600 × 800');

  const corner = slider(page, 'Top left crop corner');
  const [from, far] = [await centreOf(corner), await centreOf(slider(page, 'Bottom right crop corner'))];
  await drag(page, from, { x: from.x + 0.65 * (far.x - from.x), y: from.y + 0.65 * (far.y - from.y) });
  const size = await corner.getAttribute('aria-valuetext');

  const saved = await convertTo(page, 'PNG');
  const [{ width, height }] = ffprobe(saved).streams;
  expect(`${width} by ${height} pixels`).toBe(size);
  expect(height).toBeLessThan(400);
  expect(colourOf(saved)).toBe('blue');
});

test('Play shows a video rotated and trimmed', async ({ page }) => {
  await importFile(page, fixture('clip.mp4', ...pattern('size=320x240:d=6'), ...tone(6)));
  await button(page, 'Rotate, 0°').click();
  await setSlider(page, 'Start', 2000);
  await button(page, 'Play').click();
  const playing = await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video?.currentTime && [video.videoWidth, video.videoHeight, Math.round(video.duration)];
  });
  expect(await playing.jsonValue()).toEqual([240, 320, 4]);
  await expect(button(page, 'Play')).toBeVisible();
});
