import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useJob } from '@/hooks/use-job';
import { canRetry, cancelJob } from '@/jobs';

import { MissingJob } from '../MissingJob';
import { JobProgress } from './JobProgress';
import { JobStopped } from './JobStopped';

export function ProgressScreen(): ReactElement {
  const job = useJob();
  const succeededId = job?.status === 'succeeded' ? job.id : undefined;

  useFocusEffect(
    useCallback(() => {
      if (succeededId) router.replace({ pathname: '/result', params: { id: succeededId } });
    }, [succeededId]),
  );

  if (!job) return <MissingJob />;
  return canRetry(job) ? <JobStopped job={job} /> : <JobProgress job={job} onCancel={() => cancelJob(job.id)} />;
}
