import { statSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, exiftool, ffmpeg, ffprobe, tempDir } from '../../../../test-support/engine';
import type { EditSpec } from '../../model/edit';
import type { ConversionJob, OutputSpec } from '../../model/job';

const dir = tempDir();
const [video, sound, photo] = ['video.mp4', 'sound.wav', 'photo.png'].map((name) => join(dir, name));
const lavfi = (graph: string): string[] => ['-f', 'lavfi', '-i', graph];
const NOISE = lavfi('anoisesrc=color=pink:seed=1:sample_rate=44100');

beforeAll(() => {
  const picture = lavfi('testsrc2=size=480x270:rate=24,noise=alls=12:allf=t');
  ffmpeg(...picture, ...NOISE, '-t', '6', '-ac', '2', '-preset', 'ultrafast', '-crf', '16', video);
  ffmpeg(...NOISE, '-t', '10', '-ac', '2', sound);
  ffmpeg(...lavfi('mandelbrot=size=1024x768,noise=alls=12'), '-frames:v', '1', '-pix_fmt', 'rgb24', photo);
});

type Output = Partial<OutputSpec> & { targetSizeBytes: number };

/** Converts, checks the size on disk against the target, and gives the output's path. */
async function fit(input: string, output: Output, minFill: number, edit: Partial<EditSpec> = {}): Promise<string> {
  const job: ConversionJob = await convertFile(input, { edit, output });
  expect(job.error).toBeUndefined();
  const path = job.outputUri ?? '';
  const fill = statSync(path).size / output.targetSizeBytes;
  expect(fill).toBeLessThanOrEqual(1);
  expect(fill).toBeGreaterThanOrEqual(minFill);
  return path;
}

const expectSeconds = (path: string, seconds: number): void =>
  expect(Math.abs(Number(ffprobe(path).format.duration) - seconds)).toBeLessThan(0.2);

describe.each<Partial<OutputSpec>>([
  { format: 'mp4', videoCodec: 'h264' },
  { format: 'mov', videoCodec: 'hevc' },
  { format: 'webm', videoCodec: 'vp9' },
])('$videoCodec in $format', (output) => {
  test('fills 90% of its target, whole and with sound', async () => {
    const path = await fit(video, { ...output, targetSizeBytes: 300_000 }, 0.9);
    expect(ffprobe(path).streams).toHaveLength(2);
    expectSeconds(path, 6);
  });

  test('does not pad easy content', async () => {
    const blank = join(tempDir(), 'blank.avi');
    ffmpeg(...lavfi('color=teal:size=320x240:rate=24:duration=6'), '-c:v', 'rawvideo', blank);
    const path = await fit(blank, { ...output, targetSizeBytes: 1_000_000 }, 0);
    expect(statSync(path).size).toBeLessThan(50_000);
    expectSeconds(path, 6);
  });
});

test('the budget follows trim and speed, and counts tags', async () => {
  const metadata = { comment: 'long '.repeat(2000).trim() };
  const edit = { trimStartMs: 1000, trimEndMs: 5000, speed: 2 };
  const path = await fit(video, { format: 'mp4', targetSizeBytes: 100_000, metadata }, 0.85, edit);
  expectSeconds(path, 2);
  expect(exiftool(path).Comment).toBe(metadata.comment);
});

test('a starved video shrinks on Auto, and keeps a chosen resolution', async () => {
  const output: Output = { format: 'mp4', targetSizeBytes: 55_000 };
  expect(ffprobe(await fit(video, output, 0.9)).streams[0].height).toBeLessThan(270);
  expect(ffprobe(await fit(video, { ...output, width: 480 }, 0.9)).streams[0].height).toBe(270);
});

describe.each(['m4a', 'aac', 'mp3', 'opus'] as const)('%s', (format) => {
  test.each([28_000, 135_000])('fills 85%% of %d bytes', async (targetSizeBytes) => {
    const decoded = join(tempDir(), 'decoded.wav');
    ffmpeg('-i', await fit(sound, { format, targetSizeBytes }, 0.85), decoded);
    expectSeconds(decoded, 10);
  });
});

describe.each(['jpeg', 'webp', 'heic'] as const)('%s', (format) => {
  test('keeps its size when quality is enough, and shrinks when it is not', async () => {
    const roomy = await fit(photo, { format, targetSizeBytes: 300_000 }, 0.85);
    expect(exiftool(roomy).ImageWidth).toBe(1024);
    const tight = await fit(photo, { format, targetSizeBytes: 12_000, metadata: { comment: 'x'.repeat(2000) } }, 0.85);
    expect(exiftool(tight).ImageWidth).toBeLessThan(1024);
  });
});

test.each([
  [{ format: 'mp4' }, video],
  [{ format: 'mp4', videoCodec: 'hevc' }, video],
  [{ format: 'webm' }, video],
  [{ format: 'webm', width: 480 }, video],
  [{ format: 'jpeg' }, photo],
])('an impossible target for %j fails and names a size that works', async (output, input) => {
  const { failure } = await convertFile(input, { output: { ...output, targetSizeBytes: 100 } });
  await fit(input, { ...output, targetSizeBytes: failure.fix.size.bytes }, 0.5);
});
