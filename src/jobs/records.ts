import AsyncStorage from '@react-native-async-storage/async-storage';

import { findFormat, type ConversionJob, type JobStatus } from '@/converter';
import { importsDir, outputsDir } from '@/platform/storage';
import { baseName } from '@/utils/paths';

const PREFIX = 'job:';
const VERSION = 1;
const STATUSES: JobStatus[] = ['queued', 'running', 'paused', 'succeeded', 'failed', 'cancelled'];

/** Records hold paths relative to their folder, because an iOS app's folder moves on update. */
function mapPaths(job: ConversionJob, map: (path: string, dir: string) => string): ConversionJob {
  return {
    ...job,
    source: { ...job.source, uri: map(job.source.uri, importsDir) },
    outputUri: job.outputUri && map(job.outputUri, outputsDir),
  };
}

function resolve(name: string, dir: string): string {
  // These paths get deleted, so a damaged one must not name the folder or anything outside it.
  if (/^\.{0,2}$|\//.test(name)) throw new Error('Not a file name');
  return `${dir}/${name}`;
}

function isWhole({ id, createdAt, status, source, edit, output, outputUri, error }: ConversionJob): boolean {
  return (
    [id, source.uri, source.name, source.format, output.fileName, error ?? ''].every((v) => typeof v === 'string') &&
    [Date.parse(createdAt), source.sizeBytes, edit.speed].every(Number.isFinite) &&
    STATUSES.includes(status) &&
    findFormat(output.format) !== undefined &&
    (status !== 'succeeded' || typeof outputUri === 'string')
  );
}

async function readRecord(key: string): Promise<ConversionJob[]> {
  try {
    const text = await AsyncStorage.getItem(key);
    const { version, job } = JSON.parse(text ?? '') as { version: unknown; job: ConversionJob };
    if (version !== VERSION || !isWhole(job) || key !== PREFIX + job.id) throw new Error('Unknown record');
    return [mapPaths(job, resolve)];
  } catch (error) {
    console.warn(`Skipped the unreadable record ${key}`, error);
    return [];
  }
}

const recordKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** Newest first. Each job has a key and a read of its own, so a damaged one costs only itself. */
export async function loadJobs(): Promise<ConversionJob[]> {
  const jobs = (await Promise.all((await recordKeys()).map(readRecord))).flat();
  return jobs.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export const saveJob = (job: ConversionJob): Promise<void> =>
  AsyncStorage.setItem(PREFIX + job.id, JSON.stringify({ version: VERSION, job: mapPaths(job, baseName) }));

async function forgetKeys(keys: string[]): Promise<void> {
  // On phones an empty list is an error.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const forgetJobs = (ids: string[]): Promise<void> => forgetKeys(ids.map((id) => PREFIX + id));

/** Also drops the records that can't be read. */
export async function forgetJobsExcept(kept: ConversionJob[]): Promise<void> {
  const keptKeys = new Set(kept.map((job) => PREFIX + job.id));
  await forgetKeys((await recordKeys()).filter((key) => !keptKeys.has(key)));
}
