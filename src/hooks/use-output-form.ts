import {
  fileNameProblem,
  outputKindOf,
  recipeFor,
  writableFormat,
  type Capabilities,
  type ConversionRequest,
  type SourceMedia,
} from '@/converter';
import {
  controlsFor,
  formOf,
  offeredRecipe,
  QUICK_SIZES,
  refusalProblems,
  sizeChoiceOf,
  typingProblems,
  type FormProps,
  type QuickSize,
} from '@/forms';
import { useDraft } from '@/stores/draft';
import { useSettings } from '@/stores/settings';

import { usePlans, type Forecast } from './use-plans';

interface DraftOutput {
  formProps: FormProps;
  request: ConversionRequest;
  chosen: Forecast;
  /** What each one-tap size would give, with the other settings as they are. */
  bySize: Record<QuickSize, Forecast>;
}

/** The draft's form for the kind of output that its edit asks for, and what converting would do. */
export function useOutputForm(source: SourceMedia, capabilities: Capabilities): DraftOutput {
  const { edit: askedEdit, forms, tags, fileName, setForm } = useDraft();
  const kind = outputKindOf(source, askedEdit);
  const defaultFormat = useSettings(({ defaultFormats }) => defaultFormats[kind]);

  const entered = forms[kind] ?? formOf(recipeFor(writableFormat(defaultFormat, capabilities)));
  const form = { ...entered, recipe: { ...entered.recipe, tags } };
  const controls = controlsFor([{ source, edit: askedEdit }], form.recipe, capabilities);
  const recipe = offeredRecipe(form.recipe, controls);
  const edit = controls.sampleRatesHz.length > 0 ? askedEdit : { ...askedEdit, channels: undefined };

  const sizes = [recipe.size, ...QUICK_SIZES.map(sizeChoiceOf)];
  const requests = sizes.map((size) => ({ source, edit, recipe: { ...recipe, size } }));
  const [chosen, same, smaller, smallest] = usePlans(requests, capabilities);

  const nameProblem = fileNameProblem(fileName);
  const problems = {
    ...refusalProblems(chosen.refusal, recipe, same.plan?.summary),
    ...typingProblems(recipe, controls),
    ...(nameProblem && { fileName: { message: nameProblem } }),
  };

  return {
    formProps: { form, controls, recipe, problems, onChange: (next) => setForm(kind, next) },
    request: requests[0],
    chosen,
    bySize: { same, smaller, smallest },
  };
}
