import {
  defaultOutput,
  messageFor,
  outputKindOf,
  summarize,
  type Capabilities,
  type ConversionRequest,
  type PlanSummary,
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
} from '@/converter/output-form';
import { useDraft } from '@/stores/draft';
import { useSettings } from '@/stores/settings';

/** What each section of Output settings is given. */
export interface OutputFormState {
  source: SourceMedia;
  form: OutputForm;
  controls: OutputControls;
  problems: FormProblems;
  change: (change: Partial<OutputForm>) => void;
}

/** Either what will happen or why it can't. */
export interface Verdict {
  summary?: PlanSummary;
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

function judge(request: ConversionRequest, capabilities: Capabilities): Verdict {
  try {
    return { summary: summarize(request, capabilities) };
  } catch (error) {
    return { problem: messageFor(error) };
  }
}

export function useOutputForm(source: SourceMedia, capabilities: Capabilities): OutputPlan {
  const { edit, forms, setForm } = useDraft();
  const { defaultFormats, removeMetadataDefault } = useSettings();
  const kind = outputKindOf(source, edit);

  const defaults = defaultOutput(source, edit, capabilities, defaultFormats);
  const metadata = removeMetadataDefault ? {} : defaults.metadata;
  const form = forms[kind] ?? formOf({ source, edit, output: { ...defaults, metadata } });

  const controls = controlsFor(source, edit, form);
  const problems = formProblems(source, form, controls);
  const mistyped = (Object.keys(REMINDERS) as (keyof FormProblems)[]).find((field) => problems[field]);
  const request = requestOf(source, edit, form);
  // The name and tags are reset so that "Original" doesn't vanish while one of them is being retyped.
  const atOriginalQuality = { ...request.output, quality: undefined, fileName: defaults.fileName, metadata: {} };

  return {
    state: { source, form, controls, problems, change: (change) => setForm(kind, { ...form, ...change }) },
    request,
    verdict: mistyped ? { problem: REMINDERS[mistyped] } : judge(request, capabilities),
    canCopy: judge({ ...request, output: atOriginalQuality }, capabilities).summary?.isCopy ?? false,
  };
}
