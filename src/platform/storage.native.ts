import { Directory, Paths } from 'expo-file-system';

import { pathOf, uriOf } from './native/file-uri';
import type { StorageModule } from './types';

/** plugins/with-backup-exclusion.js keeps this folder out of iCloud backups. */
const mediaDir = `${pathOf(Paths.document.uri)}/media`;

export const outputsDir = `${mediaDir}/outputs`;
export const importsDir = `${mediaDir}/imports`;
export const thumbnailsDir = `${mediaDir}/thumbnails`;
export const previewsDir = `${mediaDir}/previews`;

/** Where libraries put copies of users' media, which stay there if the app is killed before it takes them. */
const LIBRARY_CACHES = ['ImagePicker', 'VideoThumbnails'];
export const temporaryDirs = [previewsDir, ...LIBRARY_CACHES.map((name) => `${pathOf(Paths.cache.uri)}/${name}`)];

export const displayUri: StorageModule['displayUri'] = async (path) => uriOf(path);

/** A file URI holds nothing, unlike a browser's object URL. */
export const releaseUri: StorageModule['releaseUri'] = () => undefined;

export const listDir: StorageModule['listDir'] = async (dir) =>
  new Directory(uriOf(dir)).list().map(({ name }) => name);

/** A phone runs one copy of the app. */
export const claimStorage: StorageModule['claimStorage'] = async () => undefined;
