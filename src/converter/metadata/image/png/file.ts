import { strToU8, zlibSync } from 'fflate';

import { concat, joinNeighbours, latin1, lengthOf, startsWith } from '../../../containers/bytes';
import { PNG_SIGNATURE, pngChunk, pngChunks, type PngChunk } from '../../../containers/png';
import { failure } from '../../../model/failure';
import type { Metadata } from '../../../model/types';
import { isTagKey } from '../../keys';
import type { SiftedFile, TagBlocks } from '../blocks';
import { densityAt, dpiOf, siftDensity } from '../density';
import { exifTreeOf, siftExif } from '../exif/sift';
import { exifBlockOf } from '../exif/write';
import { siftProfile } from '../profile';
import { innerSieve, keepsUnknown, type Sieve } from '../sieve';
import { siftTrailer } from '../trailer';
import { siftXmp } from '../xmp/sift';
import { densityChunk, pngDensity } from './density';
import { fromRawProfile, isText, keywordOf, siftTexts, textBody, textChunk } from './text';

const XMP_KEYWORD = 'XML:com.adobe.xmp';
const PROFILE_NAME = 'ICC profile';
const PICTURE_CHUNKS = ['PLTE', 'tRNS', 'IDAT', 'acTL', 'fcTL', 'fdAT', 'IEND'];
/** A PNG's ways of stating its colours without a profile, and the values of its gain map. */
const COLOUR_CHUNKS = ['gAMA', 'cHRM', 'sRGB', 'sBIT', 'cICP', 'mDCV', 'cLLI', 'gmAP'];
const BLOCK_CHUNKS = ['IHDR', 'iCCP', 'eXIf', 'pHYs'];
/** Holds the gain map as a whole PNG. */
const GAIN_MAP = 'gdAT';

function siftGainMap({ data }: PngChunk, sieve: Sieve): () => Uint8Array {
  const { blocks, write } = siftPng(data, innerSieve(sieve), true);
  return () => pngChunk(GAIN_MAP, concat(write(blocks, {})));
}

export function siftPng(bytes: Uint8Array, sieve: Sieve, isGainMap = false): SiftedFile {
  const chunks = pngChunks(bytes);
  const [profile, exifChunk, gainMap] = ['iCCP', 'eXIf', GAIN_MAP].map((name) =>
    chunks.find(({ type }) => type === name),
  );
  const named = (...keywords: string[]): PngChunk | undefined =>
    chunks.find((chunk) => isText(chunk) && keywords.includes(keywordOf(chunk)));
  const xmpChunk = named(XMP_KEYWORD);
  const oldExif = exifChunk ? undefined : named('Raw profile type exif', 'Raw profile type APP1');
  const texts = siftTexts(
    chunks.filter((chunk) => isText(chunk) && chunk !== xmpChunk && chunk !== oldExif),
    sieve,
  );

  const hasGainMap = gainMap && !isGainMap && startsWith(gainMap.data, PNG_SIGNATURE);
  const gainMapChunk = hasGainMap && siftGainMap(gainMap, sieve);
  const rest = chunks.filter((chunk) => {
    if (isText(chunk) || BLOCK_CHUNKS.includes(chunk.type)) return false;
    if (PICTURE_CHUNKS.includes(chunk.type) || (hasGainMap && chunk === gainMap)) return true;
    return COLOUR_CHUNKS.includes(chunk.type) ? sieve.isCopy : keepsUnknown(sieve, chunk.data);
  });
  const trailer = siftTrailer(bytes.subarray(PNG_SIGNATURE.length + lengthOf(chunks.map(({ whole }) => whole))), sieve);

  const storedIcc = profile && textBody('colour profile', profile);
  const storedXmp = xmpChunk && textBody('XMP', xmpChunk);
  // The name that a PNG gives its profile can be the monitor's.
  const profileName = profile && keywordOf(profile);
  const keepsName =
    profileName && (/^icc( profile)?$/i.test(profileName) || sieve.keeps(['monitor'], latin1(profileName)));
  const density = siftDensity(pngDensity(chunks), sieve);

  function profileChunk(icc: Uint8Array): Uint8Array {
    if (profile && keepsName && icc === storedIcc) return profile.whole;
    return pngChunk('iCCP', latin1(`${PROFILE_NAME}\0\0`), zlibSync(icc));
  }

  function write({ exif: tree, xmp, icc }: TagBlocks, added: Metadata): Uint8Array[] {
    if (chunks[0]?.type !== 'IHDR' || chunks[chunks.length - 1].type !== 'IEND') throw failure('damaged');
    const [exif, newDensity] = [exifBlockOf(tree), added.dpi ? densityAt(added.dpi) : density];
    const parts = [
      bytes.subarray(0, PNG_SIGNATURE.length),
      chunks[0].whole,
      icc && profileChunk(icc),
      exif && pngChunk('eXIf', exif),
      newDensity && densityChunk(newDensity),
      xmp && (xmp === storedXmp ? xmpChunk?.whole : textChunk(XMP_KEYWORD, xmp)),
      ...texts.chunks,
      ...Object.entries(added).map(([key, text]) => (isTagKey(key) ? undefined : textChunk(key, strToU8(text)))),
      ...rest.map((chunk) => (gainMapChunk && chunk === gainMap ? gainMapChunk() : chunk.whole)),
      trailer,
    ];
    return joinNeighbours(parts.filter((part) => part !== undefined));
  }

  const blocks = {
    exif: siftExif(exifTreeOf(oldExif ? fromRawProfile(textBody('EXIF', oldExif)) : exifChunk?.data), sieve),
    xmp: siftXmp(storedXmp, sieve),
    icc: siftProfile(storedIcc, sieve),
    text: { ...texts.rows, dpi: density && dpiOf(density) },
  };
  return { blocks, hasGainMap, write };
}
