import {
  KEEP_TAGS,
  outputKindOf,
  prepare,
  recipeFor,
  REMOVE_TAGS,
  writableFormat,
  type Capabilities,
  type ConversionRequest,
  type Plan,
  type SourceMedia,
} from '@/converter';
import {
  controlsFor,
  formOf,
  formProblems,
  requestOf,
  type FormProblems,
  type OutputControls,
  type OutputForm,
} from '@/forms/output-form';
import { useDraft } from '@/stores/draft';
import { useSettings } from '@/stores/settings';

import { usePlan } from './use-plan';

/** What each section of Output settings is given. */
export interface OutputFormState {
  source: SourceMedia;
  form: OutputForm;
  controls: OutputControls;
  problems: FormProblems;
  change: (change: Partial<OutputForm>) => void;
}

/** What will happen, and why Convert is disabled if it is. */
interface Verdict {
  plan?: Plan;
  isDraft: boolean;
  problem?: string;
}

interface OutputPlan {
  state: OutputFormState;
  request: ConversionRequest;
  verdict: Verdict;
  /** With quality left at "Original", nothing would be re-encoded. */
  canCopy: boolean;
}

const REMINDERS: Record<keyof FormProblems, string> = {
  target: 'Check the target size.',
  width: 'Check the width.',
  fileName: 'Check the file name.',
  metadata: 'Check the metadata.',
};

export function useOutputForm(source: SourceMedia, capabilities: Capabilities): OutputPlan {
  const { edit, forms, setForm } = useDraft();
  const { defaultFormats, removeMetadataDefault } = useSettings();
  const kind = outputKindOf(source, edit);

  const tags = removeMetadataDefault ? REMOVE_TAGS : KEEP_TAGS;
  const form =
    forms[kind] ??
    formOf({ source, edit, recipe: recipeFor(writableFormat(defaultFormats[kind], capabilities), { tags }) });

  const controls = controlsFor(source, edit, form);
  const typed = formProblems(source, form, controls);
  const request = requestOf(source, edit, form);
  const { plan, refusal, isDraft } = usePlan(request, capabilities);
  const problems = { ...typed, target: typed.target ?? (refusal?.field === 'size' ? refusal.message : undefined) };
  const mistaken = (Object.keys(REMINDERS) as (keyof FormProblems)[]).find((field) => problems[field]);

  return {
    state: { source, form, controls, problems, change: (change) => setForm(kind, { ...form, ...change }) },
    request,
    verdict: { plan, isDraft, problem: mistaken ? REMINDERS[mistaken] : refusal?.message },
    canCopy:
      prepare(source, edit, { ...request.recipe, size: { kind: 'same' }, tags }, { capabilities }).plan?.summary
        .isCopy ?? false,
  };
}
