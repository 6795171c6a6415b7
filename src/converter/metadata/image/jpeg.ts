import { strFromU8 } from 'fflate';
import { ConversionError } from '../../errors';
import { checkBlockSize, CM_PER_INCH, damaged, dpiOf, EXIF_PREFIX, type FoundBlocks, type TagBlocks } from './blocks';
import { concat, integers, latin1, lengthOf, startsWith } from '../../bytes';

const [SOI, EOI, SOS, COM] = [0xd8, 0xd9, 0xda, 0xfe];
const [APP0, APP1, APP2, APP13, APP14, APP15] = [0xe0, 0xe1, 0xe2, 0xed, 0xee, 0xef];
const XMP_PREFIX = 'http://ns.adobe.com/xap/1.0/\0';
const EXTENDED_XMP_PREFIX = 'http://ns.adobe.com/xmp/extension/\0';
const ICC_PREFIX = 'ICC_PROFILE\0';
const JFIF_PREFIX = 'JFIF\0';
const ENCODER_NOTE = /^(Lavc\d|CREATOR: gd-jpeg|AppleMark)/;
const MAX_PAYLOAD = 65533;
const ICC_PIECE = MAX_PAYLOAD - ICC_PREFIX.length - 2;
const MAX_SEGMENTS = 65536;

interface Segment {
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
function segmentsBefore(last: number, bytes: Uint8Array): { segments: Segment[]; isComplete: boolean } {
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

export function findJpegBlocks(bytes: Uint8Array): FoundBlocks {
  const { segments } = segmentsBefore(SOS, bytes);
  const matching = (marker: number, prefix: string): Segment[] =>
    segments.filter((segment) => segment.marker === marker && startsWith(segment.payload, prefix));
  const bodies = (marker: number, prefix: string): Uint8Array[] =>
    matching(marker, prefix).map(({ payload }) => payload.subarray(prefix.length));

  const [exif, xmp, icc] = [bodies(APP1, EXIF_PREFIX), bodies(APP1, XMP_PREFIX), bodies(APP2, ICC_PREFIX)];
  const iptc = matching(APP13, 'Photoshop 3.0\0').map(({ whole }) => whole);
  const comment = bodies(COM, '')
    .map((body) => strFromU8(body))
    .find((text) => !ENCODER_NOTE.test(text));
  const [, , unit, densityHigh, densityLow] = bodies(APP0, JFIF_PREFIX)[0] ?? [];
  checkBlockSize('EXIF', lengthOf(exif));
  checkBlockSize('XMP', lengthOf([...xmp, ...bodies(APP1, EXTENDED_XMP_PREFIX)]));
  checkBlockSize('IPTC', lengthOf(iptc));
  checkBlockSize('colour profile', lengthOf(icc));

  // Each piece of a profile starts with its number and the count of pieces.
  icc.sort((a, b) => a[0] - b[0]);
  return {
    exif: exif[0],
    xmp: xmp[0],
    iptc: iptc[0],
    icc: icc.length > 0 ? concat(icc.map((piece) => piece.subarray(2))) : undefined,
    text: { comment, dpi: dpiOf((densityHigh * 256 + densityLow) * [0, 1, CM_PER_INCH][unit]) },
  };
}

function segment(marker: number, ...payload: Uint8Array[]): Uint8Array {
  const length = lengthOf(payload);
  if (length > MAX_PAYLOAD) {
    throw new ConversionError('The metadata is too long for a JPEG. Shorten or remove the longest rows.');
  }
  return concat([Uint8Array.of(0xff, marker), integers([length + 2], 2), ...payload]);
}

function iccSegments(icc: Uint8Array): Uint8Array[] {
  const count = Math.ceil(icc.length / ICC_PIECE);
  return Array.from({ length: count }, (_, index) => {
    const piece = icc.subarray(index * ICC_PIECE, (index + 1) * ICC_PIECE);
    return segment(APP2, latin1(ICC_PREFIX), Uint8Array.of(index + 1, count), piece);
  });
}

/** Adobe's APP14 says how the colours are coded, so it belongs to the picture. */
const isPicture = ({ marker, payload }: Segment): boolean =>
  marker === APP14 ? startsWith(payload, 'Adobe') : marker !== COM && (marker < APP0 || marker > APP15);

export function replaceJpegBlocks(bytes: Uint8Array, { exif, xmp, icc, text }: TagBlocks): Uint8Array[] {
  const { segments, isComplete } = segmentsBefore(EOI, bytes);
  if (!isComplete || !segments.some(({ marker }) => marker === SOS)) throw damaged();
  const jfif = segments.find(({ marker, payload }) => marker === APP0 && startsWith(payload, JFIF_PREFIX));
  const dpi = Number(text?.dpi ?? 0);
  const density = [Uint8Array.of(dpi ? 1 : 0), integers([dpi || 1, dpi || 1], 2)];
  return [
    Uint8Array.of(0xff, SOI),
    // The version stays; the two zeros say that no thumbnail follows.
    ...(jfif ? [segment(APP0, jfif.payload.subarray(0, 7), ...density, Uint8Array.of(0, 0))] : []),
    ...(exif ? [segment(APP1, latin1(EXIF_PREFIX), exif)] : []),
    ...(xmp ? [segment(APP1, latin1(XMP_PREFIX), xmp)] : []),
    ...(icc ? iccSegments(icc) : []),
    ...segments.filter(isPicture).map(({ whole }) => whole),
    Uint8Array.of(0xff, EOI),
  ];
}
