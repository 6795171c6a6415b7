import { metadataProblem } from '../metadata/keys';
import { availableCodecs, isAvailable, type Capabilities } from '../model/capabilities';
import { MIN_TRIM_MS } from '../model/edit';
import { failure, type RequestField } from '../model/failure';
import { findFormat, VIDEO_CODEC_LABELS, type Format } from '../model/formats';
import { qualityLevelOf, targetBytesOf, type Recipe } from '../model/recipe';
import type { ConversionRequest } from '../model/request';

function checkRange(field: RequestField, label: string, value: number | undefined, min: number, max = Infinity): void {
  if (value === undefined || (Number.isFinite(value) && value >= min && value <= max)) return;
  const range = max === Infinity ? `of at least ${min}` : `from ${min} to ${max}`;
  throw failure('invalidValue', { field, rule: `${label} must be a number ${range}.` });
}

function checkChoice<T>(field: RequestField, label: string, value: T | undefined, choices: T[]): void {
  if (value === undefined || choices.includes(value)) return;
  const list = choices.join(', ').replace(/, (?!.*,)/, ' or ');
  throw failure('invalidValue', { field, rule: `${label} must be ${list}.` });
}

function checkEdit({ source, edit }: ConversionRequest): void {
  const { crop, trimStartMs, trimEndMs } = edit;
  checkRange('edit', 'Volume', edit.volume, 0, 2);
  checkRange('edit', 'Speed', edit.speed, 0.5, 2);
  checkRange('edit', 'The start of the trim', trimStartMs, 0);
  checkRange('edit', 'The end of the trim', trimEndMs, 0);
  checkRange('edit', 'The time of the still frame', edit.stillFrameMs, 0);
  checkRange('edit', 'The position of the crop', crop && Math.min(crop.x, crop.y), 0);
  checkRange('edit', 'The size of the crop', crop && Math.min(crop.w, crop.h), 1);
  checkChoice('edit', 'Rotation', edit.rotation, [0, 90, 180, 270]);
  checkChoice('edit', 'Channels', edit.channels, ['mono', 'stereo', 'left', 'right']);
  checkChoice('edit', 'The GIF mode', edit.gifMode, ['video', 'still']);
  checkChoice('edit', 'The audio track', edit.audioTrack, source.tracks?.audio.map(({ index }) => index) ?? []);
  checkChoice('edit', 'Mute', edit.mute, [true, false]);
  checkChoice('edit', 'Extract audio', edit.extractAudio, [true, false]);

  const isTrimmed = trimStartMs !== undefined || trimEndMs !== undefined;
  const keptMs = Math.min(trimEndMs ?? Infinity, source.durationMs ?? Infinity) - (trimStartMs ?? 0);
  if (isTrimmed && keptMs < MIN_TRIM_MS) throw failure('trimTooShort', { field: 'edit' });
}

function checkValues(recipe: Recipe): void {
  const { size, resolution, frameRate } = recipe;
  checkRange('size', 'Quality', qualityLevelOf(recipe), 0, 100);
  checkRange('size', 'The target size in bytes', targetBytesOf(recipe), 1);
  if (size.kind === 'preset') checkChoice('size', 'The preset', size.preset, ['smaller', 'smallest']);
  if (resolution.kind === 'shortSide') checkRange('resolution', 'The short side', resolution.pixels, 1);
  if (resolution.kind === 'within') {
    checkRange('resolution', 'Width', resolution.width, 1);
    checkRange('resolution', 'Height', resolution.height, 1);
  }
  if (frameRate !== 'auto' && frameRate !== 'original') checkRange('frameRate', 'Frame rate', frameRate, 1, 240);
  checkRange('audioBitrateKbps', 'Audio bitrate', recipe.audioBitrateKbps, 1);
  checkRange('sampleRateHz', 'Sample rate', recipe.sampleRateHz, 8000, 192_000);
}

function checkFormat({ source, recipe }: ConversionRequest, row: Format, capabilities: Capabilities): void {
  const facts = { format: row.label, field: 'format' } as const;
  if (row.kind === 'audio' && !source.hasAudio) throw failure('noSound', facts);
  if (row.kind !== 'audio' && source.kind === 'audio') throw failure('wrongKind', { ...facts, source: 'Audio' });
  if (row.kind !== 'image' && source.kind === 'image') throw failure('wrongKind', { ...facts, source: 'A picture' });
  if (!isAvailable(row, capabilities)) throw failure('formatUnavailable', facts);
  const codec = recipe.videoCodec;
  if (row.kind === 'video' && codec && !availableCodecs(row, capabilities).includes(codec)) {
    throw failure('codecUnavailable', { ...facts, field: 'videoCodec', codec: VIDEO_CODEC_LABELS[codec] ?? codec });
  }
}

/** Just under the source's size, in the three digits that sizes are shown with. */
export function largestTarget(sourceBytes: number): number {
  const step = 10 ** Math.max(0, String(sourceBytes - 1).length - 3);
  return Math.floor((sourceBytes - 1) / step) * step;
}

function checkTarget({ source, recipe: { size } }: ConversionRequest, format: Format): void {
  if (size.kind !== 'target') return;
  if (!format.supportsTargetSize) throw failure('targetUnsupported', { format: format.label, field: 'size' });
  if (size.bytes < source.sizeBytes) return;
  throw failure('targetNotSmaller', {
    field: 'size',
    fix: { size: { ...size, bytes: largestTarget(source.sizeBytes) } },
  });
}

/** A value that came with the file is never the user's mistake. */
function checkTags({ source, recipe }: ConversionRequest): void {
  for (const [key, override] of Object.entries(recipe.tags.overrides)) {
    const isEdit = typeof override === 'object' && override.text !== source.metadata[key];
    const rule = isEdit && metadataProblem(key, override.text);
    if (rule) throw failure('invalidValue', { field: 'tags', rule });
  }
}

/** Throws the first rule that a request breaks. */
export function validate(request: ConversionRequest, capabilities: Capabilities): void {
  const format = findFormat(request.recipe.format);
  if (!format) throw failure('unknownFormat', { id: request.recipe.format, field: 'format' });
  checkEdit(request);
  checkValues(request.recipe);
  checkFormat(request, format, capabilities);
  checkTarget(request, format);
  checkTags(request);
}
