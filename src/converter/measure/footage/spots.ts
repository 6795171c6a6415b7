import { textAt } from '../../containers/bytes';
import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { hasFailed } from '../../engine/log';
import { videoInputOptions } from '../../ffmpeg/video/arguments';
import type { VideoTrack } from '../../model/track-facts';
import { cutStartMs, seconds, type Timeline } from '../../plan/timed/timeline';

/** The moments of the source at these shares of the part that is kept. */
export function spotTimes(shares: number[], track: VideoTrack, timeline: Timeline): number[] {
  const startMs = Math.min(cutStartMs(timeline), track.endMs);
  const keptMs = Math.min(timeline.durationMs * timeline.speed, track.endMs - startMs);
  return [...new Set(shares.map((share) => Math.round(startMs + share * keptMs)))];
}

/** Opens the source at the key frame before `ms`. */
export function spotInput(ms: number, track: VideoTrack, context: SourceContext): string[] {
  const threads = context.capabilities.limits.threads?.decode;
  return [
    ...(threads ? ['-filter_complex_threads', String(threads)] : []),
    ...videoInputOptions(track, context),
    ...(ms > 0 ? ['-noaccurate_seek', '-ss', seconds(ms)] : []),
    ...guardedInput(context.input),
  ];
}

/** Runs a command whose last output is left open, and gives the size of each frame there; none where it fails. */
export async function encodedFrameBytes(args: string[], name: string, context: SourceContext): Promise<number[]> {
  const { ffmpeg, files, dir, signal } = context;
  const listing = `${dir}/${name}.txt`;
  const result = await ffmpeg.run(['-nostdin', '-y', '-loglevel', 'error', ...args, '-f', 'framecrc', listing], {
    signal,
  });
  if (hasFailed(result)) return [];
  const bytes = await files.read(listing, 0, (await files.size(listing)) ?? 0);
  return (textAt(bytes, 0, bytes.length).match(/^\d.*/gm) ?? []).map((line) => Number(line.split(',')[4]));
}
