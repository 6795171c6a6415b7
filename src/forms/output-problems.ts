import { targetBytesOf, type PlanSummary, type Recipe, type Refusal, type RequestField } from '@/converter';

import type { OutputControls } from './output-controls';

export type Problem = Pick<Refusal, 'message' | 'fix'>;

/** Each is shown beside the control of its field. */
export type FormProblems = Partial<Record<RequestField, Problem>>;

/** Mistakes in typed numbers. Whether well-formed settings can be met is for `prepare` to say. */
export function typingProblems({ size, resolution }: Recipe, { pictures }: OutputControls): FormProblems {
  const problems: FormProblems = {};
  if (size.kind === 'target' && size.bytes < 1) problems.size = { message: 'Enter a size, such as 10 or 0.25.' };

  const width = resolution.kind === 'within' ? resolution.width : undefined;
  const widest = Math.max(...pictures.map((picture) => picture.width));
  if (width !== undefined && !(Number.isInteger(width) && width >= 2 && width <= widest)) {
    problems.resolution = { message: `Enter a whole number from 2 to ${widest}.` };
  }
  return problems;
}

/** An encode of unusual content can come out this many times its estimate. */
const WORST_MISS = 2;

/** A size that a plan's output is sure to stay under. Without a plan, nothing is sure. */
const mostBytesOf = (summary: PlanSummary | undefined): number =>
  summary ? summary.estimatedBytes * (summary.isCopy ? 1 : WORST_MISS) : Infinity;

/** A target that the file meets at the same quality is better dropped than lowered, which would cost quality. */
export function refusalProblems(refusal: Refusal | undefined, recipe: Recipe, sameQuality?: PlanSummary): FormProblems {
  if (!refusal) return {};
  const fitsAlready = refusal.code === 'targetNotSmaller' && mostBytesOf(sameQuality) <= (targetBytesOf(recipe) ?? 0);
  if (!fitsAlready) return { [refusal.field]: refusal };
  return { size: { message: `${refusal.message} It fits already.`, fix: { size: { kind: 'same' } } } };
}
