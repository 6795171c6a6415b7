import { useLocalSearchParams } from 'expo-router';

import { useJobs, type Job } from '@/jobs';

/** The job that the route's `id` names; undefined once it has been deleted or cleared. */
export function useJob(): Job | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return useJobs(({ jobs }) => jobs.find((job) => job.id === id));
}
