import { readdirSync } from 'node:fs';

import { launchPhone } from '../../../test-support/phone-ffmpeg';
import { FORMATS } from '../model/formats';
import { checkDevice, checkReport, CHECKS } from '.';

it("passes through the phones' port, and leaves no file or note", async () => {
  const stored = new Map([['bitrate-bias:h264-videotoolbox', '1.010']]);
  const { ports, notes } = launchPhone({
    get: async (key) => stored.get(key),
    set: async (...note) => stored.set(...note),
  });
  const fractions = [];
  const results = await checkDevice(
    ports,
    notes,
    ({ fraction }) => fractions.push(fraction),
    new AbortController().signal,
  );

  const report = checkReport('A phone', results);
  expect(report).toContain(`All ${CHECKS.length} checks passed`);
  expect(report).toContain('PASS From HEVC at 1080p | Encoder h264-videotoolbox, decoder hevc-videotoolbox | ');
  for (const { label } of FORMATS) expect(report).toContain(`PASS ${label} `);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
  expect(readdirSync(ports.files.scratchDir)).toEqual([]);
  expect([...stored].filter(([, value]) => value)).toEqual([['bitrate-bias:h264-videotoolbox', '1.010']]);
}, 600_000);

it('stops when cancelled, with the results so far and nothing left behind', async () => {
  const { ports, notes } = launchPhone();
  const controller = new AbortController();
  const results = await checkDevice(ports, notes, (now) => now.results.JPEG && controller.abort(), controller.signal);
  expect(checkReport('A phone', results)).toMatch(/Stopped after 1 of \d+ checks[^]*PASS JPEG.*\nNOT RUN PNG/);
  expect(readdirSync(ports.files.scratchDir)).toEqual([]);
});
