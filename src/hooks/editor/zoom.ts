import type { Rect, Size } from '@/converter';
import { clamp } from '@/utils/numbers';

export interface Point {
  x: number;
  y: number;
}

/** What a pinch, a wheel, a key or a button can ask of a view. Points count from the view's top left. */
export interface ZoomControls {
  /** Keeps `focus` in place, or the middle without one. */
  zoomBy: (factor: number, focus?: Point) => void;
  panBy: (by: Point) => void;
}

/** For one press of a button or key. */
export const ZOOM_STEP = 2;

export interface Zoom {
  /** 1 shows the whole picture. */
  factor: number;
  /** The point in the middle of the room, as shares of the picture's sides. */
  centre: Point;
}

export const NO_ZOOM: Zoom = { factor: 1, centre: { x: 0.5, y: 0.5 } };

export interface Viewport {
  picture: Size;
  room: Size;
  /** Kept free around the picture's edges. */
  margin: number;
}

/** Points for each pixel when the whole picture shows. */
export const fittedScale = ({ picture, room, margin }: Viewport): number =>
  Math.max(0, Math.min((room.width - 2 * margin) / picture.width, (room.height - 2 * margin) / picture.height));

/** Where the picture lies in the room: centred along a side that fits, and never pulled away from an edge. */
export function placeOf({ factor, centre }: Zoom, viewport: Viewport): Rect {
  const { picture, room, margin } = viewport;
  const scale = fittedScale(viewport) * factor;
  const [width, height] = [picture.width * scale, picture.height * scale];
  const offset = (length: number, space: number, share: number): number =>
    length <= space - 2 * margin
      ? (space - length) / 2
      : clamp(space / 2 - share * length, space - margin - length, margin);
  return { x: offset(width, room.width, centre.x), y: offset(height, room.height, centre.y), width, height };
}

export function panned(zoom: Zoom, by: Point, viewport: Viewport): Zoom {
  const { x, y, width, height } = placeOf(zoom, viewport);
  const { room } = viewport;
  return { ...zoom, centre: { x: (room.width / 2 - x - by.x) / width, y: (room.height / 2 - y - by.y) / height } };
}

export function zoomedTo(zoom: Zoom, factor: number, focus: Point | undefined, viewport: Viewport): Zoom {
  const { width, height } = viewport.room;
  const pull = 1 - zoom.factor / factor;
  const by = focus ? { x: (width / 2 - focus.x) * pull, y: (height / 2 - focus.y) * pull } : { x: 0, y: 0 };
  return { ...panned(zoom, by, viewport), factor };
}
