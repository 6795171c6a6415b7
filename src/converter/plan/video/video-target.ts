import type { VideoFormat } from '../../model/formats';
import { qualityLevelOf } from '../../model/recipe';
import type { TrackPlans } from '../timed/track-plans';
import { withPreset } from './preset';
import { atQuality } from './quality';
import { withTarget } from './target';

/** Gives the picture the bits that the recipe's choice of size calls for. */
export function fitVideoToSize(plan: TrackPlans, format: VideoFormat): TrackPlans {
  const { video, request } = plan;
  const { size } = request.recipe;
  if (!video) return plan;
  if (size.kind === 'target') return withTarget(video, plan, format, size.bytes);
  if (size.kind === 'preset') return withPreset(video, plan, size.preset);
  return video.copy ? plan : { ...plan, video: atQuality(video, plan, qualityLevelOf(request.recipe)) };
}
