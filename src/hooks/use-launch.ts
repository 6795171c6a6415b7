import { useEffect, useState } from 'react';

import { launch } from '@/stores/launch';

/** True once stored settings and jobs are loaded and old files are swept; nothing may be imported before. */
export function useLaunch(): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    void launch().then(() => setReady(true));
  }, []);
  return isReady;
}
