import type { ReactElement } from 'react';

import { MissingJob } from '@/components/MissingJob';
import { JobResult } from '@/components/result/JobResult';
import { useFileGone } from '@/hooks/use-file-gone';
import { useJob } from '@/hooks/use-job';

export default function ResultScreen(): ReactElement {
  const job = useJob();
  const isGone = useFileGone(job?.outputUri);
  if (!job?.outputUri || isGone) return <MissingJob />;
  return <JobResult job={job} path={job.outputUri} />;
}
