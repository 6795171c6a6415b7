import { spawnSync } from 'node:child_process';
import { rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { ffmpeg, tempDir } from '../test-support/engine';

const dir = tempDir();
const [command, piece] = [join(dir, 'convert.js'), join(dir, 'piece.mp4')];

// Runs inside the command. The heap's total seldom shrinks, so it also shows a peak between two samples.
const REPORT_PEAK = `{
  let peak = 0;
  const sample = () => {
    const { heapTotal, external } = process.memoryUsage();
    peak = Math.max(peak, heapTotal + external);
  };
  setInterval(sample, 5).unref();
  process.on('exit', () => console.error(sample() ?? peak));
}`;

/** The young generation would otherwise grow with garbage that nothing keeps. */
const SMALL_NURSERY = '--max-semi-space-size=1';

const JOBS = {
  probe: [],
  copy: [{ output: { format: 'mov' } }],
  'short encode': [{ edit: { trimStartMs: 30_000, trimEndMs: 31_000 }, output: { width: 160 } }],
};

beforeAll(() => {
  const entryPoints = [join(__dirname, 'convert.ts')];
  buildSync({ entryPoints, outfile: command, bundle: true, platform: 'node', banner: { js: REPORT_PEAK } });
  // A tenth of a phone's bitrate, so that the large file has as many packets as a real gigabyte.
  const graph = 'testsrc2=s=320x180:r=30:d=4,noise=alls=30:allf=t[out0];sine=d=4[out1]';
  ffmpeg('-f', 'lavfi', '-i', graph, '-preset', 'ultrafast', '-g', '30', '-b:v', '1M', piece);
});

function peaksFor(bytes, name, args) {
  const source = join(dir, name);
  ffmpeg('-stream_loop', `${Math.floor(bytes / statSync(piece).size)}`, '-i', piece, '-c', 'copy', ...args, source);
  expect(statSync(source).size).toBeGreaterThan(bytes * 0.98);
  const peaks = Object.values(JOBS).map((requests) => {
    const outputDir = tempDir();
    const settings = requests.flatMap((request) => [outputDir, JSON.stringify(request)]);
    const { status, stderr } = spawnSync('node', [SMALL_NURSERY, command, source, ...settings], { encoding: 'utf8' });
    rmSync(outputDir, { recursive: true });
    expect(status).toBe(0);
    return Number(stderr);
  });
  rmSync(source);
  return peaks;
}

test.each([
  ['indexed.mp4', []],
  ['unfinished.mkv', ['-live', '1']],
])('JS memory stays flat from 10 MB to 100 MB of %s', (name, args) => {
  const [small, large] = [10e6, 100e6].map((bytes) => peaksFor(bytes, name, args));
  const grown = Object.keys(JOBS).filter((_, index) => !(large[index] - small[index] < 10e6));
  expect(grown).toEqual([]);
});
