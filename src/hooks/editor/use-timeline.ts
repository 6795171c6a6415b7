import { useState } from 'react';

import { outputKindOf, type SourceMedia } from '@/converter';
import { useDraft } from '@/stores/draft';
import { clamp } from '@/utils/numbers';

import { frameAfter } from './frames';
import { justBefore, lengthOf, momentAt, type End, type Span } from './span';
import { afterDrag, revealing, shifted, SHORTEST_VIEW_MS, zoomedAround } from './timeline-view';
import { useFrameFinder } from './use-frame-finder';
import { usePlayhead, type Playhead } from './use-playhead';
import { useTrim, type Trim } from './use-trim';

/** What can be moved along the timeline. */
export type Marker = End | 'playhead';

export interface TimelineView extends Span {
  factor: number;
  maxFactor: number;
  /** Around the playhead, unless a time is given. */
  zoomBy: (factor: number, aroundMs?: number) => void;
  shift: (byMs: number) => void;
  reveal: (ms: number) => void;
}

export interface Timeline {
  trim: Trim;
  /** False while one frame of a GIF is being chosen. */
  canTrim: boolean;
  playhead: Playhead;
  /** The frame under the playhead. */
  frame: Span;
  view: TimelineView;
  isDragging: boolean;
  timeOf: (marker: Marker) => number;
  step: (marker: Marker, frames: number) => void;
  move: (marker: Marker, toMs: number) => void;
  drag: (marker: Marker, toMs: number) => void;
  drop: (marker: Marker, atMs: number) => void;
  /** Makes the frame on the stage the first or the last one. */
  cutAtPlayhead: (end: End) => void;
  togglePlay: () => void;
}

export function useTimeline(source: SourceMedia): Timeline {
  const edit = useDraft((draft) => draft.edit);
  const isSound = outputKindOf(source, edit) === 'audio';
  const canTrim = edit.gifMode !== 'still';
  const playhead = usePlayhead(edit.stillFrameMs ?? edit.trimStartMs ?? 0);
  const trim = useTrim(source, (span, end) => playhead.moveTo(momentAt(span, end)));
  const { durationMs } = trim;
  const whole = { start: 0, end: durationMs };
  const inFile = (ms: number): number => clamp(ms, 0, justBefore(durationMs));
  const ms = inFile(playhead.ms);
  const frameAt = useFrameFinder(source, ms, isSound);
  const { startMs = 0, endMs = durationMs } = source.tracks?.video ?? {};

  const [isDragging, setDragging] = useState(false);
  const [view, setView] = useState(whole);
  const [followed, setFollowed] = useState({ ms, durationMs });
  if (!isDragging && (followed.ms !== ms || followed.durationMs !== durationMs)) {
    setFollowed({ ms, durationMs });
    setView(lengthOf(view) < followed.durationMs ? revealing(shifted(view, 0, durationMs), ms, durationMs) : whole);
  }

  const timeOf = (marker: Marker): number => (marker === 'playhead' ? ms : trim.span[marker]);
  const move = (marker: Marker, toMs: number): Span | undefined =>
    marker === 'playhead' ? void playhead.moveTo(inFile(toMs)) : trim.move(marker, toMs);

  return {
    trim,
    canTrim,
    playhead: { ...playhead, ms },
    frame: frameAt(clamp(ms, startMs, endMs - 1)),
    view: {
      ...view,
      factor: durationMs / lengthOf(view),
      maxFactor: durationMs / SHORTEST_VIEW_MS,
      zoomBy: (factor, aroundMs = ms) => setView((last) => zoomedAround(last, factor, aroundMs, durationMs)),
      shift: (byMs) => setView((last) => shifted(last, byMs, durationMs)),
      reveal: (atMs) => setView((last) => revealing(last, atMs, durationMs)),
    },
    isDragging,
    timeOf,
    move,
    step(marker, frames) {
      const { start, end } = frameAfter(marker === 'playhead' ? ms : momentAt(trim.span, marker), frames, frameAt);
      move(marker, marker === 'end' ? end : start);
    },
    drag(marker, toMs) {
      setDragging(true);
      move(marker, toMs);
    },
    drop(marker, atMs) {
      const trimmed = move(marker, atMs);
      const restsAt = trimmed && marker !== 'playhead' ? trimmed[marker] : atMs;
      setDragging(false);
      setView((last) => afterDrag(last, restsAt, trimmed, durationMs));
    },
    cutAtPlayhead: (end) => trim.move(end, isSound ? Math.round(ms) : frameAt(ms)[end]),
    togglePlay() {
      if (playhead.playing) return playhead.pause();
      const kept = canTrim ? trim.finishTyping() : whole;
      if (kept) playhead.play(kept);
    },
  };
}
