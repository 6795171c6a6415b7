import { sum } from '../../../utils/numbers';
import { textAt } from '../../containers/bytes';
import { bodiesAt } from '../../containers/mp4/boxes';
import { numberOf, type ProbedStream } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';
import type { Track, TrackFacts, VideoTrack } from '../../model/track-facts';
import { describePicture } from '../video/describe-picture';
import { describeFrameRate } from './frame-rate';
import { gapMs } from './steps';
import { describeSound, findCover, labelOf, type SortedStreams } from './streams';
import { readTiming, type OpenedFile, type TrackTiming } from './timing';

const ASSUMED_KBPS_PER_CHANNEL = 64;
/** FFmpeg leaves a shorter gap unfilled. */
const AUDIBLE_GAP_MS = 100;
/** Audio decoders need some packets before the first sample that is kept. */
const SETTLING_MS = 500;
const FRAME_HEAD_BYTES = 4096;

/** Camcorders put a record named "MDPM" in an SEI message before each key frame. */
async function hasCameraData(
  { index, codec_name: codec }: ProbedStream,
  { input, overview }: OpenedFile,
  { files }: Workspace,
): Promise<boolean> {
  const at = overview.packets?.find((packet) => packet.stream_index === index)?.pos;
  if (codec !== 'h264' || at === undefined) return false;
  return textAt(await files.read(input, numberOf(at), FRAME_HEAD_BYTES), 0, FRAME_HEAD_BYTES).includes('MDPM');
}

function seekLeadMs({ demuxer, overview }: OpenedFile, timings: TrackTiming[]): number | undefined {
  if (demuxer === 'gif' || timings.some(({ isSpliced }) => isSpliced)) return undefined;
  if (!demuxer.startsWith('mpeg')) return SETTLING_MS;
  // These have no index, so a seek goes by the clock, and lands between key frames.
  const [{ endMs, longestKeyGapMs = endMs }] = timings;
  const clockRestarts = Math.abs(endMs - 1000 * numberOf(overview.format?.duration)) > 1000;
  return clockRestarts ? undefined : Math.ceil(longestKeyGapMs) + 2 * SETTLING_MS;
}

export async function describeTracks(
  streams: SortedStreams,
  file: OpenedFile,
  workspace: Workspace,
): Promise<TrackFacts> {
  const { demuxer, overview } = file;
  const { format, chapters = [] } = overview;
  const used = [...streams.video.slice(0, 1), ...streams.audio];
  const { tracks: timings, unreadableMs } = await readTiming(used, file, workspace);
  const timingOf = (stream: ProbedStream): TrackTiming => timings[used.indexOf(stream)];
  const fileKbps = (numberOf(format?.size) * 8) / Math.max(1, ...timings.map(({ endMs }) => endMs));

  function describeTrack(stream: ProbedStream, assumedKbps: number): Track {
    const { endMs, hasCuts, bytes = 0 } = timingOf(stream);
    const startMs = 1000 * (numberOf(stream.start_time ?? format?.start_time) - numberOf(format?.start_time));
    return {
      index: stream.index,
      codec: stream.codec_name ?? 'unknown',
      startMs: Math.max(0, Math.round(startMs)),
      endMs: Math.max(0, Math.round(endMs)),
      kbps: (bytes * 8) / Math.max(1, endMs) || numberOf(stream.bit_rate) / 1000 || assumedKbps,
      hasCuts,
    };
  }

  const hasVideo = streams.video.length > 0;
  const audio = streams.audio.map((stream) => ({
    ...describeTrack(
      stream,
      hasVideo ? Math.min(fileKbps / 2, ASSUMED_KBPS_PER_CHANNEL * (stream.channels ?? 1)) : fileKbps,
    ),
    ...describeSound(stream),
    ...(hasVideo && labelOf(stream)),
    hasGaps: gapMs(timingOf(stream).steps) >= AUDIBLE_GAP_MS,
  }));

  async function describeVideo(stream: ProbedStream): Promise<VideoTrack> {
    const trak = file.index && bodiesAt(file.index, 'trak')[stream.index];
    const picture = await describePicture(stream, { ...file, trak }, workspace);
    return {
      ...describeTrack(stream, Math.max(1, fileKbps - sum(audio.map(({ kbps }) => kbps)))),
      ...picture,
      ...describeFrameRate(stream, timingOf(stream).steps, picture.interlaced),
      hasCameraData: await hasCameraData(stream, file, workspace),
    };
  }

  return {
    demuxer,
    clockStartMs: 1000 * numberOf(format?.start_time),
    seekLeadMs: seekLeadMs(file, timings),
    video: hasVideo ? await describeVideo(streams.video[0]) : undefined,
    audio,
    subtitles: hasVideo
      ? streams.textSubtitles.map((stream) => ({
          index: stream.index,
          isSubRip: stream.codec_name === 'subrip',
          ...labelOf(stream),
        }))
      : [],
    unusable: streams.unusable,
    cover: hasVideo ? undefined : findCover(overview),
    chapters: chapters.map(({ start_time: start, tags }) => ({
      startMs: Math.round(1000 * numberOf(start)),
      title: tags?.title,
    })),
    unreadableMs,
  };
}
