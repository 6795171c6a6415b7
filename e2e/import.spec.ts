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

const NOT_MEDIA = "This link doesn't point to a supported media file.";

/** Opens the Link sheet, and gives a function that downloads whatever `respond` serves. */
async function openLinkSheet(page) {
  let current;
  server = createServer((_, response) => current(response.setHeader('access-control-allow-origin', '*')));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await button(page, 'Link').click();
  let count = 0;
  return async (respond) => {
    current = respond;
    await field(page, 'Link address').fill(` http://127.0.0.1:${server.address().port}/download.php?id=${++count} `);
    await expect(page.getByRole('alert').filter({ hasText: /\w/ }), 'an earlier error').toHaveCount(0);
    await button(page, 'Download').click();
  };
}

async function refused(page, message) {
  await shown(page, message);
  expect(await storedIn(page, 'imports')).toEqual([]);
}

test('check 3: a link to 200 MB is refused, and no download that is stopped leaves a file', async ({
  page,
  context,
  baseURL,
}) => {
  await openApp(page);
  const download = await openLinkSheet(page);

  await test.step('the sheet stops short of the top of the screen', async () => {
    await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
    await (await button(page, 'Cancel').elementHandle()).waitForElementState('stable');
    expect((await page.getByText('Import from a link').boundingBox()).y).toBeGreaterThan(84);
  });
  await test.step('a stated length over the limit', async () => {
    await download((response) => response.writeHead(200, { 'content-length': 200e6 }).write(Buffer.alloc(4096)));
    await refused(page, TOO_LARGE);
  });
  await test.step('an unstated length over the limit', async () => {
    await download((response) => Readable.from(Array(160).fill(MEBIBYTE)).pipe(response));
    await refused(page, TOO_LARGE);
  });
  await test.step('a slow download shows its progress until Cancel', async () => {
    await download((response) => response.writeHead(200, { 'content-length': 4e6 }).write(Buffer.alloc(1e6)));
    await shown(page, '1 MB of 4 MB');
    await button(page, 'Cancel').click();
    await refused(page, /^Download$/);
  });
  await test.step('full storage', async () => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1e6 });
    await download((response) => response.end(Buffer.alloc(5e6)));
    await refused(page, 'Not enough storage');
  });
  await test.step('no network', async () => {
    await context.setOffline(true);
    await download((response) => response.destroy());
    await refused(page, "You're offline");
  });
});

test('what is pasted or linked is judged by its bytes', async ({ page, context }) => {
  const picture = png();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);

  await test.step('Paste takes an image and nothing else', async () => {
    await page.evaluate(
      (bytes) => {
        const image = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
        return navigator.clipboard.write([new ClipboardItem({ 'image/png': image })]);
      },
      [...picture],
    );
    await button(page, 'Paste').click();
    await shown(page, /320 × 240/);
    await button(page, 'Back').click();
    await page.evaluate(() => navigator.clipboard.writeText('words'));
    await button(page, 'Paste').click();
    await shown(page, 'Nothing to paste');
  });

  const download = await openLinkSheet(page);
  await test.step('a video that is cut off is called incomplete', async () => {
    const bytes = readFileSync(fixture('clip.mp4', ...pattern('size=320x240:d=1')));
    await download((response) => response.end(bytes.subarray(0, bytes.length / 2)));
    await refused(page, /This file is incomplete/);
  });
  await test.step('a web page is refused', async () => {
    await download((response) => response.end('<!doctype html><title>Sign in</title>'));
    await refused(page, NOT_MEDIA);
  });
  await test.step("a mislabelled picture is converted, under the server's name for it", async () => {
    const headers = {
      'content-type': 'text/html',
      'content-disposition': 'attachment; filename="My file.bin"',
      'access-control-expose-headers': 'content-disposition',
    };
    await download((response) => response.writeHead(200, headers).end(picture));
    await button(page, 'Next').click();
    const saved = await convertAndSave(page);
    expect(saved).toMatch(/My file\.jpg$/);
    expect(ffprobe(saved).streams).toMatchObject([{ width: 320, height: 240 }]);
  });
});
