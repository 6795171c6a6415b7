/** A stretch of the source, in milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export type End = keyof Span;

export const ENDS: End[] = ['start', 'end'];

const INSTANT_MS = 0.01;

export const lengthOf = ({ start, end }: Span): number => end - start;

export const middleOf = ({ start, end }: Span): number => (start + end) / 2;

export const holds = ({ start, end }: Span, ms: number): boolean => ms >= start && ms < end;

export const justBefore = (ms: number): number => ms - INSTANT_MS;

/** The moment at which the first or the last frame of a span is on screen. */
export const momentAt = (span: Span, end: End): number => (end === 'start' ? span.start : justBefore(span.end));
