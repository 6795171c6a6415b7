import { clamp } from '../../../utils/numbers';
import { AUDIO_ENCODERS, audioChoices, type AudioEncoder } from '../../codecs/audio-encoders';
import { formatOf, type AudioFormat, type VideoFormat } from '../../model/formats';
import type { ConversionRequest } from '../../model/request';
import type { AudioTrack } from '../../model/track-facts';

/** How a sound is encoded, apart from its bitrate. */
export interface SoundShape {
  encoder: AudioEncoder;
  channels: number;
  sampleRateHz: number;
}

const FLAC_SHARE_OF_PCM = 0.7;
/** A second lossy encode needs more than the first had to sound the same. */
const GAIN_OVER_SOURCE = 1.5;

function channelsFor(track: AudioTrack, { edit, recipe }: ConversionRequest, encoder: AudioEncoder): number {
  if (edit.channels) return edit.channels === 'stereo' ? 2 : 1;
  // Of the surround layouts, only 5.1 plays widely in lossy formats, and it needs a bitrate of its own.
  const limited = ['target', 'preset'].includes(recipe.size.kind) || recipe.audioBitrateKbps !== undefined;
  const playsAsLossy = track.channels === 6 && !track.isMultitrack && !limited;
  const keepsAll = track.channels <= encoder.maxChannels && (!encoder.bitrates || playsAsLossy);
  return keepsAll ? track.channels : Math.min(2, track.channels);
}

export const acceptedHz = (wantedHz: number, { bitrates, sampleRatesHz: rates }: AudioEncoder): number =>
  bitrates ? (rates.find((hz) => hz >= wantedHz) ?? rates[rates.length - 1]) : Math.round(wantedHz);

export function soundShapeFor(
  track: AudioTrack,
  request: ConversionRequest,
  format: VideoFormat | AudioFormat,
): SoundShape {
  const encoder = AUDIO_ENCODERS[format.audioCodec];
  const sampleRateHz = acceptedHz(request.recipe.sampleRateHz ?? track.sampleRateHz, encoder);
  return { encoder, sampleRateHz, channels: channelsFor(track, request, encoder) };
}

/** The nearest bitrate that the encoder meets. */
export function acceptedKbps({ encoder, sampleRateHz, channels }: SoundShape, kbps: number): number {
  const [min, max] = encoder.bitrates?.range(sampleRateHz, channels) ?? [kbps, kbps];
  return Math.floor(clamp(kbps, min, max));
}

export function usualKbps(
  track: AudioTrack,
  { encoder, channels, sampleRateHz }: SoundShape,
  quality?: number,
): number {
  if (!encoder.bitrates) {
    const bits = track.precision === 'float' ? (encoder.keepsFloat ? 32 : 24) : track.precision;
    return ((sampleRateHz * channels * bits) / 1000) * (encoder === AUDIO_ENCODERS.flac ? FLAC_SHARE_OF_PCM : 1);
  }
  const { choices, defaultPerChannel } = encoder.bitrates;
  if (quality !== undefined) return (choices[Math.round((quality / 100) * (choices.length - 1))] * channels) / 2;
  const enough = choices.find((kbps) => kbps >= track.kbps * GAIN_OVER_SOURCE) ?? Infinity;
  return Math.min(defaultPerChannel * channels, enough);
}

/** The bitrates that the encoder can meet with this request's channels and sample rate. */
export function reachableBitrates(request: ConversionRequest): number[] {
  const { source, edit, recipe } = request;
  const format = formatOf(recipe.format);
  const track = source.tracks?.audio.find(({ index }) => index === (edit.audioTrack ?? index));
  if (!track || !('audioCodec' in format)) return [];
  return audioChoices(format.audioCodec).bitratesKbps.filter((audioBitrateKbps) => {
    const shape = soundShapeFor(track, { source, edit, recipe: { ...recipe, audioBitrateKbps } }, format);
    return acceptedKbps(shape, audioBitrateKbps) === audioBitrateKbps;
  });
}
