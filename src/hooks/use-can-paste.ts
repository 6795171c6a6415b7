import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { mayHoldImage } from '@/platform/incoming';

// Android hides the clipboard until the window has focus, which is after the app turns active.
const RETURN_EVENT = Platform.OS === 'android' ? 'focus' : 'change';

/** Checked whenever the screen or the app comes to the front, since copying happens in other apps. */
export function useCanPaste(): boolean {
  const [canPaste, setCanPaste] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const check = (): void => void mayHoldImage().then(setCanPaste, () => setCanPaste(false));
      check();
      const subscription = AppState.addEventListener(RETURN_EVENT, check);
      return () => subscription.remove();
    }, []),
  );
  return canPaste;
}
