import { getImageAsync } from 'expo-clipboard';
import { getNetworkStateAsync } from 'expo-network';
import { fetch } from 'expo/fetch';

import { failure } from '@/converter';

import { importCopy } from './import-copy';
import { openSink, writeDataUri } from './incoming';
import { nameInLink } from './link/address';
import { download, type DownloadProgress, type Network } from './link/download';
import type { PickedMedia } from './types';

const network: Network = {
  // A browser's fetch refuses to run as a method of another object.
  fetch: (url, init) => fetch(url, init),
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
};

export async function pasteImage(): Promise<PickedMedia> {
  const image = await getImageAsync({ format: 'png' }).catch((cause: unknown) => {
    throw failure('clipboardDenied', { cause });
  });
  if (!image) throw failure('nothingToPaste');
  return importCopy('Pasted image.png', (path) => writeDataUri(path, image.data));
}

export const downloadLink = (
  link: URL,
  onProgress: (progress: DownloadProgress) => void,
  signal: AbortSignal,
): Promise<PickedMedia> =>
  importCopy(nameInLink(link), (path) =>
    download(network, { url: link.href, openSink: () => openSink(path), onProgress, signal }),
  );
