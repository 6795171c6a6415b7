import { mean } from '../../utils/numbers';
import type { SourceContext } from '../engine/context';
import { listingTo, readListing } from '../engine/listing';
import { gifTrialCommand } from '../ffmpeg/gif/commands';
import type { GifPlan } from '../plan/gif/gif-plan';
import { GIF_BYTES_EXPONENT, gifShapeAt } from '../plan/gif/gif-shape';
import { selectTracks } from '../plan/timed/selection';
import { cutStartMs } from '../plan/timed/timeline';
import type { SampleTask } from './sampler';

const SPOTS = [0.15, 0.5, 0.85];
const FRAMES_PER_SPOT = 4;

async function frameBytesAt(spot: number, plan: GifPlan, context: SourceContext): Promise<number[]> {
  const {
    request: { source, edit },
    timeline,
    track,
    range,
    share,
  } = plan;
  const lengthMs = (1000 * FRAMES_PER_SPOT * timeline.speed) / gifShapeAt(range, share).frameRate;
  const trimStartMs = cutStartMs(timeline) + spot * Math.max(0, timeline.durationMs * timeline.speed - lengthMs);
  const stretch = selectTracks(
    source,
    { ...edit, trimStartMs, trimEndMs: trimStartMs + lengthMs },
    { picture: true, sound: 'none' },
  );
  const path = `${context.dir}/frames.txt`;
  const from = { path: context.input, stream: `0:${track.index}` };
  await context.encode([...gifTrialCommand(plan, stretch.timeline, from, context), ...listingTo(path)]);
  return (await readListing(path, context)).flat().map(({ bytes }) => bytes);
}

/** Encodes a few frames in three places: the first of each shows what a whole frame costs, the others what a change does. */
export function gifTask(plan: GifPlan): SampleTask | undefined {
  const { request, range, share, timeline, track, summary, limitBytes } = plan;
  if (summary.isCopy) return undefined;
  return {
    key: JSON.stringify([request.source.id, request.edit, range, share]),
    shapesOutput: limitBytes !== undefined,
    async take(context) {
      if (context.ffmpeg.predecode?.codecs.includes(track.codec)) return {};
      const spots: number[][] = [];
      for (const spot of SPOTS) spots.push(await frameBytesAt(spot, plan, context));
      const frames = (gifShapeAt(range, share).frameRate * timeline.durationMs) / 1000;
      const bytes =
        mean(spots.flatMap((each) => each.slice(0, 1))) +
        mean(spots.flatMap((each) => each.slice(1))) * Math.max(0, frames - 1);
      return bytes > 0 ? { gif: { largestBytes: bytes / share ** GIF_BYTES_EXPONENT } } : {};
    },
  };
}
