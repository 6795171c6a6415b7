import { readFileSync, statSync } from 'node:fs';

import { convertFile, ffprobe } from '../../../../test-support/engine';
import { lavfi, make } from '../../../../test-support/timed';

async function convert(path: string, request: Parameters<typeof convertFile>[1] = {}) {
  const job = await convertFile(path, request);
  expect(job.error).toBeUndefined();
  const { streams, format } = ffprobe(job.outputUri);
  return {
    path: job.outputUri as string,
    encodes: job.encodes,
    video: streams[0],
    audio: streams[1],
    seconds: Number(format.duration),
  };
}

/** Compares the colour at the centre of the frame. */
function expectColour(path: string, wanted: number[], { at = 0, slack = 6 } = {}): void {
  const pixel = make(
    'pixel.rgb',
    '-i',
    path,
    '-ss',
    String(at),
    '-vf',
    'format=rgb24,crop=1:1',
    '-frames:v',
    '1',
    '-f',
    'rawvideo',
  );
  const seen = [...readFileSync(pixel)];
  expect(seen.map((value, i) => (Math.abs(value - wanted[i]) <= slack ? wanted[i] : value))).toEqual(wanted);
}

const clip = make(
  'clip.mov',
  ...lavfi('testsrc2=s=320x180:r=30:d=3,noise=alls=20:allf=t'),
  ...lavfi('sine=d=3'),
  '-preset',
  'ultrafast',
);

test.each([
  ['mp4', 'h264', 'avc1', 'aac', 0],
  ['mov', 'hevc', 'hvc1', 'aac', 1],
  ['webm', 'vp9', '[0][0][0][0]', 'opus', 1],
])('writes %s with %s', async (format, videoCodec, tag, audioCodec, encodes) => {
  const out = await convert(clip, { output: { format, videoCodec } });
  expect(out).toMatchObject({
    encodes,
    video: { codec_name: videoCodec, codec_tag_string: tag, pix_fmt: 'yuv420p' },
    audio: { codec_name: audioCodec },
  });
  const bytes = readFileSync(out.path);
  expect(bytes.indexOf('moov')).toBeLessThanOrEqual(bytes.indexOf('mdat'));
});

test('trims, then changes speed, size and frame rate', async () => {
  const out = await convert(clip, {
    edit: { trimStartMs: 800, trimEndMs: 2800, speed: 2 },
    output: { width: 161, frameRate: 15 },
  });
  expect(out.video).toMatchObject({ width: 160, height: 90, avg_frame_rate: '15/1', nb_frames: '15' });
  expect(Number(out.audio.duration)).toBeCloseTo(1, 1);
});

test('a GIF keeps its last delay, is flattened on white and gets even sides', async () => {
  const clear = 'color=black@0:s=65x33:r=10:d=0.3,format=rgba,split[a][b];[a]palettegen[p];[b][p]paletteuse';
  const gif = make('clear.gif', ...lavfi(clear), '-final_delay', '200');
  const out = await convert(gif);
  expect(out.video).toMatchObject({ width: 64, height: 32 });
  expect(out.seconds).toBeCloseTo(2.2, 1);
  expectColour(out.path, [255, 255, 255]);
  expect((await convert(gif, { edit: { trimStartMs: 1200 } })).seconds).toBeCloseTo(1, 1);
});

test('a cut into a pause of a variable-rate recording starts on the frame that was on screen', async () => {
  const frames = "color=red:s=64x64:r=30:d=4,drawbox=c=blue:t=fill:enable='gte(t,2)',select='lt(t,0.3)+gte(t,3)'";
  const out = await convert(make('screen.mp4', ...lavfi(frames), '-fps_mode', 'vfr', '-bf', '0'), {
    edit: { trimStartMs: 1500 },
  });
  expect(out.seconds).toBeCloseTo(2.5, 1);
  expectColour(out.path, [255, 0, 0], { at: 1.4 });
  expectColour(out.path, [0, 0, 255], { at: 1.6 });
});

test.each(['mp4', 'webm'])('%s fits a target', async (format) => {
  const { size } = statSync((await convert(clip, { output: { format, targetSizeBytes: 150_000 } })).path);
  expect(size).toBeLessThanOrEqual(150_000);
  expect(size).toBeGreaterThan(150_000 * 0.85);
});
