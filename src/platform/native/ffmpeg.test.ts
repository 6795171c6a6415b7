import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ffmpeg, ffprobe, tempDir } from '../../../test-support/engine';
import { hardware, launchPhone } from '../../../test-support/phone-ffmpeg';

const dir = tempDir();
const [clip, photo, scratched] = ['clip.mp4', 'photo.png', 'scratched.mp3'].map((name) => join(dir, name));
const TONE = ['-filter_complex', 'sine=d=20'];
const NOWHERE = ['-f', 'null', '-'];
const { run, probe } = launchPhone().ports.ffmpeg;

beforeAll(() => {
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=s=320x180:d=3,noise=alls=30:allf=t', '-preset', 'ultrafast', clip);
  ffmpeg('-i', clip, '-frames:v', '1', photo);
  ffmpeg(...TONE, scratched);
  writeFileSync(scratched, readFileSync(scratched).fill(0x55, 50_000, 50_300));
});

describe('the library without the port', () => {
  async function execute(args) {
    const { FFmpegKit } = jest.requireActual('ffmpeg-kit-react-native');
    const session = await new Promise((done) => FFmpegKit.executeWithArgumentsAsync(args, done));
    const log = (await session.getAllLogs()).map((entry) => entry.getMessage()).join('');
    return { code: (await session.getReturnCode()).getValue(), log };
  }

  it('fails on reaching a size limit', async () => {
    expect((await execute([...TONE, '-fs', '1000', join(tempDir(), 'a.wav')])).code).toBe(-541478725);
  });

  it('keeps a global option for later runs', async () => {
    expect((await execute(['-i', scratched, ...NOWHERE])).code).toBe(0);
    await execute(['-xerror', ...TONE, ...NOWHERE]);
    expect((await execute(['-i', scratched, ...NOWHERE])).code).not.toBe(0);
  });

  it('blanks the log of a run that a quieter one overlaps', async () => {
    const [listing] = await Promise.all([execute(['-version']), execute(['-v', 'error', ...TONE, ...NOWHERE])]);
    expect(listing.log).toBe('');
  });
});

it('tries again when an encoder overshoots into the size limit', async () => {
  hardware.overshoot = 1.6;
  const job = await launchPhone().convert(clip, { output: { targetSizeBytes: 200_000 } });
  expect(job).toMatchObject({ status: 'succeeded' });
  expect(job.encodes).toBeGreaterThan(1);
  const { size, duration } = ffprobe(job.outputUri).format;
  expect(Number(size)).toBeLessThanOrEqual(200_000);
  expect(Number(duration)).toBeCloseTo(3, 1);
});

it('converts sound with one bad frame after a picture, which is read strictly', async () => {
  const { convert } = launchPhone();
  expect(await convert(photo, { output: { format: 'jpeg' } })).toMatchObject({ status: 'succeeded' });
  const job = await convert(scratched, { output: { format: 'wav' } });
  expect(job).toMatchObject({ status: 'succeeded' });
  expect(Number(ffprobe(job.outputUri).format.duration)).toBeCloseTo(20, 0);
});

it.each([['-xerror'], ['-max_error_rate', '0']])('forgets %s after its run', async (...option) => {
  expect((await run([...option, '-i', scratched, ...NOWHERE])).exitCode).not.toBe(0);
  expect((await run(['-i', scratched, ...NOWHERE])).exitCode).toBe(0);
});

it('reports progress at the usual pace after a run with -nostats', async () => {
  const [flooded, usual] = [jest.fn(), jest.fn()];
  await run(['-nostats', ...TONE, ...NOWHERE], { onStats: flooded });
  await run([...TONE, ...NOWHERE], { onStats: usual });
  expect(usual.mock.calls.length).toBeLessThan(flooded.mock.calls.length / 5);
});

it('gives each of the commands that overlap the log that it asked for', async () => {
  const measure = () => run(['-loglevel', 'info', '-i', scratched, '-af', 'volumedetect', ...NOWHERE]);
  const quiet = () => run(['-loglevel', 'error', ...TONE, ...NOWHERE]);
  const [measured] = await Promise.all([measure(), quiet(), probe(['-v', 'error', '-of', 'json', clip])]);
  expect(measured.log).toContain('max_volume');
  const [{ log }] = await Promise.all([quiet(), measure()]);
  expect(log).toBe('');
});
