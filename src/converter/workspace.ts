import { ConversionError, errorFromLog, hasFailed } from './errors';
import { newId } from './ids';
import type { Workspace } from './pipeline';
import type { Ports } from './ports';

const QUIET = ['-hide_banner', '-nostdin', '-y', '-loglevel', 'error'];

export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new ConversionError('Cancelled');
}

export async function withWorkspace<T>(
  ports: Ports,
  work: (workspace: Workspace) => Promise<T>,
  signal: AbortSignal = new AbortController().signal,
): Promise<T> {
  const dir = `${ports.files.scratchDir}/${newId()}`;
  const encode: Workspace['encode'] = async (args, onStats, giveUp) => {
    stopIfCancelled(signal);
    // React Native has no AbortSignal.any.
    const run = new AbortController();
    const stop = (): void => run.abort();
    for (const reason of [signal, giveUp]) reason?.addEventListener('abort', stop);
    const result = await ports.ffmpeg.run([...QUIET, ...args], { signal: run.signal, onStats });
    signal.removeEventListener('abort', stop);
    stopIfCancelled(signal);
    if (giveUp?.aborted) return;
    if (hasFailed(result)) throw errorFromLog(result.log);
  };
  await ports.files.makeDir(dir);
  try {
    return await work({ ...ports, dir, signal, encode });
  } finally {
    await ports.files.remove(dir);
  }
}
