import { sum } from '../../../utils/numbers';
import { bytesAt, kbpsFor } from '../budget/budget';
import { overheadBytes } from '../budget/overhead';
import type { TrackPlans } from '../timed/track-plans';

/** Leaves an encoder this much to miss its bitrate by. */
const SAFE_SHARE = 0.92;

/** The container, tags and sound, as they are planned. */
export function bytesBesidePicture({ format, timeline: { durationMs }, request, video, audio }: TrackPlans): number {
  const sampleRates = sum(audio.map(({ sampleRateHz }) => sampleRateHz));
  const overhead = overheadBytes({ format, durationMs, metadata: request.tags }, video?.frameRate ?? 0, sampleRates);
  return Math.ceil(overhead + bytesAt(sum(audio.map(({ kbps }) => kbps)), durationMs));
}

/** The picture's bitrate at which the file stays safely under `bytes`. */
export const roomKbps = (bytes: number, plan: TrackPlans): number =>
  SAFE_SHARE * kbpsFor(bytes - bytesBesidePicture(plan), plan.timeline.durationMs);
