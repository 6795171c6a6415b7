import type { RunContext, RunOutcome } from '../engine/context';
import type { Plan } from '../plan/prepare';
import { encodesVideo, runWithFallbacks } from './fallback';
import { runPicture } from './picture/run-picture';
import { runTimed } from './timed/run-timed';

export function runPlan(plan: Plan, context: RunContext): Promise<RunOutcome> {
  if (plan.kind === 'picture') return runPicture(plan, context);
  return encodesVideo(plan) ? runWithFallbacks(plan, context) : runTimed(plan, context);
}
