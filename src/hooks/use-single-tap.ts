import { createContext, use } from 'react';
import type { GestureResponderEvent } from 'react-native';

type PressHandler = (event: GestureResponderEvent) => void;

/** False for the second half of a double tap. `TapGuard` provides it. */
export const AdmitTapContext = createContext<(event: GestureResponderEvent) => boolean>(() => true);

/** A press handler that makes one action of a double tap, whatever comes to lie under the finger. */
export function useSingleTap(onPress?: PressHandler): PressHandler {
  const admit = use(AdmitTapContext);
  return (event) => {
    if (admit(event)) onPress?.(event);
  };
}
