import { useCallback } from 'react';

import type { Capabilities, OutputKind } from '@/converter';
import { converter } from '@/platform/converter';

import { useAsync } from './use-async';

/** What this device can encode, of one kind or of all. Both fields are undefined while the trial encodes run. */
export function useCapabilities(kind?: OutputKind): { capabilities?: Capabilities; error?: string } {
  const { value, error } = useAsync(useCallback(() => converter.capabilities(kind), [kind]));
  return { capabilities: value, error };
}
