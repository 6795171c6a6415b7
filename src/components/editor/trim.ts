import { MIN_TRIM_MS, type EditSpec } from '@/converter';
import { clamp } from '@/utils/numbers';
import { parseDecimal } from '@/utils/units';

export const TRIM_STEP_MS = 100;

export type End = 'start' | 'end';

/** The part that is kept, in milliseconds of the source. */
export type Span = Record<End, number>;

export const spanOf = ({ trimStartMs = 0, trimEndMs }: EditSpec, durationMs: number): Span => ({
  start: trimStartMs,
  end: trimEndMs ?? durationMs,
});

/** An end left at its limit is no edit, so the stream can still be copied. */
export const trimOf = ({ start, end }: Span, durationMs: number): Partial<EditSpec> => ({
  trimStartMs: start > 0 ? start : undefined,
  trimEndMs: end < durationMs ? end : undefined,
});

export const toStep = (ms: number): number => Math.round(ms / TRIM_STEP_MS) * TRIM_STEP_MS;

/** Moves one end to a whole step, stopping at the file's edge and short of the other end. */
export function moveEnd(span: Span, end: End, toMs: number, durationMs: number): Span {
  if (end === 'start') return { ...span, start: clamp(toStep(toMs), 0, span.end - MIN_TRIM_MS) };
  const isAtEdge = toStep(toMs) >= toStep(durationMs);
  return { ...span, end: isAtEdge ? durationMs : clamp(toStep(toMs), span.start + MIN_TRIM_MS, durationMs) };
}

/** "1:05.3": a trim needs tenths at any length. */
export function formatTime(ms: number): string {
  const tenths = Math.round(ms / 100);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, '0')}`;
}

/** Reads "65.3", "1:05.3" and "1:01:05". */
export function parseTime(text: string): number | undefined {
  const parts = text.split(':').map((part) => parseDecimal(part) ?? NaN);
  const seconds = parts.reduce((total, part) => total * 60 + part);
  return parts.length > 3 || Number.isNaN(seconds) ? undefined : Math.round(seconds * 1000);
}
