import { SOFTWARE_DECODER, type VideoDecoder } from '../codecs/video-decoders';
import type { RunContext, RunOutcome } from '../engine/context';
import { chooseDecoder } from '../measure/decoder-choice';
import { findVideoEncoder } from '../measure/video-trial';
import { asFailure, type FailureCode } from '../model/failure';
import { shortSideOf } from '../model/geometry';
import { applicable, notice, type Notice } from '../model/notices';
import type { Recipe } from '../model/recipe';
import { prepare, type Plan } from '../plan/prepare';
import type { TimedPlan } from '../plan/timed/timed-plan';
import type { VideoPlan } from '../plan/video/video-plan';
import { runTimed } from './timed/run-timed';

type EncodePlan = TimedPlan & { video: VideoPlan };

/** One way of doing a job. The plan holds the encoder and the size. */
interface Route {
  plan: EncodePlan;
  decoder: VideoDecoder;
}

// The failures that each change may cure. A log doesn't always tell a decoder's fault from the file's or the encoder's.
const DECODER_FAULTS: FailureCode[] = ['sessionLost', 'engineFailed', 'wrongOutput', 'outOfMemory', 'damaged'];
const ENCODER_FAULTS: FailureCode[] = ['sessionLost', 'engineFailed', 'wrongOutput', 'encoderRefused'];
const SIZE_FAULTS: FailureCode[] = ['sessionLost', 'encoderRefused'];

/** The sizes that hardware is built for. */
const SAFER_SHORT_SIDES = [2160, 1080, 720, 480];

export const encodesVideo = (plan?: Plan): plan is EncodePlan => plan?.kind === 'timed' && plan.video?.copy === false;

function prepareAgain(plan: EncodePlan, encoderId: string, change: Partial<Recipe> = {}): EncodePlan | undefined {
  const { request, facts, video } = plan;
  const capabilities = { ...facts.capabilities, videoEncoders: { [video.encoder.codec]: encoderId } };
  const next = prepare(request.source, request.edit, { ...request.recipe, ...change }, { ...facts, capabilities }).plan;
  return encodesVideo(next) ? next : undefined;
}

async function withNextEncoder(plan: EncodePlan, context: RunContext): Promise<EncodePlan | undefined> {
  const { codec, id } = plan.video.encoder;
  const nextId = await findVideoEncoder(codec, context, id);
  return nextId === undefined ? undefined : prepareAgain(plan, nextId);
}

/** Starts again from the best encoder. A resolution that the user chose is kept. */
function withSmallerSize(failed: EncodePlan, shown: EncodePlan): EncodePlan | undefined {
  const pixels = SAFER_SHORT_SIDES.find((side) => side < shortSideOf(failed.video.size));
  if (!pixels || shown.request.recipe.resolution.kind !== 'auto') return undefined;
  return prepareAgain(shown, shown.video.encoder.id, { resolution: { kind: 'shortSide', pixels } });
}

async function routeAfter(
  code: FailureCode,
  { plan: failed, decoder }: Route,
  shown: EncodePlan,
  context: RunContext,
): Promise<Route | undefined> {
  // A phone has one kind of hardware, so software is its next decoder.
  if (decoder !== SOFTWARE_DECODER && DECODER_FAULTS.includes(code)) return { plan: failed, decoder: SOFTWARE_DECODER };
  const sameSize = ENCODER_FAULTS.includes(code) ? await withNextEncoder(failed, context) : undefined;
  const plan = sameSize ?? (SIZE_FAULTS.includes(code) ? withSmallerSize(failed, shown) : undefined);
  return plan && { plan, decoder };
}

function noticesBeyond(shown: EncodePlan, { video, notices }: EncodePlan): Notice[] {
  const shortSide = shortSideOf(video.size);
  return applicable([
    shortSide < shortSideOf(shown.video.size) && notice('shrunkForEncoder', { shortSide }),
    ...notices.filter(({ code }) => !shown.notices.some((told) => told.code === code)),
  ]);
}

async function follow(route: Route, shown: EncodePlan, context: RunContext, spent = 0): Promise<RunOutcome> {
  const { plan, decoder } = route;
  const foreground = context.ffmpeg.hardware?.watchForeground();
  let reached = spent;
  // Each route gets what is left of the progress bar.
  const report: RunContext['report'] = ({ stage, fraction }) => {
    reached = spent + (1 - spent) * fraction;
    context.report({ stage, fraction: reached });
  };
  try {
    const outcome = await runTimed(plan, { ...context, report }, decoder.options);
    const notices = [...noticesBeyond(shown, plan), ...(outcome.notices ?? [])];
    return { ...outcome, notices, coders: { encoder: plan.video.encoder.id, decoder: decoder.id } };
  } catch (error) {
    const { code } = asFailure(error);
    // The hardware comes back with the app, so the queue pauses such a job instead of settling for less.
    if (code === 'sessionLost' && foreground?.wasLeft()) throw error;
    const next = await routeAfter(code, route, shown, context);
    if (!next) throw error;
    return follow(next, shown, context, reached);
  } finally {
    foreground?.stop();
  }
}

/** Runs the plan. Where hardware refuses it or dies, goes on in software, with the next encoder, or at a smaller size. */
export async function runWithFallbacks(plan: EncodePlan, context: RunContext): Promise<RunOutcome> {
  return follow({ plan, decoder: await chooseDecoder(plan.video.track, context) }, plan, context);
}
