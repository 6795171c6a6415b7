import { useMemo } from 'react';

import type { SourceMedia } from '@/converter';
import { withProbedSource, type Job } from '@/jobs';

import { useAsync } from './use-async';

/** A job's source as the converter can use it. Undefined while it is being probed, and once its copy is gone. */
export function useJobSource(job: Job): SourceMedia | undefined {
  const unprobed = job.sourceCopy === 'unprobed' && job.status !== 'queued' ? job : undefined;
  useAsync(useMemo(() => unprobed && (() => withProbedSource(unprobed)), [unprobed]));
  return job.sourceCopy ? undefined : job.source;
}
