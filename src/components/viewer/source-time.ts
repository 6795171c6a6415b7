import { pictureStartMs, type EditSpec, type SourceMedia } from '@/converter';
import { justBefore, lengthOf, type Span } from '@/hooks/editor/span';

/** The moment of the source that a moment of its result was made from. */
export const sourceMsOf = (resultMs: number, { trimStartMs = 0, speed }: EditSpec): number =>
  trimStartMs + resultMs * speed;

export const resultMsOf = (sourceMs: number, { trimStartMs = 0, speed }: EditSpec): number =>
  (sourceMs - trimStartMs) / speed;

/** A moment within the source's frame that starts nearest to a frame of the result, which is the one it shows. */
export function sourceFrameMsOf(frame: Span, source: SourceMedia, edit: EditSpec): number {
  const startMs = sourceMsOf(frame.start, { ...edit, trimStartMs: pictureStartMs(source, edit) });
  const shorterFrameMs = Math.min(1000 / (source.frameRate ?? 1), lengthOf(frame) * edit.speed);
  return justBefore(startMs + shorterFrameMs / 2);
}
