import { create } from 'zustand';

import type { BatchLimit, ConversionJob, Stage } from '@/converter';

export interface Job extends ConversionJob {
  /** While it runs. */
  stage?: Stage;
  /** Unset while the source is stored and was probed in this launch. A record holds too few facts to convert with. */
  sourceCopy?: 'unprobed' | 'gone';
  /** A few of the source's bytes, to know it by when it is picked again. */
  fingerprint?: string;
}

export interface UnreadableFile {
  id: string;
  name: string;
  reason: string;
}

/** Files that were converted with one recipe. */
export interface Batch {
  id: string;
  createdAt: string;
  /** In the order of picking. */
  jobIds: string[];
  limit?: BatchLimit;
  unreadable: UnreadableFile[];
}

export interface JobsState {
  /** Newest first. This is both the queue and History. */
  jobs: Job[];
  batches: Batch[];
  /** The last attempt to store or load jobs failed, so a relaunch may not show what is listed now. */
  storageFailed: boolean;
}

/** Only `jobs/` changes it. */
export const useJobs = create<JobsState>(() => ({ jobs: [], batches: [], storageFailed: false }));
