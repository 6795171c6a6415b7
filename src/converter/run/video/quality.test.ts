import { statSync } from 'node:fs';

import { hardware, launchPhone } from '../../../../test-support/phone-ffmpeg';
import { converted, lavfi, make } from '../../../../test-support/timed';
import { psnrOf } from '../../../../test-support/video';

const scene = (seconds) => `testsrc2=s=320x180:d=${seconds},rotate=t/2,gblur=sigma=0.8`;
const onPhone = (source, request) => launchPhone().convert(source, request);

describe('a trim to the one busy second of a clip keeps its picture', () => {
  const source = make('uneven.mp4', ...lavfi(`${scene(1)},tpad=start_duration=20`), '-g', '25', '-crf', '20');
  const edit = { trimStartMs: 20_000 };
  const expectKept = (path) =>
    expect(psnrOf(path, 'null', source, 'trim=start=20,colormatrix=bt601:bt709')).toBeGreaterThan(36);

  test.each([{ videoCodec: 'h264' }, { videoCodec: 'hevc' }, { format: 'webm' }])('as %j', async (output) => {
    expectKept((await converted(source, output, edit)).path);
  });

  test('on an encoder that takes only a bitrate', async () => {
    expectKept((await onPhone(source, { edit })).outputUri);
  });
});

test.each([
  ['black', 'add'],
  ['still', 'clone'],
])('after a %s opening, a target still has bits for the end', async (_, mode) => {
  const picture = lavfi(`${scene(6)},tpad=start_duration=8:start_mode=${mode}`);
  const source = make(
    'opening.mp4',
    ...picture,
    '-g',
    '25',
    '-crf',
    '14',
    '-preset',
    'ultrafast',
    '-colorspace',
    'bt709',
  );
  const { path } = await converted(source, { targetSizeBytes: 150_000, width: 320 });
  const psnrAt = (second) => psnrOf(path, `trim=start=${second}:duration=1`, source, `trim=start=${second}`);
  expect(psnrAt(13)).toBeGreaterThan(Math.max(30, psnrAt(8) - 6));
});

describe.each([
  ['smaller', 0.5, 33],
  ['smallest', 0.2, 29],
])('%s', (preset, share, leastPsnr) => {
  const asCamera = ['-preset', 'ultrafast', '-b:v', '900k', '-g', '25', '-colorspace', 'bt709'];
  const original = make('camera.mp4', ...lavfi(scene(3)), ...lavfi('sine=d=3'), ...asCamera);
  const mostBytes = share * statSync(original).size;

  test("keeps a good picture in its share of a camera's original, at about the size that was shown", async () => {
    const { path, outputSizeBytes, estimatedBytes } = await converted(original, { preset });
    expect(outputSizeBytes).toBeLessThanOrEqual(mostBytes);
    expect(Math.abs(estimatedBytes / outputSizeBytes - 1)).toBeLessThan(0.25);
    expect(psnrOf(path, 'null', original, 'null')).toBeGreaterThan(leastPsnr);
  });

  test('keeps to that share on hardware that overshoots', async () => {
    hardware.overshoot = 2.5;
    expect((await onPhone(original, { output: { preset } })).outputSizeBytes).toBeLessThanOrEqual(mostBytes);
  });

  test('leaves a video that is already small as it is', async () => {
    const small = make('small.mp4', ...lavfi(scene(2)), '-b:v', '20k');
    expect(await converted(small, { preset })).toMatchObject({ encodes: 0, codes: ['nothingToGain'] });
  });
});

test('a preset keeps another codec where no encode could be as small', async () => {
  const tiny = make('tiny.mp4', ...lavfi('color=teal:s=320x180:r=5:d=4'), '-c:v', 'libvpx-vp9', '-cpu-used', '8');
  expect(await converted(tiny, { preset: 'smaller' })).toMatchObject({
    streams: [{ codec_name: 'vp9' }],
    codes: ['nothingToGain'],
  });
});
