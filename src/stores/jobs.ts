import { create } from 'zustand';

import {
  ConversionError,
  createJob,
  fileNameProblem,
  formatOf,
  freeOutputPath,
  type ConversionJob,
  type ConversionRequest,
  type Progress,
  type Stage,
} from '@/converter';
import { watchForeground } from '@/platform/app-state';
import { converter } from '@/platform/converter';
import { signalOutcome } from '@/platform/haptics';
import { keepingAwake } from '@/platform/keep-awake';
import { ports } from '@/platform/ports';
import { outputsDir } from '@/platform/storage';

import { canRetry, isActive, outputStem } from './job-facts';
import { forgetJob, saveJob } from './job-records';
import { removeThumbnail } from './thumbnails';

interface JobsState {
  /** Newest first. This is both the queue and History. */
  jobs: ConversionJob[];
  /** Of the one job that is running. */
  stage: Stage;
  /** The last attempt to store or load jobs failed, so a relaunch may not show what is listed now. */
  storageFailed: boolean;
  start(request: ConversionRequest): string;
  cancel(id: string): void;
  retry(id: string): void;
  rename(id: string, name: string): Promise<void>;
  /** Deletes the entry and its output, stopping the job first if need be. */
  remove(id: string): Promise<void>;
  /** Leaves the jobs that are still under way. */
  clear(): Promise<void>;
}

let current: { id: string; controller: AbortController; done: Promise<void> } | undefined;

export const useJobs = create<JobsState>((set, get) => ({
  jobs: [],
  stage: 'preparing',
  storageFailed: false,

  start(request) {
    const job = createJob(request);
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
    if (problem) throw new ConversionError(problem);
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
    const outputUri = findJob(id)?.outputUri;
    if (outputUri) await ports.files.remove(outputUri);
    await removeThumbnail(id);
    await forgetJob(id);
    set({ jobs: get().jobs.filter((job) => job.id !== id) });
  },

  async clear() {
    const ended = get().jobs.filter((job) => !isActive(job));
    await Promise.all(ended.map((job) => get().remove(job.id)));
  },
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

function runNext(): void {
  const job = useJobs
    .getState()
    .jobs.filter(({ status }) => status === 'queued')
    .pop();
  if (current || !job) return;
  const controller = new AbortController();
  const done = run(job, controller.signal).finally(() => {
    current = undefined;
    runNext();
  });
  current = { id: job.id, controller, done };
}

async function run(job: ConversionJob, signal: AbortSignal): Promise<void> {
  const onProgress = ({ fraction, stage }: Progress): void => {
    update(job.id, { progress: fraction });
    useJobs.setState({ stage });
  };
  useJobs.setState({ stage: 'preparing' });
  record(job.id, { status: 'running', progress: 0 });

  const foreground = watchForeground();
  const finished = await keepingAwake(converter.convert(job, outputsDir, onProgress, signal));
  foreground.stop();
  if (finished.status !== 'failed' || !foreground.wasLeft()) {
    if (finished.status !== 'cancelled') signalOutcome(finished.status === 'succeeded' ? 'success' : 'error');
    return record(job.id, finished);
  }

  // Hardware encoders lose their session when the app is suspended: that is a pause and a restart, not a failure.
  record(job.id, { status: 'paused' });
  await foreground.regained(signal);
  record(job.id, { status: signal.aborted ? 'cancelled' : 'queued', progress: 0 });
}
