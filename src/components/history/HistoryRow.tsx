import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { batchStatusLine, convertedCount, countFiles, outputName, totalsOf, type HistoryItem } from '@/jobs';
import { formatBytes } from '@/utils/units';

import { IconTile } from '../Icon';
import { FileRow, THUMBNAIL_SIDE, type ListedProps } from './FileRow';
import { JobRow, openJob } from './JobRow';
import { statusTone } from './status-tone';

export const openItem = ({ id, batch, jobs }: HistoryItem): void =>
  batch ? router.navigate({ pathname: '/batch', params: { id } }) : openJob(jobs[0]);

export const itemName = ({ batch, jobs }: HistoryItem): string =>
  batch ? countFiles(jobs.length + batch.unreadable.length) : outputName(jobs[0]);

/** A single job, or a whole batch as one row. */
export function HistoryRow({ item, ...listed }: ListedProps & { item: HistoryItem }): ReactElement {
  const { batch, jobs } = item;
  if (!batch) return <JobRow {...listed} job={jobs[0]} createdAt={jobs[0].createdAt} />;

  const { sourceBytes, outputBytes } = totalsOf(jobs);
  const sizes = sourceBytes > 0 ? [`${formatBytes(sourceBytes)} → ${formatBytes(outputBytes)}`] : [];
  return (
    <FileRow
      {...listed}
      thumbnail={<IconTile name="albums" size={THUMBNAIL_SIDE} />}
      name={itemName(item)}
      facts={[convertedCount(batch, jobs), ...sizes]}
      status={batchStatusLine(jobs)}
      tone={statusTone(jobs)}
      createdAt={batch.createdAt}
    />
  );
}
