import { planAudio, type AudioPlan } from '../audio/plan';
import { ConversionError, MESSAGES } from '../errors';
import { formatOf, type AudioFormat, type VideoFormat } from '../formats';
import type { Capabilities } from '../pipeline';
import { bytesAt, type BitrateBudget } from '../target-size/budget';
import type { ConversionRequest, PlanSummary } from '../types';
import { needsLeanEncode } from '../video/memory';
import { planVideo, type VideoPlan } from '../video/plan';
import { fitToTarget } from './target';
import { planTimeline, type Timeline } from './timeline';

export interface TimedPlan {
  request: ConversionRequest;
  format: VideoFormat | AudioFormat;
  timeline: Timeline;
  video?: VideoPlan;
  audio?: AudioPlan;
  /** Set when there is a target size. */
  budget?: BitrateBudget & { warning?: string };
  /** The video encoder must spare memory. */
  lean: boolean;
}

export const isCopy = ({ video, audio }: TimedPlan): boolean => [video, audio].every((part) => !part || part.copy);

function estimateBytes({ budget, video, audio, timeline }: TimedPlan): number {
  return budget?.estimatedBytes ?? Math.round(bytesAt((video?.kbps ?? 0) + (audio?.kbps ?? 0), timeline.durationMs));
}

/** Decides everything about a video or audio conversion before anything runs. */
export function planTimed(request: ConversionRequest, capabilities: Capabilities): TimedPlan {
  const { tracks } = request.source;
  const format = formatOf(request.output.format);
  if (!tracks || format.kind === 'image' || !tracks[format.kind]) throw new ConversionError(MESSAGES.damaged);

  const timeline = planTimeline(request, tracks);
  // A track that ends before the cut has nothing to give.
  const sound = tracks.audio && tracks.audio.endMs > timeline.seekMs + timeline.skipMs ? tracks.audio : undefined;
  if (format.kind === 'audio' && !sound) throw new ConversionError('There is no sound in the part that you kept.');
  const audio = sound && planAudio(sound, request, format, timeline);
  const video =
    format.kind === 'video' && tracks.video
      ? planVideo(tracks.video, request, format, timeline, capabilities)
      : undefined;
  const plan = fitToTarget({ request, format, timeline, video, audio, lean: false });

  const { memoryBytes, maxOutputBytes = Infinity } = capabilities.limits;
  if (estimateBytes(plan) > maxOutputBytes) {
    const limit = `${Math.round(maxOutputBytes / 1e6)} MB`;
    throw new ConversionError(
      `The result would be over the ${limit} that can be written here. Trim it or choose lower settings.`,
    );
  }
  if (!plan.video || plan.video.copy) return plan;
  return { ...plan, lean: needsLeanEncode(plan.video.track, plan.video.size, memoryBytes) };
}

export function summaryOf(plan: TimedPlan): PlanSummary {
  const { video, audio, timeline, budget } = plan;
  return {
    isCopy: isCopy(plan),
    size: video?.size,
    frameRate: video && Number(video.frameRate.toFixed(3)),
    durationMs: timeline.durationMs,
    videoKbps: video && Math.round(video.kbps),
    audioKbps: audio && Math.round(audio.kbps),
    estimatedBytes: estimateBytes(plan),
    warning: budget?.warning,
  };
}
