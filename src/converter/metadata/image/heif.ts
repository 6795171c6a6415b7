import type { HeifFile } from '../../containers/heif/items';
import type { Metadata } from '../../model/types';
import { readHeifTags } from '.';

export const readHeifMetadata = (file: HeifFile): Metadata => readHeifTags(file).metadata;
