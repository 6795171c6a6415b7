import type { Palette } from '../../codecs/picture/png-palette';
import { isSameSize, orientedSize } from '../../model/geometry';
import type { ImageFacts } from '../../model/picture-facts';
import type { Colour, Rect, Size } from '../../model/types';
import { EXACT_SCALER, rescale } from '../video/colour';
import { hdrPhotoFilters } from '../video/frame-colour';
import { hdrPixels } from '../video/tone-map';
import { besideAlpha } from './alpha';
import { convertTo, type PictureInput } from './command';
import { shownSize, type View } from './framing';
import type { Picture } from './picture';

/** A source as its decoder gives it. */
export interface Decoded extends PictureInput, Pick<ImageFacts, 'chromaStep' | 'hasAlpha' | 'hdr'> {
  view: View;
  icc?: Uint8Array;
  palette?: Palette;
}

const BAND_PIXELS = 200_000;

const cropFilter = ({ x, y, width, height }: Rect): string => `crop=${width}:${height}:${x}:${y}:exact=1`;

/** The crop, grown to whole colour samples. */
function enclosing({ frame, crop }: View, step: number): Rect {
  const [x, y] = [crop.x - (crop.x % step), crop.y - (crop.y % step)];
  const end = (start: number, side: keyof Size): number =>
    Math.min(frame[side], step * Math.ceil((start + crop[side]) / step));
  return { x, y, width: end(crop.x, 'width') - x, height: end(crop.y, 'height') - y };
}

/** Scales HDR values as they are, and gives every pixel its own colour sample. */
const resizeHdr = (size: Size): string => rescale(size, hdrPixels(false), hdrPixels(false), EXACT_SCALER);

/** Tone mapping holds a dozen copies of its frame, so it gets the picture in bands. */
function toneMap(colour: Colour, { width, height }: Size): string[] {
  const bands = Math.ceil((width * height) / BAND_PIXELS);
  const band = { width, height: Math.ceil(height / bands) };
  return [
    resizeHdr({ width, height }),
    `pad=${width}:${bands * band.height}`,
    `untile=1x${bands}`,
    ...hdrPhotoFilters({ ...band, colour, pixelFormat: hdrPixels(false).format }),
    `tile=1x${bands}`,
    cropFilter({ x: 0, y: 0, width, height }),
  ];
}

/**
 * What the view shows, in standard brightness. A crop that splits a colour sample waits until every pixel has its own:
 * FFmpeg would shift the colours, or garble those of over 8 bits. `wanted` is the size that the picture will end at.
 */
export function cutOut(decoded: Decoded, wanted: Size): Picture {
  const { view, chromaStep, hdr, ...input } = decoded;
  const { crop, orientation } = view;
  const outer = enclosing(view, chromaStep);
  const inner = cropFilter({ ...crop, x: crop.x - outer.x, y: crop.y - outer.y });
  const cropAfter = (upsample: string[]): string[] =>
    isSameSize(outer, crop) ? [cropFilter(crop)] : [cropFilter(outer), ...upsample, inner];
  const through = (filters: string[], size: Size): Picture => ({
    ...input,
    filters: [...input.filters, ...filters],
    orientation,
    size,
  });
  if (!hdr) return through(cropAfter(convertTo(outer, input.hasAlpha ? 'gbrap' : 'yuvj444p')), shownSize(view));

  // Tone mapping is slow, so it gets the fewest pixels.
  const unturned = orientedSize(wanted, orientation);
  const colours = [...cropAfter([resizeHdr(outer)]), ...toneMap(hdr, unturned)];
  return through(
    input.hasAlpha ? [besideAlpha(colours, [cropFilter(crop), ...convertTo(unturned, 'gray')])] : colours,
    wanted,
  );
}
