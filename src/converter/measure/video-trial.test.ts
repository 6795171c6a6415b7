import { encoderArgs, VIDEO_ENCODERS } from '../codecs/video-encoders';
import type { Workspace } from '../engine/workspace';
import { findVideoEncoder } from './video-trial';

const valueOf = (args: string[], option: string) =>
  args.includes(option) ? args[args.indexOf(option) + 1] : undefined;

const argsOf = (id: string, quality?: { level: number; maxKbps: number }) =>
  encoderArgs(
    VIDEO_ENCODERS.find((row) => row.id === id)!,
    { kbps: 1200, quality, frameRate: 29.97, durationMs: 9000, sparesMemory: false },
  );

describe.each(['h264', 'hevc'])('%s on phones', (codec) => {
  test.each([undefined, { level: 70, maxKbps: 3000 }])('VideoToolbox gets a bitrate, never -q:v (%j)', (quality) => {
    const args = argsOf(`${codec}-videotoolbox`, quality);
    expect(valueOf(args, '-c:v')).toBe(`${codec}_videotoolbox`);
    expect(valueOf(args, '-b:v')).toBe('1200000');
    expect(args.join(' ')).not.toMatch(/-q:v|-crf|-preset/);
  });

  test('MediaCodec gets nv12, a constant rate, two-second keyframes and no global header', () => {
    const args = argsOf(`${codec}-mediacodec-cbr`);
    const options = ['-c:v', '-pix_fmt', '-bitrate_mode', '-b:v', '-g', '-flags:v'];
    expect(options.map((option) => valueOf(args, option))).toEqual([
      `${codec}_mediacodec`,
      'nv12',
      'cbr',
      '1200000',
      '60',
      '-global_header',
    ]);
    expect(argsOf(`${codec}-mediacodec`)).toEqual(args.filter((arg) => arg !== '-bitrate_mode' && arg !== 'cbr'));
  });
});

test.each(VIDEO_ENCODERS.map(({ id }) => id))('%s tags its output as limited-range BT.709', (id) => {
  expect(argsOf(id).join(' ')).toContain('-colorspace bt709 -color_range tv');
});

describe('trial encodes', () => {
  function device(works: RegExp, frames: number): Workspace {
    const ffmpeg = {
      limits: { memoryBytes: 1e9 },
      run: async (args: string[]) => ({ exitCode: works.test(args.join(' ')) ? 0 : 1, log: '' }),
      probe: async () => ({ streams: [{ nb_read_packets: String(frames) }] }),
    };
    return { ffmpeg, dir: '/scratch' } as unknown as Workspace;
  }

  test.each([
    [/videotoolbox/, 6, 'h264-videotoolbox'],
    [/mediacodec/, 6, 'h264-mediacodec-cbr-high'],
    [/^(?!.*-profile).*mediacodec/, 6, 'h264-mediacodec-cbr'],
    [/^(?!.*-bitrate_mode).*mediacodec/, 6, 'h264-mediacodec-high'],
    [/mediacodec/, 0, undefined],
    [/hevc_mediacodec/, 6, undefined],
  ])('where %s runs and writes %i frames, H.264 uses %s', async (works, frames, id) => {
    expect(await findVideoEncoder('h264', device(works, frames))).toBe(id);
  });
});
