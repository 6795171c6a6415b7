import type { SourceContext } from '../engine/context';
import { guardedInput } from '../engine/ffprobe';
import { listingTo, readListing } from '../engine/listing';
import { seekKeepingTimes } from '../ffmpeg/video/open-frame';
import type { SourceMedia } from '../model/source';
import { seconds } from '../plan/timed/timeline';
import type { TimeRange } from './time-range';

/** The others don't state a time for every frame. */
const TIMED_DEMUXERS = ['mov', 'matroska', 'gif'];
/** Frames are stored out of order, so the last ones in a range are found a little after it. */
const REORDERING_MS = 1000;

/**
 * When each frame starts, in milliseconds and in order, from the key frame before the range up to its end.
 * Nothing is decoded. Empty where the packets don't tell, as when each is half of an interlaced frame.
 */
export async function readFrameStarts(
  { tracks }: SourceMedia,
  { startMs, endMs }: TimeRange,
  context: SourceContext,
): Promise<number[]> {
  if (!tracks?.video || tracks.video.interlaced || !TIMED_DEMUXERS.includes(tracks.demuxer)) return [];
  const path = `${context.dir}/packets.txt`;
  // Unlike ffprobe, this can be stopped.
  await context.encode([
    ...seekKeepingTimes(startMs - (tracks.seekLeadMs ?? Infinity)),
    ...guardedInput(context.input),
    ...['-map', `0:${tracks.video.index}`, '-c', 'copy', '-to', seconds(endMs + REORDERING_MS), ...listingTo(path)],
  ]);
  const [packets = []] = await readListing(path, context);
  return packets
    .map(({ ms }) => ms)
    .filter((ms) => ms < endMs)
    .sort((a, b) => a - b);
}
