import type { Capabilities } from '../model/capabilities';
import type { Coders } from '../model/job';
import type { Notice } from '../model/notices';
import type { DeviceNotes } from '../model/ports';
import type { Progress } from '../model/types';
import type { Workspace } from './workspace';

/** A workspace for work on one source. */
export interface SourceContext extends Workspace {
  /** The source under a generated name. */
  input: string;
  capabilities: Capabilities;
  /** The converter keeps reported progress from falling. */
  report(progress: Progress): void;
}

export interface RunContext extends SourceContext {
  notes: DeviceNotes;
}

export interface RunOutcome {
  /** The verified output, inside the workspace. */
  path: string;
  encodes: number;
  coders?: Coders;
  /** What only the run could tell. */
  notices?: Notice[];
}
