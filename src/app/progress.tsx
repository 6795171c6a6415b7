import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { MissingJob } from '@/components/MissingJob';
import { JobProgress } from '@/components/progress/JobProgress';
import { JobStopped } from '@/components/progress/JobStopped';
import { useJob } from '@/hooks/use-job';
import { canRetry } from '@/stores/job-facts';
import { useJobs } from '@/stores/jobs';

export default function ProgressScreen(): ReactElement {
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
