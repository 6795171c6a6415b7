import type { Encoding, ImageEncoder } from '../../codecs/picture/encoder';
import { convertTo } from '../../ffmpeg/picture/command';
import { scaleSize } from '../../model/geometry';
import type { Size } from '../../model/types';

/** Whole blocks at each sampled scale. Wide, because JPEG predicts each block from the one on its left. */
const PATCH = { width: 128, height: 64 };
const BLOCK = 16;
/** Patches are at least this many of their own widths apart. */
const MIN_SPACING = 1.5;
/** Rows and columns are staggered by multiples of this, so that the patches don't all meet one edge or stripe. */
const GOLDEN_SHARE = 0.618;

/** Patches from all over a picture, whose encoded size predicts that of the whole. */
export interface Mosaic {
  /** Turn the picture into a frame for each patch. */
  cut: string[];
  /** Turn those frames into one picture for the encoder, as if the original had been scaled. */
  join(scale: number): string[];
  /** The bytes of the whole picture, given those of its mosaic. */
  extrapolate(bytes: number, scale: number): number;
}

/** Makes a frame of each patch. `x` and `y` are expressions of its number, `n`. */
export const patchFrames = (count: number, { width, height }: Size, x: string, y: string): string[] => [
  `loop=${count}:1`,
  `trim=end_frame=${count}`,
  `crop=${width}:${height}:${x}:${y}:exact=1`,
];

/** Takes off what seams of this total length cost. Between patches of one flat colour, that is nothing. */
export const withoutSeams = (bytes: number, length: number, { search }: ImageEncoder): number =>
  Math.max(bytes / 2, bytes - length * (search?.seamBytes ?? 0));

/** Undefined for a picture so small that it is encoded whole about as fast. */
export function planMosaic({ size, encoder, pixelFormat }: Encoding, patches: number): Mosaic | undefined {
  const area = size.width * size.height;
  const spacing = Math.max(MIN_SPACING, Math.sqrt(area / (patches * PATCH.width * PATCH.height)));
  const [columns, rows] = [size.width / PATCH.width, size.height / PATCH.height].map((n) => Math.round(n / spacing));
  if (Math.min(columns, rows) < 4) return undefined;
  const count = columns * rows;

  /** Somewhere in the patch's cell, on the block grid that the encoder will use. */
  const position = (cell: string, across: string, cellSize: number, patch: number): string =>
    `'${BLOCK}*floor((${cell}*${cellSize}+mod(0.5+${across}*${GOLDEN_SHARE},1)*${cellSize - patch + BLOCK})/${BLOCK})'`;
  const [column, row] = [`mod(n,${columns})`, `floor(n/${columns})`];
  const x = position(column, row, size.width / columns, PATCH.width);
  const y = position(row, column, size.height / rows, PATCH.height);
  return {
    cut: patchFrames(count, PATCH, x, y),
    join(scale) {
      const patch = scaleSize(PATCH, scale);
      const whole = { width: patch.width * columns, height: patch.height * rows };
      // Each patch is scaled by itself, or its neighbours would bleed into it.
      const scaling = scale < 1 ? convertTo(patch, pixelFormat, 1) : [];
      return [...scaling, `tile=${columns}x${rows}`, `format=${pixelFormat}`, ...(encoder.filters?.(whole) ?? [])];
    },
    extrapolate(bytes, scale) {
      const seams = count * (PATCH.width + PATCH.height) * scale;
      return (withoutSeams(bytes, seams, encoder) * area) / (count * PATCH.width * PATCH.height);
    },
  };
}
