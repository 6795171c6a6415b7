import { strFromU8, strToU8 } from 'fflate';

import { textAt } from '../../containers/bytes';
import { embeddedJpegs } from '../../containers/jpeg';
import { placesOf } from '../../containers/search';
import type { Metadata } from '../../model/types';
import { COPIED_ROWS } from '../facts';
import { TAG_KEYS, valueTypeOf } from '../keys';
import { LIST_ROWS } from './xmp/properties';

/**
 * Decides, field by field, what stays in a picture's file. Each container is walked once, with a sieve: reading uses one
 * that keeps everything, an encode one that keeps nothing, and a copy one that keeps what the user left alone.
 */
export interface Sieve {
  /** The pixels are the source's own, so what the file says of their look holds. FFmpeg's word doesn't. */
  isCopy: boolean;
  /** The new text of each edited row, to be written wherever the old one was. */
  edited: Metadata;
  /** `rows` are those whose facts the field holds. With none, it is one of the other fields. Text is given as UTF-8. */
  keeps(rows: readonly string[], content?: Uint8Array): boolean;
  /** For a part that is kept whole and must keep its length: blanks the texts of removed rows inside it. */
  blank(content: Uint8Array): Uint8Array;
}

export const OTHER_FIELDS = 'otherFields';
/** The rows of a block that can't be read, or that repeats another: it goes with any change. */
export const ANY_ROW = [...TAG_KEYS.filter((key) => !COPIED_ROWS.has(key)), OTHER_FIELDS];
/** A shorter text turns up by chance in coded data. */
const SHORTEST_TEXT = 4;
const SPACE = 0x20;

export const DROP_ALL: Sieve = { isCopy: false, edited: {}, keeps: () => false, blank: (content) => content };

/** Any field is one of the other fields if it gave no row, or says more than its row shows, as a second caption does. */
export function isOtherField(rows: readonly string[], content: Uint8Array, own: Metadata): boolean {
  const listed = rows.filter((key) => Object.hasOwn(own, key));
  if (listed.length === 0 || rows.includes(OTHER_FIELDS)) return true;
  const isShown = (text: string): boolean => listed.some((key) => own[key].includes(text.trim()));
  return (
    listed.every((key) => valueTypeOf(key).isVerbatim) &&
    !strFromU8(content)
      .split(/[\0\n,;]/)
      .every(isShown)
  );
}

function mentionsIn(content: Uint8Array, texts: Uint8Array[]): { start: number; end: number }[] {
  const isLetterAt = (at: number): boolean => at >= 0 && /\w/.test(textAt(content, at, 1));
  return texts
    .flatMap((text) => placesOf(content, text).map((start) => ({ start, end: start + text.length })))
    .filter(({ start, end }) => !isLetterAt(start - 1) && !isLetterAt(end));
}

/** The sieve that turns a file with the rows `own` into one with the rows `wanted`. */
export function copySieve(own: Metadata, wanted: Metadata): Sieve {
  const isWanted = (key: string): boolean => Object.hasOwn(wanted, key);
  const isUntouched = (key: string): boolean => wanted[key] === own[key] || (COPIED_ROWS.has(key) && isWanted(key));
  const removedTexts = Object.keys(own)
    .filter((key) => !isWanted(key) && valueTypeOf(key).isVerbatim)
    .flatMap((key) => (LIST_ROWS.includes(key) ? own[key].split(', ') : own[key]))
    .map((text) => strToU8(text))
    .filter(({ length }) => length >= SHORTEST_TEXT);
  return {
    isCopy: true,
    edited: Object.fromEntries(Object.entries(wanted).filter(([key]) => Object.hasOwn(own, key) && !isUntouched(key))),
    keeps(rows, content = new Uint8Array()) {
      if (!rows.every(isUntouched)) return false;
      return (
        !isOtherField(rows, content, own) || (isWanted(OTHER_FIELDS) && mentionsIn(content, removedTexts).length === 0)
      );
    },
    blank(content) {
      // Maker notes open with a signature, which some cameras also write as the description.
      const mentions = mentionsIn(content, removedTexts).filter(({ start }) => start > 0);
      const blanked = mentions.length > 0 ? new Uint8Array(content) : content;
      for (const { start, end } of mentions) blanked.fill(SPACE, start, end);
      return blanked;
    },
  };
}

/** For a gain map or another picture inside the file. No row shows its tags, so all of them are other fields. */
export const innerSieve = (sieve: Sieve): Sieve => ({
  ...sieve,
  edited: {},
  keeps: (rows, content) => sieve.keeps([...rows, OTHER_FIELDS], content),
});

/** Bytes of no known meaning are one of the other fields, unless they hold a thumbnail. */
export const keepsUnknown = (sieve: Sieve, content: Uint8Array, rows: readonly string[] = []): boolean =>
  embeddedJpegs(content).length === 0 && sieve.keeps(rows, content);
