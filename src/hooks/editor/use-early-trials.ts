import { useEffect } from 'react';

import type { OutputKind } from '@/converter';
import { converter } from '@/platform/converter';

/** Runs the trial encodes that Output settings needs while the user edits. A failure is left for that screen to meet. */
export function useEarlyTrials(kind: OutputKind | undefined): void {
  useEffect(() => {
    if (kind) void Promise.allSettled([converter.capabilities(kind)]);
  }, [kind]);
}
