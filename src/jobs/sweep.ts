import { ports } from '@/platform/ports';
import { listDir } from '@/platform/storage';

/** Waits for every step. One that fails holds up no other, and the next launch tries it again. */
export async function sweepAll(steps: Promise<unknown>[]): Promise<void> {
  await Promise.all(
    steps.map((step) => step.catch((error: unknown) => console.warn('A sweep was left undone', error))),
  );
}

export const removeAll = (paths: string[]): Promise<void> => sweepAll(paths.map((path) => ports.files.remove(path)));

export async function emptyDir(dir: string, keptPaths: string[] = []): Promise<void> {
  await ports.files.makeDir(dir);
  // iOS lists "é" as two characters, however it was written.
  const kept = new Set(keptPaths.map((path) => path.normalize()));
  const paths = (await listDir(dir)).map((name) => `${dir}/${name}`);
  await removeAll(paths.filter((path) => !kept.has(path.normalize())));
}
