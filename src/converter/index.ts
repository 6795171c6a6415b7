export { availableCodecs, availableFormats } from './capabilities';
export { createConverter, type Converter } from './converter';
export { ConversionError, messageFor, MESSAGES, UnsupportedError } from './errors';
export { fileNameProblem, freeOutputPath } from './file-name';
export {
  FORMATS,
  VIDEO_CODEC_LABELS,
  DEFAULT_FORMATS,
  findFormat,
  formatOf,
  formatLabel,
  type AudioCodec,
  type ImageFormat,
  type VideoFormat,
  type AudioFormat,
  type Format,
} from './formats';
export * from './geometry';
export { newId } from './ids';
export type * from './pipeline';
export { summarize } from './plan';
export type * from './ports';
export { createJob, defaultOutput, NO_EDITS, outputKindOf } from './request';
export { needsLook } from './target-size/content-look';
export type * from './types';
