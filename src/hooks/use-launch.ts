import { useEffect, useState } from 'react';

import { launch } from '@/jobs/launch';

type LaunchState = 'loading' | 'openElsewhere' | 'ready';

/** Ready once stored settings and jobs are loaded and old files are swept; nothing may be imported before. */
export function useLaunch(): LaunchState {
  const [state, setState] = useState<LaunchState>('loading');
  useEffect(() => {
    void launch(() => setState('openElsewhere')).then(() => setState('ready'));
  }, []);
  return state;
}
