import type { FilesPort } from '../../model/ports';
import { concat, viewOf } from '../bytes';
import { bodiesAt, readMovie } from './boxes';
import { ticksPerMs } from './track-times';

const EDIT_BYTES = 12;

/** Lowers a duration in place, and gives what it then is. FFmpeg writes the long kind only for weeks of video. */
function limit(box: Uint8Array, at: number, ticks: number): number {
  const kept = Math.min(ticks, viewOf(box).getUint32(at));
  if (box[0] === 0) viewOf(box).setUint32(at, kept);
  return kept;
}

/**
 * Makes an MP4 or MOV, whose index is at the front, stop playing at `ms`.
 * A copy that is cut there holds a few later frames, on which the last ones that it shows depend.
 */
export async function endMovieAt(path: string, ms: number, files: FilesPort): Promise<void> {
  const { index, indexStart = 0 } = await readMovie(path, files);
  if (!index) return;
  const [header] = bodiesAt(index, 'mvhd');
  // Rounded down, since the next frame starts within half a millisecond of `ms`.
  const ticks = Math.floor((ms - 0.5) * ticksPerMs(header));
  limit(header, 16, ticks);
  for (const trackHeader of bodiesAt(index, 'trak', 'tkhd')) limit(trackHeader, 20, ticks);
  for (const edits of bodiesAt(index, 'trak', 'edts', 'elst')) {
    for (let at = 8, left = ticks; at < edits.length; at += EDIT_BYTES) left -= limit(edits, at, left);
  }
  await files.overwriteStart(path, concat([await files.read(path, 0, indexStart), index]));
}
