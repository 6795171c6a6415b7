import { strFromU8 } from 'fflate';

import { concat, integers, latin1, lengthOf, startsWith } from '../../containers/bytes';
import { checkBlockSize } from '../../containers/guards';
import {
  APP0,
  APP1,
  APP13,
  APP14,
  APP15,
  APP2,
  COM,
  EOI,
  MAX_PAYLOAD,
  segment,
  segmentsBefore,
  SOI,
  SOS,
  type Segment,
} from '../../containers/jpeg';
import { EXIF_PREFIX } from '../../containers/tiff';
import { failure } from '../../model/failure';
import { CM_PER_INCH, dpiOf, type FoundBlocks, type TagBlocks } from './blocks';

const XMP_PREFIX = 'http://ns.adobe.com/xap/1.0/\0';
const EXTENDED_XMP_PREFIX = 'http://ns.adobe.com/xmp/extension/\0';
const ICC_PREFIX = 'ICC_PROFILE\0';
const JFIF_PREFIX = 'JFIF\0';
const ENCODER_NOTE = /^(Lavc\d|CREATOR: gd-jpeg|AppleMark)/;
const ICC_PIECE = MAX_PAYLOAD - ICC_PREFIX.length - 2;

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
  if (!isComplete || !segments.some(({ marker }) => marker === SOS)) throw failure('damaged');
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
