import { holds, justBefore, type Span } from './span';

/** When the frame that is on screen at a moment starts and ends, in the whole milliseconds that a trim counts. */
export type FrameFinder = (ms: number) => Span;

/** The true starts of the frames in a span, in order. */
export interface FrameList extends Span {
  starts: number[];
}

/** A half goes down, since the converter too takes a cut at 500 ms for the frame that starts at 500.5. */
const wholeMs = (ms: number): number => Math.floor(ms + 0.499);

export function steadyFrameAt(ms: number, { startMs, frameRate }: { startMs: number; frameRate: number }): Span {
  const startOf = (index: number): number => wholeMs(startMs + (1000 * index) / frameRate);
  const nearest = Math.round(((ms - startMs) * frameRate) / 1000);
  const index = startOf(nearest) > ms ? nearest - 1 : nearest;
  return { start: startOf(index), end: startOf(index + 1) };
}

export function listedFrameAt(ms: number, list: FrameList): Span | undefined {
  const index = list.starts.findLastIndex((start) => wholeMs(start) <= ms);
  if (index < 0 || !holds(list, ms)) return undefined;
  return { start: wholeMs(list.starts[index]), end: wholeMs(list.starts[index + 1] ?? list.end) };
}

/** The frame that is `steps` away from the one on screen at `ms`. */
export function frameAfter(ms: number, steps: number, frameAt: FrameFinder): Span {
  let frame = frameAt(ms);
  for (let left = Math.abs(steps); left > 0; left--) frame = frameAt(steps > 0 ? frame.end : justBefore(frame.start));
  return frame;
}
