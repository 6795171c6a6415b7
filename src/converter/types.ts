import type { FormatId, ImageFormatId } from './formats';

export type { FormatId, ImageFormatId };
export type MediaKind = 'image' | 'video' | 'audio' | 'gif';
export type OutputKind = Exclude<MediaKind, 'gif'>;
export type Origin = 'photos' | 'files' | 'clipboard' | 'link';

export type VideoCodec = 'h264' | 'hevc' | 'vp9';

/** Common facts share a key in every format: title, artist, album, comment, date, location, make, model. */
export type Metadata = Record<string, string>;

export interface Size {
  width: number;
  height: number;
}

export interface SourceMedia {
  id: string;
  origin: Origin;
  uri: string;
  /** The name that the user knows the file by, with its extension. */
  name: string;
  kind: MediaKind;
  /** Judged from the bytes: a FormatId where one fits, otherwise a short name such as "mkv". */
  format: string;
  sizeBytes: number;
  /** As displayed: upright, with square pixels. */
  width?: number;
  height?: number;
  durationMs?: number;
  frameRate?: number;
  hasAudio: boolean;
  metadata: Metadata;
  image?: import('./image/facts').ImageFacts;
  tracks?: import('./timed/facts').TrackFacts;
}

/** What a prober learns from the bytes alone. */
export type ProbedMedia = Omit<SourceMedia, 'id' | 'origin' | 'uri' | 'name' | 'sizeBytes'>;

export interface EditSpec {
  /** In pixels of the rotated picture. */
  crop?: { x: number; y: number; w: number; h: number };
  /** Clockwise. */
  rotation: 0 | 90 | 180 | 270;
  trimStartMs?: number;
  trimEndMs?: number;
  volume: number;
  speed: number;
  channels?: 'mono' | 'stereo' | 'left' | 'right';
  extractAudio: boolean;
  gifMode?: 'video' | 'still';
  stillFrameMs?: number;
}

export interface OutputSpec {
  format: FormatId;
  videoCodec?: VideoCodec;
  /** Width and height are bounds: the aspect ratio is kept and nothing is enlarged. */
  width?: number;
  height?: number;
  frameRate?: number;
  /** 0 to 100. Unset means "Original": copy where that is possible, else the format's default quality. */
  quality?: number;
  audioBitrateKbps?: number;
  sampleRateHz?: number;
  targetSizeBytes?: number;
  metadata: Metadata;
  /** Without the extension, which the format sets. */
  fileName: string;
}

/** What a few small frames of a video showed about its content. */
export interface ContentLook {
  /** The cost of a frame on its own. */
  keyBitsPerPixel: number;
  /** The cost of a frame that follows another. */
  nextBitsPerPixel: number;
  /** How well a frame survives being halved in size, in dB. Low means sharp. */
  halvedPsnr: number;
}

export interface ConversionRequest {
  source: SourceMedia;
  edit: EditSpec;
  output: OutputSpec;
  /** Informs a video's target size. Without it the planner assumes ordinary footage. */
  look?: ContentLook;
}

export type JobStatus = 'queued' | 'running' | 'paused' | 'succeeded' | 'failed' | 'cancelled';

export interface ConversionJob extends ConversionRequest {
  id: string;
  createdAt: string;
  status: JobStatus;
  progress: number;
  outputUri?: string;
  outputSizeBytes?: number;
  error?: string;
  /** Full encodes made; 0 for a pure copy. */
  encodes?: number;
  elapsedMs?: number;
}

export type Stage = 'preparing' | 'copying' | 'converting' | 'refitting' | 'finishing';

export interface Progress {
  /** 0 to 1. */
  fraction: number;
  stage: Stage;
}

/** What a conversion will do. Output settings shows it, and the runner follows the same plan. */
export interface PlanSummary {
  /** Nothing is re-encoded, so nothing will shrink. */
  isCopy: boolean;
  size?: Size;
  /** `size` is the most: only the search for a target shows whether the picture has to shrink. */
  mayShrink?: boolean;
  frameRate?: number;
  durationMs?: number;
  videoKbps?: number;
  audioKbps?: number;
  estimatedBytes: number;
  warning?: string;
}
