import {
  audioChoices,
  availableCodecs,
  availableFormats,
  formatOf,
  framingOf,
  listedUnder,
  reachableBitrates,
  shortSideOf,
  type Capabilities,
  type ConversionRequest,
  type Format,
  type Recipe,
  type Resolution,
  type Size,
  type SizeChoice,
  type VideoCodec,
} from '@/converter';

const SHORT_SIDES = [2160, 1440, 1080, 720, 480, 360];
const FRAME_RATES = [60, 30, 24, 15, 10];

/** A file that a form is filled in for. A batch has many. */
export type FormSubject = Omit<ConversionRequest, 'recipe'>;

/** What can be chosen for some files in one format. An empty list hides its control. */
export interface OutputControls {
  format: Format;
  formats: Format[];
  codecs: VideoCodec[];
  lacksH264: boolean;
  /** Of each file, after rotation and crop. */
  pictures: Size[];
  shortSides: number[];
  frameRates: number[];
  hasQuality: boolean;
  bitratesKbps: number[];
  sampleRatesHz: number[];
}

const ifOffered = <T>(value: unknown, offered: T[]): T | undefined => offered.find((each) => each === value);

const picturesOf = (subjects: FormSubject[]): Size[] =>
  subjects.flatMap(({ source: { width, height }, edit }) =>
    width && height ? [framingOf({ width, height }, edit).size] : [],
  );

const reducesAny = (shortSide: number, pictures: Size[]): boolean =>
  pictures.some((picture) => shortSide < shortSideOf(picture));

export function controlsFor(subjects: FormSubject[], recipe: Recipe, capabilities: Capabilities): OutputControls {
  const format = formatOf(recipe.format);
  const kind = listedUnder(format);
  const pictures = kind === 'audio' ? [] : picturesOf(subjects);
  const hasTarget = format.supportsTargetSize && recipe.size.kind === 'target';
  const hasSound = subjects.some(({ source, edit }) => source.hasAudio && (kind === 'audio' || !edit.mute));
  const sound = 'audioCodec' in format && hasSound ? audioChoices(format.audioCodec) : undefined;
  const sampleRateHz = ifOffered(recipe.sampleRateHz, sound?.sampleRatesHz ?? []);
  const reachable = new Set(
    subjects.flatMap((subject) => reachableBitrates({ ...subject, recipe: { ...recipe, sampleRateHz } })),
  );
  const targetSetsBitrate = hasTarget && kind === 'audio';
  // 30 is no reduction of a clip that measures 30.02.
  const ownRates = kind === 'video' ? subjects.map(({ source }) => Math.round(source.frameRate ?? 0)) : [];
  return {
    format,
    formats: availableFormats(kind, capabilities),
    codecs: availableCodecs(format, capabilities),
    lacksH264: !capabilities.videoEncoders.h264,
    pictures,
    shortSides: SHORT_SIDES.filter((side) => reducesAny(side, pictures)),
    frameRates: FRAME_RATES.filter((rate) => ownRates.some((own) => rate < own)),
    hasQuality: format.lossy && kind !== 'audio' && !hasTarget,
    bitratesKbps: sound && !targetSetsBitrate ? sound.bitratesKbps.filter((kbps) => reachable.has(kbps)) : [],
    sampleRatesHz: sound?.sampleRatesHz ?? [],
  };
}

function offeredSize(size: SizeChoice, { format, hasQuality }: OutputControls): SizeChoice {
  const isHidden = (size.kind === 'target' && !format.supportsTargetSize) || (size.kind === 'quality' && !hasQuality);
  return isHidden ? { kind: 'same' } : size;
}

function offeredResolution(resolution: Resolution, { pictures }: OutputControls): Resolution {
  if (pictures.length === 0) return { kind: 'auto' };
  // A later crop can leave nothing to reduce.
  return resolution.kind === 'shortSide' && !reducesAny(resolution.pixels, pictures)
    ? { kind: 'original' }
    : resolution;
}

/** The recipe that the controls show, and so the one to convert with: a choice that is hidden has no effect. */
export const offeredRecipe = (recipe: Recipe, controls: OutputControls): Recipe => ({
  ...recipe,
  videoCodec: ifOffered(recipe.videoCodec, controls.codecs) ?? controls.codecs[0],
  size: offeredSize(recipe.size, controls),
  resolution: offeredResolution(recipe.resolution, controls),
  frameRate: controls.frameRates.length > 0 ? recipe.frameRate : 'auto',
  audioBitrateKbps: ifOffered(recipe.audioBitrateKbps, controls.bitratesKbps),
  sampleRateHz: ifOffered(recipe.sampleRateHz, controls.sampleRatesHz),
});
