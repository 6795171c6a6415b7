import { statSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import {
  button,
  choose,
  chooseIn,
  convertAndSave,
  fixture,
  openOutputSettings,
  pattern,
  radio,
  setTarget,
  shown,
  tone,
} from './app';

test('check 4: a minute of video goes from 80 MB to just under 10 MB', async ({ page }) => {
  const rate = [
    '-b:v',
    '10.6M',
    '-maxrate',
    '10.6M',
    '-bufsize',
    '5M',
    '-x264-params',
    'nal-hrd=cbr',
    '-preset',
    'ultrafast',
  ];
  const grain = ['-vf', 'noise=alls=30:allf=t'];
  const source = fixture('minute.mp4', ...pattern('size=480x270:rate=15:d=60'), ...tone(60), ...grain, ...rate);
  expect(statSync(source).size).toBeGreaterThan(75e6);

  await openOutputSettings(page, source);
  await setTarget(page, '10');
  const saved = await convertAndSave(page);
  expect(statSync(saved).size).toBeLessThanOrEqual(10e6);
  expect(statSync(saved).size).toBeGreaterThanOrEqual(8.5e6);
  expect(Math.abs(ffprobe(saved).format.duration - 60)).toBeLessThan(0.2);
});

test('Auto resolution follows the content, and the plan names the one that is written', async ({ page }) => {
  async function shortSideFor(name, grain) {
    const keyFramesOnly = ['-g', '1', '-qp', '28', '-preset', 'ultrafast'];
    await openOutputSettings(
      page,
      fixture(name, ...pattern('size=960x540:rate=30:d=2'), '-vf', grain, ...keyFramesOnly),
    );
    await setTarget(page, '0.1');
    const plan = await page.getByText(/^About .* \d+p/).textContent();
    const [{ height }] = ffprobe(await convertAndSave(page)).streams;
    expect(plan).toContain(`· ${height}p`);
    return height;
  }

  // Alike in size, rate and bitrate, so only a look at their frames can tell them apart.
  const still = await shortSideFor('still.mp4', 'noise=alls=60,loop=loop=59:size=1,trim=end_frame=60');
  const busy = await shortSideFor('busy.mp4', 'noise=alls=60:allf=t');
  expect(busy).toBeLessThan(still);
});

test('HEVC and WebM fit a target', async ({ page }) => {
  const grain = ['-vf', 'noise=alls=12:allf=t', '-crf', '16', '-preset', 'ultrafast'];
  await openOutputSettings(page, fixture('clip.mp4', ...pattern('size=320x240:d=6'), ...tone(6), ...grain));
  await setTarget(page, '250 KB');
  await chooseIn(page, 'Codec', 'HEVC');
  for (const format of ['MP4', 'WebM']) {
    await choose(page, format);
    const { size } = statSync(await convertAndSave(page));
    expect(size, format).toBeLessThanOrEqual(250_000);
    expect(size, format).toBeGreaterThanOrEqual(225_000);
    await button(page, 'Convert again').click();
  }
});

test('a photo fits a target typed with a decimal comma, and Smallest is as small as it says', async ({ page }) => {
  const grain = ['-vf', 'noise=alls=30', '-frames:v', '1', '-q:v', '2'];
  await openOutputSettings(page, fixture('photo.jpg', ...pattern('size=2000x1500'), ...grain));
  await setTarget(page, ' 0,2 ');
  await shown(page, /^About (19\d|200) KB · Up to 2000 × 1500/);
  const { size } = statSync(await convertAndSave(page));
  expect(size).toBeLessThanOrEqual(200_000);
  expect(size).toBeGreaterThanOrEqual(180_000);

  await button(page, 'Convert again').click();
  await choose(page, 'Smallest');
  await expect(radio(page, 'Smallest')).toHaveText(/KB$/);
  const [expectedKb] = (await radio(page, 'Smallest').textContent()).match(/[\d.]+/);
  const smallest = statSync(await convertAndSave(page));
  expect(Math.abs((expectedKb * 1000) / smallest.size - 1)).toBeLessThan(0.25);
});
