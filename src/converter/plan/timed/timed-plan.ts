import { sum } from '../../../utils/numbers';
import { failure } from '../../model/failure';
import type { AudioFormat, VideoFormat } from '../../model/formats';
import type { Facts, PlanBase, PlanRequest, PlanSummary } from '../../model/plan';
import { audioNotices } from '../audio/audio-notices';
import { planAudio, withSoundSample } from '../audio/audio-plan';
import { fitAudioToTarget } from '../audio/audio-target';
import { bytesAt } from '../budget/budget';
import { overheadBytes } from '../budget/overhead';
import { withinMemory } from '../video/memory';
import { videoNotices } from '../video/notices';
import { planVideo } from '../video/video-plan';
import { fitVideoToSize } from '../video/video-target';
import { planExtras, trackNotices, type Extras } from './extras';
import { selectTracks } from './selection';
import type { TrackPlans } from './track-plans';

export interface TimedPlan extends PlanBase, TrackPlans, Extras {
  kind: 'timed';
}

const SOUND_MEMORY_BYTES = 60_000_000;

function summaryOf({ request, format, video, audio, timeline, budget }: TrackPlans, { cover }: Extras): PlanSummary {
  const { durationMs } = timeline;
  const streamBytes = bytesAt(
    (video?.kbps ?? 0) + sum(audio.map(({ expectedKbps, kbps }) => expectedKbps ?? kbps)),
    durationMs,
  );
  const contents = { format, durationMs, metadata: request.tags };
  const otherBytes =
    overheadBytes(contents, video?.frameRate ?? 0, audio[0]?.sampleRateHz ?? 0) + (cover?.sizeBytes ?? 0);
  return {
    isCopy: [video, ...audio].every((part) => !part || part.copy),
    size: video?.size,
    frameRate: video && Number(video.frameRate.toFixed(3)),
    durationMs,
    videoKbps: video && Math.round(video.kbps),
    audioKbps: audio[0] && Math.round(audio[0].expectedKbps ?? audio[0].kbps),
    estimatedBytes: budget?.estimatedBytes ?? Math.round(streamBytes + otherBytes),
  };
}

function planTracks(request: PlanRequest, format: VideoFormat | AudioFormat, facts: Facts): TrackPlans {
  const { source, edit, recipe } = request;
  const picture = format.kind === 'video';
  const used = selectTracks(source, edit, {
    picture,
    sound: picture && recipe.size.kind !== 'target' ? 'all' : 'main',
  });
  const { timeline } = used;
  const audio = used.audio.map((track) => planAudio(track, request, format, timeline));
  const plans = { request, facts, format, timeline, audio };
  if (format.kind === 'audio') {
    if (audio.length === 0) throw failure('noSoundKept', { field: 'edit' });
    return fitAudioToTarget(plans, format);
  }
  const video = used.video && planVideo(used.video, request, format, timeline, facts.capabilities);
  const fitted = fitVideoToSize({ ...plans, video }, format);
  return { ...fitted, video: fitted.video && withinMemory(fitted.video, request, facts) };
}

/** Decides everything about a video or audio conversion before anything runs. */
export function planTimed(request: PlanRequest, format: VideoFormat | AudioFormat, facts: Facts): TimedPlan {
  const planned = planTracks(request, format, facts);
  const audio = planned.audio.map((sound) =>
    withSoundSample(sound, request.edit, facts.sample?.sound?.[sound.track.index]),
  );
  const tracks = { ...planned, audio };
  const extras = planExtras(request);
  const summary = summaryOf(tracks, extras);
  const { maxOutputBytes: limitBytes = Infinity } = facts.capabilities.limits;
  if (summary.estimatedBytes > limitBytes) throw failure('outputTooLarge', { limitBytes, field: 'size' });
  const notices = [...videoNotices(tracks), ...audioNotices(tracks), ...trackNotices(tracks, extras)];
  return {
    kind: 'timed',
    ...tracks,
    ...extras,
    summary,
    notices,
    memoryBytes: tracks.video ? undefined : SOUND_MEMORY_BYTES,
  };
}
