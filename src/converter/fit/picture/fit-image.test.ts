import * as fc from 'fast-check';

import { scaleSize } from '../../model/geometry';
import { ceilingFor } from '../../plan/picture/ceiling';
import { PHOTO_QUALITY_FLOOR } from '../../plan/picture/quality';
import { fitImage, MAX_PASSES, type ImageFit, type ImageTrial } from './fit-image';
import { fitCurve, typicalCurve } from './size-curve';

const SEEDED = { seed: 20270106, numRuns: 200 };
const SIZE = { width: 4032, height: 3024 };

const between = (min: number, max: number): fc.Arbitrary<number> =>
  fc.noBias(fc.integer({ min: 0, max: 1000 })).map((step) => min * (max / min) ** (step / 1000));

/** A simulated picture and encoder, whose curve is not the one that the search assumes. */
const photos = fc.record({
  bytesAtFloor: between(100_000, 4_000_000),
  steepness: between(0.7, 1.5),
  scaleExponent: between(1.3, 2.1),
  fixedBytes: between(300, 20_000),
  sampleError: between(0.92, 1.08),
});
type Photo = typeof photos extends fc.Arbitrary<infer T> ? T : never;

function pictureBytes(photo: Photo, { quality, size }: Omit<ImageTrial, 'pass'>): number {
  const growth = Math.exp((quality - 50) / 120) * (60 / (110 - quality)) ** 0.6;
  return photo.bytesAtFloor * growth ** photo.steepness * (size.width / SIZE.width) ** photo.scaleExponent;
}

const typical = typicalCurve((quality) => 700_000 * 2 ** ((quality - 50) / 28));
const SETTINGS = [
  [1, 50],
  [1, 75],
  [1, 90],
  [0.75, 55],
  [0.5, 55],
  [0.25, 55],
];
const curveThrough = (bytesAt) =>
  fitCurve(
    typical,
    SETTINGS.map(([scale, quality], index) => ({ scale, quality, bytes: bytesAt(scale, quality, index) })),
  );

const ceilingOf = (bytes, kind = 'auto') =>
  ceilingFor({ recipe: { size: { kind: 'target', bytes }, resolution: { kind } } }, SIZE, 'photo');

const jobFor = (photo: Photo, targetBytes: number, resolution?: string): ImageFit<{ sizeBytes: number }> => ({
  ceiling: ceilingOf(targetBytes, resolution),
  topQuality: 100,
  size: SIZE,
  fixedBytes: photo.fixedBytes,
  qualityStep: 0.25,
  curve: curveThrough(
    (scale, quality) => pictureBytes(photo, { quality, size: scaleSize(SIZE, scale) }) * photo.sampleError,
  ),
  encode: async (trial) => ({ sizeBytes: Math.round(photo.fixedBytes + pictureBytes(photo, trial)) }),
});

const targets = between(40_000, 5_000_000);
const PLAIN: Photo = { bytesAtFloor: 1e6, steepness: 1, scaleExponent: 1.6, fixedBytes: 600, sampleError: 1 };

test.each([
  ['with', 2],
  ['without', 3.3],
])('%s a sample it fills 90%% of the target in a mean of under %d encodes', async (sampling, meanEncodes) => {
  let total = 0;
  await fc.assert(
    fc.asyncProperty(photos, targets, async (photo, target) => {
      const job = jobFor(photo, target);
      const { result, trial, encodes } = await fitImage(
        sampling === 'with' ? job : { ...job, curve: fitCurve(typical, []) },
      );
      total += encodes;
      expect(encodes).toBeLessThanOrEqual(MAX_PASSES);
      expect(result.sizeBytes).toBeLessThanOrEqual(target);
      if (trial.quality < 100) expect(result.sizeBytes / target).toBeGreaterThanOrEqual(0.9);
      expect(trial.quality).toBeGreaterThanOrEqual(PHOTO_QUALITY_FLOOR);

      const step = Math.round(Math.log(trial.size.width / SIZE.width) / Math.log(0.9));
      expect(trial.size.width).toBe(Math.round(SIZE.width * 0.9 ** step));
      // Shrinking is a last resort, so it never buys a high quality.
      if (step > 0) expect(trial.quality).toBeLessThan(80);
    }),
    SEEDED,
  );
  expect(total / SEEDED.numRuns).toBeLessThan(meanEncodes);
});

test('an erratic encoder and a useless sample still end under the target', async () => {
  const factors = fc.array(between(0.5, 2), { minLength: 30, maxLength: 30 });
  const sample = fc.array(between(1, 50_000_000), { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(photos, targets, factors, sample, async (photo, targetBytes, noise, sampled) => {
      const trials: ImageTrial[] = [];
      const { result } = await fitImage({
        ceiling: ceilingOf(targetBytes),
        topQuality: 100,
        size: SIZE,
        fixedBytes: 0,
        qualityStep: 0.25,
        curve: curveThrough((_scale, _quality, index) => sampled[index]),
        async encode(trial) {
          trials.push(trial);
          return { sizeBytes: photo.fixedBytes + pictureBytes(photo, trial) * (noise[trial.pass] ?? 1) };
        },
      });
      expect(result.sizeBytes).toBeLessThanOrEqual(targetBytes);
      expect(trials.slice(MAX_PASSES).every(({ quality }) => quality === PHOTO_QUALITY_FLOOR)).toBe(true);
    }),
    SEEDED,
  );
});

test('a close estimate corrects a rough sample before the first encode', async () => {
  const job = jobFor({ ...PLAIN, sampleError: 1.2 }, 1_300_000);
  expect((await fitImage(job)).encodes).toBeGreaterThan(1);
  expect((await fitImage({ ...job, estimate: async (trial) => pictureBytes(PLAIN, trial) })).encodes).toBe(1);
});

test('an encoder with coarse steps never makes the same file twice', async () => {
  await fc.assert(
    fc.asyncProperty(photos, targets, async (photo, target) => {
      const [job, made] = [jobFor(photo, target), new Set()];
      const encode = (trial) => {
        made.add(`${Math.round(trial.quality / 5)} ${trial.size.width}`);
        return job.encode(trial);
      };
      expect((await fitImage({ ...job, qualityStep: 5, encode })).encodes).toBe(made.size);
    }),
    SEEDED,
  );
});

test("the user's resolution is kept, at the cost of quality", async () => {
  const { trial } = await fitImage(jobFor(PLAIN, 700_000, 'original'));
  expect(trial.size).toEqual(SIZE);
  expect(trial.quality).toBeLessThan(PHOTO_QUALITY_FLOOR);
});

test.each([
  ['tags larger than the target', { ...PLAIN, fixedBytes: 60_000 }, 'auto'],
  ['a kept resolution', PLAIN, 'original'],
])('with %s it fails, naming a size that then works', async (_, photo, resolution) => {
  const named = await fitImage(jobFor(photo, 50_000, resolution)).catch((error) => error.fix.size.bytes);
  expect(named).toBeGreaterThan(50_000);
  const { result } = await fitImage(jobFor(photo, named, resolution));
  expect(result.sizeBytes).toBeLessThanOrEqual(named);
});

test('a ceiling that is not strict gives the last resort where nothing fits', async () => {
  const ceiling = { bytes: 1000, isStrict: false, scales: [1, 0.5], lowestQuality: 60 };
  const { trial } = await fitImage({ ...jobFor(PLAIN, 1000), ceiling, topQuality: 80 });
  expect(trial).toMatchObject({ quality: 60, size: { width: SIZE.width / 2 } });
});
