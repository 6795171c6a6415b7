import { clamp } from '../../utils/numbers';
import type { VideoTrack } from '../timed/facts';
import { numberOf, packetSeconds, type ProbedPacket, type ProbedStream } from '../timed/ffprobe';

const MAX_STATED_RATE = 241;
const VARIABLE_RATES = { min: 10, max: 60 };

const known = (value: string | undefined): string | undefined =>
  value && !/unknown|reserved/.test(value) ? value : undefined;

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

export function describeVideo(
  stream: ProbedStream,
  firstPackets: ProbedPacket[],
): Omit<VideoTrack, 'index' | 'codec' | 'startMs' | 'endMs' | 'kbps'> {
  const { width: storedWidth = 0, height = 0 } = stream;
  const isGif = stream.codec_name === 'gif';
  // Viewers ignore the aspect byte of a GIF.
  const width = Math.round(storedWidth * ((!isGif && numberOf(stream.sample_aspect_ratio)) || 1));
  const rotation = stream.side_data_list?.find((side) => side.rotation !== undefined)?.rotation;
  const interlaced = /^(tt|bb|tb|bt)$/.test(stream.field_order ?? '');

  const average = numberOf(stream.avg_frame_rate);
  // The base rate of interlaced video counts fields.
  const base = interlaced ? average : numberOf(stream.r_frame_rate);
  const steady = !isGif && base > 0 && base < MAX_STATED_RATE && Math.abs(average / base - 1) < 0.02;

  return {
    ...(Math.abs(Math.round(rotation ?? 0)) % 180 === 90 ? { width: height, height: width } : { width, height }),
    pixelFormat: stream.pix_fmt ?? 'unknown',
    colour: {
      matrix: known(stream.color_space),
      range: known(stream.color_range),
      transfer: known(stream.color_transfer),
      primaries: known(stream.color_primaries),
    },
    frameRate: steady ? base : rateInMotion(stream, firstPackets),
    variableRate: !steady,
    interlaced,
    anamorphic: width !== storedWidth,
    turned: rotation !== undefined,
  };
}
