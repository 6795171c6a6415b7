import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// One tag, taken in turn: Android can't release a tag while the app has no window, and a stray one would never go.
const TAG = 'conversion';
let lastTurn = Promise.resolve();

/** Keeps the screen on until `work` settles. The work goes on where the system refuses. */
export function keepingAwake<T>(work: Promise<T>): Promise<T> {
  lastTurn = lastTurn
    .then(() => activateKeepAwakeAsync(TAG))
    .then(() => Promise.allSettled([work]))
    .then(() => deactivateKeepAwake(TAG))
    .catch((error: unknown) => console.warn('The screen could not be kept awake', error));
  return work;
}
