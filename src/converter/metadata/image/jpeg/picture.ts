import { concat } from '../../../containers/bytes';
import { APP0, APP14, APP15, APP2, hasPrefix, segment, SOS, type Segment } from '../../../containers/jpeg';
import { isMpfSegment } from '../../../containers/jpeg-mpf';
import { failure } from '../../../model/failure';
import type { Metadata } from '../../../model/types';
import type { FoundBlocks, TagBlocks } from '../blocks';
import { densityAt, dpiOf, siftDensity } from '../density';
import { exifTreeOf, siftExif } from '../exif/sift';
import { exifBlockOf } from '../exif/write';
import { siftResources } from '../iptc';
import { siftProfile } from '../profile';
import { keepsUnknown, type Sieve } from '../sieve';
import type { Attachments } from '../xmp/directory';
import { siftXmp } from '../xmp/sift';
import {
  blockSegment,
  blockSegments,
  bodiesOf,
  extendedXmpIn,
  extendedXmpSegments,
  isBlockSegment,
  jfifDensity,
  jfifSegment,
  profileIn,
  profileSegments,
  siftComments,
} from './segments';

export interface SiftedJpeg {
  blocks: FoundBlocks;
  /** The segments that describe the picture, and those that code it. */
  write(blocks: TagBlocks, added: Metadata): { head: Uint8Array[]; coded: Uint8Array[] };
}

const ADOBE_BYTES = 12;

export const isIsoGainMap = (each: Segment): boolean => hasPrefix(each, APP2, 'urn:iso:std:iso:ts:21496:-1\0');

const isApplication = ({ marker }: Segment): boolean => marker >= APP0 && marker <= APP15;

/** Adobe's segment says how the colours are coded. */
const isColourCoding = (each: Segment): boolean => hasPrefix(each, APP14, 'Adobe');

const holdsPreview = (each: Segment): boolean => hasPrefix(each, APP0, 'JFXX\0') || hasPrefix(each, APP2, 'FPXR\0');

/** Its tables, frame header and scans. In a file with no end marker, what seems to follow the last scan is none of it. */
function codedPicture(segments: Segment[]): Uint8Array[] {
  const end = segments.map(({ marker }) => marker).lastIndexOf(SOS) + 1;
  if (end === 0) throw failure('damaged');
  return segments.slice(0, end).flatMap(({ marker, whole }) => (marker < APP0 ? whole : []));
}

/** A block can run on over several segments, so those with one marker stay or go together. */
function siftUnknown(segments: Segment[], sieve: Sieve): Segment[] {
  const known = [isBlockSegment, isIsoGainMap, isColourCoding, isMpfSegment, holdsPreview];
  const unknown = segments.filter((each) => isApplication(each) && !known.some((is) => is(each)));
  return [...new Set(unknown.map(({ marker }) => marker))].flatMap((marker) => {
    const run = unknown.filter((each) => each.marker === marker);
    return keepsUnknown(sieve, concat(run.map(({ payload }) => payload))) ? run : [];
  });
}

/** One picture of a JPEG file: the main one, or one that follows it. */
export function siftJpegPicture(segments: Segment[], sieve: Sieve, attachments: Attachments): SiftedJpeg {
  const [jfif] = bodiesOf('jfif', segments);
  const density = siftDensity(jfifDensity(jfif), sieve);
  const extended = extendedXmpIn(segments);
  const extendedXmp = siftXmp(extended?.packet, sieve, attachments);
  const [xmp, ...moreXmp] = bodiesOf('xmp', segments).flatMap(
    (packet) => siftXmp(packet, sieve, { ...attachments, keepsExtension: Boolean(extendedXmp) }) ?? [],
  );
  const { resources, iptc } = siftResources(concat(bodiesOf('resources', segments)), sieve);
  const comments = siftComments(segments, sieve);
  const others = [...siftUnknown(segments, sieve), ...(attachments.hasLayer ? segments.filter(isIsoGainMap) : [])];

  const write: SiftedJpeg['write'] = (blocks, added) => {
    const exif = exifBlockOf(blocks.exif);
    const head = [
      ...(jfif ? [jfifSegment(jfif, added.dpi ? densityAt(added.dpi) : density)] : []),
      ...(exif ? [blockSegment('exif', exif)] : []),
      ...[blocks.xmp, ...moreXmp].flatMap((packet) => (packet ? blockSegment('xmp', packet) : [])),
      ...(extended && extendedXmp ? extendedXmpSegments(extended.guid, extendedXmp) : []),
      ...profileSegments(blocks.icc),
      ...blockSegments('resources', resources),
      ...others.map(({ whole }) => whole),
      ...segments.filter(isColourCoding).map(({ payload }) => segment(APP14, payload.subarray(0, ADOBE_BYTES))),
      ...comments.segments,
    ];
    return {
      head,
      coded: codedPicture(segments),
    };
  };

  const blocks = {
    exif: siftExif(exifTreeOf(bodiesOf('exif', segments)[0]), sieve, attachments.hasLayer),
    xmp,
    moreXmp: [...moreXmp, ...(extendedXmp ? [extendedXmp] : [])],
    icc: siftProfile(profileIn(segments), sieve),
    iptc,
    text: { comment: comments.text, dpi: density && dpiOf(density) },
  };
  return { blocks, write };
}
