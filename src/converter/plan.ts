import { ConversionError } from './errors';
import { formatOf } from './formats';
import { imagePipeline } from './image';
import { withKeptTags } from './metadata/kept';
import type { Capabilities, Pipeline } from './pipeline';
import { timedPipeline } from './timed';
import type { ConversionRequest, PlanSummary } from './types';
import { requestProblem } from './validate';

export const pipelineFor = ({ output }: ConversionRequest): Pipeline =>
  formatOf(output.format).kind === 'image' ? imagePipeline : timedPipeline;

/** Says what a conversion will do, or throws a ConversionError that says why it can't. Pure. */
export function summarize(request: ConversionRequest, capabilities: Capabilities): PlanSummary {
  const problem = requestProblem(request, capabilities);
  if (problem) throw new ConversionError(problem);
  return pipelineFor(request).summarize(withKeptTags(request), capabilities);
}
