import { createConverter, type Converter } from '../converter';
import type { Workspace } from '../engine/workspace';
import type { DeviceNotes, Ports } from '../model/ports';
import type { SourceMedia } from '../model/source';

export interface CheckContext extends Workspace {
  converter: Converter;
  /** Makes an input the first time that it is asked for. */
  open(input: Input): Promise<SourceMedia>;
}

/** Writes a file and gives its path. Only encoders and filters that every build has may be used. */
export type Input = (context: CheckContext) => Promise<string>;

/** The converter is a new one, so that every encoder is tried afresh. */
export function createCheckContext(workspace: Workspace, ports: Ports, notes: DeviceNotes): CheckContext {
  const converter = createConverter(ports, notes);
  const opened = new Map<Input, SourceMedia>();
  async function open(input: Input): Promise<SourceMedia> {
    const source = opened.get(input) ?? (await converter.probe(await input(context)));
    opened.set(input, source);
    return source;
  }
  const context = { ...workspace, converter, open };
  return context;
}
