import { converter, ffmpeg, ffprobe, probeFile, tempDir } from '../../../test-support/engine';
import { frameNumbers, numberedFrames } from '../../../test-support/numbered-frames';

const size = { width: 160, height: 90 };

function clip(name, ...args) {
  const path = `${tempDir()}/${name}`;
  ffmpeg(...args, path);
  return probeFile(path);
}

const frameOf = (source, choice) => converter.previews.frame(source, { size, ...choice }, tempDir());
const numberAt = async (source, atMs, isRough) => frameNumbers(await frameOf(source, { atMs, isRough }))[0];

test.each([
  ['h264.mp4', ['-g', '25']],
  ['open-gop.mov', ['-c:v', 'libx265', '-preset', 'ultrafast', '-x265-params', 'keyint=25:scenecut=0']],
  ['vp9.webm', ['-g', '25', '-deadline', 'realtime']],
  ['late-clock.mkv', ['-g', '25', '-output_ts_offset', '7']],
  ['stream.ts', ['-g', '10']],
  ['loop.gif', []],
])('%s gives the frame on screen on either side of a key frame, and in its last', async (name, args) => {
  const source = await clip(name, ...numberedFrames({ rate: 25, seconds: 3 }), ...args);
  expect(await numberAt(source, 1999.99)).toBe(49);
  expect(await numberAt(source, 2000)).toBe(50);
  expect(await numberAt(source, 2999.99)).toBe(74);
});

test('a rough frame is the key frame before, at the size asked for', async () => {
  const source = await clip('a.mp4', ...numberedFrames({ rate: 25, seconds: 3 }), '-g', '25', '-sc_threshold', '0');
  const path = await frameOf(source, { atMs: 1700, isRough: true });
  expect(frameNumbers(path)).toEqual([25]);
  expect(ffprobe(path).streams).toMatchObject([size]);
});

test.each(['uneven.mp4', 'uneven.webm', 'uneven.gif'])('%s lists the true starts of its frames', async (name) => {
  const uneven = ['-vf', "select='lt(n,2)+eq(n,5)+gte(n,20)'", '-fps_mode', 'vfr', '-g', '2'];
  const source = await clip(name, ...numberedFrames({ rate: 10, seconds: 4 }), ...uneven);
  const startsIn = async (range) => (await converter.previews.frameStarts(source, range)).map(Math.round);

  expect(await startsIn({ startMs: 0, endMs: 2150 })).toEqual([0, 100, 500, 2000, 2100]);
  expect((await startsIn({ startMs: 1500, endMs: 2250 })).slice(-4)).toEqual([500, 2000, 2100, 2200]);
});
