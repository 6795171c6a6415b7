import type { FFmpegPort } from '@/converter';

interface FakeRun {
  id: number;
  args: string[];
  stats(timeMs: number, sizeBytes: number): void;
  /** A null code is a session that ended in an exception. */
  end(code: number | null, log?: string | null): void;
}

/** The parts of the library's documented API that the port uses. The test decides when each session ends. */
function fakeKit() {
  const runs: FakeRun[] = [];
  const kit = {
    ReturnCode: { SUCCESS: 0, CANCEL: 255 },
    FFmpegKitConfig: {
      init: jest.fn(async () => undefined),
      setSessionHistorySize: jest.fn(async () => undefined),
      disableLogs: jest.fn(async () => undefined),
      clearSessions: jest.fn(async () => undefined),
    },
    FFprobeKit: { getMediaInformationFromCommandArguments: jest.fn() },
    FFmpegKit: {
      cancel: jest.fn(async (_sessionId: number) => undefined),
      async executeWithArgumentsAsync(
        args: string[],
        done: (session: unknown) => void,
        _log: unknown,
        onStats: (stats: unknown) => void,
      ) {
        const id = runs.length + 1;
        let result: { code: number | null; log: string | null } | undefined;
        const session = {
          getSessionId: () => id,
          getReturnCode: async () => ({ getValue: () => result?.code }),
          getAllLogs: async () => (result?.log ? [{ getLevel: () => 16, getMessage: () => result.log }] : []),
        };
        runs.push({
          id,
          args,
          stats: (timeMs, sizeBytes) => onStats({ getTime: () => timeMs, getSize: () => sizeBytes }),
          end(code, log = '') {
            result = { code, log };
            done(session);
          },
        });
        return session;
      },
    },
  };
  return { kit, runs };
}

function setUp({ linked = true } = {}) {
  const fake = fakeKit();
  const importKit = jest.fn(() => fake.kit);
  jest.resetModules();
  jest.doMock('ffmpeg-kit-react-native', importKit);
  jest.doMock('react-native', () => ({ NativeModules: { FFmpegKitReactNativeModule: linked ? {} : null } }));
  const { ffmpeg } = jest.requireActual<{ ffmpeg: FFmpegPort }>('./ffmpeg');
  return { ...fake, importKit, ffmpeg };
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('run', () => {
  it('passes arguments untouched and gives the log', async () => {
    const { ffmpeg, runs } = setUp();
    const args = ['-i', '/app/a b', '-metadata', `title=it's "mine"`, '/app/out'];
    const result = ffmpeg.run(args);
    await pass();
    expect(runs[0].args.slice(-args.length)).toEqual(args);
    runs[0].end(0, 'listing');
    await expect(result).resolves.toEqual({ exitCode: 0, log: 'listing' });
  });

  it.each([
    ['an error exit', 69, 'Invalid data', { exitCode: 69, log: 'Invalid data' }],
    ['a native exception', null, null, { exitCode: 1, log: '' }],
  ])('resolves with a failure after %s', async (_name, code, log, expected) => {
    const { ffmpeg, runs } = setUp();
    const result = ffmpeg.run([]);
    await pass();
    runs[0].end(code, log);
    await expect(result).resolves.toEqual(expected);
  });

  it('reports progress that is never negative and never after the end', async () => {
    const { ffmpeg, runs } = setUp();
    const onStats = jest.fn();
    const result = ffmpeg.run([], { onStats });
    await pass();
    runs[0].stats(-23, -1);
    runs[0].stats(1500, 4096);
    runs[0].end(0);
    await result;
    runs[0].stats(2000, 8192);
    expect(onStats.mock.calls).toEqual([[{ timeMs: 0, sizeBytes: 0 }], [{ timeMs: 1500, sizeBytes: 4096 }]]);
  });

  it('keeps finished sessions until no other is running', async () => {
    const { ffmpeg, runs, kit } = setUp();
    const [long, short] = [ffmpeg.run([]), ffmpeg.run([])];
    await pass();
    runs[1].end(0);
    await short;
    expect(kit.FFmpegKitConfig.clearSessions).not.toHaveBeenCalled();
    runs[0].end(0);
    await long;
    expect(kit.FFmpegKitConfig.clearSessions).toHaveBeenCalledTimes(1);
    expect(kit.FFmpegKitConfig.init).toHaveBeenCalledTimes(1);
  });
});

describe('cancel', () => {
  it('asks for its own session only, repeats, and settles once FFmpeg has stopped', async () => {
    const { ffmpeg, runs, kit } = setUp();
    const controller = new AbortController();
    const settled = jest.fn();
    void ffmpeg.run([]);
    void ffmpeg.run([], { signal: controller.signal }).then(settled);
    await pass();

    controller.abort();
    expect(kit.FFmpegKit.cancel.mock.calls).toEqual([[runs[1].id]]);
    await pass(300);
    expect(kit.FFmpegKit.cancel).toHaveBeenCalledTimes(2);
    expect(settled).not.toHaveBeenCalled();

    runs[1].end(255);
    await pass(1000);
    expect(settled).toHaveBeenCalledWith({ exitCode: 255, log: '' });
    expect(kit.FFmpegKit.cancel).toHaveBeenCalledTimes(2);
  });

  it('starts nothing when already aborted', async () => {
    const { ffmpeg, runs } = setUp();
    const controller = new AbortController();
    controller.abort();
    await expect(ffmpeg.run([], { signal: controller.signal })).resolves.toMatchObject({ exitCode: 255 });
    expect(runs).toEqual([]);
  });

  it('stops a session that was aborted before its id was known', async () => {
    const { ffmpeg, runs, kit } = setUp();
    const controller = new AbortController();
    const start = kit.FFmpegKit.executeWithArgumentsAsync;
    kit.FFmpegKit.executeWithArgumentsAsync = (...args) => {
      controller.abort();
      return start(...args);
    };
    const result = ffmpeg.run([], { signal: controller.signal });
    await pass();
    expect(kit.FFmpegKit.cancel).toHaveBeenCalledWith(runs[0].id);
    runs[0].end(255);
    await result;
  });
});

describe('probe', () => {
  const report = { streams: [{ codec_name: 'h264' }], format: { duration: '2.0' } };

  it.each([
    ['the parsed report', 0, report, report],
    ['nothing when ffprobe fails', 1, {}, undefined],
    ['nothing when the report does not parse', 0, undefined, undefined],
  ])('gives %s', async (_name, code, properties, expected) => {
    const { ffmpeg, kit } = setUp();
    kit.FFprobeKit.getMediaInformationFromCommandArguments.mockResolvedValue({
      getReturnCode: async () => ({ getValue: () => code }),
      getMediaInformation: () => properties && { getAllProperties: () => properties },
    });
    await expect(ffmpeg.probe(['-of', 'json', '-i', '/app/in'])).resolves.toEqual(expected);
  });
});

describe('a library that fails to load', () => {
  const explained = { code: 'engineUnavailable', message: expect.stringContaining("couldn't start on this device") };

  it('is never imported when its native module is missing', async () => {
    const { ffmpeg, importKit } = setUp({ linked: false });
    await expect(ffmpeg.run([])).rejects.toMatchObject(explained);
    await expect(ffmpeg.probe([])).rejects.toMatchObject(explained);
    expect(importKit).not.toHaveBeenCalled();
  });

  it('is explained when it fails to initialise', async () => {
    const { ffmpeg, kit } = setUp();
    const cause = new Error('dlopen failed');
    kit.FFmpegKitConfig.init.mockRejectedValue(cause);
    await expect(ffmpeg.run([])).rejects.toMatchObject({ ...explained, cause });
  });
});
