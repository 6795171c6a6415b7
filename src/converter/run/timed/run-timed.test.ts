import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { nodeFFmpeg } from '@/platform/node/ffmpeg';
import { createNodeFiles } from '@/platform/node/files';

import { convertFile, ffmpeg, jobFor, tempDir } from '../../../../test-support/engine';
import { createConverter } from '../../converter';
import type { FFmpegPort } from '../../model/ports';
import type { Progress } from '../../model/types';

const source = `${tempDir()}/clip.mov`;
const GRAPH = 'testsrc2=s=160x90:d=2[out0];sine=d=2[out1]';
ffmpeg('-f', 'lavfi', '-i', GRAPH, '-c:v', 'mjpeg', '-movflags', 'faststart', source);

async function convertWith(changes: Partial<FFmpegPort>) {
  const memory = { get: async () => null, set: async () => {} };
  const converter = createConverter(
    { ffmpeg: { ...nodeFFmpeg, ...changes }, files: createNodeFiles(tempDir()) },
    memory,
  );
  const outputDir = tempDir();
  const progress: Progress[] = [];
  const job = await converter.convert(await jobFor(source), outputDir, (step) => progress.push(step));
  return { job, progress, files: readdirSync(outputDir) };
}

test('a codec that the build lacks is decoded first, as the start of the progress', async () => {
  const run = jest.fn(async (input: string, output: string, onFraction: (fraction: number) => void) => {
    ffmpeg('-i', input, '-an', '-pix_fmt', 'yuv420p', output);
    onFraction(1);
  });
  const { job, progress } = await convertWith({ predecode: { codecs: ['mjpeg'], run } });
  expect(job.status).toBe('succeeded');
  expect(run).toHaveBeenCalledTimes(1);
  expect(progress).toContainEqual({ stage: 'converting', fraction: 0.3 });
});

test.each([
  ['too short', ['-t', '0.5']],
  ['without its sound', ['-an']],
  ['of another size', ['-s', '80x46']],
])('an output that is %s fails although FFmpeg exits 0', async (_, fault) => {
  const run: FFmpegPort['run'] = (args, options) =>
    nodeFFmpeg.run(
      args.at(-1).endsWith('output.mp4') ? [...args.slice(0, -1), ...fault, ...args.slice(-1)] : args,
      options,
    );
  const { job, files } = await convertWith({ run });
  expect(job).toMatchObject({ status: 'failed', failure: { code: 'wrongOutput' } });
  expect(files).toEqual([]);
});

test('a source with a large undecodable stretch fails', async () => {
  const bytes = readFileSync(source);
  const damaged = `${tempDir()}/damaged.mov`;
  writeFileSync(damaged, bytes.fill(0, Math.round(bytes.length * 0.3), Math.round(bytes.length * 0.8)));
  expect(await convertFile(damaged)).toMatchObject({ status: 'failed', failure: { code: 'damaged' } });
});

test('a picture too small for the encoder is not called damaged', async () => {
  const sliver = `${tempDir()}/sliver.mp4`;
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=size=64x8:duration=1', sliver);
  const job = await convertFile(sliver, { output: { videoCodec: 'hevc' } });
  expect(job).toMatchObject({ status: 'failed', failure: { code: 'encoderRefused' } });
});
