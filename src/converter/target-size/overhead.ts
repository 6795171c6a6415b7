import type { AudioFormat, VideoFormat } from '../formats';
import type { Metadata } from '../types';

const BYTES_PER_TAG = 32;
const OPUS_PACKETS_PER_SECOND = 50;
const AAC_SAMPLES_PER_PACKET = 1024;

const utf8Length = (text: string): number =>
  Array.from(text, (character) => character.codePointAt(0) ?? 0).reduce(
    (sum, code) => sum + (code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4),
    0,
  );

interface Contents {
  format: VideoFormat | AudioFormat;
  durationMs: number;
  metadata: Metadata;
}

/** The bytes of a file that are neither picture nor sound. A rate of 0 means that there is no such track. */
export function overheadBytes(
  { format, durationMs, metadata }: Contents,
  frameRate: number,
  sampleRateHz: number,
): number {
  const { header, packet } = format.overhead;
  const audioPackets =
    sampleRateHz && format.audioCodec === 'opus' ? OPUS_PACKETS_PER_SECOND : sampleRateHz / AAC_SAMPLES_PER_PACKET;
  const tags = Object.entries(metadata).reduce((sum, [key, value]) => sum + BYTES_PER_TAG + utf8Length(key + value), 0);
  return Math.ceil(header + tags + (packet * (frameRate + audioPackets) * durationMs) / 1000);
}
