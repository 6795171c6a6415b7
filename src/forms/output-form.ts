import {
  audioChoices,
  createJob,
  fileNameProblem,
  formatOf,
  framingOf,
  metadataProblem,
  recipeIn,
  type ConversionRequest,
  type EditSpec,
  type OutputSpec,
  type Size,
  type SourceMedia,
} from '@/converter';
import { parseBytes } from '@/utils/units';

export const BYTES_PER_MB = 1_000_000;

const SHORT_SIDES = [2160, 1440, 1080, 720, 480, 360];
const FRAME_RATES = [60, 30, 24, 15, 10];
const TARGETS_MB = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 25, 50, 100];

/** "auto" leaves the choice to the planner, which keeps the original unless there is a target. */
export type Setting = 'auto' | 'original' | number;

/** What the user entered. It remembers settings that the chosen format ignores, in case they switch back. */
export interface OutputForm extends Omit<OutputSpec, 'width' | 'height' | 'frameRate' | 'targetSizeBytes'> {
  /** A number is the short side. */
  resolution: Setting | 'custom';
  widthText: string;
  frameRate: Setting;
  targetText: string;
}

/** The controls that apply. An empty list hides its control. */
export interface OutputControls {
  /** After rotation and crop; undefined for audio. */
  picture?: Size;
  hasTarget: boolean;
  hasQuality: boolean;
  hasSound: boolean;
  targetsMb: number[];
  shortSides: number[];
  frameRates: number[];
  bitratesKbps: number[];
  sampleRatesHz: number[];
}

export interface FormProblems {
  target?: string;
  width?: string;
  fileName?: string;
  metadata?: string;
}

const pictureOf = ({ width, height }: SourceMedia, edit: EditSpec): Size | undefined =>
  width && height ? framingOf({ width, height }, edit).size : undefined;

function resolutionOf({ width, height }: Partial<Size>, picture?: Size): OutputForm['resolution'] {
  if (!width || !picture) return height ?? 'auto';
  if (height) return 'original';
  const isPreset = SHORT_SIDES.includes(width) && width < picture.width && picture.width < picture.height;
  return isPreset ? width : 'custom';
}

/** The form that asks for this request. */
export function formOf(request: ConversionRequest, fileName?: string): OutputForm {
  const { source, edit, output } = createJob(request, fileName);
  const { width, height, frameRate, targetSizeBytes, ...rest } = output;
  const resolution = resolutionOf({ width, height }, pictureOf(source, edit));
  return {
    ...rest,
    resolution,
    widthText: resolution === 'custom' ? String(width) : '',
    frameRate: frameRate && frameRate === source.frameRate ? 'original' : (frameRate ?? 'auto'),
    targetText: targetSizeBytes ? String(targetSizeBytes / BYTES_PER_MB) : '',
  };
}

export function controlsFor(source: SourceMedia, edit: EditSpec, form: OutputForm): OutputControls {
  const format = formatOf(form.format);
  const picture = format.kind === 'audio' ? undefined : pictureOf(source, edit);
  const hasTarget = format.supportsTargetSize && form.targetText.trim() !== '';
  const sound = 'audioCodec' in format && source.hasAudio ? audioChoices(format.audioCodec) : undefined;
  const targetSetsBitrate = hasTarget && format.kind === 'audio';
  return {
    picture,
    hasTarget,
    hasQuality: format.lossy && format.kind !== 'audio' && !hasTarget,
    hasSound: Boolean(sound),
    targetsMb: TARGETS_MB.filter((mb) => mb * BYTES_PER_MB < source.sizeBytes).slice(-4),
    shortSides: picture ? SHORT_SIDES.filter((side) => side < Math.min(picture.width, picture.height)) : [],
    // 30 is no reduction of a clip that measures 30.02.
    frameRates: format.kind === 'video' ? FRAME_RATES.filter((rate) => rate < Math.round(source.frameRate ?? 0)) : [],
    bitratesKbps: sound && format.lossy && !targetSetsBitrate ? sound.bitratesKbps : [],
    sampleRatesHz: sound?.sampleRatesHz ?? [],
  };
}

function boundsOf(form: OutputForm, { picture, hasTarget }: OutputControls): Partial<Size> {
  if (!picture || form.resolution === 'auto') return {};
  if (form.resolution === 'original') return hasTarget ? picture : {};
  if (form.resolution === 'custom') return { width: Number(form.widthText) };
  return picture.width < picture.height ? { width: form.resolution } : { height: form.resolution };
}

const ifOffered = (value: Setting | undefined, offered: number[]): number | undefined =>
  offered.find((each) => each === value);

export const targetBytes = (text: string): number => parseBytes(text) ?? 0;

/** The request that the form asks for, without the settings that don't apply to its format. */
export function requestOf(source: SourceMedia, edit: EditSpec, form: OutputForm): ConversionRequest {
  const controls = controlsFor(source, edit, form);
  const pinsFrameRate = form.frameRate === 'original' && controls.hasTarget && controls.frameRates.length > 0;
  const output: OutputSpec = {
    format: form.format,
    videoCodec: form.videoCodec,
    ...boundsOf(form, controls),
    frameRate: pinsFrameRate ? source.frameRate : ifOffered(form.frameRate, controls.frameRates),
    quality: controls.hasQuality ? form.quality : undefined,
    audioBitrateKbps: ifOffered(form.audioBitrateKbps, controls.bitratesKbps),
    sampleRateHz: ifOffered(form.sampleRateHz, controls.sampleRatesHz),
    targetSizeBytes: controls.hasTarget ? targetBytes(form.targetText) : undefined,
    metadata: form.metadata,
    fileName: form.fileName.trim(),
  };
  return {
    source,
    edit: controls.hasSound ? edit : { ...edit, channels: undefined },
    recipe: recipeIn(output, source),
  };
}

/** Only edits are judged: a value that came with the file is never the user's mistake. */
export const editedTagProblem = (source: SourceMedia, key: string, value: string): string | undefined =>
  value === source.metadata[key] ? undefined : metadataProblem(key, value);

/** Mistakes in typed text. Whether well-formed settings can be met is the planner's to say. */
export function formProblems(
  source: SourceMedia,
  form: OutputForm,
  { picture, hasTarget }: OutputControls,
): FormProblems {
  const width = Number(form.widthText);
  const isBadWidth =
    picture && form.resolution === 'custom' && !(Number.isInteger(width) && width >= 2 && width <= picture.width);
  return {
    target: hasTarget && targetBytes(form.targetText) <= 0 ? 'Enter a size in MB, such as 10 or 0.25.' : undefined,
    width: isBadWidth ? `Enter a whole number from 2 to ${picture.width}.` : undefined,
    fileName: fileNameProblem(form.fileName),
    metadata: Object.entries(form.metadata)
      .map(([key, value]) => editedTagProblem(source, key, value))
      .find(Boolean),
  };
}
