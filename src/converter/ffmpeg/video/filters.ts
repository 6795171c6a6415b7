import type { EditSpec } from '../../model/edit';
import { evenSize, framingOf, isSameSize, orientedSize, shortSideOf, type Framing } from '../../model/geometry';
import type { Size } from '../../model/types';
import { hasAlpha, isHdr, type VideoPicture } from '../../model/video-facts';
import { orientationFilters } from '../picture/framing';
import { decodedPixels, EXACT_SCALER, rescale, standardPixels, type Pixels } from './colour';
import { storedFraming } from './stored-framing';
import { hdrPixels, toneMapFilters } from './tone-map';

export interface WantedPicture {
  edit?: Pick<EditSpec, 'rotation' | 'crop'>;
  /** By default, what the edit leaves. YUV needs even sides. */
  size?: Size;
  /** Only gbrap keeps transparency; the others are flattened on white. */
  pixelFormat: 'yuv420p' | 'nv12' | 'gbrp' | 'gbrap';
}

const FLATTEN_ON_WHITE =
  'format=rgba,split[under][over];[under]lutrgb=r=255:g=255:b=255:a=255[white];[white][over]overlay=format=rgb';

/** Lanczos keeps the most detail, but on 10-bit or 4K frames it would cost a phone more than it gives. */
function videoScaler(track: VideoPicture, from: Size, to: Size): string {
  if (shortSideOf(from) > 1440) return from.width >= 2 * to.width ? 'area' : 'bicubic';
  return isHdr(track) ? 'bicubic' : 'lanczos';
}

/** Where the only change of size is to even sides, the odd edge is cut: scaling by one pixel would blur every other. */
function withoutOddEdge(framing: Framing, size: Size): Framing {
  const losesEdge =
    !isSameSize(size, framing.size) && isSameSize(size, evenSize(framing.size)) && shortSideOf(framing.size) > 1;
  return losesEdge ? { ...framing, size, crop: { x: 0, y: 0, ...framing.crop, ...size } } : framing;
}

/** Scales whole frames to `size`. One whose shape is not that of the first is fitted inside, between black bars. */
function fitFrames(track: VideoPicture, size: Size, from: Pixels, to: Pixels, scaler: string): string[] {
  const { stored, aperture = stored } = track;
  const aspect = ((orientedSize(track, track.orientation).width / aperture.width) * stored.width) / stored.height;
  const widening = `if(eq(iw,${stored.width})*eq(ih,${stored.height}),1,dar/${aspect})`;
  const side = (pixels: number, share: string): string => `'${pixels}-2*round(${pixels / 2}*max(0,1-${share}))'`;
  const fitted = { width: side(size.width, widening), height: side(size.height, `1/${widening}`) };
  return [rescale(fitted, from, to, scaler), `pad=${size.width}:${size.height}:-1:-1:eval=frame`];
}

/** These need every frame, so they go before any filter that drops some. */
export const deinterlaceFilters = ({ interlaced }: VideoPicture): string[] =>
  interlaced ? ['bwdif=mode=send_frame'] : [];

/**
 * Makes the picture that a player would show, edited and in standard colours, from a track that was opened with
 * `videoInputOptions`. It crops and shrinks first, so that tone mapping and turning meet the fewest pixels.
 */
export function pictureFilters(track: VideoPicture, wanted: WantedPicture): string[] {
  const framing = framingOf(track, wanted.edit ?? { rotation: 0 });
  const uprightSize = wanted.size ?? framing.size;
  const { crop, orientation } = storedFraming(track, withoutOddEdge(framing, uprightSize));
  const size = orientedSize(uprightSize, orientation);
  const kept = crop ?? track.stored;

  const output = standardPixels(wanted.pixelFormat);
  const isVideo = output.yuv !== undefined;
  const scaler = isVideo ? videoScaler(track, kept, size) : EXACT_SCALER;
  const decoded = isHdr(track) ? hdrPixels(true) : decodedPixels(track);
  const scaled = isHdr(track) ? hdrPixels(isVideo) : output;
  const finish = [
    ...(isHdr(track) ? [...toneMapFilters(track, size, isVideo), rescale(size, scaled, output, scaler)] : []),
    ...orientationFilters(orientation),
    'setsar=1',
    'sidedata=mode=delete:type=DISPLAYMATRIX',
  ];
  const usesAlpha = hasAlpha(track) && !isHdr(track);
  if (!crop && !usesAlpha) return [...fitFrames(track, size, decoded, scaled, scaler), ...finish];

  // Subsampled frames can only be cut at even pixels.
  const subsampled = isVideo && [kept, track.stored].flatMap(Object.values).every((pixels) => pixels % 2 === 0);
  const rgb: Pixels = { format: usesAlpha ? 'gbrap' : 'gbrp' };
  const yuv = isHdr(track) ? hdrPixels(subsampled) : { ...decoded, format: subsampled ? 'yuv420p' : 'yuv444p' };
  const working = scaled.yuv && decoded.yuv && !usesAlpha ? yuv : rgb;
  const resize = rescale(size, working, scaled, scaler);
  return [
    ...fitFrames(track, track.stored, decoded, working, working.yuv ? 'bilinear' : EXACT_SCALER),
    ...(crop ? [`crop=${crop.width}:${crop.height}:${crop.x}:${crop.y}`] : []),
    ...(usesAlpha ? aroundAlpha(resize, wanted, !isSameSize(kept, size)) : [resize]),
    ...finish,
  ];
}

/** The colour under clear pixels, mostly black, must not bleed into their neighbours. */
function aroundAlpha(resize: string, wanted: WantedPicture, changesSize: boolean): string[] {
  if (!hasAlpha(wanted)) return [FLATTEN_ON_WHITE, resize];
  return changesSize ? ['premultiply=inplace=1', resize, 'unpremultiply=inplace=1'] : [];
}
