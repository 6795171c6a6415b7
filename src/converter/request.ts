import { availableCodecs, availableFormats } from './capabilities';
import { suggestFileName } from './file-name';
import { DEFAULT_FORMATS, formatOf } from './formats';
import { newId } from './ids';
import type { Capabilities } from './pipeline';
import type {
  ConversionJob,
  ConversionRequest,
  EditSpec,
  FormatId,
  OutputKind,
  OutputSpec,
  SourceMedia,
} from './types';

export const NO_EDITS: EditSpec = { rotation: 0, volume: 1, speed: 1, extractAudio: false };

export function outputKindOf(source: SourceMedia, edit: EditSpec): OutputKind {
  if (source.kind === 'gif') return edit.gifMode === 'still' ? 'image' : 'video';
  return source.kind === 'video' && edit.extractAudio ? 'audio' : source.kind;
}

/** The preferred format if this device can write it, otherwise the first of its kind that it can. */
export function defaultOutput(
  source: SourceMedia,
  edit: EditSpec,
  capabilities: Capabilities,
  preferredFormats: Record<OutputKind, FormatId> = DEFAULT_FORMATS,
): OutputSpec {
  const kind = outputKindOf(source, edit);
  const preferred = formatOf(preferredFormats[kind]);
  const available = availableFormats(kind, capabilities);
  const format = available.includes(preferred) ? preferred : (available[0] ?? preferred);
  return {
    format: format.id,
    videoCodec: availableCodecs(format, capabilities)[0],
    metadata: source.metadata,
    fileName: suggestFileName(source.name),
  };
}

export const createJob = ({ source, edit, output }: ConversionRequest): ConversionJob => ({
  id: newId(),
  createdAt: new Date().toISOString(),
  source,
  edit,
  output,
  status: 'queued',
  progress: 0,
});
