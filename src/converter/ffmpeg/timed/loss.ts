import { sum } from '../../../utils/numbers';
import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { listingTo, readListing, type Listed } from '../../engine/listing';
import type { Track, VideoTrack } from '../../model/track-facts';
import { seconds, type Timeline } from '../../plan/timed/timeline';
import type { TrackUse } from '../../plan/timed/track-plans';
import { seekOptions } from './options';

/** A parser hands over what it can't read as part of one packet, at least this many times the usual size. */
const SWOLLEN = 12;
/** Decoders of sound hold back their first and last packets. */
const EDGE_PACKETS = 3;
/** Interlaced video may store each field as a packet of its own. */
const PAIRED_FIELDS = 1.75;

interface Reading {
  packets: Listed[];
  frames: Listed[];
}

function lostPictureShare(track: VideoTrack, { packets, frames }: Reading, keptMs: number): number {
  const isPaired = track.interlaced && packets.length > (PAIRED_FIELDS * track.frameRate * keptMs) / 1000;
  return 1 - frames.length / Math.floor(packets.length / (isPaired ? 2 : 1));
}

function lostSoundShare({ packets, frames }: Reading): number {
  const sizes = packets.map(({ bytes }) => bytes).sort((a, b) => a - b);
  const swollen = sizes.filter((bytes) => bytes > 8192 && bytes > SWOLLEN * sizes[Math.floor(sizes.length * 0.9)]);
  return Math.max(1 - (frames.length + EDGE_PACKETS) / packets.length, sum(swollen) / sum(sizes));
}

/** Lists a track's packets beside the frames that they decode to, within the part that is kept. */
async function readTrack(
  { index }: Track,
  decoding: string[],
  timeline: Timeline,
  context: SourceContext,
): Promise<Reading> {
  const { skipMs, durationMs, speed } = timeline;
  const toMs = skipMs + durationMs * speed;
  const threads = context.capabilities.limits.threads ? ['-filter_threads', '1', '-threads', '2'] : [];
  const paths = ['packets', 'frames'].map((name) => `${context.dir}/${name}.txt`);
  const outputs = [['-c', 'copy'], decoding].flatMap((codec, at) => [
    ...['-map', `0:${index}`, ...codec, '-t', seconds(toMs + 1000), ...listingTo(paths[at])],
  ]);
  await context.encode([
    '-max_error_rate',
    '1',
    ...threads,
    ...seekOptions(timeline),
    ...guardedInput(context.input),
    ...outputs,
  ]);
  const [[packets = []], [frames = []]] = await Promise.all(paths.map((path) => readListing(path, context)));

  // Frames that are shown before the first one stored lean on footage that the file never had.
  const fromMs = Math.max(skipMs, packets[0]?.ms ?? 0) - 1;
  const isKept = ({ ms, isHidden, bytes }: Listed): boolean => !isHidden && bytes > 0 && ms >= fromMs && ms < toMs - 1;
  return { packets: packets.filter(isKept), frames: frames.filter(isKept) };
}

/** How much of what a plan keeps doesn't decode, in its worst track. It costs a whole decode. */
export async function measureLostMs(
  { video, audio: [sound], timeline }: TrackUse,
  context: SourceContext,
): Promise<number> {
  const keptMs = timeline.durationMs * timeline.speed;
  const shares = [0];
  if (video && !context.ffmpeg.predecode?.codecs.includes(video.track.codec)) {
    const decoding = [
      '-vf',
      'scale=2:2:flags=neighbor',
      '-fps_mode',
      'passthrough',
      '-enc_time_base',
      '1/90000',
      '-threads',
      '1',
    ];
    shares.push(lostPictureShare(video.track, await readTrack(video.track, decoding, timeline, context), keptMs));
  }
  if (sound) {
    const reading = await readTrack(sound.track, [], timeline, context);
    const statedEndMs = Math.min(sound.track.endMs - timeline.seekMs, timeline.skipMs + keptMs);
    const { ms = 0, durationMs = 0 } = reading.packets.at(-1) ?? {};
    // A cut-off FLAC still states its whole length.
    const missingMs = statedEndMs - ms - EDGE_PACKETS * durationMs;
    shares.push(lostSoundShare(reading), video ? 0 : missingMs / keptMs);
  }
  return Math.max(...shares.filter(Number.isFinite)) * timeline.durationMs;
}
