import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until `work` settles. The work goes on where the system refuses. */
export function keepingAwake<T>(work: Promise<T>): Promise<T> {
  const tag = `conversion-${holds++}`;
  activateKeepAwakeAsync(tag)
    .then(() => Promise.allSettled([work]))
    .then(() => deactivateKeepAwake(tag))
    .catch((error: unknown) => console.warn('The screen could not be kept awake', error));
  return work;
}
