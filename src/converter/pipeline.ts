import type { EngineLimits, Ports, RunOptions } from './ports';
import type { ConversionRequest, PlanSummary, Progress, VideoCodec } from './types';

/** What this device's FFmpeg was seen to do. Planners read this and never ask which platform they are on. */
export interface Capabilities {
  /** For each codec, the id of the first encoder row whose trial encode worked. */
  videoEncoders: Partial<Record<VideoCodec, string>>;
  /** The id of the encoder row that writes HEVC stills for HEIC. */
  stillEncoder?: string;
  hasZscale: boolean;
  limits: EngineLimits;
}

/** The scratch folder and tools of one operation. The folder is removed however the operation ends. */
export interface Workspace extends Ports {
  dir: string;
  signal: AbortSignal;
  /**
   * Runs FFmpeg quietly, overwriting outputs. Throws a ConversionError if it fails or `signal` aborts.
   * `giveUp` stops this run alone, which is no failure.
   */
  encode(args: string[], onStats?: RunOptions['onStats'], giveUp?: AbortSignal): Promise<void>;
}

/** Small facts that the device remembers between jobs, such as an encoder's bitrate bias. */
export interface DeviceMemory {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

export interface RunContext extends Workspace {
  /** The source under a generated name. */
  input: string;
  capabilities: Capabilities;
  memory: DeviceMemory;
  /** The converter keeps reported progress from falling. */
  report(progress: Progress): void;
}

export interface RunOutcome {
  /** The verified output, inside the workspace. */
  path: string;
  encodes: number;
}

export interface Pipeline {
  /** Pure. Throws a ConversionError for a request that can't be met. */
  summarize(request: ConversionRequest, capabilities: Capabilities): PlanSummary;
  run(request: ConversionRequest, context: RunContext): Promise<RunOutcome>;
}
