import type { FFmpegSession, Session, Statistics } from 'ffmpeg-kit-react-native';

import type { FFmpegPort, RunOptions, RunResult } from '@/converter';

import { withKit, type Kit } from './ffmpeg-kit';

/** A cautious guess at what a phone with 3 GB lets one app use before it is killed. */
const MEMORY_BYTES = 1_000_000_000;
const CANCEL_REPEAT_MS = 250;
const FAILED = 1;

/** A session that ended in an exception has no return code, whatever the library's types say. */
const exitCodeOf = async (session: Session): Promise<number> => (await session.getReturnCode())?.getValue() ?? FAILED;

/** Cancels the session once `signal` aborts, until the returned function is called. */
function cancelOnAbort(kit: Kit, sessionId: number, signal: AbortSignal): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const cancel = (): void => {
    kit.FFmpegKit.cancel(sessionId).catch((error: unknown) => console.warn('FFmpeg could not be cancelled', error));
  };
  // The request is repeated, since one made before the session's thread starts may be lost.
  const onAbort = (): void => {
    cancel();
    timer = setInterval(cancel, CANCEL_REPEAT_MS);
  };

  if (signal.aborted) onAbort();
  else signal.addEventListener('abort', onAbort);
  return () => {
    signal.removeEventListener('abort', onAbort);
    clearInterval(timer);
  };
}

async function run(kit: Kit, args: string[], { signal, onStats }: RunOptions): Promise<RunResult> {
  if (signal?.aborted) return { exitCode: kit.ReturnCode.CANCEL, log: '' };

  let running = true;
  // Statistics are delivered by another thread, so they can trail the end. They are negative before the first packet.
  const report = (stats: Statistics): void => {
    if (running) onStats?.({ timeMs: Math.max(0, stats.getTime()), sizeBytes: Math.max(0, stats.getSize()) });
  };
  let finish!: (session: FFmpegSession) => void;
  const finished = new Promise<FFmpegSession>((resolve) => (finish = resolve));

  const session = await kit.FFmpegKit.executeWithArgumentsAsync(args, finish, undefined, report);
  const stopCancelling = signal && cancelOnAbort(kit, session.getSessionId(), signal);
  await finished;
  running = false;
  stopCancelling?.();
  return { exitCode: await exitCodeOf(session), log: (await session.getAllLogsAsString()) ?? '' };
}

async function probe(kit: Kit, args: string[]): Promise<unknown> {
  const session = await kit.FFprobeKit.getMediaInformationFromCommandArguments(args);
  return (await exitCodeOf(session)) === 0 ? session.getMediaInformation()?.getAllProperties() : undefined;
}

export const ffmpeg: FFmpegPort = {
  limits: { memoryBytes: MEMORY_BYTES },
  run: (args, options = {}) => withKit((kit) => run(kit, args, options)),
  probe: (args) => withKit((kit) => probe(kit, args)),
};
