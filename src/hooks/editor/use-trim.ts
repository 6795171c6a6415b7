import { useState } from 'react';

import { resultDurationMs, type SourceMedia } from '@/converter';
import { useDraft } from '@/stores/draft';

import type { End, Span } from './span';
import { moveEnd, readTimes, spanOf, trimOf, type TrimProblem, type TypedTimes } from './trim';

export interface Trim {
  /** Of the tracks that the result uses, since the sound and the picture can end apart. */
  durationMs: number;
  span: Span;
  /** Text that doesn't count yet. */
  typed: TypedTimes;
  problem?: TrimProblem;
  move: (end: End, toMs: number) => Span;
  type: (end: End, text: string) => void;
  /** Makes the typed times count, and gives the part that is kept. Undefined where they can't. */
  finishTyping: () => Span | undefined;
  discardTyping: () => void;
}

const NOT_TYPING = { typed: {}, isJudged: false };

export function useTrim(source: SourceMedia, onMoved: (span: Span, end: End) => void): Trim {
  const { edit, changeEdit } = useDraft();
  const [{ typed, isJudged }, setTyping] = useState<{ typed: TypedTimes; isJudged: boolean }>(NOT_TYPING);
  const durationMs = resultDurationMs(source, { ...edit, trimStartMs: undefined, trimEndMs: undefined, speed: 1 }) ?? 0;
  const span = spanOf(edit, durationMs);
  const read = readTimes(typed, span, durationMs);
  const isTyping = typed !== NOT_TYPING.typed;

  function keep(kept: Span, end: End): Span {
    setTyping(NOT_TYPING);
    changeEdit(trimOf(kept, durationMs));
    onMoved(kept, end);
    return kept;
  }

  function finishTyping(): Span | undefined {
    if (!read.span) setTyping({ typed, isJudged: true });
    else if (isTyping) keep(read.span, typed.end === undefined ? 'start' : 'end');
    return read.span;
  }

  return {
    durationMs,
    span,
    typed,
    problem: isTyping && !isJudged ? undefined : read.problem,
    move: (end, toMs) => keep(moveEnd(read.span ?? span, end, toMs, durationMs), end),
    type: (end, text) => setTyping({ typed: { ...typed, [end]: text }, isJudged }),
    finishTyping,
    discardTyping: () => setTyping(NOT_TYPING),
  };
}
