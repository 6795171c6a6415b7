import { applicable, notice, type Notice } from '../../model/notices';
import type { TrackPlans } from '../timed/track-plans';
import type { AudioPlan } from './audio-plan';

function noticesOf(sound: AudioPlan, { request: { edit, recipe }, budget, video }: TrackPlans): Notice[] {
  const { track, channels, sampleRateHz, kbps, headroomGain } = sound;
  const wantedKbps = sound.encoder.bitrates && (video || !budget) ? recipe.audioBitrateKbps : undefined;
  return applicable([
    wantedKbps !== undefined && Math.abs(wantedKbps - kbps) >= 1 && notice('bitrateClamped', { wantedKbps, kbps }),
    !edit.channels && channels < track.channels && notice('channelsMixed', { from: track.channels, to: channels }),
    sampleRateHz < (recipe.sampleRateHz ?? track.sampleRateHz) && notice('sampleRateLowered', { hz: sampleRateHz }),
    headroomGain < 0.99 && notice('levelLowered', { decibels: -20 * Math.log10(headroomGain) }),
    sound.invertsRight && notice('channelInverted'),
    !video &&
      budget &&
      budget.estimatedBytes < budget.targetBytes * budget.minFill &&
      notice('soundCannotFill', { kbps }),
  ]);
}

/** Each kind once, however many tracks it holds for. */
export function audioNotices(plans: TrackPlans): Notice[] {
  const all = plans.audio.filter(({ copy }) => !copy).flatMap((sound) => noticesOf(sound, plans));
  return all.filter(({ code }, index) => all.findIndex((other) => other.code === code) === index);
}
