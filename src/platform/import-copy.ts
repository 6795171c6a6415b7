import { ConversionError, MESSAGES, messageFor } from '@/converter/errors';
import { newId } from '@/converter/ids';

import { ports } from './ports';
import { importsDir } from './storage';
import type { PickedMedia } from './types';

const PICK_FAILED = "This file couldn't be opened. If it's in the cloud, check your connection and try again.";

export function explainFailedPick(cause: unknown): never {
  throw new ConversionError(messageFor(cause) === MESSAGES.noStorage ? MESSAGES.noStorage : PICK_FAILED, { cause });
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
