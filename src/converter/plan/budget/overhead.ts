import { sum } from '../../../utils/numbers';
import { AUDIO_ENCODERS } from '../../codecs/audio-encoders';
import type { AudioFormat, VideoFormat } from '../../model/formats';
import type { Metadata } from '../../model/types';

const BYTES_PER_TAG = 32;
const SAMPLES_PER_PACKET = 1024;

interface Contents {
  format: VideoFormat | AudioFormat;
  durationMs: number;
  metadata: Metadata;
}

const tagBytes = ([key, value]: [string, string]): number =>
  BYTES_PER_TAG + new TextEncoder().encode(key + value).length;

/** The bytes of a file that are neither picture nor sound. A rate of 0 means that there is no such track. */
export function overheadBytes(
  { format, durationMs, metadata }: Contents,
  frameRate: number,
  sampleRateHz: number,
): number {
  const { header, packet } = format.overhead;
  const { packetsPerSecond = sampleRateHz / SAMPLES_PER_PACKET } = AUDIO_ENCODERS[format.audioCodec].bitrates ?? {};
  const packets = ((frameRate + (sampleRateHz && packetsPerSecond)) * durationMs) / 1000;
  return Math.ceil(header + sum(Object.entries(metadata).map(tagBytes)) + packet * packets);
}
