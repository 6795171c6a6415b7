import type { Capabilities } from '@/converter';
import { converter } from '@/platform/converter';

import { useAsync } from './use-async';

const load = (): Promise<Capabilities> => converter.capabilities();

/** What this device can encode. Both fields are undefined while the trial encodes run. */
export function useCapabilities(): { capabilities?: Capabilities; error?: string } {
  const { value, error } = useAsync(load);
  return { capabilities: value, error };
}
