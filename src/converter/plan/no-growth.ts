import { framingOf, isSameSize, sizeAt } from '../model/geometry';
import { notice } from '../model/notices';
import type { PlanBase, PlanSummary } from '../model/plan';
import type { ConversionRequest } from '../model/request';

/** Smaller, Smallest and a lowered resolution or quality never give a larger file of the same format. */
export function mustNotGrow({
  request: { source, edit, recipe },
  summary,
}: {
  request: ConversionRequest;
  summary: Pick<PlanSummary, 'size'>;
}): boolean {
  const { size, resolution } = recipe;
  if (source.format !== recipe.format || size.kind === 'target') return false;
  const framed = summary.size && framingOf({ width: source.width ?? 0, height: source.height ?? 0 }, edit).size;
  const isScaledDown = framed !== undefined && !isSameSize(sizeAt(resolution, framed), framed);
  return isScaledDown || size.kind === 'preset' || (size.kind === 'quality' && size.level < 100);
}

export const withNothingToGain = <P extends PlanBase>(copy: P): P => ({
  ...copy,
  notices: [...copy.notices, notice('nothingToGain')],
});

/** Shows what the run will see to. */
export function withoutGrowth<P extends PlanBase>(plan: P): P {
  const { request, summary } = plan;
  const isNoted = plan.notices.some(({ code }) => code === 'nothingToGain');
  const noted = summary.isCopy && request.recipe.size.kind === 'preset' && !isNoted ? withNothingToGain(plan) : plan;
  const estimatedBytes = Math.min(summary.estimatedBytes, request.source.sizeBytes);
  // TIFF has no setting that would make it smaller.
  return mustNotGrow(plan) && request.recipe.format !== 'tiff'
    ? { ...noted, summary: { ...summary, estimatedBytes } }
    : noted;
}
