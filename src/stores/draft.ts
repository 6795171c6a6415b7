import { create } from 'zustand';

import {
  NO_EDITS,
  outputKindOf,
  type ConversionJob,
  type EditSpec,
  type OutputKind,
  type SourceMedia,
} from '@/converter';
import { formOf, type OutputForm } from '@/forms/output-form';

interface DraftState {
  source?: SourceMedia;
  edit: EditSpec;
  /** One for each kind, so that toggling Extract audio loses nothing. Absent until the user leaves the defaults. */
  forms: Partial<Record<OutputKind, OutputForm>>;
  open: (source: SourceMedia) => void;
  /** Starts from an earlier job's settings. */
  reopen: (job: ConversionJob) => void;
  close: () => void;
  changeEdit: (change: Partial<EditSpec>) => void;
  setForm: (kind: OutputKind, form: OutputForm) => void;
}

/** The conversion being prepared in the Editor and Output settings. */
export const useDraft = create<DraftState>((set) => ({
  edit: NO_EDITS,
  forms: {},
  open: (source) =>
    set({ source, edit: source.kind === 'gif' ? { ...NO_EDITS, gifMode: 'video' } : NO_EDITS, forms: {} }),
  reopen: ({ source, edit, recipe, output }) =>
    set({ source, edit, forms: { [outputKindOf(source, edit)]: formOf({ source, edit, recipe }, output.fileName) } }),
  close: () => set({ source: undefined, edit: NO_EDITS, forms: {} }),
  changeEdit: (change) => set(({ edit }) => ({ edit: { ...edit, ...change } })),
  setForm: (kind, form) => set(({ forms }) => ({ forms: { ...forms, [kind]: form } })),
}));
