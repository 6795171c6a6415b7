import { picturesMatch } from '../../metadata/image/copying';
import type { PlanRequest, PlanSummary } from '../../model/plan';

/** What a copy with new tags would be, whatever size the recipe asks for. Undefined where the picture has to change. */
export function planCopy(request: PlanRequest): PlanSummary | undefined {
  if (!picturesMatch(request)) return undefined;
  const { width = 0, height = 0, sizeBytes } = request.source;
  return { isCopy: true, size: { width, height }, estimatedBytes: sizeBytes };
}
