import { readFileSync, statSync } from 'node:fs';

import { convertFile, ffmpeg, ffprobe, tempDir } from '../../../../test-support/engine';

const dir = tempDir();

function make(name: string, graph: string, ...args: string[]): string {
  ffmpeg('-f', 'lavfi', '-i', graph, ...args, `${dir}/${name}`);
  return `${dir}/${name}`;
}

async function convert(path: string, output: object, edit: object = {}) {
  const job = await convertFile(path, { edit, output });
  expect(job.error).toBeUndefined();
  const { streams, format } = ffprobe(job.outputUri);
  expect(streams).toHaveLength(1);
  return { ...streams[0], path: job.outputUri, encodes: job.encodes, seconds: Number(format.duration) };
}

function peakOf(path: string): number {
  ffmpeg('-i', path, '-f', 'f32le', `${dir}/samples`);
  return new Float32Array(new Uint8Array(readFileSync(`${dir}/samples`)).buffer).reduce(
    (peak, sample) => Math.max(peak, Math.abs(sample)),
    0,
  );
}

const leftOnly = make('left.wav', 'aevalsrc=0.8*sin(440*2*PI*t)|0:d=6');
const surround = make('surround.wav', 'sine=r=96000:d=0.5,aformat=channel_layouts=5.1(side)', '-c:a', 'pcm_f32le');
const speech = make('speech.wav', 'sine=r=8000:d=0.5');

test.each(
  Object.entries({ m4a: 'aac', aac: 'aac', wav: 'pcm', mp3: 'mp3', flac: 'flac', ogg: 'vorbis', opus: 'opus' }),
)('%s takes 96 kHz 5.1, and 8 kHz mono at any bitrate', async (format, codec) => {
  expect((await convert(surround, { format })).codec_name).toContain(codec);
  expect((await convert(speech, { format, audioBitrateKbps: 320 })).codec_name).toContain(codec);
});

test('trims, then changes speed, channels and sample rate', async () => {
  const edit = { trimStartMs: 1000, trimEndMs: 5000, speed: 2, channels: 'mono' };
  const out = await convert(leftOnly, { format: 'flac', sampleRateHz: 22050 }, edit);
  expect(out).toMatchObject({ channels: 1, sample_rate: '22050' });
  expect(out.seconds).toBeCloseTo(2, 1);
});

test.each([
  [{ channels: 'left' }, 0.8],
  [{ channels: 'right' }, 0],
  [{ volume: 0.5 }, 0.4],
  [{ volume: 2 }, 0.95],
])('%j peaks at %d', async (edit, peak) => {
  expect(peakOf((await convert(leftOnly, { format: 'wav' }, edit)).path)).toBeCloseTo(peak, 2);
});

test('extracting AAC copies it', async () => {
  const video = make('video.mp4', 'testsrc2=s=64x64:d=2[out0];sine=d=2[out1]');
  const out = await convert(video, { format: 'm4a' }, { extractAudio: true });
  expect(out.encodes).toBe(0);
  expect(out.seconds).toBeCloseTo(2, 1);
});

test.each(['m4a', 'aac', 'mp3', 'opus'])('%s fits a target', async (format) => {
  const { size } = statSync(
    (await convert(make('noise.wav', 'anoisesrc=d=6:seed=1'), { format, targetSizeBytes: 44_000 })).path,
  );
  expect(size).toBeLessThanOrEqual(44_000);
  expect(size).toBeGreaterThan(44_000 * 0.85);
});
