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

import { useContentLook } from './use-content-look';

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

/** A refusal is the target's fault when it changes once the target is taken away. */
function targetRefusal(
  request: ConversionRequest,
  capabilities: Capabilities,
  { problem }: Verdict,
): string | undefined {
  if (!problem || request.output.targetSizeBytes === undefined) return undefined;
  const unlimited = judge({ ...request, output: { ...request.output, targetSizeBytes: undefined } }, capabilities);
  return unlimited.problem === problem ? undefined : problem;
}

export function useOutputForm(source: SourceMedia, capabilities: Capabilities): OutputPlan {
  const { edit, forms, setForm } = useDraft();
  const { defaultFormats, removeMetadataDefault } = useSettings();
  const kind = outputKindOf(source, edit);

  const defaults = defaultOutput(source, edit, capabilities, defaultFormats);
  const metadata = removeMetadataDefault ? {} : defaults.metadata;
  const form = forms[kind] ?? formOf({ source, edit, output: { ...defaults, metadata } });

  const controls = controlsFor(source, edit, form);
  const typed = formProblems(source, form, controls);
  const request = requestOf(source, edit, form);
  // A name or tag that is being retyped must not make the plan or "Original" vanish.
  const output = { ...request.output, fileName: defaults.fileName, metadata: typed.metadata ? {} : form.metadata };
  const { look, isLooking } = useContentLook(request);
  const planned = { ...request, output, look };
  const verdict = typed.target || typed.width ? {} : judge(planned, capabilities);
  // Auto's choice isn't known yet.
  const summary =
    isLooking && verdict.summary ? { ...verdict.summary, size: undefined, frameRate: undefined } : verdict.summary;
  const problems = { ...typed, target: typed.target ?? targetRefusal(planned, capabilities, verdict) };
  const mistaken = (Object.keys(REMINDERS) as (keyof FormProblems)[]).find((field) => problems[field]);

  return {
    state: { source, form, controls, problems, change: (change) => setForm(kind, { ...form, ...change }) },
    request,
    verdict: { summary, problem: mistaken ? REMINDERS[mistaken] : verdict.problem },
    canCopy:
      judge({ ...request, output: { ...output, quality: undefined, metadata: {} } }, capabilities).summary?.isCopy ??
      false,
  };
}
