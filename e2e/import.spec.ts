import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { button, convertAndSave, field, fixture, openApp, pattern, shown } from './app';

let server;
test.afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

const png = () => readFileSync(fixture('picture.png', ...pattern('size=320x240'), '-frames:v', '1'));

async function importLink(page, respond, beforeDownload = async () => {}) {
  server = createServer((_, response) => respond(response.setHeader('access-control-allow-origin', '*')));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await openApp(page);
  await button(page, 'Link').click();
  await field(page, 'Link address').fill(` http://127.0.0.1:${server.address().port}/My%20file.bin `);
  await beforeDownload();
  await button(page, 'Download').click();
}

test('a linked picture is judged by its bytes and converted', async ({ page }) => {
  const bytes = png();
  await importLink(page, (response) => response.end(bytes));
  await button(page, 'Next').click();
  const saved = await convertAndSave(page);
  expect(saved).toMatch(/My file\.jpg$/);
  expect(ffprobe(saved).streams).toMatchObject([{ width: 320, height: 240 }]);
});

test('check 3: a link to 200 MB is refused', async ({ page }) => {
  await importLink(page, (response) => response.writeHead(200, { 'content-length': 200e6 }).write(Buffer.alloc(4096)));
  await shown(page, "Files over 150 MB can't be imported from a link.");
});

test('a link to something else than media is refused', async ({ page }) => {
  await importLink(page, (response) => response.end('Just some text.'));
  await shown(page, "This link doesn't point to a supported media file.");
});

test('a link without a network says so', async ({ page, context }) => {
  await importLink(
    page,
    (response) => response.destroy(),
    () => context.setOffline(true),
  );
  await shown(page, "You're offline");
});

test('Paste takes an image and nothing else', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate(() => navigator.clipboard.writeText('words'));
  await button(page, 'Paste').click();
  await shown(page, 'Nothing to paste');

  await page.evaluate(
    (bytes) => {
      const image = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([new ClipboardItem({ 'image/png': image })]);
    },
    [...png()],
  );
  await button(page, 'Paste').click();
  await shown(page, /320 × 240/);
});
