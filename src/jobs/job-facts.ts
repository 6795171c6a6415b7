import { formatLabel, formatOf, fullFileName, type ConversionJob } from '@/converter';
import { baseName } from '@/utils/paths';

export const FILE_GONE = 'File no longer available';

export const isActive = ({ status }: ConversionJob): boolean =>
  status === 'queued' || status === 'running' || status === 'paused';

export const isQueued = ({ status }: ConversionJob): boolean => status === 'queued';

export const wasInterrupted = ({ failure }: ConversionJob): boolean => failure?.code === 'interrupted';

export const canRetry = ({ status }: ConversionJob): boolean => status === 'failed' || status === 'cancelled';

/** With its extension. Once there is a file, its name wins: a clash may have added " (2)". */
export const outputName = ({ outputUri, output }: ConversionJob): string =>
  outputUri ? baseName(outputUri) : fullFileName(output.fileName, formatOf(output.format).extension);

export const outputStem = (job: ConversionJob): string => outputName(job).replace(/\.[^.]+$/, '');

const percentChange = (sourceBytes: number, outputBytes: number): number =>
  Math.round((Math.abs(outputBytes - sourceBytes) / sourceBytes) * 100);

export function sizeTrend(sourceBytes: number, outputBytes: number): 'smaller' | 'same' | 'larger' {
  if (percentChange(sourceBytes, outputBytes) === 0) return 'same';
  return outputBytes < sourceBytes ? 'smaller' : 'larger';
}

/** Rounded down near 100%, since a file that exists is never "100% smaller". */
export function sizeChange(sourceBytes: number, outputBytes: number): string {
  const percent = percentChange(sourceBytes, outputBytes);
  const words = {
    smaller: `${Math.min(percent, 99)}% smaller`,
    same: 'About the same size',
    larger: `${percent}% larger`,
  };
  return words[sizeTrend(sourceBytes, outputBytes)];
}

export const formatChange = ({ source, output }: ConversionJob): string =>
  `${formatLabel(source.format)} → ${formatLabel(output.format)}`;

export function statusLine({ status, progress, error, source, outputSizeBytes = 0 }: ConversionJob): string {
  if (status === 'succeeded') return sizeChange(source.sizeBytes, outputSizeBytes);
  if (status === 'running') return `Converting, ${Math.floor(progress * 100)}%`;
  return { queued: 'Waiting', paused: 'Paused', cancelled: 'Cancelled', failed: error ?? 'Failed' }[status];
}
