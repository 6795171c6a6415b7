import { join } from 'node:path';

import { ffmpeg, ffprobe, tempDir } from '../../../test-support/engine';
import { hardware, launchPhone, moveApp } from '../../../test-support/phone-ffmpeg';

const clip = join(tempDir(), 'clip.mp4');
const ENCODE = { output: { quality: 70 } };
/** What an encoder's trial is run at. */
const TRIAL_SHORT_SIDE = 240;

const pictureOf = (job) => ffprobe(job.outputUri).streams[0];
const codesOf = (job) => job.notices.map(({ code }) => code);
const failsOver = (most, fault) => (use) => (use.shortSide > most ? fault : undefined);

beforeAll(() => ffmpeg('-f', 'lavfi', '-i', 'testsrc2=s=960x540:d=0.6', '-preset', 'ultrafast', '-crf', '5', clip));

it.each(['refuses', 'dies', 'writesNothing'])(
  'takes the next row when an encoder %s at the real size',
  async (fault) => {
    hardware.api = 'mediacodec';
    hardware.encoderFault = (use) => use.args.includes('cbr') && failsOver(TRIAL_SHORT_SIDE, fault)(use);
    const phone = launchPhone();
    expect((await phone.converter.capabilities('mp4')).videoEncoders.h264).toContain('cbr');
    const job = await phone.convert(clip, ENCODE);
    expect(job).toMatchObject({ status: 'succeeded', notices: [] });
    expect(job.coders.encoder).toMatch(/^h264-mediacodec(?!.*cbr)/);
    expect(pictureOf(job)).toMatchObject({ codec_name: 'h264', height: 540, nb_frames: '15' });
  },
);

it.each([
  ['refuses', ENCODE],
  ['dies', { output: { targetSizeBytes: 400_000 } }],
])('under Auto, takes a smaller size and says so when the last encoder %s', async (fault, request) => {
  hardware.encoderFault = failsOver(480, fault);
  const job = await launchPhone().convert(clip, request);
  expect(job).toMatchObject({ status: 'succeeded', coders: { encoder: 'h264-videotoolbox' } });
  expect(pictureOf(job)).toMatchObject({ codec_name: 'h264', height: 480, nb_frames: '15' });
  expect(job.outputSizeBytes).toBeLessThanOrEqual(request.output.targetSizeBytes ?? job.source.sizeBytes);
  expect(codesOf(job)).toEqual(['shrunkForEncoder']);
});

it('keeps the resolution and the codec that the user chose, and fails instead', async () => {
  hardware.encoderFault = (use) => use.name.startsWith('h264') && failsOver(480, 'refuses')(use);
  const job = await launchPhone().convert(clip, { output: { height: 500 } });
  expect(job).toMatchObject({ status: 'failed', failure: { code: 'encoderRefused' } });
});

it.each(['videotoolbox', 'mediacodec'])('leaves a %s session lost in the background to be paused', async (api) => {
  hardware.api = api;
  hardware.encoderFault = failsOver(480, 'dies');
  const job = await launchPhone().convert(clip, ENCODE, ({ stage }) => stage === 'converting' && moveApp('background'));
  expect(job).toMatchObject({ status: 'failed', failure: { code: 'sessionLost' } });
});

it('still falls back in the background where the hardware is there but refuses', async () => {
  hardware.encoderFault = failsOver(480, 'refuses');
  moveApp('background');
  expect(pictureOf(await launchPhone().convert(clip, ENCODE)).height).toBe(480);
});
