import { useCallback } from 'react';

import { ports } from '@/platform/ports';

import { useAsync } from './use-async';

/** True once the file has been looked for and not found. */
export function useFileGone(path: string | undefined): boolean {
  const load = useCallback(async () => path !== undefined && (await ports.files.size(path)) === undefined, [path]);
  return useAsync(load).value === true;
}
