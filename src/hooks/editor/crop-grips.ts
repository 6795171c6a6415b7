import type { Rect, Size } from '@/converter';
import { MIN_TARGET } from '@/theme';
import { clamp } from '@/utils/numbers';

import { dragCrop, type Crop, type Grip } from './crop';
import { ratioOf } from './crop-shapes';
import type { Drag } from './use-drag';
import { CROP_MARGIN, type Framing } from './use-framing';
import type { Point } from './zoom';

// Where the crop lies on the stage, in points.

export const pointsPerPixel = ({ zoom, picture }: Framing): number => zoom.place.width / picture.width;

export function boxOnStage(framing: Framing, { x, y, w, h }: Crop = framing.crop): Rect {
  const { place } = framing.zoom;
  const scale = pointsPerPixel(framing);
  return { x: place.x + x * scale, y: place.y + y * scale, width: w * scale, height: h * scale };
}

export function visiblePart({ x, y, width, height }: Rect, room: Size): Rect {
  const [left, right] = [x, x + width].map((at) => clamp(at, 0, room.width));
  const [top, bottom] = [y, y + height].map((at) => clamp(at, 0, room.height));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** A side's grip is in the middle of what shows of it, so that it stays in reach when the corners are zoomed away. */
export function gripPoint(grip: Grip, box: Rect, room: Size): Point {
  const [across, down] = [grip.x, grip.y].map((side) => (side ? box : visiblePart(box, room)));
  return { x: across.x + (across.width * (1 + grip.x)) / 2, y: down.y + (down.height * (1 + grip.y)) / 2 };
}

export function movedCrop(framing: Framing, grip: Grip, by: Point): Crop {
  const { crop, picture, shape } = framing;
  const scale = pointsPerPixel(framing);
  const rules = { picture, ratio: ratioOf(shape, picture), minSide: MIN_TARGET / scale };
  return dragCrop(crop, grip, { x: by.x / scale, y: by.y / scale }, rules);
}

/** Undefined outside the box. The middle third of a small box is left for moving it. */
function sideAt(at: number, start: number, length: number): Grip['x'] | undefined {
  const inward = Math.min(CROP_MARGIN, length / 3);
  if (at < start - CROP_MARGIN || at > start + length + CROP_MARGIN) return undefined;
  return at < start + inward ? -1 : at > start + length - inward ? 1 : 0;
}

/** A finger takes a corner, a side or the box. It moves the view from outside the box, or where that overflows the stage. */
export function grabCrop(at: Point, framing: Framing): Drag {
  const { crop, room, zoom, setCrop } = framing;
  const box = boxOnStage(framing);
  const [x, y] = [sideAt(at.x, box.x, box.width), sideAt(at.y, box.y, box.height)];
  const overflows = box.width > room.width || box.height > room.height;
  if (x !== undefined && y !== undefined && (x || y || !overflows)) {
    return { move: (by) => setCrop(by.x || by.y ? movedCrop(framing, { x, y }, by) : crop) };
  }
  let last = { x: 0, y: 0 };
  return {
    move(by) {
      zoom.panBy({ x: by.x - last.x, y: by.y - last.y });
      last = by;
    },
  };
}
