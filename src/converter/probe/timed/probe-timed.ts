import { readMovie } from '../../containers/mp4/boxes';
import { numberOf, type ProbedStream } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';
import { readTimedTags } from '../../metadata/timed/read';
import { failure, Failure } from '../../model/failure';
import type { ProbedMedia } from '../../model/source';
import type { AudioTrack, TrackFacts } from '../../model/track-facts';
import { describePicture } from '../video/describe-picture';
import { describeFrameRate } from './frame-rate';
import { FIRST_PACKET_COUNT, readOverview } from './overview';
import { findTrackEnds } from './track-ends';

const ASSUMED_KBPS_PER_CHANNEL = 64;

const isVideo = ({ codec_type: type, disposition }: ProbedStream): boolean =>
  type === 'video' && !disposition?.attached_pic && !disposition?.timed_thumbnails;

// Only a decoder reports a sample format, so this passes over such tracks as Apple's spatial audio.
const isDecodableAudio = (stream: ProbedStream): boolean =>
  stream.codec_type === 'audio' && Boolean(stream.sample_fmt && stream.channels && numberOf(stream.sample_rate));

function unsupported(stream: ProbedStream | undefined): Failure {
  const name = stream?.codec_name ?? stream?.codec_tag_string?.match(/^\w{3,4}/)?.[0];
  if (!stream || !name) return failure('notMedia');
  return failure('unsupportedKind', { name: `This file's ${name.toUpperCase()} ${stream.codec_type}` });
}

function formatId({ demuxer, video, audio: [audio] }: TrackFacts, brand = 'qt'): string {
  if (demuxer === 'mov') {
    if (brand.startsWith('3g')) return '3gp';
    if (!video) return 'm4a';
    return brand.startsWith('qt') ? 'mov' : 'mp4';
  }
  if (demuxer === 'matroska') {
    return [video, audio].every((track) => !track || /^(vp8|vp9|av1|opus|vorbis)$/.test(track.codec)) ? 'webm' : 'mkv';
  }
  if (demuxer === 'ogg' && audio?.codec === 'opus') return 'opus';
  return demuxer === 'mpegts' ? 'ts' : demuxer;
}

const describeAudio = (stream: ProbedStream): Pick<AudioTrack, 'sampleRateHz' | 'channels' | 'over16Bits'> => ({
  sampleRateHz: numberOf(stream.sample_rate),
  channels: stream.channels ?? 1,
  over16Bits: Math.max(stream.bits_per_sample ?? 0, numberOf(stream.bits_per_raw_sample)) > 16,
});

/** Reads a video, GIF or audio file. */
export async function probeTimed(input: string, workspace: Workspace): Promise<ProbedMedia> {
  const report = await readOverview(input, workspace);
  const { format, streams = [], packets = [] } = report;
  // An MP4 that has lost the index at its end doesn't open at all.
  const [demuxer] = (format?.format_name ?? 'mov').split(',');
  if (demuxer === 'mov' && (await readMovie(input, workspace.files)).isCutOff) throw failure('cutOff');
  if (!format) throw failure('notMedia');

  const videoStream = streams.find(isVideo);
  const audioStream = streams.find(isDecodableAudio);
  if (videoStream && !videoStream.codec_name) throw unsupported(videoStream);
  if (videoStream && !(videoStream.width && videoStream.height)) throw failure('damaged');
  const used = [videoStream, audioStream].filter((stream) => stream !== undefined);
  if (used.length === 0) throw unsupported(streams.find((stream) => stream.codec_type === 'audio'));

  const ends = await findTrackEnds(input, demuxer, used, report, workspace);
  const sinceStart = (seconds: number): number =>
    Math.max(0, Math.round((seconds - numberOf(format.start_time)) * 1000));
  const durationMs = sinceStart(Math.max(...ends));
  if (durationMs === 0) throw failure('damaged');

  const track = (stream: ProbedStream, assumedKbps: number) => ({
    index: stream.index,
    codec: stream.codec_name ?? 'unknown',
    startMs: sinceStart(numberOf(stream.start_time ?? format.start_time)),
    endMs: sinceStart(ends[used.indexOf(stream)]),
    kbps: numberOf(stream.bit_rate) / 1000 || assumedKbps,
  });
  const fileKbps = (numberOf(format.size) * 8) / durationMs;
  const assumedAudioKbps = Math.min(fileKbps / 2, ASSUMED_KBPS_PER_CHANNEL * (audioStream?.channels ?? 0));
  const audio = audioStream && {
    ...track(audioStream, videoStream ? assumedAudioKbps : fileKbps),
    ...describeAudio(audioStream),
  };
  const video = videoStream && {
    ...track(videoStream, Math.max(1, fileKbps - (audio?.kbps ?? 0))),
    ...(await describePicture(videoStream, { input, demuxer }, workspace)),
    ...describeFrameRate(videoStream, packets.slice(0, FIRST_PACKET_COUNT)),
  };

  const tracks = { demuxer, video, audio: audio ? [audio] : [] };
  const common = {
    format: formatId(tracks, format.tags?.major_brand),
    width: video?.width,
    height: video?.height,
    hasAudio: audio !== undefined,
    metadata: readTimedTags(report),
    tracks,
  };
  if (demuxer === 'gif' && numberOf(videoStream?.nb_frames) === 1) return { kind: 'image', ...common };
  const kind = demuxer === 'gif' ? 'gif' : video ? 'video' : 'audio';
  return { kind, ...common, durationMs, frameRate: video && Number(video.frameRate.toFixed(3)) };
}
