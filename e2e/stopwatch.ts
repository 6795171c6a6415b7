import { test as base } from '@playwright/test';

// Playwright's own contexts are private windows, whose storage is about half as fast as a normal profile's.
export const test = base.extend({
  async context({ playwright, launchOptions, baseURL, viewport }, run) {
    const context = await playwright.chromium.launchPersistentContext('', { ...launchOptions, baseURL, viewport });
    await run(context);
    await context.close();
  },
});

/** Times by the page's own clock, from the last tap or pick, so that Playwright's delays don't count. */
export function startStopwatch(page) {
  return page.addInitScript(() => {
    const mark = () => (globalThis.lastInput = performance.now());
    addEventListener('click', mark, true);
    addEventListener('change', ({ target }) => target.type === 'file' && mark(), true);
  });
}

/** The seconds until `selector` shows, and has loaded if it is a picture or video. With no input yet, from the page load. */
export async function secondsUntil(page, selector) {
  const found = await page.waitForFunction(
    (css) => {
      const isShown = (element) => element.checkVisibility() && element.complete !== false && !(element.readyState < 2);
      return [...document.querySelectorAll(css)].some(isShown) && performance.now() - (globalThis.lastInput ?? 0);
    },
    selector,
    { polling: 10, timeout: 120_000 },
  );
  return (await found.jsonValue()) / 1000;
}

/** Loads the app's FFmpeg build on a page without the app, and gives a function that times a command on it. */
export async function openBareFFmpeg(page) {
  await page.goto('/');
  await page.evaluate(async () => {
    document.body.innerHTML = '<input type="file">';
    const worker = new Worker('/engine/worker.js', { name: 'bare' });
    globalThis.ask = (command) =>
      new Promise((resolve) => {
        worker.onmessage = ({ data }) => ['stats', 'alive'].includes(data.type) || resolve(data);
        if (command) worker.postMessage({ ...command, stop: new Int32Array(1) });
      });
    await globalThis.ask();
  });

  return async (path, outputArgs) => {
    await page.bringToFront();
    await page.locator('input').setInputFiles(path);
    // This build hangs with more threads.
    const args = ['-threads', '2', '-i', '/in/file', '-threads', '4', ...outputArgs];
    return page.evaluate(async (args) => {
      const inputs = [{ path: '/in/file', file: document.querySelector('input').files[0] }];
      const start = performance.now();
      const { result, reason } = await globalThis.ask({ tool: 'ffmpeg', args, inputs, outputs: args.slice(-1) });
      if (result?.exitCode !== 0) throw new Error(reason ?? result.stderr);
      return (performance.now() - start) / 1000;
    }, args);
  };
}
