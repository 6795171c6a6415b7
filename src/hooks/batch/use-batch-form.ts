import {
  forecastBatch,
  KEEP_TAGS,
  NO_EDITS,
  outputKindOf,
  recipeFor,
  REMOVE_TAGS,
  targetBytesOf,
  writableFormat,
  type BatchForecast,
  type BatchRecipe,
  type Capabilities,
  type OutputKind,
  type Recipe,
  type SourceMedia,
} from '@/converter';
import {
  controlsFor,
  formOf,
  offeredRecipe,
  sizeChoiceOf,
  typingProblems,
  type FormProps,
  type FormSubject,
  type QuickSize,
} from '@/forms';
import { useBatchDraft } from '@/stores/batch-draft';
import { useSettings } from '@/stores/settings';

const KINDS: OutputKind[] = ['image', 'video', 'audio'];

const forEachKind = <T>(make: (kind: OutputKind) => T): Record<OutputKind, T> => ({
  image: make('image'),
  video: make('video'),
  audio: make('audio'),
});

export const subjectsOf = (sources: SourceMedia[], kind?: OutputKind): FormSubject[] =>
  sources.flatMap((source) => (!kind || outputKindOf(source, NO_EDITS) === kind ? { source, edit: NO_EDITS } : []));

export const kindsIn = (sources: SourceMedia[]): OutputKind[] =>
  KINDS.filter((kind) => subjectsOf(sources, kind).length > 0);

export interface BatchForm {
  byKind: Record<OutputKind, FormProps>;
  /** For the size and the tags, which all kinds share. Its problems are all that keep the batch from starting. */
  shared: FormProps;
  recipe: BatchRecipe;
  chosen: BatchForecast;
  bySize: Record<QuickSize, BatchForecast>;
}

export function useBatchForm(capabilities: Capabilities): BatchForm {
  const { sources, forms, latest, limitKind, setForm } = useBatchDraft();
  const { defaultFormats, removeMetadataDefault } = useSettings();

  const byKind = forEachKind((kind): FormProps => {
    const tags = removeMetadataDefault ? REMOVE_TAGS : KEEP_TAGS;
    const own = forms[kind] ?? formOf(recipeFor(writableFormat(defaultFormats[kind], capabilities), { tags }));
    const common = latest ?? own;
    const entered = { ...own.recipe, size: common.recipe.size, tags: common.recipe.tags };
    const controls = controlsFor(subjectsOf(sources, kind), entered, capabilities);
    const recipe = offeredRecipe(entered, controls);
    const form = { ...common, widthText: own.widthText, recipe: entered };
    return {
      form,
      controls,
      recipe,
      problems: typingProblems(recipe, controls),
      onChange: (next) => setForm(kind, next),
    };
  });
  const present = kindsIn(sources).map((kind) => byKind[kind]);
  const leading = present.find(({ controls }) => controls.format.supportsTargetSize) ?? present[0];

  const recipesWith = (change?: Partial<Recipe>): BatchRecipe['byKind'] =>
    forEachKind((kind) => ({ ...byKind[kind].recipe, ...change }));
  const forecastAt = (quick: QuickSize): BatchForecast =>
    forecastBatch(sources, { byKind: recipesWith({ size: sizeChoiceOf(quick) }) }, capabilities);

  const bytes = targetBytesOf(leading.recipe);
  const recipe = { byKind: recipesWith(), limit: bytes === undefined ? undefined : { kind: limitKind, bytes } };
  const chosen = forecastBatch(sources, recipe, capabilities);
  const refused = chosen.problem && { [chosen.problem.field ?? 'size']: chosen.problem };
  return {
    byKind,
    shared: { ...leading, problems: Object.assign({ ...refused }, ...present.map(({ problems }) => problems)) },
    recipe,
    chosen,
    bySize: { same: forecastAt('same'), smaller: forecastAt('smaller'), smallest: forecastAt('smallest') },
  };
}
