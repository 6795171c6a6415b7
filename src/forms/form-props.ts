import type { Recipe } from '@/converter';

import type { OutputControls } from './output-controls';
import type { OutputForm } from './output-form';
import type { FormProblems } from './output-problems';

/** What each part of Output settings is given, for one file or for a batch. */
export interface FormProps {
  form: OutputForm;
  controls: OutputControls;
  /** `offeredRecipe` of the two above. */
  recipe: Recipe;
  problems: FormProblems;
  onChange: (form: OutputForm) => void;
}
