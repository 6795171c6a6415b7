import type { RunContext, RunOutcome } from '../engine/context';
import type { Plan } from '../plan/prepare';
import { runPicture } from './picture/run-picture';
import { runTimed } from './timed/run-timed';

export const runPlan = (plan: Plan, context: RunContext): Promise<RunOutcome> =>
  plan.kind === 'picture' ? runPicture(plan, context) : runTimed(plan, context);
