import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** For an action that leaves the screen: further taps are ignored until the screen is shown again. */
export function useOncePerVisit(action: () => void): () => void {
  const used = useRef(false);
  useFocusEffect(
    useCallback(() => {
      used.current = false;
    }, []),
  );
  return () => {
    if (used.current) return;
    used.current = true;
    action();
  };
}
