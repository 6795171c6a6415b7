// VideoToolbox and MediaCodec, played by software codecs. The failures are worded as in FFmpeg's sources.
import { nodeFFmpeg } from '@/platform/node/ffmpeg';

import { ffmpeg, ffprobe } from '../tools';
import { replacing, valueOf, without } from './options';

const WORKING = {
  api: 'videotoolbox',
  /** A function from `{ name, shortSide, args }` to 'refuses', 'dies', 'writesNothing' or nothing. */
  encoderFault: undefined,
  /** What the encoder spends, over what it is asked to. */
  overshoot: 1,
  /** 'refuses', 'dies', 'green', 'slow' or 'killsApp'. */
  decoderFault: undefined,
};

export const hardware = { ...WORKING, decoderUses: 0, clockSkewMs: 0 };

export const resetHardware = () => Object.assign(hardware, WORKING, { decoderUses: 0 });

/** Added to the clock by the slower decoder, so that a busy machine can't change which one wins. */
const SLOWER_BY_MS = 60_000;
const HARDWARE_CODEC = /^(h264|hevc)_(videotoolbox|mediacodec)$/;
const STAND_INS = {
  h264: ['libx264', '-preset', 'ultrafast'],
  hevc: ['libx265', '-preset', 'ultrafast', '-x265-params', 'log-level=none'],
};
const ERRORS = {
  videotoolbox: {
    encoder: { refuses: 'Cannot create compression session: -12902', dies: 'Cannot encode frame: -12903' },
    // VideoToolbox's own line comes from a decoding thread, whose lines reach no session's log.
    decoder: 'Error while decoding stream #0:0: Unknown error occurred',
  },
  mediacodec: {
    encoder: { refuses: 'MediaCodec configure failed, Generic error', dies: 'dequeue input buffer failed, -542398533' },
    decoder: '[h264_mediacodec @ 0x1] Failed to dequeue output buffer (status=-542398533)',
  },
};

export const failedWith = (...lines) => ({ exitCode: 1, log: lines.map((line) => `[error] ${line}\n`).join('') });

async function encode(args, options) {
  const [name, codec, api] = HARDWARE_CODEC.exec(valueOf(args, '-c:v')) ?? [];
  if (!name) return nodeFFmpeg.run(args, options);
  if (api !== hardware.api) return failedWith(`Unknown encoder '${name}'`);

  const output = args.at(-1);
  const software = replacing(without(args, '-bitrate_mode', '-profile:v').slice(0, -1), name, STAND_INS[codec]);
  const bitrate = Math.round(valueOf(args, '-b:v') * hardware.overshoot);
  const constantRate = ['-b:v', bitrate, '-maxrate', bitrate, '-bufsize', Math.round(bitrate / 2)].map(String);
  const result = await nodeFFmpeg.run([...software, ...constantRate, output], options);
  if (result.exitCode !== 0 || !hardware.encoderFault) return result;

  const { width, height } = ffprobe(output).streams[0];
  const fault = hardware.encoderFault({ name, shortSide: Math.min(width, height), args });
  if (fault === 'writesNothing') return nodeFFmpeg.run([...software, '-frames:v', '0', output], options);
  if (!fault) return result;
  const verdict = fault === 'refuses' ? 'Error while opening encoder' : 'Error submitting video frame to the encoder';
  return failedWith(`[${name} @ 0x1] ${ERRORS[api].encoder[fault]}`, verdict);
}

/** Hardware hands over frames with interleaved chroma. */
const withHardwareFrames = (args) =>
  args.map((arg, index) => {
    if (args[index - 1] === '-vf') return `format=nv12|p010le,${arg}`;
    return args[index - 1] === '-filter_complex' ? arg.replace(/\[0:\d+\]/, '$&format=nv12|p010le,') : arg;
  });

function withGreenInput(args) {
  const input = args[args.indexOf('-i') + 1];
  ffmpeg('-i', input, '-vf', 'lutyuv=u=0:v=0', '-preset', 'ultrafast', `${input}-green.mp4`);
  return replacing(args, input, `${input}-green.mp4`);
}

export async function runOnHardware(args, options) {
  const inputOptions = args.slice(0, Math.max(0, args.indexOf('-i')));
  const api = valueOf(inputOptions, '-hwaccel') ?? HARDWARE_CODEC.exec(valueOf(inputOptions, '-c:v'))?.[2];
  const fault = hardware.decoderFault;
  if (Boolean(api) === (fault === 'slow')) hardware.clockSkewMs += SLOWER_BY_MS;
  if (!api) return encode(args, options);
  if (api !== hardware.api) return failedWith('Device setup failed for decoder on input stream #0:0');

  hardware.decoderUses += 1;
  if (fault === 'killsApp') return new Promise(() => {});
  if (fault === 'refuses') return failedWith('Error while opening decoder for input stream #0:0');
  const software = [...without(inputOptions, '-hwaccel', '-c:v'), ...args.slice(inputOptions.length)];
  if (fault !== 'dies')
    return encode(withHardwareFrames(fault === 'green' ? withGreenInput(software) : software), options);

  // FFmpeg goes on without the frames that a decoder fails to give, unless told to stop.
  const failed = failedWith(ERRORS[api].decoder);
  if (args.lastIndexOf('-xerror') > args.lastIndexOf('-noxerror')) return failed;
  return { ...(await encode(['-skip_frame', 'nokey', ...software], options)), log: failed.log };
}
