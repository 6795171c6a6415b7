import type { SourceContext } from '../../engine/context';
import { stopIfCancelled } from '../../engine/workspace';
import { failure } from '../../model/failure';
import type { ConversionRequest } from '../../model/request';
import type { VideoTrack } from '../../model/track-facts';
import { inputArgs, type PictureInput } from '../picture/command';
import { frameToRgb } from './frame-colour';

/** These have no index, so a seek can land after the last key frame. */
const UNSEEKABLE = /gif|mpegts|mpeg$/;

/**
 * Keeps the frame on screen at `seconds`. Plain seeking gives the next one, and none inside the last.
 * With that moment as zero, every frame up to it rounds into the first slot and the latest wins.
 */
const frameOnScreen = (seconds: number): string[] => [
  `setpts=PTS-floor(${seconds}/TB+0.001)`,
  'tpad=stop_mode=clone:stop=-1',
  'fps=1:start_time=0:round=up',
  'trim=end_frame=1',
];

async function readable(
  demuxer: string,
  video: VideoTrack,
  context: SourceContext,
): Promise<{ path: string; demuxer: string; index: number }> {
  const { predecode } = context.ffmpeg;
  if (!predecode?.codecs.includes(video.codec)) return { path: context.input, demuxer, index: video.index };
  const path = `${context.dir}/decoded.mp4`;
  const report = (fraction: number): void => context.report({ fraction: fraction * 0.8, stage: 'preparing' });
  await predecode.run(context.input, path, report, context.signal);
  stopIfCancelled(context.signal);
  return { path, demuxer: 'mov', index: 0 };
}

/** Opens one frame of a GIF or a video, upright and with square pixels. */
export async function openFrame(
  { source, edit }: Pick<ConversionRequest, 'source' | 'edit'>,
  context: SourceContext,
): Promise<PictureInput> {
  const video = source.tracks?.video;
  if (!source.tracks || !video) throw failure('damaged');
  const { path, demuxer, index } = await readable(source.tracks.demuxer, video, context);
  const seconds = Math.max(0, Math.min(edit.stillFrameMs ?? 0, video.endMs - 1)) / 1000;
  const seeks = seconds > 0 && !UNSEEKABLE.test(demuxer);
  const options = ['-f', demuxer, ...(seeks ? ['-noaccurate_seek', '-ss', `${seconds}`] : [])];
  const colours = source.format === 'gif' ? [] : await frameToRgb(video, context);
  return {
    args: inputArgs(path, options, context.capabilities.limits),
    head: `[0:${index}]`,
    filters: [...frameOnScreen(seeks ? 0 : seconds), ...(video.interlaced ? ['yadif'] : []), ...colours],
  };
}
