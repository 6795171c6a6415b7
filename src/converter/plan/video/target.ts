import type { VideoFormat } from '../../model/formats';
import type { AudioPlan } from '../audio/audio-plan';
import { soundOf } from '../audio/audio-target';
import { acceptedKbps } from '../audio/sound-shape';
import { planVideoBudget, type VideoBudget } from '../budget/video-budget';
import type { TrackPlans } from '../timed/track-plans';
import { atBitrate, pictureRequestOf } from './at-bitrate';
import type { VideoPlan } from './video-plan';

/** Replaces the plan's bitrates, and whatever was left on Auto, with those that the size allows. */
export function withTarget(video: VideoPlan, plan: TrackPlans, format: VideoFormat, targetBytes: number): TrackPlans {
  const { source, recipe, tags } = plan.request;
  const budgetWith = (fixedKbps: number | undefined): VideoBudget =>
    planVideoBudget({
      format,
      targetBytes,
      durationMs: plan.timeline.durationMs,
      metadata: tags,
      picture: pictureRequestOf(video, plan),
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
  return { ...plan, budget, audio: audio ? [audio] : [], video: atBitrate(video, budget, budget.kbps, plan) };
}
