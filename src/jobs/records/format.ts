import { findFormat, type JobStatus, type SourceMedia } from '@/converter';
import { importsDir, outputsDir } from '@/platform/storage';
import type { Batch, Job } from '@/stores/jobs';
import { baseName } from '@/utils/paths';

import { fromVersion1 } from './version-1';

const VERSION = 2;
const STATUSES: JobStatus[] = ['queued', 'running', 'paused', 'succeeded', 'failed', 'cancelled'];

/** Records hold paths relative to their folder, because an iOS app's folder moves on update. */
function mapPaths(job: Job, map: (path: string, dir: string) => string): Job {
  return {
    ...job,
    source: { ...lastingFacts(job.source), uri: map(job.source.uri, importsDir) },
    outputUri: job.outputUri && map(job.outputUri, outputsDir),
  };
}

/** What History shows. The facts that planners read change from release to release, so a source is probed afresh. */
function lastingFacts(source: SourceMedia): SourceMedia {
  const { id, origin, uri, name, kind, format, sizeBytes } = source;
  const { width, height, durationMs, frameRate, hasAudio, metadata } = source;
  return { id, origin, uri, name, kind, format, sizeBytes, width, height, durationMs, frameRate, hasAudio, metadata };
}

function resolve(name: string, dir: string): string {
  // These paths get deleted, so a damaged one must not name the folder or anything outside it.
  if (/^\.{0,2}$|\//.test(name)) throw new Error('Not a file name');
  return `${dir}/${name}`;
}

const areTexts = (values: unknown[]): boolean => values.every((value) => typeof value === 'string');

const isComplete = ({ id, createdAt, status, source, edit, recipe, output, error }: Job): boolean =>
  areTexts([id, source.uri, source.name, source.format, output.fileName, error ?? '']) &&
  areTexts([recipe.size.kind, recipe.resolution.kind, recipe.tags.rest]) &&
  [Date.parse(createdAt), source.sizeBytes, edit.speed].every(Number.isFinite) &&
  STATUSES.includes(status) &&
  findFormat(output.format) !== undefined;

export const encodeJob = ({ stage, sourceCopy, ...job }: Job): string =>
  JSON.stringify({ version: VERSION, job: mapPaths(job, baseName) });

/** Throws for a record that is damaged, or from a later release. */
export function decodeJob(text: string): Job {
  const { version, job: stored } = JSON.parse(text) as { version: number; job: Job };
  const job = version === 1 ? fromVersion1(stored) : stored;
  if (![1, VERSION].includes(version) || !isComplete(job)) throw new Error('Unknown record');
  return mapPaths(job, resolve);
}

export const encodeBatch = (batch: Batch): string => JSON.stringify({ version: VERSION, batch });

export function decodeBatch(text: string): Batch {
  const { version, batch } = JSON.parse(text) as { version: number; batch: Batch };
  const texts = [...batch.jobIds, ...batch.unreadable.flatMap(({ name, reason }) => [name, reason])];
  if (version !== VERSION || !areTexts(texts) || isNaN(Date.parse(batch.createdAt))) throw new Error('Unknown record');
  return batch;
}
