import { failure } from '../model/failure';
import { newId } from '../model/ids';
import type { Ports, RunOptions } from '../model/ports';
import { failureInLog, hasFailed } from './log';

/** The scratch folder and tools of one operation. The folder is removed however the operation ends. */
export interface Workspace extends Ports {
  dir: string;
  signal: AbortSignal;
  /**
   * Runs FFmpeg, overwriting outputs, and gives the errors that it logged and got past.
   * Throws a Failure if it fails or `signal` aborts. `giveUp` stops this run alone, which is no failure.
   */
  encode(args: string[], onStats?: RunOptions['onStats'], giveUp?: AbortSignal): Promise<string>;
}

const QUIET = ['-hide_banner', '-nostdin', '-y', '-loglevel', 'error'];

export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw failure('cancelled');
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
    if (giveUp?.aborted) return '';
    if (hasFailed(result)) throw failureInLog(result.log);
    return result.log;
  };
  await ports.files.makeDir(dir);
  try {
    return await work({ ...ports, dir, signal, encode });
  } finally {
    await ports.files.remove(dir);
  }
}
