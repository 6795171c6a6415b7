import { clamp } from '@/utils/numbers';

import { lengthOf, middleOf, type Span } from './span';

// A view is the span of the source that the timeline shows.

export const SHORTEST_VIEW_MS = 1000;
/** A kept part under this share of the view is about as narrow as a finger. */
const NARROW_SHARE = 1 / 7;
const MOST_AT_ONCE = 12;

function viewFrom(start: number, length: number, durationMs: number): Span {
  const from = clamp(start, 0, durationMs - length);
  return { start: from, end: from + length };
}

const allowed = (length: number, durationMs: number): number => clamp(length, SHORTEST_VIEW_MS, durationMs);

function centredOn(ms: number, wanted: number, durationMs: number): Span {
  const length = allowed(wanted, durationMs);
  return viewFrom(ms - length / 2, length, durationMs);
}

export const shifted = (view: Span, byMs: number, durationMs: number): Span =>
  viewFrom(view.start + byMs, allowed(lengthOf(view), durationMs), durationMs);

/** Keeps `ms` at its place on screen. */
export function zoomedAround(view: Span, factor: number, ms: number, durationMs: number): Span {
  const length = allowed(lengthOf(view) / factor, durationMs);
  return viewFrom(ms - ((ms - view.start) * length) / lengthOf(view), length, durationMs);
}

export const revealing = (view: Span, ms: number, durationMs: number): Span =>
  ms >= view.start && ms <= view.end ? view : centredOn(ms, lengthOf(view), durationMs);

/** Lets one finger reach any range: a drag that ends at the edge widens the view, and a narrow trim fills it. */
export function afterDrag(view: Span, ms: number, trimmed: Span | undefined, durationMs: number): Span {
  if (ms <= view.start || ms >= view.end) return centredOn(ms, 2 * lengthOf(view), durationMs);
  if (!trimmed || lengthOf(trimmed) > NARROW_SHARE * lengthOf(view)) return view;
  const length = Math.max(3 * lengthOf(trimmed), lengthOf(view) / MOST_AT_ONCE);
  return centredOn(middleOf(trimmed), length, durationMs);
}

/** A dragged time, rounded to the coarsest of 1 s, 0.1 s and 0.01 s that is no more than a few points wide. */
export function roundedForDrag(ms: number, msPerPoint: number): number {
  const step = [1000, 100].find((candidate) => candidate <= 5 * msPerPoint) ?? 10;
  return Math.round(ms / step) * step;
}
