import { numberOf } from './ffprobe';
import { readText } from './read-whole';
import type { Workspace } from './workspace';

/** A packet or a decoded frame, as FFmpeg's "framecrc" muxer lists it. */
export interface Listed {
  ms: number;
  durationMs: number;
  bytes: number;
  isKey: boolean;
  isCorrupt: boolean;
  /** An edit list hides it. */
  isHidden: boolean;
}

const FLAGS = { key: 1, corrupt: 2, discard: 4 };

/** Output arguments for `readListing`. */
export const listingTo = (path: string): string[] => ['-f', 'framecrc', path];

/** The entries of each output stream, in the order in which they are stored. */
export async function readListing(path: string, workspace: Workspace): Promise<Listed[][]> {
  const text = await readText(path, workspace);
  const tickMs = [...text.matchAll(/^#tb \d+: (\S+)/gm)].map(([, base]) => 1000 * numberOf(base));
  const streams = tickMs.map((): Listed[] => []);
  for (const [, stream, time, duration, bytes, flags = FLAGS.key] of text.matchAll(
    /^(\d+),[^,]*,([^,]*),([^,]*),([^,]*), \w+(?:, F=(\w+))?/gm,
  )) {
    streams[+stream].push({
      ms: +time * tickMs[+stream],
      durationMs: +duration * tickMs[+stream],
      bytes: +bytes,
      isKey: (+flags & FLAGS.key) !== 0,
      isCorrupt: (+flags & FLAGS.corrupt) !== 0,
      isHidden: (+flags & FLAGS.discard) !== 0,
    });
  }
  return streams;
}
