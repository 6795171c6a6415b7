import { holds, justBefore, type Span } from './span';

/** When the frame that is on screen at a moment starts and ends. */
export type FrameFinder = (ms: number) => Span;

/** The true starts of the frames in a span, in order. */
export interface FrameList extends Span {
  starts: number[];
}

/** Keeps a time that floating point put just off a whole number on the right side of it. */
const SLACK = 1e-6;

export function steadyFrameAt(ms: number, { startMs, frameRate }: { startMs: number; frameRate: number }): Span {
  const frameMs = 1000 / frameRate;
  const start = startMs + Math.floor((ms - startMs) / frameMs + SLACK) * frameMs;
  return { start, end: start + frameMs };
}

export function listedFrameAt(ms: number, list: FrameList): Span | undefined {
  const index = list.starts.findLastIndex((start) => start <= ms + SLACK);
  if (index < 0 || !holds(list, ms)) return undefined;
  return { start: list.starts[index], end: list.starts[index + 1] ?? list.end };
}

function frameAfter(ms: number, steps: number, frameAt: FrameFinder): Span {
  let frame = frameAt(ms);
  for (let left = Math.abs(steps); left > 0; left--) frame = frameAt(steps > 0 ? frame.end : justBefore(frame.start));
  return frame;
}

/** A trim counts whole milliseconds, and these keep the frame and neither of its neighbours. */
export const wholeMsOf = ({ start, end }: Span): Span => ({
  start: Math.ceil(start - SLACK),
  end: Math.floor(end + SLACK),
});

/** The start of the frame that is `steps` away. */
export const stepStart = (ms: number, steps: number, frameAt: FrameFinder): number =>
  wholeMsOf(frameAfter(ms, steps, frameAt)).start;

/** The end of a trim that keeps `steps` more frames. */
export const stepEnd = (ms: number, steps: number, frameAt: FrameFinder): number =>
  wholeMsOf(frameAfter(justBefore(ms), steps, frameAt)).end;
