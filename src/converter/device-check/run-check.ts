import { NO_EDITS } from '../model/edit';
import { asFailure } from '../model/failure';
import { formatOf } from '../model/formats';
import { newId } from '../model/ids';
import type { Coders, ConversionJob } from '../model/job';
import type { Progress } from '../model/types';
import { createJob } from '../plan/output-spec';
import type { Check } from './checks';
import type { CheckContext } from './context';
import { problemWith } from './judge';

export interface CheckResult {
  /** Unset for a pass. */
  problem?: string;
  /** FFmpeg's log of a failure. */
  detail?: string;
  /** Unset where nothing was encoded. */
  coders?: Coders;
  /** How long the job took, or took to stop. */
  elapsedMs?: number;
  /** The length of the video or sound that was converted. */
  durationMs?: number;
}

const MAX_STOPPING_MS = 3000;

async function checkOutput(
  job: ConversionJob,
  context: CheckContext,
  onFraction: (fraction: number) => void,
): Promise<CheckResult> {
  const { converter, dir, signal } = context;
  const done = await converter.convert(job, dir, ({ fraction }) => onFraction(fraction), signal);
  const { outputUri, coders, elapsedMs } = done;
  if (!outputUri) return { problem: done.error, detail: done.failure?.detail };
  return { problem: await problemWith(outputUri, job, context), coders, elapsedMs, durationMs: job.source.durationMs };
}

async function checkCancelling(
  job: ConversionJob,
  { converter, files, dir, signal }: CheckContext,
): Promise<CheckResult> {
  let cancelledAt: number | undefined;
  const cancelOnceRunning = ({ fraction }: Progress): void => {
    if (fraction === 0) return;
    cancelledAt ??= Date.now();
    converter.cancel(job.id);
  };
  const { status, error, failure } = await converter.convert(job, dir, cancelOnceRunning, signal);
  if (status !== 'cancelled') return { problem: error ?? "It didn't stop.", detail: failure?.detail };
  const elapsedMs = Date.now() - (cancelledAt ?? Date.now());
  if (elapsedMs > MAX_STOPPING_MS) return { problem: 'It was slow to stop.', elapsedMs };
  const leftBytes = await files.size(`${dir}/${job.output.fileName}.${formatOf(job.recipe.format).extension}`);
  return { problem: leftBytes === undefined ? undefined : 'It left a file behind.', elapsedMs };
}

/** Never rejects: whatever goes wrong is the check's problem. */
export async function runCheck(
  { input, recipe, crop, isCancelled }: Check,
  context: CheckContext,
  onFraction: (fraction: number) => void,
): Promise<CheckResult> {
  try {
    const job = createJob({ source: await context.open(input), edit: { ...NO_EDITS, crop }, recipe }, newId());
    return await (isCancelled ? checkCancelling(job, context) : checkOutput(job, context, onFraction));
  } catch (error) {
    const { message, detail } = asFailure(error);
    return { problem: message, detail };
  }
}
