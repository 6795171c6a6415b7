/** Puts the picture over a grey from 0, black, to 255, white. */
export const flattenOn = (grey: number): string =>
  `format=rgba,split[under][over];[under]lutrgb=r=${grey}:g=${grey}:b=${grey}:a=255[ground];[ground][over]overlay=format=rgb,format=rgb24`;

/** 16 bits keep the colours of nearly clear pixels. */
export const WEIGHTED_FORMAT = 'gbrap16le';

/** For a file with premultiplied colours. From FFmpeg 8 on, `unpremultiply` acts only on frames marked as such. */
export const DIVIDE_BY_OPACITY =
  'format=gbrap,split[product][factor];[factor]shuffleplanes=3:3:3:3[opacity];' +
  '[product][opacity]blend=c0_mode=divide:c1_mode=divide:c2_mode=divide';

/**
 * Resizes with each colour weighted by its opacity, so that what hides under clear pixels leaves no fringe.
 * Opacity is halved meanwhile: the scaler overshoots at edges, and clipping only the opacity would brighten them.
 */
export const weightedByOpacity = (resize: string[]): string[] => [
  `format=${WEIGHTED_FORMAT}`,
  'lutrgb=a=val/2',
  'premultiply=inplace=1',
  ...resize,
  'unpremultiply=inplace=1',
  'lutrgb=a=val*2.001',
];

/** For filters that drop transparency: it goes round them, through `maskFilters`. */
export const besideAlpha = (filters: string[], maskFilters: string[]): string =>
  `split[tone][alpha];[alpha]alphaextract,${maskFilters.join(',')}[mask];[tone]${filters.join(',')}[toned];[toned][mask]alphamerge`;
