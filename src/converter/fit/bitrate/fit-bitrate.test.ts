import * as fc from 'fast-check';

import { fakeNotes, simulate } from '../../../../test-support/simulated-encoder';
import { x264 } from '../../codecs/video-encoders/software';
import { Failure } from '../../model/failure';
import { formatOf, type VideoFormat } from '../../model/formats';
import { planVideoBudget, type VideoBudget } from '../../plan/budget/video-budget';
import { MAX_ENCODES } from './next-bitrate';

const SEEDED = { seed: 20270106, numRuns: 400 };
const TRACK = { width: 1920, height: 1080, frameRate: 30 };

const plan = (targetBytes: number, durationMs: number, autoSize = true): VideoBudget =>
  planVideoBudget({
    format: formatOf('mp4') as VideoFormat,
    targetBytes,
    durationMs,
    metadata: {},
    picture: { size: TRACK, frameRate: 30, autoSize, autoFrameRate: true, footage: { track: TRACK }, encoder: x264 },
    sound: { channels: 2, sampleRateHz: 48000, autoSampleRate: true },
  });

const between = (min: number, max: number): fc.Arbitrary<number> =>
  fc.noBias(fc.integer({ min: 0, max: 1000 })).map((step) => min + ((max - min) * step) / 1000);
const noise = (spread: number): fc.Arbitrary<number[]> =>
  fc.array(between(1 - spread, 1 + spread), { minLength: MAX_ENCODES, maxLength: MAX_ENCODES });
const budgets = (minKbps: number, autoSize = true): fc.Arbitrary<VideoBudget> =>
  fc
    .tuple(between(minKbps, 8000), between(5000, 600_000))
    .map(([kbps, durationMs]) => plan(Math.round((kbps * durationMs) / 8), durationMs, autoSize));

test('whatever the encoder does, the result is the largest whole file that fits, or a readable failure', async () => {
  const quirks = fc.record(
    {
      bias: between(0.2, 4),
      noise: noise(0.4),
      floorKbps: between(0, 12_000),
      ceilingKbps: between(1, 9000),
      emptyFromPass: fc.nat(5),
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(fc.oneof(budgets(60), budgets(60, false)), quirks, async (budget, quirk) => {
      const run = await simulate(budget, quirk);
      const fitting = run.attempts
        .slice(0, quirk.emptyFromPass)
        .map(({ fullBytes }) => fullBytes)
        .filter((bytes) => bytes <= budget.targetBytes);

      expect(run.attempts.length).toBeLessThanOrEqual(MAX_ENCODES);
      expect([...run.files.values()]).toEqual(fitting.length ? [{ bytes: Math.max(...fitting), isWhole: true }] : []);
      if (fitting.length)
        expect(run.outcome).toMatchObject({ path: [...run.files.keys()][0], encodes: run.attempts.length });
      else expect(run.error).toBeInstanceOf(Failure);
      const fractions = run.progress.map(({ fraction }) => fraction);
      fractions.slice(1).forEach((fraction, index) => expect(fraction).toBeGreaterThan(fractions[index] - 1e-9));
    }),
    { ...SEEDED, numRuns: 1500 },
  );
});

test('an encoder up to 30% over or under fills 90% within two encodes, then fits first time', async () => {
  await fc.assert(
    fc.asyncProperty(budgets(100), budgets(100), between(0.7, 1.3), async (first, later, bias) => {
      const memory = fakeNotes();
      const runs = [await simulate(first, { bias }, memory), await simulate(later, { bias }, memory)];
      expect(runs[0].attempts.length).toBeLessThanOrEqual(2);
      expect(runs[1].attempts).toHaveLength(1);
      for (const { fill } of runs) expect(fill).toBeGreaterThanOrEqual(0.9);
    }),
    SEEDED,
  );
});

test('a biased and noisy encoder still fits and fills 85%', async () => {
  await fc.assert(
    fc.asyncProperty(budgets(100), between(0.7, 1.3), noise(0.08), async (budget, bias, factors) => {
      expect((await simulate(budget, { bias, noise: factors })).fill).toBeGreaterThanOrEqual(0.85);
    }),
    SEEDED,
  );
});

test('Auto shrinks the picture to get under a bitrate floor, and learns no bias from it', async () => {
  await fc.assert(
    fc.asyncProperty(budgets(2000), between(1.05, 5), noise(0.02), async (budget, excess, factors) => {
      const memory = fakeNotes();
      const run = await simulate(budget, { floorKbps: budget.kbps * (excess + 0.05), noise: factors }, memory);
      expect(run.fill).toBeGreaterThanOrEqual(0.85);
      expect(run.attempts.at(-1)?.pictureScale).toBeGreaterThan(budget.minPictureScale);
      expect((await simulate(budget, {}, memory)).attempts[0].kbps).toBe(budget.kbps);
    }),
    SEEDED,
  );
});

test("a floor at the user's resolution fails, naming a size that then works", async () => {
  await fc.assert(
    fc.asyncProperty(budgets(1500, false), between(1.1, 5), async (budget, excess) => {
      const quirks = { floorKbps: budget.kbps * excess };
      const run = await simulate(budget, quirks);
      expect(run.attempts.every(({ pictureScale }) => pictureScale === 1)).toBe(true);
      const named = run.error.fix.size.bytes;
      expect((await simulate(plan(named, budget.durationMs, false), quirks)).fill).toBeGreaterThan(0.9);
    }),
    SEEDED,
  );
});

test('an attempt stops once it cannot fit, before it passes the target, and the next is shown as another pass', async () => {
  const run = await simulate(plan(10e6, 60_000), { bias: 2 });
  expect(run.attempts.map(({ share }) => share < 0.3)).toEqual([true, false]);
  expect([...new Set(run.progress.map(({ stage }) => stage))]).toEqual(['converting', 'refitting']);
});

test('an encoder that exits normally with no frames is a failure', async () => {
  const run = await simulate(plan(10e6, 60_000), { emptyFromPass: 0 });
  expect(run.error.code).toBe('wrongOutput');
});

test.each([
  [0.1, 1],
  [0.6, 2],
])('content that needs %d of the bitrate stays small, in %d encodes, and teaches nothing', async (need, encodes) => {
  const [budget, memory] = [plan(10e6, 60_000), fakeNotes()];
  const run = await simulate(budget, { ceilingKbps: budget.kbps * need }, memory);
  expect(run.attempts).toHaveLength(encodes);
  expect(run.fill).toBeLessThan(need + 0.1);
  expect(run.outcome.notices).toMatchObject([{ code: 'targetMoreThanNeeded' }]);
  expect((await simulate(budget, {}, memory)).attempts[0].kbps).toBe(budget.kbps);
});

test('a damaged memory is ignored', async () => {
  const memory = { ...fakeNotes(), get: async () => '{"x":0},NaN,-3,1e9' };
  expect((await simulate(plan(10e6, 60_000), {}, memory)).attempts).toHaveLength(1);
});
