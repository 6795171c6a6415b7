import { AUDIO_ENCODERS } from '../../codecs/audio-encoders';
import type { AudioCodec } from '../../model/formats';

/** The sound as it will be written, after the user's edits and settings. */
export interface SoundRequest {
  channels: number;
  sampleRateHz: number;
  /** The user chose no sample rate, so a starved encode may lower it. */
  autoSampleRate: boolean;
}

export interface VideoSoundRequest extends SoundRequest {
  /** The bitrate that the user chose, or that of a copied track. It is kept. */
  fixedKbps?: number;
  sourceKbps?: number;
}

const SHARE_OF_TOTAL = 0.15;
const STEPS_KBPS = [128, 96, 64, 48, 32, 24, 16];
const MONO_KBPS = 64;

/** Under so many kbps for each channel, less treble sounds better than more artefacts. */
const STARVED_SAMPLE_RATES = [
  { underKbps: 12, hz: 16000 },
  { underKbps: 20, hz: 24000 },
  { underKbps: 28, hz: 32000 },
];

export function sampleRateFor(codec: AudioCodec, sound: SoundRequest, kbps: number): number {
  if (AUDIO_ENCODERS[codec].bitrates?.narrowsBandwidth || !sound.autoSampleRate) return sound.sampleRateHz;
  const starved = STARVED_SAMPLE_RATES.find(({ underKbps }) => kbps / sound.channels < underKbps);
  return Math.min(sound.sampleRateHz, starved?.hz ?? Infinity);
}

/** What the sound of a video gets out of `totalKbps`. */
export function audioShareKbps(sound: VideoSoundRequest, totalKbps: number): number {
  if (sound.fixedKbps) return sound.fixedKbps;
  const ceiling = Math.min(
    totalKbps * SHARE_OF_TOTAL,
    sound.channels === 1 ? MONO_KBPS : Infinity,
    // A second encode needs some more than the first had, but no more than that.
    (sound.sourceKbps ?? Infinity) * 1.5,
  );
  const step = STEPS_KBPS.find((kbps) => kbps <= ceiling) ?? STEPS_KBPS[STEPS_KBPS.length - 1];
  return Math.max(step, 8 * sound.channels);
}
