import { endMovieAt } from '../../containers/mp4/end-at';
import type { RunContext, RunOutcome } from '../../engine/context';
import { timedArgs, type Inputs } from '../../ffmpeg/timed/arguments';
import { openCover } from '../../ffmpeg/timed/cover';
import { openSubtitles } from '../../ffmpeg/timed/subtitles';
import { matchesPlan } from '../../ffmpeg/timed/verify';
import { fitBitrate } from '../../fit/bitrate/fit-bitrate';
import type { RateChoice } from '../../fit/bitrate/next-bitrate';
import { finishTags } from '../../metadata/timed/id3-frames';
import { failure } from '../../model/failure';
import { evenSize, scaleSize } from '../../model/geometry';
import type { BitrateBudget } from '../../plan/budget/budget';
import type { TimedPlan } from '../../plan/timed/timed-plan';
import { predecodeIfNeeded } from '../predecode';
import { guardAgainstDamage } from './damage';

/** Of the progress bar. */
const ENCODE_SHARE = 0.97;

async function encodeOnce(plan: TimedPlan, inputs: Inputs, context: RunContext): Promise<RunOutcome> {
  const path = `${context.dir}/output.${plan.format.extension}`;
  const stage = plan.summary.isCopy ? 'copying' : 'converting';
  context.report({ stage, fraction: 0 });
  await context.encode([...(await timedArgs(plan, inputs, context)), path], ({ timeMs }) =>
    context.report({ stage, fraction: ENCODE_SHARE * Math.min(1, timeMs / plan.timeline.durationMs) }),
  );
  if (plan.video?.copy && plan.timeline.cutsEnd) await endMovieAt(path, plan.timeline.durationMs, context.files);
  context.report({ stage: 'finishing', fraction: ENCODE_SHARE });
  if (!(await matchesPlan(path, plan, context))) throw failure('wrongOutput');
  return { path, encodes: plan.summary.isCopy ? 0 : 1 };
}

/** The plan of one attempt at the target. */
function withRate(plan: TimedPlan, { kbps, pictureScale }: RateChoice): TimedPlan {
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
        attempted = withRate(plan, attempt);
        const args = await timedArgs(attempted, inputs, context);
        await context.encode([...args, ...attempt.limitArgs, attempt.path], attempt.onStats, attempt.giveUp);
      },
      isWhole: (path) => matchesPlan(path, attempted, context),
    },
    context,
  );
}

export async function runTimed(plan: TimedPlan, context: RunContext, decoderOptions?: string[]): Promise<RunOutcome> {
  const { video, cover, timeline } = plan;
  const { predecoded, rest } = await predecodeIfNeeded(video?.copy ? undefined : video?.track, context);
  const inputs = {
    source: context.input,
    predecoded,
    decoderOptions,
    cover: cover && (await openCover(cover, context)),
    subtitles: await openSubtitles(plan.subtitles, timeline, context),
  };
  const outcome = await guardAgainstDamage(plan, rest, (watched) =>
    plan.budget ? encodeToTarget(plan, plan.budget, inputs, watched) : encodeOnce(plan, inputs, watched),
  );
  await finishTags(outcome.path, context.files);
  return outcome;
}
