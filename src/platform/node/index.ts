import { createConverter, type Converter, type DeviceNotes } from '@/converter';

import { nodeFFmpeg } from './ffmpeg';
import { createNodeFiles } from './files';

export { jobWithDefaults, type PartialRequest } from './request';

export function createProcessNotes(): DeviceNotes {
  const notes = new Map<string, string>();
  return { get: async (key) => notes.get(key) ?? null, set: async (key, value) => void notes.set(key, value) };
}

/** The Converter over the system's FFmpeg. What it learns about encoders lasts for the process. */
export const createNodeConverter = (scratchDir?: string): Converter =>
  createConverter({ ffmpeg: nodeFFmpeg, files: createNodeFiles(scratchDir) }, createProcessNotes());
