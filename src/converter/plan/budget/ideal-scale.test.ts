import { openingBoost } from './ideal-scale';

const STILL = { keyBitsPerPixel: 0.6, nextBitsPerPixel: 0.02, halvedPsnr: 40 };
const roomy = { size: { width: 1280, height: 720 }, kbps: 2000, durationMs: 60_000 };

test('a still scene gets a costlier first frame than a busy one', () => {
  expect(openingBoost(roomy, STILL)).toBeGreaterThan(5);
  expect(openingBoost(roomy, { ...STILL, nextBitsPerPixel: 0.3 })).toBe(1);
});

test('the first frame takes no more than a short or starved clip can repay', () => {
  expect(openingBoost({ ...roomy, durationMs: 1000 }, STILL)).toBe(1);
  expect(openingBoost({ ...roomy, kbps: 150 }, STILL)).toBe(1);
});
