import { AppState } from 'react-native';

interface ForegroundWatch {
  /** Whether the app was in the background at any time before `stop`. */
  wasLeft(): boolean;
  stop(): void;
}

export const inBackground = (): boolean => AppState.currentState === 'background';

/** Resolves once the app is in front, or when `signal` aborts. */
export function untilForeground(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (inBackground() && !signal.aborted) return;
      subscription.remove();
      signal.removeEventListener('abort', check);
      resolve();
    };
    const subscription = AppState.addEventListener('change', check);
    signal.addEventListener('abort', check);
    check();
  });
}

export function watchForeground(): ForegroundWatch {
  let left = inBackground();
  const subscription = AppState.addEventListener('change', (state) => {
    left ||= state === 'background';
  });
  return { wasLeft: () => left, stop: () => subscription.remove() };
}
