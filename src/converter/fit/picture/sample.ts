import { clamp } from '../../../utils/numbers';
import type { LossyEncoding } from '../../codecs/picture/encoder';
import type { SourceContext } from '../../engine/context';
import { branchingCommand, convertTo, type Branch, type PictureInput } from '../../ffmpeg/picture/command';
import { failure } from '../../model/failure';
import { areaOf } from '../../model/geometry';
import type { Ceiling } from '../../plan/picture/ceiling';
import { planMosaic, type Mosaic } from './mosaic';
import type { Choice, ImagePoint } from './size-curve';

const SHRUNKEN_SCALES = [0.75, 0.5, 0.25];
/** A shrunken picture ends within a size step of the lowest quality. */
const SHRUNKEN_QUALITY = 1.1;
const LOW_QUALITIES = [5, 12, 30];
/** Most photos need within this factor of a typical one's bytes. */
const SPREAD = 2.3;
const PATCHES = 224;
/** A slow encoder's first mosaic is a rough one, since a closer estimate follows. */
const ROUGH_PATCHES = 48;
/** Under this, a closer estimate costs about as much as the encodes that it saves. */
const MIN_ESTIMATED_PIXELS = 3e6;

/** What is worth sampling for a picture that must fit in `room`. */
function choicesFor({ encoder, size, quality: top, search }: LossyEncoding, ceiling: Ceiling, room: number): Choice[] {
  const { lowestQuality, scales } = ceiling;
  const share = (quality: number): number => (encoder.density(quality) * areaOf(size)) / room;
  const usual = [...LOW_QUALITIES, ...search.qualities].map((quality) => clamp(quality, lowestQuality, top));
  const qualities = [...new Set(usual)];
  const inReach = qualities.filter((_, index) => index === 0 || share(qualities[index - 1]) < SPREAD);
  const mayShrink = share(lowestQuality) * SPREAD > 1;
  const shrunken = SHRUNKEN_SCALES.filter((scale) => mayShrink && scale >= scales[scales.length - 1]);
  return [
    ...inReach.map((quality) => ({ scale: 1, quality })),
    ...shrunken.map((scale) => ({ scale, quality: Math.round(lowestQuality * SHRUNKEN_QUALITY) })),
  ];
}

const pathOf = ({ scale, quality }: Choice, { dir }: SourceContext): string => `${dir}/sample-${scale}-${quality}`;

function sampleBranch(mosaic: Mosaic, { encoder }: LossyEncoding, choices: Choice[], context: SourceContext): Branch {
  const outputAt = (choice: Choice): Branch => ({
    filters: [],
    output: [...encoder.args(choice.quality, context.capabilities.limits), pathOf(choice, context)],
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
export function planSampling(
  encoding: LossyEncoding,
  ceiling: Ceiling,
  room: number,
  context: SourceContext,
): Sampling {
  const { limits } = context.capabilities;
  const { isSlow, isThreaded } = encoding.search;
  const mosaic = planMosaic(encoding, isSlow ? ROUGH_PATCHES : PATCHES);
  if (!mosaic) return { branches: [], finish: async () => [] };

  const choices = choicesFor(encoding, ceiling, room);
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
