import { useCallback, useMemo } from 'react';

import type { SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';
import { useDraft } from '@/stores/draft';

import type { AsyncState } from '../use-async';
import { useAsyncInFocus } from '../use-async-in-focus';
import { lengthOf, type Span } from './span';
import { useSettled } from './use-settled';

export interface Peaks extends Span {
  /** From 0 to 1, which is the loudest moment of the whole track. */
  levels: number[];
}

function useSpanPeaks(source: SourceMedia, span: Span | undefined, count: number): AsyncState<Peaks | undefined> {
  const track = useDraft((draft) => draft.edit.audioTrack);
  return useAsyncInFocus(
    useCallback(
      async (signal: AbortSignal) => {
        if (!span) return undefined;
        const part = { track, range: { startMs: span.start, endMs: span.end } };
        return { ...span, levels: await converter.previews.waveform(source, count, signal, part) };
      },
      [source, track, span, count],
    ),
  );
}

/** The waveform of what the timeline shows. That of the whole track stands in while a zoomed one is read. */
export function usePeaks(
  source: SourceMedia,
  { start, end }: Span,
  durationMs: number,
  count: number,
): AsyncState<Peaks> {
  const whole = useSpanPeaks(
    source,
    useMemo(() => ({ start: 0, end: durationMs }), [durationMs]),
    count,
  );
  const view = useSettled(useMemo(() => ({ start, end }), [start, end]));
  const zoomed = useSpanPeaks(source, view && lengthOf(view) < durationMs ? view : undefined, count);
  if (!whole.value) return { error: whole.error };

  const peaks = zoomed.value?.start === start && zoomed.value.end === end ? zoomed.value : whole.value;
  const loudest = Math.max(...whole.value.levels, ...peaks.levels) || 1;
  return { value: { ...peaks, levels: peaks.levels.map((level) => level / loudest) } };
}
