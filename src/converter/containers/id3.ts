import type { FilesPort } from '../model/ports';
import type { Metadata } from '../model/types';
import { startsWith, textAt } from './bytes';

const HEADER_BYTES = 10;
const V1_BYTES = 128;
const V1_FIELDS = { title: 3, artist: 33, album: 63, comment: 97 };
const V1_FIELD_BYTES = 30;

export interface Id3Frame {
  /** Views into the tag: the frame's four-letter name, and its content. */
  id: Uint8Array;
  body: Uint8Array;
}

/** ID3 v2.4 keeps seven bits in each byte of a length. */
const lengthAt = (bytes: Uint8Array, offset: number): number =>
  bytes.subarray(offset, offset + 4).reduce((length, byte) => length * 128 + byte, 0);

/** The ID3v2 tag that a file starts with. */
export async function readId3v2(path: string, files: FilesPort): Promise<Uint8Array | undefined> {
  const header = await files.read(path, 0, HEADER_BYTES);
  return startsWith(header, 'ID3') ? files.read(path, 0, HEADER_BYTES + lengthAt(header, 6)) : undefined;
}

/** The frames of a version 2.4 tag, less any that are compressed or otherwise recoded. */
export function id3Frames(tag: Uint8Array): Id3Frame[] {
  const frames: Id3Frame[] = [];
  const extendedHeaderBytes = tag[5] & 0x40 ? lengthAt(tag, HEADER_BYTES) : 0;
  for (let at = HEADER_BYTES + extendedHeaderBytes; tag[3] === 4 && tag[at];) {
    const end = at + HEADER_BYTES + lengthAt(tag, at + 4);
    if (tag[at + 9] === 0) frames.push({ id: tag.subarray(at, at + 4), body: tag.subarray(at + HEADER_BYTES, end) });
    at = end;
  }
  return frames;
}

/** The texts of the ID3v1 tag that a file ends with, which are Latin-1. */
export async function readId3v1(path: string, files: FilesPort): Promise<Metadata> {
  const tag = await files.read(path, Math.max(0, ((await files.size(path)) ?? 0) - V1_BYTES), V1_BYTES);
  const fields = startsWith(tag, 'TAG') ? Object.entries(V1_FIELDS) : [];
  return Object.fromEntries(fields.map(([key, at]) => [key, textAt(tag, at, V1_FIELD_BYTES).split('\0')[0]]));
}
