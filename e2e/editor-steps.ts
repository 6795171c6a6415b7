import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { frameNumbers } from '../test-support/numbered-frames';
import { button, choose, convertAndSave, openApp } from './app';

const STEPS = 6;

export const slider = (page, name) => page.getByRole('slider', { name, exact: true });
export const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
export const picture = (page) => page.getByRole('img', { name: /^Preview of/ });
export const strip = (page) => page.getByRole('img', { name: /^(Filmstrip|Waveform)$/ });
export const valueOf = async (control) => Number(await control.getAttribute('aria-valuenow'));

/** Runs each step on a file of its own, all in one visit, since starting the engine takes longer than most steps. */
export const inOneVisit =
  (steps) =>
  async ({ page }) => {
    await openApp(page);
    for (const [name, step] of Object.entries(steps)) {
      await test.step(name, () => step(page));
      await button(page, /^(Back|Done)$/)
        .last()
        .click();
    }
  };

export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function mouseDrag(target, x, y = 0) {
  const { mouse } = target.page();
  await target.hover();
  const from = await centreOf(target);
  await mouse.down();
  await mouse.move(from.x + x, from.y + y, { steps: STEPS });
  await mouse.up();
}

/** Each stroke is a finger's first and last point. */
async function touch(page, ...strokes) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) =>
    strokes.map(([from, to], id) => ({ id, x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }));
  await send('touchStart', at(0));
  for (let step = 1; step <= STEPS; step++) await send('touchMove', at(step / STEPS));
  await send('touchEnd', []);
}

export async function fingerDrag(target, x, y = 0) {
  const from = await centreOf(target);
  await touch(target.page(), [from, { x: from.x + x, y: from.y + y }]);
}

export async function pinchOpen(target) {
  const { x, y } = await centreOf(target);
  await touch(target.page(), ...[-1, 1].map((side) => [12, 150].map((reach) => ({ x: x + side * reach, y }))));
}

export async function stepTo(control, value) {
  for (let now = await valueOf(control); now !== value; now = await valueOf(control)) {
    await control.press(now < value ? 'ArrowRight' : 'ArrowLeft');
  }
}

export async function screenshotOf(target) {
  const path = test.info().outputPath('screen.png');
  await target.screenshot({ path });
  return path;
}

export const expectFrame = (page, number, ...filters) =>
  expect.poll(async () => frameNumbers(await screenshotOf(picture(page)), ...filters)[0]).toBe(number);

export const pixelsOf = (path, filter) =>
  execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-vf', `${filter},format=rgb24`, '-f', 'rawvideo', '-']);

/** The channels that are bright in a picture's average colour. */
export function colourOf(path) {
  const rgb = pixelsOf(path, 'scale=1:1');
  return ['red', 'green', 'blue'].filter((_, channel) => rgb[channel] > 20).join(' ');
}

export async function convertTo(page, format) {
  await button(page, 'Next').click();
  await choose(page, format);
  return convertAndSave(page);
}
