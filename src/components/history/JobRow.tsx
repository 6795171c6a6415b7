import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFileGone } from '@/hooks/use-file-gone';
import { FILE_GONE, formatChange, outputName, statusLine, type Job } from '@/jobs';
import { formatBytes } from '@/utils/units';

import { FileRow, type ListedProps } from './FileRow';
import { JobThumbnail } from './JobThumbnail';
import { statusTone } from './status-tone';

export const openJob = ({ id, status }: Job): void =>
  router.navigate({ pathname: status === 'succeeded' ? '/result' : '/progress', params: { id } });

export function JobRow({ job, ...listed }: ListedProps & { job: Job }): ReactElement {
  const isGone = useFileGone(job.outputUri) || (job.status === 'succeeded' && !job.outputUri);
  const sizes = [job.source.sizeBytes, job.outputSizeBytes].flatMap((bytes) => (bytes ? [formatBytes(bytes)] : []));
  return (
    <FileRow
      {...listed}
      thumbnail={<JobThumbnail job={job} />}
      name={outputName(job)}
      facts={[formatChange(job), sizes.join(' → ')]}
      status={isGone ? FILE_GONE : statusLine(job)}
      tone={isGone ? 'danger' : statusTone([job])}
    />
  );
}
