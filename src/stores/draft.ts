import { create } from 'zustand';

import {
  KEEP_TAGS,
  NO_EDITS,
  outputKindOf,
  REMOVE_TAGS,
  suggestFileName,
  type ConversionJob,
  type EditSpec,
  type OutputKind,
  type SourceMedia,
  type TagPolicy,
} from '@/converter';
import { formOf, type OutputForm } from '@/forms';

import { useSettings } from './settings';

interface Draft {
  source?: SourceMedia;
  edit: EditSpec;
  /** One for each kind, so that toggling Extract audio loses nothing. Absent until the user leaves the defaults. */
  forms: Partial<Record<OutputKind, OutputForm>>;
  /** One for every kind, which overrules a form's own: what was removed from a video stays out of its sound. */
  tags: TagPolicy;
  fileName: string;
}

interface DraftState extends Draft {
  open: (source: SourceMedia) => void;
  /** Starts from an earlier job's settings. */
  reopen: (job: ConversionJob) => void;
  close: () => void;
  changeEdit: (change: Partial<EditSpec>) => void;
  setForm: (kind: OutputKind, form: OutputForm) => void;
  setFileName: (fileName: string) => void;
}

const EMPTY: Draft = { source: undefined, edit: NO_EDITS, forms: {}, tags: KEEP_TAGS, fileName: '' };

const unlessRemovedByDefault = (tags: TagPolicy): TagPolicy =>
  useSettings.getState().removeMetadataDefault ? REMOVE_TAGS : tags;

/** The conversion being prepared in the Editor and Output settings. */
export const useDraft = create<DraftState>((set) => ({
  ...EMPTY,
  open: (source) =>
    set({
      ...EMPTY,
      source,
      edit: source.kind === 'gif' ? { ...NO_EDITS, gifMode: 'video' } : NO_EDITS,
      tags: unlessRemovedByDefault(KEEP_TAGS),
      fileName: suggestFileName(source.name),
    }),
  reopen: ({ source, edit, recipe, output }) =>
    set({
      ...EMPTY,
      source,
      edit,
      forms: { [outputKindOf(source, edit)]: formOf(recipe) },
      tags: unlessRemovedByDefault(recipe.tags),
      fileName: output.fileName,
    }),
  close: () => set(EMPTY),
  changeEdit: (change) => set(({ edit }) => ({ edit: { ...edit, ...change } })),
  setForm: (kind, form) => set(({ forms }) => ({ forms: { ...forms, [kind]: form }, tags: form.recipe.tags })),
  setFileName: (fileName) => set({ fileName }),
}));
