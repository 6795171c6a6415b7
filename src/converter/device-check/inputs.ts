import { NO_EDITS } from '../model/edit';
import { formatOf } from '../model/formats';
import { newId } from '../model/ids';
import { recipeFor, type Recipe } from '../model/recipe';
import type { SourceMedia } from '../model/source';
import type { VideoCodec } from '../model/types';
import type { CheckContext, Input } from './context';
import { cardGraph, HLG_CARD_COLOURS, toneGraph } from './test-card';

export const PRIVATE_TEXT = 'A private remark';
export const SMALL_VIDEO = { width: 640, height: 360 };
/** The HDR clip is black but for the card, which this cuts out. The odd offsets split its chroma samples. */
export const HDR_CARD_CROP = { x: 321, y: 181, w: 636, h: 356 };

/** Gives an encoder something to spend a target's bytes on. */
const GRAIN = 'noise=c0s=12:c0f=t';
const BT709 = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'];
const HLG = ['-colorspace', 'bt2020nc', '-color_primaries', 'bt2020', '-color_trc', 'arib-std-b67'];
const HLG_FRAMES = 'setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=arib-std-b67';

const lasting = (seconds: number): string => `loop=${30 * seconds - 1}:1,setpts=N/30/TB,fps=30`;

const written =
  (name: string, args: string[]): Input =>
  async ({ dir, encode }) => {
    await encode([...args, `${dir}/${name}`]);
    return `${dir}/${name}`;
  };

const drawn = (name: string, graph: string, codecArgs: string[]): Input =>
  written(name, ['-filter_complex_threads', '1', '-filter_complex', graph, ...codecArgs]);

export async function render(source: SourceMedia, recipe: Recipe, context: CheckContext): Promise<string> {
  const path = `${context.dir}/${newId()}.${formatOf(recipe.format).extension}`;
  await context.converter.render({ source, edit: NO_EDITS, recipe }, path, context.signal);
  return path;
}

const converted =
  (input: Input, recipe: Recipe): Input =>
  async (context) =>
    render(await context.open(input), recipe, context);

export const PHOTO = drawn('photo.jpg', `${cardGraph({ width: 1024, height: 768 }, 'bt601', 'yuvj420p')},${GRAIN}`, [
  '-q:v',
  '2',
]);

export const SOUND = drawn('sound.aiff', toneGraph(10), ['-c:a', 'pcm_s16be']);

export const CLIP = drawn(
  'clip.mkv',
  `${cardGraph(SMALL_VIDEO, 'bt709', 'yuv420p')},${lasting(2)},${GRAIN};${toneGraph(2)}`,
  ['-c:v', 'mpeg4', '-q:v', '3', ...BT709, '-c:a', 'pcm_s16le'],
);

export const HDR_CLIP = drawn(
  'hdr.mkv',
  `${cardGraph(SMALL_VIDEO, 'bt2020', 'yuv420p10le', HLG_CARD_COLOURS)},pad=960:540:320:180,${lasting(1)},${HLG_FRAMES}`,
  ['-c:v', 'ffv1', ...HLG],
);

const LARGE_CLIP = drawn(
  'large.mkv',
  `${cardGraph({ width: 1920, height: 1080 }, 'bt709', 'yuv420p')},${lasting(1.2)}`,
  ['-c:v', 'mpeg4', '-q:v', '3', '-g', '36', ...BT709],
);

/** Takes long enough to convert that it is still running when it is cancelled. */
export const LONG_CLIP: Input = async (context) =>
  written('long.mkv', ['-stream_loop', '49', '-i', (await context.open(LARGE_CLIP)).uri, '-c', 'copy'])(context);

/** In a codec that hardware decodes. Only the device's own encoder can write it. */
export const recordedIn = (videoCodec: VideoCodec): Input => converted(LARGE_CLIP, recipeFor('mp4', { videoCodec }));

export function withPrivateTags(input: Input, format: Recipe['format']): Input {
  const overrides = {
    location: { text: '48.8577, 2.295' },
    comment: { text: PRIVATE_TEXT },
    model: { text: PRIVATE_TEXT },
  };
  return converted(input, recipeFor(format, { tags: { rest: 'keep', overrides } }));
}
