import { useEffect, useState } from 'react';

import { useJobs, type Job } from '@/jobs';

import { msLeft, type ProgressMark } from './time-left';

/** Milliseconds, by the pace of the job's present stage. A pause or another pass starts the timing again. */
export function useTimeLeft(id: string): number | undefined {
  const [marks, setMarks] = useState<ProgressMark[]>([]);

  useEffect(() => {
    const jobIn = ({ jobs }: { jobs: Job[] }): Job | undefined => jobs.find((job) => job.id === id);
    return useJobs.subscribe((state, earlierState) => {
      const [job, earlier] = [jobIn(state), jobIn(earlierState)];
      if (!job || !earlier) return;
      if (job.status !== earlier.status || job.stage !== earlier.stage) return setMarks([]);
      const mark = { atMs: Date.now(), fraction: job.progress };
      if (job.progress !== earlier.progress) setMarks((known) => [...known, mark]);
    });
  }, [id]);

  return msLeft(marks);
}
