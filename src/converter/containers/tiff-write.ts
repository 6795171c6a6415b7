import { concat, integers, joinNeighbours, latin1, lengthOf } from './bytes';
import {
  allFields,
  HEADER_BYTES,
  TYPE,
  TYPE_BYTES,
  type Directory,
  type Field,
  type Strips,
  type TiffTree,
} from './tiff';

const even = (offset: number): number => offset + (offset % 2);

/** Hands out even offsets from `start` on: before the pinned field while there is room, and otherwise after it. */
function allocator(start: number, pinned: Field | undefined): (length: number) => number {
  const limit = pinned?.pinnedAt ?? Infinity;
  const gaps = [
    { next: start, limit },
    { next: even(limit + (pinned?.data.length ?? 0)), limit: Infinity },
  ];
  return (length) => {
    const gap = gaps.find((each) => each.next + length <= each.limit)!;
    const offset = gap.next;
    gap.next = even(offset + length);
    return offset;
  };
}

/** The bytes from offset `start` on, and the offset of the directory among them. */
export function layOut(
  { directory, little }: TiffTree,
  start: number,
  strips?: Strips,
): { parts: Uint8Array[]; first: number } {
  const pinned = allFields(directory).find(({ pinnedAt }) => pinnedAt);
  const reserve = allocator(start, pinned);
  const placed: { offset: number; parts: Uint8Array[] }[] = [];
  const place = (parts: Uint8Array[], offset = reserve(lengthOf(parts))): number => {
    placed.push({ offset, parts });
    return offset;
  };
  const pointer = (tag: number, offsets: number[]): Field => ({
    tag,
    type: TYPE.long,
    data: integers(offsets, 4, little),
  });
  const valueOf = (field: Field): Uint8Array =>
    field.data.length > 4
      ? integers([place([field.data], field === pinned ? field.pinnedAt : undefined)], 4, little)
      : concat([field.data, new Uint8Array(4 - field.data.length)]);

  function placeDirectory({ fields, children = [] }: Directory): number {
    const count = fields.length + children.length;
    const offset = reserve(2 + 12 * count + 4);
    const entries = [...fields, ...children.map(([tag, child]) => pointer(tag, [placeDirectory(child)]))]
      .sort((a, b) => a.tag - b.tag)
      .flatMap((field) => [
        integers([field.tag, field.type], 2, little),
        integers([field.data.length / TYPE_BYTES[field.type]], 4, little),
        valueOf(field),
      ]);
    return place([concat([integers([count], 2, little), ...entries, new Uint8Array(4)])], offset);
  }

  function placeStrips({ offsetsTag, pieces }: Strips): Field {
    let end = place(joinNeighbours(pieces));
    return pointer(
      offsetsTag,
      pieces.map(({ length }) => (end += length) - length),
    );
  }

  const first = placeDirectory({
    ...directory,
    fields: [...directory.fields, ...(strips ? [placeStrips(strips)] : [])],
  });
  let end = start;
  const parts = placed
    .sort((a, b) => a.offset - b.offset)
    .flatMap((block) => {
      const padding = new Uint8Array(block.offset - end);
      end = block.offset + lengthOf(block.parts);
      return [padding, ...block.parts];
    });
  return { parts: parts.filter(({ length }) => length > 0), first };
}

/** A TIFF file or, without strips, an EXIF block. Nothing is in it that no field points to. */
export function writeTiff(tree: TiffTree, strips?: Strips): Uint8Array[] {
  const { parts, first } = layOut(tree, HEADER_BYTES, strips);
  return [concat([latin1(tree.little ? 'II*\0' : 'MM\0*'), integers([first], 4, tree.little)]), ...parts];
}
