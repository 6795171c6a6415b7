import type { SourceMedia } from './source';
import type { OutputKind } from './types';

export const MIN_TRIM_MS = 100;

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
  /** Leaves the sound out of a video. */
  mute?: boolean;
  /** The stream index of the one audio track to use. */
  audioTrack?: number;
  gifMode?: 'video' | 'still';
  /** The frame that a picture is made of. On a video, setting it asks for a picture. */
  stillFrameMs?: number;
}

export const NO_EDITS: EditSpec = { rotation: 0, volume: 1, speed: 1, extractAudio: false };

export function outputKindOf({ kind }: SourceMedia, edit: EditSpec): OutputKind {
  if (kind === 'gif') return edit.gifMode === 'still' ? 'image' : 'video';
  if (kind !== 'video') return kind;
  if (edit.extractAudio) return 'audio';
  return edit.stillFrameMs === undefined ? 'video' : 'image';
}
