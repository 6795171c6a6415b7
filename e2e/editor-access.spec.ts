import { expect, test } from '@playwright/test';

import { numberedFrames } from '../test-support/numbered-frames';
import { button, field, fixture, pickFile, radio, shown, tone } from './app';
import { audit } from './audit';
import { expectFrame, slider, toggle, valueOf, inOneVisit } from './editor-steps';

test(
  'the Editor is accessible',
  inOneVisit({
    async 'every gesture has its keys'(page) {
      await pickFile(page, fixture('clip.mp4', ...numberedFrames({ rate: 25, seconds: 8 }), ...tone(8)));
      await slider(page, 'Playhead').press('Shift+ArrowRight');
      await expectFrame(page, 10);
      await page.keyboard.press('PageUp');
      await expectFrame(page, 30);
      await page.keyboard.press('Tab');
      await page.keyboard.press('ArrowRight');
      await expect(field(page, 'Start time')).toHaveValue('0:00.04');
      await expectFrame(page, 1);

      await button(page, 'Zoom in').press('Enter');
      await expect(slider(page, 'End').locator('*')).toHaveCount(0);
      await slider(page, 'End').press('ArrowLeft');
      await expect(slider(page, 'End').locator('*').first()).toBeInViewport();
      await expectFrame(page, 198);
      await field(page, 'End time').fill('0');
      await page.keyboard.press('Enter');
      await expect(page.getByRole('alert')).toBeVisible();
      await audit(page, 'a trim with a wrong time');

      await button(page, 'Crop').press('Enter');
      await radio(page, '1:1').press('Enter');
      await slider(page, 'Crop box').press('ArrowLeft');
      expect(await valueOf(slider(page, 'Crop box'))).toBe(68);
      await slider(page, 'Bottom crop edge').press('Shift+ArrowUp');
      await shown(page, '160 × 160 px');
      for (let presses = 0; presses < 2; presses++) await button(page, 'Zoom in').press('Enter');
      const corner = slider(page, 'Top left crop corner');
      await expect(corner).toHaveCSS('pointer-events', 'none');
      await corner.focus();
      await expect(corner).toHaveCSS('pointer-events', 'auto');
      await toggle(page, 'Mute').press('Space');
      await expect(toggle(page, 'Mute')).toBeChecked();
      await audit(page, 'a zoomed crop');
    },
  }),
);
