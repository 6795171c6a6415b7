import type { RunContext, RunOutcome } from '../../engine/context';
import { stopIfCancelled } from '../../engine/workspace';
import { timedArgs, type Inputs } from '../../ffmpeg/timed/arguments';
import { openCover } from '../../ffmpeg/timed/cover';
import { matchesPlan } from '../../ffmpeg/timed/verify';
import { fitBitrate } from '../../fit/bitrate/fit-bitrate';
import type { Setting } from '../../fit/bitrate/next-bitrate';
import { finishTags } from '../../metadata/timed/id3-frames';
import { failure } from '../../model/failure';
import { evenSize, scaleSize } from '../../model/geometry';
import type { BitrateBudget } from '../../plan/budget/budget';
import { isCopy, type TimedPlan } from '../../plan/timed/timed-plan';

/** Shares of the progress bar. */
const PREDECODE_SHARE = 0.3;
const ENCODE_SHARE = 0.97;

async function prepareInputs({ video, request }: TimedPlan, context: RunContext): Promise<Inputs> {
  const { input: source, ffmpeg, dir, report, signal } = context;
  if (request.tags.cover) return { source, cover: await openCover(context) };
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
  await context.encode([...(await timedArgs(plan, inputs, context)), path], ({ timeMs }) =>
    context.report({ stage, fraction: ENCODE_SHARE * Math.min(1, timeMs / plan.timeline.durationMs) }),
  );
  context.report({ stage: 'finishing', fraction: ENCODE_SHARE });
  if (!(await matchesPlan(path, plan, context))) throw failure('wrongOutput');
  return { path, encodes: isCopy(plan) ? 0 : 1 };
}

/** The plan of one attempt at the target. */
function withSetting(plan: TimedPlan, { kbps, pictureScale }: Setting): TimedPlan {
  const { video, audio } = plan;
  if (video) return { ...plan, video: { ...video, kbps, size: evenSize(scaleSize(video.size, pictureScale)) } };
  return { ...plan, audio: audio.map((track) => ({ ...track, kbps })) };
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
      async encode(attempt) {
        attempted = withSetting(plan, attempt);
        const args = await timedArgs(attempted, inputs, context);
        return context.encode([...args, ...attempt.limitArgs, attempt.path], attempt.onStats, attempt.giveUp);
      },
      isWhole: (path) => matchesPlan(path, attempted, context),
    },
    context,
  );
}

export async function runTimed(plan: TimedPlan, context: RunContext, decoderOptions?: string[]): Promise<RunOutcome> {
  const inputs = { ...(await prepareInputs(plan, context)), decoderOptions };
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
