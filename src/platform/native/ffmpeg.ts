import type { FFmpegSession, Session, Statistics } from 'ffmpeg-kit-react-native';

import type { FFmpegPort, RunOptions, RunResult } from '@/converter';

import { watchForeground } from '../app-state';
import { withKit, type Kit } from './ffmpeg-kit';
import { atSharedLogLevel, GLOBAL_DEFAULTS, logLevelIn } from './shared-state';

/** A cautious guess at what a phone with 3 GB lets one app use before it is killed. */
const MEMORY_BYTES = 1_000_000_000;
const CANCEL_REPEAT_MS = 250;
const FAILED = 1;
/** AVERROR_EOF, which this build returns on reaching `-fs`. Stock FFmpeg returns 0, and both finish the file. */
const SIZE_LIMIT_REACHED = -541478725;

/** A session that ended in an exception has no return code, whatever the library's types say. */
const exitCodeOf = async (session: Session): Promise<number> => (await session.getReturnCode())?.getValue() ?? FAILED;

async function logOf(session: Session, level: number): Promise<string> {
  const entries = (await session.getAllLogs()).filter((entry) => entry.getLevel() <= level);
  return entries.map((entry) => entry.getMessage()).join('');
}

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

  const command = [...GLOBAL_DEFAULTS, ...atSharedLogLevel(args)];
  const session = await kit.FFmpegKit.executeWithArgumentsAsync(command, finish, undefined, report);
  const stopCancelling = signal && cancelOnAbort(kit, session.getSessionId(), signal);
  await finished;
  running = false;
  stopCancelling?.();
  const exitCode = await exitCodeOf(session);
  const reachedSizeLimit = exitCode === SIZE_LIMIT_REACHED && args.includes('-fs');
  return { exitCode: reachedSizeLimit ? 0 : exitCode, log: await logOf(session, logLevelIn(args)) };
}

async function probe(kit: Kit, args: string[]): Promise<unknown> {
  const session = await kit.FFprobeKit.getMediaInformationFromCommandArguments(atSharedLogLevel(args));
  return (await exitCodeOf(session)) === 0 ? session.getMediaInformation()?.getAllProperties() : undefined;
}

export const ffmpeg: FFmpegPort = {
  limits: { memoryBytes: MEMORY_BYTES, sideBySide: 3 },
  hardware: { watchForeground },
  run: (args, options = {}) => withKit((kit) => run(kit, args, options)),
  probe: (args) => withKit((kit) => probe(kit, args)),
};
