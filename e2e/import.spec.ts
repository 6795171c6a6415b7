import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { button, convertAndSave, field, fixture, openApp, pattern, shown } from './app';
import { storedIn } from './judge';

let server;
test.afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

const MEBIBYTE = Buffer.alloc(1 << 20);
const TOO_LARGE = "Files over 150 MB can't be imported from a link.";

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

test('the Link sheet stops short of the top of the screen', async ({ page }) => {
  await openApp(page);
  await button(page, 'Link').click();
  // A trial tap waits until the sheet is at rest.
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await button(page, 'Cancel').click({ trial: true });
  expect((await page.getByText('Import from a link').boundingBox()).y).toBeGreaterThan(84);
});

test('a linked picture is judged by its bytes and converted', async ({ page }) => {
  const bytes = png();
  await importLink(page, (response) => response.setHeader('content-type', 'text/html').end(bytes));
  await button(page, 'Next').click();
  const saved = await convertAndSave(page);
  expect(saved).toMatch(/My file\.jpg$/);
  expect(ffprobe(saved).streams).toMatchObject([{ width: 320, height: 240 }]);
});

test('check 3: a link to 200 MB is refused', async ({ page }) => {
  await importLink(page, (response) => response.writeHead(200, { 'content-length': 200e6 }).write(Buffer.alloc(4096)));
  await shown(page, TOO_LARGE);
  expect(await storedIn(page, 'imports')).toEqual([]);
});

test('a download of unstated length stops at the limit, and is deleted', async ({ page }) => {
  await importLink(page, (response) => Readable.from(Array(160).fill(MEBIBYTE)).pipe(response));
  await shown(page, TOO_LARGE);
  expect(await storedIn(page, 'imports')).toEqual([]);
});

test('a slow download shows its progress, and Cancel deletes it', async ({ page }) => {
  await importLink(page, (response) => response.writeHead(200, { 'content-length': 4e6 }).write(Buffer.alloc(1e6)));
  await shown(page, '1 MB of 4 MB');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Download')).toBeVisible();
  expect(await storedIn(page, 'imports')).toEqual([]);
});

test('a download that fills storage says so, and is deleted', async ({ page, context, baseURL }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1e6 });
  await importLink(page, (response) => response.end(Buffer.alloc(5e6)));
  await shown(page, 'Not enough storage');
  expect(await storedIn(page, 'imports')).toEqual([]);
});

test('a linked video that is cut off is called incomplete', async ({ page }) => {
  const bytes = readFileSync(fixture('clip.mp4', ...pattern('size=320x240:d=1')));
  await importLink(page, (response) => response.end(bytes.subarray(0, bytes.length / 2)));
  await shown(page, /This file is incomplete/);
});

test('a link to a web page is refused, and deleted', async ({ page }) => {
  await importLink(page, (response) => response.end('<!doctype html><title>Sign in</title>'));
  await shown(page, "This link doesn't point to a supported media file.");
  expect(await storedIn(page, 'imports')).toEqual([]);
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
