import { mean } from '../../utils/numbers';
import type { SourceContext } from '../engine/context';
import { readWhole } from '../engine/read-whole';
import { branchingCommand, rawOutput } from '../ffmpeg/picture/command';
import type { Picture } from '../ffmpeg/picture/picture';
import { areaOf, shortSideOf } from '../model/geometry';
import type { PictureContent } from '../model/picture-facts';
import type { SourceMedia } from '../model/source';
import { uprightSizeOf } from '../plan/picture/source-pixels';

/** No screen has more pixels on its short side. */
const SCREEN_SHORT_SIDE = 2400;
/** A PNG of text or flat graphics spends far less on a pixel. */
const PHOTO_PNG_BYTES = 0.9;

/** Steps in brightness, as the Sobel filter measures them. */
const [FLAT_STEP, EDGE_STEP] = [2, 120];
const CELLS = { width: 8, height: 8 };
const LEAST_FLAT = 0.4;
/** A clear sky is flat too, but what isn't flat in a photo is mostly soft. */
const LEAST_EDGES_AMONG_REST = 0.1;
const MOST_SHADED = 0.15;

/** False where the file alone shows that it is a photo, which spares a decode. */
export function mayBeGraphic(source: SourceMedia): boolean {
  const size = uprightSizeOf(source);
  if (source.format === 'png') return source.sizeBytes < PHOTO_PNG_BYTES * areaOf(size);
  if (source.format === 'tiff' || source.format === 'bmp') return true;
  return !source.metadata.make && shortSideOf(size) <= SCREEN_SHORT_SIDE;
}

/** Text and flat graphics are areas of one colour with hard edges between them. */
export async function measureContent(picture: Picture, context: SourceContext): Promise<PictureContent> {
  const path = `${context.dir}/content.raw`;
  const share = (test: string): string =>
    `lut=c0='255*${test}',scale=${CELLS.width}:${CELLS.height}:flags=area,format=gray`;
  const shares = `split[a][b];[a]${share(`lte(val,${FLAT_STEP})`)}[flat];[b]${share(`gte(val,${EDGE_STEP})`)}[edges];[flat][edges]vstack`;
  const filters = ['format=gray', 'sobel', shares];
  await context.encode(branchingCommand(picture, { filters, output: rawOutput(path) }, context.capabilities.limits));

  const cells = [...(await readWhole(path, context))];
  const [flat, edges] = [cells.slice(0, areaOf(CELLS)), cells.slice(areaOf(CELLS))].map((values) => mean(values) / 255);
  if (flat < LEAST_FLAT || edges < LEAST_EDGES_AMONG_REST * (1 - flat)) return 'photo';
  return 1 - flat - edges > MOST_SHADED ? 'mixed' : 'flat';
}
