import { convertWithin, type Allowance, type ConversionJob, type Plan, type Progress } from '@/converter';
import { watchForeground } from '@/platform/app-state';
import { converter } from '@/platform/converter';
import { ports } from '@/platform/ports';
import { outputsDir } from '@/platform/storage';
import type { Job } from '@/stores/jobs';

import { pauseUntilForeground, showSystemProgress } from './background';
import { membersOf, progressOf } from './batch-facts';
import { allJobs, batchWith, failedWith, findJob, record, update } from './entries';
import { claimOutput } from './outputs';
import { roomMakerFor } from './source-copies';
import { fingerprintOf } from './sources';

const running = new Map<string, AbortController>();

/** The plans that Output settings showed, until their jobs start. A retry finds none, and prepares again. */
export const shownPlans = new Map<string, Plan>();

/** Progress is never stored, and is shown only when its percentage or stage changes. */
function progressReporter(id: string): (progress: Progress) => void {
  const batch = batchWith(id);
  let shown: string | undefined;
  return ({ fraction, stage }) => {
    const step = `${stage} ${Math.floor(fraction * 100)}`;
    if (step === shown) return;
    shown = step;
    update([id], { progress: fraction, stage });
    showSystemProgress(batch ? progressOf(membersOf(batch, allJobs())) : fraction);
  };
}

/** Two failures are worth another attempt: an encoder lost in the background, and a full disk that can be given room. */
async function convertPersistently(job: ConversionJob, signal: AbortSignal, plan?: Plan): Promise<ConversionJob> {
  while (!signal.aborted) {
    const [foreground, makeRoom] = [watchForeground(), roomMakerFor(job.id)];
    const ended = await converter.convert(job, outputsDir, progressReporter(job.id), signal, plan);
    foreground.stop();
    const code = ended.failure?.code;
    if (code === 'sessionLost' && foreground.wasLeft()) await pauseUntilForeground([job.id], signal);
    else if (code !== 'noStorage' || !(await makeRoom())) return ended;
  }
  return { ...job, status: 'cancelled' };
}

/** Takes a job whose source is probed from waiting to its end. Never rejects. */
export async function runJob(job: Job, allowance?: Allowance): Promise<Job> {
  const { id } = job;
  const now = findJob(id);
  // While a batch's file waits for its turn, it can be cancelled, and even started afresh with other settings.
  if (now?.status !== 'queued' || now.output !== job.output) return { ...job, status: 'cancelled' };

  const [controller, plan] = [new AbortController(), shownPlans.get(id)];
  shownPlans.delete(id);
  running.set(id, controller);
  record([id], { status: 'running', progress: 0, stage: 'preparing' });
  const convert = (sized: ConversionJob): Promise<Job> => convertPersistently(sized, controller.signal, plan);
  const [ended, fingerprint] = await Promise.all([
    convertWithin(job, allowance, ports.files, convert).catch((error: unknown): Job => ({
      ...job,
      ...failedWith(error),
    })),
    // The conversion names the cause of a source that can't be read.
    fingerprintOf(job.source).catch(() => job.fingerprint),
  ]);
  running.delete(id);
  if (ended.outputUri) claimOutput(id, ended.outputUri);
  record([id], { ...ended, fingerprint, stage: undefined });
  return ended;
}

export function cancelJobs(ids: string[]): void {
  const waiting = ids.filter((id) => !running.has(id) && findJob(id)?.status === 'queued');
  waiting.forEach((id) => shownPlans.delete(id));
  record(waiting, { status: 'cancelled' });
  ids.forEach((id) => running.get(id)?.abort());
}

export const cancelJob = (id: string): void => cancelJobs([id]);
