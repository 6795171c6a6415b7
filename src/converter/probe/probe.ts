import { checkPixels } from '../containers/guards';
import { withWorkspace } from '../engine/workspace';
import { failure } from '../model/failure';
import { newId } from '../model/ids';
import type { Ports } from '../model/ports';
import type { SourceMedia } from '../model/source';
import { refuseForeignFormat } from './foreign-formats';
import { probeImage } from './picture/probe-picture';
import { probeTimed } from './timed/probe-timed';

export type Provenance = Partial<Pick<SourceMedia, 'name' | 'origin'>>;

export async function probe(ports: Ports, uri: string, provenance: Provenance = {}): Promise<SourceMedia> {
  const { name = uri.slice(uri.lastIndexOf('/') + 1), origin = 'files' } = provenance;
  const sizeBytes = await ports.files.size(uri);
  if (sizeBytes === undefined) throw failure('missingSource');
  if (sizeBytes === 0) throw failure('empty');
  await refuseForeignFormat(uri, ports.files);

  const media = await withWorkspace(ports, async (workspace) => {
    const input = await ports.files.expose(uri, workspace.dir);
    return (await probeImage(input, workspace)) ?? (await probeTimed(input, workspace));
  });
  if (media.width && media.height) checkPixels({ width: media.width, height: media.height });
  return { id: newId(), origin, uri, name, sizeBytes, ...media };
}
