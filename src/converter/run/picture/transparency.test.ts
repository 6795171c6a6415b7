import { exiftool, ffmpeg } from '../../../../test-support/engine';
import { at, converted, distance, drawn, identify, noticesOf, samplesOf } from '../../../../test-support/pictures';

const INDEXED = 3;
const onWhite = (path) => samplesOf(path, 'rgb', '-background', 'white', '-flatten');

test.each(['png', 'tiff'])('a resized logo keeps its one colour to the very edge in %s', async (format) => {
  const logo = drawn('logo.png', '-size 61x61 xc:#c86428 -bordercolor none -border 20 -define png:color-type=6');
  const samples = samplesOf((await converted(logo, { format, width: 37 })).outputUri, 'rgba');
  const reds = samples.filter((_, index) => index % 4 === 0 && samples[index + 3] > 8);
  expect(
    distance(
      reds,
      reds.map(() => 200),
    ),
  ).toBeLessThan(4);
  expect(Math.max(...samples)).toBe(255);
});

test('a WebP that shrinks to fit a target gets no dark fringe', async () => {
  const lace = drawn(
    'lace.png',
    '-size 200x200 -seed 1 xc: +noise Random -channel G -separate +channel -threshold 50% -alpha copy -define png:color-type=6',
  );
  const { outputUri } = await converted(lace, { format: 'webp', targetSizeBytes: 2500 });
  expect(Number(identify(outputUri, '%w'))).toBeLessThan(200);
  expect(Math.min(...onWhite(outputUri))).toBeGreaterThan(245);
});

test.each([2, 4, 16, 200])(
  'a PNG of %i colours that is turned and cropped keeps its palette exactly',
  async (colours) => {
    const source = drawn(
      `palette-${colours}.png`,
      `-size 60x40 gradient:#f008-#00ff -swirl 90 -depth 8 -colors ${colours} -depth 8 -define png:exclude-chunk=bKGD`,
    );
    const { outputUri } = await converted(
      source,
      { format: 'png' },
      { rotation: 90, crop: { x: 3, y: 5, w: 31, h: 47 } },
    );
    expect([source, outputUri].map((path) => exiftool(path).ColorType)).toEqual([INDEXED, INDEXED]);
    expect(samplesOf(outputUri, 'rgba')).toEqual(
      samplesOf(source, 'rgba', '-rotate', '90', '+repage', '-crop', '31x47+3+5'),
    );
  },
);

test("a PNG preset keeps a window's soft shadow in its palette", async () => {
  const shadow = '( +clone -background black -shadow 60x8+0+4 ) +swap -background none -layers merge +repage';
  const window = drawn(
    'window.png',
    '-size 160x120 -seed 1 xc:#dde -attenuate 0.1 +noise Gaussian',
    shadow,
    '-depth 8',
  );
  const { outputUri, outputSizeBytes, source } = await converted(window, { format: 'png', preset: 'smaller' });
  expect(exiftool(outputUri).ColorType).toBe(INDEXED);
  expect(outputSizeBytes).toBeLessThan(source.sizeBytes);
  expect(distance(onWhite(outputUri), onWhite(window))).toBeLessThan(12);
  expect(distance(...[outputUri, window].map((path) => samplesOf(path, 'gray', '-alpha', 'extract')))).toBeLessThan(8);
});

test.each([
  ['webm', 'libvpx-vp9', 'yuva420p'],
  ['mov', 'prores_ks', 'yuva444p10le'],
])('a still from a transparent %s stays transparent, or turns white', async (type, codec, pixelFormat) => {
  const clip = at(`clear.${type}`);
  ffmpeg(
    '-f',
    'lavfi',
    '-i',
    'color=red:16x32:d=0.2,format=rgba,pad=32:32:16:0:black@0',
    '-c:v',
    codec,
    '-pix_fmt',
    pixelFormat,
    clip,
  );
  const png = samplesOf((await converted(clip, { format: 'png' }, { stillFrameMs: 100 })).outputUri, 'rgba');
  expect([png[3], png.at(-1)]).toEqual([0, 255]);
  const jpeg = await converted(clip, { format: 'jpeg' }, { stillFrameMs: 100 });
  expect(samplesOf(jpeg.outputUri)[1]).toBeGreaterThan(250);
  expect(noticesOf(jpeg)).toEqual(['transparencyFlattened']);
});
