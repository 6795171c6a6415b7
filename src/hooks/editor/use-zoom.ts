import { useState } from 'react';

import type { Rect, Size } from '@/converter';
import { clamp } from '@/utils/numbers';

import { fittedScale, NO_ZOOM, panned, placeOf, zoomedTo, type ZoomControls } from './zoom';

const LARGEST_PIXEL = 4;
/** Also for an icon, whose pixels are large to begin with. */
const LEAST_RANGE = 4;

export interface PictureZoom extends ZoomControls {
  /** Where to draw the picture in the room. */
  place: Rect;
  /** 1 shows the whole picture. */
  factor: number;
  maxFactor: number;
  reset: () => void;
}

/** Fits a picture into a room, to be zoomed and moved there by a `ZoomArea`, keys or buttons. */
export function useZoom(picture: Size, room: Size, margin = 0): PictureZoom {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const viewport = { picture, room, margin };
  const maxFactor = Math.max(LEAST_RANGE, LARGEST_PIXEL / fittedScale(viewport));
  return {
    place: placeOf(zoom, viewport),
    factor: zoom.factor,
    maxFactor,
    zoomBy: (by, focus) => setZoom((last) => zoomedTo(last, clamp(last.factor * by, 1, maxFactor), focus, viewport)),
    panBy: (by) => setZoom((last) => panned(last, by, viewport)),
    reset: () => setZoom(NO_ZOOM),
  };
}
