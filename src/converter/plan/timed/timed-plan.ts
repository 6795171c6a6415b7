import { sum } from '../../../utils/numbers';
import { failure } from '../../model/failure';
import type { AudioFormat, VideoFormat } from '../../model/formats';
import { applicable } from '../../model/notices';
import type { Facts, PlanBase, PlanRequest, PlanSummary } from '../../model/plan';
import { planAudio } from '../audio/audio-plan';
import { fitAudioToTarget } from '../audio/audio-target';
import { bytesAt } from '../budget/budget';
import { withinMemory } from '../video/memory';
import { planVideo } from '../video/video-plan';
import { fitVideoToSize } from '../video/video-target';
import { planTimeline } from './timeline';
import type { TrackPlans } from './track-plans';

export interface TimedPlan extends PlanBase, TrackPlans {
  kind: 'timed';
}

export const isCopy = ({ video, audio }: TrackPlans): boolean => [video, ...audio].every((part) => !part || part.copy);

/** Decides everything about a video or audio conversion before anything runs. */
export function planTimed(request: PlanRequest, format: VideoFormat | AudioFormat, facts: Facts): TimedPlan {
  const { tracks } = request.source;
  if (!tracks) throw failure('notMedia');

  const timeline = planTimeline(request, tracks);
  const sound = tracks.audio.find(({ endMs }) => endMs > timeline.seekMs + timeline.skipMs);
  if (format.kind === 'audio' && !sound) throw failure('noSoundKept', { field: 'edit' });
  const audio =
    sound && !(request.edit.mute && format.kind === 'video') ? [planAudio(sound, request, format, timeline)] : [];
  const video =
    format.kind === 'video' && tracks.video
      ? planVideo(tracks.video, request, format, timeline, facts.capabilities)
      : undefined;
  const unfitted = { request, facts, format, timeline, video, audio };
  const fitted = format.kind === 'video' ? fitVideoToSize(unfitted, format) : fitAudioToTarget(unfitted, format);
  const plan = { ...fitted, video: fitted.video && withinMemory(fitted.video, request, facts) };
  const summary = summaryOf(plan);
  const { maxOutputBytes: limitBytes = Infinity } = facts.capabilities.limits;
  if (summary.estimatedBytes > limitBytes) throw failure('outputTooLarge', { limitBytes, field: 'size' });
  return { ...plan, kind: 'timed', summary, notices: applicable([plan.budget?.warning]) };
}

function summaryOf(plan: TrackPlans): PlanSummary {
  const { video, audio, timeline, budget } = plan;
  return {
    isCopy: isCopy(plan),
    size: video?.size,
    frameRate: video && Number(video.frameRate.toFixed(3)),
    durationMs: timeline.durationMs,
    videoKbps: video && Math.round(video.kbps),
    audioKbps: audio[0] && Math.round(audio[0].kbps),
    estimatedBytes:
      budget?.estimatedBytes ??
      Math.round(bytesAt((video?.kbps ?? 0) + sum(audio.map(({ kbps }) => kbps)), timeline.durationMs)),
  };
}
