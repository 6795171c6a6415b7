import type { ReactElement } from 'react';

import { useFileGone } from '@/hooks/use-file-gone';
import { useJob } from '@/hooks/use-job';

import { MissingJob } from '../MissingJob';
import { JobResult } from './JobResult';

export function ResultScreen(): ReactElement {
  const job = useJob();
  const isGone = useFileGone(job?.outputUri);
  if (!job?.outputUri || isGone) return <MissingJob />;
  return <JobResult job={job} path={job.outputUri} />;
}
