import { useEffect, useRef, useState } from 'react';

import { withPreviewDir } from '@/jobs';

import { displayUriUntil } from '../use-display-uri';

export interface FrameOrder {
  atMs: number;
  /** The key frame before will do. */
  isRough?: boolean;
}

export interface CachedFrame extends FrameOrder {
  /** Unset where it couldn't be made. */
  uri?: string;
}

/** Writes a picture into `dir` and gives its path. */
export type FrameMaker = (order: FrameOrder, dir: string, signal: AbortSignal) => Promise<string>;

const KEPT_FRAMES = 100;

/**
 * Makes the frames that `nextOrder` asks for, one at a time, and gives those made so far, oldest first. A frame under
 * way is finished even if another is wanted by then, so that the picture follows a drag. Without `make` it is stopped.
 */
export function useFrameCache(
  nextOrder: (made: CachedFrame[]) => FrameOrder | undefined,
  make: FrameMaker | undefined,
): CachedFrame[] {
  const [{ made, making }, setState] = useState<{ made: CachedFrame[]; making?: FrameOrder }>({ made: [] });
  const order = make && (making ?? nextOrder(made));
  if (order !== making) setState({ made, making: order });

  const lifetimes = useRef<AbortController[]>([]);
  useEffect(() => {
    const all = lifetimes.current;
    return () => all.forEach((lifetime) => lifetime.abort());
  }, []);

  useEffect(() => {
    if (!making || !make) return;
    const lifetime = new AbortController();
    const { signal } = lifetime;
    const kept = lifetimes.current;
    void withPreviewDir(signal, async (dir) => displayUriUntil(await make(making, dir, signal), signal))
      .catch((error: unknown) => void (signal.aborted || console.info('A frame has no preview', error)))
      .then((uri) => {
        if (signal.aborted) return;
        if (kept.push(lifetime) > KEPT_FRAMES) kept.shift()?.abort();
        setState((last) => ({ made: [...last.made, { ...making, uri }].slice(-KEPT_FRAMES) }));
      });
    return () => {
      if (!kept.includes(lifetime)) lifetime.abort();
    };
  }, [making, make]);

  return made;
}
