import type { RunContext, RunOutcome } from '../engine/context';
import { asFailure } from '../model/failure';
import type { SizeChoice } from '../model/recipe';
import { mustNotGrow, withNothingToGain } from '../plan/no-growth';
import { prepare, type Plan } from '../plan/prepare';
import { runPlan } from './run-plan';

export interface PlannedOutcome extends RunOutcome {
  /** The plan that the file came from. */
  plan: Plan;
}

/** A copy loses nothing, so it comes first. Where edits rule it out, the source's size becomes a target. */
function smallerPlans({ request: { source, edit, recipe }, facts, summary }: Plan): Plan[] {
  const planAt = (size: SizeChoice): Plan | undefined => prepare(source, edit, { ...recipe, size }, facts).plan;
  const [same, fitted] = [planAt({ kind: 'same' }), planAt({ kind: 'target', bytes: source.sizeBytes - 1 })];
  const copy = same?.summary.isCopy && !summary.isCopy ? withNothingToGain(same) : undefined;
  return [copy, fitted].filter((plan) => plan !== undefined);
}

export async function runNeverLarger(plan: Plan, context: RunContext): Promise<PlannedOutcome> {
  const run = async (each: Plan, name: string): Promise<PlannedOutcome & { bytes: number }> => {
    const dir = `${context.dir}/${name}`;
    await context.files.makeDir(dir);
    const outcome = await runPlan(each, { ...context, dir });
    return { ...outcome, plan: each, bytes: (await context.files.size(outcome.path)) ?? Infinity };
  };
  let best = await run(plan, 'first');
  let { encodes } = best;
  const hasGrown = (): boolean => best.bytes > plan.request.source.sizeBytes;
  for (const [index, other] of (hasGrown() && mustNotGrow(plan) ? smallerPlans(plan) : []).entries()) {
    try {
      const next = await run(other, `smaller-${index}`);
      encodes += next.encodes;
      if (next.bytes < best.bytes) best = next;
      if (!hasGrown()) break;
    } catch (error) {
      if (asFailure(error).code !== 'targetTooSmall') throw error;
    }
  }
  return { ...best, encodes };
}
