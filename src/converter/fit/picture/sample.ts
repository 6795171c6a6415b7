import type { LossyEncoding } from '../../codecs/picture/encoder';
import type { SourceContext } from '../../engine/context';
import { branchingCommand, convertTo, type Branch, type PictureInput } from '../../ffmpeg/picture/command';
import { failure } from '../../model/failure';
import { QUALITY_FLOOR } from './fit-image';
import { planMosaic, type Mosaic } from './mosaic';
import type { ImagePoint } from './size-curve';

type Setting = Omit<ImagePoint, 'bytes'>;

/** A shrunken picture ends within a size step of the quality floor. */
const SHRUNKEN = [0.75, 0.5, 0.25].map((scale) => ({ scale, quality: QUALITY_FLOOR + 5 }));
const UNDER_THE_FLOOR = [10, 30];
/** Most photos need within this factor of a typical one's bytes. */
const SPREAD = 2.3;
const PATCHES = 224;
/** A slow encoder's first mosaic is a rough one, since a rehearsal follows. */
const ROUGH_PATCHES = 48;
/** Under this, a rehearsal costs about as much as the encodes that it saves. */
const MIN_REHEARSED_PIXELS = 3e6;

/** What is worth sampling for a picture that must fit in `room`. */
function settingsFor({ encoder, size, search }: LossyEncoding, room: number, keepSize: boolean): Setting[] {
  const share = (quality: number): number => (encoder.density(quality) * size.width * size.height) / room;
  const qualities = [...(keepSize ? UNDER_THE_FLOOR : []), ...search.qualities];
  const inReach = qualities.filter((_, index) => index === 0 || share(qualities[index - 1]) < SPREAD);
  const mayShrink = !keepSize && share(QUALITY_FLOOR) * SPREAD > 1;
  return [...inReach.map((quality) => ({ scale: 1, quality })), ...(mayShrink ? SHRUNKEN : [])];
}

const pathOf = ({ scale, quality }: Setting, { dir }: SourceContext): string => `${dir}/sample-${scale}-${quality}`;

function sampleBranch(mosaic: Mosaic, { encoder }: LossyEncoding, settings: Setting[], context: SourceContext): Branch {
  const outputAt = (setting: Setting): Branch => ({
    filters: [],
    output: [...encoder.args(setting.quality, context.capabilities.limits), pathOf(setting, context)],
  });
  return {
    filters: mosaic.cut,
    branches: [...new Set(settings.map(({ scale }) => scale))].map((scale) => ({
      filters: mosaic.join(scale),
      branches: settings.filter((setting) => setting.scale === scale).map(outputAt),
    })),
  };
}

async function readSample(mosaic: Mosaic, setting: Setting, context: SourceContext): Promise<ImagePoint> {
  const bytes = await context.files.size(pathOf(setting, context));
  if (!bytes) throw failure('wrongOutput');
  return { ...setting, bytes: mosaic.extrapolate(bytes, setting.scale) };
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
  room: number,
  keepSize: boolean,
  context: SourceContext,
): Sampling {
  const { limits } = context.capabilities;
  const { isSlow, isThreaded } = encoding.search;
  const mosaic = planMosaic(encoding, isSlow ? ROUGH_PATCHES : PATCHES);
  if (!mosaic) return { branches: [], finish: async () => [] };

  const settings = settingsFor(encoding, room, keepSize);
  // Several threaded encoders at once would use up a limited pool.
  const takesTurns = isThreaded && limits.threads;
  return {
    branches: takesTurns ? [] : [sampleBranch(mosaic, encoding, settings, context)],
    async finish(pixels) {
      for (const setting of takesTurns ? settings : []) {
        await context.encode(branchingCommand(pixels, sampleBranch(mosaic, encoding, [setting], context), limits));
      }
      return Promise.all(settings.map((setting) => readSample(mosaic, setting, context)));
    },
  };
}

/** Predicts one encode closely, from a mosaic with more patches. Undefined where the encode itself is quick. */
export async function rehearse(
  pixels: PictureInput,
  storedFormat: string,
  encoding: LossyEncoding,
  context: SourceContext,
): Promise<number | undefined> {
  const { search, size, quality } = encoding;
  const isWorthIt = search.isSlow && size.width * size.height >= MIN_REHEARSED_PIXELS;
  const mosaic = isWorthIt && planMosaic(encoding, PATCHES);
  if (!mosaic) return undefined;
  const setting = { scale: 1, quality };
  const scaled = {
    filters: convertTo(size, storedFormat),
    branches: [sampleBranch(mosaic, encoding, [setting], context)],
  };
  await context.encode(branchingCommand(pixels, scaled, context.capabilities.limits));
  return (await readSample(mosaic, setting, context)).bytes;
}
