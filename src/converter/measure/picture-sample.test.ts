import { exiftool, ffmpeg } from '../../../test-support/engine';
import { at, converted, drawn, identify, noticesOf, sampled } from '../../../test-support/pictures';

const target = (bytes) => ({ size: { kind: 'target', bytes } });
const preset = (name) => ({ size: { kind: 'preset', preset: name } });

const photo = drawn('photo.jpg', '-seed 1 -size 1200x900 plasma: -sampling-factor 2x2 -quality 92');

/** Lines of random blue glyphs with soft edges, on white. */
const screenshot = drawn(
  'screenshot.png',
  '-seed 1 -size 360x60 xc: +noise Random -channel G -separate +channel -threshold 35% -scale 260%',
  '-crop x13 +repage -background white -splice 0x24 -append -type TrueColor +level-colors #1030a0,white',
  '-depth 8 -define png:color-type=2',
);

describe('estimates', () => {
  const tall = at('tall.jpg');
  // Large enough to be sampled in strips, and grainy only at the top.
  const grainyTop = 'testsrc2=1600x3000,split[a][b];[b]crop=iw:900:0:0,noise=alls=20[c];[a][c]overlay';
  beforeAll(() => ffmpeg('-f', 'lavfi', '-i', grainyTop, '-frames:v', '1', '-q:v', '2', tall));

  test.each([
    ['a screenshot as JPEG', screenshot, 'jpeg', {}, {}],
    ['a photo as PNG', photo, 'png', {}, {}],
    ['a smaller photo', photo, 'jpeg', preset('smaller'), { preset: 'smaller' }],
    ['a large, uneven photo', tall, 'jpeg', { size: { kind: 'quality', level: 70 } }, { quality: 70 }],
  ])('that of %s is within 15%%', async (_name, path, format, choices, output) => {
    const { plan } = await sampled(path, format, choices);
    const { outputSizeBytes } = await converted(path, { format, ...output });
    expect(Math.abs(plan.summary.estimatedBytes / outputSizeBytes - 1)).toBeLessThan(0.15);
  });
});

describe('a target', () => {
  test('that a kept resolution cannot meet is refused beforehand, with one that works', async () => {
    const resolution = { kind: 'original' };
    const { refusal } = await sampled(photo, 'jpeg', { ...target(5000), resolution });
    expect(refusal.code).toBe('targetTooSmall');
    expect((await sampled(photo, 'jpeg', { ...refusal.fix, resolution })).refusal).toBeUndefined();
    const job = await converted(photo, { format: 'jpeg', width: 1200, targetSizeBytes: refusal.fix.size.bytes });
    expect(job.outputSizeBytes).toBeLessThanOrEqual(refusal.fix.size.bytes);
  });

  test('that the picture cannot fill gets a notice, before and after', async () => {
    const plain = drawn('plain.bmp', '-size 300x200 gradient:red-blue');
    const { plan } = await sampled(plain, 'jpeg', target(150_000));
    const job = await converted(plain, { format: 'jpeg', targetSizeBytes: 150_000 });
    expect([plan, job].map(noticesOf)).toEqual([['pictureUnderTarget'], ['pictureUnderTarget']]);
    expect(plan.summary.estimatedBytes).toBe(job.outputSizeBytes);
  });
});

describe('presets', () => {
  test.each([
    ['smaller', 'jpeg', 0.5],
    ['smallest', 'jpeg', 0.2],
    ['smallest', 'webp', 0.2],
  ])('%s as %s is at most %d of a photo', async (name, format, share) => {
    const { source, outputSizeBytes } = await converted(photo, { format, preset: name });
    expect(outputSizeBytes / source.sizeBytes).toBeLessThanOrEqual(share);
    expect(outputSizeBytes / source.sizeBytes).toBeGreaterThan(share / 2);
  });

  test('Same quality keeps the fineness of a JPEG that has to be encoded', async () => {
    const { source, outputSizeBytes } = await converted(photo, { format: 'jpeg' }, { rotation: 180 });
    expect(outputSizeBytes / source.sizeBytes).toBeGreaterThan(0.85);
  });
});

describe('a screenshot', () => {
  const layout = ({ outputUri }) => [
    identify(outputUri, '%w'),
    new Set(identify(outputUri, '%[jpeg:sampling-factor]').split(',')).size === 1,
  ];

  test('keeps its size under a tight target, and full colour under a roomy one', async () => {
    expect(layout(await converted(screenshot, { format: 'jpeg', targetSizeBytes: 30_000 }))).toEqual(['936', false]);
    const bitmap = drawn('screenshot.bmp', screenshot);
    expect(layout(await converted(bitmap, { format: 'jpeg', targetSizeBytes: 200_000 }))).toEqual(['936', true]);
  });

  test('is offered as a PNG only where that fits', async () => {
    const { plan } = await sampled(screenshot, 'jpeg', target(35_000));
    expect(plan.notices).toMatchObject([{ code: 'sharperAsPng', fix: { format: 'png' } }]);
    const png = await converted(screenshot, { format: 'png', preset: plan.notices[0].fix.size.preset });
    expect(png.outputSizeBytes).toBeLessThanOrEqual(35_000);
    expect(exiftool(png.outputUri)).toMatchObject({ ImageWidth: 936, ColorType: 3 });
    expect((await sampled(screenshot, 'jpeg', target(10_000))).plan.notices).toEqual([]);
  });

  test.each([
    ['colour', '-define png:color-type=2'],
    ['black and white', '-monochrome'],
  ])('in %s is never the larger PNG at a lower resolution', async (name, options) => {
    const job = await converted(drawn(`${name}.png`, screenshot, options), { format: 'png', width: 700 });
    expect(job.outputSizeBytes).toBeLessThanOrEqual(job.source.sizeBytes);
    expect([identify(job.outputUri, '%w'), noticesOf(job)]).toEqual(['700', ['coloursReduced']]);
  });
});
