import { ConversionError, MESSAGES } from '../errors';
import type { RunContext } from '../pipeline';
import type { Size } from '../types';
import { type Encoding, graphArgs, type PictureInput } from './command';

const PATCH = 64;
const [COLUMNS, ROWS] = [16, 8];
const MOSAIC = { width: COLUMNS * PATCH, height: ROWS * PATCH };
const BLOCK = 16;

/** A small picture is encoded whole about as fast as its sample would be. */
export const canSample = ({ width, height }: Size): boolean =>
  width >= MOSAIC.width && height >= MOSAIC.height && width * height >= 2e6;

/** Patches from all over the picture, cut on the block grid that the encoder will use. */
function mosaicFilters({ width, height }: Size): string[] {
  const span = (length: number, cells: number): number => Math.floor(length / cells / BLOCK) * BLOCK * cells;
  return [
    `crop=${span(width, COLUMNS)}:${span(height, ROWS)}:0:0`,
    `untile=${COLUMNS}x${ROWS}`,
    `crop=${PATCH}:${PATCH}:0:0`,
    `tile=${COLUMNS}x${ROWS}`,
  ];
}

/** Predicts the bytes of the whole picture at each quality by encoding a mosaic of it. */
export async function sampleSizes(
  pixels: PictureInput,
  { encoder, size }: Encoding,
  qualities: number[],
  context: RunContext,
): Promise<number[]> {
  const { limits } = context.capabilities;
  const pathFor = (quality: number): string => `${context.dir}/sample-${quality}`;
  const filters = [...mosaicFilters(size), ...(encoder.filters?.(MOSAIC) ?? [])].join(',');
  // One launch writes them all, except where several encoders at once would use up the threads.
  for (const batch of limits.threads ? qualities.map((quality) => [quality]) : [qualities]) {
    const labels = batch.map((quality) => `[q${quality}]`);
    await context.encode([
      ...graphArgs(pixels, [filters, `split=${batch.length}${labels.join('')}`], limits),
      ...batch.flatMap((quality, index) => ['-map', labels[index], ...encoder.args(quality, limits), pathFor(quality)]),
    ]);
  }
  const scale = (size.width * size.height) / (MOSAIC.width * MOSAIC.height);
  return Promise.all(
    qualities.map(async (quality) => {
      const bytes = await context.files.size(pathFor(quality));
      if (!bytes) throw new ConversionError(MESSAGES.damaged);
      return bytes * scale;
    }),
  );
}
