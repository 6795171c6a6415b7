import { checkPixels } from '../../containers/guards';
import { readMovie } from '../../containers/mp4/boxes';
import { numberOf, type ProbedStream } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';
import { mergeTags } from '../../metadata/keys';
import { misreadTags } from '../../metadata/timed/misread';
import { readTimedTags, rowsForTracks } from '../../metadata/timed/read';
import { failure, Failure } from '../../model/failure';
import type { ProbedMedia } from '../../model/source';
import type { TrackFacts } from '../../model/track-facts';
import { readOverview } from './overview';
import { sortStreams } from './streams';
import type { OpenedFile } from './timing';
import { describeTracks } from './tracks';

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

async function openFile(input: string, workspace: Workspace): Promise<OpenedFile> {
  const overview = await readOverview(input, workspace);
  // An MP4 that has lost the index at its end doesn't open at all.
  const [demuxer] = (overview.format?.format_name ?? 'mov').split(',');
  const movie = demuxer === 'mov' ? await readMovie(input, workspace.files) : undefined;
  if (movie?.isCutOff) throw failure('cutOff');
  if (!overview.format) throw failure('notMedia');
  return { input, demuxer, overview, index: movie?.index };
}

/** Reads a video, GIF or audio file. */
export async function probeTimed(input: string, workspace: Workspace): Promise<ProbedMedia> {
  const file = await openFile(input, workspace);
  const { streams = [] } = file.overview;
  const sorted = sortStreams(streams);
  const picture: ProbedStream | undefined = sorted.video[0];
  if (picture && !picture.codec_name) throw unsupported(picture);
  if (picture) checkPixels({ width: picture.width ?? 0, height: picture.height ?? 0 });
  if (!picture && sorted.audio.length === 0) throw unsupported(streams.find((stream) => stream.codec_type === 'audio'));

  const tracks = await describeTracks(sorted, file, workspace);
  const { video, audio } = tracks;
  const common = {
    format: formatId(tracks, file.overview.format?.tags?.major_brand),
    width: video?.width,
    height: video?.height,
    hasAudio: audio.length > 0,
    metadata: mergeTags(await misreadTags(file, workspace.files), readTimedTags(file.overview), rowsForTracks(tracks)),
    tracks,
  };
  if (file.demuxer === 'gif' && numberOf(picture?.nb_frames) === 1) return { kind: 'image', ...common };
  const durationMs = Math.max(video?.endMs ?? 0, ...audio.map(({ endMs }) => endMs));
  if (durationMs === 0) throw failure('damaged');
  const kind = file.demuxer === 'gif' ? 'gif' : video ? 'video' : 'audio';
  return { kind, ...common, durationMs, frameRate: video && Number(video.frameRate.toFixed(3)) };
}
