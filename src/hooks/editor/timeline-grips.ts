import type { Size } from '@/converter';
import { MIN_TARGET } from '@/theme';

import { ENDS, lengthOf, type End, type Span } from './span';
import { roundedForDrag } from './timeline-view';
import type { Drag } from './use-drag';
import type { Marker, Timeline } from './use-timeline';
import type { Point } from './zoom';

// Where times lie on the timeline, in points.

/** Above the strip, for the playhead's label. */
export const RULER_HEIGHT = 30;
/** Most of a trim handle's touch area lies outside the kept part, so that both can be caught on a short trim. */
export const TRACK_INSET = 32;

export interface Ruler extends Size {
  msPerPoint: number;
  xOf: (ms: number) => number;
  msAt: (x: number) => number;
}

export function rulerFor(view: Span, { width, height }: Size): Ruler {
  const msPerPoint = lengthOf(view) / (width - 2 * TRACK_INSET);
  return {
    width,
    height,
    msPerPoint,
    xOf: (ms) => TRACK_INSET + (ms - view.start) / msPerPoint,
    msAt: (x) => view.start + (x - TRACK_INSET) * msPerPoint,
  };
}

/** The left edge of the touch area of a trim handle at `x`. */
export const handleLeft = (end: End, x: number): number =>
  end === 'start' ? x - TRACK_INSET : x + TRACK_INSET - MIN_TARGET;

function markerAt({ x, y }: Point, { trim, canTrim }: Timeline, { xOf }: Ruler): Marker {
  const [toStart, toEnd] = ENDS.map((end) => Math.abs(handleLeft(end, xOf(trim.span[end])) + MIN_TARGET / 2 - x));
  if (!canTrim || y < RULER_HEIGHT || Math.min(toStart, toEnd) > MIN_TARGET / 2) return 'playhead';
  return toStart < toEnd ? 'start' : 'end';
}

/** A finger takes a trim handle or the playhead's label, and anywhere else calls the playhead to it. */
export function grabMarker(at: Point, timeline: Timeline, ruler: Ruler): Drag {
  const { msPerPoint, xOf, msAt } = ruler;
  const marker = markerAt(at, timeline, ruler);
  const heldMs = timeline.timeOf(marker);
  const isOnLabel = at.y < RULER_HEIGHT && Math.abs(xOf(heldMs) - at.x) < TRACK_INSET;
  const fromMs = marker !== 'playhead' || isOnLabel ? heldMs : Math.round(msAt(at.x));
  const timeAfter = ({ x }: Point): number => (x ? roundedForDrag(fromMs + x * msPerPoint, msPerPoint) : fromMs);
  return { move: (by) => timeline.drag(marker, timeAfter(by)), drop: (by) => timeline.drop(marker, timeAfter(by)) };
}
