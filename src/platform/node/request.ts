import {
  availableCodecs,
  createJob,
  DEFAULT_FORMATS,
  failure,
  findFormat,
  NO_EDITS,
  outputKindOf,
  recipeIn,
  writableFormat,
  type ConversionJob,
  type Converter,
  type EditSpec,
  type OutputSpec,
  type SourceMedia,
} from '@/converter';

export interface PartialRequest {
  edit?: Partial<EditSpec>;
  /** A total is for a folder: its files share it. */
  output?: Partial<OutputSpec> & { totalSizeBytes?: number };
}

interface Fields {
  [name: string]: Fields | true;
}

// prettier-ignore
const FIELDS = {
  edit: {
    crop: { x: true, y: true, w: true, h: true }, rotation: true, trimStartMs: true, trimEndMs: true, volume: true,
    speed: true, channels: true, extractAudio: true, mute: true, audioTrack: true, gifMode: true, stillFrameMs: true,
  },
  output: {
    format: true, videoCodec: true, width: true, height: true, frameRate: true, targetSizeBytes: true, preset: true,
    quality: true, audioBitrateKbps: true, sampleRateHz: true, metadata: true, fileName: true, totalSizeBytes: true,
  },
} satisfies { edit: Record<keyof EditSpec, Fields | true>; output: Record<keyof OutputSpec | 'totalSizeBytes', true> };

/** A misspelt field would otherwise be ignored, and the file come out without its target or with its tags. */
export function refuseUnknownFields(given: object, known: Fields = FIELDS, path = ''): void {
  for (const [name, value] of Object.entries(given)) {
    if (!Object.hasOwn(known, name)) throw failure('unknownField', { name: path + name });
    const inner = known[name];
    if (inner !== true) refuseUnknownFields(value ?? {}, inner, `${path}${name}.`);
  }
}

/** Fills whatever the request leaves out with the app's defaults. */
export async function jobWithDefaults(
  converter: Converter,
  source: SourceMedia,
  request: PartialRequest,
): Promise<ConversionJob> {
  const edit = { ...NO_EDITS, ...request.edit };
  const usual = DEFAULT_FORMATS[outputKindOf(source, edit)];
  const capabilities = await converter.capabilities(findFormat(request.output?.format ?? '')?.id ?? usual);
  const format = request.output?.format ?? writableFormat(usual, capabilities);
  const row = findFormat(format);
  const output = { videoCodec: row && availableCodecs(row, capabilities)[0], ...request.output, format };
  return createJob({ source, edit, recipe: recipeIn(output) }, output.fileName);
}
