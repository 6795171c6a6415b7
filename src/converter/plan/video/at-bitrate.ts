import type { Picture, PictureRequest } from '../budget/auto-picture';
import { openingBoost } from '../budget/ideal-scale';
import type { TrackPlans } from '../timed/track-plans';
import type { VideoPlan } from './video-plan';

/** A limit on peaks costs the first seconds some quality, which only a short clip feels. */
const ALWAYS_LIMITS_PEAKS_MS = 30_000;

export const pictureRequestOf = (
  { track, size, frameRate, encoder }: VideoPlan,
  { request: { source, recipe }, facts }: TrackPlans,
): PictureRequest => ({
  size,
  frameRate,
  encoder,
  autoSize: recipe.resolution.kind === 'auto',
  autoFrameRate: recipe.frameRate === 'auto',
  // A GIF's bitrate says nothing of what a video codec needs.
  footage: { track: source.kind === 'gif' ? { ...track, kbps: undefined } : track, sample: facts.sample?.footage },
});

/** The video encoded to hit a bitrate, as for a target or a preset. */
export function atBitrate(video: VideoPlan, { size, frameRate }: Picture, kbps: number, plan: TrackPlans): VideoPlan {
  const { durationMs } = plan.timeline;
  const sample = plan.facts.sample?.footage;
  return {
    ...video,
    copy: false,
    size,
    frameRate,
    kbps,
    openingBoost: openingBoost({ size, kbps, durationMs }, sample),
    limitsPeaks: durationMs > ALWAYS_LIMITS_PEAKS_MS || (sample?.opensStill ?? true),
  };
}
