import type { EncodeStats, RunOptions } from '@/converter';

export interface Command {
  tool: 'ffmpeg' | 'ffprobe';
  args: string[];
  inputs: { path: string; file: Blob }[];
  outputs: string[];
}

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
  files: { path: string; bytes: Uint8Array }[];
}

/** Sent by public/engine/worker.js. */
export type EngineMessage =
  | { type: 'ready' }
  | { type: 'alive' }
  | { type: 'stats'; stats: EncodeStats }
  | { type: 'done'; result: CommandResult; reusable: boolean }
  | { type: 'crashed'; reason: string };

const STOP_GRACE_MS = 400;
const WATCHDOG_TICK_MS = 5000;
const MAX_SILENT_TICKS = 36;

export const failedCommand = (reason: string): CommandResult => ({
  exitCode: 1,
  stdout: '',
  stderr: reason,
  files: [],
});

/** One loaded FFmpeg in a worker. It runs one command at a time, and is of no more use once `alive` is false. */
export class Engine {
  alive = true;
  /** Rejects if FFmpeg can't be loaded. */
  readonly ready: Promise<void>;
  private readonly worker: Worker;
  private readonly threadCrashes: BroadcastChannel;
  private listener?: (message: EngineMessage) => void;

  constructor() {
    const name = `ffmpeg-${crypto.randomUUID()}`;
    this.worker = new Worker('/engine/worker.js', { name });
    this.worker.onmessage = ({ data }: MessageEvent<EngineMessage>) => this.receive(data);
    this.worker.onerror = (event) => {
      event.preventDefault();
      this.kill(event.message ?? "The worker's script didn't load");
    };
    this.threadCrashes = new BroadcastChannel(name);
    this.threadCrashes.onmessage = ({ data }: MessageEvent<string>) => this.kill(data);

    this.ready = new Promise((resolve, reject) => {
      this.listener = (message) => (message.type === 'crashed' ? reject(new Error(message.reason)) : resolve());
    });
  }

  run(command: Command, { signal, onStats }: RunOptions): Promise<CommandResult> {
    return new Promise((resolve) => {
      // Counting ticks rather than time keeps a computer's sleep from looking like a hang.
      let silentTicks = 0;
      const watchdog = setInterval(() => {
        if (++silentTicks >= MAX_SILENT_TICKS) this.kill('FFmpeg stopped responding');
      }, WATCHDOG_TICK_MS);

      // FFmpeg that stops by itself stays loaded. One that is deep in a frame is replaced.
      const stop = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
      let grace: ReturnType<typeof setTimeout> | undefined;
      const requestStop = (): void => {
        Atomics.store(stop, 0, 1);
        grace = setTimeout(() => this.kill('Stopped'), STOP_GRACE_MS);
      };
      signal?.addEventListener('abort', requestStop);

      const finish = (result: CommandResult): void => {
        clearInterval(watchdog);
        clearTimeout(grace);
        signal?.removeEventListener('abort', requestStop);
        this.listener = undefined;
        resolve(signal?.aborted ? failedCommand('Stopped') : result);
      };

      this.listener = (message) => {
        silentTicks = 0;
        if (message.type === 'stats' && !signal?.aborted) onStats?.(message.stats);
        if (message.type === 'done') finish(message.result);
        if (message.type === 'crashed') finish(failedCommand(message.reason));
      };
      this.worker.postMessage({ ...command, stop });
    });
  }

  kill(reason: string): void {
    this.receive({ type: 'crashed', reason });
  }

  private receive(message: EngineMessage): void {
    if (message.type === 'crashed' || (message.type === 'done' && !message.reusable)) {
      this.alive = false;
      this.worker.terminate();
      this.threadCrashes.close();
    }
    this.listener?.(message);
  }
}
