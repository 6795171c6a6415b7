import type { ReactElement } from 'react';

import { useJobs } from '@/jobs';

import { Section } from '../Section';
import { JobRow, openJob } from './JobRow';

const COUNT = 5;

export function RecentJobs(): ReactElement | null {
  const jobs = useJobs((state) => state.jobs);
  if (jobs.length === 0) return null;
  return (
    <Section title="Recent">
      {jobs.slice(0, COUNT).map((job) => (
        <JobRow key={job.id} job={job} onPress={() => openJob(job)} />
      ))}
    </Section>
  );
}
