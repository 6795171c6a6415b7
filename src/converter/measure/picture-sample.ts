import type { PicturePlan } from '../plan/picture/picture-plan';
import type { SampleTask } from './sampler';

/** A picture's estimate goes by what its own file spends. */
export const pictureTask = (_draft: PicturePlan): SampleTask | undefined => undefined;
