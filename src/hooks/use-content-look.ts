import { useMemo } from 'react';

import { needsLook, NO_EDITS, type ContentLook, type ConversionRequest } from '@/converter';
import { converter } from '@/platform/converter';

import { useAsync } from './use-async';

/** Looks at a video once it has a target size. After a failure the plan does without, and the job names the cause. */
export function useContentLook(request: ConversionRequest): { look?: ContentLook; isLooking: boolean } {
  // The request and its edit can be new at each render, so only the trim is depended on.
  const { source } = request;
  const { trimStartMs, trimEndMs } = request.edit;
  const isNeeded = needsLook(request);
  const load = useMemo(
    () =>
      isNeeded
        ? async (signal: AbortSignal) => ({
            look: await converter.look(source, { ...NO_EDITS, trimStartMs, trimEndMs }, signal),
          })
        : undefined,
    [isNeeded, source, trimStartMs, trimEndMs],
  );
  const { value, error } = useAsync(load);
  return { look: value?.look, isLooking: isNeeded && !value && !error };
}
