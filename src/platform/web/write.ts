import { failure } from '@/converter';

import { openFile } from './opfs';

interface WriteOptions {
  /** Leaves the bytes after the parts as they are. */
  keepsRest?: boolean;
  /** Buffers of the parts that the caller is done with, which saves copying them. */
  transfer?: Transferable[];
}

let writer: Worker | undefined;

export async function writeFile(
  path: string,
  parts: (Blob | Uint8Array)[],
  { keepsRest, transfer = [] }: WriteOptions = {},
): Promise<void> {
  const file = await openFile(path, true);
  const worker = (writer ??= new Worker('/write-worker.js'));
  const { port1: reply, port2 } = new MessageChannel();
  const settled = new AbortController();
  await new Promise<void>((resolve, reject) => {
    const onLoadFailure = (): void => {
      writer = undefined;
      reject(failure('engineNotLoaded'));
    };
    worker.addEventListener('error', onLoadFailure, { signal: settled.signal });
    reply.onmessage = ({ data: error }: MessageEvent<Error | undefined>) => (error ? reject(error) : resolve());
    worker.postMessage({ file, parts, keepsRest }, [port2, ...transfer]);
  }).finally(() => {
    settled.abort();
    reply.close();
  });
}
