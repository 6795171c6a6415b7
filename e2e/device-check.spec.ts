import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { button, jobKeys, openApp, openTab, shown } from './app';
import { storedIn } from './judge';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function startCheck(page) {
  await openApp(page);
  await openTab(page, 'Settings');
  await button(page, 'Check this device').click();
  await button(page, 'Start check').click();
  await expect(page.getByRole('progressbar', { name: 'Check progress' })).toBeVisible();
}

async function copyReport(page) {
  await button(page, 'Copy report').click({ timeout: test.info().timeout });
  await shown(page, 'Report copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

async function expectNothingLeft(page) {
  for (const folder of ['scratch', 'outputs', 'imports', 'previews']) expect(await storedIn(page, folder)).toEqual([]);
  expect(await jobKeys(page)).toEqual([]);
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await shown(page, 'No conversions yet');
}

test('the device check passes, gives a report, and leaves nothing behind', async ({ page }) => {
  test.slow();
  await startCheck(page);
  const report = await copyReport(page);
  expect(report).toMatch(/All \d+ checks passed/);
  expect(report).toMatch(/^PASS WebM with VP9 \| Encoder vp9, decoder software \| [\d.]+× real time$/m);
  await shown(page, /All \d+ checks passed/);
  await expectNothingLeft(page);
});

test('it fails for an encoder that loses the colours, and can be cancelled', async ({ page }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.args?.includes('png')) message.args.splice(-1, 0, '-pix_fmt', 'gray');
      postMessage.call(this, message, ...rest);
    };
  });
  await startCheck(page);
  await shown(page, /Frame 1 shows the colour/);
  await button(page, 'Cancel').click();
  await shown(page, /1 of \d+ checks failed/);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  expect(await copyReport(page)).toMatch(/PASS JPEG.*\nFAIL PNG \| Encoder png[^]*NOT RUN Cancel/);
  await expectNothingLeft(page);
});
