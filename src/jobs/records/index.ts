import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Batch, Job } from '@/stores/jobs';

import { decodeBatch, decodeJob, encodeBatch, encodeJob } from './format';

const JOB = 'job:';
const BATCH = 'batch:';

export interface Entries {
  jobs: Job[];
  batches: Batch[];
}

const keysOf = ({ jobs, batches }: Entries): string[] => [
  ...batches.map(({ id }) => BATCH + id),
  ...jobs.map(({ id }) => JOB + id),
];

/** Each record has a key and a read of its own, so a damaged one costs only itself. */
export async function loadEntries(): Promise<Entries & { unreadableKeys: string[] }> {
  const keys = await AsyncStorage.getAllKeys();
  const unreadableKeys: string[] = [];

  async function readAll<T extends Job | Batch>(prefix: string, decode: (text: string) => T): Promise<T[]> {
    const read = async (key: string): Promise<T[]> => {
      try {
        const entry = decode((await AsyncStorage.getItem(key)) ?? '');
        if (key !== prefix + entry.id) throw new Error('Stored under another id');
        return [entry];
      } catch (error) {
        console.warn(`Skipped the unreadable record ${key}`, error);
        unreadableKeys.push(key);
        return [];
      }
    };
    const entries = (await Promise.all(keys.filter((key) => key.startsWith(prefix)).map(read))).flat();
    return entries.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  return { jobs: await readAll(JOB, decodeJob), batches: await readAll(BATCH, decodeBatch), unreadableKeys };
}

// On phones, an empty list is an error to both calls below.

export async function saveEntries({ jobs = [], batches = [] }: Partial<Entries>): Promise<void> {
  const texts = [...batches.map(encodeBatch), ...jobs.map(encodeJob)];
  if (texts.length > 0) await AsyncStorage.multiSet(keysOf({ jobs, batches }).map((key, at) => [key, texts[at]]));
}

export async function forgetEntries(entries: Entries, otherKeys: string[] = []): Promise<void> {
  const keys = [...keysOf(entries), ...otherKeys];
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
