import { concat, integers, latin1 } from '../../containers/bytes';
import { HEADER_BYTES, tiffHeader, TYPE, writeDirectory, type Directory, type Field } from '../../containers/tiff';
import type { Metadata } from '../../model/types';
import { mergeTags } from '../keys';
import { directoryOf, EXIF_FIELDS, type DirectoryName } from './exif-fields';

const ORIENTATION = 0x0112;

/** The main directory points to each of these, which starts with its version. */
const CHILDREN: [name: DirectoryName, pointer: number, version: Field][] = [
  ['capture', 0x8769, { tag: 0x9000, type: TYPE.undefined, data: latin1('0232') }],
  ['gps', 0x8825, { tag: 0, type: TYPE.byte, data: Uint8Array.of(2, 3, 0, 0) }],
];

export function exifDirectory(metadata: Metadata, orientation: number, little: boolean): Required<Directory> {
  // EXIF's other dates have rows of their own only where they differ.
  const tags = mergeTags(metadata, { digitized: metadata.date, modified: metadata.date });
  const placed: Record<DirectoryName, Field[]> = { main: [], capture: [], gps: [] };
  for (const [key, directory, fields, codec] of EXIF_FIELDS) {
    const values = tags[key] ? codec.write(tags[key], little) : [];
    Object.values(fields).forEach((tag, index) => {
      const value = values[index];
      if (value) placed[directoryOf(tag, directory)].push({ tag, ...value });
    });
  }
  if (orientation !== 1)
    placed.main.push({ tag: ORIENTATION, type: TYPE.short, data: integers([orientation], 2, little) });
  return {
    fields: placed.main,
    children: CHILDREN.filter(([name]) => placed[name].length > 0).map(([name, pointer, version]) => [
      pointer,
      { fields: [version, ...placed[name]] },
    ]),
  };
}

/** A block that starts at its TIFF header, or undefined when there is nothing to say. */
export function buildExifBlock(metadata: Metadata, orientation = 1): Uint8Array | undefined {
  const directory = exifDirectory(metadata, orientation, false);
  if (directory.fields.length + directory.children.length === 0) return undefined;
  return concat([tiffHeader(HEADER_BYTES, false), writeDirectory(directory, HEADER_BYTES, false)]);
}
