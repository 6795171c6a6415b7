import type { Plan } from '../plan/prepare';
import { footageTask } from './footage-sample';
import { pictureTask } from './picture-sample';
import type { SampleTask } from './sampler';

/** What is worth measuring for a plan that was prepared without a sample. */
export const sampleTaskFor = (draft: Plan): SampleTask | undefined =>
  draft.kind === 'picture' ? pictureTask(draft) : footageTask(draft);
