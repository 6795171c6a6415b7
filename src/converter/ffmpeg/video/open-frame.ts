import { clamp } from '../../../utils/numbers';
import type { SourceContext } from '../../engine/context';
import { stopIfCancelled } from '../../engine/workspace';
import { failure } from '../../model/failure';
import type { ConversionRequest } from '../../model/request';
import type { SourceMedia } from '../../model/source';
import type { TrackFacts, VideoTrack } from '../../model/track-facts';
import type { Size } from '../../model/types';
import { seconds } from '../../plan/timed/timeline';
import { inputArgs, type PictureInput } from '../picture/command';
import { videoInputOptions } from './arguments';
import { deinterlaceFilters, pictureFilters } from './filters';

export interface FrameChoice {
  atMs: number;
  /** The track's own without one. */
  size?: Size;
  /** Takes the key frame before `atMs`, which is many times quicker to reach. */
  isRough?: boolean;
}

interface FramePlace {
  path: string;
  demuxer: string;
  index: number;
  atMs: number;
}

const PREDECODED_MS = 200;

/** Input options that start at the key frame before `ms`, with times still counted from the start of the file. */
export const seekKeepingTimes = (ms: number): string[] =>
  ms > 0 ? ['-copyts', '-start_at_zero', '-noaccurate_seek', '-ss', seconds(ms)] : [];

/**
 * Keeps the frame on screen at `ms`. Plain seeking gives the next one, and none inside the last.
 * With that moment as zero, every frame up to it rounds into the first slot and the latest wins.
 */
const frameOnScreen = (ms: number): string[] => [
  `setpts=PTS-floor(${ms / 1000}/TB+0.000001)`,
  'tpad=stop_mode=clone:stop=-1',
  'fps=1:start_time=0:round=up',
];

async function readable(
  { demuxer, clockStartMs }: TrackFacts,
  { codec, index }: VideoTrack,
  atMs: number,
  context: SourceContext,
): Promise<FramePlace> {
  const { predecode } = context.ffmpeg;
  if (!predecode?.codecs.includes(codec)) return { path: context.input, demuxer, index, atMs };
  const path = `${context.dir}/decoded.mp4`;
  const report = (fraction: number): void => context.report({ fraction: fraction * 0.8, stage: 'preparing' });
  const startMs = Math.max(0, clockStartMs + atMs);
  await predecode.run(context.input, path, report, context.signal, { startMs, endMs: startMs + PREDECODED_MS });
  stopIfCancelled(context.signal);
  return { path, demuxer: 'mov', index: 0, atMs: 0 };
}

/** Opens one frame of a GIF or a video as RGB, upright and with square pixels. */
export async function openFrameAt(
  { tracks }: SourceMedia,
  { size, isRough, ...choice }: FrameChoice,
  context: SourceContext,
): Promise<PictureInput> {
  const video = tracks?.video;
  if (!video) throw failure('damaged');
  const wantedMs = clamp(choice.atMs, video.startMs, video.endMs - 1);
  const { path, demuxer, index, atMs } = await readable(tracks, video, wantedMs, context);
  const takesKeyFrame = isRough && tracks.seekLeadMs !== undefined;
  const seekMs = atMs - (takesKeyFrame ? 0 : (tracks.seekLeadMs ?? Infinity));
  const options = ['-f', demuxer, ...seekKeepingTimes(seekMs), ...videoInputOptions(video, context)];
  return {
    args: inputArgs(path, options, context.capabilities.limits),
    head: `[0:${index}]`,
    filters: [
      ...(takesKeyFrame ? [] : frameOnScreen(atMs)),
      'trim=end_frame=1',
      ...deinterlaceFilters(video),
      ...pictureFilters(video, { size, pixelFormat: video.transparent ? 'gbrap' : 'gbrp' }),
    ],
  };
}

export const openFrame = (
  { source, edit }: Pick<ConversionRequest, 'source' | 'edit'>,
  context: SourceContext,
): Promise<PictureInput> => openFrameAt(source, { atMs: edit.stillFrameMs ?? 0 }, context);
