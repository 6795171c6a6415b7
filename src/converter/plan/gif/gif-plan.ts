import { clamp } from '../../../utils/numbers';
import { failure, Failure, targetTooSmall } from '../../model/failure';
import type { GifFormat } from '../../model/formats';
import { areaOf, framingOf, isReframed, isSameSize, shortSideOf, sizeAt, withShortSide } from '../../model/geometry';
import { applicable, notice } from '../../model/notices';
import type { Facts, PlanBase, PlanRequest } from '../../model/plan';
import { PRESET_SHARES, targetBytesOf, type Preset } from '../../model/recipe';
import type { VideoTrack } from '../../model/track-facts';
import { isHdr } from '../../model/video-facts';
import { selectTracks } from '../timed/selection';
import type { Timeline } from '../timed/timeline';
import { GIF_BYTES_EXPONENT, gifShapeAt, minGifShare, type GifRange } from './gif-shape';

export interface GifPlan extends PlanBase {
  kind: 'gif';
  format: GifFormat;
  track: VideoTrack;
  timeline: Timeline;
  range: GifRange;
  /** Where in the range the first encode is made. */
  share: number;
  /** The target, or what a preset promises. */
  limitBytes?: number;
}

/** The middle of the 80% to 100% that a GIF is to fill. */
export const GIF_AIM = 0.9;
/** Viewers slow down frames that last under 20 ms. */
const MAX_FRAME_RATE = 50;
const MIN_SHORT_SIDE = 32;
const MIN_FRAME_RATE = 2;
/** What ordinary footage spends on a pixel of a frame. */
const BYTES_PER_PIXEL = 0.35;
const PRESET_SHORT_SIDES: Record<Preset, number> = { smaller: 480, smallest: 270 };

function rangeFor(track: VideoTrack, { edit, recipe }: PlanRequest): GifRange {
  const { resolution, frameRate: wantedRate, size: choice } = recipe;
  const chosen = sizeAt(resolution, framingOf(track, edit).size);
  const mayShrink = resolution.kind === 'auto';
  const size =
    mayShrink && choice.kind === 'preset' ? withShortSide(chosen, PRESET_SHORT_SIDES[choice.preset]) : chosen;
  const frameRate = Math.min(MAX_FRAME_RATE, typeof wantedRate === 'number' ? wantedRate : track.frameRate);
  return {
    largest: { size, frameRate },
    minScale: mayShrink ? Math.min(1, MIN_SHORT_SIDE / shortSideOf(size)) : 1,
    minFrameRate: Math.min(frameRate, wantedRate === 'auto' ? MIN_FRAME_RATE : Infinity),
  };
}

function isUnchanged(
  track: VideoTrack,
  { source, edit, recipe }: PlanRequest,
  { largest }: GifRange,
  timeline: Timeline,
): boolean {
  const keepsPicture = !isReframed(framingOf(track, edit)) && isSameSize(largest.size, track);
  const keepsTiming = !timeline.retimed && !timeline.cutsEnd && largest.frameRate === track.frameRate;
  return source.kind === 'gif' && recipe.size.kind === 'same' && keepsPicture && keepsTiming;
}

export function planGif(request: PlanRequest, format: GifFormat, facts: Facts): GifPlan {
  const { source, edit, recipe } = request;
  const { video: track, timeline } = selectTracks(source, edit, { picture: true, sound: 'none' });
  if (!track) throw failure('notMedia');
  const range = rangeFor(track, request);
  const { largest } = range;
  const isCopy = isUnchanged(track, request, range, timeline);

  const frames = (largest.frameRate * timeline.durationMs) / 1000;
  const ownBytes = source.sizeBytes * (areaOf(largest.size) / areaOf(track)) * (timeline.durationMs / track.endMs);
  const largestBytes =
    facts.sample?.gif?.largestBytes ??
    (source.kind === 'gif' ? ownBytes : BYTES_PER_PIXEL * areaOf(largest.size) * frames);
  const limitBytes =
    recipe.size.kind === 'preset' ? PRESET_SHARES[recipe.size.preset] * source.sizeBytes : targetBytesOf(recipe);
  const share = clamp(
    ((GIF_AIM * (limitBytes ?? Infinity)) / largestBytes) ** (1 / GIF_BYTES_EXPONENT),
    minGifShare(range),
    1,
  );
  const shape = gifShapeAt(range, share);
  const estimatedBytes = Math.round(largestBytes * share ** GIF_BYTES_EXPONENT);

  // Only a clear miss is refused, since a few frames can misjudge the whole.
  if (facts.sample?.gif && estimatedBytes > 1.5 * (targetBytesOf(recipe) ?? Infinity))
    throw gifTooSmall(1.5 * estimatedBytes);
  const { maxOutputBytes = Infinity } = facts.capabilities.limits;
  if (limitBytes === undefined && estimatedBytes > maxOutputBytes)
    throw failure('outputTooLarge', { limitBytes: maxOutputBytes, field: 'size' });
  const notices = applicable([
    source.hasAudio && !edit.mute && notice('gifIsSilent'),
    isHdr(track) && notice('hdrToneMapped'),
    typeof recipe.frameRate !== 'number' && shape.frameRate < track.frameRate - 0.5 && notice('gifRateLowered', shape),
  ]);
  const summary = { isCopy, ...shape, durationMs: timeline.durationMs, estimatedBytes };
  return { kind: 'gif', request, facts, format, track, timeline, range, share, limitBytes, summary, notices };
}

export const gifTooSmall = (reachedBytes: number): Failure => targetTooSmall(reachedBytes, 'trim the clip');
