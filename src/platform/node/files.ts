import { constants, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';

import { newId, type FilesPort } from '@/converter';

export function createNodeFiles(scratchDir: string = tmpdir()): FilesPort {
  return {
    scratchDir,

    async size(path) {
      const stats = statSync(path, { throwIfNoEntry: false });
      // A folder holds its name as a file does.
      return stats && (stats.isFile() ? stats.size : 0);
    },

    async read(path, offset, length) {
      const file = await fs.open(path);
      try {
        const { size } = await file.stat();
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        await file.read(bytes, 0, bytes.length, offset);
        return bytes;
      } finally {
        await file.close();
      }
    },

    write: (path, parts) => fs.writeFile(path, parts),

    overwriteStart: (path, bytes) => fs.writeFile(path, bytes, { flag: 'r+' }),

    async move(from, to) {
      try {
        await fs.rename(from, to);
      } catch (error) {
        // The temporary folder is often on another disk than the output.
        if ((error as NodeJS.ErrnoException).code !== 'EXDEV') throw error;
        await fs.copyFile(from, to, constants.COPYFILE_FICLONE);
        await fs.rm(from);
      }
    },

    async makeDir(path) {
      await fs.mkdir(path, { recursive: true });
    },

    remove: (path) => fs.rm(path, { recursive: true, force: true }),

    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(scratchDir);
      return bavail * bsize;
    },

    async expose(path, dir) {
      const link = `${dir}/${newId()}`;
      await fs.symlink(resolve(path), link);
      return link;
    },
  };
}
