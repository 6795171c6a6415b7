import type { Colour, Size } from './types';

/** How a decoded frame's values are to be read. */
export interface FrameCoding extends Size {
  pixelFormat: string;
  colour: Colour;
}

/** The size is as displayed: upright, with square pixels. */
export interface VideoPicture extends FrameCoding {
  interlaced: boolean;
  anamorphic: boolean;
  /** Stored turned or mirrored, with a matrix that players apply. */
  turned: boolean;
}

export const isHdr = ({ colour }: Pick<FrameCoding, 'colour'>): boolean =>
  /^(smpte2084|arib-std-b67)$/.test(colour.transfer ?? '');
