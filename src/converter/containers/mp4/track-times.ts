import { viewOf } from '../bytes';
import { bodiesAt, u64At } from './boxes';

/** So many packets in a row, each this long before the next. */
export interface Steps {
  count: number;
  ms: number;
}

export interface TrackTimes {
  /** Empty in a fragmented file, whose index lists no packets. */
  steps: Steps[];
  /** The lengths of the stretches that an edit list plays; undefined without one. */
  shownMs?: number[];
}

/** Version 1 of a header has 64-bit times. */
export const ticksPerMs = (header: Uint8Array): number => viewOf(header).getUint32(header[0] === 1 ? 20 : 12) / 1000;

function rowsOf<T>(table: Uint8Array, rowBytes: number, read: (at: number) => T): T[] {
  const length = Math.min(viewOf(table).getUint32(4), Math.floor((table.length - 8) / rowBytes));
  return Array.from({ length }, (_, row) => read(8 + row * rowBytes));
}

function shownTicks(editList: Uint8Array): number[] {
  const view = viewOf(editList);
  const width = editList[0] === 1 ? 8 : 4;
  return rowsOf(editList, 2 * width + 4, (at) => {
    const isDelay = view.getInt32(at + width) === -1;
    return isDelay ? 0 : width === 8 ? u64At(editList, at) : view.getUint32(at);
  }).filter((ticks) => ticks > 0);
}

/** From the body of a "moov" box, in the order of FFmpeg's streams. */
export function readTrackTimes(index: Uint8Array): TrackTimes[] {
  const [movieHeader] = bodiesAt(index, 'mvhd');
  return bodiesAt(index, 'trak').map((track) => {
    const [header] = bodiesAt(track, 'mdia', 'mdhd');
    const [times] = bodiesAt(track, 'mdia', 'minf', 'stbl', 'stts');
    if (!movieHeader || !header || !times) return { steps: [] };
    const [view, perMs] = [viewOf(times), ticksPerMs(header)];
    const shown = bodiesAt(track, 'edts', 'elst').flatMap(shownTicks);
    return {
      steps: rowsOf(times, 8, (at) => ({ count: view.getUint32(at), ms: view.getUint32(at + 4) / perMs })),
      shownMs: shown.length > 0 ? shown.map((ticks) => ticks / ticksPerMs(movieHeader)) : undefined,
    };
  });
}
