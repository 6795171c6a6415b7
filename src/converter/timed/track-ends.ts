import type { Workspace } from '../pipeline';
import { ffprobe, numberOf, PACKET_TIMES, packetSeconds, type ProbedStream } from './ffprobe';

// These state no duration, only an estimate, or one that an unfinished recording never reaches.
const MEASURED_DEMUXERS = ['matroska', 'flv', 'asf', 'aac', 'mp3', 'amr', 'ac3', 'eac3'];
const FAR_PAST_THE_END = '999999%';

/** When each stream ends, in seconds on the file's own clock. */
export async function findTrackEnds(
  path: string,
  demuxer: string,
  streams: ProbedStream[],
  workspace: Workspace,
): Promise<number[]> {
  if (!MEASURED_DEMUXERS.includes(demuxer) && streams.every((stream) => numberOf(stream.duration) > 0)) {
    return streams.map((stream) => numberOf(stream.start_time) + numberOf(stream.duration));
  }
  async function measure(args: string[]): Promise<number[]> {
    const { packets = [] } = await ffprobe(path, [...args, ...PACKET_TIMES], workspace);
    return streams.map(({ index }) =>
      packets
        .filter((packet) => packet.stream_index === index)
        .reduce((end, packet) => Math.max(end, packetSeconds(packet) + numberOf(packet.duration_time)), 0),
    );
  }
  // The seek lands on the last keyframe, so that a long file's packets aren't all listed.
  const ends = await measure(['-read_intervals', FAR_PAST_THE_END]);
  return ends.every((end) => end > 0) ? ends : measure([]);
}
