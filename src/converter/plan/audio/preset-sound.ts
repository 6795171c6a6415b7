import { clamp } from '../../../utils/numbers';
import { failure } from '../../model/failure';
import { DEFAULT_FORMATS, type AudioFormat, type VideoFormat } from '../../model/formats';
import type { PlanRequest } from '../../model/plan';
import { PRESET_SHARES, type Preset } from '../../model/recipe';
import type { AudioTrack } from '../../model/track-facts';
import { sampleRateFor } from '../budget/audio-share';
import { keptCover } from '../timed/extras';
import { acceptedHz, acceptedKbps, type SoundShape } from './sound-shape';

/** In kbps: the most that a channel gets, and the least that still serves the preset's purpose. */
const PRESETS: Record<Preset, { perChannel: number; least: number }> = {
  smaller: { perChannel: 56, least: 24 },
  smallest: { perChannel: 32, least: 10 },
};
/** Encoders overshoot a little, and containers and tags take their part. */
const SAFE_SHARE = 0.84;
const SHARE_OF_VIDEO = 0.25;
/** Under this, one good channel sounds better than two poor ones. */
const STEREO_KBPS = 32;

/** The sound of a file that is to come under a preset's share of its source. */
export function presetSound(
  preset: Preset,
  track: AudioTrack,
  usual: SoundShape,
  request: PlanRequest,
  format: VideoFormat | AudioFormat,
): SoundShape & { kbps: number } {
  const { source, edit, recipe } = request;
  if (!usual.encoder.bitrates) {
    throw failure('presetUnsupported', {
      format: format.label,
      field: 'format',
      fix: { format: DEFAULT_FORMATS.audio },
    });
  }
  const { perChannel, least } = PRESETS[preset];
  const leastKbps = clamp(0.7 * track.kbps, PRESETS.smallest.least, least);
  const roomBytes =
    PRESET_SHARES[preset] * source.sizeBytes - format.overhead.header - (keptCover(request)?.sizeBytes ?? 0);
  const share = format.kind === 'video' ? SHARE_OF_VIDEO / (source.tracks?.audio.length ?? 1) : SAFE_SHARE;
  const roomKbps = Math.max(leastKbps, Math.min((share * roomBytes * 8) / (source.durationMs ?? 1), track.kbps));

  const channels = roomKbps < STEREO_KBPS && !edit.channels ? 1 : usual.channels;
  const kbps = Math.min(roomKbps, perChannel * channels);
  const sound = { channels, sampleRateHz: usual.sampleRateHz, autoSampleRate: recipe.sampleRateHz === undefined };
  const wantedHz = acceptedHz(sampleRateFor(format.audioCodec, sound, kbps), usual.encoder);
  // MP3 and Vorbis go this low only at lower sample rates.
  const rates = usual.encoder.sampleRatesHz.filter((hz) => hz <= wantedHz && sound.autoSampleRate).reverse();
  const sampleRateHz =
    rates.find((hz) => acceptedKbps({ ...usual, channels, sampleRateHz: hz }, kbps) <= kbps) ?? wantedHz;
  const shape = { ...usual, channels, sampleRateHz };
  return { ...shape, kbps: acceptedKbps(shape, kbps) };
}
