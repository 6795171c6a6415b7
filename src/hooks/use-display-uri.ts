import { useCallback } from 'react';

import { displayUri, releaseUri } from '@/platform/storage';

import { useAsync, type AsyncState } from './use-async';

/** A URI that players can open, released when it is no longer shown. */
export function useDisplayUri(path: string | undefined): AsyncState<string | undefined> {
  const load = useCallback(
    async (signal: AbortSignal) => {
      if (path === undefined) return undefined;
      const uri = await displayUri(path);
      if (signal.aborted) releaseUri(uri);
      else signal.addEventListener('abort', () => releaseUri(uri));
      return uri;
    },
    [path],
  );
  return useAsync(load);
}
