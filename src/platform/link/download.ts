import { failure, isUnsupported } from '@/converter';

import type { FileSink } from '../types';
import { nameInResponse } from './address';

export const MAX_LINK_BYTES = 157_286_400;

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes?: number;
}

export interface Network {
  fetch(url: string, init: { signal: AbortSignal; credentials: 'omit' }): Promise<Response>;
  isOnline(): Promise<boolean>;
}

interface Download {
  url: string;
  /** Called only once the headers are acceptable, so that a refusal saves nothing. */
  openSink(): Promise<FileSink>;
  onProgress(progress: DownloadProgress): void;
  signal: AbortSignal;
}

/** A download that is no media gets the link's message. Damage, a limit or a failed engine keeps its own. */
export function refuseContent(cause: unknown): never {
  throw isUnsupported(cause) ? failure('linkUnsupported', { cause }) : cause;
}

/**
 * Streams a link into a sink, and gives the file's name where the response has one. The caller removes the partial
 * file when this throws, and judges the type from the bytes, since servers often state a wrong one.
 */
export async function download(
  network: Network,
  { url, openSink, onProgress, signal }: Download,
): Promise<string | undefined> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();

  async function explainNetworkFailure(cause: unknown): Promise<never> {
    // A DNS or TLS failure looks the same as having no network, so ask the system.
    throw failure((await network.isOnline()) ? 'linkUnreachable' : 'offline', { cause });
  }

  let sink: FileSink | undefined;
  try {
    const response = await network
      .fetch(url, { signal: request.signal, credentials: 'omit' })
      .catch(explainNetworkFailure);
    const { ok, headers, body } = response;
    if (!ok || !body) throw failure('linkUnsupported');
    const statedBytes = Number(headers.get('content-length'));
    const isCompressed = (headers.get('content-encoding') ?? 'identity') !== 'identity';
    if (statedBytes > MAX_LINK_BYTES) throw failure('linkTooLarge');

    const reader = body.getReader();
    // On phones a connection that drops before the first read never settles it, and no longer hears the abort.
    request.signal.addEventListener('abort', () => void Promise.allSettled([reader.cancel()]));
    sink = await openSink();
    for (let receivedBytes = 0; ;) {
      const { value } = await reader.read().catch(explainNetworkFailure);
      // On phones an aborted stream can simply end.
      if (signal.aborted) throw failure('cancelled');
      if (!value) break;
      receivedBytes += value.length;
      if (receivedBytes > MAX_LINK_BYTES) throw failure('linkTooLarge');
      await sink.write(value);
      // The stated length is of the bytes as sent, and a browser may not be told that they are compressed.
      onProgress({
        receivedBytes,
        totalBytes: !isCompressed && receivedBytes <= statedBytes ? statedBytes : undefined,
      });
    }
    await sink.close();
    return nameInResponse(response);
  } catch (error) {
    // Cancelling the reader alone keeps downloading on iOS.
    abort();
    // A sink that failed to write fails to close too, with a vaguer error.
    await Promise.allSettled([sink?.close()]);
    throw error;
  } finally {
    signal.removeEventListener('abort', abort);
  }
}
