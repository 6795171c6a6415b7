import { strFromU8 } from 'fflate';

import { fromUtf16, textAt } from '../../containers/bytes';
import { id3Frames, readId3v1, readId3v2 } from '../../containers/id3';
import { bodiesAt } from '../../containers/mp4/boxes';
import type { FilesPort } from '../../model/ports';
import type { Metadata } from '../../model/types';
import type { TagKey } from '../facts';

/** Facts that can have several values, with their names in ID3 and in an iTunes list. */
const LISTS: [key: TagKey, id3: string, itunes: string][] = [
  ['artist', 'TPE1', '©ART'],
  ['albumArtist', 'TPE2', 'aART'],
  ['composer', 'TCOM', '©wrt'],
  ['genre', 'TCON', '©gen'],
];
const [LATIN_1, UTF_16_MARKED, UTF_8] = [0, 1, 3];

function id3Texts(body: Uint8Array): string[] {
  const [encoding, bytes] = [body[0], body.subarray(1)];
  const isWide = encoding !== LATIN_1 && encoding !== UTF_8;
  const text = isWide
    ? fromUtf16(bytes, encoding === UTF_16_MARKED && bytes[0] === 0xff)
    : strFromU8(bytes, encoding === LATIN_1);
  return text.split('\0');
}

function joinedLists(valuesOf: (row: (typeof LISTS)[number]) => string[]): Metadata {
  const lists = LISTS.map((row) => ({
    key: row[0],
    values: valuesOf(row)
      .map((value) => value.trim())
      .filter(Boolean),
  }));
  return Object.fromEntries(
    lists.filter(({ values }) => values.length > 1).map(({ key, values }) => [key, values.join('; ')]),
  );
}

/** The tags that FFmpeg reads wrongly: it keeps one value of a list, and takes ID3v1 for UTF-8. */
export async function misreadTags(
  { input, demuxer, index }: { input: string; demuxer: string; index?: Uint8Array },
  files: FilesPort,
): Promise<Metadata> {
  if (index) {
    // "meta" starts with a version, and "data" with a type and a locale.
    const lists = bodiesAt(index, 'udta', 'meta').flatMap((meta) => bodiesAt(meta.subarray(4), 'ilst'));
    return joinedLists(([, , name]) =>
      lists.flatMap((list) => bodiesAt(list, name, 'data')).map((data) => strFromU8(data.subarray(8))),
    );
  }
  if (demuxer !== 'mp3' && demuxer !== 'aac') return {};
  const tag = await readId3v2(input, files);
  if (!tag) return readId3v1(input, files);
  const frames = id3Frames(tag);
  return joinedLists(([, name]) =>
    frames.filter(({ id }) => textAt(id, 0) === name).flatMap(({ body }) => id3Texts(body)),
  );
}
