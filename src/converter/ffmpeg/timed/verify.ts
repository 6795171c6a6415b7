import type { Workspace } from '../../engine/workspace';
import { Failure } from '../../model/failure';
import type { TrackFacts } from '../../model/track-facts';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import { probeTimed } from '../../probe/timed/probe-timed';

const SLACK_MS = 500;
const SLACK_SHARE = 0.01;

type Span = { startMs: number; endMs: number };

function lastsAsPlanned(written: Span | undefined, source: Span, { timeline }: TimedPlan, frameMs = 0): boolean {
  const keptMs = (source.endMs - timeline.seekMs - timeline.skipMs) / timeline.speed;
  const expectedMs = Math.min(timeline.durationMs, keptMs);
  // Some containers can't hold a track's late start.
  const slackMs = SLACK_MS + expectedMs * SLACK_SHARE + source.startMs + 2 * frameMs;
  return (
    written !== undefined && written.endMs >= expectedMs - slackMs && written.endMs <= timeline.durationMs + slackMs
  );
}

function matches(written: TrackFacts | undefined, plan: TimedPlan): boolean {
  const { video, audio } = plan;
  const hasPicture =
    !video ||
    (written?.video?.codec === video.codec &&
      written.video.width === video.size.width &&
      written.video.height === video.size.height &&
      lastsAsPlanned(written.video, video.track, plan, 1000 / video.frameRate));
  return hasPicture && audio.every(({ track }, position) => lastsAsPlanned(written?.audio[position], track, plan));
}

/** Whether a file has the planned tracks, dimensions and duration. FFmpeg's exit code doesn't say. */
export async function matchesPlan(path: string, plan: TimedPlan, workspace: Workspace): Promise<boolean> {
  try {
    return matches((await probeTimed(path, workspace)).tracks, plan);
  } catch (error) {
    if (error instanceof Failure) return false;
    throw error;
  }
}
