import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { button } from './app';

/** Saves a finished batch, and unpacks the ZIP with Python, which checks each checksum. Gives the paths by name. */
export async function saveAll(page) {
  await expect(button(page, 'Save all')).toBeVisible({ timeout: test.info().timeout });
  const started = page.waitForEvent('download');
  await button(page, 'Save all').click();
  const dir = test.info().outputPath('unpacked');
  execFileSync('python3', ['-m', 'zipfile', '-e', await (await started).path(), dir]);
  return Object.fromEntries(readdirSync(dir).map((name) => [name, `${dir}/${name}`]));
}
