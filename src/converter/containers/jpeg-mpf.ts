import { concat, latin1, u32, viewOf } from './bytes';
import { APP2, hasPrefix, segment, type Segment } from './jpeg';
import { fieldOf, isLittleEndian, readFirstDirectory, TYPE } from './tiff';
import { writeTiff } from './tiff-write';

// The Multi-Picture Format (CIPA DC-007) lists the JPEGs that follow the first. Its offsets count from its own header.
const PREFIX = 'MPF\0';
const [VERSION, COUNT, ENTRIES] = [0xb000, 0xb001, 0xb002];
const ENTRY_BYTES = 16;
/** The top two bits tie a picture to its thumbnails. */
const WITHOUT_TIES = 0x3fffffff;
export const MPF_PRIMARY = 0x030000;

export const isMpfSegment = (each: Segment): boolean => hasPrefix(each, APP2, PREFIX);

export const isMpfThumbnail = (kind: number): boolean => ((kind >> 16) & 0xff) === 1;

/** The listed pictures, the first included, with their offsets in the file. */
export function readMpf(file: Uint8Array, segments: Segment[]): { kind: number; start: number }[] {
  const tiff = segments.find(isMpfSegment)?.payload.subarray(PREFIX.length);
  const entries = tiff && fieldOf(readFirstDirectory(tiff), ENTRIES)?.data;
  if (!tiff || !entries) return [];
  const numberAt = (offset: number): number => viewOf(entries).getUint32(offset, isLittleEndian(tiff));
  return Array.from({ length: Math.floor(entries.length / ENTRY_BYTES) }, (_, index) => ({
    kind: numberAt(index * ENTRY_BYTES) & WITHOUT_TIES,
    start: index && tiff.byteOffset - file.byteOffset + numberAt(index * ENTRY_BYTES + 8),
  }));
}

/** The segment, to be put at offset `at` of the first picture. The pictures' places are given as they are without it. */
export function mpfSegment(at: number, pictures: { kind: number; start: number; length: number }[]): Uint8Array {
  const header = at + 4 + PREFIX.length;
  function withOwnLength(own: number): Uint8Array {
    const entries = pictures.map(({ kind, start, length }) =>
      start === 0 ? u32(kind, length + own, 0, 0) : u32(kind, length, start + own - header, 0),
    );
    const fields = [
      { tag: VERSION, type: TYPE.undefined, data: latin1('0100') },
      { tag: COUNT, type: TYPE.long, data: u32(pictures.length) },
      { tag: ENTRIES, type: TYPE.undefined, data: concat(entries) },
    ];
    return segment(APP2, latin1(PREFIX), ...writeTiff({ directory: { fields }, little: false }));
  }
  return withOwnLength(withOwnLength(0).length);
}
