import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { MIN_TRIM_MS } from '@/converter';

import { holds, momentAt, type Span } from './span';

interface Position {
  ms: number;
  /** What is being played, from where it began. */
  playing?: Span;
  /** For the player to start, or for a render. */
  isWaiting?: boolean;
  /** Why the last Play stopped. */
  error?: string;
}

export interface Playhead extends Position {
  /** Also pauses. */
  moveTo: (ms: number) => void;
  /** Goes on from the playhead where some of `kept` lies ahead of it, and otherwise starts again. */
  play: (kept: Span) => void;
  pause: () => void;
  /** For the player. */
  advance: (ms: number) => void;
  wait: () => void;
  finish: () => void;
  fail: (error: string) => void;
}

export function usePlayhead(initialMs: number): Playhead {
  const [position, setPosition] = useState<Position>({ ms: initialMs });
  const pause = useCallback(() => setPosition(({ ms }) => ({ ms })), []);

  useFocusEffect(
    useCallback(() => {
      const leaving = AppState.addEventListener('change', pause);
      return () => {
        leaving.remove();
        pause();
      };
    }, [pause]),
  );

  return {
    ...position,
    pause,
    moveTo: (ms) => setPosition({ ms }),
    play: ({ start, end }) =>
      setPosition(({ ms }) => {
        const from = holds({ start, end: end - MIN_TRIM_MS }, ms) ? Math.floor(ms) : start;
        return { ms: from, playing: { start: from, end }, isWaiting: true };
      }),
    advance: (ms) =>
      setPosition((last) => (last.playing && holds(last.playing, ms) ? { ms, playing: last.playing } : last)),
    wait: () => setPosition((last) => ({ ...last, isWaiting: last.playing !== undefined })),
    finish: () => setPosition((last) => (last.playing ? { ms: momentAt(last.playing, 'end') } : last)),
    fail: (error) => setPosition(({ ms }) => ({ ms, error })),
  };
}
