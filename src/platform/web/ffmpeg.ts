import type { FFmpegPort, RunOptions } from '@/converter';
import { clamp } from '@/utils/numbers';

import { type Command, type CommandResult, type Engine, failedCommand } from './engine';
import { files } from './files';
import { getFile, unlessMissing } from './opfs';
import { EnginePool } from './pool';
import { predecode } from './predecode';
import { writeFile } from './write';

const MEBIBYTE = 2 ** 20;

/** Each engine has 32 threads' workers of its own, and one core is left for the page. */
const SIDE_BY_SIDE = clamp(navigator.hardwareConcurrency - 1, 2, 3);

// One more than jobs can take, for what the user is waiting on.
const pool = new EnginePool(SIDE_BY_SIDE + 1);

async function commandFor(tool: Command['tool'], args: string[]): Promise<Command> {
  const inputPaths = new Set(args.filter((arg, index) => args[index - 1] === '-i' && arg.startsWith('/')));
  const inputs: Command['inputs'] = [];
  for (const path of inputPaths) {
    // FFmpeg reports a missing input itself, as on the other platforms.
    const file = await unlessMissing(getFile(path));
    if (file) inputs.push({ path, file });
  }
  const outputs = args.filter((arg) => arg.startsWith(`${files.scratchDir}/`) && !inputPaths.has(arg));
  return { tool, args, inputs, outputs };
}

/** Waits for an engine, but answers an abort at once. */
function execute(tool: Command['tool'], args: string[], options: RunOptions = {}): Promise<CommandResult> {
  const { signal } = options;
  return new Promise((resolve, reject) => {
    const giveUp = (): void => resolve(failedCommand('Stopped'));
    if (signal?.aborted) return giveUp();
    signal?.addEventListener('abort', giveUp);

    const takeTurn = async (engine: Engine, command: Command): Promise<void> => {
      signal?.removeEventListener('abort', giveUp);
      if (!signal?.aborted) resolve(await engine.run(command, options));
    };
    commandFor(tool, args)
      .then((command) => pool.lend((engine) => takeTurn(engine, command)))
      .catch(reject);
  });
}

export const ffmpeg: FFmpegPort = {
  limits: {
    // The build has a fixed 1 GiB, of which its own data and its threads' stacks take a part.
    memoryBytes: 900 * MEBIBYTE,
    maxOutputBytes: 500_000_000,
    sideBySide: SIDE_BY_SIDE,
    threads: { decode: 2, encode: 4 },
  },

  preload: () => void Promise.allSettled([pool.lend(async () => undefined)]),

  async run(args, options) {
    const { exitCode, stdout, stderr, files: written } = await execute('ffmpeg', args, options);
    if (exitCode === 0) {
      for (const { path, bytes } of written) await writeFile(path, [bytes], { transfer: [bytes.buffer] });
    }
    return { exitCode, log: [stdout, stderr].filter(Boolean).join('\n') };
  },

  async probe(args) {
    const { exitCode, stdout } = await execute('ffprobe', args);
    return exitCode === 0 ? JSON.parse(stdout) : undefined;
  },

  predecode: { codecs: ['av1'], run: predecode },
};
