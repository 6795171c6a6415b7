/* global growByDoubling, loadCore, mountFiles, readAhead */
// Runs one FFmpeg or ffprobe command at a time. src/platform/web/engine.ts is the other end, and types the messages.
importScripts('core.js', 'mounts.js');

const HEARTBEAT_MS = 1000;
const MAX_LOG_LINES = 2000;
const PROGRESS_ARGS = ['-nostdin', '-nostats', '-stats_period', '0.25', '-progress', 'pipe:1'];
const PROGRESS_LINE = /^(\w+)=(.*)$/;

let lastHeartbeat = 0;

function heartbeat() {
  if (performance.now() - lastHeartbeat < HEARTBEAT_MS) return;
  lastHeartbeat = performance.now();
  postMessage({ type: 'alive' });
}

/** FFmpeg reports no progress while it seeks or drains an encoder, but it still reads or writes. */
function beatOnFileAccess(FS) {
  for (const name of ['read', 'write']) {
    const access = FS[name];
    FS[name] = (...args) => {
      heartbeat();
      return access(...args);
    };
  }
}

function collectOutput(core, tool) {
  const stdout = [];
  const stderr = [];
  const progress = {};
  core.setLogger(({ type, message }) => {
    const [, key, value] = (tool === 'ffmpeg' && type === 'stdout' && PROGRESS_LINE.exec(message)) || [];
    if (key === 'progress') {
      const timeMs = Math.max(0, Number(progress.out_time_us) / 1000 || 0);
      postMessage({ type: 'stats', stats: { timeMs, sizeBytes: Number(progress.total_size) || 0 } });
    } else if (key) progress[key] = value;
    else if (type === 'stdout') stdout.push(message);
    else if (message !== 'Aborted()' && stderr.push(message) > MAX_LOG_LINES) stderr.shift();
  });
  return () => ({ stdout: stdout.join('\n'), stderr: stderr.join('\n') });
}

function run({ core, execute }, { tool, args, inputs, outputs, stop }) {
  // FFmpeg checks this time limit between packets; it is the only way to reach a worker that is busy.
  Object.defineProperty(core, 'timeout', { configurable: true, get: () => (Atomics.load(stop, 0) ? 0 : -1) });
  const output = collectOutput(core, tool);
  const unmount = mountFiles(core.FS, inputs, outputs);
  try {
    const exitCode = execute(tool, tool === 'ffmpeg' ? [...PROGRESS_ARGS, ...args] : args);
    const files = unmount();
    const reusable = core.PThread.runningWorkers.length === 0;
    postMessage(
      { type: 'done', reusable, result: { exitCode, ...output(), files } },
      files.map(({ bytes }) => bytes.buffer),
    );
  } catch (error) {
    // A crashed thread unwinds this one too, and reports the real reason itself.
    if (error !== 'unwind') postMessage({ type: 'crashed', reason: `${output().stderr}\n${error.stack ?? error}` });
  }
}

loadCore(self.name).then(
  (engine) => {
    beatOnFileAccess(engine.core.FS);
    readAhead(engine.core.FS);
    growByDoubling(engine.core.FS);
    self.onmessage = ({ data }) => run(engine, data);
    postMessage({ type: 'ready' });
  },
  (error) => postMessage({ type: 'crashed', reason: String(error) }),
);
