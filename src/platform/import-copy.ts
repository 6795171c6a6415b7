import { newId } from '@/converter/ids';

import { ports } from './ports';
import { importsDir } from './storage';
import type { PickedMedia } from './types';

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
