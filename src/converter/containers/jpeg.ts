import { failure } from '../model/failure';
import { concat, integers, lengthOf } from './bytes';

export const [SOI, EOI, SOS, DQT, COM] = [0xd8, 0xd9, 0xda, 0xdb, 0xfe];
export const [APP0, APP1, APP2, APP13, APP14, APP15] = [0xe0, 0xe1, 0xe2, 0xed, 0xee, 0xef];
export const MAX_PAYLOAD = 65533;
const MAX_SEGMENTS = 65536;

export interface Segment {
  marker: number;
  payload: Uint8Array;
  /** With its marker and, for a scan, the coded data that follows. */
  whole: Uint8Array;
}

/** Skips coded data, whose 0xFF bytes are stuffed or are restart markers. Gives the file's length at its end. */
function nextMarker(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const code = bytes[at + 1];
    if (code >= 0xc0 && code !== 0xff && (code < 0xd0 || code > SOI)) return at;
  }
  return bytes.length;
}

/** The segments before the first `last` marker, and whether the file got that far. */
export function segmentsBefore(last: number, bytes: Uint8Array): { segments: Segment[]; isComplete: boolean } {
  const segments: Segment[] = [];
  let at = nextMarker(bytes, 2);
  while (at < bytes.length && segments.length < MAX_SEGMENTS) {
    const marker = bytes[at + 1];
    if (marker === last || marker === EOI) return { segments, isComplete: marker === last };
    const end = at + 2 + bytes[at + 2] * 256 + bytes[at + 3];
    if (!(end >= at + 4 && end <= bytes.length)) break;
    const next = nextMarker(bytes, end);
    segments.push({
      marker,
      payload: bytes.subarray(at + 4, end),
      whole: bytes.subarray(at, marker === SOS ? next : end),
    });
    at = next;
  }
  return { segments, isComplete: false };
}

export const isFrameHeader = ({ marker }: Segment): boolean =>
  marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

export function segment(marker: number, ...payload: Uint8Array[]): Uint8Array {
  const length = lengthOf(payload);
  if (length > MAX_PAYLOAD) throw failure('tagsTooLong', { field: 'tags' });
  return concat([Uint8Array.of(0xff, marker), integers([length + 2], 2), ...payload]);
}
