import type { Palette } from '../../codecs/picture/png-palette';
import { isSameSize, orientedSize } from '../../model/geometry';
import type { ImageFacts } from '../../model/picture-facts';
import type { Colour, Rect, Size } from '../../model/types';
import { hdrPhotoFilters } from '../video/frame-colour';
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

const cropFilter = ({ x, y, width, height }: Rect): string => `crop=${width}:${height}:${x}:${y}:exact=1`;

/** The crop, grown to whole colour samples. */
function enclosing({ frame, crop }: View, step: number): Rect {
  const [x, y] = [crop.x - (crop.x % step), crop.y - (crop.y % step)];
  const end = (start: number, side: keyof Size): number =>
    Math.min(frame[side], step * Math.ceil((start + crop[side]) / step));
  return { x, y, width: end(crop.x, 'width') - x, height: end(crop.y, 'height') - y };
}

function toneMap(colour: Colour, size: Size, hasAlpha: boolean): string[] {
  const { width, height } = size;
  const filters = hdrPhotoFilters({ width, height, colour, pixelFormat: 'yuv420p10le' });
  return hasAlpha ? [besideAlpha(filters, convertTo(size, 'gray'))] : filters;
}

/**
 * What the view shows, in standard brightness. A crop that splits a colour sample waits until every pixel has its own:
 * FFmpeg would shift the colours, or garble those of over 8 bits. `wanted` is the size that the picture will end at.
 */
export function cutOut(decoded: Decoded, wanted: Size): Picture {
  const { view, chromaStep, hdr, ...input } = decoded;
  const { crop, orientation } = view;
  const outer = enclosing(view, chromaStep);
  const splitsSamples = !isSameSize(outer, crop);
  const filters = [...input.filters, cropFilter(outer)];
  // Tone mapping is slow, so it gets the fewest pixels.
  const scalesFirst = hdr && !splitsSamples;

  if (hdr) filters.push(...toneMap(hdr, scalesFirst ? orientedSize(wanted, orientation) : outer, input.hasAlpha));
  else if (splitsSamples) filters.push(...convertTo(outer, input.hasAlpha ? 'gbrap' : 'yuvj444p'));
  if (splitsSamples) filters.push(cropFilter({ ...crop, x: crop.x - outer.x, y: crop.y - outer.y }));
  return { ...input, filters, orientation, size: scalesFirst ? wanted : shownSize(view) };
}
