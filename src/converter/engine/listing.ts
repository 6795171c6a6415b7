import { textAt } from '../containers/bytes';
import { numberOf } from './ffprobe';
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
const PIECE_BYTES = 2 ** 17;
const ENTRY = /^(\d+),[^,]*,([^,]*),([^,]*),([^,]*), \w+(?:, F=(\w+))?/gm;

/** Output arguments for `readListing`. */
export const listingTo = (path: string): string[] => ['-f', 'framecrc', path];

/** Hands over each entry with the number of its output stream, in the order in which they are stored. */
export async function followListing(
  path: string,
  { files }: Workspace,
  onEntry: (stream: number, entry: Listed) => void,
): Promise<void> {
  const tickMs: number[] = [];
  const size = (await files.size(path)) ?? 0;
  for (let at = 0; at < size;) {
    const piece = textAt(await files.read(path, at, PIECE_BYTES), 0, PIECE_BYTES);
    const lines = piece.slice(0, piece.lastIndexOf('\n') + 1) || piece;
    at += lines.length;
    for (const [, base] of lines.matchAll(/^#tb \d+: (\S+)/gm)) tickMs.push(1000 * numberOf(base));
    for (const [, stream, time, duration, bytes, flags = FLAGS.key] of lines.matchAll(ENTRY)) {
      onEntry(+stream, {
        ms: +time * tickMs[+stream],
        durationMs: +duration * tickMs[+stream],
        bytes: +bytes,
        isKey: (+flags & FLAGS.key) !== 0,
        isCorrupt: (+flags & FLAGS.corrupt) !== 0,
        isHidden: (+flags & FLAGS.discard) !== 0,
      });
    }
  }
}

/** The entries of each output stream, all at once. */
export async function readListing(path: string, workspace: Workspace): Promise<Listed[][]> {
  const streams: Listed[][] = [];
  await followListing(path, workspace, (stream, entry) => (streams[stream] ??= []).push(entry));
  return streams;
}
