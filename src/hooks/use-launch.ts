import { useEffect, useState } from 'react';

import { launch } from '@/jobs';
import { prepareForOffline } from '@/platform/offline';

type LaunchState = 'loading' | 'openElsewhere' | 'ready';

/** Ready once stored settings and jobs are loaded and old files are swept; nothing may be imported before. */
export function useLaunch(): LaunchState {
  const [state, setState] = useState<LaunchState>('loading');
  useEffect(() => {
    void launch(() => setState('openElsewhere')).then(() => setState('ready'));
  }, []);
  useEffect(() => {
    if (state === 'ready')
      prepareForOffline().catch((error: unknown) => console.warn('Not ready for offline use', error));
  }, [state]);
  return state;
}
