import { SOFTWARE_DECODER } from '../codecs/video-decoders';
import type { RunContext, RunOutcome } from '../engine/context';
import type { Plan } from '../plan/prepare';
import { encodesVideo, runWithFallbacks } from './fallback';
import { runGif } from './gif/run-gif';
import { runPicture } from './picture/run-picture';
import { runTimed } from './timed/run-timed';

async function inSoftware(encoder: string, running: Promise<RunOutcome>): Promise<RunOutcome> {
  const outcome = await running;
  return outcome.encodes > 0 ? { ...outcome, coders: { encoder, decoder: SOFTWARE_DECODER.id } } : outcome;
}

export function runPlan(plan: Plan, context: RunContext): Promise<RunOutcome> {
  if (plan.kind === 'picture') return inSoftware(plan.encoder.id, runPicture(plan, context));
  if (plan.kind === 'gif') return inSoftware('gif', runGif(plan, context));
  if (encodesVideo(plan)) return runWithFallbacks(plan, context);
  return inSoftware(plan.format.audioCodec, runTimed(plan, context));
}
