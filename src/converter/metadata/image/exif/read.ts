import { concat } from '../../../containers/bytes';
import { fieldOf, integersOf, type Directory, type TiffTree } from '../../../containers/tiff';
import { writeTiff } from '../../../containers/tiff-write';
import type { Metadata } from '../../../model/types';
import { mergeTags } from '../../keys';
import { loadTags } from '../load';
import { NAMED_FIELDS, ORIENTATION, readFields, namedField, WINDOWS_FIELDS } from './fields';

/** Spares the reader maker notes and a TIFF's own bulk. */
const withFactsOnly = ({ fields, children = [] }: Directory, pointer?: number): Directory => ({
  fields: fields.filter(({ tag }) => namedField(tag, pointer)),
  children: children.map(([tag, child]) => [tag, withFactsOnly(child, tag)]),
});

export function readExif({ directory, little }: TiffTree): Metadata {
  const block = concat(writeTiff({ directory: withFactsOnly(directory), little }));
  const loaded = loadTags(block, { exif: NAMED_FIELDS.map(({ name }) => name) }).exif;
  const value = (name: string): unknown => (loaded as Record<string, { value?: unknown }> | undefined)?.[name]?.value;
  const windows = readFields(value, little, WINDOWS_FIELDS);
  return mergeTags(readFields(value, little), { ...windows, keywords: windows.keywords?.replace(/; ?/g, ', ') });
}

export function orientationIn({ directory, little }: TiffTree): number {
  const field = fieldOf(directory.fields, ORIENTATION);
  const [orientation] = field ? integersOf(field, little) : [];
  return orientation >= 1 && orientation <= 8 ? orientation : 1;
}
