import type { FFmpegPort } from '@/converter';

import type { Command, CommandResult, EngineMessage } from './engine';

const mockStored = new Map<string, unknown>();

jest.mock('./opfs', () => ({
  unlessMissing: (operation: Promise<unknown>) => operation,
  getFile: async (path: string) => mockStored.get(path),
}));
jest.mock('./write', () => ({
  writeFile: async (path: string, parts: Uint8Array[]) => void mockStored.set(path, parts[0]),
}));

let workers: FakeWorker[];
let loadOutcome: EngineMessage;
let ffmpeg: FFmpegPort;

class FakeWorker {
  commands: (Command & { stop: Int32Array })[] = [];
  terminated = false;
  onmessage?: (event: { data: EngineMessage }) => void;

  constructor() {
    workers.push(this);
    setTimeout(() => this.send(loadOutcome));
  }
  postMessage(command: Command & { stop: Int32Array }): void {
    this.commands.push(command);
  }
  terminate(): void {
    this.terminated = true;
  }
  send(data: EngineMessage): void {
    this.onmessage?.({ data });
  }
  finish(result: Partial<CommandResult> = {}): void {
    this.send({ type: 'done', reusable: true, result: { exitCode: 0, stdout: '', stderr: '', files: [], ...result } });
  }
}

const wait = (ms = 10): Promise<void> => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetModules();
  mockStored.clear();
  workers = [];
  loadOutcome = { type: 'ready' };
  Object.assign(globalThis, {
    crossOriginIsolated: true,
    navigator: { hardwareConcurrency: 4 },
    Worker: FakeWorker,
    BroadcastChannel: class {
      close(): void {}
    },
  });
  ({ ffmpeg } = jest.requireActual<typeof import('./ffmpeg')>('./ffmpeg'));
});

afterEach(() => jest.useRealTimers());

test('mounts inputs, reports stats and stores what FFmpeg wrote', async () => {
  const file = new Blob(['source']);
  const bytes = Uint8Array.of(1, 2);
  const onStats = jest.fn();
  mockStored.set('/scratch/job/in', file);
  const run = ffmpeg.run(['-i', '/scratch/job/in', '/scratch/job/out.mp4'], { onStats });
  await wait();
  expect(workers[0].commands[0]).toMatchObject({
    inputs: [{ path: '/scratch/job/in', file }],
    outputs: ['/scratch/job/out.mp4'],
  });

  workers[0].send({ type: 'stats', stats: { timeMs: 40, sizeBytes: 2 } });
  workers[0].finish({ stdout: 'listing', stderr: 'warning', files: [{ path: '/scratch/job/out.mp4', bytes }] });
  expect(await run).toEqual({ exitCode: 0, log: 'listing\nwarning' });
  expect(onStats).toHaveBeenCalledWith({ timeMs: 40, sizeBytes: 2 });
  expect(mockStored.get('/scratch/job/out.mp4')).toBe(bytes);
});

test('runs commands in turn on one worker, and drops one that is cancelled while it waits', async () => {
  const controller = new AbortController();
  void ffmpeg.run(['first']);
  const second = ffmpeg.run(['second'], { signal: controller.signal });
  const third = ffmpeg.probe(['third']);
  await wait();
  controller.abort();
  expect((await second).exitCode).not.toBe(0);
  expect(workers[0].commands).toHaveLength(1);

  workers[0].finish();
  await wait();
  workers[0].finish({ stdout: '{"streams": []}' });
  expect(await third).toEqual({ streams: [] });
  expect(workers.map(({ commands }) => commands.map(({ args }) => args[0]))).toEqual([['first', 'third']]);
});

test("a command waits for no other's long run, and the spare engine is freed afterwards", async () => {
  void ffmpeg.run(['long']);
  await wait(5000);
  const probe = ffmpeg.probe(['quick']);
  await wait();
  workers[1].finish({ stdout: '{}' });
  expect(await probe).toEqual({});

  workers[0].finish();
  await wait(60_000);
  expect(workers.filter(({ terminated }) => !terminated)).toHaveLength(1);
});

test('starts only one engine more than jobs may use', async () => {
  for (let count = 0; count < 10; count++) void ffmpeg.run(['long']);
  await wait(10_000);
  expect(workers).toHaveLength(ffmpeg.limits.sideBySide + 1);
});

test('asks FFmpeg to stop, and replaces it within a second if it does not', async () => {
  const controller = new AbortController();
  const run = ffmpeg.run([], { signal: controller.signal });
  await wait();
  controller.abort();
  expect(workers[0].commands[0].stop[0]).toBe(1);
  await wait(900);
  expect((await run).exitCode).not.toBe(0);
  expect(workers[0].terminated).toBe(true);

  void ffmpeg.run([]);
  await wait();
  expect(workers[1].commands).toHaveLength(1);
});

test('ends a silent run, but not a slow one', async () => {
  const run = ffmpeg.run([]);
  for (let minute = 0; minute < 10; minute++) {
    await wait(60_000);
    workers[0].send({ type: 'alive' });
  }
  expect(workers[0].terminated).toBe(false);
  await wait(200_000);
  expect(await run).toEqual({ exitCode: 1, log: 'FFmpeg stopped responding' });
});

test('explains a failure to load, and tries again for the next command', async () => {
  loadOutcome = { type: 'crashed', reason: 'fetch failed' };
  await Promise.all([expect(ffmpeg.run([])).rejects.toThrow("couldn't be loaded"), wait()]);

  loadOutcome = { type: 'ready' };
  const run = ffmpeg.run([]);
  await wait();
  workers[1].finish();
  expect((await run).exitCode).toBe(0);
});

test('a preload serves the next command, and a failed one is tried again', async () => {
  loadOutcome = { type: 'crashed', reason: 'Offline' };
  ffmpeg.preload?.();
  await wait();
  loadOutcome = { type: 'ready' };
  ffmpeg.preload?.();
  await wait();
  expect(workers).toHaveLength(2);

  void ffmpeg.run(['-version']);
  await wait();
  expect(workers.map(({ commands }) => commands.length)).toEqual([0, 1]);
});
