import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { mayHoldImage } from '@/platform/incoming';

/** Checked whenever the screen or the app comes to the front, since copying happens in other apps. */
export function useCanPaste(): boolean {
  const [canPaste, setCanPaste] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const check = (): void => void mayHoldImage().then(setCanPaste, () => setCanPaste(false));
      check();
      const subscription = AppState.addEventListener('change', check);
      return () => subscription.remove();
    }, []),
  );
  return canPaste;
}
