import { create } from 'zustand';

import {
  createJob,
  failure,
  fileNameProblem,
  formatOf,
  freeOutputPath,
  type ConversionJob,
  type ConversionRequest,
  type Plan,
  type Progress,
  type Stage,
} from '@/converter';
import { inBackground, untilForeground, watchForeground } from '@/platform/app-state';
import { background } from '@/platform/background';
import { converter } from '@/platform/converter';
import { signalOutcome } from '@/platform/haptics';
import { keepingAwake } from '@/platform/keep-awake';
import { ports } from '@/platform/ports';
import { outputsDir } from '@/platform/storage';

import { canRetry, isActive, outputStem } from './job-facts';
import { forgetJobs, saveJob } from './records';
import { removeThumbnail } from './thumbnails';

interface JobsState {
  /** Newest first. This is both the queue and History. */
  jobs: ConversionJob[];
  /** Of the one job that is running. */
  stage: Stage;
  /** The last attempt to store or load jobs failed, so a relaunch may not show what is listed now. */
  storageFailed: boolean;
  /** Runs `plan` where the screen has one with all that shapes the output; otherwise the job prepares its own. */
  start(request: ConversionRequest, fileName?: string, plan?: Plan): string;
  cancel(id: string): void;
  retry(id: string): void;
  rename(id: string, name: string): Promise<void>;
  /** Deletes the entry and its output, stopping the job first if need be. */
  remove(id: string): Promise<void>;
  /** Leaves the jobs that are still under way. */
  clear(): Promise<void>;
}

const shownPlans = new Map<string, Plan>();
let current: { id: string; controller: AbortController; done: Promise<void> } | undefined;

export const useJobs = create<JobsState>((set, get) => ({
  jobs: [],
  stage: 'preparing',
  storageFailed: false,

  start(request, fileName, plan) {
    const job = createJob(request, fileName);
    if (plan) shownPlans.set(job.id, plan);
    set({ jobs: [job, ...get().jobs] });
    record(job.id, { status: 'queued' });
    runNext();
    return job.id;
  },

  cancel(id) {
    const job = findJob(id);
    if (!job || !isActive(job)) return;
    if (current?.id === id) current.controller.abort();
    else record(id, { status: 'cancelled' });
  },

  retry(id) {
    const job = findJob(id);
    if (!job || !canRetry(job)) return;
    record(id, { status: 'queued', progress: 0, error: undefined });
    runNext();
  },

  async rename(id, name) {
    const problem = fileNameProblem(name);
    if (problem) throw failure('invalidValue', { rule: problem });
    const job = findJob(id);
    const fileName = name.trim();
    if (!job?.outputUri || fileName === outputStem(job)) return;
    const outputUri = await freeOutputPath(ports.files, outputsDir, fileName, formatOf(job.output.format).extension);
    await ports.files.move(job.outputUri, outputUri);
    record(id, { outputUri, output: { ...job.output, fileName } });
  },

  async remove(id) {
    get().cancel(id);
    if (current?.id === id) await current.done;
    await discard(get().jobs.filter((job) => job.id === id));
  },

  clear: () => discard(get().jobs.filter((job) => !isActive(job))),
}));

const findJob = (id: string): ConversionJob | undefined => useJobs.getState().jobs.find((job) => job.id === id);

function update(id: string, change: Partial<ConversionJob>): void {
  useJobs.setState(({ jobs }) => ({ jobs: jobs.map((job) => (job.id === id ? { ...job, ...change } : job)) }));
}

/** Changes a job and stores it. A conversion goes on even if its record can't be written. */
function record(id: string, change: Partial<ConversionJob>): void {
  update(id, change);
  const job = findJob(id);
  if (!job) return;
  saveJob(job).then(
    () => useJobs.setState({ storageFailed: false }),
    (error: unknown) => {
      console.warn('A job could not be stored', error);
      useJobs.setState({ storageFailed: true });
    },
  );
}

/** One write and one render, however many jobs. An entry whose file can't be deleted stays, and this rejects. */
async function discard(jobs: ConversionJob[]): Promise<void> {
  const gone = new Set<string>();
  const removals = jobs.map(async ({ id, outputUri }) => {
    if (outputUri) await ports.files.remove(outputUri);
    await removeThumbnail(id);
    gone.add(id);
  });
  await Promise.allSettled(removals);
  await forgetJobs([...gone]);
  useJobs.setState((state) => ({ jobs: state.jobs.filter(({ id }) => !gone.has(id)) }));
  await Promise.all(removals);
}

function runNext(): void {
  if (current) return;
  const job = useJobs
    .getState()
    .jobs.filter(({ status }) => status === 'queued')
    .pop();
  if (!job) return background.release();
  background.hold(pauseWhileSuspended);
  const controller = new AbortController();
  const done = run(job, controller.signal).finally(() => {
    current = undefined;
    runNext();
  });
  current = { id: job.id, controller, done };
}

/** FFmpeg is frozen with the app, and goes on from where it was unless its encoder died meanwhile. */
async function pauseWhileSuspended(): Promise<void> {
  background.release();
  const suspended = current;
  if (!suspended) return;
  record(suspended.id, { status: 'paused' });
  await untilForeground(suspended.controller.signal);
  if (current !== suspended || findJob(suspended.id)?.status !== 'paused') return;
  record(suspended.id, { status: 'running' });
  background.hold(pauseWhileSuspended);
}

/** Progress is never stored, and is shown only when its percentage or stage changes. */
function progressReporter(id: string): (progress: Progress) => void {
  let shown: number | undefined;
  return ({ fraction, stage }) => {
    const percent = Math.floor(fraction * 100);
    if (stage !== useJobs.getState().stage) useJobs.setState({ stage });
    if (percent === shown) return;
    shown = percent;
    update(id, { progress: fraction });
    background.showProgress(percent);
  };
}

async function run(job: ConversionJob, signal: AbortSignal): Promise<void> {
  useJobs.setState({ stage: 'preparing' });
  record(job.id, { status: 'running', progress: 0 });

  const foreground = watchForeground();
  const finished = await keepingAwake(
    converter.convert(job, outputsDir, progressReporter(job.id), signal, shownPlans.get(job.id)),
  );
  shownPlans.delete(job.id);
  foreground.stop();
  if (finished.status !== 'failed' || !foreground.wasLeft()) {
    if (finished.status !== 'cancelled') signalOutcome(finished.status === 'succeeded' ? 'success' : 'error');
    return record(job.id, finished);
  }

  // Hardware encoders can lose their session in the background: that is a pause and a restart, not a failure.
  record(job.id, { status: 'paused' });
  if (inBackground()) background.release();
  await untilForeground(signal);
  record(job.id, { status: signal.aborted ? 'cancelled' : 'queued', progress: 0 });
}
