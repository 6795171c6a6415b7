import { readWhole } from '../engine/read-whole';
import { recipeFor } from '../model/recipe';
import type { SourceMedia } from '../model/source';
import type { CheckContext } from './context';
import { render } from './inputs';
import { CARD_COLOURS, TONE_HZ, TONE_PEAK } from './test-card';

const COLOUR_SLACK = 10;
const PEAK_SLACK = 0.1;
const LEVELS_PER_SECOND = 20;
/** Codecs blur the start, and the tone fades at the end. */
const EDGE_LEVELS = 6;

/** FFmpeg boils a file down to a few bytes, since Hermes is too slow to go through pixels or samples. */
async function summaryOf(path: string, outputArgs: string[], context: CheckContext): Promise<Uint8Array> {
  const summary = `${context.dir}/summary.raw`;
  await context.encode(['-filter_threads', '1', '-i', path, ...outputArgs, summary]);
  return readWhole(summary, context);
}

/** Looks at each quarter of every frame, since hardware can spoil just the first. */
export async function problemWithCard(output: SourceMedia, context: CheckContext): Promise<string | undefined> {
  // FFmpeg can't open a HEIC by itself.
  const path = output.format === 'heic' ? await render(output, recipeFor('tiff'), context) : output.uri;
  const matrix = output.kind === 'video' ? 'bt709' : 'bt601';
  const quarters = `scale=32:32:flags=area:in_color_matrix=${matrix},format=gbrp,scale=2:2:flags=area,format=gbrp`;
  const seen = await summaryOf(path, ['-vf', quarters, '-pix_fmt', 'rgb24', '-f', 'rawvideo'], context);
  const wanted = CARD_COLOURS.flat();
  const wrongAt = seen.findIndex((value, at) => Math.abs(value - wanted[at % wanted.length]) > COLOUR_SLACK);
  if (wrongAt < 0) return undefined;
  const pixel = Math.floor(wrongAt / 3);
  const [got, right] = [seen.subarray(3 * pixel, 3 * pixel + 3), CARD_COLOURS[pixel % 4]].map((rgb) => rgb.join(', '));
  return `Frame ${Math.floor(pixel / 4) + 1} shows the colour ${got} where ${right} belongs.`;
}

export async function problemWithTone(output: SourceMedia, context: CheckContext): Promise<string | undefined> {
  if (!output.hasAudio) return 'It has no sound.';
  // A rectified sine averages 2/π of its peak.
  const peaks = `pan=mono|c0=c0,aresample=4000,bandpass=${TONE_HZ},aeval=abs(val(0))*PI/2,aresample=${LEVELS_PER_SECOND}`;
  const levels = await summaryOf(output.uri, ['-af', peaks, '-f', 's8'], context);
  const isRight = (level: number): boolean => Math.abs(level / 128 - TONE_PEAK) <= PEAK_SLACK;
  return levels.subarray(EDGE_LEVELS, -EDGE_LEVELS).every(isRight) ? undefined : 'Its sound has the wrong level.';
}
