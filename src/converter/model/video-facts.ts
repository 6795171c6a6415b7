import type { Colour, Rect, Size } from './types';

/** How a decoded frame's values are to be read. */
export interface FrameCoding extends Size {
  pixelFormat: string;
  colour: Colour;
}

/** The part of a stored frame that its container says to show, and the width of a pixel over its height. */
export interface StatedAperture {
  area: Rect;
  pixelAspect: number;
}

/** The size is as displayed: the aperture, upright, with square pixels. */
export interface VideoPicture extends FrameCoding {
  /** The size at which the first frames decode. Later ones may differ. */
  stored: Size;
  /** The part of the stored frame that players show; unset for all of it. */
  aperture?: Rect;
  /** How players turn and mirror the stored frame, numbered 1 to 8 as in EXIF. */
  orientation: number;
  interlaced: boolean;
  anamorphic: boolean;
  /** Has an alpha channel that isn't known to be unused. */
  transparent: boolean;
  /** Marked as 360° video. */
  spherical: boolean;
}

export const isHdr = ({ colour }: Pick<FrameCoding, 'colour'>): boolean =>
  /^(smpte2084|arib-std-b67)$/.test(colour.transfer ?? '');

export const hasAlpha = ({ pixelFormat }: Pick<FrameCoding, 'pixelFormat'>): boolean =>
  /^(yuva|gbrap|ya|pal8)|rgba|bgra|argb|abgr/.test(pixelFormat);
