import { AUDIO_ENCODERS } from '../../codecs/audio-encoders';
import { Failure, roundedTarget, targetTooSmall } from '../../model/failure';
import type { AudioFormat } from '../../model/formats';
import { sampleRateFor, type SoundRequest } from './audio-share';
import { bytesAt, smallestTarget, streamKbps, type BitrateBudget, type TargetRequest } from './budget';
import { overheadBytes } from './overhead';

export interface AudioTargetRequest extends TargetRequest<AudioFormat> {
  sound: SoundRequest;
}

export interface AudioBudget extends BitrateBudget {
  sampleRateHz: number;
}

/** At its lowest rate an encoder runs a little over, and its lead-in and last packet count. */
const AT_THE_FLOOR = { overshoot: 1.08, extraMs: 250 };

function limitsFor(request: AudioTargetRequest) {
  const { durationMs, sound, format } = request;
  const roughKbps = streamKbps(request, overheadBytes(request, 0, sound.sampleRateHz));
  const sampleRateHz = sampleRateFor(format.audioCodec, sound, roughKbps);
  const [minKbps, maxKbps] = AUDIO_ENCODERS[format.audioCodec].bitrates!.range(sampleRateHz, sound.channels);
  const fixedBytes = overheadBytes(request, 0, sampleRateHz);
  const leastBytes = smallestTarget(
    bytesAt(minKbps * AT_THE_FLOOR.overshoot, durationMs + AT_THE_FLOOR.extraMs),
    fixedBytes,
  );
  return { sampleRateHz, minKbps, maxKbps, fixedBytes, leastBytes };
}

/** A larger target may get a higher sample rate, with a higher floor, so the size to name is checked in its turn. */
function tooSmall(request: AudioTargetRequest): Failure {
  const targetBytes = roundedTarget(limitsFor(request).leastBytes);
  const raised = { ...request, targetBytes };
  return targetBytes < limitsFor(raised).leastBytes ? tooSmall(raised) : targetTooSmall(targetBytes, 'trim the audio');
}

/** The bitrate and sample rate of an audio file with a target. Throws if it is too small. */
export function planAudioBudget(request: AudioTargetRequest): AudioBudget {
  const { targetBytes, durationMs } = request;
  const { sampleRateHz, minKbps, maxKbps, fixedBytes, leastBytes } = limitsFor(request);
  if (targetBytes < leastBytes) throw tooSmall(request);

  const kbps = Math.min(Math.floor(streamKbps(request, fixedBytes)), maxKbps);
  const estimatedBytes = Math.round(fixedBytes + bytesAt(kbps, durationMs));
  return {
    sampleRateHz,
    targetBytes,
    durationMs,
    kbps,
    minKbps,
    maxKbps,
    fixedBytes,
    estimatedBytes,
    minPictureScale: 1,
    minFill: 0.85,
  };
}
