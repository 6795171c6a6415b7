import { Zip, ZipPassThrough } from 'fflate';

import { failure } from '@/converter';
import { sum } from '@/utils/numbers';

/** fflate writes no ZIP64, so offsets must fit in 32 bits. */
const MAX_BYTES = 4_000_000_000;
const CHUNK_BYTES = 2 ** 22;

/**
 * Media is compressed already, so it is stored as it is. Each chunk is read only for its checksum: the archive refers to
 * the files on disk, and takes neither memory nor storage.
 */
export async function zipOf(files: File[]): Promise<Blob> {
  if (sum(files.map(({ size }) => size)) > MAX_BYTES) throw failure('zipTooLarge');
  const parts: BlobPart[] = [];
  const onDisk = new WeakMap<Uint8Array, Blob>();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    parts.push(onDisk.get(bytes) ?? bytes.slice());
  });
  for (const file of files) {
    const entry = new ZipPassThrough(file.name);
    zip.add(entry);
    for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
      const slice = file.slice(offset, offset + CHUNK_BYTES);
      const bytes = new Uint8Array(await slice.arrayBuffer());
      onDisk.set(bytes, slice);
      entry.push(bytes);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return new Blob(parts, { type: 'application/zip' });
}
