import { basename } from 'node:path';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { button, choose, convertAndSave, field, fixture, importFile, openOutputSettings, shown, tone } from './app';
import { difference, storedIn } from './judge';

const bars = (size) => ['-f', 'lavfi', '-i', `testsrc2=size=${size}`, '-frames:v', '1'];

test('a 48 MP photo is rotated and converted at its full size', async ({ page }) => {
  const source = fixture('large.jpg', ...bars('8064x6048'), '-q:v', '3');
  await importFile(page, source);
  await button(page, 'Rotate, 0°').click();
  await button(page, 'Next').click();
  const saved = await convertAndSave(page);
  expect(ffprobe(saved).streams).toMatchObject([{ codec_name: 'mjpeg', width: 6048, height: 8064 }]);
  expect(difference(fixture('turned.jpg', '-i', source, '-vf', 'scale=640:-2,transpose=clock'), saved)).toBeLessThan(6);
});

test('a name of 120 multibyte characters is saved', async ({ page }) => {
  await openOutputSettings(page, fixture('photo.png', ...bars('64x48')));
  await field(page, 'File name').fill('語'.repeat(120));
  expect(basename(await convertAndSave(page))).toMatch(/^語{60,}\.jpg$/);
});

test('a file that storage has no room for is refused, and nothing of it stays', async ({ page, context, baseURL }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1e6 });
  await importFile(page, fixture('long.wav', ...tone(30)));
  await shown(page, 'Not enough storage');
  expect(await storedIn(page, 'imports')).toEqual([]);
});

test('an output that storage has no room for fails, and nothing of it stays', async ({ page, context, baseURL }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 3e6 });
  await openOutputSettings(page, fixture('long.flac', ...tone(60)));
  await choose(page, 'WAV');
  await button(page, 'Convert').click();
  await shown(page, 'Not enough storage');
  expect([...(await storedIn(page, 'outputs')), ...(await storedIn(page, 'scratch'))]).toEqual([]);
});
