import { asFailure, failure, newId } from '@/converter';

import { ports } from './ports';
import { importsDir } from './storage';
import type { PickedMedia } from './types';

export function explainFailedPick(cause: unknown): never {
  throw failure(asFailure(cause).code === 'noStorage' ? 'noStorage' : 'pickFailed', { cause });
}

/** Has `fill` write a new file among the imports, and leaves none behind if it fails. */
export async function importCopy(name: string, fill: (path: string) => Promise<void>): Promise<PickedMedia> {
  const path = `${importsDir}/${newId()}`;
  await ports.files.makeDir(importsDir);
  try {
    await fill(path);
    return { path, name };
  } catch (error) {
    await ports.files.remove(path);
    throw error;
  }
}
