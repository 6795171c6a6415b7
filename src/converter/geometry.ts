import { ConversionError } from './errors';
import type { EditSpec, Size } from './types';

const ROTATION_FILTERS = { 0: [], 90: ['transpose=clock'], 180: ['hflip', 'vflip'], 270: ['transpose=cclock'] };

export const rotatedSize = ({ width, height }: Size, rotation: EditSpec['rotation']): Size =>
  rotation % 180 ? { width: height, height: width } : { width, height };

/** The size and FFmpeg filters of an upright picture after the user's rotation, then crop. */
export function planFraming(upright: Size, { rotation, crop }: EditSpec): { size: Size; filters: string[] } {
  const rotated = rotatedSize(upright, rotation);
  const filters: string[] = [...ROTATION_FILTERS[rotation]];
  if (!crop) return { size: rotated, filters };

  const [x, y] = [Math.round(crop.x), Math.round(crop.y)];
  const width = Math.min(Math.round(crop.w), rotated.width - x);
  const height = Math.min(Math.round(crop.h), rotated.height - y);
  if (width < 1 || height < 1) throw new ConversionError('The crop lies outside the picture.');
  if (width < rotated.width || height < rotated.height) filters.push(`crop=${width}:${height}:${x}:${y}:exact=1`);
  return { size: { width, height }, filters };
}

export const scaleSize = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.round(width * factor)),
  height: Math.max(1, Math.round(height * factor)),
});

/** Keeps the aspect ratio and never enlarges. */
export const fitWithin = (size: Size, bounds: Partial<Size>): Size =>
  scaleSize(size, Math.min(1, (bounds.width ?? Infinity) / size.width, (bounds.height ?? Infinity) / size.height));

export const evenSize = ({ width, height }: Size): Size => ({
  width: Math.max(2, width - (width % 2)),
  height: Math.max(2, height - (height % 2)),
});

/** The user chose no resolution, so a target may lower it. */
export const isAutoSize = ({ width, height }: Partial<Size>): boolean => width === undefined && height === undefined;
