import { availableCodecs, isAvailable } from './capabilities';
import { fileNameProblem } from './file-name';
import { findFormat, VIDEO_CODEC_LABELS, type Format } from './formats';
import { metadataProblem } from './metadata/keys';
import type { Capabilities } from './pipeline';
import type { ConversionRequest } from './types';

export const MIN_TRIM_MS = 100;

type Problem = string | undefined;

function outside(label: string, value: number | undefined, min: number, max = Infinity): Problem {
  if (value === undefined || (Number.isFinite(value) && value >= min && value <= max)) return undefined;
  return `${label} must be a number ${max === Infinity ? `of at least ${min}` : `from ${min} to ${max}`}.`;
}

function rangeProblem({ edit, output }: ConversionRequest): Problem {
  const { crop } = edit;
  return (
    outside('Volume', edit.volume, 0, 2) ??
    outside('Speed', edit.speed, 0.5, 2) ??
    outside('The start of the trim', edit.trimStartMs, 0) ??
    outside('The end of the trim', edit.trimEndMs, 0) ??
    outside('The time of the still frame', edit.stillFrameMs, 0) ??
    outside('The position of the crop', crop && Math.min(crop.x, crop.y), 0) ??
    outside('The size of the crop', crop && Math.min(crop.w, crop.h), 1) ??
    outside('Quality', output.quality, 0, 100) ??
    outside('Width', output.width, 1) ??
    outside('Height', output.height, 1) ??
    outside('Frame rate', output.frameRate, 1, 240) ??
    outside('Audio bitrate', output.audioBitrateKbps, 1) ??
    outside('Sample rate', output.sampleRateHz, 8000, 192_000) ??
    outside('The target size in bytes', output.targetSizeBytes, 1)
  );
}

function editProblem({ source, edit }: ConversionRequest): Problem {
  if (![0, 90, 180, 270].includes(edit.rotation)) return 'Rotation must be 0, 90, 180 or 270 degrees.';
  if (edit.channels && !['mono', 'stereo', 'left', 'right'].includes(edit.channels)) {
    return 'Channels must be mono, stereo, left or right.';
  }
  if (edit.trimStartMs === undefined && edit.trimEndMs === undefined) return undefined;
  const endMs = Math.min(edit.trimEndMs ?? Infinity, source.durationMs ?? Infinity);
  if (endMs - (edit.trimStartMs ?? 0) < MIN_TRIM_MS) return 'The trim must end at least 0.1 seconds after it starts.';
  return undefined;
}

function formatProblem({ source, output }: ConversionRequest, format: Format, capabilities: Capabilities): Problem {
  if (format.kind === 'audio' && !source.hasAudio) return `This file has no sound to save as ${format.label}.`;
  if (format.kind !== 'audio' && source.kind === 'audio') return `Audio can’t be saved as ${format.label}.`;
  if (format.kind === 'video' && source.kind === 'image') return `A picture can’t be saved as ${format.label}.`;
  if (!isAvailable(format, capabilities)) return `This device can’t write ${format.label}. Choose another format.`;
  const codec = output.videoCodec;
  if (format.kind === 'video' && codec && !availableCodecs(format, capabilities).includes(codec)) {
    return `${format.label} with ${VIDEO_CODEC_LABELS[codec] ?? codec} isn’t available. Choose another codec or format.`;
  }
  return undefined;
}

function targetProblem({ source, output }: ConversionRequest, format: Format): Problem {
  if (output.targetSizeBytes === undefined) return undefined;
  if (!format.supportsTargetSize) return `${format.label} can’t be made to fit a target size.`;
  return output.targetSizeBytes < source.sizeBytes ? undefined : 'The target must be smaller than the original file.';
}

/** A tag that the user left alone is never their mistake. */
function tagProblem({ source, output }: ConversionRequest): Problem {
  return Object.entries(output.metadata)
    .filter(([key, value]) => value !== source.metadata[key])
    .map(([key, value]) => metadataProblem(key, value))
    .find(Boolean);
}

/** The first rule that a request breaks, as a sentence. */
export function requestProblem(request: ConversionRequest, capabilities: Capabilities): Problem {
  const format = findFormat(request.output.format);
  if (!format) return `“${request.output.format}” isn’t a format that this app writes.`;
  return (
    fileNameProblem(request.output.fileName) ??
    rangeProblem(request) ??
    editProblem(request) ??
    formatProblem(request, format, capabilities) ??
    targetProblem(request, format) ??
    tagProblem(request)
  );
}
