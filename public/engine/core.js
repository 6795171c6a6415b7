/* global createFFmpegCore */
// Loads @ffmpeg/core-mt and works around its faults. The minified names below belong to the pinned version.
const CORE_URL = '/ffmpeg/ffmpeg-core.js';
const STACK_BYTES = 8 * 2 ** 20;
const ALLOCATOR_SLACK_BYTES = 2 ** 20;

importScripts(CORE_URL);

Atomics.waitAsync = undefined;
// Every decoder, scaler and encoder sizes its default thread count from this, and they share a pool of 32.
Object.defineProperty(navigator, 'hardwareConcurrency', { value: 2 });

/** This build crashes when x264 looks ahead on several threads, as it does with sliced threads. */
const withOneLookaheadThread = (args) =>
  args.flatMap((arg, index) =>
    arg === 'libx264' && args[index - 1] === '-c:v' ? [arg, '-x264opts', 'lookahead-threads=1'] : arg,
  );

self.loadCore = async (crashChannel) => {
  const locations = { wasmURL: '/ffmpeg/ffmpeg-core.wasm', workerURL: `/engine/thread.js?crashes=${crashChannel}` };
  const core = await createFFmpegCore({ mainScriptUrlOrBlob: `${CORE_URL}#${btoa(JSON.stringify(locations))}` });

  // A thread beyond the pool could never start while this worker is blocked. Refusing it fails instead of hanging.
  core.PThread.getNewWorker = () => core.PThread.unusedWorkers.pop();

  // VP9 and stereo Opus overflow the stock stack.
  const stackLow = core._malloc(STACK_BYTES);
  const stackTop = (stackLow + STACK_BYTES) & ~15;
  const { Za: setStackLimits, $a: restoreStack } = core.asm;
  setStackLimits(stackTop, stackLow);

  // Both tools keep their options in globals and leak on exit. Putting memory back makes each run a fresh process.
  const freshMemory = core.HEAPU8.slice(0, stackTop + ALLOCATOR_SLACK_BYTES);

  /** Gives the tool's exit code, and throws if it crashed. */
  function execute(tool, args) {
    core.HEAPU8.set(freshMemory);
    restoreStack(stackTop);
    core.ret = -1;
    const argv = [tool, ...withOneLookaheadThread(args)];
    try {
      return core[`_${tool}`](argv.length, core.stringsToPtr(argv));
    } catch (error) {
      if (error.name === 'ExitStatus') return error.status;
      // This build exits by storing the code and aborting.
      if (core.ret !== -1) return core.ret;
      throw error;
    }
  }

  return { core, execute };
};
