import { clamp, mean, sum } from '../../../utils/numbers';
import type { SourceContext } from '../../engine/context';
import { videoTimingFilters } from '../../ffmpeg/timed/video-timing';
import { plannedEncoderArgs } from '../../ffmpeg/video/arguments';
import { deinterlaceFilters, pictureFilters } from '../../ffmpeg/video/filters';
import { areaOf } from '../../model/geometry';
import { kbpsFor } from '../../plan/budget/budget';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import type { Timeline } from '../../plan/timed/timeline';
import { usualKbps } from '../../plan/video/usual-bitrate';
import type { VideoPlan } from '../../plan/video/video-plan';
import { encodedFrameBytes, spotInput, spotTimes } from './spots';

/** About a second of 1080p. */
const PIXEL_BUDGET = 60_000_000;
const SPOTS = { min: 2, max: 8 };
const FRAMES_PER_SPOT = { min: 9, usual: 13, max: 65 };
/** Scenes change about this often, and each starts with a key frame. */
const SECONDS_PER_KEY_FRAME = 8;
/** The frames just after a key frame are cheaper than later ones. */
const SHORT_STRETCH_BIAS = 1.1;

/** Encodes `frames` frames from `ms` on, and gives the size of each. */
type EncodeStretch = (ms: number, timing: string[], frames: number) => Promise<number[]>;

async function bytesFromSpots(
  video: VideoPlan,
  timeline: Timeline,
  allFrames: number,
  encode: EncodeStretch,
): Promise<number> {
  const affordable = PIXEL_BUDGET / areaOf(video.track);
  const count = clamp(Math.floor(affordable / FRAMES_PER_SPOT.usual), SPOTS.min, SPOTS.max);
  const frames = clamp(Math.floor(affordable / count), FRAMES_PER_SPOT.min, FRAMES_PER_SPOT.max);
  const lastShare = Math.max(0, 1 - frames / allFrames);
  const shares = Array.from({ length: count }, (_, spot) => (lastShare * (spot + 0.5)) / count);
  const fromKeyFrame = [`setpts=(PTS-STARTPTS)/${timeline.speed}`, `fps=${video.frameRate}`];

  const spots: number[][] = [];
  // One at a time, since each takes as much memory as the job.
  for (const ms of spotTimes(shares, video.track, timeline)) {
    const frameBytes = await encode(ms, fromKeyFrame, frames);
    if (frameBytes.length > 1) spots.push(frameBytes);
  }
  if (spots.length === 0) return 0;
  const keyFrames = Math.ceil(timeline.durationMs / 1000 / SECONDS_PER_KEY_FRAME);
  const [keyBytes, nextBytes] = [spots.map(([key]) => key), spots.flatMap((spot) => spot.slice(1))].map(mean);
  return SHORT_STRETCH_BIAS * (keyFrames * keyBytes + (allFrames - keyFrames) * nextBytes);
}

/**
 * Encodes short stretches, or all of a small clip, just as the job will.
 * Gives the bits that they took, over those of ordinary footage.
 */
export async function measureDemand(
  video: VideoPlan,
  plan: TimedPlan,
  context: SourceContext,
): Promise<number | undefined> {
  const { track, size, encoder } = video;
  const { timeline, request } = plan;
  const picture = pictureFilters(track, { edit: request.edit, size, pixelFormat: encoder.pixelFormat });
  const encode: EncodeStretch = (ms, timing, frames) => {
    const filters = [...deinterlaceFilters(track), ...timing, `trim=end_frame=${frames}`, ...picture];
    const args = [
      ...['-threads', '2', ...spotInput(ms, track, context)],
      ...['-filter_complex', `[0:${track.index}]${filters.join(',')}[trial]`, '-map', '[trial]'],
      ...plannedEncoderArgs(video, plan, context),
    ];
    return encodedFrameBytes(args, `trial-${ms}`, context);
  };

  const allFrames = Math.ceil((timeline.durationMs * video.frameRate) / 1000);
  const bytes =
    allFrames * areaOf(track) <= PIXEL_BUDGET
      ? sum(await encode(timeline.seekMs, videoTimingFilters(video, timeline), allFrames))
      : await bytesFromSpots(video, timeline, allFrames, encode);
  return bytes > 0 ? kbpsFor(bytes, timeline.durationMs) / usualKbps(video) : undefined;
}
