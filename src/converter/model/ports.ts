export interface EncodeStats {
  /** Position in the output. */
  timeMs: number;
  sizeBytes: number;
}

export interface RunOptions {
  signal?: AbortSignal;
  onStats?: (stats: EncodeStats) => void;
}

export interface RunResult {
  exitCode: number;
  /** For diagnosis and for listings such as `-filters`. Never shown to users. */
  log: string;
}

export interface EngineLimits {
  /** What one job may use; FFmpeg shares the app's process on phones and in browsers. */
  memoryBytes: number;
  maxOutputBytes?: number;
  /** How many pictures or sounds are worth converting at once. One where unset. */
  sideBySide?: number;
  /** Set where asking for more threads hangs. */
  threads?: { decode: number; encode: number };
}

export interface ForegroundWatch {
  /** Whether the app was in the background at any time before `stop`. */
  wasLeft(): boolean;
  stop(): void;
}

/**
 * Inputs follow `-i` and outputs go in a scratch folder, all as paths of the files port.
 * Neither call rejects because the tool failed or was stopped, only when it can't be loaded.
 */
export interface FFmpegPort {
  limits: EngineLimits;
  /** Set where FFmpeg can reach video hardware, which the system may take from an app that leaves the front. */
  hardware?: { watchForeground(): ForegroundWatch };
  /** For builds that are slow to load: starts now. A failure is left for the next command to meet and report. */
  preload?(): void;
  /** Aborting stops FFmpeg within a second; the promise settles once it no longer writes. */
  run(args: string[], options?: RunOptions): Promise<RunResult>;
  /** Runs ffprobe with arguments that ask for JSON. Gives the parsed output, or undefined on failure. */
  probe(args: string[]): Promise<unknown>;
  /**
   * For builds that lack a video decoder: writes the first video track of `input` to `output` in a codec that
   * this build reads, with the same timing, size, rotation and colours. The start of a `range` becomes time zero.
   */
  predecode?: {
    codecs: string[];
    run(
      input: string,
      output: string,
      onFraction: (fraction: number) => void,
      signal: AbortSignal,
      range?: { startMs: number; endMs: number },
    ): Promise<void>;
  };
}

/** Paths are plain, absolute and slash-separated, never URIs. */
export interface FilesPort {
  /** Holds one temporary folder for each running operation. */
  scratchDir: string;
  /** Undefined when there is no such file. */
  size(path: string): Promise<number | undefined>;
  /** Gives fewer bytes where the file ends first. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  write(path: string, parts: Uint8Array[]): Promise<void>;
  /** Replaces the first bytes of a file and leaves the rest as it is. */
  overwriteStart(path: string, bytes: Uint8Array): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Creates missing parents too. */
  makeDir(path: string): Promise<void>;
  /** Removes a file or a whole folder, and accepts a missing one. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** A path with a generated name at which FFmpeg can read `path`: a link in `dir`, or `path` if the app named it. */
  expose(path: string, dir: string): Promise<string>;
}

export interface Ports {
  ffmpeg: FFmpegPort;
  files: FilesPort;
}

/** Small facts that the device keeps between launches, such as an encoder's bitrate bias. */
export interface DeviceNotes {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}
