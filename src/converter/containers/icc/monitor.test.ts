import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exiftool, tempDir } from '../../../../test-support/engine';
import { latin1, u16 } from '../bytes';
import { monitorIn, withoutMonitor } from './monitor';
import { adobeRgbProfile, calibratedProfile, profileForPrimaries } from './profile';
import { readIccTags, textTags, writeProfile } from './tags';

function saved(icc) {
  const path = join(tempDir(), 'profile.icc');
  writeFileSync(path, icc);
  return path;
}

function greenInSrgb(icc) {
  const profiles = ['-profile', saved(icc), '-profile', saved(calibratedProfile())];
  return [...execFileSync('convert', ['xc:rgb(90,160,70)', ...profiles, '-depth', '8', 'rgb:-'])];
}

test.each([2, 4])("a monitor's version %i profile keeps its colours and loses its names and date", (version) => {
  const p3 = profileForPrimaries(12);
  const names = { ...textTags(version, 'DELL U2720Q', 'Jane Doe'), mmod: latin1('mmod\0\0\0\0SERIAL42') };
  const monitor = writeProfile(p3.subarray(8, 24), { ...readIccTags(p3), ...names });
  monitor[8] = version;
  monitor.set(u16(2026, 5, 17), 24);
  monitor.set(latin1('DELL'), 48);

  const anonymous = withoutMonitor(monitor);
  expect([monitorIn(monitor), monitorIn(anonymous)]).toEqual(['DELL U2720Q', undefined]);
  expect(Buffer.from(anonymous).toString('latin1').replaceAll('\0', '')).not.toMatch(/DELL|Jane|SERIAL/);
  expect(exiftool(saved(anonymous))).toMatchObject({
    ProfileDescription: 'Colour profile',
    ProfileDateTime: expect.not.stringContaining('2026'),
  });
  expect(greenInSrgb(anonymous)).toEqual(greenInSrgb(monitor));
  expect(greenInSrgb(anonymous)[0]).toBeLessThan(70);
});

test('a standard colour space stays as it is', () => {
  for (const icc of [profileForPrimaries(12), profileForPrimaries(9), adobeRgbProfile()]) {
    expect(withoutMonitor(icc)).toBe(icc);
  }
});
