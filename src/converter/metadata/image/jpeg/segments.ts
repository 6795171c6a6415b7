import { strFromU8, strToU8 } from 'fflate';

import { concat, latin1, lengthOf, textAt, u16, u32, u8, viewOf } from '../../../containers/bytes';
import { checkBlockSize, type BlockName } from '../../../containers/guards';
import { APP0, APP1, APP13, APP2, COM, hasPrefix, segment, segmentsFor, type Segment } from '../../../containers/jpeg';
import { RESOURCES_PREFIX } from '../../../containers/jpeg-resources';
import { EXIF_PREFIX } from '../../../containers/tiff';
import { CM_PER_INCH, type Density } from '../density';
import { keepsUnknown, type Sieve } from '../sieve';

/** The segments that hold a block: their marker, their prefix and the block's name. */
const KINDS = {
  jfif: [APP0, 'JFIF\0', 'text'],
  exif: [APP1, EXIF_PREFIX, 'EXIF'],
  xmp: [APP1, 'http://ns.adobe.com/xap/1.0/\0', 'XMP'],
  extendedXmp: [APP1, 'http://ns.adobe.com/xmp/extension/\0', 'XMP'],
  icc: [APP2, 'ICC_PROFILE\0', 'colour profile'],
  resources: [APP13, RESOURCES_PREFIX, 'IPTC'],
  comment: [COM, '', 'text'],
} satisfies Record<string, [number, string, BlockName]>;

type Kind = keyof typeof KINDS;

const ENCODER_NOTE = /^(Lavc\d|CREATOR: gd-jpeg|AppleMark)/;
const GUID_LENGTH = 32;
/** By JFIF's code for the unit. */
const UNITS_PER_INCH = [0, 1, CM_PER_INCH];
/** Apple marks a file that has further pictures after JFIF's own fields. */
const APPLE_MARK = 'AMPF';

export const isBlockSegment = (each: Segment): boolean =>
  Object.values(KINDS).some(([marker, prefix]) => hasPrefix(each, marker, prefix));

export function bodiesOf(kind: Kind, segments: Segment[]): Uint8Array[] {
  const [marker, prefix, name] = KINDS[kind];
  const bodies = segments
    .filter((each) => hasPrefix(each, marker, prefix))
    .map(({ payload }) => payload.subarray(prefix.length));
  checkBlockSize(name, lengthOf(bodies));
  return bodies;
}

export const blockSegment = (kind: Kind, ...body: Uint8Array[]): Uint8Array =>
  segment(KINDS[kind][0], latin1(KINDS[kind][1]), ...body);

export const blockSegments = (
  kind: Kind,
  block: Uint8Array | undefined,
  header?: Parameters<typeof segmentsFor>[2],
): Uint8Array[] =>
  block ? segmentsFor(KINDS[kind][0], block, (piece) => [latin1(KINDS[kind][1]), ...(header?.(piece) ?? [])]) : [];

/** Each piece of a profile starts with its number and the count of pieces. */
export function profileIn(segments: Segment[]): Uint8Array {
  const pieces = bodiesOf('icc', segments).sort((a, b) => a[0] - b[0]);
  return concat(pieces.map((piece) => piece.subarray(2)));
}

export const profileSegments = (icc: Uint8Array | undefined): Uint8Array[] =>
  blockSegments('icc', icc, ({ index, count }) => [u8(index + 1, count)]);

/** Each piece of extended XMP starts with the id that the main packet gives it, the whole length and its own offset. */
export function extendedXmpIn(segments: Segment[]): { guid: string; packet: Uint8Array } | undefined {
  const all = bodiesOf('extendedXmp', segments).filter(({ length }) => length > GUID_LENGTH + 8);
  const guid = /HasExtendedXMP\W+(\w{32})/.exec(strFromU8(concat(bodiesOf('xmp', segments)), true))?.[1];
  if (!guid || all.length === 0) return undefined;
  const offsetOf = (piece: Uint8Array): number => viewOf(piece).getUint32(GUID_LENGTH + 4);
  const pieces = all
    .filter((piece) => textAt(piece, 0, GUID_LENGTH) === guid)
    .sort((a, b) => offsetOf(a) - offsetOf(b));
  return { guid, packet: concat(pieces.map((piece) => piece.subarray(GUID_LENGTH + 8))) };
}

export const extendedXmpSegments = (guid: string, packet: Uint8Array): Uint8Array[] =>
  blockSegments('extendedXmp', packet, ({ offset }) => [latin1(guid), u32(packet.length, offset)]);

export function jfifDensity(body: Uint8Array | undefined): Density | undefined {
  if (!body || body.length < 7) return undefined;
  return {
    across: viewOf(body).getUint16(3),
    down: viewOf(body).getUint16(5),
    unitsPerInch: UNITS_PER_INCH[body[2]] ?? 0,
  };
}

/** The version stays; the two zeros say that no thumbnail follows. */
export function jfifSegment(
  stored: Uint8Array,
  density: Density = { across: 1, down: 1, unitsPerInch: 0 },
): Uint8Array {
  const numbers = [u8(UNITS_PER_INCH.indexOf(density.unitsPerInch)), u16(density.across, Math.round(density.down), 0)];
  return blockSegment(
    'jfif',
    stored.subarray(0, 2),
    ...numbers,
    latin1(textAt(stored, 9) === APPLE_MARK ? APPLE_MARK : ''),
  );
}

/** The first comment that no encoder wrote is the row. */
export function siftComments(segments: Segment[], sieve: Sieve): { segments: Uint8Array[]; text?: string } {
  const stored = bodiesOf('comment', segments);
  const own = stored.find((body) => !ENCODER_NOTE.test(textAt(body, 0, 20)));
  const edited = sieve.edited.comment ? strToU8(sieve.edited.comment) : undefined;
  const comment = own && (sieve.keeps(['comment'], own) ? own : edited);
  const kept = stored.flatMap((body) => (body === own ? (comment ?? []) : keepsUnknown(sieve, body) ? body : []));
  return { segments: kept.map((body) => blockSegment('comment', body)), text: comment && strFromU8(comment) };
}
