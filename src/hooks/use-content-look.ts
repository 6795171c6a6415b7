import { useMemo } from 'react';

import { needsLook, type ContentLook, type ConversionRequest } from '@/converter';
import { converter } from '@/platform/converter';

import { useAsync } from './use-async';

/** Looks at a video once it has a target size. After a failure the plan does without, and the job names the cause. */
export function useContentLook(request: ConversionRequest): { look?: ContentLook; isLooking: boolean } {
  const { source, edit } = request;
  const isNeeded = needsLook(request);
  const load = useMemo(
    () =>
      isNeeded ? async (signal: AbortSignal) => ({ look: await converter.look(source, edit, signal) }) : undefined,
    [isNeeded, source, edit],
  );
  const { value, error } = useAsync(load);
  return { look: value?.look, isLooking: isNeeded && !value && !error };
}
