import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAsync, type AsyncState } from './use-async';

/** `useAsync` for slow work: it stops under another screen, to leave that one the engine, and keeps a finished answer. */
export function useAsyncInFocus<T>(load: (signal: AbortSignal) => Promise<T>): AsyncState<T> {
  const [known, setKnown] = useState<{ load: typeof load; value: T }>();
  const loadAndKeep = useCallback(
    async (signal: AbortSignal) => {
      const value = await load(signal);
      if (!signal.aborted) setKnown({ load, value });
    },
    [load],
  );
  const answer = known?.load === load ? known : undefined;
  const isFocused = useIsFocused();
  return { value: answer?.value, error: useAsync(isFocused && !answer ? loadAndKeep : undefined).error };
}
