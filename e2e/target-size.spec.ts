import { statSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { choose, convertAndSave, field, fixture, openOutputSettings, pattern, shown, tone } from './app';

test('check 4: a minute of video goes from 80 MB to just under 10 MB', async ({ page }) => {
  test.setTimeout(600_000);
  const rate = ['-b:v', '10.6M', '-maxrate', '10.6M', '-bufsize', '5M', '-preset', 'ultrafast'];
  const grain = ['-vf', 'noise=alls=12:allf=t'];
  const source = fixture('minute.mp4', ...pattern('size=1280x720:rate=30:d=60'), ...tone(60), ...grain, ...rate);
  expect(statSync(source).size).toBeGreaterThan(75e6);

  await openOutputSettings(page, source);
  await field(page, 'Target size').fill('10');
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
    await field(page, 'Target size').fill('0.1');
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

for (const choice of ['HEVC', 'WebM']) {
  test(`${choice} fits a target`, async ({ page }) => {
    const grain = ['-vf', 'noise=alls=12:allf=t', '-crf', '16', '-preset', 'ultrafast'];
    await openOutputSettings(page, fixture('clip.mp4', ...pattern('size=320x240:d=6'), ...tone(6), ...grain));
    await choose(page, choice);
    await field(page, 'Target size').fill('250 KB');
    const { size } = statSync(await convertAndSave(page));
    expect(size).toBeLessThanOrEqual(250_000);
    expect(size).toBeGreaterThanOrEqual(225_000);
  });
}

test('a photo fits a target typed with a decimal comma', async ({ page }) => {
  const grain = ['-vf', 'noise=alls=30', '-frames:v', '1', '-q:v', '2'];
  await openOutputSettings(page, fixture('photo.jpg', ...pattern('size=2000x1500'), ...grain));
  await field(page, 'Target size').fill(' 0,2 ');
  await shown(page, 'About 200 KB · Up to 2000 × 1500');
  const { size } = statSync(await convertAndSave(page));
  expect(size).toBeLessThanOrEqual(200_000);
  expect(size).toBeGreaterThanOrEqual(180_000);
});
