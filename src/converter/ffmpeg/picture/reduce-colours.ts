import { clamp } from '../../../utils/numbers';
import type { ColourLimit } from '../../codecs/picture/encoder';
import type { Palette } from '../../codecs/picture/png-palette';
import type { SourceContext } from '../../engine/context';
import { areaOf } from '../../model/geometry';
import { newId } from '../../model/ids';
import { branchingCommand, rawInput, rawOutput } from './command';
import type { Picture } from './picture';

const ENTRIES = 256;
/** FFmpeg's index for a transparent pixel. */
const OUTSIDE = ENTRIES - 1;
const NEARLY_OPAQUE = 250;
const FEWEST_COLOURS = 3;
const [FEWEST_LEVELS, MOST_LEVELS] = [6, 24];
/** A picture with fewer levels of opacity than it may have gets more tints. */
const FEWEST_TINTS = 4;
const CLEAR = [0, 0, 0, 0];

/** Some pixels of a picture as indexes into `colours`. The others are OUTSIDE. */
interface Layer {
  args: string[];
  colours: number[][];
}

/** Blacks out the other pixels too, as some versions count their colours. */
const withOpacityFrom = (least: number, most: number): string[] => [
  'format=gbrap',
  `lutrgb=a='255*between(val,${least},${most})'`,
  'premultiply=inplace=1',
];
const SOLID = withOpacityFrom(NEARLY_OPAQUE, 255);
const TRANSLUCENT = withOpacityFrom(1, NEARLY_OPAQUE - 1);
const OPACITY_AS_GREY = ['format=gbrap', 'shuffleplanes=3:3:3:3'];

async function indexLayer(
  picture: Picture,
  select: string[],
  { colours, dithers }: ColourLimit,
  context: SourceContext,
): Promise<Layer> {
  const { limits } = context.capabilities;
  const path = `${context.dir}/layer-${newId()}`;
  const count = clamp(colours, FEWEST_COLOURS, OUTSIDE);
  const dither = dithers ? 'bayer:bayer_scale=4' : 'none';
  const index = `format=bgra,split[all][each];[all]palettegen=max_colors=${count + 1}[palette];[each][palette]paletteuse=dither=${dither}`;
  await context.encode(branchingCommand(picture, { filters: [...select, index], output: rawOutput(path) }, limits));

  // The palette follows the indexes, as BGRA, and is filled up with its last colour.
  const table = await context.files.read(path, areaOf(picture.size), 4 * count);
  const entries = Array.from({ length: count }, (_, at) => [...table.subarray(4 * at, 4 * at + 3)].reverse());
  const last = entries.findIndex((entry) => entry.join() === entries[count - 1].join());
  return { args: rawInput(path, picture.size, 'gray', limits).args, colours: entries.slice(0, last + 1) };
}

/**
 * The picture as indexes into a palette made for it. FFmpeg's palettes know only opaque and clear, so shadows and soft
 * edges get entries of their own: each of a few tints at each of a few opacities.
 */
export async function reduceColours(picture: Picture, limit: ColourLimit, context: SourceContext): Promise<Picture> {
  const layer = (select: string[], colours: number, dithers = false): Promise<Layer> =>
    indexLayer(picture, select, { colours, dithers }, context);
  const opaque = ({ colours }: Layer): Palette => colours.map((colour) => [...colour, 255]);
  const indexed = { ...picture, hasAlpha: false };

  const levelCount = clamp(limit.colours, FEWEST_LEVELS, MOST_LEVELS);
  const softEntries = levelCount * FEWEST_TINTS;
  const levels = picture.hasAlpha && (await layer([...OPACITY_AS_GREY, ...TRANSLUCENT], levelCount));
  if (!levels) {
    const all = await layer([], limit.colours, limit.dithers);
    return { ...indexed, args: all.args, head: '[0:v]', filters: [], palette: opaque(all) };
  }
  const tints = await layer(TRANSLUCENT, Math.floor(softEntries / levels.colours.length));
  const soft = [CLEAR, ...levels.colours.flatMap(([opacity]) => tints.colours.map((tint) => [...tint, opacity]))];
  const solid = await layer(SOLID, Math.min(limit.colours, ENTRIES - soft.length), limit.dithers);
  return {
    ...indexed,
    args: [...levels.args, ...tints.args, ...solid.args],
    head: `[0:v][1:v]lut2='if(eq(x,${OUTSIDE}),0,1+x*${tints.colours.length}+y)'[soft];[soft][2:v]`,
    filters: [`lut2='if(eq(y,${OUTSIDE}),x,${soft.length}+y)'`],
    palette: [...soft, ...opaque(solid)],
  };
}
