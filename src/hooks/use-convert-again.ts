import { router } from 'expo-router';

import type { Recipe } from '@/converter';
import { reopenJob, type Job } from '@/jobs';

import { useAction } from './use-action';
import { useFileGone } from './use-file-gone';

export interface ConvertAgain {
  /** The imported copy is gone, so `open` asks for the file. */
  needsFile: boolean;
  /** Says so, with the file's name. */
  askFor?: string;
  busy: boolean;
  error?: string;
  /** `change` is a fix that a failure or a notice offers. */
  open(change?: Partial<Recipe>): void;
}

/** Opens Output settings with a job's choices, over the screen that asks. */
export function useConvertAgain(job: Job): ConvertAgain {
  const needsFile = useFileGone(job.source.uri) || job.sourceCopy === 'gone';
  const { busy, error, run } = useAction();

  async function reopen(change?: Partial<Recipe>): Promise<void> {
    if (await reopenJob(job, needsFile, change)) router.push('/output');
  }

  const askFor = needsFile ? `Converting again asks for the original, “${job.source.name}”.` : undefined;
  return { needsFile, askFor, busy, error, open: (change) => run(() => reopen(change)) };
}
