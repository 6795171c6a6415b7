/** Path-based access to the origin private file system, the browser's equivalent of app storage. */

export async function unlessMissing<T>(operation: Promise<T>): Promise<T | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
    throw error;
  }
}

export async function openFolder(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const slash = path.lastIndexOf('/');
  return [await openFolder(path.slice(0, slash), create), path.slice(slash + 1)];
}

export async function openFile(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

/** The file stays on disk; its bytes are read on demand. */
export const getFile = async (path: string): Promise<File> => (await openFile(path)).getFile();

export const openWritable = async (path: string): Promise<FileSystemWritableFileStream> =>
  (await openFile(path, true)).createWritable();
