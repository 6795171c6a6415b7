import { useEffect, useRef, useState } from 'react';

import { checkDevice, CHECKS, failedChecks, type CheckProgress } from '@/converter';
import { deviceNotes } from '@/platform/converter';
import { signalOutcome } from '@/platform/haptics';
import { keepingAwake } from '@/platform/keep-awake';
import { ports } from '@/platform/ports';

import { useAction } from './use-action';

export interface DeviceCheck extends CheckProgress {
  isRunning: boolean;
  /** The label of the check that is under way. */
  runningCheck?: string;
  /** Why the check itself couldn't run. */
  error?: string;
  start(): void;
  cancel(): void;
}

const NOT_STARTED: CheckProgress = { results: {}, fraction: 0 };

/** Leaving the screen cancels the check. */
export function useDeviceCheck(): DeviceCheck {
  const action = useAction();
  const [progress, setProgress] = useState(NOT_STARTED);
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  async function check(): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setProgress(NOT_STARTED);
    const results = await keepingAwake(checkDevice(ports, deviceNotes, setProgress, signal));
    if (!signal.aborted) signalOutcome(failedChecks(results).length > 0 ? 'error' : 'success');
  }

  return {
    ...progress,
    isRunning: action.busy,
    runningCheck: action.busy ? CHECKS.find(({ label }) => !progress.results[label])?.label : undefined,
    error: action.error,
    start: () => action.run(check),
    cancel: () => controller.current?.abort(),
  };
}
