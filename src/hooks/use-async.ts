import { useEffect, useState } from 'react';

import { messageFor } from '@/converter';

/** Both are undefined while the answer is awaited. */
export interface AsyncState<T> {
  value?: T;
  error?: string;
}

/** Runs `load` whenever its identity changes, so memoize it. A change or an unmount aborts the last run. */
export function useAsync<T>(load: ((signal: AbortSignal) => Promise<T>) | undefined): AsyncState<T> {
  const [settled, setSettled] = useState<{ load: typeof load; state: AsyncState<T> }>();

  useEffect(() => {
    const controller = new AbortController();
    const settle = (state: AsyncState<T>): void => {
      if (!controller.signal.aborted) setSettled({ load, state });
    };
    load?.(controller.signal).then(
      (value) => settle({ value }),
      (error: unknown) => settle({ error: messageFor(error) }),
    );
    return () => controller.abort();
  }, [load]);

  return settled && settled.load === load ? settled.state : {};
}
