import {
  createConverter,
  createJob,
  DEFAULT_FORMATS,
  defaultOutput,
  findFormat,
  NO_EDITS,
  outputKindOf,
  type ConversionJob,
  type Converter,
  type EditSpec,
  type OutputSpec,
  type SourceMedia,
} from '@/converter';

import { nodeFFmpeg } from './ffmpeg';
import { createNodeFiles } from './files';

export interface PartialRequest {
  edit?: Partial<EditSpec>;
  output?: Partial<OutputSpec>;
}

/** The Converter over the system's FFmpeg. What it learns about encoders lasts for the process. */
export function createNodeConverter(scratchDir?: string, onFailure?: (error: unknown) => void): Converter {
  const facts = new Map<string, string>();
  const memory = {
    get: async (key: string) => facts.get(key) ?? null,
    set: async (key: string, value: string) => void facts.set(key, value),
  };
  return createConverter({ ffmpeg: nodeFFmpeg, files: createNodeFiles(scratchDir) }, memory, onFailure);
}

/** Fills whatever the request leaves out with the app's defaults. */
export async function jobWithDefaults(
  converter: Converter,
  source: SourceMedia,
  request: PartialRequest,
): Promise<ConversionJob> {
  const edit = { ...NO_EDITS, ...request.edit };
  const kind = outputKindOf(source, edit);
  const format = findFormat(request.output?.format ?? '')?.id ?? DEFAULT_FORMATS[kind];
  const capabilities = await converter.capabilities(format);
  const defaults = defaultOutput(source, edit, capabilities, { ...DEFAULT_FORMATS, [kind]: format });
  return createJob({ source, edit, output: { ...defaults, ...request.output } });
}
