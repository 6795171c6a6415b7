import { applicable, notice, type Notice } from '../../model/notices';
import { isHdr } from '../../model/video-facts';
import type { TrackPlans } from '../timed/track-plans';

/** What the picture loses or changes unasked. */
export function videoNotices({ video, budget, request: { recipe } }: TrackPlans): Notice[] {
  if (!video) return [];
  const { track, frameRate } = video;
  return applicable([
    budget?.warning,
    !video.copy && isHdr(track) && notice('hdrToneMapped'),
    track.transparent && notice('transparencyFlattened'),
    track.spherical && !video.keepsProjection && notice('projectionDropped'),
    recipe.frameRate === 'auto' &&
      frameRate < track.frameRate &&
      notice('frameRateLowered', { from: track.frameRate, to: frameRate, fix: { frameRate: 'original' } }),
  ]);
}
