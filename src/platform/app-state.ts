import { AppState } from 'react-native';

interface ForegroundWatch {
  /** Whether the app was in the background at any time before `stop`. */
  wasLeft(): boolean;
  stop(): void;
  /** Resolves once the app is in front, or when `signal` aborts. */
  regained(signal: AbortSignal): Promise<void>;
}

const inBackground = (): boolean => AppState.currentState === 'background';

function regained(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (inBackground() && !signal.aborted) return;
      subscription.remove();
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
  return { wasLeft: () => left, stop: () => subscription.remove(), regained };
}
