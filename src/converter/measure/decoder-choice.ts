import { depthOf, hardwareDecodersFor, SOFTWARE_DECODER, type VideoDecoder } from '../codecs/video-decoders';
import type { RunContext } from '../engine/context';
import { areaOf } from '../model/geometry';
import type { ForegroundWatch } from '../model/ports';
import type { VideoTrack } from '../model/track-facts';
import { TRIAL_FRAMES, tryDecoder } from './decoder-trial';

/** Stored before a trial and replaced after it, so it stays only where the trial killed the app. */
const TRIAL_MARK = 'started';
/** Hardware is slow to start, so a loss on a small picture says little about one with this many times the pixels. */
const REMATCH_AREA_RATIO = 2;

async function isTrusted(
  decoder: VideoDecoder,
  track: VideoTrack,
  foreground: ForegroundWatch,
  context: RunContext,
): Promise<boolean> {
  const { notes } = context;
  const key = `decoder:${decoder.id}:${depthOf(track)}`;
  const [known, triedArea] = ((await notes.get(key)) || 'undecided').split(' ');
  const isOpen =
    known === 'undecided' || (known === 'slower' && areaOf(track) > REMATCH_AREA_RATIO * Number(triedArea));
  const frames = ((track.endMs - track.startMs) / 1000) * track.frameRate;
  if (!isOpen || frames < TRIAL_FRAMES || foreground.wasLeft()) return known === 'faster';

  await notes.set(key, TRIAL_MARK);
  const tried = await tryDecoder(decoder, track, context);
  // In the background, hardware fails and times mean nothing.
  const result = foreground.wasLeft() ? 'undecided' : tried;
  await notes.set(key, `${result} ${areaOf(track)}`);
  return result === 'faster';
}

/** The first hardware row that has proved itself on this codec and depth, by a trial on this source if need be. */
export async function chooseDecoder(track: VideoTrack, context: RunContext): Promise<VideoDecoder> {
  const foreground = context.ffmpeg.hardware?.watchForeground();
  if (!foreground) return SOFTWARE_DECODER;
  try {
    for (const decoder of hardwareDecodersFor(track)) {
      if (await isTrusted(decoder, track, foreground, context)) return decoder;
    }
    return SOFTWARE_DECODER;
  } finally {
    foreground.stop();
  }
}
