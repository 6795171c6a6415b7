import { shortSideOf } from '../../model/geometry';
import { applicable, notice, type Notice } from '../../model/notices';
import { isHdr } from '../../model/video-facts';
import { floorKbps } from '../budget/auto-picture';
import { fillsTarget } from '../budget/budget';
import { WARN_UNDER_KBPS } from '../budget/video-budget';
import type { TrackPlans } from '../timed/track-plans';
import type { VideoPlan } from './video-plan';

function targetNotices(video: VideoPlan, { budget, request: { recipe } }: TrackPlans): Notice[] {
  if (!budget || recipe.size.kind !== 'target') return [];
  const autoSize = recipe.resolution.kind === 'auto';
  const mayNotFit = budget.minPictureScale === 1 && video.kbps < floorKbps(video, video.encoder);
  return applicable([
    video.kbps < WARN_UNDER_KBPS && notice('lowBitrate', { underKbps: WARN_UNDER_KBPS, autoSize }),
    mayNotFit && notice('targetMayNotFit', { fix: autoSize ? undefined : { resolution: { kind: 'auto' } } }),
    !fillsTarget(budget.estimatedBytes, budget) && notice('targetMoreThanNeeded'),
  ]);
}

/** What the picture loses or changes unasked, and what to expect of a target. */
export function videoNotices(plan: TrackPlans): Notice[] {
  const { video, request } = plan;
  if (!video) return [];
  const { track, frameRate } = video;
  return applicable([
    ...targetNotices(video, plan),
    !video.copy && isHdr(track) && notice('hdrToneMapped'),
    track.transparent && notice('transparencyFlattened'),
    track.spherical && !video.keepsProjection && notice('projectionDropped'),
    video.shrunkForMemory && notice('videoShrunkForMemory', { shortSide: shortSideOf(video.size) }),
    request.recipe.frameRate === 'auto' &&
      frameRate < track.frameRate &&
      notice('frameRateLowered', { from: track.frameRate, to: frameRate, fix: { frameRate: 'original' } }),
  ]);
}
