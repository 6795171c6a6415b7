import type { FilesPort } from '@/converter';

import { getFile, locate, openFile, openFolder, unlessMissing } from './opfs';
import { writeFile } from './write';

/** Browsers have `move` for private files, but TypeScript's DOM types lack it. */
interface MovableFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export const files: FilesPort = {
  scratchDir: '/scratch',

  size: async (path) => (await unlessMissing(getFile(path)))?.size,

  async read(path, offset, length) {
    const file = await getFile(path);
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  },

  write: writeFile,

  overwriteStart: (path, bytes) => writeFile(path, [bytes], { keepsRest: true }),

  async move(from, to) {
    const file = (await openFile(from)) as MovableFile;
    await file.move(...(await locate(to, true)));
  },

  async makeDir(path) {
    await openFolder(path, true);
  },

  remove: (path) => unlessMissing(locate(path).then(([folder, name]) => folder.removeEntry(name, { recursive: true }))),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  // Every import is stored under a generated name already.
  expose: async (path) => path,
};
