import type { Origin, SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';
import { ports } from '@/platform/ports';
import type { PickedMedia } from '@/platform/types';

import { stopThumbnails } from './thumbnails';

/** Describes an imported copy, or deletes it and rejects. */
export async function admitImport({ path, name }: PickedMedia, origin: Origin): Promise<SourceMedia> {
  stopThumbnails();
  try {
    const source = await converter.probe(path, { name, origin });
    if (source.kind !== 'video' && source.kind !== 'audio') return source;
    // iOS players go by the extension, and open no file without one.
    const uri = `${path}.${source.format}`;
    await ports.files.move(path, uri);
    return { ...source, uri };
  } catch (error) {
    await ports.files.remove(path);
    throw error;
  }
}
