import { clamp } from '../../../utils/numbers';
import { numberOf, packetSeconds, type ProbedPacket, type ProbedStream } from '../../engine/ffprobe';
import type { VideoTrack } from '../../model/track-facts';
import { isInterlaced } from '../video/describe-picture';

const MAX_STATED_RATE = 241;
const VARIABLE_RATES = { min: 10, max: 60 };

/** The average of a screen recording is mostly pauses, so this goes by its shorter gaps between frames. */
function rateInMotion({ index, codec_name: codec }: ProbedStream, packets: ProbedPacket[]): number {
  const ascending = (a: number, b: number): number => a - b;
  const times = packets
    .filter((packet) => packet.stream_index === index)
    .map(packetSeconds)
    .sort(ascending);
  const gaps = times
    .slice(1)
    .map((time, i) => time - times[i])
    .filter((gap) => gap > 0)
    .sort(ascending);
  const rate = 1 / (gaps[Math.floor(gaps.length / 4)] ?? 1);
  // A GIF's delays are exact; a recorder's are jittery.
  const tidy = codec === 'gif' ? Number(rate.toFixed(3)) : Math.round(rate);
  return clamp(tidy, VARIABLE_RATES.min, VARIABLE_RATES.max);
}

export function describeFrameRate(
  stream: ProbedStream,
  firstPackets: ProbedPacket[],
): Pick<VideoTrack, 'frameRate' | 'variableRate'> {
  const average = numberOf(stream.avg_frame_rate);
  // The base rate of interlaced video counts fields.
  const base = isInterlaced(stream) ? average : numberOf(stream.r_frame_rate);
  const steady =
    stream.codec_name !== 'gif' && base > 0 && base < MAX_STATED_RATE && Math.abs(average / base - 1) < 0.02;

  return { frameRate: steady ? base : rateInMotion(stream, firstPackets), variableRate: !steady };
}
