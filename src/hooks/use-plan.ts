import { useEffect, useEffectEvent, useState } from 'react';

import {
  prepare,
  sampleTaskFor,
  type Capabilities,
  type ContentSample,
  type ConversionRequest,
  type Prepared,
} from '@/converter';
import { converter } from '@/platform/converter';

/**
 * Prepares at once, and again when the content has been sampled. `isDraft` holds while the sample could still change
 * what is written. After a failed sample the plan does without, and the job names the cause.
 */
export function usePlan(
  { source, edit, recipe }: ConversionRequest,
  capabilities: Capabilities,
): Prepared & { isDraft: boolean } {
  const [taken, setTaken] = useState<{ key: string; sample?: ContentSample }>();
  const draft = prepare(source, edit, recipe, { capabilities });
  const task = draft.plan && sampleTaskFor(draft.plan);
  const key = task?.key;

  const take = useEffectEvent((signal: AbortSignal) => draft.plan && converter.sample(draft.plan, signal));
  useEffect(() => {
    if (key === undefined) return;
    const controller = new AbortController();
    const settle = (sample?: ContentSample): void => void (controller.signal.aborted || setTaken({ key, sample }));
    take(controller.signal)?.then(settle, () => settle());
    return () => controller.abort();
  }, [key]);

  if (!task || taken?.key !== task.key) return { ...draft, isDraft: task?.shapesOutput ?? false };
  return { ...prepare(source, edit, recipe, { capabilities, sample: taken.sample }), isDraft: false };
}
