import type { EditSpec, VideoTrack } from '@/converter';
import { steadyFrameAt } from '@/hooks/editor/frames';
import { justBefore, lengthOf, type Span } from '@/hooks/editor/span';

/** The moment of the source that a moment of its result was made from. */
export const sourceMsOf = (resultMs: number, { trimStartMs = 0, speed }: EditSpec): number =>
  trimStartMs + resultMs * speed;

export const resultMsOf = (sourceMs: number, { trimStartMs = 0, speed }: EditSpec): number =>
  (sourceMs - trimStartMs) / speed;

/** A cut begins with the whole frame that it falls in, and each frame of the result is the source's nearest. */
export function sourceFrameMsOf(frame: Span, track: VideoTrack | undefined, edit: EditSpec): number {
  if (!track) return sourceMsOf(frame.start, edit);
  const first = steadyFrameAt(edit.trimStartMs ?? 0, track);
  const reachMs = Math.min(lengthOf(first), lengthOf(frame) * edit.speed) / 2;
  return Math.max(0, justBefore(sourceMsOf(frame.start, { ...edit, trimStartMs: first.start }) + reachMs));
}
