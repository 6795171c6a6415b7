import { formatOf, FORMATS, listedUnder, type Format, type FormatId } from './formats';
import type { EngineLimits } from './ports';
import type { OutputKind, VideoCodec } from './types';

/** What this device's FFmpeg was seen to do. Planners read this and never ask which platform they are on. */
export interface Capabilities {
  /** For each codec, the id of the first encoder row whose trial encode worked. */
  videoEncoders: Partial<Record<VideoCodec, string>>;
  /** The id of the encoder row that writes HEVC stills for HEIC. */
  stillEncoder?: string;
  /** The command line crops to a clean aperture unless told not to, as it does from FFmpeg 7.1. */
  appliesAperture: boolean;
  limits: EngineLimits;
}

export const needsStillEncoder = (format: Format): boolean => format.kind === 'image' && format.hevcStill === true;

export const availableCodecs = (format: Format, capabilities: Capabilities): VideoCodec[] =>
  format.kind === 'video' ? format.videoCodecs.filter((codec) => capabilities.videoEncoders[codec]) : [];

export function isAvailable(format: Format, capabilities: Capabilities): boolean {
  if (format.kind === 'video') return availableCodecs(format, capabilities).length > 0;
  return !needsStillEncoder(format) || capabilities.stillEncoder !== undefined;
}

export const availableFormats = (kind: OutputKind, capabilities: Capabilities): Format[] =>
  FORMATS.filter((format) => listedUnder(format) === kind && isAvailable(format, capabilities));

/** The preferred format if this device can write it, otherwise the first of its kind that it can. */
export function writableFormat(preferred: FormatId, capabilities: Capabilities): FormatId {
  const format = formatOf(preferred);
  return isAvailable(format, capabilities)
    ? preferred
    : (availableFormats(listedUnder(format), capabilities)[0] ?? format).id;
}
