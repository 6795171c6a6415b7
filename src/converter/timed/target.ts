import { acceptedKbps, type AudioPlan } from '../audio/plan';
import type { VideoFormat } from '../formats';
import { evenSize, isAutoSize, scaleSize } from '../geometry';
import type { SoundRequest } from '../target-size/audio-share';
import { planAudioBudget, planVideoBudget, type VideoBudget } from '../target-size/budget';
import { openingBoost } from '../target-size/ideal-scale';
import type { Setting } from '../target-size/next-bitrate';
import type { VideoPlan } from '../video/plan';
import type { TimedPlan } from './plan';

const soundOf = ({ channels, sampleRateHz }: AudioPlan, { request }: TimedPlan): SoundRequest => ({
  channels,
  sampleRateHz,
  autoSampleRate: request.output.sampleRateHz === undefined,
});

function fitVideo(plan: TimedPlan, video: VideoPlan, format: VideoFormat, targetBytes: number): TimedPlan {
  const { source, output, look } = plan.request;
  const { track, size, frameRate } = video;
  const budgetWith = (fixedKbps: number | undefined): VideoBudget =>
    planVideoBudget({
      format,
      targetBytes,
      durationMs: plan.timeline.durationMs,
      metadata: output.metadata,
      picture: {
        size,
        frameRate,
        autoSize: isAutoSize(output),
        autoFrameRate: output.frameRate === undefined,
        // A GIF's bitrate says nothing of what a video codec needs.
        footage: { track: source.kind === 'gif' ? { ...track, kbps: undefined } : track, look },
      },
      sound: plan.audio && { ...soundOf(plan.audio, plan), fixedKbps, sourceKbps: plan.audio.track.kbps },
    });

  let { audio } = plan;
  let budget = budgetWith(output.audioBitrateKbps && audio?.kbps);
  if (audio && budget.audio) {
    // Sound that is already within its share is copied, where the container states its true bitrate.
    if (audio.copy && source.tracks?.demuxer === 'mov' && audio.kbps <= budget.audio.kbps * 1.05) {
      budget = budgetWith(audio.kbps);
    } else {
      const encoded = { ...audio, ...budget.audio, copy: false, fitted: true };
      audio = { ...encoded, kbps: acceptedKbps(encoded, encoded.kbps) };
    }
  }
  const fitted = { size: budget.size, frameRate: budget.frameRate, kbps: budget.kbps, quality: undefined };
  return { ...plan, budget, audio, video: { ...video, ...fitted, openingBoost: openingBoost(budget, look) } };
}

/** Replaces the plan's bitrates, and whatever was left on Auto, with those that the target size allows. */
export function fitToTarget(plan: TimedPlan): TimedPlan {
  const { format, video, audio, timeline } = plan;
  const { targetSizeBytes: targetBytes, metadata } = plan.request.output;
  if (targetBytes === undefined) return plan;
  if (format.kind === 'video') return video ? fitVideo(plan, video, format, targetBytes) : plan;
  if (!audio) return plan;
  const { durationMs } = timeline;
  const budget = planAudioBudget({ format, targetBytes, durationMs, metadata, sound: soundOf(audio, plan) });
  return { ...plan, budget, audio: { ...audio, kbps: budget.kbps, sampleRateHz: budget.sampleRateHz, fitted: true } };
}

/** The plan of one attempt at the target. */
export function withSetting(plan: TimedPlan, { kbps, pictureScale }: Setting): TimedPlan {
  const { video, audio } = plan;
  if (video) return { ...plan, video: { ...video, kbps, size: evenSize(scaleSize(video.size, pictureScale)) } };
  return { ...plan, audio: audio && { ...audio, kbps } };
}
