import { useState } from 'react';

import { messageFor } from '@/converter';
import { signalOutcome } from '@/platform/haptics';

interface Action {
  busy: boolean;
  error?: string;
  run(work: () => Promise<void>): void;
}

/** Runs what a tap asked for, and keeps its failure as a sentence to show. */
export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false });
  return {
    ...state,
    run(work) {
      setState({ busy: true });
      work().then(
        () => setState({ busy: false }),
        (error: unknown) => {
          signalOutcome('error');
          setState({ busy: false, error: messageFor(error) });
        },
      );
    },
  };
}
