import type { ImageFacts } from './picture-facts';
import type { TrackFacts } from './track-facts';
import type { MediaKind, Metadata } from './types';

export type Origin = 'photos' | 'files' | 'clipboard' | 'link' | 'share';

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
  image?: ImageFacts;
  tracks?: TrackFacts;
}

/** What a prober learns from the bytes alone. */
export type ProbedMedia = Omit<SourceMedia, 'id' | 'origin' | 'uri' | 'name' | 'sizeBytes'>;
