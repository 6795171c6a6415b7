import { MIN_TRIM_MS, type EditSpec } from '@/converter';
import { clamp } from '@/utils/numbers';

import { lengthOf, type End, type Span } from './span';
import { formatTime, parseTime } from './time-text';

export type TypedTimes = Partial<Record<End, string>>;

export interface TrimProblem {
  end: End;
  message: string;
}

type ReadTimes = { span: Span; problem?: undefined } | { span?: undefined; problem: TrimProblem };

/** Lengths are shown rounded, so an end typed this little too late means the file's end. */
const ROUNDING_MS = 500;

/** The part that is kept. */
export const spanOf = ({ trimStartMs = 0, trimEndMs = Infinity }: EditSpec, durationMs: number): Span => ({
  start: Math.min(trimStartMs, durationMs),
  end: Math.min(trimEndMs, durationMs),
});

/** An end left at its limit is no edit, so the stream can still be copied. */
export const trimOf = ({ start, end }: Span, durationMs: number): Partial<EditSpec> => ({
  trimStartMs: start > 0 ? start : undefined,
  trimEndMs: end < durationMs ? end : undefined,
});

/** Moves one end, stopping at the file's edge and short of the other end. */
export const moveEnd = (span: Span, end: End, toMs: number, durationMs: number): Span =>
  end === 'start'
    ? { ...span, start: Math.max(0, Math.min(toMs, span.end - MIN_TRIM_MS)) }
    : { ...span, end: clamp(toMs, span.start + MIN_TRIM_MS, durationMs) };

/** The two times count together, so that a later range can be typed start first. Nothing is bent to fit. */
export function readTimes(typed: TypedTimes, kept: Span, durationMs: number): ReadTimes {
  const refuse = (end: End, message: string): ReadTimes => ({ problem: { end, message } });
  const start = typed.start === undefined ? kept.start : parseTime(typed.start);
  const end = typed.end === undefined ? kept.end : parseTime(typed.end);
  if (start === undefined) return refuse('start', 'Enter a start time, such as 5 or 1:05.3.');
  if (end === undefined) return refuse('end', 'Enter an end time, such as 5 or 1:05.3.');
  if (start >= durationMs) return refuse('start', `The start must be before ${formatTime(durationMs)}.`);
  if (end > durationMs + ROUNDING_MS) return refuse('end', `The end can’t be after ${formatTime(durationMs)}.`);

  const span = { start, end: Math.min(end, durationMs) };
  if (lengthOf(span) >= Math.min(MIN_TRIM_MS, durationMs)) return { span };
  const rule = `The end must be at least ${MIN_TRIM_MS / 1000} s after the start.`;
  return refuse(typed.end === undefined ? 'start' : 'end', rule);
}
