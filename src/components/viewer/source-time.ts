import type { EditSpec } from '@/converter';

/** The moment of the source that a moment of its result was made from. */
export const sourceMsOf = (resultMs: number, { trimStartMs = 0, speed }: EditSpec): number =>
  trimStartMs + resultMs * speed;

export const resultMsOf = (sourceMs: number, { trimStartMs = 0, speed }: EditSpec): number =>
  (sourceMs - trimStartMs) / speed;
