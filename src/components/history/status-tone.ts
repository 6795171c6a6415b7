import { isActive, sizeTrend, totalsOf, wasInterrupted, type Job } from '@/jobs';
import type { Colors } from '@/theme';

const TREND_TONES = { smaller: 'success', same: 'secondary', larger: 'warning' } as const;

/** The colour of a job's or a batch's status line. Only a saving looks like one. */
export function statusTone(jobs: Job[]): keyof Colors {
  if (jobs.some(isActive)) return jobs.some(({ status }) => status === 'running') ? 'accent' : 'secondary';
  const { sourceBytes, outputBytes } = totalsOf(jobs);
  if (sourceBytes > 0 && !jobs.some(wasInterrupted)) return TREND_TONES[sizeTrend(sourceBytes, outputBytes)];
  return jobs.some(({ status }) => status === 'failed') ? 'danger' : 'secondary';
}
