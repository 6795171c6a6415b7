import { useLocalSearchParams } from 'expo-router';

import type { ConversionJob } from '@/converter';
import { useJobs } from '@/jobs';

/** The job that the route's `id` names; undefined once it has been deleted or cleared. */
export function useJob(): ConversionJob | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return useJobs(({ jobs }) => jobs.find((job) => job.id === id));
}
