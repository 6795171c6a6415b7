import { clamp, mean } from '../../../utils/numbers';
import type { SourceContext } from '../../engine/context';
import { plannedEncoderArgs } from '../../ffmpeg/video/arguments';
import { deinterlaceFilters, pictureFilters } from '../../ffmpeg/video/filters';
import { areaOf } from '../../model/geometry';
import { kbpsFor } from '../../plan/budget/budget';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import { usualKbps } from '../../plan/video/usual-bitrate';
import type { VideoPlan } from '../../plan/video/video-plan';
import { encodedFrameBytes, spotInput, spotTimes } from './spots';

/** About a second of 1080p. */
const PIXEL_BUDGET = 60_000_000;
const SPOTS = { min: 2, max: 8 };
const FRAMES_PER_SPOT = { min: 9, usual: 13, max: 33 };
/** Scenes change about this often, and each starts with a key frame. */
const SECONDS_PER_KEY_FRAME = 8;
/** The frames just after a key frame are cheaper than later ones. */
const SHORT_STRETCH_BIAS = 1.1;

/** Encodes short stretches just as the job will. Gives the bits that they took, over those of ordinary footage. */
export async function measureDemand(
  video: VideoPlan,
  plan: TimedPlan,
  context: SourceContext,
): Promise<number | undefined> {
  const { track, size, frameRate, encoder } = video;
  const { timeline, request } = plan;
  const allFrames = Math.max(1, (timeline.durationMs * frameRate) / 1000);
  const affordable = Math.min(allFrames, PIXEL_BUDGET / areaOf(track));
  const count = clamp(Math.floor(affordable / FRAMES_PER_SPOT.usual), SPOTS.min, SPOTS.max);
  const frames = clamp(Math.floor(affordable / count), FRAMES_PER_SPOT.min, FRAMES_PER_SPOT.max);
  const shares = Array.from(
    { length: count },
    (_, spot) => ((spot + 0.5) / count) * Math.max(0, 1 - frames / allFrames),
  );
  const filters = [
    ...deinterlaceFilters(track),
    ...[`setpts=(PTS-STARTPTS)/${timeline.speed}`, `fps=${frameRate}`, `trim=end_frame=${frames}`],
    ...pictureFilters(track, { edit: request.edit, size, pixelFormat: encoder.pixelFormat }),
  ];

  const spots: number[][] = [];
  // One at a time, since each takes as much memory as the job.
  for (const ms of spotTimes(shares, track, timeline)) {
    const args = [
      ...[
        '-threads',
        '2',
        ...spotInput(ms, track, context),
        '-filter_complex',
        `[0:${track.index}]${filters.join(',')}[trial]`,
        '-map',
        '[trial]',
      ],
      ...plannedEncoderArgs(video, plan, context),
    ];
    const frameBytes = await encodedFrameBytes(args, `trial-${ms}`, context);
    if (frameBytes.length > 1) spots.push(frameBytes);
  }
  if (spots.length === 0) return undefined;
  const keyFrames = Math.ceil(timeline.durationMs / 1000 / SECONDS_PER_KEY_FRAME);
  const bytes =
    keyFrames * mean(spots.map(([key]) => key)) +
    (allFrames - keyFrames) * mean(spots.flatMap((spot) => spot.slice(1)));
  return (SHORT_STRETCH_BIAS * kbpsFor(bytes, timeline.durationMs)) / usualKbps(video);
}
