import type { FilesPort } from '../../model/ports';
import { textAt, viewOf } from '../bytes';

export interface Box {
  type: string;
  body: Uint8Array;
}

interface BoxPlace {
  type: string;
  bodyStart: number;
  end: number;
}

const LONG_HEADER_BYTES = 16;
const MAX_TOP_BOXES = 2000;
/** Ten hours of video have an index of about 30 MB. */
const MAX_INDEX_BYTES = 64_000_000;
const ESSENTIAL_BOXES = ['mdat', 'moov', 'moof'];

function placeOf(header: Uint8Array, start: number): BoxPlace | undefined {
  if (header.length < 8) return undefined;
  const view = viewOf(header);
  const isLong = view.getUint32(0) === 1 && header.length >= LONG_HEADER_BYTES;
  const length = isLong ? u64At(header, 8) : view.getUint32(0);
  return length < 8
    ? undefined
    : { type: textAt(header, 4), bodyStart: start + (isLong ? 16 : 8), end: start + length };
}

export const u64At = (bytes: Uint8Array, at: number): number =>
  viewOf(bytes).getUint32(at) * 2 ** 32 + viewOf(bytes).getUint32(at + 4);

/** The whole boxes that `bytes` starts with. */
export function boxesIn(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  for (let place = placeOf(bytes, 0); place && place.end <= bytes.length;) {
    boxes.push({ type: place.type, body: bytes.subarray(place.bodyStart, place.end) });
    place = placeOf(bytes.subarray(place.end), place.end);
  }
  return boxes;
}

/** The bodies of all boxes at a path such as "trak", "mdia", "mdhd". */
export const bodiesAt = (parent: Uint8Array, ...[type, ...rest]: string[]): Uint8Array[] =>
  type === undefined
    ? [parent]
    : boxesIn(parent).flatMap((box) => (box.type === type ? bodiesAt(box.body, ...rest) : []));

export interface Movie {
  /** The body of the "moov" box. */
  index?: Uint8Array;
  indexStart?: number;
  /** The file ends inside its media or index. FFmpeg would convert what is there and exit 0. */
  isCutOff: boolean;
}

/** Walks an MP4 or MOV without reading its media. */
export async function readMovie(path: string, files: FilesPort): Promise<Movie> {
  const fileBytes = (await files.size(path)) ?? 0;
  let found: Omit<Movie, 'isCutOff'> | undefined;
  for (let count = 0, at = 0; count < MAX_TOP_BOXES && at < fileBytes; count++) {
    const place = placeOf(await files.read(path, at, LONG_HEADER_BYTES), at);
    if (!place) break;
    // Some phones append a trailer that is not a box.
    if (place.end > fileBytes) return { ...found, isCutOff: ESSENTIAL_BOXES.includes(place.type) };
    const length = place.end - place.bodyStart;
    if (place.type === 'moov' && length <= MAX_INDEX_BYTES)
      found ??= { index: await files.read(path, place.bodyStart, length), indexStart: place.bodyStart };
    at = place.end;
  }
  return { ...found, isCutOff: false };
}
