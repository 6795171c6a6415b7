import {
  ffprobe,
  numberOf,
  PACKET_TIMES,
  packetSeconds,
  type ProbedPacket,
  type ProbedStream,
} from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';
import { FIRST_PACKET_COUNT, LAST_PACKETS, type Overview } from './overview';

// These state no duration, only an estimate, or one that an unfinished recording never reaches.
const MEASURED_DEMUXERS = ['matroska', 'flv', 'asf', 'aac', 'mp3', 'amr', 'ac3', 'eac3'];

/** When each stream ends, in seconds on the file's own clock. */
export async function findTrackEnds(
  path: string,
  demuxer: string,
  streams: ProbedStream[],
  { packets: listed = [], reachesEnd }: Overview,
  workspace: Workspace,
): Promise<number[]> {
  if (!MEASURED_DEMUXERS.includes(demuxer) && streams.every((stream) => numberOf(stream.duration) > 0)) {
    return streams.map((stream) => numberOf(stream.start_time) + numberOf(stream.duration));
  }
  const endsIn = (packets: ProbedPacket[]): number[] =>
    streams.map(({ index }) =>
      packets
        .filter((packet) => packet.stream_index === index)
        .reduce((end, packet) => Math.max(end, packetSeconds(packet) + numberOf(packet.duration_time)), 0),
    );
  const list = async (...args: string[]): Promise<ProbedPacket[]> =>
    (await ffprobe(path, [...args, ...PACKET_TIMES], workspace)).packets ?? [];

  if (listed.length < FIRST_PACKET_COUNT) return endsIn(listed);
  const last = reachesEnd ? listed.slice(FIRST_PACKET_COUNT) : await list('-read_intervals', LAST_PACKETS);
  // A track that stops before the last keyframe is found only by listing everything.
  return endsIn(endsIn(last).every((end) => end > 0) ? [...listed, ...last] : await list());
}
