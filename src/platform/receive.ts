import { getImageAsync } from 'expo-clipboard';
import { getNetworkStateAsync } from 'expo-network';
import { fetch } from 'expo/fetch';

import { failure } from '@/converter';

import { openSink, writeDataUri } from './incoming';
import { nameInLink } from './link/address';
import { download, type DownloadProgress, type Network } from './link/download';
import type { Offer } from './types';

const network: Network = {
  // A browser's fetch refuses to run as a method of another object.
  fetch: (url, init) => fetch(url, init),
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
};

export async function pasteImage(): Promise<Offer> {
  const image = await getImageAsync({ format: 'png' }).catch((cause: unknown) => {
    throw failure('clipboardDenied', { cause });
  });
  if (!image) throw failure('nothingToPaste');
  return { files: [{ name: 'Pasted image.png', saveAs: (path) => writeDataUri(path, image.data) }] };
}

export function offerLink(link: URL, onProgress: (progress: DownloadProgress) => void, signal: AbortSignal): Offer {
  const saveAs = (path: string): Promise<string | undefined> =>
    download(network, { url: link.href, openSink: () => openSink(path), onProgress, signal });
  return { files: [{ name: nameInLink(link) ?? 'Download', saveAs }] };
}
