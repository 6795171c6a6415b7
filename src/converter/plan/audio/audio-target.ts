import type { AudioFormat } from '../../model/formats';
import { targetBytesOf } from '../../model/recipe';
import { planAudioBudget } from '../budget/audio-budget';
import type { SoundRequest } from '../budget/audio-share';
import type { TrackPlans } from '../timed/track-plans';
import type { AudioPlan } from './audio-plan';

export const soundOf = ({ channels, sampleRateHz }: AudioPlan, { request }: TrackPlans): SoundRequest => ({
  channels,
  sampleRateHz,
  autoSampleRate: request.recipe.sampleRateHz === undefined,
});

export function fitAudioToTarget(plan: TrackPlans, format: AudioFormat): TrackPlans {
  const { recipe, tags: metadata } = plan.request;
  const targetBytes = targetBytesOf(recipe);
  if (targetBytes === undefined) return plan;
  const [audio] = plan.audio;
  const { durationMs } = plan.timeline;
  const budget = planAudioBudget({ format, targetBytes, durationMs, metadata, sound: soundOf(audio, plan) });
  return { ...plan, budget, audio: [{ ...audio, kbps: budget.kbps, sampleRateHz: budget.sampleRateHz, fitted: true }] };
}
