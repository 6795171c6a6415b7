import { ConversionError, MESSAGES } from '../errors';
import { finishTags } from '../metadata/timed';
import type { RunContext, RunOutcome } from '../pipeline';
import type { BitrateBudget } from '../target-size/budget';
import { fitBitrate } from '../target-size/fit-bitrate';
import { stopIfCancelled } from '../workspace';
import { timedArgs, type Inputs } from './arguments';
import { openCover } from './cover';
import { isCopy, type TimedPlan } from './plan';
import { withSetting } from './target';
import { matchesPlan } from './verify';

/** Shares of the progress bar. */
const PREDECODE_SHARE = 0.3;
const ENCODE_SHARE = 0.97;

async function prepareInputs({ video, request }: TimedPlan, context: RunContext): Promise<Inputs> {
  const { input: source, ffmpeg, dir, report, signal } = context;
  if (request.output.metadata.cover) return { source, cover: await openCover(context) };
  if (!video || video.copy || !ffmpeg.predecode?.codecs.includes(video.track.codec)) return { source };
  const predecoded = `${dir}/predecoded.mp4`;
  const onFraction = (done: number): void => report({ stage: 'preparing', fraction: done * PREDECODE_SHARE });
  await ffmpeg.predecode.run(source, predecoded, onFraction, signal);
  stopIfCancelled(signal);
  return { source, predecoded };
}

async function encodeOnce(plan: TimedPlan, inputs: Inputs, context: RunContext): Promise<RunOutcome> {
  const path = `${context.dir}/output.${plan.format.extension}`;
  const stage = isCopy(plan) ? 'copying' : 'converting';
  context.report({ stage, fraction: 0 });
  await context.encode([...timedArgs(plan, inputs, context.capabilities), path], ({ timeMs }) =>
    context.report({ stage, fraction: ENCODE_SHARE * Math.min(1, timeMs / plan.timeline.durationMs) }),
  );
  context.report({ stage: 'finishing', fraction: ENCODE_SHARE });
  if (!(await matchesPlan(path, plan, context))) throw new ConversionError(MESSAGES.damaged);
  return { path, encodes: isCopy(plan) ? 0 : 1 };
}

function encodeToTarget(
  plan: TimedPlan,
  budget: BitrateBudget,
  inputs: Inputs,
  context: RunContext,
): Promise<RunOutcome> {
  let attempted = plan;
  return fitBitrate(
    budget,
    {
      id: plan.video?.encoder.id ?? plan.format.id,
      extension: plan.format.extension,
      encode(attempt) {
        attempted = withSetting(plan, attempt);
        const args = timedArgs(attempted, inputs, context.capabilities);
        return context.encode([...args, ...attempt.limitArgs, attempt.path], attempt.onStats, attempt.giveUp);
      },
      isWhole: (path) => matchesPlan(path, attempted, context),
    },
    context,
  );
}

export async function runTimed(plan: TimedPlan, context: RunContext): Promise<RunOutcome> {
  const inputs = await prepareInputs(plan, context);
  const spent = inputs.predecoded ? PREDECODE_SHARE : 0;
  const rest: RunContext = {
    ...context,
    report: ({ stage, fraction }) => context.report({ stage, fraction: spent + (1 - spent) * fraction }),
  };
  const outcome = await (plan.budget
    ? encodeToTarget(plan, plan.budget, inputs, rest)
    : encodeOnce(plan, inputs, rest));
  await finishTags(outcome.path, context.files);
  return outcome;
}
