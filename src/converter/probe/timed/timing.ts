import { sum } from '../../../utils/numbers';
import { parseOrRefuse } from '../../containers/guards';
import { bodiesAt } from '../../containers/mp4/boxes';
import { readTrackTimes, type Steps, type TrackTimes } from '../../containers/mp4/track-times';
import {
  ffprobe,
  guardedInput,
  numberOf,
  PACKET_TIMES,
  packetSeconds,
  type ProbedPacket,
  type ProbedStream,
} from '../../engine/ffprobe';
import { followListing, listingTo } from '../../engine/listing';
import type { Workspace } from '../../engine/workspace';
import { FIRST_PACKET_COUNT, LAST_PACKETS, type Overview } from './overview';
import { PacketTally } from './packet-tally';
import { countOf, gapMs, totalMs } from './steps';
import { findCover } from './streams';
import { skipsBytes } from './unreadable';

export interface TrackTiming {
  /** From the start of the file. */
  endMs: number;
  /** Empty where the container has no way to space its packets unevenly. */
  steps: Steps[];
  hasCuts: boolean;
  /** An edit list joins several stretches. */
  isSpliced?: boolean;
  /** Set where the file states no true bitrate. */
  bytes?: number;
  longestKeyGapMs?: number;
}

export interface Timing {
  /** In the order of the streams that were asked about. */
  tracks: TrackTiming[];
  unreadableMs: number;
}

export interface OpenedFile {
  input: string;
  demuxer: string;
  overview: Overview;
  /** Of an MP4 or MOV. */
  index?: Uint8Array;
}

/** Each packet has its own time, and nothing sums them up: they can be unfinished, have gaps or restart their clock. */
const LISTED_DEMUXERS = ['mov', 'matroska', 'flv', 'asf', 'mpegts', 'mpeg', 'gif', 'avi'];
/** Bare streams of sound, whose stated length and bitrate are estimates. */
const BARE_DEMUXERS = ['aac', 'mp3', 'amr', 'ac3', 'eac3'];
/** An edit list hides an encoder's lead-in and padding, which are no cut. */
const SPARE_PACKETS = { video: 0.9, audio: 5 };

const sinceStartMs = (seconds: number, { format }: Overview): number => 1000 * (seconds - numberOf(format?.start_time));

const statedEndMs = (stream: ProbedStream, overview: Overview): number =>
  sinceStartMs(numberOf(stream.start_time) + numberOf(stream.duration), overview);

const evenlySpaced = (endMs: number): TrackTiming => ({ endMs, steps: [], hasCuts: false });

function fromIndex(stream: ProbedStream, { steps, shownMs }: TrackTimes, overview: Overview): TrackTiming {
  const spareMs = SPARE_PACKETS[stream.codec_type === 'video' ? 'video' : 'audio'] * (totalMs(steps) / countOf(steps));
  const isSpliced = shownMs !== undefined && shownMs.length > 1;
  const hasCuts = isSpliced || (shownMs !== undefined && totalMs(steps) - sum(shownMs) > spareMs);
  return { endMs: statedEndMs(stream, overview), steps, hasCuts, isSpliced };
}

async function lastPacketEndMs(
  { index }: ProbedStream,
  { input, overview }: OpenedFile,
  workspace: Workspace,
): Promise<number> {
  const { packets: first = [], reachesEnd } = overview;
  const list = async (...args: string[]): Promise<ProbedPacket[]> =>
    (await ffprobe(input, [...args, ...PACKET_TIMES], workspace)).packets ?? [];
  const endOf = (packets: ProbedPacket[]): number =>
    packets
      .filter((packet) => packet.stream_index === index)
      .reduce((end, packet) => Math.max(end, packetSeconds(packet) + numberOf(packet.duration_time)), 0);

  if (first.length < FIRST_PACKET_COUNT) return sinceStartMs(endOf(first), overview);
  const last = reachesEnd ? first.slice(FIRST_PACKET_COUNT) : await list('-read_intervals', LAST_PACKETS);
  // Where the seek finds nothing, as in a cut-off file, everything is listed.
  return sinceStartMs(endOf(last) || endOf(await list()), overview);
}

/** FFmpeg lists them, and not ffprobe, so that a clock which restarts is mended as it will be in the conversion. */
async function fromPackets(streams: ProbedStream[], file: OpenedFile, workspace: Workspace): Promise<Timing> {
  const path = `${workspace.dir}/packets.txt`;
  const maps = streams.flatMap(({ index }) => ['-map', `0:${index}`]);
  await workspace.encode([
    '-fflags',
    '+genpts',
    ...guardedInput(file.input),
    ...maps,
    '-c',
    'copy',
    ...listingTo(path),
  ]);
  const tallies = streams.map(() => new PacketTally());
  await followListing(path, workspace, (stream, packet) => tallies[stream].add(packet));
  const tracks = tallies.map((tally) => ({ ...tally.finish(), hasCuts: false }));
  const sharedGapMs = Math.min(...tracks.map(({ steps }) => gapMs(steps)));
  const losesPackets = tallies.some((tally) => tally.losesPackets);
  const isDamaged =
    sharedGapMs > 0 &&
    file.demuxer !== 'gif' &&
    (losesPackets || (await skipsBytes(file.input, file.demuxer, workspace)));
  return { tracks, unreadableMs: isDamaged ? sharedGapMs : 0 };
}

/** When the packets of each stream come, from the cheapest source that knows. */
export async function readTiming(streams: ProbedStream[], file: OpenedFile, workspace: Workspace): Promise<Timing> {
  const { demuxer, overview, index } = file;
  const whole = (tracks: TrackTiming[]): Timing => ({ tracks, unreadableMs: 0 });

  const indexed = index && bodiesAt(index, 'mvex').length === 0 ? parseOrRefuse(() => readTrackTimes(index)) : [];
  if (streams.every((stream) => indexed[stream.index]?.steps.length)) {
    return whole(streams.map((stream) => fromIndex(stream, indexed[stream.index], overview)));
  }
  if (BARE_DEMUXERS.includes(demuxer)) {
    const bytes = numberOf(overview.format?.size) - (findCover(overview)?.sizeBytes ?? 0);
    return whole([{ ...evenlySpaced(await lastPacketEndMs(streams[0], file, workspace)), bytes }]);
  }
  const isStated = !LISTED_DEMUXERS.includes(demuxer) && streams.every((stream) => numberOf(stream.duration) > 0);
  return isStated
    ? whole(streams.map((stream) => evenlySpaced(statedEndMs(stream, overview))))
    : fromPackets(streams, file, workspace);
}
