import { clamp } from '../../../utils/numbers';
import { AUDIO_ENCODERS, type AudioEncoder, type AudioSettings } from '../../codecs/audio-encoders';
import type { AudioFormat, VideoFormat } from '../../model/formats';
import { qualityLevelOf, targetBytesOf } from '../../model/recipe';
import type { ConversionRequest } from '../../model/request';
import type { AudioTrack } from '../../model/track-facts';
import type { Timeline } from '../timed/timeline';

export interface AudioPlan extends AudioSettings {
  track: AudioTrack;
  copy: boolean;
  encoder: AudioEncoder;
  /** Of an encode; a copy keeps the track's own. */
  channels: number;
  sampleRateHz: number;
}

const FLAC_SHARE_OF_PCM = 0.7;
/** A second lossy encode needs more than the first had to sound the same. */
const GAIN_OVER_SOURCE = 1.5;

function channelsFor(track: AudioTrack, { edit, recipe }: ConversionRequest, encoder: AudioEncoder): number {
  if (edit.channels) return edit.channels === 'stereo' ? 2 : 1;
  // Of the surround layouts, only 5.1 plays widely in lossy formats, and it needs a bitrate of its own.
  const limited = targetBytesOf(recipe) !== undefined || recipe.audioBitrateKbps !== undefined;
  const keepsSurround =
    track.channels <= encoder.maxChannels && (!encoder.bitrates || (track.channels === 6 && !limited));
  return keepsSurround ? track.channels : Math.min(2, track.channels);
}

function sampleRateFor(wantedHz: number, { bitrates, sampleRatesHz: rates }: AudioEncoder): number {
  return bitrates ? (rates.find((hz) => hz >= wantedHz) ?? rates[rates.length - 1]) : Math.round(wantedHz);
}

/** The nearest bitrate that the encoder accepts. */
export function acceptedKbps({ encoder, sampleRateHz, channels }: Omit<AudioPlan, 'kbps'>, kbps: number): number {
  const [min, max] = encoder.bitrates?.range(sampleRateHz, channels) ?? [kbps, kbps];
  return Math.floor(clamp(kbps, min, max));
}

function defaultKbps(plan: Omit<AudioPlan, 'kbps'>, quality: number | undefined): number {
  const { encoder, track, channels, sampleRateHz, over16Bits } = plan;
  if (!encoder.bitrates) return (sampleRateHz * channels * (over16Bits ? 24 : 16)) / 1000;
  const { choices, defaultPerChannel } = encoder.bitrates;
  if (quality !== undefined) return (choices[Math.round((quality / 100) * (choices.length - 1))] * channels) / 2;
  const enough = choices.find((kbps) => kbps >= track.kbps * GAIN_OVER_SOURCE) ?? Infinity;
  return Math.min(defaultPerChannel * channels, enough);
}

export function planAudio(
  track: AudioTrack,
  request: ConversionRequest,
  format: VideoFormat | AudioFormat,
  timeline: Timeline,
): AudioPlan {
  const { edit, recipe } = request;
  const encoder = AUDIO_ENCODERS[format.audioCodec];
  const isFlac = format.audioCodec === 'flac';
  // In a video, the quality is the picture's.
  const quality = format.kind === 'audio' && format.lossy ? qualityLevelOf(recipe) : undefined;
  const chosenKbps = encoder.bitrates && recipe.audioBitrateKbps;
  const channels = channelsFor(track, request, encoder);
  const sampleRateHz = sampleRateFor(recipe.sampleRateHz ?? track.sampleRateHz, encoder);

  const copy =
    !(format.kind === 'audio' && targetBytesOf(recipe)) &&
    encoder.copies.test(track.codec) &&
    !timeline.retimed &&
    // A copied FLAC header would keep the old length.
    !(isFlac && timeline.cutsEnd) &&
    edit.volume === 1 &&
    (!edit.channels || channels === track.channels) &&
    (recipe.sampleRateHz ?? track.sampleRateHz) === track.sampleRateHz &&
    chosenKbps === undefined &&
    quality === undefined;
  const plan = { track, encoder, copy, channels, sampleRateHz, over16Bits: track.over16Bits, fitted: false };
  if (copy) return { ...plan, kbps: track.kbps };

  const kbps = (chosenKbps ?? defaultKbps(plan, quality)) * (isFlac ? FLAC_SHARE_OF_PCM : 1);
  return { ...plan, kbps: acceptedKbps(plan, kbps) };
}
