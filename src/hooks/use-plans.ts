import { useIsFocused } from 'expo-router';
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

/** Lets a screen slide in, and a number be typed whole, before the engine starts. */
const SETTLE_MS = 250;

export type Forecast = Prepared & {
  /** The sample that the plan still awaits. With `shapesOutput`, it could change more than the estimate. */
  awaited?: { key: string; shapesOutput: boolean };
};

/** A sample that failed is listed without a value: the plan does without, and the job names the cause. */
type Samples = Map<string, ContentSample | undefined>;

function forecast({ source, edit, recipe }: ConversionRequest, capabilities: Capabilities, samples: Samples): Forecast {
  const draft = prepare(source, edit, recipe, { capabilities });
  const task = draft.plan && sampleTaskFor(draft.plan);
  if (!task || !samples.has(task.key)) return { ...draft, awaited: task };
  return prepare(source, edit, recipe, { capabilities, sample: samples.get(task.key) });
}

/** Prepares each request at once, and again when its content has been sampled: one at a time, in their order. */
export function usePlans(requests: ConversionRequest[], capabilities: Capabilities): Forecast[] {
  const [samples, setSamples] = useState<Samples>(new Map());
  const forecasts = requests.map((request) => forecast(request, capabilities, samples));
  const next = forecasts.find(({ awaited }) => awaited);
  const key = useIsFocused() ? next?.awaited?.key : undefined;

  const take = useEffectEvent((signal: AbortSignal) => next?.plan && converter.sample(next.plan, signal));
  useEffect(() => {
    if (key === undefined) return;
    const controller = new AbortController();
    const settle = (sample?: ContentSample): void => {
      if (!controller.signal.aborted) setSamples((known) => new Map(known).set(key, sample));
    };
    const timer = setTimeout(() => take(controller.signal)?.then(settle, () => settle()), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [key]);

  return forecasts;
}
