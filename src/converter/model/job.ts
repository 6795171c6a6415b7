import type { FailureCode } from './failure';
import type { FormatId } from './formats';
import type { Notice } from './notices';
import type { Preset, Recipe } from './recipe';
import type { ConversionRequest } from './request';
import type { Metadata, VideoCodec } from './types';

/** A recipe applied to one source. */
export interface OutputSpec {
  format: FormatId;
  videoCodec?: VideoCodec;
  /** Width and height are bounds: the aspect ratio is kept and nothing is enlarged. */
  width?: number;
  height?: number;
  frameRate?: number;
  /** Of a target, a preset and a quality, the first that is set counts. None means the same quality. */
  targetSizeBytes?: number;
  preset?: Preset;
  /** 0 to 100. */
  quality?: number;
  audioBitrateKbps?: number;
  sampleRateHz?: number;
  /** The whole list: any tag that is absent is removed. */
  metadata: Metadata;
  /** Without the extension, which the format sets. */
  fileName: string;
}

export type JobStatus = 'queued' | 'running' | 'paused' | 'succeeded' | 'failed' | 'cancelled';

export interface JobFailure {
  code: FailureCode;
  /** FFmpeg's log or the technical error, without the user's file names and tags. */
  detail?: string;
  fix?: Partial<Recipe>;
}

/** The rows that did the work, after any fallback. */
export interface Coders {
  encoder: string;
  decoder: string;
}

export interface ConversionJob extends ConversionRequest {
  id: string;
  createdAt: string;
  output: OutputSpec;
  status: JobStatus;
  progress: number;
  outputUri?: string;
  outputSizeBytes?: number;
  /** What the plan expected. */
  estimatedBytes?: number;
  notices?: Notice[];
  /** The failure as a sentence. */
  error?: string;
  failure?: JobFailure;
  /** Full encodes made; 0 for a pure copy. */
  encodes?: number;
  coders?: Coders;
  elapsedMs?: number;
}
