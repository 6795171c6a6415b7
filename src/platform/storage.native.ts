import { Paths } from 'expo-file-system';

import { pathOf, uriOf } from './native/file-uri';
import type { StorageModule } from './types';

/** plugins/with-backup-exclusion.js keeps this folder out of iCloud backups. */
const mediaDir = `${pathOf(Paths.document.uri)}/media`;

export const outputsDir = `${mediaDir}/outputs`;
export const importsDir = `${mediaDir}/imports`;
export const previewsDir = `${mediaDir}/previews`;

export const displayUri: StorageModule['displayUri'] = async (path) => uriOf(path);

/** A file URI holds nothing, unlike a browser's object URL. */
export const releaseUri: StorageModule['releaseUri'] = () => undefined;
