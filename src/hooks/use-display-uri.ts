import { useMemo } from 'react';

import { displayUri, releaseUri } from '@/platform/storage';

import { useAsync, type AsyncState } from './use-async';

/** A URI that players can open until `signal` aborts. */
export async function displayUriUntil(path: string, signal: AbortSignal): Promise<string> {
  const uri = await displayUri(path);
  if (signal.aborted) releaseUri(uri);
  else signal.addEventListener('abort', () => releaseUri(uri));
  return uri;
}

/** A URI that players can open, released when it is no longer shown. */
export const useDisplayUri = (path: string | undefined): AsyncState<string> =>
  useAsync(useMemo(() => (path ? (signal: AbortSignal) => displayUriUntil(path, signal) : undefined), [path]));
