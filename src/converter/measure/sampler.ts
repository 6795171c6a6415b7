import type { SourceContext } from '../engine/context';
import type { ContentSample } from '../model/samples';

/** A measurement that would improve a plan made without it. */
export interface SampleTask {
  /** Tasks with the same key have the same answer. */
  key: string;
  /** The answer changes what is written, and not just the estimate or the advice. */
  shapesOutput: boolean;
  take(context: SourceContext): Promise<ContentSample>;
}
