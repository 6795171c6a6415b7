import { clamp } from '../../../utils/numbers';
import { PRESET_SHARES, type Preset } from '../../model/recipe';
import { autoPicture, minPictureScale } from '../budget/auto-picture';
import { bytesAt, MIN_VIDEO_KBPS } from '../budget/budget';
import { demandOf } from '../budget/ideal-scale';
import type { TrackPlans } from '../timed/track-plans';
import { atBitrate, pictureRequestOf } from './at-bitrate';
import { atQuality } from './quality';
import { bytesBesidePicture, roomKbps } from './room';
import { usualKbps } from './usual-bitrate';
import { LOWEST_PRESET_KBPS, type VideoPlan } from './video-plan';

/**
 * `share` is the most of a camera's original that is left. `enough` and `least` are shares of the bits that would keep the
 * picture: what the preset is content with, and what it goes down to for a file that has been compressed before.
 * `level` is the quality for a file so tiny that its content must be nearly blank.
 */
const PRESETS = {
  smaller: { maxShortSide: 1080, maxFrameRate: 61, share: PRESET_SHARES.smaller, enough: 0.55, least: 0.25, level: 60 },
  smallest: { maxShortSide: 720, maxFrameRate: 31, share: PRESET_SHARES.smallest, enough: 0.3, least: 0.1, level: 40 },
};

/** A preset is a bitrate for every encoder, so that its size is known beforehand and the same on a phone. */
export function withPreset(video: VideoPlan, plan: TrackPlans, preset: Preset): TrackPlans {
  const { share, enough, least, level, ...limits } = PRESETS[preset];
  const { sizeBytes, durationMs: sourceMs } = plan.request.source;
  const { durationMs, speed } = plan.timeline;
  const request = { ...pictureRequestOf(video, plan), ...limits };
  const largest = autoPicture(request, Infinity);
  const keepingKbps = (usualKbps(largest) * demandOf(request.footage.sample)) / video.encoder.efficiency;
  const encodedAt = (kbps: number): VideoPlan => atBitrate(video, autoPicture(request, kbps), kbps, plan);

  const keptBytes = sizeBytes * Math.min(1, (durationMs * speed) / (sourceMs ?? durationMs));
  const targetBytes = Math.floor(share * keptBytes);
  const shareKbps = roomKbps(targetBytes, plan);
  const isOriginal = shareKbps >= Math.max(LOWEST_PRESET_KBPS, least * usualKbps(largest));
  if (!isOriginal) {
    const wantedKbps = clamp(shareKbps, least * keepingKbps, enough * keepingKbps);
    if (video.copy && Math.max(LOWEST_PRESET_KBPS, wantedKbps) > roomKbps(keptBytes, plan)) return plan;
    const mostKbps = roomKbps(sizeBytes, plan);
    if (mostKbps < LOWEST_PRESET_KBPS)
      return { ...plan, video: atQuality({ ...video, ...largest, copy: false }, plan, level) };
    return { ...plan, video: encodedAt(clamp(wantedKbps, LOWEST_PRESET_KBPS, mostKbps)) };
  }

  // The share is a promise, so the file is measured against it like a target. It need not be filled.
  const kbps = Math.floor(clamp(enough * keepingKbps, LOWEST_PRESET_KBPS, shareKbps));
  const encoded = encodedAt(kbps);
  const fixedBytes = bytesBesidePicture(plan);
  const budget = {
    ...{ targetBytes, durationMs, fixedBytes, estimatedBytes: Math.round(fixedBytes + bytesAt(kbps, durationMs)) },
    ...{ kbps, minKbps: MIN_VIDEO_KBPS, maxKbps: kbps, minFill: 0 },
    minPictureScale: minPictureScale(request, encoded.size),
  };
  return { ...plan, video: encoded, budget };
}
