import type { Pipeline } from '../pipeline';
import { planTimed, summaryOf } from './plan';
import { runTimed } from './run';

/** Every video and audio output. */
export const timedPipeline: Pipeline = {
  summarize: (request, capabilities) => summaryOf(planTimed(request, capabilities)),
  run: async (request, context) => runTimed(planTimed(request, context.capabilities), context),
};
