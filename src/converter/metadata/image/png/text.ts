import { strFromU8, strToU8 } from 'fflate';

import { latin1, textAt } from '../../../containers/bytes';
import { checkBlockSize, type BlockName } from '../../../containers/guards';
import { inflate, pngChunk, type PngChunk } from '../../../containers/png';
import type { Metadata } from '../../../model/types';
import { customKey, type TagKey } from '../../keys';
import { rowsOfExifName } from '../exif/fields';
import { ANY_ROW, keepsUnknown, OTHER_FIELDS, type Sieve } from '../sieve';

const TEXT_CHUNKS = ['tEXt', 'zTXt', 'iTXt'];
/** Each may be inflated, so only this many are read. */
const MAX_TEXTS = 200;
const TEXT_KEYWORDS = new Map<string, TagKey>([
  ['Title', 'title'],
  ['Author', 'artist'],
  ['Description', 'description'],
  ['Comment', 'comment'],
  ['Copyright', 'copyright'],
  ['Creation Time', 'date'],
  ['Software', 'software'],
]);

const afterNul = (data: Uint8Array): Uint8Array => data.subarray(data.indexOf(0) + 1);

export const isText = ({ type }: PngChunk): boolean => TEXT_CHUNKS.includes(type);

export const keywordOf = ({ data }: PngChunk): string => textAt(data, 0, 80).split('\0')[0];

export function textBody(name: BlockName, { type, data }: PngChunk): Uint8Array | undefined {
  checkBlockSize(name, data.length);
  const rest = afterNul(data);
  if (type === 'tEXt') return rest;
  if (type !== 'iTXt') return inflate(name, rest.subarray(1));
  // A compression flag and method, a language and a translated keyword come first.
  const body = afterNul(afterNul(rest.subarray(2)));
  return rest[0] ? inflate(name, body) : body;
}

export const textChunk = (keyword: string, utf8: Uint8Array): Uint8Array =>
  pngChunk('iTXt', latin1(`${keyword}\0\0\0\0\0`), utf8);

/** Before PNG had eXIf, editors stored whole blocks as text: a name, a length, then lines of hex. */
export function fromRawProfile(body: Uint8Array = new Uint8Array()): Uint8Array {
  const hex = strFromU8(body, true).trim().split('\n').slice(2).join('');
  return new Uint8Array(hex.length >> 1).map((_, index) => parseInt(hex.slice(index * 2, index * 2 + 2), 16));
}

/** The text chunks that stay, edited ones rewritten, and the rows that they give. */
export function siftTexts(texts: PngChunk[], sieve: Sieve): { chunks: Uint8Array[]; rows: Metadata } {
  const rows: [string, string][] = [];
  let inflatedBytes = 0;
  const chunks = texts.flatMap((chunk, index) => {
    if (index >= MAX_TEXTS) return sieve.keeps(ANY_ROW, chunk.data) ? chunk.whole : [];
    const [keyword, body = chunk.data] = [keywordOf(chunk), textBody('text', chunk)];
    checkBlockSize('text', (inflatedBytes += body.length));
    if (keyword.startsWith('Raw profile')) return keepsUnknown(sieve, fromRawProfile(body), ANY_ROW) ? chunk.whole : [];
    // ImageMagick's copies of EXIF fields and file times, and text that can't be inflated.
    if (keyword.includes(':') || body === chunk.data) {
      return sieve.keeps([...rowsOfExifName(keyword.replace('exif:', '')), OTHER_FIELDS], body) ? chunk.whole : [];
    }
    const key = TEXT_KEYWORDS.get(keyword) ?? customKey(keyword);
    const text = strFromU8(body, chunk.type !== 'iTXt');
    if (sieve.keeps([key], strToU8(text))) {
      rows.push([key, text]);
      return chunk.whole;
    }
    if (!Object.hasOwn(sieve.edited, key)) return [];
    rows.push([key, sieve.edited[key]]);
    return textChunk(keyword, strToU8(sieve.edited[key]));
  });
  return { chunks, rows: Object.fromEntries(rows) };
}
