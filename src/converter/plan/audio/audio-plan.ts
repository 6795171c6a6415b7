import { AUDIO_ENCODERS, type AudioSettings } from '../../codecs/audio-encoders';
import type { EditSpec } from '../../model/edit';
import type { AudioFormat, VideoFormat } from '../../model/formats';
import type { PlanRequest } from '../../model/plan';
import { qualityLevelOf } from '../../model/recipe';
import type { SoundSample } from '../../model/sound-sample';
import type { AudioTrack } from '../../model/track-facts';
import { timingAllowsAudioCopy } from '../timed/copying';
import type { Timeline } from '../timed/timeline';
import { presetSound } from './preset-sound';
import { acceptedKbps, soundShapeFor, usualKbps, type SoundShape } from './sound-shape';

export interface AudioPlan extends AudioSettings, SoundShape {
  track: AudioTrack;
  copy: boolean;
  /** Where a sample showed that the encoder spends something else than `kbps`. */
  expectedKbps?: number;
  /** Under 1 where float samples would clip. */
  headroomGain: number;
  /** The channels would cancel each other where they are mixed into one. */
  invertsRight: boolean;
}

/** Under this, libopus mixes stereo into one channel by itself. */
const OPUS_STEREO_KBPS = 40;

/** Whether the two channels of the track end up as one. */
export const foldsToMono = (
  { track, copy, channels, encoder, kbps }: Omit<AudioPlan, 'invertsRight'>,
  edit: EditSpec,
): boolean =>
  !copy &&
  track.channels === 2 &&
  edit.channels !== 'left' &&
  edit.channels !== 'right' &&
  (channels === 1 || (encoder === AUDIO_ENCODERS.opus && kbps < OPUS_STEREO_KBPS));

export const mayClip = ({ track, copy, encoder }: Pick<AudioPlan, 'track' | 'copy' | 'encoder'>): boolean =>
  !copy && track.precision === 'float' && !encoder.keepsFloat;

function canCopy(
  track: AudioTrack,
  shape: SoundShape,
  request: PlanRequest,
  format: VideoFormat | AudioFormat,
  timeline: Timeline,
): boolean {
  const { source, edit, recipe } = request;
  return (
    shape.encoder.copies.test(track.codec) &&
    timingAllowsAudioCopy(track, source, timeline) &&
    // A copied FLAC header would keep the old length.
    !(format.audioCodec === 'flac' && timeline.cutsEnd) &&
    edit.volume === 1 &&
    (!edit.channels || shape.channels === track.channels) &&
    (recipe.sampleRateHz ?? track.sampleRateHz) === track.sampleRateHz &&
    !(shape.encoder.bitrates && recipe.audioBitrateKbps) &&
    // In a video, a quality is the picture's, and a target decides about the sound later.
    (format.kind === 'video' || !format.lossy || recipe.size.kind === 'same' || recipe.size.kind === 'preset')
  );
}

export function planAudio(
  track: AudioTrack,
  request: PlanRequest,
  format: VideoFormat | AudioFormat,
  timeline: Timeline,
): AudioPlan {
  const { size, audioBitrateKbps } = request.recipe;
  const usual = soundShapeFor(track, request, format);
  const base = { track, precision: track.precision, headroomGain: 1, invertsRight: false, fitted: false };
  const preset =
    size.kind === 'preset' && !audioBitrateKbps ? presetSound(size.preset, track, usual, request, format) : undefined;

  if (canCopy(track, usual, request, format, timeline) && (!preset || track.kbps <= preset.kbps * 1.1)) {
    return {
      ...base,
      ...usual,
      channels: track.channels,
      sampleRateHz: track.sampleRateHz,
      kbps: track.kbps,
      copy: true,
    };
  }
  if (preset) return { ...base, ...preset, copy: false, fitted: true };
  const quality = format.kind === 'audio' ? qualityLevelOf(request.recipe) : undefined;
  const wantedKbps = (usual.encoder.bitrates && audioBitrateKbps) ?? usualKbps(track, usual, quality);
  return { ...base, ...usual, copy: false, kbps: acceptedKbps(usual, wantedKbps) };
}

/** The last step of planning a sound, once a target has settled its bitrate. */
export function withSoundSample(plan: AudioPlan, edit: EditSpec, sample: SoundSample = {}): AudioPlan {
  return {
    ...plan,
    headroomGain: mayClip(plan) ? 1 / Math.max(1, sample.peak ?? 1) : 1,
    invertsRight: foldsToMono(plan, edit) && sample.cancelsInMono === true,
    expectedKbps: plan.copy ? undefined : sample.kbps,
  };
}
