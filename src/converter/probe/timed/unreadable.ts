import { textAt } from '../../containers/bytes';
import { ffprobe, numberOf } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';

/** More than any container puts between two packets. */
const MIN_HOLE_BYTES = 4096;
const LOOKED_AT_BYTES = 1024;
/** A transport stream's padding and other programmes are whole packets, each with a sync byte. */
const TRANSPORT_PACKETS = /(G.{187,191}){4}/s;

/**
 * Whether the demuxer skips bytes between two packets, which tells damage from a gap that was recorded.
 * Its log doesn't always say, and on phones doesn't arrive.
 */
export async function skipsBytes(input: string, demuxer: string, workspace: Workspace): Promise<boolean> {
  // ffprobe would give up 64 KB into a hole.
  const patience = demuxer === 'mpegts' ? ['-resync_size', `${2 ** 30}`] : [];
  const { packets = [] } = await ffprobe(input, [...patience, '-show_entries', 'packet=pos,size'], workspace);
  const placed = packets.filter(({ pos }) => pos).sort((a, b) => numberOf(a.pos) - numberOf(b.pos));
  const [hole] = placed
    .slice(1)
    .map(({ pos }, before) => ({
      start: numberOf(placed[before].pos) + numberOf(placed[before].size),
      end: numberOf(pos),
    }))
    .sort((a, b) => b.end - b.start - (a.end - a.start));
  if (!hole || hole.end - hole.start < MIN_HOLE_BYTES) return false;
  const middle = await workspace.files.read(input, Math.floor((hole.start + hole.end) / 2), LOOKED_AT_BYTES);
  return !TRANSPORT_PACKETS.test(textAt(middle, 0, LOOKED_AT_BYTES));
}
