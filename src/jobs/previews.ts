import { newId } from '@/converter';
import { ports } from '@/platform/ports';
import { previewsDir } from '@/platform/storage';

/** Gives `make` a new folder for previews, which lasts until `signal` aborts. */
export function withPreviewDir<T>(signal: AbortSignal, make: (dir: string) => Promise<T>): Promise<T> {
  const dir = `${previewsDir}/${newId()}`;
  const made = ports.files.makeDir(dir).then(() => make(dir));
  const remove = (): void =>
    void Promise.allSettled([made])
      .then(() => ports.files.remove(dir))
      .catch((error: unknown) => console.warn('A preview is left for the next launch', error));
  if (signal.aborted) remove();
  else signal.addEventListener('abort', remove);
  return made;
}
