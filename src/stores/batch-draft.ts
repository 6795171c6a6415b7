import { create } from 'zustand';

import type { BatchLimit, OutputKind, SourceMedia } from '@/converter';
import type { OutputForm } from '@/forms';

import type { UnreadableFile } from './jobs';

export interface ImportedFiles {
  sources: SourceMedia[];
  unreadable: UnreadableFile[];
}

interface BatchDraft extends ImportedFiles {
  /** Absent until the user leaves the defaults. */
  forms: Partial<Record<OutputKind, OutputForm>>;
  /** The form that was changed last. Its size and its tags hold for every kind. */
  latest?: OutputForm;
  /** What a target means, while there is one. */
  limitKind: BatchLimit['kind'];
}

interface BatchDraftState extends BatchDraft {
  open: (files: ImportedFiles) => void;
  close: () => void;
  setForm: (kind: OutputKind, form: OutputForm) => void;
  setLimitKind: (kind: BatchLimit['kind']) => void;
  takeOut: (ids: string[]) => void;
}

const EMPTY: BatchDraft = { sources: [], unreadable: [], forms: {}, latest: undefined, limitKind: 'target' };

/** The files that a batch's Output settings is about. */
export const useBatchDraft = create<BatchDraftState>((set) => ({
  ...EMPTY,
  open: (files) => set({ ...EMPTY, ...files }),
  close: () => set(EMPTY),
  setForm: (kind, form) => set(({ forms }) => ({ forms: { ...forms, [kind]: form }, latest: form })),
  setLimitKind: (limitKind) => set({ limitKind }),
  takeOut: (ids) =>
    set(({ sources, unreadable }) => ({
      sources: sources.filter(({ id }) => !ids.includes(id)),
      unreadable: unreadable.filter(({ id }) => !ids.includes(id)),
    })),
}));
