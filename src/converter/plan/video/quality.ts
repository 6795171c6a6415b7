import { clamp } from '../../../utils/numbers';
import { demandOf } from '../budget/ideal-scale';
import { mustNotGrow } from '../no-growth';
import type { TrackPlans } from '../timed/track-plans';
import { roomKbps } from './room';
import { usualKbps } from './usual-bitrate';
import type { VideoPlan } from './video-plan';

/** The level that keeps the picture. */
export const DEFAULT_VIDEO_QUALITY = 80;

const LEVELS_TO_DOUBLE = 25;
const LOWEST_CEILING_KBPS = 100;
/** Phones' encoders state limits from about here up. */
const HIGHEST_HARDWARE_KBPS = 100_000;
/** How much picture a source's bits hold, against x264's. Cameras write the first two. */
const SOURCE_EFFICIENCY: Record<string, number> = { h264: 0.8, hevc: 1.2, vp9: 1.3, av1: 1.7 };
const OTHER_SOURCE_EFFICIENCY = 0.6;
/** A constant rate has to serve the busiest scene. */
const PEAK_OVER_AVERAGE = 6;

/** The bits that keep this footage, over those of ordinary footage. */
function likelyDemand({ track, encoder }: VideoPlan, { facts, timeline }: TrackPlans): number {
  const sourceKbps = track.kbps * (SOURCE_EFFICIENCY[track.codec] ?? OTHER_SOURCE_EFFICIENCY);
  const ofSource = sourceKbps / usualKbps({ size: track, frameRate: track.frameRate });
  // Only an estimate rests on this, until a trial encode replaces it. Cameras spend more than most footage needs.
  if (encoder.holdsQuality) return Math.min(ofSource, 1);
  // The source's average is no ceiling: the part that is kept may hold nearly all of its bits.
  const most = (PEAK_OVER_AVERAGE * ofSource * track.endMs) / (timeline.durationMs * timeline.speed);
  const ofSample = demandOf(facts.sample?.footage);
  return Math.min(most, clamp(ofSource, ofSample, 2 * ofSample));
}

export function atQuality(video: VideoPlan, plan: TrackPlans, level = DEFAULT_VIDEO_QUALITY): VideoPlan {
  const { request, facts } = plan;
  const gain = 2 ** ((level - DEFAULT_VIDEO_QUALITY) / LEVELS_TO_DOUBLE) / video.encoder.efficiency;
  const wantedKbps = usualKbps(video) * (facts.sample?.videoDemand ?? gain * likelyDemand(video, plan));
  const maxKbps = mustNotGrow({ request, summary: video })
    ? Math.max(LOWEST_CEILING_KBPS, roomKbps(request.source.sizeBytes, plan))
    : undefined;
  return {
    ...video,
    kbps: Math.min(wantedKbps, maxKbps ?? Infinity, video.encoder.holdsQuality ? Infinity : HIGHEST_HARDWARE_KBPS),
    quality: { level, maxKbps },
  };
}
