import { expect, test } from '@playwright/test';

import { ffmpeg } from '../test-support/tools';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
/** A control's name goes on with its value or detail, as in "Codec, H.264". */
const labelled = (label) => new RegExp(`^${label.replace(/\W/g, '\\$&')}(,|$)`);
export const radio = (page, label) => page.getByRole('radio', { name: labelled(label) });
export const row = (page, label) => page.getByRole('button', { name: labelled(label) });
export const choose = (page, label) => radio(page, label).click();
export const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(name) }).click();
export const shown = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export function fixture(name, ...args) {
  const path = test.info().outputPath(name);
  ffmpeg(...args, path);
  return path;
}

export const pattern = (options) => ['-f', 'lavfi', '-i', `testsrc2=${options}`];
export const tone = (seconds) => ['-f', 'lavfi', '-i', `sine=frequency=440:sample_rate=44100:duration=${seconds}`];

/** Two minutes made of one second, which is quick to write and slow to convert. */
export function longClip() {
  const second = fixture('second.mp4', ...pattern('size=640x360:d=1'), '-preset', 'ultrafast');
  return fixture(
    'long.mp4',
    '-stream_loop',
    '119',
    '-i',
    second,
    ...tone(120),
    '-c:v',
    'copy',
    '-c:a',
    'mp3',
    '-ar',
    '16000',
    '-t',
    '120',
  );
}

export async function openApp(page) {
  await page.goto('/');
  // The first visit reloads once, when the service worker makes the page cross-origin isolated.
  await page.waitForFunction(() => globalThis.crossOriginIsolated);
}

export async function pickFile(page, path, from = 'Files') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, from).click();
  await (await chooser).setFiles(path);
}

export async function importFile(page, path, from) {
  await openApp(page);
  await pickFile(page, path, from);
}

export async function openOutputSettings(page, path, from) {
  await importFile(page, path, from);
  await button(page, 'Next').click();
}

export async function openRow(page, label) {
  if ((await row(page, label).getAttribute('aria-expanded')) === 'false') await row(page, label).click();
}

/** Chooses among the options of a row of Output settings, such as HEVC under Codec. */
export async function chooseIn(page, rowLabel, label) {
  await openRow(page, rowLabel);
  await choose(row(page, rowLabel).locator('..'), label);
}

/** `text` is in MB unless it names a unit. */
export async function setTarget(page, text) {
  await choose(page, 'Target size');
  await field(page, 'Target size').fill(text);
}

export async function saveResult(page) {
  await expect(button(page, 'Save').or(button(page, 'Retry'))).toBeVisible({ timeout: test.info().timeout });
  expect(await button(page, 'Retry').count(), 'the job failed').toBe(0);
  const started = page.waitForEvent('download');
  await button(page, 'Save').click();
  const download = await started;
  const path = test.info().outputPath('saved', download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

export async function convertAndSave(page) {
  await button(page, 'Convert').click();
  return saveResult(page);
}

export const jobKeys = (page) => page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('job:')));

/** Stores copies of a stored job until there are `count`. They show at the next launch, without files. */
export async function fillHistory(page, count) {
  await page.evaluate(
    ([keys, wanted]) => {
      const { version, job } = JSON.parse(localStorage.getItem(keys[0]));
      for (let index = keys.length; index < wanted; index++) {
        const copy = { ...job, id: `copy-${index}`, outputUri: job.outputUri.replace('.', ` ${index}.`) };
        localStorage.setItem(`job:${copy.id}`, JSON.stringify({ version, job: copy }));
      }
    },
    [await jobKeys(page), count],
  );
}
