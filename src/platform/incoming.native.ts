import { hasImageAsync } from 'expo-clipboard';
import { File, FileMode } from 'expo-file-system';

import { uriOf } from './native/file-uri';
import type { IncomingModule } from './types';

function createFile(path: string): File {
  const file = new File(uriOf(path));
  file.create();
  return file;
}

export const openSink: IncomingModule['openSink'] = async (path) => {
  const handle = createFile(path).open(FileMode.WriteOnly);
  return { write: async (chunk) => handle.writeBytes(chunk), close: async () => handle.close() };
};

export const writeDataUri: IncomingModule['writeDataUri'] = async (path, uri) =>
  createFile(path).write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' });

export const mayHoldImage: IncomingModule['mayHoldImage'] = hasImageAsync;
