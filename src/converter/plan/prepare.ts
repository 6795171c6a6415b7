import { keptTags } from '../metadata/kept';
import type { EditSpec } from '../model/edit';
import { Failure } from '../model/failure';
import { formatOf } from '../model/formats';
import type { Facts, Refusal } from '../model/plan';
import type { Recipe } from '../model/recipe';
import type { ConversionRequest } from '../model/request';
import type { SourceMedia } from '../model/source';
import { planGif, type GifPlan } from './gif/gif-plan';
import { withoutGrowth } from './no-growth';
import { planPicture, type PicturePlan } from './picture/picture-plan';
import { planTimed, type TimedPlan } from './timed/timed-plan';
import { validate } from './validate';

/** Everything that a conversion will do. Output settings shows it, and the job runs the same object. */
export type Plan = PicturePlan | TimedPlan | GifPlan;

export type Prepared = { plan: Plan; refusal?: undefined } | { plan?: undefined; refusal: Refusal };

function planFor(given: ConversionRequest, facts: Facts): Plan {
  validate(given, facts.capabilities);
  const request = { ...given, tags: keptTags(given) };
  const format = formatOf(request.recipe.format);
  if (format.kind === 'gif') return planGif(request, format, facts);
  return format.kind === 'image' ? planPicture(request, format, facts) : planTimed(request, format, facts);
}

/** Pure: says what a conversion will do, or why it can't be done. */
export function prepare(source: SourceMedia, edit: EditSpec, recipe: Recipe, facts: Facts): Prepared {
  try {
    return { plan: withoutGrowth(planFor({ source, edit, recipe }, facts)) };
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    const { code, field = 'source', message, fix } = error;
    return { refusal: { code, field, message, fix } };
  }
}

export function planOrThrow({ plan, refusal }: Prepared): Plan {
  if (refusal) throw new Failure(refusal.code, refusal.message, refusal);
  return plan;
}
