import type { ContentSample } from '../model/samples';
import type { Plan } from '../plan/prepare';
import { footageTask } from './footage-sample';
import { gifTask } from './gif-sample';
import { pictureTask } from './picture-sample';
import type { SampleTask } from './sampler';
import { soundTask } from './sound-sample';

function together(candidates: (SampleTask | undefined)[]): SampleTask | undefined {
  const tasks = candidates.filter((task) => task !== undefined);
  if (tasks.length === 0) return undefined;
  return {
    key: tasks.map(({ key }) => key).join(),
    shapesOutput: tasks.some(({ shapesOutput }) => shapesOutput),
    async take(context) {
      const sample: ContentSample = {};
      for (const task of tasks) Object.assign(sample, await task.take(context));
      return sample;
    },
  };
}

/** What is worth measuring for a plan that was prepared without a sample. */
export function sampleTaskFor(draft: Plan): SampleTask | undefined {
  if (draft.kind === 'timed') return together([footageTask(draft), soundTask(draft)]);
  return draft.kind === 'gif' ? gifTask(draft) : pictureTask(draft);
}
