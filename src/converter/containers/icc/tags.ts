import { concat, latin1, lengthOf, textAt, u16, u32, viewOf } from '../bytes';

export const HEADER_BYTES = 128;
const TAG_TABLE = HEADER_BYTES + 4;
const ENTRY_BYTES = 12;

/** A profile's tags by name. Names that share their data in the file share one array. */
export type IccTags = Record<string, Uint8Array>;

/** The colours that a profile describes, such as "RGB ", "GRAY" or "CMYK". */
export const colourSpaceOf = (icc: Uint8Array): string => textAt(icc, 16);

/** Leaves out tags whose data lies outside the profile. */
export function readIccTags(icc: Uint8Array): Partial<IccTags> {
  if (icc.length < TAG_TABLE) return {};
  const view = viewOf(icc);
  const end = Math.min(icc.length, TAG_TABLE + view.getUint32(HEADER_BYTES) * ENTRY_BYTES);
  const tags: IccTags = {};
  const byOffset = new Map<number, Uint8Array>();
  for (let at = TAG_TABLE; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    const [offset, length] = [view.getUint32(at + 4), view.getUint32(at + 8)];
    if (offset + length > icc.length) continue;
    const data = byOffset.get(offset) ?? icc.subarray(offset, offset + length);
    byOffset.set(offset, data);
    tags[textAt(icc, at)] = data;
  }
  return tags;
}

export const D50 = [0.9642, 1, 0.82491];

export const fixedPoint = (values: number[]): Uint8Array => u32(...values.map((value) => Math.round(value * 0x10000)));

/** A header must have a date, so every profile written here gets the same one. */
const CREATED = u16(2020, 1, 1);

/** `kind` is bytes 8 to 23 of the header: the version, the device class and both colour spaces. */
export function writeProfile(kind: Uint8Array, tags: IccTags, intent = 0): Uint8Array {
  const bodies = [...new Set(Object.values(tags))];
  const aligned = bodies.map((body) => concat([body, new Uint8Array(-body.length & 3)]));
  const entries = Object.entries(tags);
  const start = TAG_TABLE + entries.length * ENTRY_BYTES;
  const table = entries.flatMap(([name, body]) => [
    latin1(name),
    u32(start + lengthOf(aligned.slice(0, bodies.indexOf(body))), body.length),
  ]);
  const header = new Uint8Array(HEADER_BYTES);
  header.set(concat([u32(start + lengthOf(aligned), 0), kind, CREATED]));
  header.set(latin1('acsp'), 36);
  header.set(concat([u32(intent), fixedPoint(D50)]), 64);
  return concat([header, u32(entries.length), ...table, ...aligned]);
}

/** The name and the copyright notice that every profile must have, as its major version stores them. */
export function textTags(version: number, name: string, notice: string): IccTags {
  const localised = (text: string): Uint8Array =>
    concat([latin1('mluc'), u32(0, 1, 12), latin1('enUS'), u32(text.length * 2, 28), u16(...latin1(text))]);
  if (version >= 4) return { desc: localised(name), cprt: localised(notice) };
  const emptyTranslations = new Uint8Array(78);
  return {
    desc: concat([latin1('desc'), u32(0, name.length + 1), latin1(`${name}\0`), emptyTranslations]),
    cprt: concat([latin1('text'), u32(0), latin1(`${notice}\0`)]),
  };
}

/** Viewers show a picture without a profile that they can't read, and so do we. */
export function unlessMangled<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if ((error as Error).name === 'RangeError') return undefined;
    throw error;
  }
}
