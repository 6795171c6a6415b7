import type { Framing } from '../../model/geometry';

const FILTERS: Record<number, string[]> = {
  2: ['hflip'],
  3: ['hflip', 'vflip'],
  4: ['vflip'],
  5: ['transpose=cclock_flip'],
  6: ['transpose=clock'],
  7: ['transpose=clock_flip'],
  8: ['transpose=cclock'],
};

/** The filters that turn a picture with this EXIF orientation upright. */
export const orientationFilters = (orientation: number): string[] => FILTERS[orientation] ?? [];

const ROTATIONS = { 0: 1, 90: 6, 180: 3, 270: 8 };

/** The user's rotation, then crop, of an upright picture. */
export const framingFilters = ({ rotation, crop }: Framing): string[] => [
  ...orientationFilters(ROTATIONS[rotation]),
  ...(crop ? [`crop=${crop.width}:${crop.height}:${crop.x}:${crop.y}:exact=1`] : []),
];
