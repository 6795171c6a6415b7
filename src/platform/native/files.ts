import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { newId, type FilesPort } from '@/converter';

import { pathOf, uriOf } from './file-uri';

/** FFmpeg reads "%d" in a name as a pattern, and Android's JNI strings garble emoji. */
const PLAIN_NAME = /\/[\w .()-]+$/;

const fileAt = (path: string): File => new File(uriOf(path));

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const files: FilesPort = {
  scratchDir: `${pathOf(Paths.cache.uri)}/scratch`,

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : undefined;
  },

  // `File.slice()` would load the whole file.
  read: async (path, offset, length) =>
    withHandle(fileAt(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  async write(path, parts) {
    const file = fileAt(path);
    // iOS opens only files that exist.
    file.create({ overwrite: true });
    withHandle(file, FileMode.WriteOnly, (handle) => parts.forEach((part) => handle.writeBytes(part)));
  },

  overwriteStart: async (path, bytes) =>
    withHandle(fileAt(path), FileMode.ReadWrite, (handle) => handle.writeBytes(bytes)),

  move: async (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),

  makeDir: async (path) => new Directory(uriOf(path)).create({ intermediates: true, idempotent: true }),

  async remove(path) {
    const uri = uriOf(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  // `Paths.availableDiskSpace` leaves out what iOS would purge to make room, which can be most of the free space.
  freeBytes: getFreeDiskStorageAsync,

  // expo-file-system makes no links, so a name that FFmpeg could misread costs a copy.
  async expose(path, dir) {
    if (PLAIN_NAME.test(path)) return path;
    const copy = `${dir}/${newId()}`;
    await fileAt(path).copy(fileAt(copy));
    return copy;
  },
};
