import type { Size } from '../../model/types';
import { isHdr, type FrameCoding } from '../../model/video-facts';

/** A pixel format, and for YUV how its values are read, in the words of the `scale` filter. */
export interface Pixels {
  format: string;
  yuv?: { matrix: string; range: 'tv' | 'pc' };
}

const SCALE_MATRICES: Record<string, string> = {
  bt709: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  smpte240m: 'smpte240m',
  fcc: 'fcc',
  bt2020nc: 'bt2020',
  bt2020c: 'bt2020',
};

export const EXACT_SCALER = 'lanczos+accurate_rnd+full_chroma_int';

const isRgb = (format: string): boolean => /rgb|bgr|gbr|pal8/.test(format);

/** RGB, or the YUV that every video is written in. */
export const standardPixels = (format: string): Pixels =>
  isRgb(format) ? { format } : { format, yuv: { matrix: 'bt709', range: 'tv' } };

export function decodedPixels(frame: FrameCoding): Pixels {
  const { pixelFormat: format, colour } = frame;
  if (isRgb(format) || colour.matrix === 'gbr') return { format };
  // Players take untagged video for BT.709 from HD sizes up.
  const assumed = isHdr(frame) ? 'bt2020' : Math.max(frame.width, frame.height) >= 1280 ? 'bt709' : 'bt601';
  const range = colour.range === 'pc' || format.startsWith('yuvj') ? 'pc' : 'tv';
  return { format, yuv: { matrix: SCALE_MATRICES[colour.matrix ?? ''] ?? assumed, range } };
}

/**
 * Resizes and converts. A side may be an expression. Both ends are always spelled out, since the phone build loses
 * track of them, writes wrong colours and exits 0.
 */
export function rescale(
  { width, height }: Record<keyof Size, number | string>,
  from: Pixels | undefined,
  to: Pixels,
  flags = 'bicubic',
): string {
  const end = (side: string, yuv: Pixels['yuv']): string =>
    yuv ? `:${side}_color_matrix=${yuv.matrix}:${side}_range=${yuv.range}` : '';
  const follows = typeof width === 'string' ? ':eval=frame' : '';
  return `scale=${width}:${height}${follows}:flags=${flags}${end('in', from?.yuv)}${end('out', to.yuv)},format=${to.format}`;
}

/** Readies a picture that a filter drew for an encoder. */
export const colourEnding = (size: Size, pixelFormat: string): string =>
  rescale(size, undefined, standardPixels(pixelFormat));
