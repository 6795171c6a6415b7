import type { ReactElement } from 'react';

import { cancelJobs, canRetry, converted, isActive, retryJob, wasInterrupted, type Job } from '@/jobs';

import { Button } from '../Button';
import { HistoryNote } from '../FooterNote';
import { SaveAll } from './SaveAll';

export function BatchActions({ jobs }: { jobs: Job[] }): ReactElement {
  if (jobs.some(isActive)) {
    return <Button label="Cancel" variant="danger" onPress={() => cancelJobs(jobs.map(({ id }) => id))} />;
  }
  const finished = converted(jobs);
  const left = jobs.find((job) => canRetry(job) && job.sourceCopy !== 'gone');
  return (
    <>
      {finished.length > 0 && !jobs.some(wasInterrupted) && <HistoryNote fileCount={finished.length} />}
      {left && (
        <Button
          label="Retry"
          icon="refresh"
          variant={finished.length > 0 ? 'secondary' : 'primary'}
          onPress={() => retryJob(left.id)}
        />
      )}
      {finished.length > 0 && <SaveAll jobs={finished} />}
    </>
  );
}
