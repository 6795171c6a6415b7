import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ffmpeg, ffprobe, tempDir } from '../../../test-support/engine';
import { hardware, launchPhone, moveApp } from '../../../test-support/phone-ffmpeg';

const ENCODE = { edit: { rotation: 180 } };

function clipOf(graph, ...args) {
  const path = join(tempDir(), 'clip.mp4');
  ffmpeg('-f', 'lavfi', '-i', `${graph}:r=30:d=1.2`, '-preset', 'ultrafast', ...args, path);
  return path;
}

const clip = clipOf('testsrc2=s=320x180');

/** Near 0 for the test pattern, and over 200 for what a faulty decoder makes of it. */
function greenness(path) {
  const pixel = join(tempDir(), 'pixel.rgb');
  ffmpeg('-i', path, '-frames:v', '1', '-vf', 'scale=1:1', '-pix_fmt', 'rgb24', pixel);
  const [red, green] = readFileSync(pixel);
  return green - red;
}

async function decoderFor(path, { convert }) {
  const job = await convert(path, ENCODE);
  expect(job).toMatchObject({ status: 'succeeded' });
  expect(greenness(job.outputUri)).toBeLessThan(30);
  expect(ffprobe(job.outputUri).streams[0].nb_frames).toBe('36');
  return job.coders.decoder;
}

const notes = new Map();
const phone = launchPhone({ get: async (key) => notes.get(key), set: async (...note) => notes.set(...note) });
beforeEach(() => notes.clear());

const untilHardwareDecodes = async () => {
  while (hardware.decoderUses === 0) await new Promise((resolve) => setTimeout(resolve, 5));
};

it.each([
  ['videotoolbox', 'yuv420p10le', 'h264-videotoolbox'],
  ['mediacodec', 'yuv420p', 'h264-mediacodec'],
  ['mediacodec', 'yuv420p10le', 'software'],
])('with %s, %s is decoded by %s', async (api, pixelFormat, decoder) => {
  hardware.api = api;
  expect(await decoderFor(clipOf('testsrc2=s=320x180', '-pix_fmt', pixelFormat), launchPhone())).toBe(decoder);
});

it('never uses a decoder whose picture was wrong', async () => {
  hardware.decoderFault = 'green';
  expect(await decoderFor(clip, phone)).toBe('software');
  hardware.decoderFault = undefined;
  expect(await decoderFor(clip, phone)).toBe('software');
});

it('trusts a decoder only at the depth that it was tried at', async () => {
  expect(await decoderFor(clip, phone)).toBe('h264-videotoolbox');
  hardware.decoderFault = 'green';
  expect(await decoderFor(clipOf('testsrc2=s=320x180', '-pix_fmt', 'yuv420p10le'), phone)).toBe('software');
});

it('gives a slower decoder another trial only on a larger picture', async () => {
  hardware.decoderFault = 'slow';
  expect(await decoderFor(clip, phone)).toBe('software');
  hardware.decoderFault = undefined;
  expect(await decoderFor(clip, phone)).toBe('software');
  expect(await decoderFor(clipOf('testsrc2=s=480x270'), phone)).toBe('h264-videotoolbox');
});

it('takes no blank opening as proof', async () => {
  expect(await decoderFor(clipOf('color=black:s=320x180'), phone)).toBe('software');
});

it('never repeats a trial that killed the app', async () => {
  hardware.decoderFault = 'killsApp';
  void phone.convert(clip, ENCODE);
  await untilHardwareDecodes();
  hardware.decoderFault = undefined;
  hardware.decoderUses = 0;
  expect(await decoderFor(clip, launchPhone(phone.notes))).toBe('software');
  expect(hardware.decoderUses).toBe(0);
});

it.each([
  ['was cancelled', undefined, (controller) => controller.abort()],
  ['ran in the background', 'slow', () => moveApp('background')],
  ['was refused one file', 'refuses', () => {}],
])('holds nothing against a decoder whose trial %s', async (_name, fault, interrupt) => {
  const controller = new AbortController();
  hardware.decoderFault = fault;
  const job = phone.convert(clip, ENCODE, undefined, controller.signal);
  await untilHardwareDecodes();
  interrupt(controller);
  expect((await job).status).toBe(controller.signal.aborted ? 'cancelled' : 'succeeded');
  moveApp('active');
  hardware.decoderFault = undefined;
  expect(await decoderFor(clip, phone)).toBe('h264-videotoolbox');
});

it('goes on in software, with every frame, when a trusted decoder refuses a file or dies', async () => {
  expect(await decoderFor(clip, phone)).toBe('h264-videotoolbox');
  for (hardware.decoderFault of ['refuses', 'dies']) expect(await decoderFor(clip, phone)).toBe('software');
});
