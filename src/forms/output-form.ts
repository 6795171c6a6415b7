import type { Recipe } from '@/converter';
import { BYTES_PER, parseBytes, parseDecimal, unitNamedIn, type SizeUnit } from '@/utils/units';

/**
 * A recipe as the user is entering it. It remembers choices that the chosen format ignores, in case they switch back.
 * Text that is no number stands in the recipe as 0, which `prepare` refuses.
 */
export interface OutputForm {
  recipe: Recipe;
  targetText: string;
  targetUnit: SizeUnit;
  widthText: string;
}

/** Makes choices in the recipe, and writes them into the fields that show them. */
export function withChoices(form: OutputForm, choices: Partial<Recipe>): OutputForm {
  const { size, resolution } = choices;
  const next = { ...form, recipe: { ...form.recipe, ...choices } };
  if (size?.kind === 'target') {
    next.targetUnit = size.bytes < BYTES_PER.MB ? 'KB' : 'MB';
    next.targetText = String(size.bytes / BYTES_PER[next.targetUnit]);
  }
  if (resolution?.kind === 'within') next.widthText = String(resolution.width ?? '');
  return next;
}

export const formOf = (recipe: Recipe): OutputForm =>
  withChoices({ recipe, targetText: '', targetUnit: 'MB', widthText: '' }, recipe);

/** A unit that is typed, as a full keyboard allows, moves the switch. */
export function withTargetText(form: OutputForm, targetText: string): OutputForm {
  const targetUnit = unitNamedIn(targetText) ?? form.targetUnit;
  const size = { kind: 'target', bytes: parseBytes(targetText, targetUnit) ?? 0 } as const;
  return { ...form, targetText, targetUnit, recipe: { ...form.recipe, size } };
}

export const withTargetUnit = (form: OutputForm, targetUnit: SizeUnit): OutputForm =>
  withTargetText({ ...form, targetUnit }, form.targetText.replace(/[\p{L}\s]+$/u, ''));

export function withWidthText(form: OutputForm, widthText: string): OutputForm {
  const resolution = { kind: 'within', width: parseDecimal(widthText) ?? 0 } as const;
  return { ...form, widthText, recipe: { ...form.recipe, resolution } };
}
