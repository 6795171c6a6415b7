import { failure } from '../model/failure';
import { concat, integers, joinNeighbours, lengthOf, startsWith, u8 } from './bytes';
import { placesOf } from './search';
import { movieStart, samsungTrailerStart } from './trailer';

export const [SOI, EOI, SOS, DQT, COM] = [0xd8, 0xd9, 0xda, 0xdb, 0xfe];
export const [APP0, APP1, APP2, APP13, APP14, APP15] = [0xe0, 0xe1, 0xe2, 0xed, 0xee, 0xef];
export const MAX_PAYLOAD = 65533;
/** No file that a camera writes holds more. */
export const MAX_PICTURES = 64;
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
    if (code >= 0xc0 && code !== 0xff && (code < 0xd0 || code >= SOI)) return at;
  }
  return bytes.length;
}

/** The segments before the first `last` marker, or before the picture ends, and where that is. */
export function segmentsBefore(last: number, bytes: Uint8Array): { segments: Segment[]; end: number } {
  const segments: Segment[] = [];
  let at = nextMarker(bytes, 2);
  while (at < bytes.length && segments.length < MAX_SEGMENTS) {
    const marker = bytes[at + 1];
    const end = at + 2 + bytes[at + 2] * 256 + bytes[at + 3];
    if ([last, SOI, EOI].includes(marker) || !(end >= at + 4 && end <= bytes.length)) break;
    const next = nextMarker(bytes, end);
    segments.push({
      marker,
      payload: bytes.subarray(at + 4, end),
      whole: bytes.subarray(at, marker === SOS ? next : end),
    });
    at = next;
  }
  return { segments, end: at };
}

/**
 * The segments of the picture that `bytes` starts with, and where what follows it starts.
 * Samsung's panoramas have no end marker, so a trailer has to be found by its own start.
 */
export function splitJpeg(bytes: Uint8Array): { segments: Segment[]; end: number } {
  const { segments, end } = segmentsBefore(EOI, bytes);
  if (end + 2 === bytes.length) return { segments, end: bytes.length };
  const scan = segmentsBefore(SOS, bytes).end;
  const starts = [samsungTrailerStart(bytes) ?? end, scan + (movieStart(bytes.subarray(scan, end)) ?? Infinity)];
  const trailer = Math.min(...starts.filter((start) => start > scan));
  if (trailer < end) return { ...segmentsBefore(EOI, bytes.subarray(0, trailer)), end: trailer };
  return { segments, end: bytes[end + 1] === EOI ? end + 2 : end };
}

export const jpegOf = (segments: Uint8Array[]): Uint8Array[] => [
  u8(0xff, SOI),
  ...joinNeighbours(segments),
  u8(0xff, EOI),
];

/** The picture alone, always with its end marker. */
export const closedJpeg = (bytes: Uint8Array): Uint8Array[] =>
  jpegOf(splitJpeg(bytes).segments.map(({ whole }) => whole));

/** The JPEGs that lie inside other bytes, as thumbnails do. */
export function embeddedJpegs(bytes: Uint8Array): { start: number; end: number }[] {
  // The search starts at the marker's second byte, since white pixels and padding are runs of its first.
  const starts = placesOf(bytes, u8(SOI, 0xff)).flatMap((at) => (bytes[at - 1] === 0xff ? at - 1 : []));
  return starts.slice(0, MAX_PICTURES).flatMap((start) => {
    const { segments, end } = segmentsBefore(SOS, bytes.subarray(start));
    // In a real one, each segment follows the last directly.
    const isReal = segments.some(isFrameHeader) && 2 + lengthOf(segments.map(({ whole }) => whole)) === end;
    return isReal ? { start, end: start + splitJpeg(bytes.subarray(start)).end } : [];
  });
}

export const hasPrefix = (segment: Segment, marker: number, prefix: string): boolean =>
  segment.marker === marker && startsWith(segment.payload, prefix);

export const isFrameHeader = ({ marker }: Segment): boolean =>
  marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

export function segment(marker: number, ...payload: Uint8Array[]): Uint8Array {
  const length = lengthOf(payload);
  if (length > MAX_PAYLOAD) throw failure('tagsTooLong', { field: 'tags' });
  return concat([Uint8Array.of(0xff, marker), integers([length + 2], 2), ...payload]);
}

/** Spreads a block over as many segments as it needs, each with a header of its own. */
export function segmentsFor(
  marker: number,
  block: Uint8Array,
  header: (piece: { index: number; count: number; offset: number }) => Uint8Array[],
): Uint8Array[] {
  const room = MAX_PAYLOAD - lengthOf(header({ index: 0, count: 0, offset: 0 }));
  const count = Math.ceil(block.length / room);
  return Array.from({ length: count }, (_, index) => {
    const offset = index * room;
    return segment(marker, ...header({ index, count, offset }), block.subarray(offset, offset + room));
  });
}
