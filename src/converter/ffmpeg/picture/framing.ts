import type { Transform } from '../../containers/heif/picture';
import { orientedSize, rotatedSize, type Framing } from '../../model/geometry';
import type { Rect, Size } from '../../model/types';

/** Any run of crops, turns and mirrorings, as one crop of the decoded frame and then one EXIF orientation. */
export interface View {
  frame: Size;
  crop: Rect;
  orientation: number;
}

/** For orientations 1 to 8. The flips come after the transposition. */
const TURNS = [
  { transposes: false, flipsX: false, flipsY: false, filters: [] },
  { transposes: false, flipsX: true, flipsY: false, filters: ['hflip'] },
  { transposes: false, flipsX: true, flipsY: true, filters: ['vflip', 'hflip'] },
  { transposes: false, flipsX: false, flipsY: true, filters: ['vflip', 'copy'] },
  { transposes: true, flipsX: false, flipsY: false, filters: ['transpose=cclock_flip'] },
  { transposes: true, flipsX: true, flipsY: false, filters: ['transpose=clock'] },
  { transposes: true, flipsX: true, flipsY: true, filters: ['transpose=clock_flip'] },
  { transposes: true, flipsX: false, flipsY: true, filters: ['transpose=cclock'] },
];
const ROTATIONS = { 0: 1, 90: 6, 180: 3, 270: 8 };

export const orientationFilters = (orientation: number): string[] => TURNS[orientation - 1].filters;

export const wholeView = (frame: Size, orientation = 1): View => ({
  frame,
  crop: { x: 0, y: 0, ...frame },
  orientation,
});

export const shownSize = ({ crop, orientation }: View): Size => orientedSize(crop, orientation);

function turn(view: View, orientation: number): View {
  const [first, second] = [TURNS[view.orientation - 1], TURNS[orientation - 1]];
  const [x, y] = second.transposes ? [first.flipsY, first.flipsX] : [first.flipsX, first.flipsY];
  const both = TURNS.findIndex(
    ({ transposes, flipsX, flipsY }) =>
      transposes === (first.transposes !== second.transposes) &&
      flipsX === (x !== second.flipsX) &&
      flipsY === (y !== second.flipsY),
  );
  return { ...view, orientation: both + 1 };
}

function narrow(view: View, crop: Rect): View {
  const { transposes, flipsX, flipsY } = TURNS[view.orientation - 1];
  const { width, height } = shownSize(view);
  const across = flipsX ? width - crop.x - crop.width : crop.x;
  const down = flipsY ? height - crop.y - crop.height : crop.y;
  const [x, y] = transposes ? [down, across] : [across, down];
  return { ...view, crop: { x: view.crop.x + x, y: view.crop.y + y, ...orientedSize(crop, view.orientation) } };
}

export const transformed = (view: View, transform: Transform): View =>
  'crop' in transform ? narrow(view, transform.crop) : turn(view, transform.orientation);

/** Adds the user's edits. They count pixels of `upright`, which a reduced decode or a scan's tall pixels don't match. */
export function framed(view: View, { rotation, crop }: Framing, upright: Size): View {
  const rotated = turn(view, ROTATIONS[rotation]);
  if (!crop) return rotated;
  const [decoded, edited] = [shownSize(rotated), rotatedSize(upright, rotation)];
  const span = (start: number, side: keyof Size): number[] => {
    const factor = decoded[side] / edited[side];
    const first = Math.min(decoded[side] - 1, Math.round(start * factor));
    return [first, Math.max(1, Math.round((start + crop[side]) * factor) - first)];
  };
  const [[x, width], [y, height]] = [span(crop.x, 'width'), span(crop.y, 'height')];
  return narrow(rotated, { x, y, width, height });
}
