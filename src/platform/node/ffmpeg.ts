import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, totalmem } from 'node:os';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { failure, type EncodeStats, type FFmpegPort, type RunOptions } from '@/converter';

function followProgress(stream: Readable, onStats: (stats: EncodeStats) => void): void {
  const stats = { timeMs: 0, sizeBytes: 0 };
  createInterface(stream).on('line', (line) => {
    const [key, value] = line.split('=');
    // FFmpeg prints "N/A" or a negative time before the first packet.
    const amount = Math.max(0, Number(value) || 0);
    if (key === 'out_time_us') stats.timeMs = amount / 1000;
    if (key === 'total_size') stats.sizeBytes = amount;
    if (key === 'progress') onStats({ ...stats });
  });
}

async function execute(program: string, args: string[], { signal, onStats }: RunOptions = {}) {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe', 'pipe'] });
  const stop = (): boolean => child.kill('SIGKILL');
  signal?.addEventListener('abort', stop);
  if (signal?.aborted) stop();
  if (onStats) followProgress(child.stdio[3] as Readable, onStats);
  try {
    const [[code], stdout, stderr] = await Promise.all([
      once(child, 'close'),
      text(child.stdout!),
      text(child.stderr!),
    ]);
    return { exitCode: (code as number | null) ?? 255, stdout, stderr };
  } catch (cause) {
    throw failure('engineMissing', { program, cause });
  } finally {
    signal?.removeEventListener('abort', stop);
  }
}

export const nodeFFmpeg: FFmpegPort = {
  limits: { memoryBytes: totalmem() / 2, sideBySide: availableParallelism() },

  async run(args, options) {
    const progress = options?.onStats ? ['-progress', 'pipe:3', '-stats_period', '0.2'] : [];
    const { exitCode, stdout, stderr } = await execute('ffmpeg', [...progress, ...args], options);
    return { exitCode, log: stdout + stderr };
  },

  async probe(args) {
    const { exitCode, stdout } = await execute('ffprobe', args);
    return exitCode === 0 ? JSON.parse(stdout) : undefined;
  },
};
