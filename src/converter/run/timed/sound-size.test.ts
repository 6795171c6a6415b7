import { statSync } from 'node:fs';

import { converter, jobFor } from '../../../../test-support/engine';
import { converted, lavfi, make, rmsOf, samplesOf } from '../../../../test-support/timed';
import { reachableBitrates } from '../../plan/audio/sound-shape';

const MUSIC = [
  ...lavfi('anoisesrc=c=pink:d=12:seed=1:r=44100'),
  ...lavfi('anoisesrc=c=pink:d=12:seed=2:r=44100'),
  '-filter_complex',
  'amerge',
];
const song = make('song.mp3', ...MUSIC, '-b:a', '192k');

test.each(['m4a', 'aac', 'mp3', 'ogg', 'opus'])('presets leave a half and a fifth as %s', async (format) => {
  for (const [preset, share] of Object.entries({ smaller: 0.5, smallest: 0.2 })) {
    const out = await converted(song, { format, preset });
    expect(out.outputSizeBytes).toBeLessThanOrEqual(share * statSync(song).size);
    expect(rmsOf(samplesOf(out.path))).toBeGreaterThan(0.1);
  }
});

test('a lossless format answers a preset with one that can shrink', async () => {
  const job = await jobFor(song, { output: { format: 'flac', preset: 'smaller' } });
  await expect(converter.plan(job)).rejects.toMatchObject({ code: 'presetUnsupported', fix: { format: 'm4a' } });
});

test.each([{ preset: 'smaller' }, { quality: 60 }])(
  '%j leaves a small file as it is, less its tags',
  async (choice) => {
    const memo = make('memo.mp3', '-i', song, '-ac', '1', '-ar', '16000', '-b:a', '8k', '-metadata', 'title=Private');
    const out = await converted(memo, { format: 'mp3', metadata: {}, ...choice });
    expect(out.outputSizeBytes).toBeLessThan(statSync(memo).size);
    expect(out.codes).toEqual(['nothingToGain']);
    expect((await converter.probe(out.path)).metadata).toEqual({});
  },
);

test('only bitrates that are met are offered, and another one is a notice', async () => {
  const request = { edit: { channels: 'left' }, output: { format: 'm4a', audioBitrateKbps: 320 } };
  expect(reachableBitrates(await jobFor(song, request))).toEqual([32, 48, 64, 96, 128]);
  const out = await converted(song, request.output, request.edit);
  expect(out.notices).toMatchObject([{ code: 'bitrateClamped', message: expect.stringContaining('gets 132') }]);
  expect(out.streams[0].bit_rate / 132_000).toBeCloseTo(1, 1);
});

test.each(['flac', 'ogg', 'mp3'])('the estimate for %s follows the content, and counts the cover', async (format) => {
  const cover = [
    '-i',
    make('cover.png', ...lavfi('color=s=128x128,noise=alls=90'), '-frames:v', '1'),
    '-map',
    '0',
    '-map',
    '1',
  ];
  const tone = make(
    'tone.m4a',
    ...lavfi('sine=d=8'),
    ...cover,
    '-c:v',
    'copy',
    '-c:a',
    'alac',
    '-disposition:v',
    'attached_pic',
  );
  const { summary } = await converter.plan(await jobFor(tone, { output: { format } }));
  expect(Math.abs(summary.estimatedBytes / (await converted(tone, { format })).outputSizeBytes - 1)).toBeLessThan(0.25);
});

test.each(['m4a', 'aac', 'mp3', 'opus'])('the smallest size that is named for %s works', async (format) => {
  const { fix } = await converter
    .plan(await jobFor(song, { output: { format, targetSizeBytes: 2000 } }))
    .catch((error) => error);
  const out = await converted(song, { format, targetSizeBytes: fix.size.bytes });
  expect(out.outputSizeBytes).toBeLessThanOrEqual(fix.size.bytes);
});
