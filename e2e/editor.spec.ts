import { execFileSync, spawnSync } from 'node:child_process';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { button, choose, convertAndSave, field, fixture, importFile, pattern, shown, tone } from './app';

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

async function touchDrag(page: Page, from: Point, to: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  for (let step = 1; step <= 8; step++) {
    await touch('touchMove', { x: from.x + ((to.x - from.x) * step) / 8, y: from.y + ((to.y - from.y) * step) / 8 });
  }
  await touch('touchEnd');
}

const valueOf = async (control: Locator): Promise<number> => Number(await control.getAttribute('aria-valuenow'));

async function stepTo(control: Locator, value: number): Promise<void> {
  for (let now = await valueOf(control); now !== value; now = await valueOf(control)) {
    await control.press(now < value ? 'ArrowRight' : 'ArrowLeft');
  }
}

function peakDb(path: string): number {
  const { stderr } = spawnSync('ffmpeg', ['-i', path, '-af', 'volumedetect', '-f', 'null', '-'], { encoding: 'utf8' });
  return Number(/max_volume: (\S+)/.exec(stderr)[1]);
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
  await field(page, 'Start time').fill('5');
  await field(page, 'End time').fill('0:15');
  await stepTo(slider(page, 'Speed'), 200);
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
  await stepTo(slider(page, 'Frame time'), 1000);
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
  const dragged = await valueOf(corner);
  await corner.press('ArrowRight');
  expect(await valueOf(corner)).toBeLessThan(dragged);
  const size = await corner.getAttribute('aria-valuetext');

  await button(page, 'Preview').click();
  await expect(corner).toBeHidden();
  const preview = page.getByRole('img', { name: 'Preview of the rotation and crop' });
  const path = test.info().outputPath('preview.png');
  await expect.poll(() => preview.screenshot({ path }).then(() => colourOf(path))).toBe('blue');

  const saved = await convertTo(page, 'PNG');
  const [{ width, height }] = ffprobe(saved).streams;
  expect(`${width} by ${height} pixels`).toBe(size);
  expect(height).toBeLessThan(400);
  expect(colourOf(saved)).toBe('blue');
});

test('Play shows a video rotated and trimmed', async ({ page }) => {
  await importFile(page, fixture('clip.mp4', ...pattern('size=320x240:d=6'), ...tone(6)));
  await button(page, 'Rotate, 0°').click();
  await stepTo(slider(page, 'Start'), 2000);
  await button(page, 'Play').click();
  const playing = await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video?.currentTime && [video.videoWidth, video.videoHeight, Math.round(video.duration)];
  });
  expect(await playing.jsonValue()).toEqual([240, 320, 4]);
  await expect(button(page, 'Play')).toBeVisible();
});

test.describe(() => {
  test.use({ hasTouch: true });

  test('trim handles follow a finger and a mouse, and never cross', async ({ page }) => {
    await importFile(page, fixture('tone.wav', ...tone(30)));
    const [start, end] = [slider(page, 'Start'), slider(page, 'End')];
    const waveform = await page.getByRole('img', { name: 'Waveform' }).boundingBox();
    const move = async (dragWith, handle, seconds) => {
      const from = await centreOf(handle);
      await dragWith(page, from, { ...from, x: from.x + (seconds / 30) * waveform.width });
    };

    await move(touchDrag, start, 5);
    await move(drag, end, -15);
    await expect(field(page, 'Start time')).toHaveValue('0:05.0');
    await expect(field(page, 'End time')).toHaveValue('0:15.0');
    await move(touchDrag, start, 20);
    await shown(page, 'Length of the result: 0:00.1');
    await move(touchDrag, end, 2);
    await expect(field(page, 'End time')).toHaveValue('0:17.0');

    await field(page, 'End time').fill('45');
    await shown(page, 'The limit is 0:30.0.');
  });

  test('a finger sets the volume, and the file is that much quieter', async ({ page }) => {
    const source = fixture('tone.wav', ...tone(2));
    await importFile(page, source);
    const volume = slider(page, 'Volume');
    await volume.scrollIntoViewIfNeeded();
    const from = await centreOf(volume);
    await touchDrag(page, from, { ...from, x: from.x - 60 });
    expect(await valueOf(volume)).toBeLessThan(70);
    await stepTo(volume, 50);
    expect(peakDb(await convertTo(page, 'WAV')) - peakDb(source)).toBeCloseTo(-6, 0);
  });
});

test('sound that the player cannot open is previewed from a render', async ({ page }) => {
  // Stands in for iOS, which can't play Ogg: this browser plays every format that the app writes.
  await page.addInitScript(() => {
    const createUrl = URL.createObjectURL;
    URL.createObjectURL = (blob) => createUrl(blob.name?.endsWith('.ogg') ? new Blob(['unplayable']) : blob);
  });
  await importFile(page, fixture('tone.aiff', ...tone(5)));
  await convertTo(page, 'Ogg Vorbis');
  await expect(async () => {
    await button(page, 'Play').click({ timeout: 1000 });
    await expect(page.getByText(/^[1-4]\.\d s of 5\.0 s/)).toBeVisible({ timeout: 5000 });
  }).toPass();
});
