import type { AudioCodec } from '../model/formats';
import type { AudioTrack } from '../model/track-facts';

type StreamOptions = Record<string, string>;

export interface AudioSettings {
  kbps: number;
  precision: AudioTrack['precision'];
  /** The size matters more than the quality of hard passages. */
  fitted: boolean;
}

interface Bitrates {
  choices: number[];
  defaultPerChannel: number;
  /** What the encoder accepts and meets, in kbit/s. */
  range(sampleRateHz: number, channels: number): [number, number];
  /** It drops treble by itself when starved, so a lower sample rate gains nothing. */
  narrowsBandwidth?: true;
  /** Unset where a packet holds about 1024 samples. */
  packetsPerSecond?: number;
}

export interface AudioEncoder {
  /** The source codecs that can be copied as this one. */
  copies: RegExp;
  maxChannels: number;
  /** A lossless encoder takes any other rate too. */
  sampleRatesHz: number[];
  /** Unset for a lossless encoder. */
  bitrates?: Bitrates;
  /** It stores samples over full scale as they are. */
  keepsFloat?: true;
  /** FFmpeg's options for one stream. */
  options(settings: AudioSettings): StreamOptions;
}

const LOSSY_RATES = [8000, 11025, 16000, 22050, 24000, 32000, 44100, 48000];
const LOSSLESS_RATES = [...LOSSY_RATES, 96000];
const BITRATES = [32, 48, 64, 96, 128, 160, 192, 256, 320];
const MP3_STEPS = [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];

const bitrate = (kbps: number): StreamOptions => ({ b: String(Math.round(kbps * 1000)) });

/** A constant rate gives an exact size but comes only in steps. An average rate fills the gaps between them. */
function mp3Rate({ kbps, fitted }: AudioSettings): StreamOptions {
  const step = MP3_STEPS.find((each) => each <= kbps && each >= kbps * (fitted ? 0.9 : 1));
  return step ? bitrate(step) : { ...bitrate(kbps), abr: '1' };
}

function vorbisRangePerChannel(sampleRateHz: number): [number, number] {
  if (sampleRateHz >= 32000) return [32, 190];
  if (sampleRateHz >= 16000) return [16, 86];
  return sampleRateHz > 8000 ? [12, 44] : [8, 32];
}

export const AUDIO_ENCODERS: Record<AudioCodec, AudioEncoder> = {
  aac: {
    copies: /^aac$/,
    maxChannels: 6,
    sampleRatesHz: LOSSY_RATES,
    bitrates: {
      choices: BITRATES,
      defaultPerChannel: 64,
      // Whatever it is asked for, FFmpeg's encoder spends no more than about 3 bits on a sample.
      range: (hz, channels) => [8 * channels, Math.floor((3 * hz) / 1000) * channels],
    },
    options: ({ kbps }) => ({ c: 'aac', ...bitrate(kbps) }),
  },
  mp3: {
    copies: /^mp3$/,
    maxChannels: 2,
    sampleRatesHz: LOSSY_RATES,
    bitrates: {
      choices: BITRATES,
      defaultPerChannel: 96,
      range: (hz) => (hz >= 32000 ? [32, 320] : [8, hz >= 16000 ? 160 : 64]),
    },
    options: (settings) => ({ c: 'libmp3lame', ...mp3Rate(settings) }),
  },
  vorbis: {
    copies: /^vorbis$/,
    maxChannels: 6,
    sampleRatesHz: LOSSY_RATES,
    bitrates: {
      choices: BITRATES.filter((kbps) => kbps >= 64),
      defaultPerChannel: 80,
      range(hz, channels) {
        const [min, max] = vorbisRangePerChannel(hz);
        return [min * channels, max * channels];
      },
    },
    options: ({ kbps }) => ({ c: 'libvorbis', ...bitrate(kbps) }),
  },
  opus: {
    copies: /^opus$/,
    maxChannels: 6,
    sampleRatesHz: [8000, 12000, 16000, 24000, 48000],
    bitrates: {
      choices: BITRATES.slice(0, -1),
      defaultPerChannel: 48,
      range: (_, channels) => [6 * channels, 256 * channels],
      narrowsBandwidth: true,
      packetsPerSecond: 50,
    },
    options: ({ kbps, fitted }) => ({ c: 'libopus', ...bitrate(kbps), vbr: fitted ? 'off' : 'on' }),
  },
  pcm: {
    copies: /^pcm_(u8|s16le|s24le|s32le|f32le)$/,
    maxChannels: Infinity,
    sampleRatesHz: LOSSLESS_RATES,
    keepsFloat: true,
    options: ({ precision }) => ({ c: precision === 'float' ? 'pcm_f32le' : `pcm_s${precision}le` }),
  },
  flac: {
    copies: /^flac$/,
    maxChannels: 8,
    sampleRatesHz: LOSSLESS_RATES,
    options: ({ precision }) => ({ c: 'flac', sample_fmt: precision === 16 ? 's16' : 's32' }),
  },
};

export function audioChoices(codec: AudioCodec): { bitratesKbps: number[]; sampleRatesHz: number[] } {
  const { bitrates, sampleRatesHz } = AUDIO_ENCODERS[codec];
  return { bitratesKbps: bitrates?.choices ?? [], sampleRatesHz };
}
