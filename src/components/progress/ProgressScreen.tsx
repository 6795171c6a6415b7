import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useJob } from '@/hooks/use-job';
import { canRetry } from '@/stores/job-facts';
import { useJobs } from '@/stores/jobs';

import { MissingJob } from '../MissingJob';
import { JobProgress } from './JobProgress';
import { JobStopped } from './JobStopped';

export function ProgressScreen(): ReactElement {
  const job = useJob();
  const cancel = useJobs((state) => state.cancel);
  const succeededId = job?.status === 'succeeded' ? job.id : undefined;

  useFocusEffect(
    useCallback(() => {
      if (succeededId) router.replace({ pathname: '/result', params: { id: succeededId } });
    }, [succeededId]),
  );

  if (!job) return <MissingJob />;
  return canRetry(job) ? <JobStopped job={job} /> : <JobProgress job={job} onCancel={() => cancel(job.id)} />;
}
