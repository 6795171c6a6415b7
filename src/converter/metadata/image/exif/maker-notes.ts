import { concat, latin1, startsWith } from '../../../containers/bytes';
import { embeddedJpegs } from '../../../containers/jpeg';
import { readDirectory, type Field } from '../../../containers/tiff';
import { layOut } from '../../../containers/tiff-write';
import type { Sieve } from '../sieve';

const APPLE_HEADER = 'Apple iOS\0\0\x01MM';
/** The two fractions from which viewers work out how bright an iPhone's gain map may get. */
const APPLE_HEADROOM_TAGS = [33, 48];
const FRACTION_BYTES = 8;

/** Apple's notes are a directory whose offsets count from their own start. */
function appleHeadroomIn(notes: Uint8Array): Uint8Array | undefined {
  if (!startsWith(notes, APPLE_HEADER)) return undefined;
  const fields = readDirectory(notes, APPLE_HEADER.length, false).filter(
    ({ tag, data }) => APPLE_HEADROOM_TAGS.includes(tag) && data.length === FRACTION_BYTES,
  );
  const { parts } = layOut({ directory: { fields }, little: false }, APPLE_HEADER.length);
  return fields.length > 0 ? concat([latin1(APPLE_HEADER), ...parts]) : undefined;
}

/** Nikon, Olympus and Pentax keep a thumbnail in their notes. Zeros take its place, since nothing in them may move. */
function withoutThumbnails(notes: Uint8Array): Uint8Array {
  const cleared = new Uint8Array(notes);
  for (const { start, end } of embeddedJpegs(notes)) cleared.fill(0, start, end);
  return cleared;
}

export function siftMakerNotes(field: Field, sieve: Sieve, hasGainMap: boolean): Field | undefined {
  const needed = hasGainMap ? appleHeadroomIn(field.data) : undefined;
  if (needed?.length !== field.data.length && sieve.keeps(['makerNotes'], field.data)) {
    return { ...field, data: withoutThumbnails(sieve.blank(field.data)) };
  }
  return needed && { ...field, data: needed, pinnedAt: undefined };
}
