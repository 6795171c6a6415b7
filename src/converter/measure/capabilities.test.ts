import { nodeFFmpeg } from '@/platform/node/ffmpeg';
import { createNodeFiles } from '@/platform/node/files';

import { ffmpeg, tempDir } from '../../../test-support/engine';
import { createCapabilityFinder } from './capabilities';

const finderOver = (run) =>
  createCapabilityFinder({ ffmpeg: { ...nodeFFmpeg, run }, files: createNodeFiles(tempDir()) });

it("agrees with FFmpeg's own help on whether it applies apertures", async () => {
  const { appliesAperture } = await finderOver(nodeFFmpeg.run)({ kind: 'video' });
  expect(appliesAperture).toBe(ffmpeg('-h', 'long').includes('-apply_cropping'));
});

it('asks again after a trial that failed without saying why', async () => {
  const run = jest.fn().mockResolvedValueOnce({ exitCode: 1, log: '' }).mockResolvedValue({ exitCode: 0, log: '' });
  const find = finderOver(run);
  await find({ kind: 'video' });
  expect(await find({ kind: 'video' })).toMatchObject({ appliesAperture: true });
});

it.each(['jpeg', 'mp3', { kind: 'image' }, { kind: 'audio' }])("doesn't wait for FFmpeg for %j", async (need) => {
  const neverAnswers = () => new Promise(() => {});
  expect(await finderOver(neverAnswers)(need)).toMatchObject({ limits: nodeFFmpeg.limits });
});
