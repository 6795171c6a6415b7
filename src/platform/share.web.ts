import type { ShareModule } from './types';
import { getFile } from './web/opfs';
import { zipOf } from './web/zip';

/** The browser gives no sign that a download has begun reading its link. */
const LINK_LIFETIME_MS = 60_000;

function download(content: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

export const SHARE_LABEL = 'Save';

export const shareFile: ShareModule['shareFile'] = async (path, mimeType) => {
  const file = await getFile(path);
  download(file.slice(0, file.size, mimeType), file.name);
};

export const shareFiles: ShareModule['shareFiles'] = undefined;

export const saveTogether: ShareModule['saveTogether'] = async (paths, name) => {
  download(await zipOf(await Promise.all(paths.map(getFile))), `${name}.zip`);
  return true;
};
