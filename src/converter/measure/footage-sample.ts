import type { TimedPlan } from '../plan/timed/timed-plan';
import { measureCharacter } from './footage/character';
import { measureDemand } from './footage/demand';
import type { SampleTask } from './sampler';

/**
 * A bitrate, and Auto's size for it, are chosen by the footage's character. Where the encoder holds a quality instead,
 * only the estimate needs help.
 */
export function footageTask(plan: TimedPlan): SampleTask | undefined {
  const { video, timeline } = plan;
  const { source, edit } = plan.request;
  if (!video || video.copy) return undefined;
  const { track, encoder, size, frameRate, quality } = video;
  if (quality && encoder.holdsQuality) {
    return {
      key: JSON.stringify([source.id, timeline, edit.crop, edit.rotation, encoder.id, size, frameRate, quality.level]),
      shapesOutput: false,
      take: async (context) => ({ videoDemand: await measureDemand(video, plan, context) }),
    };
  }
  return {
    key: [source.id, edit.trimStartMs, edit.trimEndMs].join(),
    shapesOutput: true,
    take: async (context) => ({ footage: await measureCharacter(track, timeline, context) }),
  };
}
