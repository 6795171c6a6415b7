import { clamp } from '../../../utils/numbers';
import type { LossyEncoding } from '../../codecs/picture/encoder';
import type { SourceContext } from '../../engine/context';
import { branchingCommand, convertTo, type Branch, type PictureInput } from '../../ffmpeg/picture/command';
import { failure } from '../../model/failure';
import type { Ceiling } from '../../plan/picture/ceiling';
import { planMosaic, type Mosaic } from './mosaic';
import type { Choice, ImagePoint, SizeCurve } from './size-curve';

const SHRUNKEN_SCALES = [0.25, 0.5, 0.75];
/** A shrunken picture ends within a size step of the lowest quality. */
const SHRUNKEN_QUALITY = 1.1;
const LOW_QUALITIES = [5, 12, 30];
/** Nearly every photo needs between these shares of the bytes that its source's size suggests. */
const [LEAST_SHARE, MOST_SHARE] = [0.4, 1.5];
const PATCHES = 224;
/** A slow encoder's first mosaic is a rough one, since a closer estimate follows. */
const ROUGH_PATCHES = 48;
/** Under this, a closer estimate costs about as much as the encodes that it saves. */
const MIN_ESTIMATED_PIXELS = 3e6;

/** The choices that may lie next to the one that just fits in `room`, and the lowest quality at full size. */
export function choicesNear(
  room: number,
  typical: SizeCurve,
  { quality: top, search }: LossyEncoding,
  { lowestQuality, scales }: Ceiling,
): Choice[] {
  const qualities = new Set(
    [...LOW_QUALITIES, ...search.qualities].map((quality) => clamp(quality, lowestQuality, top)),
  );
  const shrunken = SHRUNKEN_SCALES.filter((scale) => scale >= scales[scales.length - 1]);
  const rising = [
    ...shrunken.map((scale) => ({ scale, quality: Math.round(lowestQuality * SHRUNKEN_QUALITY) })),
    ...[...qualities].map((quality) => ({ scale: 1, quality })),
  ];
  const bytes = rising.map(({ scale, quality }) => typical(scale, quality));
  const isNear = (index: number): boolean =>
    (bytes[index - 1] ?? 0) * LEAST_SHARE < room && room < (bytes[index + 1] ?? Infinity) * MOST_SHARE;
  return rising.filter((_, index) => index === shrunken.length || isNear(index));
}

const pathOf = ({ scale, quality }: Choice, { dir }: SourceContext): string => `${dir}/sample-${scale}-${quality}`;

function sampleBranch(
  mosaic: Mosaic,
  { encoder, search }: LossyEncoding,
  choices: Choice[],
  context: SourceContext,
): Branch {
  const { limits } = context.capabilities;
  const threading = (!limits.threads && search.sideBySideArgs) || [];
  const outputAt = (choice: Choice): Branch => ({
    filters: [],
    output: [...encoder.args(choice.quality, limits), ...threading, pathOf(choice, context)],
  });
  return {
    filters: mosaic.cut,
    branches: [...new Set(choices.map(({ scale }) => scale))].map((scale) => ({
      filters: mosaic.join(scale),
      branches: choices.filter((choice) => choice.scale === scale).map(outputAt),
    })),
  };
}

async function readSample(mosaic: Mosaic, choice: Choice, context: SourceContext): Promise<ImagePoint> {
  const bytes = await context.files.size(pathOf(choice, context));
  if (!bytes) throw failure('wrongOutput');
  return { ...choice, bytes: mosaic.extrapolate(bytes, choice.scale) };
}

export interface Sampling {
  /** Outputs for the launch that decodes the picture. */
  branches: Branch[];
  /** Called after that launch, with the decoded pixels. */
  finish(pixels: PictureInput): Promise<ImagePoint[]>;
}

/** Predicts the picture's bytes at the qualities and scales that the search may want, from encodes of a mosaic. */
export function planSampling(encoding: LossyEncoding, choices: Choice[], context: SourceContext): Sampling {
  const { limits } = context.capabilities;
  const { isSlow, isThreaded } = encoding.search;
  const mosaic = planMosaic(encoding, isSlow ? ROUGH_PATCHES : PATCHES);
  if (!mosaic) return { branches: [], finish: async () => [] };

  // Several threaded encoders at once would use up a limited pool.
  const takesTurns = isThreaded && limits.threads;
  return {
    branches: takesTurns ? [] : [sampleBranch(mosaic, encoding, choices, context)],
    async finish(pixels) {
      for (const choice of takesTurns ? choices : []) {
        await context.encode(branchingCommand(pixels, sampleBranch(mosaic, encoding, [choice], context), limits));
      }
      return Promise.all(choices.map((choice) => readSample(mosaic, choice, context)));
    },
  };
}

/** Predicts one encode closely, from a mosaic with more patches. Undefined where the encode itself is quick. */
export async function estimateClosely(
  pixels: PictureInput,
  storedFormat: string,
  encoding: LossyEncoding,
  context: SourceContext,
): Promise<number | undefined> {
  const { search, size, quality } = encoding;
  const isWorthIt = search.isSlow && size.width * size.height >= MIN_ESTIMATED_PIXELS;
  const mosaic = isWorthIt && planMosaic(encoding, PATCHES);
  if (!mosaic) return undefined;
  const choice = { scale: 1, quality };
  const scaled = {
    filters: convertTo(size, storedFormat),
    branches: [sampleBranch(mosaic, encoding, [choice], context)],
  };
  await context.encode(branchingCommand(pixels, scaled, context.capabilities.limits));
  return (await readSample(mosaic, choice, context)).bytes;
}
