import { NO_EDITS } from '../../model/edit';
import { recipeFor } from '../../model/recipe';
import { prepare } from '../prepare';

const ULTRA_HD = { width: 3840, height: 2160, kbps: 45_000 };
const ROTATED = { rotation: 180 };
const target = (bytes) => ({ size: { kind: 'target', bytes } });
const preset = (name) => ({ size: { kind: 'preset', preset: name } });

/** A silent minute from a phone's camera, converted on a phone. */
function prepared({ track, edit, recipe, sample, memoryBytes = 4e9 }) {
  const picture = { width: 1920, height: 1080, frameRate: 30, pixelFormat: 'yuv420p', colour: {}, orientation: 1 };
  const video = { index: 0, codec: 'h264', kbps: 10_000, startMs: 0, endMs: 60_000, ...picture, ...track };
  const file = { format: 'mp4', kind: 'video', sizeBytes: video.kbps * 7500, durationMs: 60_000, metadata: {} };
  const source = {
    ...file,
    width: video.width,
    height: video.height,
    tracks: { demuxer: 'mov', video, audio: [], unusable: {} },
  };
  const capabilities = { videoEncoders: { h264: 'h264-videotoolbox' }, limits: { memoryBytes } };
  return prepare(source, { ...NO_EDITS, ...edit }, recipeFor('mp4', recipe), { capabilities, sample });
}

test.each([
  [{ recipe: target(10e6) }, []],
  [{ recipe: target(10e6), track: { frameRate: 120 } }, ['frameRateLowered']],
  [{ recipe: { ...target(10e6), frameRate: 30 }, track: { frameRate: 120 } }, []],
  [{ recipe: target(700_000) }, ['lowBitrate']],
  [{ recipe: { ...target(700_000), resolution: { kind: 'original' } } }, ['lowBitrate', 'targetMayNotFit']],
  [{ recipe: target(70e6), edit: { trimEndMs: 1000 } }, ['targetMoreThanNeeded']],
  [{ track: { spherical: true }, recipe: target(10e6) }, []],
  [{ track: { spherical: true }, edit: ROTATED }, ['projectionDropped']],
  [{ track: ULTRA_HD, edit: ROTATED, memoryBytes: 250e6 }, ['videoShrunkForMemory']],
])('%j has the notices %j', (request, codes) => {
  expect(prepared(request).plan.notices.map(({ code }) => code)).toEqual(codes);
});

test('Auto takes the size that fits in memory, and Original is refused with that size as the fix', () => {
  const request = { track: ULTRA_HD, edit: ROTATED, memoryBytes: 250e6 };
  expect(prepared(request).plan.summary.size).toEqual({ width: 1920, height: 1080 });
  expect(prepared({ ...request, recipe: { resolution: { kind: 'original' } } }).refusal).toMatchObject({
    code: 'videoOverMemory',
    fix: { resolution: { kind: 'shortSide', pixels: 1080 } },
  });
});

test("hardware gets what the kept footage needs, whatever the source's average was", () => {
  const kbpsFor = (nextBitsPerPixel) => {
    const sample = { footage: { keyBitsPerPixel: 0.4, nextBitsPerPixel, halvedPsnr: 40 } };
    return prepared({ track: { kbps: 1000 }, edit: { trimStartMs: 57_000 }, sample }).plan.summary.videoKbps;
  };
  expect(kbpsFor(0.02)).toBeGreaterThan(2000);
  expect(kbpsFor(0.2)).toBeGreaterThan(2 * kbpsFor(0.02));
});

test('hardware is not asked for more than the source had when the resolution is lowered', () => {
  const recipe = { resolution: { kind: 'shortSide', pixels: 720 } };
  expect(prepared({ track: { kbps: 1000 }, recipe }).plan.summary.videoKbps).toBeLessThan(1000);
});

test.each([
  ['smaller', 1080, 60],
  ['smallest', 720, 30],
])('%s brings 4K at 60 fps to about %dp at %d, unless the user chose otherwise', (name, height, frameRate) => {
  const summaryOf = (choices) =>
    prepared({ track: { ...ULTRA_HD, frameRate: 60 }, recipe: { ...preset(name), ...choices } }).plan.summary;
  expect(summaryOf({}).frameRate).toBe(frameRate);
  expect(summaryOf({}).size.height).toBeLessThanOrEqual(height);
  expect(summaryOf({}).size.height).toBeGreaterThan(0.7 * height);
  expect(summaryOf({ resolution: { kind: 'original' }, frameRate: 'original' })).toMatchObject({
    size: { height: 2160 },
    frameRate: 60,
  });
});
