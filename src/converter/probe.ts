import { ConversionError, MESSAGES, UnsupportedError } from './errors';
import { refuseForeignFormat } from './foreign-formats';
import { newId } from './ids';
import { checkPixels } from './image/guards';
import { probeImage } from './image/probe';
import type { Ports } from './ports';
import { probeTimed } from './timed/probe';
import type { SourceMedia } from './types';
import { withWorkspace } from './workspace';

export type Provenance = Partial<Pick<SourceMedia, 'name' | 'origin'>>;

export async function probe(ports: Ports, uri: string, provenance: Provenance = {}): Promise<SourceMedia> {
  const { name = uri.slice(uri.lastIndexOf('/') + 1), origin = 'files' } = provenance;
  const sizeBytes = await ports.files.size(uri);
  if (sizeBytes === undefined) throw new ConversionError(MESSAGES.missingSource);
  if (sizeBytes === 0) throw new UnsupportedError('This file is empty.');
  await refuseForeignFormat(uri, ports.files);

  const media = await withWorkspace(ports, async (workspace) => {
    const input = await ports.files.expose(uri, workspace.dir);
    return (await probeImage(input, workspace)) ?? (await probeTimed(input, workspace));
  });
  if (media.width && media.height) checkPixels({ width: media.width, height: media.height });
  return { id: newId(), origin, uri, name, sizeBytes, ...media };
}
