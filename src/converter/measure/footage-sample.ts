import { mean } from '../../utils/numbers';
import { textAt } from '../containers/bytes';
import { guardedInput } from '../engine/ffprobe';
import { hasFailed } from '../engine/log';
import type { Workspace } from '../engine/workspace';
import { scaleSize } from '../model/geometry';
import type { FootageSample } from '../model/samples';
import type { VideoTrack } from '../model/track-facts';
import type { Size } from '../model/types';
import { lookShrink } from '../plan/budget/ideal-scale';
import type { TimedPlan } from '../plan/timed/timed-plan';
import { seconds } from '../plan/timed/timeline';
import type { SampleTask } from './sampler';

interface Spot {
  /** A key frame, then the frames that follow it. */
  frameBytes: number[];
  halvedPsnr: number;
}

/** Where to look, as shares of the part that is kept. */
const SPOTS = [0.15, 0.5, 0.85];
const FRAMES_PER_SPOT = 4;
const MAX_LISTING_BYTES = 4096;

/** Gives frames of `size`, and logs how much the first lost against one of twice that size. */
function lookFilters({ width, height }: Size): string {
  const doubled = `scale=${2 * width}:${2 * height}`;
  return [
    `setpts=N/25/TB,${doubled}:flags=area,format=yuv420p,split[large][original]`,
    '[original]trim=end_frame=1[reference]',
    `[large]scale=${width}:${height}:flags=area,split[small][halved]`,
    `[halved]trim=end_frame=1,${doubled}:flags=lanczos[restored]`,
    '[restored][reference]psnr,nullsink',
    '[small]setsar=1',
  ].join(';');
}

/** Every build has the MPEG-4 encoder, so every device sees the same figures. */
async function lookAtSpot(
  ms: number,
  input: string,
  track: VideoTrack,
  size: Size,
  { ffmpeg, files, dir, signal }: Workspace,
): Promise<Spot | undefined> {
  const listing = `${dir}/look-${ms}.txt`;
  const args = [
    ...['-hide_banner', '-nostdin', '-nostats', '-y', '-loglevel', 'info', '-filter_threads', '1', '-threads', '1'],
    ...['-skip_loop_filter', 'all', '-noaccurate_seek', '-ss', seconds(ms), ...guardedInput(input)],
    ...['-map', `0:${track.index}`, '-vf', lookFilters(size), '-frames:v', String(FRAMES_PER_SPOT), '-r', '25'],
    ...['-c:v', 'mpeg4', '-q:v', '10', '-threads', '1', '-f', 'framecrc', listing],
  ];
  const result = await ffmpeg.run(args, { signal });
  // A blank frame loses nothing and scores "inf", which says nothing about the rest.
  const psnr = /^\[Parsed_psnr.*PSNR y:([\d.]+)/m.exec(result.log)?.[1];
  if (hasFailed(result) || !psnr) return undefined;
  const bytes = await files.read(listing, 0, MAX_LISTING_BYTES);
  const frameBytes = (textAt(bytes, 0, bytes.length).match(/^\d.*/gm) ?? []).map((line) => Number(line.split(',')[4]));
  return frameBytes.length > 1 ? { frameBytes, halvedPsnr: Number(psnr) } : undefined;
}

function summarizeSpots(spots: Spot[], { width, height }: Size): FootageSample {
  const bitsPerPixel = (bytes: number[]): number => (mean(bytes) * 8) / (width * height);
  return {
    keyBitsPerPixel: bitsPerPixel(spots.map(({ frameBytes }) => frameBytes[0])),
    nextBitsPerPixel: bitsPerPixel(spots.flatMap(({ frameBytes }) => frameBytes.slice(1))),
    halvedPsnr: -10 * Math.log10(mean(spots.map(({ halvedPsnr }) => 10 ** (-halvedPsnr / 10)))),
  };
}

/** Encodes a few small frames to see how busy and how sharp a video is. */
export function footageTask({ request: { source, edit }, video, budget }: TimedPlan): SampleTask | undefined {
  if (!video || !budget) return undefined;
  const { track } = video;
  const { trimStartMs = 0, trimEndMs = Infinity } = edit;
  const size = scaleSize(track, lookShrink(track));
  const keptMs = Math.min(trimEndMs, track.endMs) - trimStartMs;
  const times = new Set(SPOTS.map((share) => Math.round(trimStartMs + share * keptMs)));
  return {
    key: [source.id, trimStartMs, trimEndMs].join(),
    shapesOutput: true,
    async take(context) {
      const tried = await Promise.all([...times].map((ms) => lookAtSpot(ms, context.input, track, size, context)));
      const spots = tried.filter((spot) => spot !== undefined);
      return { footage: spots.length > 0 ? summarizeSpots(spots, size) : undefined };
    },
  };
}
