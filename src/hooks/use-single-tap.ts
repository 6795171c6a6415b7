import { createContext, use } from 'react';

/** In a browser, a key press comes as the bare DOM event, or as a click at 0, 0. */
export interface PressEvent {
  nativeEvent?: { pageX?: number; pageY?: number };
  currentTarget?: unknown;
}

/** False for the second half of a double tap. `TapGuard` provides it. */
export const AdmitTapContext = createContext<(event: PressEvent) => boolean>(() => true);

/** A press handler that makes one action of a double tap, whatever comes to lie under the finger. */
export function useSingleTap(onPress?: () => void): (event: PressEvent) => void {
  const admit = use(AdmitTapContext);
  return (event) => {
    if (admit(event)) onPress?.();
  };
}
