import type { StorageModule } from './types';
import { getFile, openFolder } from './web/opfs';

export const outputsDir = '/outputs';
export const importsDir = '/imports';
export const thumbnailsDir = '/thumbnails';
export const previewsDir = '/previews';
export const temporaryDirs = [previewsDir];

export const displayUri = async (path: string): Promise<string> => URL.createObjectURL(await getFile(path));

export const releaseUri = (uri: string): void => URL.revokeObjectURL(uri);

export const listDir: StorageModule['listDir'] = async (dir) => {
  const names: string[] = [];
  for await (const name of (await openFolder(dir)).keys()) names.push(name);
  return names;
};

/** The lock is never handed back: the browser frees it when the page is closed or reloaded. */
export const claimStorage: StorageModule['claimStorage'] = () =>
  new Promise((resolve, reject) => {
    navigator.locks.request('storage', () => new Promise(() => resolve())).catch(reject);
  });
