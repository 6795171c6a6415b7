import { expect, test } from '@playwright/test';

import { frameNumbers, numberedFrames } from '../test-support/numbered-frames';
import { ffprobe } from '../test-support/tools';
import { button, choose, convertAndSave, field, fixture, pickFile, shown, tone } from './app';
import {
  convertTo,
  expectFrame,
  fingerDrag,
  mouseDrag,
  pinchOpen,
  slider,
  stepTo,
  strip,
  valueOf,
  inOneVisit,
} from './editor-steps';

test.use({ hasTouch: true });

const HLG = '-pix_fmt yuv420p10le -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc'.split(' ');
const SECONDS = 8;

const trimming =
  (name, rate, args = []) =>
  async (page) => {
    await pickFile(page, fixture(name, ...numberedFrames({ rate, seconds: SECONDS }), ...args));
    await expect(strip(page).locator('img').first()).toBeVisible();
    const pointsPerSecond = (await strip(page).boundingBox()).width / SECONDS;
    const [first, last] = [Math.floor(2.3 * rate), Math.floor(6.1 * rate)];

    await fingerDrag(slider(page, 'Start'), 2.3 * pointsPerSecond);
    await expectFrame(page, first);
    await mouseDrag(slider(page, 'End'), -1.9 * pointsPerSecond);
    await expectFrame(page, last);

    await button(page, 'Play').click();
    await page.waitForFunction(() => [...document.querySelectorAll('video')].some(({ paused }) => !paused));
    await expect(button(page, 'Play')).toBeVisible();
    expect(await valueOf(slider(page, 'Playhead'))).toBe(6100);
    await expectFrame(page, last);

    const saved = frameNumbers(await convertTo(page, 'MP4'));
    expect([saved[0], saved.at(-1)]).toEqual([first, last]);
  };

test(
  'the frames at the handles are the first and last ones saved, and the player plays between them',
  inOneVisit({
    'H.264': trimming('clip.mp4', 30_000 / 1001, [...tone(SECONDS), '-g', '30']),
    WebM: trimming('clip.webm', 24, ['-deadline', 'realtime', '-g', '30']),
  }),
);

test(
  'the same holds where the converter makes the frames and the playback',
  inOneVisit({
    'HEVC HDR': trimming('hdr.mov', 24, [
      '-c:v',
      'libx265',
      '-preset',
      'ultrafast',
      '-g',
      '24',
      '-tag:v',
      'hvc1',
      ...HLG,
    ]),
    GIF: trimming('loop.gif', 12.5),
  }),
);

const savingAFrame =
  (name, args = []) =>
  async (page) => {
    await pickFile(page, fixture(name, ...numberedFrames({ rate: 24, seconds: SECONDS }), ...args));
    await fingerDrag(slider(page, 'Playhead'), (await strip(page).boundingBox()).width * (4.2 / SECONDS));
    await button(page, 'Previous frame').dblclick();
    await button(page, 'Rotate, 0°').click();
    await expectFrame(page, 98, 'transpose=cclock');
    await button(page, 'Save this frame').click();
    await choose(page, 'WebP');
    expect(frameNumbers(await convertAndSave(page), 'transpose=cclock')).toEqual([98]);
  };

test(
  'finding a moment',
  inOneVisit({
    'Save this frame, of AV1': savingAFrame('av1.webm', [...tone(SECONDS), '-c:v', 'libsvtav1']),
    'Save this frame, of H.264': savingAFrame('clip.mp4'),

    async 'check 12: steps reach each frame of an uneven GIF, and its still at 1 s is one PNG'(page) {
      const numbers = [0, 1, 2, 9, 10, 31, 50, 51];
      const uneven = ['-vf', `select='${numbers.map((number) => `eq(n,${number})`).join('+')}'`, '-fps_mode', 'vfr'];
      await pickFile(page, fixture('uneven.gif', ...numberedFrames({ rate: 50, seconds: 2 }), ...uneven));
      await choose(page, 'Still frame');
      for (const number of numbers) {
        await expectFrame(page, number);
        await button(page, 'Next frame').click();
      }
      await stepTo(slider(page, 'Playhead'), 1000);
      const saved = await convertTo(page, 'PNG');
      expect(ffprobe(saved).streams).toMatchObject([{ codec_name: 'png', width: 320, height: 180 }]);
      expect(frameNumbers(saved)).toEqual([50]);
    },

    async 'one finger sets three seconds of ten minutes, and a pinch zooms too'(page) {
      await pickFile(page, fixture('long.mp4', ...numberedFrames({ rate: 1, seconds: 600 }), '-preset', 'ultrafast'));
      const [start, end] = [slider(page, 'Start'), slider(page, 'End')];
      const pointsPerMs = async () => {
        const [from, to] = [await start.boundingBox(), await end.boundingBox()];
        // Each handle reaches 12 points into the kept part.
        return (to.x - from.x - from.width + 24) / ((await valueOf(end)) - (await valueOf(start)));
      };
      /** A finger is never surer than a few points. */
      const aim = async (handle, ms) =>
        fingerDrag(handle, 3 * Math.round(((ms - (await valueOf(handle))) * (await pointsPerMs())) / 3));

      await aim(start, 330_000);
      await aim(end, 345_000);
      for (let attempt = 0; attempt < 2; attempt++) {
        await aim(start, 336_000);
        await aim(end, 339_000);
      }
      await expect(field(page, 'Start time')).toHaveValue('5:36.0');
      await shown(page, 'Length 0:03.0');
      await expectFrame(page, 338);

      await button(page, 'Zoom out').click({ clickCount: 3 });
      const before = await pointsPerMs();
      await pinchOpen(strip(page));
      expect(await pointsPerMs()).toBeGreaterThan(1.5 * before);
      await shown(page, 'Length 0:03.0');
    },
  }),
);
