import { expect, test } from '@playwright/test';

import { numberedFrames } from '../test-support/numbered-frames';
import { ffprobe } from '../test-support/tools';
import { button, choose, chooseIn, convertAndSave, field, fixture, pickFile, pattern, radio, shown, tone } from './app';
import {
  colourOf,
  convertTo,
  expectFrame,
  fingerDrag,
  mouseDrag,
  picture,
  pinchOpen,
  pixelsOf,
  screenshotOf,
  slider,
  toggle,
  valueOf,
  inOneVisit,
} from './editor-steps';

test.use({ hasTouch: true });

const still = (name, graph) => fixture(name, '-f', 'lavfi', '-i', graph, '-frames:v', '1');

test(
  'cropping',
  inOneVisit({
    async 'a dragged square turns with the picture, and at width 600 is 600 by 600'(page) {
      await pickFile(
        page,
        still('quarters.png', 'color=red:s=2400x1800,drawbox=x=1200:y=0:w=1200:h=900:c=blue:t=fill'),
      );
      await button(page, 'Crop').click();
      await choose(page, '1:1');
      await mouseDrag(slider(page, 'Bottom left crop corner'), 171, -122);
      await fingerDrag(slider(page, 'Crop box'), 30, 7);
      await button(page, 'Rotate, 0°').click();
      await button(page, 'Crop').click();
      await expect.poll(async () => colourOf(await screenshotOf(picture(page)))).toBe('blue');

      await button(page, 'Next').click();
      await chooseIn(page, 'Resolution', 'Custom');
      await field(page, 'Width').fill('600');
      const saved = await convertAndSave(page);
      expect(ffprobe(saved).streams).toMatchObject([{ width: 600, height: 600 }]);
      expect(colourOf(saved)).toBe('blue');
    },

    async 'a pinch lets a panorama be cropped in height'(page) {
      await pickFile(page, still('wide.png', 'color=red:s=4000x500,drawbox=y=100:h=400:c=blue:t=fill'));
      await button(page, 'Crop').click();
      await pinchOpen(slider(page, 'Crop box'));
      await shown(page, '4000 × 500 px');
      await fingerDrag(slider(page, 'Top crop edge'), 0, (await picture(page).boundingBox()).height / 2);
      const height = await valueOf(slider(page, 'Top crop edge'));
      expect(height).toBeCloseTo(250, -1);

      const saved = await convertTo(page, 'PNG');
      expect(ffprobe(saved).streams).toMatchObject([{ width: 4000, height }]);
      expect(colourOf(saved)).toBe('blue');
    },

    async 'a white logo shows on a chequerboard, also once it is rotated'(page) {
      await pickFile(
        page,
        still('logo.png', "color=white:s=200x100,format=rgba,geq=r=255:g=255:b=255:a='255*gt(X,100)'"),
      );
      const shadesIn = async (crop) => [
        ...new Set(pixelsOf(await screenshotOf(picture(page)), `crop=${crop},format=gray`)),
      ];
      await expect.poll(() => shadesIn('40:40:iw-60:20')).toEqual([255]);
      await button(page, 'Rotate, 0°').click();
      await expect(picture(page).locator('img')).toHaveCount(2);
      await expect.poll(() => shadesIn('40:40:20:ih-60')).toEqual([255]);
      const clear = await shadesIn('40:40:20:20');
      expect(Math.max(...clear)).toBeLessThan(200);
      expect(Math.max(...clear) - Math.min(...clear)).toBeGreaterThan(20);
    },

    async 'the crop lies over the current frame, and Reset undoes every edit'(page) {
      await pickFile(page, fixture('clip.mp4', ...numberedFrames({ rate: 10, seconds: 4 }), ...tone(4)));
      await expect(button(page, 'Reset')).toBeDisabled();
      await field(page, 'Start time').fill('2.5');
      await button(page, 'Crop').click();
      await expectFrame(page, 25);

      await choose(page, '4:5');
      await button(page, 'Rotate, 0°').click();
      await expect(radio(page, '5:4')).toBeChecked();
      await shown(page, '180 × 144 px');
      await toggle(page, 'Mute').click();
      await button(page, 'Reset').click();
      await shown(page, '320 × 180 px');
      await shown(page, 'Length 0:04.0');
      await expect(toggle(page, 'Mute')).not.toBeChecked();
      await expectFrame(page, 0);
    },

    async 'nothing scrolls, and a larger screen has a larger picture'(page) {
      await pickFile(page, fixture('clip.mp4', ...pattern('size=320x240:d=1'), ...tone(1)));
      let lastWidth = 0;
      for (const [width, height] of [
        [320, 568],
        [390, 844],
        [820, 1180],
      ]) {
        await page.setViewportSize({ width, height });
        await expect
          .poll(async () => (await picture(page).boundingBox()).width)
          .toBeGreaterThan(Math.max(lastWidth, width / 2));
        const overflowing = () =>
          page.evaluate(
            () =>
              [...document.querySelectorAll('div')].filter(
                (each) =>
                  /auto|scroll/.test(getComputedStyle(each).overflow) &&
                  (each.scrollHeight > each.clientHeight || each.scrollWidth > each.clientWidth),
              ).length,
          );
        await expect.poll(overflowing).toBe(0);
        lastWidth = width;
      }
    },
  }),
);
