import type { VideoFormat } from '../../model/formats';
import { targetBytesOf } from '../../model/recipe';
import { acceptedKbps, type AudioPlan } from '../audio/audio-plan';
import { soundOf } from '../audio/audio-target';
import { planVideoBudget, type VideoBudget } from '../budget/budget';
import { openingBoost } from '../budget/ideal-scale';
import type { TrackPlans } from '../timed/track-plans';

/** Replaces the plan's bitrates, and whatever was left on Auto, with those that the size allows. */
export function fitVideoToSize(plan: TrackPlans, format: VideoFormat): TrackPlans {
  const { source, recipe, tags } = plan.request;
  const { video } = plan;
  const targetBytes = targetBytesOf(recipe);
  if (!video || targetBytes === undefined) return plan;
  const look = plan.facts.sample?.footage;
  const { track, size, frameRate } = video;
  const budgetWith = (fixedKbps: number | undefined): VideoBudget =>
    planVideoBudget({
      format,
      targetBytes,
      durationMs: plan.timeline.durationMs,
      metadata: tags,
      picture: {
        size,
        frameRate,
        autoSize: recipe.resolution.kind === 'auto',
        autoFrameRate: recipe.frameRate === 'auto',
        // A GIF's bitrate says nothing of what a video codec needs.
        footage: { track: source.kind === 'gif' ? { ...track, kbps: undefined } : track, look },
      },
      sound: plan.audio[0] && { ...soundOf(plan.audio[0], plan), fixedKbps, sourceKbps: plan.audio[0].track.kbps },
    });

  let audio: AudioPlan | undefined = plan.audio[0];
  let budget = budgetWith(recipe.audioBitrateKbps && audio?.kbps);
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
  return {
    ...plan,
    budget,
    audio: audio ? [audio] : [],
    video: { ...video, ...fitted, openingBoost: openingBoost(budget, look) },
  };
}
