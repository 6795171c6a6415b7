import { strFromU8, strToU8, zlibSync } from 'fflate';

import { integers, joinNeighbours, latin1, textAt, viewOf } from '../../containers/bytes';
import { checkBlockSize, type BlockName } from '../../containers/guards';
import { inflate, PNG_SIGNATURE, pngChunk, pngChunks, type PngChunk } from '../../containers/png';
import { failure } from '../../model/failure';
import type { Metadata } from '../../model/types';
import { customKey, isTagKey, valueTypeOf, type TagKey } from '../keys';
import { CM_PER_INCH, dpiOf, type FoundBlocks, type NewBlocks } from './blocks';

const XMP_KEYWORD = 'XML:com.adobe.xmp';
const PICTURE_CHUNKS = ['PLTE', 'tRNS', 'IDAT', 'IEND'];
/** A PNG's ways of stating its colours without a profile. */
const COLOUR_CHUNKS = ['gAMA', 'cHRM', 'sRGB', 'cICP', 'mDCV', 'cLLI'];
const TEXT_CHUNKS = ['tEXt', 'zTXt', 'iTXt'];
/** Whole blocks kept as text, and ImageMagick's copies of EXIF fields and file times. */
const NOT_A_TAG = /^Raw profile|:/;
/** Each may be inflated, so their number is bounded. */
const MAX_TEXTS = 32;
const INCHES_PER_METRE = 100 / CM_PER_INCH;
const TEXT_KEYWORDS: [TagKey, string][] = [
  ['title', 'Title'],
  ['artist', 'Author'],
  ['description', 'Description'],
  ['comment', 'Comment'],
  ['copyright', 'Copyright'],
  ['date', 'Creation Time'],
  ['software', 'Software'],
];
const afterNul = (data: Uint8Array): Uint8Array => data.subarray(data.indexOf(0) + 1);

function textBody(name: BlockName, { type, data }: PngChunk): Uint8Array | undefined {
  checkBlockSize(name, data.length);
  const rest = afterNul(data);
  if (type === 'tEXt') return rest;
  if (type !== 'iTXt') return inflate(name, rest.subarray(1));
  // A compression flag and method, a language and a translated keyword come first.
  const body = afterNul(afterNul(rest.subarray(2)));
  return rest[0] ? inflate(name, body) : body;
}

/** Before PNG had eXIf, editors stored EXIF as text: a name, a length, then lines of hex. */
function fromRawProfile(body: Uint8Array): Uint8Array {
  const hex = strFromU8(body, true).trim().split('\n').slice(2).join('');
  return new Uint8Array(hex.length >> 1).map((_, index) => parseInt(hex.slice(index * 2, index * 2 + 2), 16));
}

function textTags(texts: PngChunk[]): Metadata {
  const named = texts.map((each) => ({ each, keyword: textAt(each.data, 0, 80).split('\0')[0] }));
  const tags = named.filter(({ keyword }) => !NOT_A_TAG.test(keyword)).slice(0, MAX_TEXTS);
  return Object.fromEntries(
    tags.map(({ each, keyword }) => {
      const key = TEXT_KEYWORDS.find(([, known]) => known === keyword)?.[0] ?? customKey(keyword);
      const body = textBody('text', each) ?? new Uint8Array();
      return [key, strFromU8(body.subarray(0, 4 * valueTypeOf(key).maxLength), each.type !== 'iTXt')];
    }),
  );
}

/** pHYs holds the pixels in a unit across and down, and whether that unit is the metre. */
function dpiIn(chunks: PngChunk[]): string | undefined {
  const data = chunks.find(({ type }) => type === 'pHYs')?.data;
  return data?.[8] === 1 ? dpiOf(viewOf(data).getUint32(0) / INCHES_PER_METRE) : undefined;
}

export function findPngBlocks(bytes: Uint8Array): FoundBlocks {
  const chunks = pngChunks(bytes);
  const texts = chunks.filter(({ type }) => TEXT_CHUNKS.includes(type));
  const textChunk = (keyword: string): PngChunk | undefined =>
    texts.find(({ data }) => textAt(data, 0, keyword.length + 1) === `${keyword}\0`);

  const exif = chunks.find(({ type }) => type === 'eXIf')?.data;
  const oldExif = exif ? undefined : (textChunk('Raw profile type exif') ?? textChunk('Raw profile type APP1'));
  const oldExifBody = oldExif && textBody('EXIF', oldExif);
  const xmp = textChunk(XMP_KEYWORD);
  const icc = chunks.find(({ type }) => type === 'iCCP');
  return {
    exif: oldExifBody ? fromRawProfile(oldExifBody) : exif,
    xmp: xmp && textBody('XMP', xmp),
    icc: icc && textBody('colour profile', icc),
    text: { ...textTags(texts), dpi: dpiIn(chunks) },
  };
}

const writeText = (keyword: string, utf8: Uint8Array): Uint8Array =>
  pngChunk('iTXt', latin1(`${keyword}\0\0\0\0\0`), utf8);

export function replacePngBlocks(bytes: Uint8Array, blocks: NewBlocks): Uint8Array[] {
  const { exif, xmp, icc, text = {}, asStored } = blocks;
  const chunks = pngChunks(bytes);
  if (chunks[0]?.type !== 'IHDR' || chunks[chunks.length - 1].type !== 'IEND') throw failure('damaged');
  const parts = [latin1(PNG_SIGNATURE), chunks[0].whole];
  if (icc) parts.push(pngChunk('iCCP', latin1('ICC profile\0\0'), zlibSync(icc)));
  if (exif) parts.push(pngChunk('eXIf', exif));
  if (xmp) parts.push(writeText(XMP_KEYWORD, xmp));
  const perMetre = Math.round(Number(text.dpi) * INCHES_PER_METRE);
  if (perMetre) parts.push(pngChunk('pHYs', integers([perMetre, perMetre], 4), Uint8Array.of(1)));
  for (const [key, value] of Object.entries(text)) {
    if (value && !isTagKey(key)) parts.push(writeText(key, strToU8(value)));
  }
  const kept = asStored ? [...COLOUR_CHUNKS, ...PICTURE_CHUNKS] : PICTURE_CHUNKS;
  const picture = chunks.filter(({ type }) => kept.includes(type));
  return [...parts, ...joinNeighbours(picture.map(({ whole }) => whole))];
}
