import * as fc from 'fast-check';

import { beepSecond, converted, decoded, frameColours, lavfi, make } from '../../test-support/timed';
import { addCleanAperture, expectColour, setDisplayMatrix } from '../../test-support/video';
import { clamp } from '../utils/numbers';

const STORED = { width: 192, height: 128 };
// Top left, top right, bottom left, bottom right.
const REGIONS = [
  [200, 40, 40],
  [40, 170, 60],
  [40, 80, 200],
  [220, 190, 40],
];
const FLASH_SECOND = 0.8;
const PIXEL_FORMATS = [
  ...['yuv420p', 'yuv422p', 'yuv444p'].flatMap((layout) => [layout, `${layout}10le`, `${layout}12le`]),
  ...['bgr0', 'gbrp10le', 'gbrp12le', 'bgra', 'yuva420p', 'yuva444p10le'],
];
const CLOCKWISE = { 0: [1, 0, 0, 1], 90: [0, 1, -1, 0], 180: [-1, 0, 0, -1], 270: [0, -1, 1, 0] };

const quarterTurns = fc.constantFrom(0, 90, 180, 270);
const margins = (max) => fc.option(fc.tuple(...[0, 1, 2, 3].map(() => fc.nat(max))), { freq: 3 });
const cases = fc.record({
  pixelFormat: fc.constantFrom(...PIXEL_FORMATS),
  layout: fc.constantFrom('mono', 'stereo', 'quad', '5.1', '7.1'),
  storedRotation: quarterTurns,
  aperture: margins(9),
  rotation: quarterTurns,
  crop: margins(21),
  scale: fc.constantFrom(1, 1, 0.75, 0.5),
  trimStartMs: fc.constantFrom(0, 130, 620),
  trimEndMs: fc.constantFrom(undefined, 1270),
  speed: fc.constantFrom(1, 0.5, 1.5, 2),
});

function sourceFor({ pixelFormat, layout, storedRotation, aperture }) {
  const boxes = REGIONS.map(
    (colour, at) => `drawbox=${96 * (at % 2)}:${64 * (at >> 1)}:96:64:0x${Buffer.from(colour).toString('hex')}:fill`,
  );
  const flash = `drawbox=c=white:t=fill:enable='between(t,${FLASH_SECOND - 0.01},1)'`;
  const picture = `color=s=192x128:d=1.6,format=rgb24,${boxes},${flash},scale=out_color_matrix=bt601,format=${pixelFormat}`;
  const sound = `aevalsrc='0.5*sin(2*PI*880*t)*between(t,${FLASH_SECOND},1)':c=${layout}:s=16000:d=1.6`;
  const path = make('regions.mov', ...lavfi(picture), ...lavfi(sound), '-c:v', 'ffv1', '-c:a', 'pcm_s16le');
  if (aperture) {
    const [left, top, right, bottom] = aperture.map((margin) => 2 * margin);
    addCleanAperture(
      path,
      STORED.width - left - right,
      STORED.height - top - bottom,
      (left - right) / 2,
      (top - bottom) / 2,
    );
  }
  return setDisplayMatrix(path, CLOCKWISE[storedRotation]);
}

// The expected picture is a grid of region numbers, which is cut and turned without any of the converter's sums.
const inset = (grid, [left, top, right, bottom]) =>
  grid.slice(top, grid.length - bottom).map((row) => row.slice(left, row.length - right));
const turn = (grid, degrees) =>
  degrees
    ? turn(
        grid[0].map((_, x) => grid.map((row) => row[x]).reverse()),
        degrees - 90,
      )
    : grid;

function requestFor({ aperture, storedRotation, rotation, crop, scale }) {
  const stored = Array.from({ length: STORED.height }, (_, y) =>
    Array.from({ length: STORED.width }, (_, x) => Number(x >= 96) + 2 * Number(y >= 64)),
  );
  const rotated = turn(
    aperture
      ? inset(
          stored,
          aperture.map((margin) => 2 * margin),
        )
      : stored,
    storedRotation + rotation,
  );
  const grid = crop ? inset(rotated, crop) : rotated;
  const edit = { rotation, crop: crop ? { x: crop[0], y: crop[1], w: grid[0].length, h: grid.length } : undefined };
  return { grid, edit, width: Math.round(grid[0].length * scale) };
}

function expectRegions({ path, streams: [{ width, height }] }, grid, slack) {
  expect(width / height).toBeCloseTo(grid[0].length / grid.length, 0.7);
  const pixels = decoded(path, '-frames:v', '1', '-pix_fmt', 'rgb24', '-f', 'rawvideo');
  const regionAt = (x, y) =>
    grid[clamp(Math.floor((y * grid.length) / height), 0, grid.length - 1)][
      clamp(Math.floor((x * grid[0].length) / width), 0, grid[0].length - 1)
    ];
  for (let y = 0; y < height; y += 5) {
    for (let x = 0; x < width; x += 5) {
      // Colour is stored at half size, and so blurs at an edge.
      if (regionAt(x - 5, y - 5) !== regionAt(x + 5, y + 5)) continue;
      expectColour(pixels.subarray(3 * (y * width + x)).subarray(0, 3), REGIONS[regionAt(x, y)], slack);
    }
  }
}

const RUNS = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true };

test('a video shows each region in its place and colour, and flashes and beeps on time', async () => {
  const check = async (given, format) => {
    const { trimStartMs, trimEndMs, speed } = given;
    const { grid, edit, width } = requestFor(given);
    const out = await converted(sourceFor(given), { format, width }, { ...edit, trimStartMs, trimEndMs, speed });
    expectRegions(out, grid, 12);

    const second = (FLASH_SECOND - trimStartMs / 1000) / speed;
    const flashSecond = frameColours(out.path).findIndex((colour) => Math.min(...colour) > 230) / 25;
    expect(Math.abs(flashSecond - second)).toBeLessThanOrEqual(0.045);
    expect(Math.abs(beepSecond(out.path) - second)).toBeLessThanOrEqual(0.045);
  };
  await fc.assert(fc.asyncProperty(cases, fc.constantFrom('mp4', 'mov', 'webm'), check), RUNS);
});

test('a frame saved as a picture shows each region in its place and colour', async () => {
  const check = async (given, format) => {
    const { grid, edit, width } = requestFor(given);
    const out = await converted(
      sourceFor(given),
      { format, width, quality: 100 },
      { ...edit, stillFrameMs: given.trimStartMs },
    );
    expect(out.streams[0].width).toBe(width);
    expectRegions(out, grid, 10);
  };
  await fc.assert(fc.asyncProperty(cases, fc.constantFrom('png', 'jpeg', 'tiff'), check), RUNS);
});
