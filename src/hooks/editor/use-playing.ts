import { useEffect, useEffectEvent, useRef } from 'react';

import type { Span } from './span';

const TICK_MS = 25;

/** What a player is told, and tells. Times are those of its own file. */
export interface Playing {
  /** Paused without one. */
  span?: Span;
  onTime: (ms: number) => void;
  onEnd: () => void;
}

interface Player {
  currentTime: number;
  pause: () => void;
}

/** Plays a span on a video or sound player, which have no way to stop at a time by themselves. */
export function usePlaying(player: Player, playFrom: (ms: number) => void, { span, onTime, onEnd }: Playing): void {
  const { start, end } = span ?? {};
  const begin = useEffectEvent(playFrom);
  const report = useEffectEvent((ms: number, isOver: boolean) => (isOver ? onEnd() : onTime(ms)));

  // Not in the clean-up below: by the time of an unmount's, a phone has released the player.
  const isPlaying = useRef(false);
  useEffect(() => {
    if (isPlaying.current && start === undefined) player.pause();
    isPlaying.current = start !== undefined;
  }, [player, start]);

  useEffect(() => {
    if (start === undefined || end === undefined) return;
    // Until its seek is done, a phone's player still reports this.
    const formerMs = player.currentTime * 1000;
    begin(start);
    const timer = setInterval(() => {
      const ms = player.currentTime * 1000;
      if (ms !== formerMs) report(ms, ms + TICK_MS >= end);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [player, start, end]);
}
