import { concat } from '../../../containers/bytes';
import { allFields, fieldOf, POINTERS, type Directory, type Field, type TiffTree } from '../../../containers/tiff';
import { writeTiff } from '../../../containers/tiff-write';
import type { Metadata } from '../../../model/types';
import { mergeTags } from '../../keys';
import { directoryOf, EXIF_FIELDS, VERSION_FIELDS, type DirectoryName } from './fields';

function fieldsFor(metadata: Metadata, little: boolean): Record<DirectoryName, Field[]> {
  const tags = mergeTags(metadata);
  const placed: Record<DirectoryName, Field[]> = { main: [], capture: [], gps: [] };
  for (const [key, directory, fields, codec] of EXIF_FIELDS) {
    const values = tags[key] ? codec.write(tags[key], little) : [];
    Object.values(fields).forEach((tag, index) => {
      const value = values[index];
      if (value) placed[directoryOf(tag, directory)].push({ ...value, tag });
    });
  }
  return placed;
}

const withFields = (directory: Directory, added: Field[]): Directory => ({
  ...directory,
  fields: [...directory.fields.filter(({ tag }) => !fieldOf(added, tag)), ...added],
});

/** Writes those of the rows that EXIF has fields for. */
export function withExifRows({ directory, little }: TiffTree, metadata: Metadata): TiffTree {
  const added = fieldsFor(metadata, little);
  const children = new Map(directory.children);
  for (const name of ['capture', 'gps'] as const) {
    const pointer = POINTERS[name];
    const child = children.get(pointer) ?? { fields: [VERSION_FIELDS[pointer]!] };
    if (added[name].length > 0) children.set(pointer, withFields(child, added[name]));
  }
  return { directory: { ...withFields(directory, added.main), children: [...children] }, little };
}

/** A block that starts at its TIFF header, or undefined when there is nothing to say. */
export const exifBlockOf = (tree: TiffTree): Uint8Array | undefined =>
  allFields(tree.directory).length > 0 ? concat(writeTiff(tree)) : undefined;

export const buildExifBlock = (metadata: Metadata): Uint8Array | undefined =>
  exifBlockOf(withExifRows({ directory: { fields: [] }, little: false }, metadata));
